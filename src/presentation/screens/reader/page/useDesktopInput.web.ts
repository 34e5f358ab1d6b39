import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { MAX_ZOOM } from '@/domain/reading/viewport';

import type { PageMotion } from './PageMotion';

const LINE = 64;
const ZOOM_STEP = 1.25;
/** A wheel turns the page only after this long at rest, so that one spin is one page. */
const WHEEL_REST_MS = 200;
const WHEEL_ZOOM_RATE = 0.005;

const readOn = (motion: PageMotion, step: 1 | -1) =>
  motion.scrollBy(0, step * motion.scene.stage.height * 0.9) || motion.turn(step);

const KEYS: Record<string, (motion: PageMotion) => unknown> = {
  ArrowLeft: (motion) => motion.turn(1),
  ArrowRight: (motion) => motion.turn(-1),
  ArrowDown: (motion) => motion.scrollBy(0, LINE),
  ArrowUp: (motion) => motion.scrollBy(0, -LINE),
  PageDown: (motion) => readOn(motion, 1),
  PageUp: (motion) => readOn(motion, -1),
  '+': (motion) => motion.zoomBy(ZOOM_STEP),
  '=': (motion) => motion.zoomBy(ZOOM_STEP),
  '-': (motion) => motion.zoomBy(1 / ZOOM_STEP),
  '0': (motion) => motion.zoomBy(1 / MAX_ZOOM),
};

function keyListener(motion: PageMotion) {
  return (event: KeyboardEvent) => {
    const act = KEYS[event.key];
    const modified = event.ctrlKey || event.metaKey || event.altKey;
    if (!act || modified || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    act(motion);
  };
}

function wheelListener(motion: PageMotion, stage: HTMLElement) {
  let lastAt = -Infinity;
  return (event: WheelEvent) => {
    event.preventDefault();
    const rested = event.timeStamp - lastAt > WHEEL_REST_MS;
    lastAt = event.timeStamp;
    const { deltaX, deltaY } = event;
    // A pinch on a touchpad arrives as the wheel with Ctrl.
    if (event.ctrlKey) {
      const { left, top } = stage.getBoundingClientRect();
      const about = { x: event.clientX - left, y: event.clientY - top };
      return motion.zoomBy(Math.exp(-deltaY * WHEEL_ZOOM_RATE), about);
    }
    if (motion.scrollBy(deltaX, deltaY) || !rested || motion.pose.zoom > 1) return;
    motion.turn(Math.sign(Math.abs(deltaY) >= Math.abs(deltaX) ? deltaY : -deltaX));
  };
}

/** Keys and the wheel turn, scroll and zoom the page. */
export function useDesktopInput(motion: PageMotion, stage: RefObject<View | null>, on: boolean) {
  useEffect(() => {
    const element = stage.current as HTMLElement | null;
    if (!on || !element) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('keydown', keyListener(motion), { signal });
    element.addEventListener('wheel', wheelListener(motion, element), { signal, passive: false });
    return () => listening.abort();
  }, [motion, stage, on]);
}

import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { swipeTurns, zoomAbout, type Point } from '@/domain/reading/viewport';

import { boundsOf, moveTo, readOn, restAt, turn, type Motion } from './motion';

const LINE = 64;
const ZOOM_STEP = 1.25;
/** A wheel turns the page only after this long at rest, so that one spin is one page. */
const WHEEL_REST_MS = 200;
const WHEEL_ZOOM_RATE = 0.005;

function scrolled(motion: Motion, right: number, down: number) {
  const pose = motion.pose.get();
  return { ...pose, x: pose.x - right, y: pose.y - down };
}

function zoomed(motion: Motion, factor: number, about?: Point) {
  const pose = motion.pose.get();
  const at = about ?? { x: motion.scene.get().stage.width, y: 0 };
  return zoomAbout(pose, pose.zoom * factor, at, at);
}

const zoomIn = (motion: Motion) => restAt(motion, zoomed(motion, ZOOM_STEP), 0);

const KEYS: Record<string, (motion: Motion) => void> = {
  ArrowLeft: (motion) => turn(motion, 1, 0),
  ArrowRight: (motion) => turn(motion, -1, 0),
  ArrowDown: (motion) => restAt(motion, scrolled(motion, 0, LINE), 0),
  ArrowUp: (motion) => restAt(motion, scrolled(motion, 0, -LINE), 0),
  PageDown: (motion) => readOn(motion, 1),
  PageUp: (motion) => readOn(motion, -1),
  '+': zoomIn,
  '=': zoomIn,
  '-': (motion) => restAt(motion, zoomed(motion, 1 / ZOOM_STEP), 0),
  '0': (motion) => restAt(motion, zoomed(motion, 0), 0),
};

function keyListener(motion: Motion) {
  return (event: KeyboardEvent) => {
    const act = KEYS[event.key];
    const modified = event.ctrlKey || event.metaKey || event.altKey;
    const typing = event.target instanceof HTMLInputElement;
    if (!act || modified || typing || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    act(motion);
  };
}

function wheelListener(motion: Motion, stage: HTMLElement) {
  let spinning: ReturnType<typeof setTimeout> | undefined;
  return (event: WheelEvent) => {
    event.preventDefault();
    const rested = spinning === undefined;
    clearTimeout(spinning);
    spinning = setTimeout(() => {
      spinning = undefined;
      motion.onRest(motion.pose.get());
    }, WHEEL_REST_MS);

    const { deltaX, deltaY } = event;
    // A pinch on a touchpad arrives as the wheel with Ctrl.
    if (event.ctrlKey) {
      const { left, top } = stage.getBoundingClientRect();
      const about = { x: event.clientX - left, y: event.clientY - top };
      return void moveTo(motion, zoomed(motion, Math.exp(-deltaY * WHEEL_ZOOM_RATE), about), 0);
    }
    const from = motion.pose.get();
    const to = moveTo(motion, scrolled(motion, deltaX, deltaY), 0);
    const bounds = boundsOf(motion, from.index);
    const atEdge = Math.hypot(to.x - from.x, to.y - from.y) < 0.5;
    if (!atEdge || !rested || !swipeTurns(to, bounds.extent, bounds.stage)) return;
    turn(motion, (Math.abs(deltaY) >= Math.abs(deltaX) ? deltaY : -deltaX) > 0 ? 1 : -1, 0);
  };
}

/** Keys and the wheel turn, scroll and zoom the page. */
export function useDesktopInput(motion: Motion, stage: RefObject<View | null>, on: boolean) {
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

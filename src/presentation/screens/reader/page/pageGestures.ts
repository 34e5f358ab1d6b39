import { Gesture } from 'react-native-gesture-handler';

import {
  AT_REST,
  stepForSwipe,
  stepForTap,
  zoomAbout,
  type Point,
} from '@/domain/reading/viewport';

import type { PageMotion } from './PageMotion';

const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_ZOOM = 2.5;
const TAP_SLOP = 10;
const COAST_MS = 600;
const COAST_SECONDS_OF_SPEED = 0.2;
/** How much of a drag the first and last pages follow. */
const RESISTANCE = 0.2;

/** Drags scroll the page, and what is left over at its edge slides the next one in. */
function drag(motion: PageMotion) {
  let start = { x: 0, y: 0, pose: AT_REST };
  let sideways: boolean | undefined;
  const follow = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) => {
    const [right, down] = [absoluteX - start.x, absoluteY - start.y];
    sideways ??= Math.abs(right) > Math.abs(down);
    const wanted = { ...start.pose, x: start.pose.x + right, y: start.pose.y + down };
    const beyond = sideways ? wanted.x - motion.kept(wanted).x : 0;
    motion.moveTo(wanted, motion.canTurn(Math.sign(beyond)) ? beyond : beyond * RESISTANCE);
  };
  return Gesture.Pan()
    .withTestId('page-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TAP_SLOP)
    .onBegin(({ absoluteX, absoluteY }) => {
      motion.stop();
      start = { x: absoluteX, y: absoluteY, pose: motion.pose };
      sideways = undefined;
    })
    .onUpdate(follow)
    .onEnd((event, completed) => {
      if (!completed) return motion.settle(0);
      follow(event);
      const { slide, pose } = motion.state.get();
      // A fling that only reaches the edge of a zoomed page is not a turn.
      const speed = pose.zoom > 1 ? 0 : event.velocityX;
      if (Math.abs(slide) >= 1) {
        return motion.settle(stepForSwipe(slide, speed, motion.scene.stage.width));
      }
      const x = pose.x + event.velocityX * COAST_SECONDS_OF_SPEED;
      const y = pose.y + event.velocityY * COAST_SECONDS_OF_SPEED;
      motion.glideTo({ ...pose, x, y }, COAST_MS);
    });
}

function pinch(motion: PageMotion) {
  let start = { focus: { x: 0, y: 0 }, pose: AT_REST };
  let focus = start.focus;
  return Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      motion.stop();
      focus = { x: focalX, y: focalY };
      start = { focus, pose: motion.pose };
    })
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      // The focus leaps to the finger that is lifted last.
      if (numberOfPointers === 2) focus = { x: focalX, y: focalY };
      motion.moveTo(zoomAbout(start.pose, start.pose.zoom * scale, start.focus, focus));
    });
}

/** An edge turns the page at once. Only the middle waits to see whether a second tap follows. */
function tap(motion: PageMotion) {
  let single: ReturnType<typeof setTimeout> | undefined;
  const toggleZoom = (at: Point) => {
    const { pose } = motion;
    motion.glideTo(zoomAbout(pose, pose.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, at));
  };
  return Gesture.Tap()
    .withTestId('page-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((at, completed) => {
      if (!completed) return;
      if (single !== undefined) {
        clearTimeout(single);
        single = undefined;
        return toggleZoom(at);
      }
      const step = motion.pose.zoom > 1 ? 0 : stepForTap(at.x, motion.scene.stage.width);
      if (step !== 0) return motion.turn(step);
      single = setTimeout(() => {
        single = undefined;
        motion.scene.onMiddleTap();
      }, DOUBLE_TAP_MS);
    });
}

export function pageGestures(motion: PageMotion) {
  return Gesture.Race(Gesture.Simultaneous(pinch(motion), drag(motion)), tap(motion));
}

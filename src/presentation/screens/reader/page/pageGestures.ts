import {
  Gesture,
  type GestureUpdateEvent,
  type PanGestureHandlerEventPayload as DragEvent,
  type PinchGestureHandlerEventPayload as PinchEvent,
} from 'react-native-gesture-handler';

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
function dragging(motion: PageMotion) {
  let start = { x: 0, y: 0, pose: AT_REST };
  let sideways: boolean | undefined;

  function begin({ absoluteX, absoluteY }: DragEvent) {
    motion.stop();
    start = { x: absoluteX, y: absoluteY, pose: motion.pose };
    sideways = undefined;
  }

  function move({ absoluteX, absoluteY }: DragEvent) {
    const [right, down] = [absoluteX - start.x, absoluteY - start.y];
    sideways ??= Math.abs(right) > Math.abs(down);
    const wanted = { ...start.pose, x: start.pose.x + right, y: start.pose.y + down };
    const beyond = sideways ? wanted.x - motion.kept(wanted).x : 0;
    motion.moveTo(wanted, motion.canTurn(Math.sign(beyond)) ? beyond : beyond * RESISTANCE);
  }

  function end({ velocityX, velocityY }: DragEvent, completed: boolean) {
    if (!completed) return motion.settle(0);
    const { slide, pose } = motion.state.get();
    if (slide !== 0) {
      // A fling that only reaches the edge of a zoomed page is not a turn.
      const speed = pose.zoom > 1 ? 0 : velocityX;
      return motion.settle(stepForSwipe(slide, speed, motion.scene.stage.width));
    }
    const x = pose.x + velocityX * COAST_SECONDS_OF_SPEED;
    const y = pose.y + velocityY * COAST_SECONDS_OF_SPEED;
    motion.glideTo({ ...pose, x, y }, COAST_MS);
  }

  return { begin, move, end };
}

function pinching(motion: PageMotion) {
  let start = { focus: { x: 0, y: 0 }, pose: AT_REST };
  let focus = start.focus;
  return {
    start({ focalX, focalY }: PinchEvent) {
      motion.stop();
      focus = { x: focalX, y: focalY };
      start = { focus, pose: motion.pose };
    },
    move({ scale, focalX, focalY, numberOfPointers }: GestureUpdateEvent<PinchEvent>) {
      // The focus leaps to the finger that is lifted last.
      if (numberOfPointers === 2) focus = { x: focalX, y: focalY };
      motion.moveTo(zoomAbout(start.pose, start.pose.zoom * scale, start.focus, focus));
    },
  };
}

/** An edge turns the page at once. Only the middle waits to see whether a second tap follows. */
function tapping(motion: PageMotion) {
  let single: ReturnType<typeof setTimeout> | undefined;
  return {
    end(at: Point, completed: boolean) {
      if (!completed) return;
      const { pose } = motion;
      if (single !== undefined) {
        clearTimeout(single);
        single = undefined;
        return motion.glideTo(zoomAbout(pose, pose.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, at));
      }
      const step = pose.zoom > 1 ? 0 : stepForTap(at.x, motion.scene.stage.width);
      if (step !== 0) return motion.turn(step);
      single = setTimeout(() => {
        single = undefined;
        motion.scene.onMiddleTap();
      }, DOUBLE_TAP_MS);
    },
  };
}

export function pageGestures(motion: PageMotion) {
  // Babel turns a handler written in place into a worklet, which gets only copies of its variables.
  const [drag, pinch, tap] = [dragging(motion), pinching(motion), tapping(motion)];
  return Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pinch().runOnJS(true).onStart(pinch.start).onUpdate(pinch.move),
      Gesture.Pan()
        .withTestId('page-drag')
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(TAP_SLOP)
        .onBegin(drag.begin)
        .onStart(drag.move)
        .onUpdate(drag.move)
        .onEnd(drag.end),
    ),
    Gesture.Tap().withTestId('page-tap').runOnJS(true).maxDistance(TAP_SLOP).onEnd(tap.end),
  );
}

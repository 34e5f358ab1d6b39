import { Gesture, type GestureType } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import {
  stepForSwipe,
  stepForTap,
  swipeTurns,
  zoomAbout,
  type Point,
  type Pose,
  type Step,
} from '@/domain/reading/viewport';

import {
  boundsOf,
  canTurn,
  GLIDE_MS,
  moveTo,
  readOn,
  restAt,
  slideTo,
  toggleZoom,
  turn,
  type Motion,
} from './motion';

const TAP_SLOP = 10;
const DOUBLE_TAP = { ms: 260, reach: 48 };
const COAST = { ms: 600, secondsOfSpeed: 0.2 };
/** How much of a drag the first and last pages follow. */
const RESISTANCE = 0.2;
/** A pinch that ends under this zoom is taken to mean none. */
const LEAST_ZOOM = 1.08;

/** How things stood when the fingers took hold. */
export interface Grip {
  kind: 'swipe' | 'pan' | 'pinch';
  pose: Pose;
  position: number;
  at: Point;
}

/** Hears of a single tap, and the step that it would take. True keeps it from taking one. */
export type TakesTap = (step: Step | 0) => boolean;

type Held = SharedValue<Grip | undefined>;

function dragging(motion: Motion, held: Held) {
  return Gesture.Pan()
    .withTestId('page-drag')
    .maxPointers(1)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y }) => {
      'worklet';
      held.set({ kind: 'pan', pose: motion.pose.get(), position: 0, at: { x, y } });
    })
    .onStart(({ x, y }) => {
      'worklet';
      const grip = held.get();
      if (!grip || grip.kind === 'pinch') return;
      const pose = motion.pose.get();
      const { extent, stage } = boundsOf(motion, pose.index);
      const sideways = Math.abs(x - grip.at.x) > Math.abs(y - grip.at.y);
      const kind = sideways && swipeTurns(pose, extent, stage) ? 'swipe' : 'pan';
      motion.leaving.set(undefined);
      held.set({ kind, pose, position: motion.position.get(), at: grip.at });
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const grip = held.get();
      if (!grip) return;
      const [right, down] = [x - grip.at.x, y - grip.at.y];
      if (grip.kind === 'pan') {
        moveTo(motion, { ...grip.pose, x: grip.pose.x + right, y: grip.pose.y + down }, 0);
      } else if (grip.kind === 'swipe') {
        const followed = canTurn(motion, Math.sign(right)) ? right : right * RESISTANCE;
        slideTo(motion, grip.position + followed / motion.scene.get().stage.width, 0);
      }
    })
    .onEnd(({ x, velocityX, velocityY }, completed) => {
      'worklet';
      const grip = held.get();
      const pose = motion.pose.get();
      if (grip?.kind === 'pan') {
        const coast = completed ? COAST.secondsOfSpeed : 0;
        const to = { ...pose, x: pose.x + velocityX * coast, y: pose.y + velocityY * coast };
        restAt(motion, to, completed ? COAST.ms : 0);
      } else if (grip?.kind === 'swipe') {
        const step = stepForSwipe(x - grip.at.x, velocityX, motion.scene.get().stage.width);
        if (completed && step !== 0 && canTurn(motion, step)) turn(motion, step, GLIDE_MS);
        else slideTo(motion, pose.index, GLIDE_MS);
      }
    });
}

function pinching(motion: Motion, held: Held) {
  return Gesture.Pinch()
    .withTestId('page-pinch')
    .onStart(({ focalX: x, focalY: y }) => {
      'worklet';
      const pose = motion.pose.get();
      // The first finger may have begun a swipe.
      if (motion.position.get() !== pose.index) slideTo(motion, pose.index, GLIDE_MS);
      held.set({ kind: 'pinch', pose, position: pose.index, at: { x, y } });
    })
    .onUpdate(({ scale, focalX: x, focalY: y, numberOfPointers }) => {
      'worklet';
      const grip = held.get();
      // The focus leaps to the finger that is lifted last.
      if (grip?.kind !== 'pinch' || numberOfPointers < 2) return;
      moveTo(motion, zoomAbout(grip.pose, grip.pose.zoom * scale, grip.at, { x, y }), 0);
    })
    .onEnd(() => {
      'worklet';
      const pose = motion.pose.get();
      if (pose.zoom < LEAST_ZOOM) restAt(motion, { ...pose, zoom: 1 }, GLIDE_MS);
      else restAt(motion, pose, 0);
    });
}

/** Every tap waits to see whether a second follows, so that a double tap never turns. */
function tapping(motion: Motion, takesTap: TakesTap) {
  let waiting: { at: Point; timer: ReturnType<typeof setTimeout> } | undefined;

  function single({ x }: Point) {
    waiting = undefined;
    const step = stepForTap(x, motion.scene.get().stage.width);
    if (!takesTap(step) && step !== 0) scheduleOnUI(readOn, motion, step);
  }

  function tapped({ x, y }: Point, completed: boolean) {
    if (!completed) return;
    const first = waiting;
    clearTimeout(first?.timer);
    waiting = undefined;
    if (first && Math.hypot(x - first.at.x, y - first.at.y) <= DOUBLE_TAP.reach) {
      return scheduleOnUI(toggleZoom, motion, { x, y });
    }
    if (first) single(first.at);
    waiting = { at: { x, y }, timer: setTimeout(() => single({ x, y }), DOUBLE_TAP.ms) };
  }

  // In an object, where Babel does not make a worklet of it.
  const handlers = { tapped };
  return Gesture.Tap()
    .withTestId('page-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd(handlers.tapped);
}

export function pageGestures(motion: Motion, held: Held, takesTap: TakesTap, mark: GestureType) {
  return Gesture.Race(
    mark,
    Gesture.Simultaneous(pinching(motion, held), dragging(motion, held)),
    tapping(motion, takesTap),
  );
}

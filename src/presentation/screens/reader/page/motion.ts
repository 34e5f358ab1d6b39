// All of this runs on a phone's UI thread, and may use only worklets and plain data.
'worklet';

import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  keepOnStage,
  openingPose,
  reveal,
  stepAlong,
  zoomAbout,
  type Extent,
  type Point,
  type Pose,
  type Rect,
  type Size,
  type Step,
} from '@/domain/reading/viewport';

export const GLIDE_MS = 200;
const DOUBLE_TAP_ZOOM = 2;

/** The pose of one spread. */
export type SpreadPose = { [Key in keyof Pose | 'index']: number };

export interface Scene {
  stage: Size;
  count: number;
  /** By index, for the spreads near the current one. */
  extents: Record<number, Extent>;
  /** The current one's, which stands in for the others. */
  usual: Extent;
}

export interface Motion {
  scene: SharedValue<Scene>;
  pose: SharedValue<SpreadPose>;
  /** Of the spread that a swipe is sliding out. */
  leaving: SharedValue<SpreadPose | undefined>;
  /** The current index, and the fraction of a turn that a swipe has made. */
  position: SharedValue<number>;
  /** How many turns the pager has made itself. */
  turns: SharedValue<number>;
  /** Tells React where a move will end, as soon as that is known, and after a turn, their count. */
  onRest: (pose: SpreadPose, turns?: number) => void;
}

export function boundsOf(motion: Motion, index: number) {
  const { stage, extents, usual } = motion.scene.get();
  return { stage, extent: extents[index] ?? usual };
}

export function canTurn(motion: Motion, step: number): boolean {
  const next = motion.pose.get().index + step;
  return step !== 0 && next >= 0 && next < motion.scene.get().count;
}

/** Returns where it ends, which is kept on the stage. */
export function moveTo(motion: Motion, wanted: Pose, duration: number): SpreadPose {
  const { index } = motion.pose.get();
  const { extent, stage } = boundsOf(motion, index);
  const pose = { ...keepOnStage(wanted, extent, stage), index };
  const easing = Easing.out(Easing.cubic);
  motion.pose.set(duration > 0 ? withTiming(pose, { duration, easing }) : pose);
  return pose;
}

export function restAt(motion: Motion, wanted: Pose, duration: number): void {
  scheduleOnRN(motion.onRest, moveTo(motion, wanted, duration));
}

export function slideTo(motion: Motion, index: number, duration: number): void {
  const easing = Easing.out(Easing.cubic);
  motion.position.set(duration > 0 ? withTiming(index, { duration, easing }) : index);
}

export function turn(motion: Motion, step: Step, duration: number): void {
  if (!canTurn(motion, step)) return;
  const from = motion.pose.get();
  const index = from.index + step;
  const { extent, stage } = boundsOf(motion, index);
  const pose = { ...openingPose(from.zoom, extent, stage), index };
  motion.leaving.set(duration > 0 ? from : undefined);
  motion.pose.set(pose);
  slideTo(motion, index, duration);
  motion.turns.set(motion.turns.get() + 1);
  scheduleOnRN(motion.onRest, pose, motion.turns.get());
}

/** Goes down or up the page, and turns at its end. */
export function readOn(motion: Motion, step: Step): void {
  const pose = motion.pose.get();
  const { extent, stage } = boundsOf(motion, pose.index);
  const next = stepAlong(pose, step, extent, stage);
  if (next) restAt(motion, next, GLIDE_MS);
  else turn(motion, step, 0);
}

export function toggleZoom(motion: Motion, at: Point): void {
  const pose = motion.pose.get();
  restAt(motion, zoomAbout(pose, pose.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, at, at), GLIDE_MS);
}

/** Takes up a place that React chose, with `rect` in view, having heard of `turns` turns. */
export function arrive(
  motion: Motion,
  at: SpreadPose,
  rect: Rect | undefined,
  turns: number,
): void {
  // React is about to hear of a later turn, and would then name one page while another shows.
  if (turns !== motion.turns.get()) return;
  const { extent, stage } = boundsOf(motion, at.index);
  const from = motion.pose.get();
  const staysOnPage = rect !== undefined && from.index === at.index && from.zoom === at.zoom;
  const start = staysOnPage ? from : at;
  motion.pose.set(start);
  // A page's marks may change the footer's height while a swipe is still sliding it in.
  if (from.index !== at.index) {
    motion.leaving.set(undefined);
    slideTo(motion, at.index, 0);
  }
  if (rect) moveTo(motion, reveal(start, rect, extent, stage), staysOnPage ? GLIDE_MS : 0);
}

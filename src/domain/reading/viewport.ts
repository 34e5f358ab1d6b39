// Gestures call these on a phone's UI thread, where only worklets run.
'worklet';

import { clamp } from '@/core/numbers';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

/** What is shown at once, at its size before any zoom. */
export interface Extent extends Size {
  /** Where it is lower than the stage, it lies in the middle instead of at the top. */
  centred: boolean;
  /** The right edge of the left page, where two lie side by side. */
  gutter?: number;
}

/** The zoom of what is shown, and its top left corner on the stage. */
export interface Pose extends Point {
  zoom: number;
}

export type Step = -1 | 1;

const MAX_ZOOM = 4;
const EDGE_SHARE = 0.25;
/** A step leaves the last lines in view. */
const STEP_SHARE = 0.85;
/** Less than this is only the air around the print, and not worth a step. */
const AIR = 12;

export function keepOnStage({ zoom, x, y }: Pose, extent: Extent, stage: Size): Pose {
  const spareWidth = stage.width - extent.width * zoom;
  const spareHeight = stage.height - extent.height * zoom;
  const top = extent.centred ? spareHeight / 2 : 0;
  return {
    zoom,
    x: spareWidth >= 0 ? spareWidth / 2 : clamp(x, spareWidth, 0),
    y: spareHeight >= 0 ? top : clamp(y, spareHeight, 0),
  };
}

/** A page opens at its top right. */
export function openingPose(zoom: number, extent: Extent, stage: Size): Pose {
  return keepOnStage({ zoom, x: -Infinity, y: 0 }, extent, stage);
}

/** Zooms so that what lay under `from` lies under `to`. */
export function zoomAbout(pose: Pose, wanted: number, from: Point, to: Point): Pose {
  const zoom = clamp(wanted, 1, MAX_ZOOM);
  const growth = zoom / pose.zoom;
  return { zoom, x: to.x - (from.x - pose.x) * growth, y: to.y - (from.y - pose.y) * growth };
}

/** Where lines run past the stage, a sideways drag reads along them and never turns. */
export function swipeTurns({ zoom }: Pose, extent: Extent, stage: Size): boolean {
  return extent.width * zoom <= stage.width + 1;
}

/** The start of the next or previous screenful. Undefined where only a turn is left. */
export function stepAlong(pose: Pose, step: Step, extent: Extent, stage: Size): Pose | undefined {
  const { zoom } = pose;
  const gutter = swipeTurns(pose, extent, stage) ? undefined : extent.gutter;
  const onLeftPage = gutter !== undefined && stage.width / 2 - pose.x < gutter * zoom;
  const startAt = (edge: number, y: number) =>
    keepOnStage({ zoom, x: stage.width - edge * zoom, y }, extent, stage);

  const y = pose.y - step * stage.height * STEP_SHARE;
  const next = startAt(onLeftPage ? gutter : extent.width, y);
  if (Math.abs(next.y - pose.y) > AIR) return next;
  if (gutter === undefined || onLeftPage === step > 0) return undefined;
  return step > 0 ? startAt(gutter, 0) : startAt(extent.width, -Infinity);
}

/** Moves only if `rect` is not in view. Of one that cannot fit, it shows the top right. */
export function reveal(pose: Pose, rect: Rect, extent: Extent, stage: Size): Pose {
  const { zoom } = pose;
  const [left, top] = [rect.x * zoom, rect.y * zoom];
  const [width, height] = [rect.width * zoom, rect.height * zoom];
  const fitsAcross = pose.x + left >= 0 && pose.x + left + width <= stage.width;
  const fitsDown = pose.y + top >= 0 && pose.y + top + height <= stage.height;
  const x = stage.width - (width > stage.width ? AIR : (stage.width - width) / 2) - (left + width);
  const y = Math.max(0, stage.height - height) / 3 - top;
  return keepOnStage({ zoom, x: fitsAcross ? pose.x : x, y: fitsDown ? pose.y : y }, extent, stage);
}

/** An Arabic book goes on to the left. A tap in the middle takes no step. */
export function stepForTap(x: number, stageWidth: number): Step | 0 {
  if (x < stageWidth * EDGE_SHARE) return 1;
  return x > stageWidth * (1 - EDGE_SHARE) ? -1 : 0;
}

/** The pages that a swipe turns, from its distance and its speed in points a second. */
export function stepForSwipe(distance: number, speed: number, stageWidth: number): Step | 0 {
  const reach = (distance + speed / 5) * Math.sign(distance);
  if (reach < Math.min(stageWidth / 4, 120)) return 0;
  return distance > 0 ? 1 : -1;
}

/** The page at a point of the slider, which starts at the right. */
export function pageAlongSlider(x: number, width: number, pages: number): number {
  return 1 + Math.round(clamp(1 - x / width, 0, 1) * (pages - 1));
}

import { clamp } from '@/core/numbers';

import type { Settings } from '../settings/record';

export type PageFit = Settings['pageFit'];

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A page's zoom, and its top left corner on the stage. */
export interface PagePose extends Point {
  zoom: number;
}

export const MAX_ZOOM = 4;
/** A4, for a page whose shape is not known yet. */
export const USUAL_ASPECT = Math.SQRT1_2;
export const AT_REST: PagePose = { zoom: 1, x: 0, y: 0 };

const EDGE_SHARE = 0.25;

export function isPhoneOnItsSide({ width, height }: Size): boolean {
  return width >= 560 && height < 480;
}

export function fitPage(stage: Size, aspect: number, fit: PageFit): Size {
  const width = fit === 'width' ? stage.width : Math.min(stage.width, stage.height * aspect);
  return { width, height: width / aspect };
}

/** Centres a page along a side where it is smaller than the stage, and else leaves no gap. */
export function keepOnStage({ zoom, x, y }: PagePose, page: Size, stage: Size): PagePose {
  const place = (at: number, length: number, room: number) =>
    length <= room ? (room - length) / 2 : clamp(at, room - length, 0);
  return {
    zoom,
    x: place(x, page.width * zoom, stage.width),
    y: place(y, page.height * zoom, stage.height),
  };
}

/** Zooms so that what lay under `from` lies under `to`. */
export function zoomAbout(pose: PagePose, wanted: number, from: Point, to = from): PagePose {
  const zoom = clamp(wanted, 1, MAX_ZOOM);
  const growth = zoom / pose.zoom;
  return { zoom, x: to.x - (from.x - pose.x) * growth, y: to.y - (from.y - pose.y) * growth };
}

/** The pages that a tap turns: an Arabic book goes on to the left. The middle turns none. */
export function stepForTap(x: number, stageWidth: number): -1 | 0 | 1 {
  if (x < stageWidth * EDGE_SHARE) return 1;
  return x > stageWidth * (1 - EDGE_SHARE) ? -1 : 0;
}

/** The pages that a swipe turns, from its distance and its speed in points a second. */
export function stepForSwipe(distance: number, speed: number, stageWidth: number): -1 | 0 | 1 {
  const reach = (distance + speed / 5) * Math.sign(distance);
  if (reach < Math.min(stageWidth / 4, 120)) return 0;
  return distance > 0 ? 1 : -1;
}

/** The page at a point of the slider, which starts at the right. */
export function pageAlongSlider(x: number, width: number, pages: number): number {
  return 1 + Math.round(clamp(1 - x / width, 0, 1) * (pages - 1));
}

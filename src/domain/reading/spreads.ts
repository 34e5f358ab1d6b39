import { clamp } from '@/core/numbers';

import { boxAround, type Box } from './bookFiles';
import { shapeOf, type Leaf } from './leaves';
import type { Spot } from './record';
import {
  keepOnStage,
  openingPose,
  type Extent,
  type Point,
  type Pose,
  type Rect,
  type Size,
} from './viewport';

export interface LaidLeaf extends Leaf {
  /** Where it lies in its spread. */
  frame: Rect;
}

/** What the pager shows at once: one leaf, or two side by side with the right one first. */
export interface Spread {
  index: number;
  extent: Extent;
  leaves: [LaidLeaf, ...LaidLeaf[]];
}

/** A page, and the place within it. Without a spot, its start. */
export interface PagePlace {
  page: number;
  spot?: Spot;
}

const ROUNDING = 0.001;
const GUTTER = 40;
/** Two leaves are paired where they would still fill this much of the window's height. */
const PAIRED_HEIGHT = 0.7;

export function isPhoneOnItsSide({ width, height }: Size): boolean {
  return width >= 560 && height < 480;
}

/** A box of the sheet, in its spread's own points. */
export function rectOf({ window, frame }: LaidLeaf, box: Box): Rect {
  const [across, down] = [frame.width / window.width, frame.height / window.height];
  return {
    x: frame.x + (box.x - window.x) * across,
    y: frame.y + (box.y - window.y) * down,
    width: box.width * across,
    height: box.height * down,
  };
}

/**
 * What to bring into a view that is `room` wide. Words that run over a line's end lie at both sides
 * of the page, and where they cannot all fit, it is their beginning that is wanted.
 */
export function rectToShow(leaf: LaidLeaf, boxes: readonly Box[], room: number): Rect | undefined {
  if (!boxes[0]) return undefined;
  const all = rectOf(leaf, boxAround(boxes));
  const { x, width } = rectOf(leaf, boxes[0]);
  return all.width > room ? { ...all, x, width } : all;
}

/** The leaf nearest to a point of the stage, and that point in fractions of its sheet. */
export function pointOn({ leaves }: Spread, pose: Pose, at: Point, within?: LaidLeaf) {
  const [x, y] = [(at.x - pose.x) / pose.zoom, (at.y - pose.y) / pose.zoom];
  const leaf = within ?? (x < leaves[0].frame.x ? leaves[1] : undefined) ?? leaves[0];
  const { window, frame } = leaf;
  const point = {
    x: window.x + clamp((x - frame.x) / frame.width, 0, 1) * window.width,
    y: window.y + clamp((y - frame.y) / frame.height, 0, 1) * window.height,
  };
  return { leaf, point };
}

/** A book's leaves, laid out for one stage. */
export class Spreads {
  private readonly groups: Leaf[][] = [];
  private readonly paired: boolean;
  private readonly fitsHeight: boolean;

  /** The window decides the arrangement, so that hiding the bars does not change it. */
  constructor(
    private readonly leaves: Leaf[],
    readonly stage: Size,
    window: Size,
    whole: boolean,
  ) {
    const wide = stage.width > window.height && !isPhoneOnItsSide(window);
    const usualShape = shapeOf(leaves[leaves.length >> 1]!);
    this.paired = wide && 2 * usualShape * window.height * PAIRED_HEIGHT <= stage.width;
    this.fitsHeight = wide || whole;
    leaves.forEach((leaf, at) => {
      const open = this.groups.at(-1);
      const startsSheet = leaves[at + 1]?.half === 1;
      // The cover stands alone, and the halves of a sheet stay together.
      const joins = leaf.half === 1 || (at > 1 && !startsSheet);
      if (this.paired && joins && open?.length === 1) open.push(leaf);
      else this.groups.push([leaf]);
    });
  }

  get count(): number {
    return this.groups.length;
  }

  at(index: number): Spread | undefined {
    const group = this.groups[index];
    if (!group) return undefined;
    const room = this.paired ? (this.stage.width - GUTTER) / 2 : this.stage.width;
    const sizes = group.map((leaf) => {
      const tallest = this.fitsHeight ? this.stage.height : Infinity;
      const width = Math.min(room, tallest * shapeOf(leaf));
      return { width, height: width / shapeOf(leaf) };
    });
    const gutter = sizes[1]?.width;
    const start = gutter === undefined ? 0 : gutter + GUTTER;
    const height = Math.max(...sizes.map((size) => size.height));
    return {
      index,
      extent: { width: start + sizes[0]!.width, height, centred: this.fitsHeight, gutter },
      leaves: group.map((leaf, at) => ({
        ...leaf,
        frame: { ...sizes[at]!, x: at === 0 ? start : 0, y: 0 },
      })) as Spread['leaves'],
    };
  }

  /** The spread and leaf that hold a place. The page must be one of the book's. */
  find({ page, spot }: PagePlace): { spread: Spread; leaf: LaidLeaf } {
    const left = this.leaves.find((leaf) => leaf.page === page && leaf.half === 1);
    const half = left && spot && spot.x <= spotOf(left).x + ROUNDING ? 1 : 0;
    const isIt = (leaf: Leaf) => leaf.page === page && leaf.half === half;
    const spread = this.at(this.groups.findIndex((group) => group.some(isIt)))!;
    return { spread, leaf: spread.leaves.find(isIt)! };
  }

  /** Puts a place's spot at the top right of the stage. */
  poseAt(place: PagePlace, zoom: number): Pose {
    const { spread, leaf } = this.find(place);
    const corner = rectOf(leaf, { ...leaf.window, width: 0, height: 0, ...spotOf(leaf, place) });
    const pose = { zoom, x: this.stage.width - corner.x * zoom, y: -corner.y * zoom };
    return keepOnStage(pose, spread.extent, this.stage);
  }

  /** The place that a pose shows. Without one, the start of the spread. */
  placeAt(spread: Spread, pose?: Pose): PagePlace {
    const [first] = spread.leaves;
    const opening = pose && openingPose(pose.zoom, spread.extent, this.stage);
    if (!pose || !opening || Math.hypot(pose.x - opening.x, pose.y - opening.y) < 1) {
      return { page: first.page, spot: first.half === 1 ? spotOf(first) : undefined };
    }
    const { leaf, point } = pointOn(spread, pose, { x: this.stage.width, y: 0 });
    return { page: leaf.page, spot: point };
  }
}

/** Without a place, the leaf's top right corner. */
export function spotOf({ window }: Pick<Leaf, 'window'>, place?: PagePlace): Spot {
  return place?.spot ?? { x: Math.min(1, window.x + window.width), y: window.y };
}

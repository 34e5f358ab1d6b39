import fc from 'fast-check';

import { WHOLE_SHEET } from '../bookFiles';
import { excerptWindows } from '../excerpt';
import { leavesOf } from '../leaves';
import { isPhoneOnItsSide, rectOf, rectToShow, Spreads } from '../spreads';
import {
  keepOnStage,
  openingPose,
  pageAlongSlider,
  reveal,
  stepAlong,
  stepForSwipe,
  stepForTap,
  swipeTurns,
  zoomAbout,
} from '../viewport';

const PHONE = { width: 390, height: 844 };
const LAPTOP = { width: 1280, height: 800 };
const PRINT = { x: 0.14, y: 0.1, width: 0.72, height: 0.8 };
const HALVES = [0.55, 0.05].map((x) => ({ ...PRINT, x, width: 0.4 }));
const layoutOf = (pages) => ({ v: 1 as const, pages, printedOffset: null, soundText: false });

function spreadsOf(pages, window = PHONE, aspect = 0.7) {
  const leaves = leavesOf(pages.length, Array(pages.length).fill(aspect), layoutOf(pages));
  return new Spreads(leaves, { ...window, height: window.height - 200 }, window, false);
}
const plain = (count: number) => Array(count).fill({ crop: PRINT });
const pagesOf = (spreads: Spreads) =>
  Array.from({ length: spreads.count }, (_, at) => spreads.at(at).leaves.map(({ page }) => page));

const share = fc.integer({ min: 0, max: 100 }).map((n) => n / 100);
const holds = (outer, inner, slack = 1e-6) =>
  outer.x <= inner.x + slack &&
  outer.y <= inner.y + slack &&
  outer.x + outer.width >= inner.x + inner.width - slack &&
  outer.y + outer.height >= inner.y + inner.height - slack;

describe('crops', () => {
  it('fill the width of a phone', () => {
    const [leaf] = spreadsOf(plain(3)).at(1).leaves;
    expect(rectOf(leaf, PRINT)).toMatchObject({ x: 0, y: 0, width: expect.closeTo(390) });
  });

  it('are whole sheets in a catalog from 1.0.0', () => {
    expect(leavesOf(2, [0.7, 1.4]).map(({ window }) => window)).toEqual([WHOLE_SHEET, WHOLE_SHEET]);
  });

  it('give an excerpt its whole lines, in its own half', () => {
    const word = { x: 0.1, y: 0.5, width: 0.05, height: 0.02 };
    const [window, ...others] = excerptWindows([word], { crop: WHOLE_SHEET, halves: HALVES });
    expect([window.x, window.width, holds(window, word), others]).toEqual([0.05, 0.4, true, []]);
  });
});

describe('spreads', () => {
  it('pair the pages after the cover on a wide window, right to left', () => {
    const spreads = spreadsOf(plain(4), LAPTOP);
    expect(pagesOf(spreads)).toEqual([[1], [2, 3], [4]]);
    const [right, left] = spreads.at(1).leaves;
    expect(right.frame.x).toBeGreaterThan(left.frame.x + left.frame.width);
    expect(pagesOf(spreadsOf(plain(2), { width: 844, height: 390 }))).toEqual([[1], [2]]);
  });

  it('read a sheet of two pages as halves, right first, and resume in the same half', () => {
    const sheets = [{ crop: PRINT }, ...Array(2).fill({ crop: WHOLE_SHEET, halves: HALVES })];
    const spreads = spreadsOf(sheets, PHONE, 1.4);
    expect(pagesOf(spreads)).toEqual([[1], [2], [2], [3], [3]]);
    expect([1, 2].map((at) => spreads.at(at).leaves[0].window.x)).toEqual([0.55, 0.05]);
    for (const at of [0, 1, 2, 3, 4]) {
      expect(spreads.find(spreads.placeAt(spreads.at(at))).spread.index).toBe(at);
    }
    expect(pagesOf(spreadsOf(sheets, LAPTOP, 1.4))).toEqual([[1], [2, 2], [3, 3]]);
  });

  it('come back to the same place within a page', () => {
    const zooms = fc.integer({ min: 1, max: 4 });
    fc.assert(
      fc.property(zooms, share, share, (zoom, across, down) => {
        const spreads = spreadsOf(plain(5));
        const spread = spreads.at(2);
        const wanted = { zoom, x: -across * 1500, y: -down * 2500 };
        const pose = keepOnStage(wanted, spread.extent, spreads.stage);
        const again = spreads.poseAt(spreads.placeAt(spread, pose), zoom);
        expect(Math.hypot(again.x - pose.x, again.y - pose.y)).toBeLessThan(1);
      }),
    );
  });

  it('tell a phone on its side from one with its keyboard open, and from a laptop', () => {
    const windows = [{ width: 844, height: 390 }, { width: 390, height: 330 }, LAPTOP];
    expect(windows.map(isPhoneOnItsSide)).toEqual([true, false, false]);
  });
});

describe('the page on the stage', () => {
  const stage = { width: 400, height: 600 };
  const page = { ...stage, centred: false };

  it('keeps the word under the fingers in place, and cannot be dragged off', () => {
    const finger = { x: 100, y: 300 };
    const zoomed = zoomAbout({ zoom: 1, x: 0, y: 0 }, 9, finger, finger);
    expect(zoomed).toEqual({ zoom: 4, x: -300, y: -900 });
    expect(keepOnStage({ zoom: 4, x: 50, y: -9999 }, page, stage)).toEqual({
      zoom: 4,
      x: 0,
      y: -1800,
    });
    expect(swipeTurns(zoomed, page, stage)).toBe(false);
  });

  function stepsThrough(extent) {
    const corners = [];
    for (let pose = openingPose(2, extent, stage); pose; pose = stepAlong(pose, 1, extent, stage)) {
      corners.push(`${pose.x + 0} ${pose.y + 0}`);
    }
    return corners;
  }

  it('steps down from its top right, and then down the page beside it, before it turns', () => {
    expect(stepsThrough(page)).toEqual(['-400 0', '-400 -510', '-400 -600']);
    const pair = { width: 400, height: 500, centred: true, gutter: 180 };
    expect(stepsThrough(pair)).toEqual(['-400 0', '-400 -400', '0 0', '0 -400']);
  });

  it('brings any boxes that fit into view, at the same zoom', () => {
    fc.assert(
      fc.property(share, share, (across, down) => {
        const rect = { x: across * 300, y: down * 560, width: 100, height: 40 };
        const { zoom, x, y } = reveal(openingPose(3, page, stage), rect, page, stage);
        const shown = { x: x + rect.x * 3, y: y + rect.y * 3, width: 300, height: 120 };
        expect([zoom, holds({ x: 0, y: 0, ...stage }, shown)]).toEqual([3, true]);
      }),
    );
  });

  it("shows the beginning of words that run over a line's end", () => {
    const spreads = spreadsOf(plain(3));
    const { leaves, extent } = spreads.at(1);
    const boxes = [0.15, 0.75].map((x, line) => ({
      x,
      y: 0.3 + line / 25,
      width: 0.1,
      height: 0.03,
    }));
    const rect = rectToShow(leaves[0], boxes, PHONE.width / 2);
    const { x } = reveal(openingPose(2, extent, spreads.stage), rect, extent, spreads.stage);
    expect(x + 2 * rectOf(leaves[0], boxes[0]).x).toBeGreaterThanOrEqual(0);
  });

  it('leaves air before the first letter of a line that cannot fit', () => {
    const line = { x: 20, y: 50, width: 350, height: 20 };
    const { x } = reveal(openingPose(2, page, stage), line, page, stage);
    expect(stage.width - (x + 2 * 370)).toBe(12);
  });

  it('goes on to the left', () => {
    expect([10, 200, 390].map((x) => stepForTap(x, 400))).toEqual([1, 0, -1]);
    expect([500, 300, 0, -20].map((x) => pageAlongSlider(x, 300, 41))).toEqual([1, 1, 41, 41]);
    expect(stepForSwipe(150, 0, 400)).toBe(1);
    expect(stepForSwipe(-30, -900, 400)).toBe(-1);
    expect(stepForSwipe(30, 0, 400)).toBe(0);
    expect(stepForSwipe(150, -2000, 400)).toBe(0);
  });
});

import type { Pixels } from './render';

type Colour = [number, number, number];

const PATCH = 8;
/** The pixels of grey that a scanner leaves around a stroke. */
const HALO = 3;
/** Out of 255, by how much a patch's average may move before it looks different. */
const ALLOWED_SHIFT = { onPaper: 8, nearInk: 44, inHue: 8 };
/** Less than one word. */
const CHANGED_PATCHES_ALLOWED = 12;
/** Nearer to the paper than midway, so that thin harakat grow a little and never break. */
const INK_FROM = 0.56;
const LEAST_CONTRAST = 100;

const toneAt = (pixels: Buffer, at: number) =>
  (pixels[at]! + 2 * pixels[at + 1]! + pixels[at + 2]!) >> 2;

/** The commonest tone is the paper's, and the heart of the strokes gives the ink's. */
function paperAndInk(pixels: Buffer) {
  const counts = new Float64Array(256);
  const sums = Array.from({ length: 256 }, (): Colour => [0, 0, 0]);
  for (let at = 0; at < pixels.length; at += 3 * 7) {
    const tone = toneAt(pixels, at);
    counts[tone]!++;
    for (let channel = 0; channel < 3; channel++) sums[tone]![channel]! += pixels[at + channel]!;
  }
  const colourOf = (tone: number) =>
    sums[tone]!.map((sum) => Math.round(sum / (counts[tone] || 1))) as Colour;
  const paper = counts.indexOf(Math.max(...counts));
  const dark = counts.subarray(0, Math.max(1, paper - LEAST_CONTRAST));
  let rest = dark.reduce((sum, count) => sum + count, 0) / 4;
  const ink = dark.findIndex((count) => (rest -= count) <= 0);
  return { paper: colourOf(paper), ink: colourOf(ink), threshold: ink + (paper - ink) * INK_FROM };
}

/**
 * The pixels in the colours of their paper and their ink alone, or undefined where that would show,
 * as with a photograph, stained paper, a second colour or faint pencil.
 */
export function inTwoTones({ pixels, raw: { width, height } }: Pixels): Buffer | undefined {
  const { paper, ink, threshold } = paperAndInk(pixels);
  const reduced = Buffer.alloc(pixels.length, Buffer.from(paper));
  const [paperRed, paperGreen, paperBlue] = paper;
  const across = Math.ceil((width + HALO) / PATCH);
  const nearInk = new Uint8Array(across * Math.ceil((height + HALO) / PATCH));
  const shifts = new Int32Array(nearInk.length * 3);
  const patchAt = (x: number, y: number) => ((y / PATCH) | 0) * across + ((x / PATCH) | 0);

  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      if (pixels[at] === paperRed && pixels[at + 1] === paperGreen && pixels[at + 2] === paperBlue)
        continue;
      const colour = toneAt(pixels, at) < threshold ? ink : paper;
      const patch = patchAt(x, y) * 3;
      shifts[patch]! += (reduced[at] = colour[0]) - pixels[at]!;
      shifts[patch + 1]! += (reduced[at + 1] = colour[1]) - pixels[at + 1]!;
      shifts[patch + 2]! += (reduced[at + 2] = colour[2]) - pixels[at + 2]!;
      if (colour === paper) continue;
      nearInk[patchAt(x - HALO, y - HALO)] = nearInk[patchAt(x + HALO, y - HALO)] = 1;
      nearInk[patchAt(x - HALO, y + HALO)] = nearInk[patchAt(x + HALO, y + HALO)] = 1;
    }
  }

  const changed = nearInk.map((isNearInk, patch) => {
    const [red, green, blue] = [shifts[patch * 3]!, shifts[patch * 3 + 1]!, shifts[patch * 3 + 2]!];
    const [least, most] = [Math.min(red, green, blue), Math.max(red, green, blue)];
    const allowed = isNearInk ? ALLOWED_SHIFT.nearInk : ALLOWED_SHIFT.onPaper;
    const inTone = Math.max(most, -least) > allowed * PATCH ** 2;
    return Number(inTone || most - least > ALLOWED_SHIFT.inHue * PATCH ** 2);
  });
  // One patch alone is dust.
  const marks = changed.filter(
    (it, patch) => it && (changed[patch + 1] || changed[patch + across]),
  );
  return marks.length <= CHANGED_PATCHES_ALLOWED ? reduced : undefined;
}

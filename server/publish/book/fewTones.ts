import type { Pixels } from './render';

const TONE_STEP = 85;
const NEAREST_TONE = Uint8Array.from(
  { length: 256 },
  (_, tone) => Math.round(tone / TONE_STEP) * TONE_STEP,
);
const PATCH = 16;
/** A patch whose average moves by more than this, out of 255, looks different. */
const VISIBLE_SHIFT = 4;
const CHANGED_SHARE_ALLOWED = 0.002;

/**
 * The pixels in four tones a channel, or undefined where that would show, as in a photograph,
 * tinted paper or faint pencil. Ink on white looks the same, and weighs less than half as much.
 */
export function inFewTones({
  pixels,
  raw: { width, height, channels },
}: Pixels): Buffer | undefined {
  const reduced = Buffer.allocUnsafe(pixels.length);
  const patchesAcross = Math.ceil(width / PATCH);
  const shifts = new Int32Array(patchesAcross * Math.ceil(height / PATCH) * channels);

  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(y / PATCH) * patchesAcross;
    for (let x = 0; x < width; x++) {
      const patch = (row + Math.floor(x / PATCH)) * channels;
      for (let channel = 0; channel < channels; channel++, at++) {
        const tone = pixels[at]!;
        const nearest = NEAREST_TONE[tone]!;
        reduced[at] = nearest;
        shifts[patch + channel]! += nearest - tone;
      }
    }
  }
  const changed = shifts.filter((shift) => Math.abs(shift) > VISIBLE_SHIFT * PATCH * PATCH);
  return changed.length <= shifts.length * CHANGED_SHARE_ALLOWED ? reduced : undefined;
}

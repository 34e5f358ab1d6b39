import { meanOf } from '../media/sound/frames';

/** The standard deviation. */
export function spreadOf(values: Float32Array): number {
  const mean = meanOf(values);
  let sum = 0;
  for (const value of values) sum += (value - mean) ** 2;
  return Math.sqrt(sum / (values.length || 1));
}

/** Pearson's, of two lists of one length; 0 if either is flat. */
export function correlation(a: Float32Array, b: Float32Array): number {
  const [meanA, meanB] = [meanOf(a), meanOf(b)];
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += (a[at]! - meanA) * (b[at]! - meanB);
  const scale = a.length * spreadOf(a) * spreadOf(b);
  return scale > 0 ? sum / scale : 0;
}

/** The offsets in `whole` at which `part` correlates best, the best first. */
export function bestOffsets(part: Float32Array, whole: Float32Array, count: number): number[] {
  const mean = meanOf(part);
  const centred = part.map((value) => value - mean);
  const scores = new Float32Array(Math.max(0, whole.length - part.length + 1));
  for (let offset = 0; offset < scores.length; offset++) {
    let product = 0;
    let sum = 0;
    let squares = 0;
    for (let at = 0; at < centred.length; at++) {
      const value = whole[offset + at]!;
      product += centred[at]! * value;
      sum += value;
      squares += value * value;
    }
    scores[offset] = product / Math.sqrt(Math.max(1e-9, squares - (sum * sum) / centred.length));
  }

  const offsets: number[] = [];
  while (offsets.length < Math.min(count, scores.length)) {
    let best = 0;
    for (let at = 1; at < scores.length; at++) if (scores[at]! > scores[best]!) best = at;
    offsets.push(best);
    // The offsets next to it are the same match, and must not be picked again.
    scores.fill(-Infinity, Math.max(0, best - 1), best + 2);
  }
  return offsets;
}

import { WAVEFORM_PEAKS } from '@/domain/catalog/schema';

/** Even, and fine enough that a peak's edges are off by 3% of its width at most. */
const BINS = WAVEFORM_PEAKS * 64;
/** The height of the quietest bars of a recording that never falls silent. */
const QUIET_HEIGHT = 0.15;

/** Measures 16-bit little-endian mono samples as they stream by, in constant memory. */
export class WaveformMeter {
  samples = 0;
  private readonly energy = new Float64Array(BINS);
  private binSize = 1;
  private rest: Buffer = Buffer.alloc(0);

  add(chunk: Buffer): void {
    const bytes = this.rest.length > 0 ? Buffer.concat([this.rest, chunk]) : chunk;
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const end = bytes.length - (bytes.length % 2);
    for (let at = 0; at < end;) {
      if (this.samples === BINS * this.binSize) this.widenBins();
      const stop = Math.min(end, at + (this.binSize - (this.samples % this.binSize)) * 2);
      const bin = Math.floor(this.samples / this.binSize);
      this.samples += (stop - at) / 2;
      let sum = 0;
      for (; at < stop; at += 2) {
        const sample = view.getInt16(at, true);
        sum += sample * sample;
      }
      this.energy[bin] = (this.energy[bin] ?? 0) + sum;
    }
    this.rest = bytes.subarray(end);
  }

  /** The root mean square of all samples, from 0 to 1. */
  level(): number {
    return Math.sqrt(this.energy.reduce((a, b) => a + b) / this.samples) / 2 ** 15;
  }

  /** Mean loudness and not the loudest sample, which in speech is the same everywhere. */
  peaks(): number[] {
    const bins = this.samples / this.binSize;
    const levels = Array.from({ length: WAVEFORM_PEAKS }, (_, index) => {
      const from = Math.floor((index * bins) / WAVEFORM_PEAKS);
      const to = Math.max(from + 1, Math.floor(((index + 1) * bins) / WAVEFORM_PEAKS));
      return Math.sqrt(this.energy.subarray(from, to).reduce((a, b) => a + b) / (to - from));
    });
    return spread(levels);
  }

  private widenBins(): void {
    for (let bin = 0; bin < BINS; bin++) {
      this.energy[bin] = (this.energy[bin * 2] ?? 0) + (this.energy[bin * 2 + 1] ?? 0);
    }
    this.binSize *= 2;
  }
}

/**
 * Spreads the recording's own range over the whole height. A bar of a long lesson averages many
 * sentences, so the bars differ little; and one bang on the microphone must not flatten the rest.
 */
function spread(levels: number[]): number[] {
  const sorted = [...levels].sort((a, b) => a - b);
  const quantile = (share: number) => sorted[Math.floor(share * (sorted.length - 1))] ?? 0;
  const loud = Math.max(quantile(0.98), quantile(1) / 4);
  if (loud === 0) return levels;
  const quiet = Math.min(quantile(0.02), loud * 0.85);
  const base = Math.min(QUIET_HEIGHT, quiet / loud);
  return levels.map((level) => {
    const above = base + ((1 - base) * (level - quiet)) / (loud - quiet);
    const height = level < quiet ? (base * level) / quiet : above;
    return Math.round(Math.min(1, height) * 100) / 100;
  });
}

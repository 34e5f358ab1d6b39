import { PAUSE_STEPS_PER_SEC } from '@/domain/playback/soundFile';

import { MAX_SECONDS } from '../checks';
import { inputOptions, runFfmpeg } from '../ffmpeg';

/** At this rate every MP3 frame has the same size, so a byte offset gives the exact second. */
export const SAMPLE_RATE = 24_000;
export const FRAMES_PER_SEC = PAUSE_STEPS_PER_SEC;

const FRAME_SAMPLES = SAMPLE_RATE / FRAMES_PER_SEC;
const PAIR_BYTES = 8;
const FRAME_BYTES = FRAME_SAMPLES * PAIR_BYTES;

/** The mean square of a signal in each 20 ms, where full scale is 1. */
export type Energies = Float32Array;

export interface Frames {
  seconds: number;
  left: Energies;
  right: Energies;
  /** The mean product of the two, from which the energy of any mix follows. */
  product: Energies;
}

/** Measures pairs of little-endian floats as they stream by, and keeps three numbers a frame. */
export class FrameMeter {
  private readonly left: number[] = [];
  private readonly right: number[] = [];
  private readonly product: number[] = [];
  private rest: Buffer = Buffer.alloc(0);
  private bytes = 0;

  get seconds(): number {
    return this.bytes / PAIR_BYTES / SAMPLE_RATE;
  }

  add(chunk: Buffer): void {
    this.bytes += chunk.length;
    const bytes = Buffer.concat([this.rest, chunk]);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let at = 0;
    for (; at + FRAME_BYTES <= bytes.length; at += FRAME_BYTES) this.measure(view, at);
    this.rest = bytes.subarray(at);
  }

  /** A last frame that is not whole is left out. */
  frames(): Frames {
    return {
      seconds: this.seconds,
      left: Float32Array.from(this.left),
      right: Float32Array.from(this.right),
      product: Float32Array.from(this.product),
    };
  }

  private measure(view: DataView, start: number): void {
    let left = 0;
    let right = 0;
    let product = 0;
    for (let at = start; at < start + FRAME_BYTES; at += PAIR_BYTES) {
      const a = view.getFloat32(at, true);
      const b = view.getFloat32(at + 4, true);
      left += a * a;
      right += b * b;
      product += a * b;
    }
    this.left.push(left / FRAME_SAMPLES);
    this.right.push(right / FRAME_SAMPLES);
    this.product.push(product / FRAME_SAMPLES);
  }
}

/** Longer frames filter faster. No longer: ffmpeg drops one where a joined file changes format. */
export const TO_SAMPLE_RATE = `aresample=${SAMPLE_RATE},asetnsamples=4096:p=0`;

/** A file that hid its length stops just past the limit. */
const WITHIN_LIMIT = `atrim=end_sample=${(MAX_SECONDS.audio + 1) * SAMPLE_RATE}`;

/** Decodes a file's first sound through `filter`, which must give two channels at `SAMPLE_RATE`. */
export async function measureFrames(
  file: string,
  filter: string,
  onProgress?: (seconds: number) => void,
): Promise<Frames> {
  const meter = new FrameMeter();
  await runFfmpeg(
    [
      // Handing such small work between threads costs more than doing it.
      ...['-filter_threads', '1', ...inputOptions(file), '-map', '0:a:0'],
      ...['-af', `${filter},${WITHIN_LIMIT}`],
      ...['-flush_packets', '0', '-f', 'f32le', 'pipe:1'],
    ],
    {
      onStdout(chunk) {
        meter.add(chunk);
        onProgress?.(meter.seconds);
      },
    },
  );
  return meter.frames();
}

export function meanOf(values: Float32Array): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / (values.length || 1);
}

/** The mean of every `size` values, starting each `step`. */
export function blockMeans(values: Float32Array, size: number, step = size): Float32Array {
  const length = Math.max(1, Math.ceil((values.length - size) / step) + 1);
  return new Float32Array(length).map((_, n) => meanOf(values.subarray(n * step, n * step + size)));
}

/** Each value as the mean of itself and its two neighbours, which hides the ripple of a voice. */
export function smoothed(values: Float32Array): Float32Array {
  return values.map((it, at) => (it + (values[at - 1] ?? it) + (values[at + 1] ?? it)) / 3);
}

export function quantile(values: Float32Array | Float64Array, share: number): number {
  return values.slice().sort()[Math.floor(share * (values.length - 1))] ?? 0;
}

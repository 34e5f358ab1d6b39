import { z } from 'zod';

import { unpackWaveform } from '../catalog/waveform';

export const FINE_PEAKS_PER_SEC = 10;
/** A pause longer than this is a silence, which the player can skip. */
export const SILENCE_SEC = 2;
/** Pauses are stored in steps of 20 ms. */
export const PAUSE_STEPS_PER_SEC = 50;

/** The file at a lesson's `soundUrl`. Its seconds are those of the audio published with it. */
export const soundFileSchema = z.object({
  v: z.literal(1),
  /** Packed as a waveform is, `FINE_PEAKS_PER_SEC` to a second. */
  peaks: z.string(),
  /** Lengths in steps from the start, in turn: speech, a pause, speech, a pause… */
  runs: z.array(z.int().nonnegative()),
});

export type SoundFile = z.infer<typeof soundFileSchema>;

export interface Pause {
  startSec: number;
  endSec: number;
}

/** Every pause in speech of 0.2 s or more, in order. */
export function pausesOf({ runs }: SoundFile): Pause[] {
  const pauses: Pause[] = [];
  for (let index = 0, end = 0; index + 1 < runs.length; index += 2) {
    const start = end + runs[index]!;
    end = start + runs[index + 1]!;
    pauses.push({ startSec: start / PAUSE_STEPS_PER_SEC, endSec: end / PAUSE_STEPS_PER_SEC });
  }
  return pauses;
}

export function silencesOf(sound: SoundFile): Pause[] {
  return pausesOf(sound).filter(({ startSec, endSec }) => endSec - startSec > SILENCE_SEC);
}

/** Heights from 0 to 1 for a close-up. Time outside the lesson is flat. */
export function finePeaks({ peaks }: SoundFile, fromSec: number, toSec: number): number[] {
  const first = Math.round(fromSec * FINE_PEAKS_PER_SEC);
  const length = Math.round(toSec * FINE_PEAKS_PER_SEC) - first;
  return Array.from({ length }, (_, index) => unpackWaveform(peaks.charAt(first + index))[0] ?? 0);
}

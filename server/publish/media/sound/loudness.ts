import { blockMeans, FRAMES_PER_SEC, meanOf, type Energies } from './frames';

/** The usual level of spoken word in one channel, which two speakers play at -16. */
export const TARGET_LUFS = -19;
export const SILENT_BELOW_LUFS = -60;

/** How the ear weighs frequencies, after ITU-R BS.1770. */
export const K_WEIGHTING = 'highshelf=f=1500:g=4:t=q:w=0.7071,highpass=f=38:t=q:w=0.5';

export const BLOCK_FRAMES = 0.4 * FRAMES_PER_SEC;

export const lufsOf = (energy: number) => -0.691 + 10 * Math.log10(energy);

/**
 * BS.1770's gated loudness of K-weighted energies; -Infinity for silence. It is worked out here,
 * and not by ffmpeg, so that one decoding serves whichever mix of the channels is then chosen.
 */
export function loudnessOf(energies: Energies): number {
  const blocks = blockMeans(energies, BLOCK_FRAMES, BLOCK_FRAMES / 4);
  const audible = blocks.filter((energy) => lufsOf(energy) > -70);
  const gate = meanOf(audible) / 10;
  return lufsOf(meanOf(audible.filter((energy) => energy > gate)));
}

/** One gain for the whole recording. The limiter holds its peaks, and delays it by 5 ms. */
export function levelFilter(gainDb: number): string {
  return `volume=${gainDb.toFixed(1)}dB,alimiter=limit=0.84:attack=5:release=50:level=0`;
}

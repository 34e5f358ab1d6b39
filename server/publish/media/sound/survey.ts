import {
  blockMeans,
  measureFrames,
  SAMPLE_RATE,
  TO_SAMPLE_RATE,
  type Energies,
  type Frames,
} from './frames';
import { BLOCK_FRAMES, K_WEIGHTING, loudnessOf, lufsOf, SILENT_BELOW_LUFS } from './loudness';

/** What a recording sounds like, once its channels are made one. */
export interface Survey {
  seconds: number;
  lufs: number;
  /** K-weighted. */
  energies: Energies;
  /** The ffmpeg filter that makes that one channel. */
  mix: string;
  /** The blocks in which the two channels would cancel, if there are enough to matter. */
  cancelling: number[];
}

const MOST_CANCELLING_BLOCKS = 4;

/** Two channels even from one, since a file joined from parts may change its count midway. */
function stereoFilter(channels: number): string {
  const format = 'aformat=sample_fmts=fltp:channel_layouts=stereo';
  // ffmpeg lowers one channel by 3 dB as it spreads it over two.
  return channels === 1 ? `${format},volume=3.01dB` : format;
}

/** A mosque's balanced microphone, plugged into a stereo socket, gives channels that cancel. */
function cancellingBlocks(frames: Frames, mixed: Energies): number[] {
  const opposed = mixed.map((energy, at) => energy - frames.product[at]!);
  const sums = blockMeans(mixed, BLOCK_FRAMES);
  const differences = blockMeans(opposed, BLOCK_FRAMES);
  const blocks = [...differences.keys()].filter((block) => {
    const difference = differences[block]!;
    return difference > 4 * sums[block]! && lufsOf(difference) > SILENT_BELOW_LUFS;
  });
  return blocks.length > Math.min(MOST_CANCELLING_BLOCKS, sums.length / 4) ? blocks : [];
}

function louderOf({ left, right }: Frames) {
  return loudnessOf(left) >= loudnessOf(right)
    ? { energies: left, channel: 'c0' }
    : { energies: right, channel: 'c1' };
}

interface SurveyOptions {
  /** The sample rate of the filter in `mix`. */
  sampleRate?: number;
  onProgress?(seconds: number): void;
}

/** Where any part would cancel, the louder channel alone is taken: it has the other parts too. */
export async function surveySound(
  file: string,
  channels: number,
  { sampleRate = SAMPLE_RATE, onProgress }: SurveyOptions = {},
): Promise<Survey> {
  const weighted = `${stereoFilter(channels)},${TO_SAMPLE_RATE},${K_WEIGHTING}`;
  const frames = await measureFrames(file, weighted, onProgress);
  const { seconds, left, right, product } = frames;
  const mixed = product.map((both, at) => Math.max(0, left[at]! + right[at]! + 2 * both) / 4);
  const cancelling = cancellingBlocks(frames, mixed);
  const { energies, channel } =
    cancelling.length > 0 ? louderOf(frames) : { energies: mixed, channel: '0.5*c0+0.5*c1' };
  const mix = `${stereoFilter(channels)},pan=mono|c0=${channel},aresample=${sampleRate}`;
  return { seconds, lufs: loudnessOf(energies), energies, mix, cancelling };
}

/** Whether a conversion that simply added the channels has lost the parts in which they cancel. */
export function hasCancelled(source: Survey, converted: Energies): boolean {
  const energyThere = (energies: Energies) => {
    const blocks = blockMeans(energies, BLOCK_FRAMES);
    return source.cancelling.reduce((sum, block) => sum + (blocks[block] ?? 0), 0);
  };
  return energyThere(converted) < energyThere(source.energies) / 10;
}

export const CANCELLED = 'converted again, since its two channels had cancelled each other';

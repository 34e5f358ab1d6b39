import { packWaveform } from '@/domain/catalog/waveform';
import { FINE_PEAKS_PER_SEC, type SoundFile } from '@/domain/playback/soundFile';

import {
  blockMeans,
  FRAMES_PER_SEC,
  measureFrames,
  quantile,
  TO_SAMPLE_RATE,
  type Energies,
} from './frames';
import { K_WEIGHTING, loudnessOf } from './loudness';
import { findPauses } from './pauses';

/** Above the hum of the mains and below most hiss. */
const VOICE_BAND = 'highpass=f=220,highpass=f=220,lowpass=f=3400';

/** A lesson's audio as learners will hear it. */
export interface Heard {
  lufs: number;
  /** K-weighted. */
  energies: Energies;
  voice: Energies;
}

export async function listenTo(file: string): Promise<Heard> {
  const filter = [
    `aformat=sample_fmts=fltp:channel_layouts=mono,${TO_SAMPLE_RATE},asplit[a][b]`,
    `[a]${K_WEIGHTING}[weighted]`,
    `[b]${VOICE_BAND}[voice]`,
    '[weighted][voice]join=inputs=2:channel_layout=stereo:map=0.0-FL|1.0-FR',
  ].join(';');
  const { left, right } = await measureFrames(file, filter);
  return { lufs: loudnessOf(left), energies: left, voice: right };
}

export function soundFileOf(voice: Energies): SoundFile {
  const levels = blockMeans(voice, FRAMES_PER_SEC / FINE_PEAKS_PER_SEC).map(Math.sqrt);
  // One bang on the microphone must not flatten the rest.
  const loud = Math.max(quantile(levels, 0.98), quantile(levels, 1) / 8) || 1;
  const edges = findPauses(voice).flat();
  return {
    v: 1,
    peaks: packWaveform(Array.from(levels, (level) => Math.min(1, level / loud))),
    runs: edges.map((edge, index) => edge - (edges[index - 1] ?? 0)),
  };
}

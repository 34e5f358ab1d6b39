import { WAVEFORM_PEAKS } from '@/domain/catalog/schema';

import { meanOf, quantile, type Energies } from './frames';

/** The height of the quietest bars of a recording that never falls silent. */
const QUIET_HEIGHT = 0.15;

/** Mean loudness and not the loudest sample, which in speech is the same everywhere. */
export function waveformOf(energies: Energies): number[] {
  const edge = (index: number) => Math.floor((index * energies.length) / WAVEFORM_PEAKS);
  const levels = Array.from({ length: WAVEFORM_PEAKS }, (_, index) => {
    const from = edge(index);
    return Math.sqrt(meanOf(energies.subarray(from, Math.max(from + 1, edge(index + 1)))));
  });
  return spread(levels);
}

/**
 * Spreads the recording's own range over the whole height. A bar of a long lesson averages many
 * sentences, so the bars differ little; and one bang on the microphone must not flatten the rest.
 */
function spread(levels: number[]): number[] {
  const values = Float64Array.from(levels);
  const loud = Math.max(quantile(values, 0.98), quantile(values, 1) / 4);
  if (loud === 0) return levels;
  const quiet = Math.min(quantile(values, 0.02), loud * 0.85);
  const base = Math.min(QUIET_HEIGHT, quiet / loud);
  return levels.map((level) => {
    const above = base + ((1 - base) * (level - quiet)) / (loud - quiet);
    const height = level < quiet ? (base * level) / quiet : above;
    return Math.round(Math.min(1, height) * 100) / 100;
  });
}

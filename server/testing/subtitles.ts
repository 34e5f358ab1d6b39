import type { Cue } from '@/domain/following/timedWords';

const stamp = (second: number) =>
  new Date(Math.round(second * 1000)).toISOString().slice(11, 23).replace('.', ',');

export function toSrt(cues: readonly Cue[]): string {
  return cues
    .map(
      ({ second, endSec, text }, at) =>
        `${at + 1}\n${stamp(second)} --> ${stamp(endSec)}\n${text}\n`,
    )
    .join('\n');
}

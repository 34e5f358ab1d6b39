import { SILENCE_SEC } from '@/domain/playback/soundFile';

import { FRAMES_PER_SEC, quantile, smoothed, type Energies } from './frames';

/** From one frame up to, but without, another. */
export type Run = [start: number, end: number];

const SHORTEST_PAUSE = 0.2 * FRAMES_PER_SEC;
/** A click or a turned page does not end a pause. */
const LONGEST_CLICK = 0.1 * FRAMES_PER_SEC;
const FLOOR_BLOCK = 5 * FRAMES_PER_SEC;
const FLOOR_NEIGHBOURS = 6;

/** How far above the room's noise a sound must be to be a voice. */
const ABOVE_NOISE_DB = 4;
/** Nothing this near the level of the speech is a pause, however noisy the room. */
const NEAR_SPEECH_DB = 5;
/** Nothing this far below the speech can be heard beside it. */
const INAUDIBLE_DB = 45;
/** Between sentences a hall's echo dies only this far. */
const ECHO_DB = 22;

/** The room's noise around each block, since fans and amplifiers come and go. */
function noiseFloors(levels: Float32Array): Float32Array {
  const quietest = new Float32Array(Math.ceil(levels.length / FLOOR_BLOCK)).map((_, block) =>
    quantile(levels.subarray(block * FLOOR_BLOCK, (block + 1) * FLOOR_BLOCK), 0.04),
  );
  return quietest.map((own, block) => {
    const near = quietest.subarray(Math.max(0, block - FLOOR_NEIGHBOURS), block + FLOOR_NEIGHBOURS);
    return Math.min(own, quantile(near, 0.25));
  });
}

/** The level of the voice, even in a recording that is mostly silent. */
function speechLevel(levels: Float32Array): number {
  const loudest = quantile(levels, 0.995);
  const voiced = levels.filter((level) => level > loudest - 25);
  return quantile(voiced, 0.9);
}

function quietRuns([from, to]: Run, isQuiet: (frame: number) => boolean): Run[] {
  const runs: Run[] = [];
  for (let start = from; start < to; start++) {
    let end = start;
    while (end < to && isQuiet(end)) end++;
    if (end - start >= SHORTEST_PAUSE) {
      const last = runs.at(-1);
      if (last && start - last[1] <= LONGEST_CLICK) last[1] = end;
      else runs.push([start, end]);
    }
    start = end;
  }
  return runs;
}

/** The pauses in speech, from the energies of the band that a voice fills. */
export function findPauses(energies: Energies): Run[] {
  const levels = smoothed(energies).map((energy) => 10 * Math.log10(energy + 1e-12));
  const speech = speechLevel(levels);
  const noise = noiseFloors(levels).map((floor) =>
    Math.min(speech - NEAR_SPEECH_DB, Math.max(floor + ABOVE_NOISE_DB, speech - INAUDIBLE_DB)),
  );
  const isNoise = (frame: number) => levels[frame]! < noise[Math.floor(frame / FLOOR_BLOCK)]!;
  const isLull = (frame: number) => isNoise(frame) || levels[frame]! < speech - ECHO_DB;

  // What the player may skip must be noise alone: a long lull can be a question from the hall.
  return quietRuns([0, levels.length], isLull).flatMap((run) =>
    run[1] - run[0] > SILENCE_SEC * FRAMES_PER_SEC ? quietRuns(run, isNoise) : [run],
  );
}

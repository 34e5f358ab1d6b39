import { spell } from '@/core/text/spelling';

import type { Cue } from '../../following/timedWords';
import { MAX_QUERY_LENGTH } from '../matching/matcher';
import type { Passage } from './passage';

const OWN_LENGTH = 800;

/** The index of the first cue that begins `length` characters or more after cue `from`. */
function cueAfter(cues: readonly Cue[], from: number, length: number): number {
  let index = from;
  for (let taken = 0; index < cues.length && taken < length; index++) {
    taken += (cues[index]?.text.length ?? 0) + 1;
  }
  return index;
}

/** Each passage runs on into the next, so that no phrase is cut in two. */
export function* spokenPassages(cues: readonly Cue[]): Generator<Passage[]> {
  for (let first = 0; first < cues.length;) {
    const next = cueAfter(cues, first, OWN_LENGTH);
    const own = cues.slice(first, cueAfter(cues, next, MAX_QUERY_LENGTH / 2));
    const text = own.map((cue) => cue.text.replaceAll('\n', ' ')).join('\n');
    yield [{ text, spelled: spell(text), times: own.map((cue) => [cue.second, cue.endSec]) }];
    first = next;
  }
}

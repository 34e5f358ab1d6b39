import { spell } from '@/core/text/spelling';

import type { LessonChapter } from '../../following/lessonMap';
import type { Cue } from '../../following/timedWords';
import { MAX_QUERY_LENGTH } from '../matching/matcher';
import type { Passage } from './passage';

const OWN_LENGTH = 1000;

/** The index of the first cue that begins `length` characters or more after cue `from`. */
function cueAfter(cues: readonly Cue[], from: number, length: number): number {
  let index = from;
  for (let taken = 0; index < cues.length && taken < length; index++) {
    taken += (cues[index]?.text.length ?? 0) + 1;
  }
  return index;
}

const textOf = (cues: readonly Cue[]) =>
  cues.map((cue) => cue.text.replaceAll('\n', ' ')).join('\n');

/** Each passage runs on into the next, so that no phrase is cut in two. */
export function* spokenPassages(
  cues: readonly Cue[],
  chapters: readonly LessonChapter[],
): Generator<Passage[]> {
  yield chapters.map(({ title: text, second }): Passage => {
    return { text, spelled: spell(text), title: true, times: [[second, second]], offset: second };
  });
  for (let first = 0, offset = 0; first < cues.length;) {
    const next = cueAfter(cues, first, OWN_LENGTH);
    const taken = cues.slice(first, cueAfter(cues, next, MAX_QUERY_LENGTH));
    const text = textOf(taken);
    yield [
      { text, spelled: spell(text), times: taken.map((cue) => [cue.second, cue.endSec]), offset },
    ];
    offset += spell(textOf(cues.slice(first, next))).length + 1;
    first = next;
  }
}

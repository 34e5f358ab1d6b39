import type { Book, Lesson } from '../catalog/schema';
import { carry, type Version } from '../catalog/versions';
import type { LessonMap } from './lessonMap';
import type { TimedWords } from './timedWords';
import type { Timed } from './timeline';

/** An item as the catalog has it, and the version of it that the learner has open or playing. */
export interface InUse<Item> {
  item: Item;
  version: Version;
}

/**
 * Entries made on the version `from`, in the seconds of the one in use. One that `holds` until the
 * next still begins where a cut ends; any other that was cut is left out.
 */
function inSeconds<T extends Timed & { endSec?: number }>(
  entries: T[],
  { item, version }: InUse<Lesson>,
  from: Version | undefined,
  { holds = false } = {},
): T[] {
  if (from === undefined || from === version) return entries;
  const carried = entries.map((entry) => {
    const { at, fits } = carry(item, entry.second, { version: from }, version);
    const end = entry.endSec === undefined ? {} : { endSec: entry.endSec + at - entry.second };
    return { entry: { ...entry, second: at, ...end }, fits };
  });
  const keepsAll = holds && carried.some(({ fits }) => fits);
  return carried
    .filter(({ fits }) => fits || keepsAll)
    .map(({ entry }) => entry)
    .sort((a, b) => a.second - b.second)
    .filter(({ second }, at, all) => !holds || second !== all[at + 1]?.second);
}

export function wordsInCopy(words: TimedWords, lesson: InUse<Lesson>): TimedWords {
  return { ...words, cues: inSeconds(words.cues, lesson, words.recording) };
}

/** A map in the seconds of the recording that plays, and the pages of the books that open. */
export function mapInCopies(
  map: LessonMap,
  lesson: InUse<Lesson>,
  books: readonly InUse<Book>[],
): LessonMap {
  function inPages<T extends { bookId: string; page: number }>(place: T) {
    const book = books.find(({ item }) => item.id === place.bookId);
    if (!book) return { ...place, lacking: true };
    const madeOn = { version: map.books?.[place.bookId] };
    const { at, fits } = carry(book.item, place.page, madeOn, book.version);
    return { ...place, page: at, lacking: !fits };
  }

  const { recording } = map;
  return {
    ...map,
    turns: inSeconds(map.turns, lesson, recording, { holds: true }).map(inPages),
    chapters: inSeconds(map.chapters, lesson, recording, { holds: true }),
    lines: inSeconds(map.lines, lesson, recording)
      .map(inPages)
      .filter(({ lacking }) => !lacking),
  };
}

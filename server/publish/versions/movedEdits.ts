import type { Book, Lesson } from '@/domain/catalog/schema';

import type { ItemRow } from '../../db/catalogFile';
import { lessonsOf, type Source, type SourceFile } from '../folder/source';
import { originOf } from '../ids/identities';
import type { StageContext } from '../pipeline/stage';
import type { BookComparisons } from './bookComparisons';
import type { Compared, SoundComparisons } from './soundComparisons';
import { secondsIn } from './soundShift';

export interface Comparisons {
  sounds: SoundComparisons;
  books: BookComparisons;
}

/** A published item whose file is no longer in the folder as it was. */
interface Vanished {
  hash: string;
  shown: string;
  url: string;
  /** In seconds or pages. */
  length: number;
}

interface Judge {
  compare(file: SourceFile, url: string): Promise<Compared>;
  likeliest(file: SourceFile, vanished: Vanished[]): Promise<Vanished[]>;
}

/** These bound the work where a whole archive is replaced. */
const RECORDINGS_SAMPLED = 60;
const CANDIDATES_TRIED = 3;
/** A jingle is not the lesson that it opened. */
const MOST_TIMES_LONGER = 4;
/** Any two title pages look alike. */
const LEAST_PAGES = 4;
/** Of the shorter file. Short lessons may share half of their length in a common opening. */
const LEAST_SHARED = 0.8;

/** How much of the longer file is in both, or 0 if they are not one work. */
function shareOf(old: Vanished, { kept, length }: Compared): number {
  // A stretch includes its last second or page.
  const shared = secondsIn(kept) + kept.length;
  const isSame = shared >= LEAST_SHARED * Math.min(old.length, length);
  return isSame ? shared / Math.max(old.length, length) : 0;
}

function nearestInLength(vanished: Vanished[], length: number, count: number): Vanished[] {
  const distance = (old: Vanished) => Math.abs(Math.log(old.length / length));
  return vanished
    .filter((old) => distance(old) <= Math.log(MOST_TIMES_LONGER))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, count);
}

function soundJudge(sounds: SoundComparisons): Judge {
  return {
    compare: (file, url) => sounds.compare(file, url),
    async likeliest(file, vanished) {
      const { seconds, likenessTo } = await sounds.sketch(file);
      const ranked = [];
      for (const old of nearestInLength(vanished, seconds, RECORDINGS_SAMPLED)) {
        ranked.push({ ...old, likeness: await likenessTo(old.url) });
      }
      return ranked.sort((a, b) => b.likeness - a.likeness).slice(0, CANDIDATES_TRIED);
    },
  };
}

function bookJudge(books: BookComparisons): Judge {
  return {
    compare: (file, url) => books.compare(file, url),
    async likeliest(file, vanished) {
      const pages = await books.pagesOf(file);
      const long = vanished.filter(({ length }) => Math.min(length, pages) >= LEAST_PAGES);
      return nearestInLength(long, pages, CANDIDATES_TRIED);
    },
  };
}

function publishedOf(rows: ItemRow[], kind: 'lesson' | 'book'): Vanished[] {
  return rows.flatMap((row) => {
    if (row.kind !== kind || row.fields === null) return [];
    const item = JSON.parse(row.fields) as Lesson | Book;
    const { contents, shown } = originOf(row);
    const [url, length] =
      'pages' in item ? [item.pdfUrl, item.pages] : [item.audioUrl, item.durationSec];
    return { hash: contents[0]!, shown, url, length };
  });
}

/**
 * For each file that was both edited and renamed, the hash that it was published with. Its place
 * alone would give its id, and so its learners' marks, to whatever now has its old name.
 */
export async function findMovedEdits(
  source: Source,
  rows: ItemRow[],
  { sounds, books }: Comparisons,
  { hashes, published, findings, limit }: StageContext,
): Promise<Map<string, string>> {
  const hashOf = (file: SourceFile) => published.twins.get(hashes.of(file)) ?? hashes.of(file);
  const moved = new Map<string, string>();

  async function match(files: SourceFile[], known: Vanished[], judge: Judge) {
    const [present, old] = [new Set(files.map(hashOf)), new Set(known.map(({ hash }) => hash))];
    const vanished = new Set(known.filter(({ hash }) => !present.has(hash)));
    const changed = new Set(files.filter((file) => !old.has(hashOf(file))));
    const eachChanged = (work: (file: SourceFile) => Promise<void>) =>
      Promise.all([...changed].map((it) => findings.attempt(it.shown, () => limit(work, it))));

    // Most edits stay in their place, and need no search.
    const byPath = new Map([...vanished].map((it) => [it.shown, it]));
    await eachChanged(async (file) => {
      const there = byPath.get(file.shown);
      if (!there || shareOf(there, await judge.compare(file, there.url)) === 0) return;
      vanished.delete(there);
      changed.delete(file);
    });
    if (vanished.size === 0) return;

    const pairs: { hash: string; old: string; share: number }[] = [];
    await eachChanged(async (file) => {
      for (const old of await judge.likeliest(file, [...vanished])) {
        const share = shareOf(old, await judge.compare(file, old.url));
        if (share > 0) return void pairs.push({ hash: hashes.of(file), old: old.hash, share });
      }
    });
    const taken = new Set<string>();
    pairs.sort((a, b) => b.share - a.share || a.hash.localeCompare(b.hash));
    for (const pair of pairs) {
      if (moved.has(pair.hash) || taken.has(pair.old)) continue;
      moved.set(pair.hash, pair.old);
      taken.add(pair.old);
    }
  }

  await match(lessonsOf(source), publishedOf(rows, 'lesson'), soundJudge(sounds));
  await match(source.books, publishedOf(rows, 'book'), bookJudge(books));
  return moved;
}

import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Book, Lesson } from '@/domain/catalog/schema';
import { currentVersion } from '@/domain/catalog/versions';
import { copyOf, lessonFiles } from '@/domain/downloads/rules';
import type { MappedLesson } from '@/domain/following/explanations';
import { mapInCopies, wordsInCopy, type InUse } from '@/domain/following/inCopies';
import { lessonMapSchema } from '@/domain/following/lessonMap';
import { timedWordsSchema } from '@/domain/following/timedWords';

import { useLessonFiles } from '../downloads/useLessonFiles';
import { useAppSelector } from '../useAppSelector';
import { useCatalog } from '../useCatalog';
import { useMediaJson, useMediaJsonQuery } from '../useMediaJson';

const NONE: readonly never[] = [];

/** Each item with the version that plays or opens: its downloaded copy's, if it has one. */
function useInUse<Item extends Lesson | Book>(items: readonly Item[]): InUse<Item>[] {
  const versions = useAppSelector(
    ({ downloads }) =>
      items.map((item) => copyOf(downloads.get(item.id))?.path ?? currentVersion(item)),
    shallowEqual,
  );
  return useMemo(
    () => items.map((item, at) => ({ item, version: versions[at]! })),
    [items, versions],
  );
}

function useAlone<T>(item: T | undefined): readonly T[] {
  return useMemo(() => (item ? [item] : NONE), [item]);
}

function useTextsOf(lesson: Lesson | undefined): readonly Book[] {
  const catalog = useCatalog();
  return useMemo(() => (lesson && catalog?.textsOf(lesson)) ?? NONE, [catalog, lesson]);
}

const readMap = (json: unknown) => lessonMapSchema.parse(json);
const readWords = (json: unknown) => timedWordsSchema.parse(json);
const dataOf = <T>(results: { data?: T }[]) => results.map(({ data }) => data);

/** The maps that have arrived, of lessons on one text, in the seconds and pages in use. */
export function useLessonMaps(lessons: readonly Lesson[]): MappedLesson[] {
  const query = useMediaJsonQuery();
  const paths = useAppSelector(
    ({ downloads }) => lessons.map((it) => lessonFiles(it, downloads.get(it.id)).mapUrl),
    shallowEqual,
  );
  const maps = useQueries({ queries: paths.map((path) => query(path, readMap)), combine: dataOf });
  const recordings = useInUse(lessons);
  const books = useInUse(useTextsOf(lessons[0]));
  return useMemo(
    () =>
      recordings.flatMap((recording, at) => {
        const map = maps[at];
        return map ? { lesson: recording.item, map: mapInCopies(map, recording, books) } : [];
      }),
    [recordings, maps, books],
  );
}

/** `map` is in the seconds of the recording that plays, and the pages of the books that open. */
export function useLessonMap(lesson: Lesson | undefined) {
  const { mapUrl } = useLessonFiles(lesson);
  const { data, isLoading } = useMediaJson(mapUrl, readMap);
  const [recording] = useInUse(useAlone(lesson));
  const books = useInUse(useTextsOf(lesson));
  const map = useMemo(
    () => data && recording && mapInCopies(data, recording, books),
    [data, recording, books],
  );
  return { map, isLoading };
}

/** `cues` are in the seconds of the recording that plays. */
export function useTimedWords(lesson: Lesson | undefined) {
  const { wordsUrl } = useLessonFiles(lesson);
  const { data, isError, refetch } = useMediaJson(wordsUrl, readWords);
  const [recording] = useInUse(useAlone(lesson));
  const cues = useMemo(
    () => data && recording && wordsInCopy(data, recording).cues,
    [data, recording],
  );
  return { cues, isError, refetch };
}

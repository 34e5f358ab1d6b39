import { useEffect, useMemo } from 'react';

import type { Catalog } from '@/domain/catalog/catalog';
import { entriesOf, findEntries, textsOnDevice } from '@/domain/search/entries';
import type { Matcher } from '@/domain/search/matching/matcher';
import { findInTexts, type Result } from '@/domain/search/results';

import { useSliced } from '../../hooks/search/useSliced';
import { useTextIndexes } from '../../hooks/search/useTextIndexes';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

export type DeviceSearch = Omit<ReturnType<typeof useDeviceSearch>, 'isWorking'>;

/** Notes and names are searched from the start. The downloaded texts join in as each is ready. */
export function useDeviceSearch(catalog: Catalog, matcher: Matcher | undefined) {
  const services = useServices();
  const marks = useAppSelector((state) => state.marks.byId);
  const terms = useAppSelector((state) => state.catalog.terms);
  const downloads = useAppSelector((state) => state.downloads);
  // Without the glossary the rest is still worth searching, and its own screen tells of the failure.
  useEffect(() => void services.catalog.loadTerms().catch(() => undefined), [services]);

  const entries = useMemo(
    () => entriesOf(catalog, marks.values(), terms?.values() ?? []),
    [catalog, marks, terms],
  );
  const { searched, unsearched } = useMemo(() => textsOnDevice(downloads.values()), [downloads]);
  const { indexes, isOpening, failed } = useTextIndexes(searched);
  const { value: found, isWorking } = useSliced(
    useMemo(() => {
      if (!matcher) return undefined;
      return function* () {
        const named = yield* findEntries(entries, matcher);
        const results: Result[] = [...named, ...(yield* findInTexts(catalog, indexes, matcher))];
        return { matcher, results, covered: new Set(indexes.map(({ id }) => id)) };
      };
    }, [catalog, entries, indexes, matcher]),
  );

  return {
    /** Of the last search that finished, with the books and lessons whose text it `covered`. */
    found,
    downloaded: useMemo(
      () => new Set([...searched, ...unsearched].map(({ id }) => id)),
      [searched, unsearched],
    ),
    isWorking,
    isOpening,
    failed,
    unsearched: unsearched.length,
  };
}

import { useEffect, useMemo } from 'react';

import type { Catalog } from '@/domain/catalog/catalog';
import { entriesOf, findEntries, textsOnDevice } from '@/domain/search/entries';
import type { Matcher } from '@/domain/search/matching/matcher';
import { findInTexts } from '@/domain/search/results';

import { useSliced } from '../../hooks/search/useSliced';
import { useTextIndexes } from '../../hooks/search/useTextIndexes';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

/** Notes and names answer at once. The downloaded texts join in as each is ready. */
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
  const named = useSliced(
    useMemo(() => matcher && (() => findEntries(entries, matcher)), [entries, matcher]),
  );

  const { searched, unsearched } = useMemo(() => textsOnDevice(downloads.values()), [downloads]);
  const { indexes, isOpening, failed } = useTextIndexes(searched);
  const inTexts = useSliced(
    useMemo(
      () => matcher && (() => findInTexts(catalog, indexes, matcher)),
      [catalog, indexes, matcher],
    ),
  );

  return {
    results: useMemo(
      () => [...(named.value ?? []), ...(inTexts.value ?? [])],
      [named.value, inTexts.value],
    ),
    /** The books and lessons whose text has been searched here. */
    covered: useMemo(() => new Set(indexes.map(({ id }) => id)), [indexes]),
    downloaded: useMemo(
      () => new Set([...searched, ...unsearched].map(({ id }) => id)),
      [searched, unsearched],
    ),
    isWorking: named.isWorking || inTexts.isWorking,
    isOpening,
    failed,
    unsearched: unsearched.length,
  };
}

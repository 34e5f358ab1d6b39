import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { urlsOf, type TextSource } from '@/domain/search/passages/readPassages';
import type { TextIndex } from '@/domain/search/textIndex';

import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

/** A long book takes tens of megabytes, so it is not kept for long after its search has closed. */
const KEPT_MS = 60_000;

type Open = (source: TextSource, signal: AbortSignal) => Promise<TextIndex>;

const indexQuery = (source: TextSource, open: Open, online: boolean) =>
  queryOptions({
    queryKey: ['text-index', source.id, urlsOf(source)],
    queryFn: ({ signal }) => open(source, signal),
    // Switched off after a failure offline, and so tried again when the server is back.
    enabled: (query) => online || query.state.status !== 'error',
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: KEPT_MS,
    structuralSharing: false,
  });

export function useTextIndex(source: TextSource) {
  const { search } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  return useQuery(indexQuery(source, search.openText.bind(search), online));
}

const combine = (queries: UseQueryResult<TextIndex>[]) => ({
  indexes: queries.flatMap(({ data }) => data ?? []),
  isOpening: queries.some(({ isPending }) => isPending),
  failed: queries.filter(({ isError }) => isError).length,
});

/** `indexes` grows as each is ready. */
export function useTextIndexes(sources: readonly TextSource[]) {
  const { search } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  const queries = useMemo(
    () => sources.map((source) => indexQuery(source, search.openTextInTurn.bind(search), online)),
    [sources, search, online],
  );
  return useQueries({ queries, combine });
}

import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { urlsOf, type TextSource } from '@/domain/search/passages/readPassages';
import type { TextIndex } from '@/domain/search/textIndex';

import { mediaQuery } from '../mediaQuery';
import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

type Open = (source: TextSource, signal: AbortSignal) => Promise<TextIndex>;

const indexQuery = (source: TextSource, open: Open, online: boolean) =>
  queryOptions({
    queryKey: ['text-index', source.id, urlsOf(source)],
    queryFn: ({ signal }) => open(source, signal),
    ...mediaQuery(online),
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

import { queryOptions, useQuery } from '@tanstack/react-query';

import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

/** A book's text runs to megabytes, so it is not kept for long after its sheet has closed. */
const KEPT_MS = 60_000;

/** Describes the reading of a JSON file of the catalog, from the device or else the server. */
export function useMediaJsonQuery() {
  const { media } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  return <T>(path: string | undefined, read: (json: unknown) => T, wanted = true) =>
    queryOptions({
      queryKey: ['media-json', path],
      queryFn: async () => read(await media.readJson(path ?? '')),
      // Switched off after a failure offline, and so tried again when the server is back.
      enabled: (query) => wanted && Boolean(path) && (online || query.state.status !== 'error'),
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: KEPT_MS,
      structuralSharing: false,
    });
}

export function useMediaJson<T>(
  path: string | undefined,
  read: (json: unknown) => T,
  wanted = true,
) {
  return useQuery(useMediaJsonQuery()(path, read, wanted));
}

import { queryOptions, useQuery } from '@tanstack/react-query';

import { mediaQuery } from './mediaQuery';
import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

/** Describes the reading of a JSON file of the catalog, from the device or else the server. */
export function useMediaJsonQuery() {
  const { media } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  return <T>(path: string | undefined, read: (json: unknown) => T, wanted = true) =>
    queryOptions({
      queryKey: ['media-json', path],
      queryFn: async () => read(await media.readJson(path ?? '')),
      ...mediaQuery(online, wanted && Boolean(path)),
    });
}

export function useMediaJson<T>(
  path: string | undefined,
  read: (json: unknown) => T,
  wanted = true,
) {
  return useQuery(useMediaJsonQuery()(path, read, wanted));
}

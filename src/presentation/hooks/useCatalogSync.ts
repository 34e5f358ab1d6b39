import { useQuery } from '@tanstack/react-query';

import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

const OFFLINE_RETRY_MS = 5000;

/** The catalog's refresh. With `drives`, it runs at launch and again until the server answers. */
export function useCatalogSync({ drives = false } = {}) {
  const { connection } = useServices();
  const unreachable = useAppSelector(({ connection }) => !connection.online);
  const { refetch } = useQuery({
    queryKey: ['catalog'],
    queryFn: () => connection.check(),
    enabled: drives,
    networkMode: 'always',
    // The connection service hears of these itself, also while no screen is mounted.
    refetchOnWindowFocus: false,
    refetchInterval: unreachable && OFFLINE_RETRY_MS,
    refetchIntervalInBackground: true,
  });
  return async () => (await refetch({ cancelRefetch: false })).data === true;
}

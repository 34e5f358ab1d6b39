import { useState } from 'react';

import { strings } from '@/core/strings';

import { useCatalogSync } from './useCatalogSync';
import { useToast } from './useToast';

/** Pull-to-refresh, shaped as the props of a list or a RefreshControl. */
export function useRefresh(): { refreshing: boolean; onRefresh(): void } {
  const sync = useCatalogSync();
  const toast = useToast();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      const synced = await sync();
      setRefreshing(false);
      toast({ message: synced ? strings.catalog.upToDate : strings.catalog.refreshFailed });
    },
  };
}

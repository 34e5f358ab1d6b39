import { useStore } from 'react-redux';

import { strings } from '@/core/strings';
import type { Item } from '@/domain/downloads/copy';

import type { RootState } from '../../store/createStore';
import { selectDownloadStatus } from '../../store/downloads';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Queues items, and says so where they are refused or must wait for Wi-Fi. */
export function useStartDownloads(): (items: Item[]) => Promise<void> {
  const { downloads } = useServices();
  const store = useStore<RootState>();
  const toast = useToast();
  return async (items) => {
    const ids = items.map(({ id }) => id);
    if ((await downloads.addItems(items)) === 'no-space') {
      toast({ message: strings.downloads.failures['no-space'] });
    } else if (ids.some((id) => selectDownloadStatus(store.getState(), id) === 'wifi')) {
      const onPress = () => void downloads.downloadNow(ids);
      const action = { label: strings.downloads.downloadNow, onPress };
      toast({ message: strings.downloads.status.wifi, action });
    }
  };
}

import { strings } from '@/core/strings';

import { selectDownloadPercent, selectDownloadStatus } from '../../store/downloads';
import { useAppSelector } from '../useAppSelector';

/** One item's download, with its state in words. Undefined where there is none. */
export function useDownloadState(itemId: string) {
  const download = useAppSelector((state) => state.downloads.get(itemId));
  const status = useAppSelector((state) => selectDownloadStatus(state, itemId));
  const percent = useAppSelector((state) => selectDownloadPercent(state, itemId));
  if (!download || !status) return undefined;
  const name = strings.downloads.status[status];
  const label = status === 'downloading' ? `${name} ${strings.percent(percent)}` : name;
  return { download, status, percent, label };
}

export type DownloadState = NonNullable<ReturnType<typeof useDownloadState>>;

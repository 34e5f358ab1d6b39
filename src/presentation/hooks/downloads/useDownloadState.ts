import { strings } from '@/core/strings';
import { findItem } from '@/domain/downloads/copy';

import { selectDownloadPercent, selectDownloadStatus } from '../../store/downloads';
import { useAppSelector } from '../useAppSelector';
import { useCatalog } from '../useCatalog';

/** One item's download, with its state in words. Undefined where there is none. */
export function useDownloadState(itemId: string) {
  const catalog = useCatalog();
  const download = useAppSelector((state) => state.downloads.get(itemId));
  const status = useAppSelector((state) => selectDownloadStatus(state, itemId));
  const percent = useAppSelector((state) => selectDownloadPercent(state, itemId));
  if (!download || !status) return undefined;
  const withdrawn = catalog !== undefined && !findItem(catalog, download.itemType, itemId);
  const name = strings.downloads.status[withdrawn ? 'withdrawn' : status];
  const label = status === 'downloading' ? `${name} ${strings.percent(percent)}` : name;
  return { download, status, percent, label, withdrawn };
}

export type DownloadState = NonNullable<ReturnType<typeof useDownloadState>>;

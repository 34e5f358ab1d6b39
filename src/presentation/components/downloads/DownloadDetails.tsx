import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';

import type { DownloadState } from '../../hooks/downloads/useDownloadState';
import { AppText } from '../common/display/AppText';
import { ProgressBar } from '../common/display/ProgressBar';

/** A download's state and size, with its progress or the cause of its failure. */
export function DownloadDetails({ state }: { state: DownloadState }) {
  const { download, status, percent, label } = state;
  return (
    <>
      <AppText variant="caption" tone="secondary">
        {`${label} · ${formatSize(download.sizeBytes)}`}
      </AppText>
      {download.previous && (
        <AppText variant="caption" tone="secondary">
          {strings.downloads.newEdition}
        </AppText>
      )}
      {download.error && (
        <AppText variant="caption" tone="error">
          {strings.downloads.failures[download.error]}
        </AppText>
      )}
      {status === 'downloading' && <ProgressBar percent={percent} className="mt-1.5" />}
    </>
  );
}

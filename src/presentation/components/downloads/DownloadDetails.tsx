import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';
import { isBeingCompleted } from '@/domain/downloads/rules';

import type { DownloadState } from '../../hooks/downloads/useDownloadState';
import { AppText } from '../common/display/AppText';
import { ProgressBar } from '../common/display/ProgressBar';

const text = strings.downloads;

/** A download's state and size, with its progress or the cause of its failure. */
export function DownloadDetails({ state }: { state: DownloadState }) {
  const { download, status, percent, label, withdrawn } = state;
  return (
    <>
      <AppText variant="caption" tone="secondary">
        {`${label} · ${formatSize(download.sizeBytes)}`}
      </AppText>
      {(withdrawn || download.previous) && (
        <AppText variant="caption" tone="secondary">
          {withdrawn
            ? text.withdrawnHint
            : isBeingCompleted(download)
              ? text.beingCompleted
              : text.newCopy}
        </AppText>
      )}
      {download.error && !withdrawn && (
        <AppText variant="caption" tone="error">
          {text.failures[download.error]}
        </AppText>
      )}
      {status === 'downloading' && <ProgressBar percent={percent} className="mt-1.5" />}
    </>
  );
}

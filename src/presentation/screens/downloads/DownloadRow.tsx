import { memo } from 'react';

import { strings } from '@/core/strings';
import type { DownloadStatus } from '@/domain/downloads/rules';

import { IconButton } from '../../components/common/controls/IconButton';
import type { IconName } from '../../components/common/display/Icon';
import { IconChip } from '../../components/common/display/IconChip';
import type { Tint } from '../../components/common/display/tints';
import { Row } from '../../components/common/layout/Row';
import { DownloadDetails } from '../../components/downloads/DownloadDetails';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useDownloadState } from '../../hooks/downloads/useDownloadState';
import { useOpenDownload } from '../../hooks/downloads/useOpenDownload';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';

const ICONS = { lesson: 'headphones', book: 'book', video: 'film' } as const;
const TINTS: Partial<Record<DownloadStatus, Tint>> = { done: 'primary', failed: 'error' };
const text = strings.downloads;

interface Props {
  itemId: string;
  onAskToRemove(itemId: string): void;
}

export const DownloadRow = memo(function DownloadRow({ itemId, onAskToRemove }: Props) {
  const { downloads } = useServices();
  const state = useDownloadState(itemId);
  const canOpen = useCanOpen(itemId);
  const open = useOpenDownload();
  // Many lessons and transcripts share a title.
  const located = useCatalog()?.locate(state?.download.wanted.book?.lessonId ?? itemId);
  if (!state) return null;
  const { download, status, withdrawn } = state;
  const action = (icon: IconName, name: string, onPress: () => void) => (
    <IconButton
      icon={icon}
      size={16}
      tone="secondary"
      label={`${name}: ${download.title}`}
      onPress={onPress}
    />
  );
  const tint = withdrawn ? 'muted' : (TINTS[status] ?? 'muted');
  return (
    <Row
      testID={`downloads-row-${itemId}`}
      className="mb-2.5"
      title={download.title}
      caption={located && strings.library.lessonOf(located.section.title, located.number)}
      leading={<IconChip icon={ICONS[download.itemType]} tint={tint} />}
      onPress={canOpen && !withdrawn ? () => open(download) : undefined}
      trailing={
        <>
          {status === 'wifi' &&
            action('download', text.downloadNow, () => downloads.downloadNow([itemId]))}
          {status === 'failed' &&
            !withdrawn &&
            action('redo', strings.retry, () => downloads.retry([itemId]))}
          {status === 'done'
            ? action('trash-alt', text.remove, () => onAskToRemove(itemId))
            : action('times', text.cancel, () => downloads.cancel([itemId]))}
        </>
      }
    >
      <DownloadDetails state={state} />
    </Row>
  );
});

import { memo } from 'react';

import { strings } from '@/core/strings';

import { IconButton } from '../../components/common/controls/IconButton';
import type { IconName } from '../../components/common/display/Icon';
import { IconChip } from '../../components/common/display/IconChip';
import { Row } from '../../components/common/layout/Row';
import { DownloadDetails } from '../../components/downloads/DownloadDetails';
import { useDownloadState } from '../../hooks/downloads/useDownloadState';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';

const ICONS = { lesson: 'headphones', book: 'book', video: 'film' } as const;
const text = strings.downloads;

interface Props {
  itemId: string;
  onAskToRemove(itemId: string): void;
}

export const DownloadRow = memo(function DownloadRow({ itemId, onAskToRemove }: Props) {
  const { downloads } = useServices();
  const state = useDownloadState(itemId);
  // Many lessons and transcripts share a title.
  const located = useCatalog()?.locate(state?.download.edition.book?.lessonId ?? itemId);
  if (!state) return null;
  const { download, status } = state;
  const action = (icon: IconName, name: string, onPress: () => void) => (
    <IconButton
      icon={icon}
      size={16}
      tone="secondary"
      label={`${name}: ${download.title}`}
      onPress={onPress}
    />
  );
  const tint = status === 'done' ? 'primary' : status === 'failed' ? 'error' : 'muted';
  return (
    <Row
      testID={`downloads-row-${itemId}`}
      className="mb-2.5"
      title={download.title}
      caption={located && strings.library.lessonOf(located.section.title, located.number)}
      leading={<IconChip icon={ICONS[download.itemType]} tint={tint} />}
      trailing={
        <>
          {status === 'wifi' &&
            action('download', text.downloadNow, () => downloads.downloadNow([itemId]))}
          {status === 'failed' && action('redo', strings.retry, () => downloads.retry([itemId]))}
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

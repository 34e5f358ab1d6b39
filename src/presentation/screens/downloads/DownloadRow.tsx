import { memo } from 'react';

import { strings } from '@/core/strings';

import { IconButton } from '../../components/IconButton';
import { IconChip } from '../../components/IconChip';
import { Row } from '../../components/Row';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { DownloadDetails } from './DownloadDetails';
import { useDownloadState } from './useDownloadState';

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
  const place = useCatalog()?.placeOf(state?.download.edition.book?.lessonId ?? itemId);
  if (!state) return null;
  const { download, status } = state;
  const named = (action: string) => `${action}: ${download.title}`;
  const tint = status === 'done' ? 'primary' : status === 'failed' ? 'error' : 'muted';
  return (
    <Row
      testID={`downloads-row-${itemId}`}
      className="mb-2.5"
      title={download.title}
      caption={place && strings.library.lessonOf(place.section.title, place.number)}
      leading={<IconChip icon={ICONS[download.itemType]} tint={tint} />}
      trailing={
        <>
          {status === 'wifi' && (
            <IconButton
              icon="download"
              size={16}
              tone="primary"
              label={named(text.downloadNow)}
              onPress={() => downloads.downloadNow([itemId])}
            />
          )}
          {status === 'failed' && (
            <IconButton
              icon="redo"
              size={16}
              tone="primary"
              label={named(strings.retry)}
              onPress={() => downloads.retry([itemId])}
            />
          )}
          {status === 'done' ? (
            <IconButton
              icon="trash-alt"
              size={16}
              tone="secondary"
              label={named(text.remove)}
              onPress={() => onAskToRemove(itemId)}
            />
          ) : (
            <IconButton
              icon="times"
              tone="secondary"
              label={named(text.cancel)}
              onPress={() => downloads.cancel([itemId])}
            />
          )}
        </>
      }
    >
      <DownloadDetails state={state} />
    </Row>
  );
});

import { useState } from 'react';

import { strings } from '@/core/strings';
import type { ColorToken } from '@/core/theme/tokens';
import { findItem } from '@/domain/downloads/copy';
import type { ItemType } from '@/domain/downloads/record';
import { isBeingCompleted, type DownloadStatus } from '@/domain/downloads/rules';

import { useDownloadState } from '../../hooks/downloads/useDownloadState';
import { useStartDownloads } from '../../hooks/downloads/useStartDownloads';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { Touchable } from '../common/controls/Touchable';
import { Icon, type IconName } from '../common/display/Icon';
import { DownloadSheet } from './DownloadSheet';
import { ProgressRing } from './ProgressRing';

const FACES: Record<
  Exclude<DownloadStatus, 'downloading'>,
  { name: IconName; tone: ColorToken }
> = {
  queued: { name: 'clock', tone: 'secondary' },
  connection: { name: 'clock', tone: 'secondary' },
  wifi: { name: 'wifi', tone: 'mark' },
  failed: { name: 'exclamation-circle', tone: 'error' },
  done: { name: 'arrow-circle-down', tone: 'primary' },
};

/** A tap starts the download. After that it shows the state, and opens what can be done. */
export function DownloadButton({ type, id }: { type: ItemType; id: string }) {
  const item = findItem(useCatalog(), type, id);
  const online = useAppSelector((state) => state.connection.online);
  const state = useDownloadState(id);
  const start = useStartDownloads();
  // An id, since a list gives this button to another item as it scrolls.
  const [openFor, setOpenFor] = useState<string>();
  if (openFor && (!state || openFor !== id)) setOpenFor(undefined);
  return (
    <>
      <Touchable
        testID={useFocusedTestID(`download-${id}`)}
        aria-label={`${state?.label ?? strings.downloads.download}: ${item?.title ?? ''}`}
        disabled={!state && !online}
        onPress={() => (state ? setOpenFor(id) : item && void start([item]))}
        className="h-[44px] w-[44px] items-center justify-center rounded-xl"
      >
        {!state ? (
          <Icon name="download" size={16} tone={online ? 'secondary' : 'border'} />
        ) : state.status === 'downloading' ? (
          <ProgressRing percent={state.percent} />
        ) : (
          <Icon {...FACES[isBeingCompleted(state.download) ? 'done' : state.status]} size={20} />
        )}
      </Touchable>
      {state && openFor && <DownloadSheet state={state} onClose={() => setOpenFor(undefined)} />}
    </>
  );
}

import { useMemo, useState } from 'react';

import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';
import { itemsOfSection } from '@/domain/downloads/copy';
import { bytesToDownload, canQueue } from '@/domain/downloads/rules';

import { useStartDownloads } from '../../hooks/downloads/useStartDownloads';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { selectDownloadStatus } from '../../store/downloads';
import { Button } from '../common/controls/Button';
import { Touchable } from '../common/controls/Touchable';
import { Pill } from '../common/display/Pill';
import { Sheet } from '../common/sheets/Sheet';

const text = strings.downloads;

/** Shows the size of what the section still lacks, its texts included, and queues it in one tap. */
export function SectionDownloadButton({ sectionId }: { sectionId: string }) {
  const catalog = useCatalog();
  const records = useAppSelector((state) => state.downloads);
  const online = useAppSelector((state) => state.connection.online);
  const testID = useFocusedTestID(`section-download-${sectionId}`);
  const start = useStartDownloads();
  const [openFor, setOpenFor] = useState<string>();
  const items = useMemo(
    () => (catalog ? itemsOfSection(catalog, sectionId) : []),
    [catalog, sectionId],
  );
  const lacking = items.filter(({ id }) => canQueue(records.get(id)));
  const unfinished = items.map(({ id }) => id).filter((id) => records.get(id)?.state !== 'done');
  const allQueued = lacking.length === 0;
  if (openFor && (openFor !== sectionId || unfinished.length === 0)) setOpenFor(undefined);
  if (items.length === 0) return null;
  if (unfinished.length === 0) return <Pill icon="arrow-circle-down" label={text.status.done} />;

  const offer = lacking.length < items.length ? text.section.downloadRest : text.section.download;
  const arrived = text.section.arrived(items.length - unfinished.length, items.length);
  const label = allQueued ? arrived : offer(formatSize(bytesToDownload(lacking)));
  const disabled = !online && !allQueued;
  return (
    <>
      <Touchable
        testID={testID}
        aria-label={`${label}: ${catalog?.section(sectionId)?.title}`}
        disabled={disabled}
        onPress={() => (allQueued ? setOpenFor(sectionId) : void start(lacking))}
        className="min-h-[44px] max-w-[62%] justify-center rounded-full"
      >
        <Pill
          icon={allQueued ? 'clock' : 'download'}
          tint={disabled ? 'muted' : 'primary'}
          label={label}
        />
      </Touchable>
      {openFor && (
        <RestSheet title={arrived} ids={unfinished} onClose={() => setOpenFor(undefined)} />
      )}
    </>
  );
}

function RestSheet({ title, ids, onClose }: { title: string; ids: string[]; onClose(): void }) {
  const { downloads } = useServices();
  const waitsForWifi = useAppSelector((state) =>
    ids.some((id) => selectDownloadStatus(state, id) === 'wifi'),
  );
  const action = (name: 'downloadNow' | 'cancel') => () => {
    onClose();
    void downloads[name](ids);
  };
  return (
    <Sheet title={waitsForWifi ? text.status.wifi : title} onClose={onClose}>
      {waitsForWifi && (
        <Button icon="download" label={text.downloadNow} onPress={action('downloadNow')} />
      )}
      <Button look="tinted" label={text.cancel} onPress={action('cancel')} />
    </Sheet>
  );
}

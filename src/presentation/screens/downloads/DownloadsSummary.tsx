import { useState } from 'react';
import { View } from 'react-native';

import { counted } from '@/core/format/count';
import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';
import { nouns } from '@/core/strings/nouns';
import type { Download } from '@/domain/downloads/record';
import { bytesOnDevice, copyOf, statusOf, type DownloadStatus } from '@/domain/downloads/rules';

import { Button } from '../../components/common/controls/Button';
import { IconChip } from '../../components/common/display/IconChip';
import { Notice } from '../../components/common/feedback/Notice';
import { Row } from '../../components/common/layout/Row';
import { ConfirmSheet } from '../../components/common/sheets/ConfirmSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';

const text = strings.downloads;

/** The total size, and what can be done to many downloads at once. */
export function DownloadsSummary({ all }: { all: Download[] }) {
  const { downloads } = useServices();
  const connection = useAppSelector((state) => state.connection);
  const wifiOnly = useAppSelector((state) => state.settings.wifiOnly);
  const retryID = useFocusedTestID('retry');
  const [asking, setAsking] = useState(false);
  const idsWith = (status: DownloadStatus) =>
    all.filter((d) => statusOf(d, connection, wifiOnly) === status).map(({ itemId }) => itemId);
  const [waiting, failed] = [idsWith('wifi'), idsWith('failed')];
  const removeAll = () => {
    setAsking(false);
    void downloads.removeAll();
  };
  return (
    <View className="gap-2.5 pb-2">
      <Row
        testID="downloads-total"
        title={formatSize(bytesOnDevice(all))}
        caption={counted(all.filter(copyOf).length, nouns.file)}
        leading={<IconChip icon="hdd" />}
        trailing={<Button look="danger" label={text.removeAll} onPress={() => setAsking(true)} />}
      />
      {waiting.length > 0 && (
        <Notice
          icon="wifi"
          tint="mark"
          message={text.waitingForWifi(waiting.length)}
          action={{ label: text.downloadNow, onPress: () => downloads.downloadNow(waiting) }}
        />
      )}
      {failed.length > 0 && (
        <Notice
          icon="exclamation-circle"
          tint="error"
          message={text.failedCount(failed.length)}
          action={{ label: strings.retry, onPress: () => downloads.retry(failed), testID: retryID }}
        />
      )}
      {asking && (
        <ConfirmSheet
          destructive
          title={text.removeAllTitle}
          message={text.removeAllHint}
          confirmLabel={text.removeAll}
          onConfirm={removeAll}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

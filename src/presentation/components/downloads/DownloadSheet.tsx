import { View } from 'react-native';

import { strings } from '@/core/strings';

import type { DownloadState } from '../../hooks/downloads/useDownloadState';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/controls/Button';
import { AppText } from '../common/display/AppText';
import { Sheet } from '../common/sheets/Sheet';
import { DownloadDetails } from './DownloadDetails';

const text = strings.downloads;

export function DownloadSheet({ state, onClose }: { state: DownloadState; onClose(): void }) {
  const { downloads } = useServices();
  const { download, status, withdrawn } = state;
  const action = (name: 'downloadNow' | 'retry' | 'cancel' | 'remove') => () => {
    onClose();
    void downloads[name]([download.itemId]);
  };
  return (
    <Sheet title={download.title} onClose={onClose}>
      <View className="px-1">
        <DownloadDetails state={state} />
        {status === 'done' && !withdrawn && <AppText tone="secondary">{text.removeHint}</AppText>}
      </View>
      {status === 'wifi' && (
        <Button icon="download" label={text.downloadNow} onPress={action('downloadNow')} />
      )}
      {status === 'failed' && (
        <Button testID="retry" icon="redo" label={strings.retry} onPress={action('retry')} />
      )}
      {status !== 'done' && <Button look="tinted" label={text.cancel} onPress={action('cancel')} />}
      {download.localPath && (
        <Button testID="confirm" look="danger" label={text.remove} onPress={action('remove')} />
      )}
    </Sheet>
  );
}

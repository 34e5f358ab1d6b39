import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { strings } from '@/core/strings';
import type { Download } from '@/domain/downloads/record';
import { inQueueOrder } from '@/domain/downloads/rules';

import { SectionTitle } from '../../components/common/display/SectionTitle';
import { StateView } from '../../components/common/feedback/StateView';
import { NO_ANCHOR } from '../../components/common/layout/listAnchor';
import { LIST_PADDING, Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { DownloadSheet } from '../../components/downloads/DownloadSheet';
import { useDownloadState } from '../../hooks/downloads/useDownloadState';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../routes';
import { DownloadRow } from './DownloadRow';
import { DownloadsSummary } from './DownloadsSummary';

const text = strings.downloads;

/** A heading, or a download. */
type Line = string | Download;

const linesOf = (heading: string, downloads: Download[]): Line[] =>
  downloads.length > 0 ? [heading, ...downloads] : [];

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const all = inQueueOrder(useAppSelector((state) => state.downloads).values());
  const [removingId, setRemovingId] = useState('');
  const removing = useDownloadState(removingId);
  const queue = all.filter(({ state }) => state !== 'done');
  const done = all.filter(({ state }) => state === 'done');
  const toTracks = () => navigation.navigate('Tabs', { screen: 'Tracks' }, { pop: true });
  return (
    <Screen>
      <ScreenHeader back title={text.title} />
      {all.length === 0 ? (
        <StateView
          icon="download"
          title={text.empty}
          hint={text.emptyHint}
          action={{ label: text.toTracks, onPress: toTracks }}
        />
      ) : (
        <FlashList
          data={[...linesOf(text.queue, queue), ...linesOf(text.onDevice, done)]}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.itemId)}
          getItemType={(line) => typeof line}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionTitle title={item} />
            ) : (
              <DownloadRow itemId={item.itemId} onAskToRemove={setRemovingId} />
            )
          }
          maintainVisibleContentPosition={NO_ANCHOR}
          contentContainerStyle={LIST_PADDING}
          ListHeaderComponent={<DownloadsSummary all={all} />}
        />
      )}
      {removing && <DownloadSheet state={removing} onClose={() => setRemovingId('')} />}
    </Screen>
  );
}

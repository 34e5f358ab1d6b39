import { RefreshControl } from 'react-native';

import { strings } from '@/core/strings';

import { CatalogGate } from '../../components/CatalogGate';
import { CatalogNotice } from '../../components/CatalogNotice';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScroll } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { useRefresh } from '../../hooks/useRefresh';
import { TrackCard } from './TrackCard';

export function TrackListScreen() {
  const refresh = useRefresh();
  return (
    <Screen>
      <ScreenHeader title={strings.tabs.tracks}>
        <IconButton
          icon="sync-alt"
          size={16}
          tone="secondary"
          label={strings.catalog.refresh}
          testID="refresh"
          disabled={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      </ScreenHeader>
      <CatalogGate>
        {({ tracks }) => (
          <ScreenScroll refreshControl={<RefreshControl {...refresh} />}>
            {tracks.map((track, index) => (
              <TrackCard key={track.id} track={track} index={index} />
            ))}
            {tracks.length === 0 && (
              <StateView
                icon="layer-group"
                title={strings.tracks.empty}
                hint={strings.tracks.emptyHint}
              />
            )}
            <CatalogNotice />
          </ScreenScroll>
        )}
      </CatalogGate>
    </Screen>
  );
}

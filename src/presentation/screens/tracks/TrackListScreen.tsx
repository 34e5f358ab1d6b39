import { RefreshControl } from 'react-native';

import { strings } from '@/core/strings';

import { IconButton } from '../../components/common/controls/IconButton';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { CatalogNotice } from '../../components/common/feedback/CatalogNotice';
import { StateView } from '../../components/common/feedback/StateView';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SearchButton } from '../../components/search/SearchButton';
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
        <SearchButton />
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

import { RefreshControl, View } from 'react-native';

import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { CatalogNotice } from '../../components/common/feedback/CatalogNotice';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ContinueReadingRow } from '../../components/library/ContinueReading';
import { NextReminderTile } from '../../components/reminders/NextReminderTile';
import { ClipsRow } from '../../components/video/ClipsRow';
import { useRefresh } from '../../hooks/useRefresh';
import { ContinueCard } from './ContinueCard';
import { GoalTile } from './GoalTile';
import { HomeHeader } from './HomeHeader';
import { NotebookRow } from './NotebookRow';
import { SeriesInProgress } from './SeriesInProgress';
import { UnclaimedCertificates } from './UnclaimedCertificates';

export function HomeScreen() {
  const refresh = useRefresh();
  return (
    <Screen>
      <HomeHeader />
      <CatalogGate>
        {(catalog) => (
          <ScreenScroll refreshControl={<RefreshControl {...refresh} />}>
            <ContinueCard catalog={catalog} />
            <UnclaimedCertificates tracks={catalog.tracks} />
            <ContinueReadingRow />
            <View className="flex-row gap-3">
              <GoalTile />
              <NextReminderTile />
            </View>
            <SeriesInProgress />
            <NotebookRow />
            <CatalogNotice />
            <ClipsRow />
          </ScreenScroll>
        )}
      </CatalogGate>
    </Screen>
  );
}

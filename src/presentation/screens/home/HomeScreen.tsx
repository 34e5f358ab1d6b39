import { RefreshControl, View } from 'react-native';

import { CatalogGate } from '../../components/CatalogGate';
import { CatalogNotice } from '../../components/CatalogNotice';
import { Screen, ScreenScroll } from '../../components/Screen';
import { useRefresh } from '../../hooks/useRefresh';
import { ContinueReadingRow } from '../library/ContinueReading';
import { NextReminderTile } from '../reminders/NextReminderTile';
import { ClipsRow } from '../video/ClipsRow';
import { ContinueCard } from './ContinueCard';
import { GoalTile } from './GoalTile';
import { HomeHeader } from './HomeHeader';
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
            <CatalogNotice />
            <ClipsRow />
          </ScreenScroll>
        )}
      </CatalogGate>
    </Screen>
  );
}

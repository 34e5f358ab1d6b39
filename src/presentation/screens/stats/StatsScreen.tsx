import { View } from 'react-native';

import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import { pagesReadOn } from '@/domain/activity/record';
import type { Track } from '@/domain/catalog/schema';

import { CertificateRows } from '../../components/certificate/CertificateRows';
import { AppText } from '../../components/common/display/AppText';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { Card } from '../../components/common/layout/Card';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { Tile } from '../../components/common/layout/Tile';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useMinutesToday } from '../../hooks/useMinutesToday';
import { useStreaks } from '../../hooks/useStreaks';
import { useStudyDays } from '../../hooks/useStudyDays';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { MinutesGraph } from './MinutesGraph';

const words = strings.stats;

/** Shows the learner's own records, so it needs no catalog and no connection. */
export function StatsScreen() {
  const tracks = useCatalog()?.tracks ?? [];
  const certificates = useAppSelector((state) => state.certificates).values();
  return (
    <Screen>
      <ScreenHeader title={strings.tabs.stats} />
      <ScreenScroll tabIndex={0}>
        <Today />
        <Totals />
        <MinutesGraph />
        {tracks.length > 0 && (
          <>
            <SectionTitle title={words.tracks} />
            <Card className="gap-4 p-4">
              {tracks.map((track) => (
                <TrackShare key={track.id} track={track} />
              ))}
            </Card>
          </>
        )}
        <SectionTitle title={words.certificates} />
        <CertificateRows certificates={certificates} />
        {certificates.length === 0 && <AppText tone="secondary">{words.noCertificates}</AppText>}
      </ScreenScroll>
    </Screen>
  );
}

function Today() {
  const done = useMinutesToday();
  const goal = useAppSelector((state) => state.settings.dailyGoalMin);
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="heading">{words.today}</AppText>
          <AppText variant="caption" tone="secondary">
            {`${strings.settings.goal}: ${strings.settings.goalValue(goal)}`}
          </AppText>
        </View>
        <AppText testID="stats-today" variant="timer" tone="primary">
          {done}
        </AppText>
      </View>
      <ProgressBar percent={percentOf(done, goal)} />
    </HeroCard>
  );
}

function Totals() {
  const { current, longest } = useStreaks();
  const progress = useAppSelector((state) => state.progress);
  const days = useStudyDays();
  const lessons = progress.values().filter(({ completed }) => completed).length;
  const pages = days.values().reduce((sum, day) => sum + pagesReadOn(day), 0);
  return (
    <>
      <View className="flex-row gap-3">
        <Tile testID="stats-streak" label={words.streak} value={words.days(current)} />
        <Tile testID="stats-longest" label={words.longestStreak} value={words.days(longest)} />
      </View>
      <View className="flex-row gap-3">
        <Tile testID="stats-lessons" label={words.lessons} value={String(lessons)} />
        <Tile testID="stats-pages" label={words.pages} value={String(pages)} />
      </View>
      <AppText variant="caption" tone="secondary" className="px-1">
        {words.streakRule}
      </AppText>
    </>
  );
}

function TrackShare({ track }: { track: Track }) {
  const { percent } = useTrackProgress(track.id);
  return (
    <View accessible testID={`stats-share-${track.id}`} className="gap-1.5">
      <View className="flex-row gap-3">
        <AppText className="flex-1">{track.title}</AppText>
        <AppText variant="strong" tone="primary">
          {strings.percent(percent)}
        </AppText>
      </View>
      <ProgressBar percent={percent} />
    </View>
  );
}

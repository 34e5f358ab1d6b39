import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { formatLength } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';

import { Button } from '../../components/common/controls/Button';
import { AppText } from '../../components/common/display/AppText';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { useTrackProgress } from '../../hooks/useTrackProgress';

export function TrackSummary({
  trackId,
  lessons,
}: {
  trackId: string;
  lessons: readonly Lesson[];
}) {
  const navigation = useNavigation();
  const { completed, total, percent } = useTrackProgress(trackId);
  const totalSec = useMemo(() => lessons.reduce((sum, l) => sum + l.durationSec, 0), [lessons]);
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="strong">
            {total > 0 ? strings.tracks.completedOf(completed, total) : strings.tracks.empty}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {total > 0 ? formatLength(totalSec) : strings.tracks.emptyHint}
          </AppText>
        </View>
        <AppText testID="track-percent" variant="figure" tone="primary">
          {strings.percent(percent)}
        </AppText>
      </View>
      <ProgressBar percent={percent} />
      {percent === 100 && (
        <Button
          testID="issue-certificate"
          icon="award"
          label={strings.tracks.issueCertificate}
          onPress={() => navigation.navigate('Certificate', { id: trackId })}
        />
      )}
    </HeroCard>
  );
}

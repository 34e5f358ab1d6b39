import { useMemo } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import { nextToHear, type NextToHear } from '@/domain/progress/nextToHear';

import { ButtonFace } from '../../components/common/controls/Button';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { IconChip } from '../../components/common/display/IconChip';
import { Pill } from '../../components/common/display/Pill';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { StateView } from '../../components/common/feedback/StateView';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTrackProgress } from '../../hooks/useTrackProgress';

export function ContinueCard({ catalog }: { catalog: Catalog }) {
  const progress = useAppSelector((state) => state.progress);
  const lastLessonId = useAppSelector((state) => state.listening.lessonId);
  const next = useMemo(
    () => nextToHear(catalog, progress, lastLessonId),
    [catalog, progress, lastLessonId],
  );
  if (next) return <LessonHero {...next} />;
  return (
    <StateView icon="headphones" title={strings.tracks.empty} hint={strings.tracks.emptyHint} />
  );
}

function LessonHero({ located: { lesson, track, number }, reason }: NextToHear) {
  const openLesson = useOpenLesson();
  const canOpen = useCanOpen(lesson.id);
  const { percent } = useTrackProgress(track.id);
  const savedSec = useAppSelector((state) => state.progress.get(lesson.id)?.positionSec ?? 0);
  const positionSec = reason === 'resume' ? savedSec : 0;
  const { status, action } = strings.home[reason];
  return (
    <Touchable
      testID="continue-listening"
      disabled={!canOpen}
      onPress={() => openLesson(lesson.id)}
      className="rounded-3xl"
    >
      <HeroCard>
        <Pill label={status} className="self-start" />
        <View className="flex-row items-center gap-4">
          <IconChip icon="headphones" large />
          <View className="flex-1">
            <AppText variant="title" numberOfLines={2}>
              {strings.tracks.numbered(number, lesson.title)}
            </AppText>
            <View className="flex-row gap-1">
              <AppText variant="caption" tone="secondary" numberOfLines={1} className="shrink">
                {track.title}
              </AppText>
              <AppText variant="caption" tone="secondary" className="shrink-0">
                {strings.home.trackShare(strings.percent(percent))}
              </AppText>
            </View>
            <AppText variant="label" tone="primary">
              {strings.outOf(formatClock(positionSec), formatClock(lesson.durationSec))}
            </AppText>
          </View>
        </View>
        <ProgressBar percent={percentOf(positionSec, lesson.durationSec)} />
        <ButtonFace
          icon={canOpen ? 'play' : 'wifi'}
          label={canOpen ? action : strings.requiresConnection}
          disabled={!canOpen}
          className="mt-1"
        />
      </HeroCard>
    </Touchable>
  );
}

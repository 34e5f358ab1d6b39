import { useMemo } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Catalog, LessonInTrack } from '@/domain/catalog/catalog';
import { nextToHear, type NextToHear } from '@/domain/progress/nextToHear';

import { Button, ButtonFace } from '../../components/common/controls/Button';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { Pill } from '../../components/common/display/Pill';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { StateView } from '../../components/common/feedback/StateView';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { SeriesCover } from '../../components/series/SeriesCover';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { usePositionSec } from '../../hooks/player/usePlayback';
import { useRecording, useSavedPosition } from '../../hooks/player/useRecording';
import { useWayBack, type WayBack } from '../../hooks/player/useWayBack';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useTrackProgress } from '../../hooks/useTrackProgress';

export function ContinueCard({ catalog }: { catalog: Catalog }) {
  const progress = useAppSelector((state) => state.progress);
  const lastLessonId = useAppSelector((state) => state.listening.lessonId);
  const playing = useAppSelector((state) => state.playback.playing && !state.playback.revising);
  const way = useWayBack();
  const next = useMemo(
    () => nextToHear(catalog, progress, lastLessonId),
    [catalog, progress, lastLessonId],
  );
  if (way?.afterSleep && !playing) return <AfterSleep {...way} />;
  if (next) return <NextLesson {...next} />;
  return (
    <StateView icon="headphones" title={strings.tracks.empty} hint={strings.tracks.emptyHint} />
  );
}

function NextLesson({ located, reason }: NextToHear) {
  const { lesson } = located;
  const openLesson = useOpenLesson();
  const saved = useSavedPosition(lesson).positionSec;
  const held = useAppSelector(
    ({ playback }) => playback.lessonId === lesson.id && !playback.revising,
  );
  // The mini player shows the held lesson too, and the two must agree.
  const positionSec = usePositionSec();
  return (
    <LessonHero
      located={located}
      positionSec={reason !== 'resume' ? 0 : held ? positionSec : saved}
      onPress={() => openLesson(lesson.id)}
      {...strings.home[reason]}
    />
  );
}

/** Offers where the fade began. Taking it undoes what was played to a sleeper. */
function AfterSleep({ located, timeSec }: WayBack) {
  const { playback } = useServices();
  const openLesson = useOpenLesson();
  const { status, action, dismiss } = strings.player.afterSleep;
  function resume(): void {
    playback.goBack();
    playback.toggle();
    openLesson(located.lesson.id);
  }
  return (
    <View>
      <LessonHero {...{ located, status, action }} positionSec={timeSec} onPress={resume} />
      <Button
        testID="sleep-dismiss"
        look="plain"
        label={dismiss}
        onPress={() => playback.stayHere()}
      />
    </View>
  );
}

interface HeroProps {
  located: LessonInTrack;
  positionSec: number;
  status: string;
  action: string;
  onPress(): void;
}

function LessonHero({ located, positionSec, status, action, onPress }: HeroProps) {
  const { lesson, section, track, number } = located;
  const { durationSec } = useRecording(lesson);
  const { percent } = useTrackProgress(track.id);
  // A stream plays on from its buffer after the connection has gone.
  const sounding = useAppSelector(
    ({ playback }) => playback.lessonId === lesson.id && playback.playing && !playback.interrupted,
  );
  const canOpen = useCanOpen(lesson.id) || sounding;
  return (
    <Touchable
      testID="continue-listening"
      disabled={!canOpen}
      onPress={onPress}
      className="rounded-3xl"
    >
      <HeroCard>
        <Pill label={status} className="self-start" />
        <View className="flex-row items-center gap-4">
          <SeriesCover section={section} size={80} />
          <View className="flex-1">
            <AppText variant="title" numberOfLines={2}>
              {strings.tracks.numbered(number, lesson.title)}
            </AppText>
            <AppText variant="caption" numberOfLines={2}>
              {strings.player.seriesBy(section.title, section.teacher)}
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
              {strings.outOf(formatClock(positionSec), formatClock(durationSec))}
            </AppText>
          </View>
        </View>
        <ProgressBar percent={percentOf(positionSec, durationSec)} />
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

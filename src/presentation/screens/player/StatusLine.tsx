import { View } from 'react-native';

import { formatClock, formatLength } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';
import type { ReturnPoint } from '@/domain/playback/record';
import { offeredPoint } from '@/domain/playback/returnPoints';

import { AppText } from '../../components/common/display/AppText';
import { Pill } from '../../components/common/display/Pill';
import { ReturnPill } from '../../components/common/feedback/ReturnPill';
import { useIsBuffering, usePositionSec } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';

const words = strings.player;

const TITLE_WORDS = 3;

function opening(title: string): string {
  const all = title.split(' ');
  return all.length > TITLE_WORDS ? `${all.slice(0, TITLE_WORDS).join(' ')}…` : title;
}

/** One line of a steady height, so that the buttons under it do not move under a finger. */
export function StatusLine({ lesson }: { lesson: Lesson }) {
  const point = useAppSelector(({ listening, catalog }) =>
    offeredPoint(listening.returnPoints, catalog.catalog),
  );
  return (
    <View className="-mt-2 mb-1 min-h-[44px] flex-row items-center justify-center">
      {point ? <WayBack point={point} heldId={lesson.id} /> : <LessonStatus lesson={lesson} />}
    </View>
  );
}

function WayBack({ point, heldId }: { point: ReturnPoint; heldId: string }) {
  const { playback } = useServices();
  const left = useCatalog()?.locate(point.lessonId);
  const title = left ? strings.tracks.numbered(left.number, opening(left.lesson.title)) : '';
  const time = formatClock(point.positionSec);
  const place = point.lessonId === heldId ? time : words.timeIn(time, title);
  return (
    <ReturnPill
      testID={useFocusedTestID('undo-seek')}
      label={point.reason === 'sleep' ? words.returnToSleep(place) : words.returnTo(place)}
      onReturn={() => playback.goBack()}
      onDismiss={() => playback.stayHere()}
    />
  );
}

function LessonStatus({ lesson }: { lesson: Lesson }) {
  const buffering = useIsBuffering();
  const speed = useAppSelector(({ settings }) => settings.speed);
  const completed = useAppSelector(({ progress }) => progress.get(lesson.id)?.completed);
  const leftSec = Math.max(1, lesson.durationSec - usePositionSec()) / speed;
  if (completed && !buffering) return <Pill icon="check" label={strings.tracks.status.completed} />;
  return (
    <AppText variant="caption" tone="secondary" align="center">
      {buffering ? words.buffering : words.left(formatLength(leftSec))}
    </AppText>
  );
}

import { memo } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import { hasOwnNumber } from '@/core/text/lessonNumber';
import type { Lesson } from '@/domain/catalog/schema';
import { lessonStatus } from '@/domain/progress/rules';

import { IconButton } from '../../components/common/controls/IconButton';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { IconChip } from '../../components/common/display/IconChip';
import { Pill } from '../../components/common/display/Pill';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { TINTS, type Tint } from '../../components/common/display/tints';
import { Row } from '../../components/common/layout/Row';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { PagesLabel } from '../../components/following/PagesLabel';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useIsPlaying } from '../../hooks/player/useIsPlaying';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useSavedPosition } from '../../hooks/player/useRecording';
import { useIsNew } from '../../hooks/series/useSeries';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const words = strings.tracks;

export const LessonRow = memo(function LessonRow(props: { lesson: Lesson; number: number }) {
  const { lesson, number } = props;
  const { progress } = useServices();
  const toast = useToast();
  const openLesson = useOpenLesson();
  const canOpen = useCanOpen(lesson.id);
  const isNew = useIsNew(lesson.id);
  const status = useAppSelector((state) => lessonStatus(state.progress.get(lesson.id)));
  const { positionSec, durationSec } = useSavedPosition(lesson);
  const completed = status === 'completed';
  const length = formatClock(durationSec);

  const toggleCompleted = () => {
    const undo = progress.toggleCompleted(lesson);
    const message = completed ? words.unmarked : words.marked;
    toast({ message, action: { label: strings.undo, onPress: undo } });
  };

  const facts = [
    status === 'in-progress' ? strings.outOf(formatClock(positionSec), length) : length,
    (canOpen || completed) && words.status[status],
    !canOpen && strings.requiresConnection,
  ];
  return (
    <Row
      testID={useFocusedTestID(`lesson-${lesson.id}`)}
      className="mb-2.5"
      title={lesson.title}
      leading={<LessonChip lesson={lesson} number={number} tint={canOpen ? 'primary' : 'muted'} />}
      disabled={!canOpen}
      onPress={() => openLesson(lesson.id)}
      onLongPress={toggleCompleted}
      trailing={
        <>
          <CompletionButton
            testID={useFocusedTestID(`mark-${lesson.id}`)}
            completed={completed}
            title={words.numbered(number, lesson.title)}
            onPress={toggleCompleted}
          />
          <DownloadButton type="lesson" id={lesson.id} />
        </>
      }
    >
      <AppText variant="caption" tone="secondary" numberOfLines={3}>
        {facts.filter(Boolean).join(' · ')}
        {lesson.pageRanges?.map(({ bookId, first, last }) => (
          <PagesLabel key={bookId} bookId={bookId} page={first} lastPage={last}>
            {(label) => ` · ${label}`}
          </PagesLabel>
        ))}
      </AppText>
      {isNew && <Pill tint="mark" label={strings.series.new} className="mt-1 self-start" />}
      {status === 'in-progress' && (
        <ProgressBar percent={percentOf(positionSec, durationSec)} className="mt-1" />
      )}
    </Row>
  );
});

function LessonChip({ lesson, number, tint }: { lesson: Lesson; number: number; tint: Tint }) {
  if (useIsPlaying(lesson.id)) return <IconChip icon="volume-up" tint={tint} />;
  if (hasOwnNumber(lesson.title)) return <IconChip icon="play" tint={tint} />;
  const { ground, tone } = TINTS[tint];
  return (
    <View className={`min-h-[44px] min-w-[44px] justify-center rounded-xl px-1 ${ground}`}>
      <AppText variant="strong" tone={tone} align="center">
        {number}
      </AppText>
    </View>
  );
}

interface CompletionProps {
  completed: boolean;
  title: string;
  onPress(): void;
  testID?: string;
}

/** An empty ring until the lesson is complete: any tick, even a grey one, reads as done. */
function CompletionButton({ completed, title, ...press }: CompletionProps) {
  const label = `${completed ? words.unmark : words.mark}: ${title}`;
  if (completed) return <IconButton icon="check-circle" tone="primary" label={label} {...press} />;
  return (
    <Touchable
      aria-label={label}
      className="h-[44px] w-[44px] items-center justify-center rounded-xl"
      {...press}
    >
      <View className="h-[18px] w-[18px] rounded-full border-[1.5px] border-secondary" />
    </Touchable>
  );
}

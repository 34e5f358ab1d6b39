import { memo } from 'react';

import { formatClock } from '@/core/format/time';
import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';
import { lessonStatus } from '@/domain/progress/rules';

import { IconButton } from '../../components/common/controls/IconButton';
import { IconChip } from '../../components/common/display/IconChip';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { Row } from '../../components/common/layout/Row';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useIsPlaying } from '../../hooks/player/useIsPlaying';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const ICONS = { 'not-started': 'play', 'in-progress': 'headphones', completed: 'check' } as const;

export const LessonRow = memo(function LessonRow(props: { lesson: Lesson; number: number }) {
  const { lesson, number } = props;
  const services = useServices();
  const toast = useToast();
  const openLesson = useOpenLesson();
  const canOpen = useCanOpen(lesson.id);
  const playing = useIsPlaying(lesson.id);
  const progress = useAppSelector((state) => state.progress.get(lesson.id));
  const status = lessonStatus(progress);
  const completed = status === 'completed';
  const title = strings.tracks.numbered(number, lesson.title);
  const markLabel = completed ? strings.tracks.unmark : strings.tracks.mark;

  const toggleCompleted = () => {
    const undo = services.progress.toggleCompleted(lesson);
    const message = completed ? strings.tracks.unmarked : strings.tracks.marked;
    toast({ message, action: { label: strings.undo, onPress: undo } });
  };

  return (
    <Row
      testID={`lesson-${lesson.id}`}
      className="mb-2.5"
      title={title}
      caption={[
        formatClock(lesson.durationSec),
        (canOpen || completed) && strings.tracks.status[status],
        !canOpen && strings.requiresConnection,
      ]
        .filter(Boolean)
        .join(' · ')}
      leading={
        <IconChip
          icon={playing ? 'volume-up' : ICONS[status]}
          tint={canOpen ? 'primary' : 'muted'}
        />
      }
      disabled={!canOpen}
      onPress={() => openLesson(lesson.id)}
      onLongPress={toggleCompleted}
      trailing={
        <>
          <IconButton
            testID={`mark-${lesson.id}`}
            icon={completed ? 'check-circle' : 'check'}
            size={completed ? 18 : 14}
            tone={completed ? 'primary' : 'secondary'}
            label={`${markLabel}: ${title}`}
            onPress={toggleCompleted}
          />
          <DownloadButton type="lesson" id={lesson.id} />
        </>
      }
    >
      {status === 'in-progress' && progress && (
        <ProgressBar
          percent={percentOf(progress.positionSec, lesson.durationSec)}
          className="mt-1"
        />
      )}
    </Row>
  );
});

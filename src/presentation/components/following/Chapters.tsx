import { useCallback } from 'react';

import { formatClock } from '@/core/format/time';
import type { Lesson } from '@/domain/catalog/schema';
import { turnAt, type LessonChapter, type LessonMap } from '@/domain/following/lessonMap';

import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { FollowingList } from './FollowingList';
import { PagesLabel } from './PagesLabel';

export function Chapters({ lesson, map }: { lesson: Lesson; map: LessonMap }) {
  const { playback } = useServices();
  const testID = useFocusedTestID('chapter-row');
  const renderRow = useCallback(
    ({ second, title }: LessonChapter, isCurrent: boolean) => {
      const turn = turnAt(map, second);
      return (
        <Touchable
          testID={testID}
          aria-current={isCurrent}
          onPress={() => playback.play(lesson.id, { atSec: second })}
          className={`min-h-[48px] flex-row items-center rounded-xl pe-3 ${isCurrent ? 'bg-tint' : 'bg-transparent'}`}
        >
          <AppText
            variant="caption"
            tone={isCurrent ? 'primary' : 'secondary'}
            align="center"
            className="min-w-[60px] px-2"
          >
            {formatClock(second)}
          </AppText>
          <AppText variant={isCurrent ? 'strong' : 'body'} className="flex-1 py-2">
            {title}
          </AppText>
          {turn && (
            <AppText variant="caption" tone="secondary" className="ps-2">
              <PagesLabel bookId={turn.bookId} page={turn.page} />
            </AppText>
          )}
        </Touchable>
      );
    },
    [map, testID, playback, lesson.id],
  );
  return <FollowingList key={lesson.id} entries={map.chapters} renderRow={renderRow} />;
}

import { strings } from '@/core/strings';

import { useFollowing } from '../../components/following/FollowingProvider';
import { LessonBeside, useLessonBeside } from '../../components/following/LessonBeside';
import { useLinesExplanation } from '../../hooks/following/useLinesExplanation';
import type { PageArea } from '../../hooks/reader/useReader';
import { MenuAction } from './marking/MenuAction';

/** In the row of actions for the lines that were long-pressed. */
export function LessonActions({ area, onDone }: { area: PageArea; onDone(): void }) {
  const following = useFollowing();
  const explanation = useLinesExplanation(area);
  if (!explanation) return null;
  const play = () => {
    following.play(explanation, area.page);
    onDone();
  };
  return (
    <MenuAction
      testID="line-explained"
      icon="play"
      label={strings.following.hearLine}
      onPress={play}
    />
  );
}

/** Beside the book, which takes the room that is left. */
export function LessonPane() {
  const lesson = useLessonBeside();
  return lesson ? <LessonBeside lesson={lesson} /> : null;
}

import { useMemo } from 'react';

import { strings } from '@/core/strings';
import { explanationOfLine } from '@/domain/following/explanations';

import { useLessonsOnPages } from '../../hooks/following/useLessonsOfBook';
import { useReader, type PageArea } from '../../hooks/reader/useReader';
import { Button } from '../common/controls/Button';
import { useFollowing } from './FollowingProvider';

/** Plays from where the teacher reads the first of these lines, or the one nearest to it. */
export function HearLines({ area: { page, boxes }, onDone }: { area: PageArea; onDone(): void }) {
  const { book } = useReader();
  const following = useFollowing();
  const lessons = useLessonsOnPages(useMemo(() => [page], [page]));
  const [box] = boxes ?? [];
  const y = box ? box.y + box.height / 2 : 0;
  const explanation = explanationOfLine(lessons, { bookId: book.id, page, y });
  if (!explanation) return null;
  return (
    <Button
      testID="line-explained"
      icon="play"
      label={strings.following.hearLine}
      onPress={() => {
        following.play(explanation, page);
        onDone();
      }}
    />
  );
}

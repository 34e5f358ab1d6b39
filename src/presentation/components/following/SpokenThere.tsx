import { View } from 'react-native';

import { strings } from '@/core/strings';
import { turnAt } from '@/domain/following/lessonMap';
import { wordsAround } from '@/domain/following/timedWords';
import type { Moment } from '@/domain/moment';

import { useLessonMap, useTimedWords } from '../../hooks/following/useLessonMap';
import { useCatalog } from '../../hooks/useCatalog';
import { AppText } from '../common/display/AppText';
import { PagesLabel } from './PagesLabel';

const words = strings.following;

interface Props {
  moment: Moment;
  /** The bookmark has a page of its own. */
  withoutPage?: boolean;
  /** Keeps the room of two lines at any moment, so that buttons near it stay under the finger. */
  steady?: boolean;
  className?: string;
}

/** The teacher's page and words at a bookmark: looked up each time, and never stored with it. */
export function SpokenThere({ moment, withoutPage, steady, className = '' }: Props) {
  const { lessonId, timeSec } = moment;
  const lesson = useCatalog()?.lesson(lessonId);
  const { map } = useLessonMap(withoutPage ? undefined : lesson);
  const { cues } = useTimedWords(lesson);
  // A bookmark's second is rounded down.
  const turn = map && turnAt(map, timeSec + 1);
  const said = cues && wordsAround(cues, timeSec + 1);
  const keepsRoom = steady && (map ?? cues);
  if (!turn && !said && !keepsRoom) return null;
  return (
    <View testID="spoken-there" className={`${keepsRoom ? 'min-h-[44px]' : ''} ${className}`}>
      <AppText variant="caption" tone="secondary" numberOfLines={2}>
        {turn && (
          <AppText variant="label" tone="primary">
            <PagesLabel bookId={turn.bookId} page={turn.page} />
          </AppText>
        )}
        {turn && said ? ' · ' : ''}
        {said ? `${words.machineMade}: ${said}` : ''}
      </AppText>
    </View>
  );
}

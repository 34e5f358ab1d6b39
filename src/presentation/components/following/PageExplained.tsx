import { useState } from 'react';
import { View } from 'react-native';

import { formatClock, formatLength } from '@/core/format/time';
import { strings } from '@/core/strings';
import { explanationsOf, mainExplanation, type Explanation } from '@/domain/following/explanations';

import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useLessonsOnPages } from '../../hooks/following/useLessonsOfBook';
import { useReader } from '../../hooks/reader/useReader';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Icon } from '../common/display/Icon';
import { IconChip } from '../common/display/IconChip';
import { Row } from '../common/layout/Row';
import { Sheet } from '../common/sheets/Sheet';
import { useFollowing } from './FollowingProvider';
import { PagesLabel } from './PagesLabel';

const words = strings.following;

type OnPage = Explanation & { page: number };

/** Names the lessons that explain the page, and plays the explanation. */
export function PageExplained() {
  const { book, page: current, pagesShown } = useReader();
  const catalog = useCatalog();
  const following = useFollowing();
  const lessons = useLessonsOnPages(pagesShown);
  const testID = useFocusedTestID('page-explained');
  const [listing, setListing] = useState(false);

  const all = pagesShown.flatMap((page) =>
    explanationsOf(lessons, { bookId: book.id, page }).map((it) => ({ ...it, page })),
  );
  const main = mainExplanation(all.filter(({ page }) => page === current)) ?? mainExplanation(all);
  if (!main) return null;

  const numberOf = ({ lesson }: Explanation) => catalog?.locate(lesson.id)?.number ?? 0;
  const named = words.inLessons([...new Set(all.map(numberOf))].sort((a, b) => a - b));
  const play = (explanation: OnPage) => {
    setListing(false);
    following.play(explanation, explanation.page);
  };
  return (
    <>
      <Touchable
        testID={testID}
        aria-label={`${words.hearPage}. ${words.explainedIn} ${named}`}
        onPress={() => play(main)}
        className="min-h-[44px] shrink flex-row items-center gap-2 rounded-xl px-2"
      >
        <Icon name="play-circle" size={20} tone="primary" />
        <View className="shrink">
          <AppText variant="tiny" tone="secondary" numberOfLines={1}>
            {words.explainedIn}{' '}
          </AppText>
          <AppText variant="tinyStrong" tone="primary" numberOfLines={1}>
            {named}
          </AppText>
        </View>
      </Touchable>
      {all.length > 1 && (
        <IconButton
          testID="explanations-open"
          icon="chevron-up"
          size={12}
          tone="secondary"
          label={words.explanations}
          onPress={() => setListing(true)}
        />
      )}
      {listing && (
        <Sheet title={words.explanations} onClose={() => setListing(false)}>
          {all.map((it) => (
            <Choice
              key={`${it.lesson.id} ${it.second}`}
              explanation={it}
              number={numberOf(it)}
              onPlay={play}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

function Choice(props: { explanation: OnPage; number: number; onPlay(it: OnPage): void }) {
  const { lesson, second, endSec, page } = props.explanation;
  const canOpen = useCanOpen(lesson.id);
  const detail = canOpen ? formatLength(endSec - second) : strings.requiresConnection;
  return (
    <PagesLabel bookId={useReader().book.id} page={page}>
      {(label) => (
        <Row
          testID="explanation-row"
          title={strings.tracks.numbered(props.number, lesson.title)}
          caption={[label, words.from(formatClock(second)), detail].join(' · ')}
          leading={<IconChip icon="play" tint={canOpen ? 'primary' : 'muted'} />}
          disabled={!canOpen}
          onPress={() => props.onPlay(props.explanation)}
        />
      )}
    </PagesLabel>
  );
}

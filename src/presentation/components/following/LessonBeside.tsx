import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';

import { useLessonOfBook } from '../../hooks/following/useLessonsOfBook';
import { useMarkButton } from '../../hooks/player/useMarkMoment';
import { useReader } from '../../hooks/reader/useReader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { ButtonFace } from '../common/controls/Button';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { PlayerCard } from '../player/PlayerCard';
import { PLAYER_CONTROLS } from '../player/playerControls';
import { InterruptionNotice } from '../player/PlayerNotices';
import { WayBackPill } from '../player/WayBackPill';
import { LessonPanel } from './LessonPanel';
import { WhereInLesson } from './WhereInLesson';

const words = strings.player;
/** A tablet on its side. Anything smaller would leave too little for either. */
const ROOM_FOR_BOTH = { width: 900, height: 560 };

/** The lesson in the player, where it is on the open book and the window has room for both. */
export function useLessonBeside(): Lesson | undefined {
  const { width, height } = useWindowDimensions();
  const { lesson } = useLessonOfBook();
  return width >= ROOM_FOR_BOTH.width && height >= ROOM_FOR_BOTH.height ? lesson : undefined;
}

export function LessonBeside({ lesson }: { lesson: Lesson }) {
  const { book, page } = useReader();
  const markButton = useMarkButton({ bookId: book.id, page });
  return (
    <View
      testID="lesson-pane"
      className="w-[36%] min-w-[360px] max-w-[480px] gap-2 border-s border-border bg-background px-4 pb-3"
      {...PLAYER_CONTROLS}
    >
      <Heading lesson={lesson} />
      <PlayerCard lesson={lesson}>
        <WhereInLesson lesson={lesson} />
      </PlayerCard>
      <InterruptionNotice />
      <LessonPanel lesson={lesson} first="words" />
      <WayBackPill heldId={lesson.id} />
      <Touchable testID={useFocusedTestID('mini-bookmark')} className="rounded-2xl" {...markButton}>
        <ButtonFace look="mark" icon="bookmark" label={words.addBookmark} />
      </Touchable>
    </View>
  );
}

function Heading({ lesson }: { lesson: Lesson }) {
  const navigation = useNavigation();
  const { playback } = useServices();
  const section = useCatalog()?.section(lesson.sectionId);
  const revising = useAppSelector((state) => state.playback.revising);
  return (
    <View className="-me-2 min-h-[56px] flex-row items-center">
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {lesson.title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {section && words.seriesBy(section.title, section.teacher)}
        </AppText>
      </View>
      <IconButton
        testID={useFocusedTestID('player-open')}
        icon="expand-alt"
        label={words.open(lesson.title)}
        onPress={() => navigation.navigate('Player', { id: lesson.id }, { pop: true })}
      />
      <IconButton
        icon="times"
        tone="secondary"
        label={revising ? words.passage.leave : words.close}
        onPress={() => (revising ? playback.leavePassages() : playback.stop())}
      />
    </View>
  );
}

import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { LessonInTrack } from '@/domain/catalog/catalog';

import { LessonBookmarks } from '../../components/bookmarks/LessonBookmarks';
import { Button } from '../../components/common/controls/Button';
import { IconButton } from '../../components/common/controls/IconButton';
import { AppText } from '../../components/common/display/AppText';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { DarkForSleep } from '../../components/night/DarkForSleep';
import { PLAYER_CONTROLS } from '../../components/player/playerControls';
import { CertificateOffer, InterruptionNotice } from '../../components/player/PlayerNotices';
import { useMarkMoment } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps } from '../../routes';
import { LessonTools } from './LessonTools';
import { StatusLine } from './StatusLine';
import { Timeline } from './Timeline';
import { Transport } from './Transport';
import { useLessonLink } from './useLessonLink';

const words = strings.player;
/** Below this height, as on a phone held sideways, the title and bookmark move into the header. */
const COMPACT_HEIGHT = 500;

export function PlayerScreen(props: ScreenProps<'Player'>) {
  useLessonLink(props);
  const goBack = useGoBack();
  const compact = useWindowDimensions().height < COMPACT_HEIGHT;
  const catalog = useCatalog();
  const heldId = useAppSelector(({ playback }) => playback.lessonId);
  const linked = catalog?.locate(props.route.params.id);
  const located = linked && catalog?.locate(heldId ?? linked.lesson.id);
  return (
    <DarkForSleep>
      <Screen>
        <View className="min-h-[56px] flex-row items-center gap-2 px-2">
          <IconButton icon="chevron-down" label={words.minimise} onPress={goBack} />
          <AppText
            variant={compact ? 'heading' : 'caption'}
            tone={compact ? 'ink' : 'secondary'}
            align="center"
            numberOfLines={1}
            className="flex-1"
          >
            {compact ? located?.lesson.title : located?.track.title}
          </AppText>
          {located && compact && <MarkButton lessonId={located.lesson.id} iconOnly />}
          <View className="min-w-[44px]">
            {located && <DownloadButton type="lesson" id={located.lesson.id} />}
          </View>
        </View>
        <CatalogGate>
          {() => (located ? <Player located={located} compact={compact} /> : <NotFoundView />)}
        </CatalogGate>
      </Screen>
    </DarkForSleep>
  );
}

function Player({ located, compact }: { located: LessonInTrack; compact: boolean }) {
  const { lesson, section, track, number, count } = located;
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }} {...PLAYER_CONTROLS}>
      <ScreenScroll>
        <HeroCard className={compact ? 'px-4 pb-2' : 'p-4'}>
          {!compact && (
            <>
              <AppText role="heading" variant="title" align="center" numberOfLines={3}>
                {lesson.title}
              </AppText>
              <AppText variant="caption" tone="secondary" align="center" numberOfLines={2}>
                {words.lessonOf(section.title, number, count)}
              </AppText>
            </>
          )}
          <Timeline lesson={lesson} compact={compact} />
          <StatusLine lesson={lesson} />
          <Transport lessonId={lesson.id} />
        </HeroCard>
        <InterruptionNotice />
        <LessonTools lesson={lesson} />
        <CertificateOffer track={track} />
        <LessonBookmarks lessonId={lesson.id} />
      </ScreenScroll>
      {!compact && <MarkButton lessonId={lesson.id} />}
    </View>
  );
}

function MarkButton({ lessonId, iconOnly }: { lessonId: string; iconOnly?: boolean }) {
  const button = {
    testID: useFocusedTestID('bookmark-add'),
    icon: 'bookmark',
    label: words.addBookmark,
    onPress: useMarkMoment(lessonId),
  } as const;
  if (iconOnly) return <IconButton tone="mark" className="bg-mark-tint" {...button} />;
  return <Button look="mark" className="mx-4 mb-3 mt-2" {...button} />;
}

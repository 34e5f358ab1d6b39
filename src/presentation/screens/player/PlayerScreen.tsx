import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { LessonInTrack } from '@/domain/catalog/catalog';

import { ButtonFace } from '../../components/common/controls/Button';
import { TapShield } from '../../components/common/controls/TapShield';
import { Touchable } from '../../components/common/controls/Touchable';
import { IconChip } from '../../components/common/display/IconChip';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { Screen } from '../../components/common/layout/Screen';
import { FollowingHint } from '../../components/following/FollowingHint';
import { LessonPanel } from '../../components/following/LessonPanel';
import { WhereInLesson } from '../../components/following/WhereInLesson';
import { DarkForSleep } from '../../components/night/DarkForSleep';
import { PlayerCard } from '../../components/player/PlayerCard';
import { PLAYER_CONTROLS } from '../../components/player/playerControls';
import { CertificateOffer, InterruptionNotice } from '../../components/player/PlayerNotices';
import { WayBackPill } from '../../components/player/WayBackPill';
import { useLessonFiles } from '../../hooks/downloads/useLessonFiles';
import { useMarkButton } from '../../hooks/player/useMarkMoment';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import type { ScreenProps } from '../../routes';
import { LessonTools } from './LessonTools';
import { PassageBar } from './PassageBar';
import { PlayerHeader } from './PlayerHeader';
import { useLessonLink } from './useLessonLink';

const words = strings.player;
/** Below this height, as on a phone held sideways, the bookmark button moves into the header. */
const COMPACT_HEIGHT = 500;

export function PlayerScreen(props: ScreenProps<'Player'>) {
  useLessonLink(props);
  const compact = useWindowDimensions().height < COMPACT_HEIGHT;
  const catalog = useCatalog();
  const heldId = useAppSelector(({ playback }) => playback.lessonId);
  const linked = catalog?.locate(props.route.params.id);
  const located = linked && catalog?.locate(heldId ?? linked.lesson.id);
  return (
    <DarkForSleep>
      <Screen>
        <PlayerHeader located={located}>
          {located && compact && <MarkButton iconOnly />}
        </PlayerHeader>
        <CatalogGate>
          {() => (located ? <Player located={located} compact={compact} /> : <NotFoundView />)}
        </CatalogGate>
      </Screen>
    </DarkForSleep>
  );
}

function Player({ located, compact }: { located: LessonInTrack; compact: boolean }) {
  const { lesson, track } = located;
  const { bottom } = useSafeAreaInsets();
  const passage = useAppSelector(({ revision }) => revision.passage);
  const { mapUrl } = useLessonFiles(lesson);
  const scroll = useRef<ScrollView>(null);
  // What comes and goes takes its room from the panel, so that no button moves under a finger.
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }} {...PLAYER_CONTROLS}>
      <ScrollView ref={scroll} contentContainerClassName="grow gap-3 px-4 pt-1">
        <PlayerCard lesson={lesson}>
          <WhereInLesson lesson={lesson} />
        </PlayerCard>
        <LessonTools lesson={lesson} />
        <FollowingHint lesson={lesson} />
        <InterruptionNotice />
        <CertificateOffer track={track} />
        <View className="min-h-[250px] grow">
          <View style={StyleSheet.absoluteFill}>
            {/* On a small phone the panel lies partly below the fold. */}
            <LessonPanel lesson={lesson} onChoose={() => scroll.current?.scrollToEnd()} />
          </View>
        </View>
      </ScrollView>
      <View className={compact ? 'px-4' : 'gap-2 px-4 pb-3 pt-2'}>
        {passage ? <PassageBar passage={passage} /> : <WayBackPill heldId={lesson.id} />}
        {!compact && <MarkButton />}
      </View>
      {/* A lesson with pages has a row more, so Next and Previous may move from under a finger. */}
      <TapShield key={mapUrl ? 'paged' : 'plain'} />
    </View>
  );
}

function MarkButton({ iconOnly }: { iconOnly?: boolean }) {
  return (
    <Touchable
      testID={useFocusedTestID('bookmark-add')}
      aria-label={words.addBookmark}
      className="rounded-2xl"
      {...useMarkButton()}
    >
      {iconOnly ? (
        <IconChip icon="bookmark" tint="mark" />
      ) : (
        <ButtonFace look="mark" icon="bookmark" label={words.addBookmark} />
      )}
    </Touchable>
  );
}

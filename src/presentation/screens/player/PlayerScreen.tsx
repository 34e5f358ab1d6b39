import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { LessonPlace } from '@/domain/catalog/catalog';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CatalogGate } from '../../components/CatalogGate';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { NotFoundView } from '../../components/NotFoundView';
import { Screen, ScreenScroll } from '../../components/Screen';
import { LoadingView } from '../../components/StateView';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';
import { LessonBookmarks } from '../bookmarks/LessonBookmarks';
import { DownloadButton } from '../downloads/DownloadButton';
import { LessonTools } from './LessonTools';
import { PLAYER_CONTROLS } from './playerControls';
import { CertificateOffer, InterruptionNotice } from './PlayerNotices';
import { StatusLine } from './StatusLine';
import { Timeline } from './Timeline';
import { Transport } from './Transport';
import { useLessonLink } from './useLessonLink';
import { useMarkMoment } from './usePlayback';

const words = strings.player;

export function PlayerScreen(props: ScreenProps<'Player'>) {
  useLessonLink(props);
  const goBack = useGoBack();
  const catalog = useCatalog();
  const heldId = useAppSelector(({ playback }) => playback.lessonId);
  const linked = catalog?.placeOf(props.route.params.id);
  const place = linked && catalog?.placeOf(heldId ?? linked.lesson.id);
  return (
    <Screen>
      <View className="min-h-[56px] flex-row items-center gap-2 px-2">
        <IconButton icon="chevron-down" label={words.minimise} onPress={goBack} />
        <AppText
          variant="caption"
          tone="secondary"
          align="center"
          numberOfLines={1}
          className="flex-1"
        >
          {place?.track.title}
        </AppText>
        <View className="min-w-[44px]">
          {place && <DownloadButton type="lesson" id={place.lesson.id} />}
        </View>
      </View>
      <CatalogGate>{() => (place ? <Player place={place} /> : <MissingLesson />)}</CatalogGate>
    </Screen>
  );
}

function Player({ place: { lesson, section, track, number, count } }: { place: LessonPlace }) {
  const { bottom } = useSafeAreaInsets();
  const markMoment = useMarkMoment(lesson.id);
  return (
    <View className="flex-1" {...PLAYER_CONTROLS}>
      <ScreenScroll>
        <HeroCard className="px-4 pb-4 pt-4">
          <AppText role="heading" variant="title" align="center" numberOfLines={3}>
            {lesson.title}
          </AppText>
          <AppText variant="caption" tone="secondary" align="center" numberOfLines={2}>
            {words.lessonOf(section.title, number, count)}
          </AppText>
          <Timeline lesson={lesson} />
          <StatusLine lesson={lesson} />
          <Transport lessonId={lesson.id} />
        </HeroCard>
        <InterruptionNotice />
        <LessonTools lesson={lesson} />
        <CertificateOffer track={track} />
        <LessonBookmarks lessonId={lesson.id} />
      </ScreenScroll>
      <View className="px-4 pt-2" style={{ paddingBottom: Math.max(bottom, 12) }}>
        <Button
          testID={useFocusedTestID('bookmark-add')}
          look="mark"
          icon="bookmark"
          label={words.addBookmark}
          onPress={markMoment}
        />
      </View>
    </View>
  );
}

/** A link may be newer than the cached catalog, so the server is asked before it is called dead. */
function MissingLesson() {
  const { connection } = useServices();
  const [asked, setAsked] = useState(false);
  useEffect(() => void connection.check().then(() => setAsked(true)), [connection]);
  return asked ? <NotFoundView /> : <LoadingView />;
}

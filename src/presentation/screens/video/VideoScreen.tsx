import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { Video } from '@/domain/catalog/schema';

import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { Notice } from '../../components/common/feedback/Notice';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { StateView } from '../../components/common/feedback/StateView';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useMediaSource } from '../../hooks/downloads/useMediaSource';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';
import { ThemeScope } from '../../theme/ThemeScope';
import { ClipView } from './ClipView';
import { useHanging } from './useHanging';

export function VideoScreen({ route }: ScreenProps<'Video'>) {
  const { id } = route.params;
  const video = useCatalog()?.video(id);
  const focused = useIsFocused();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark">
      {focused && <StatusBar style="light" />}
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}
      >
        <ScreenHeader back title={video?.title ?? strings.videos.title}>
          {video && <DownloadButton type="video" id={id} />}
        </ScreenHeader>
        <CatalogGate>
          {() => (video ? focused && <Clip key={id} video={video} /> : <NotFoundView />)}
        </CatalogGate>
      </View>
    </ThemeScope>
  );
}

function Clip({ video }: { video: Video }) {
  const { connection } = useServices();
  const canOpen = useCanOpen(video.id);
  // A clip that has begun plays on from its buffer when the connection goes.
  const [stopped, setStopped] = useState(!canOpen);
  const [couldOpen, setCouldOpen] = useState(canOpen);
  if (couldOpen !== canOpen) {
    setCouldOpen(canOpen);
    if (canOpen) setStopped(false);
  }
  const onError = useCallback(() => {
    setStopped(true);
    void connection.check();
  }, [connection]);

  const [attempt, setAttempt] = useState(0);
  if (!stopped) {
    return (
      <Playing key={attempt} {...{ video, onError }} onRetry={() => setAttempt(attempt + 1)} />
    );
  }
  const retry = () => (canOpen ? setStopped(false) : void connection.check());
  return (
    <StateView
      icon={canOpen ? 'exclamation-circle' : 'wifi'}
      tint={canOpen ? 'error' : 'muted'}
      title={canOpen ? strings.videos.failed : strings.requiresConnection}
      hint={canOpen ? strings.videos.failedHint : strings.videos.offlineHint}
      action={{ label: strings.retry, onPress: retry, testID: 'retry' }}
    />
  );
}

interface PlayingProps {
  video: Video;
  onError(): void;
  onRetry(): void;
}

function Playing({ video, onError, onRetry }: PlayingProps) {
  const { hanging, onWaiting } = useHanging();
  const { media, playback } = useServices();
  // Chosen once, so that a catalog refresh does not restart the clip.
  const [open] = useState(() => () => media.sourceOf(video));
  const source = useMediaSource(open);
  const lessonPlaying = useAppSelector((state) => state.playback.playing);
  const pauseLesson = useCallback(() => void playback.pause(), [playback]);
  useEffect(pauseLesson, [pauseLesson]);
  if (!source) return null;
  return (
    <>
      {hanging && (
        <View className="px-4 pb-2">
          <Notice
            icon="hourglass-half"
            tint="error"
            message={strings.videos.hanging}
            action={{ label: strings.retry, onPress: onRetry, testID: 'retry' }}
          />
        </View>
      )}
      <ClipView
        uri={source.uri}
        title={video.title}
        interrupted={lessonPlaying}
        onPlay={pauseLesson}
        onError={onError}
        onWaiting={onWaiting}
      />
    </>
  );
}

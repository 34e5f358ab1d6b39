import { createVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import type { ClipViewProps } from './clipViewProps';

const FILL = { flex: 1 };
const ALREADY_FULL_SCREEN = { enable: false };

let onlyPlayer: VideoPlayer | undefined;

/** Never released: on iOS, releasing any video player takes away the lesson's lock-screen controls. */
const videoPlayer = () => (onlyPlayer ??= createVideoPlayer(null));

export function ClipView({ uri, title, interrupted, onPlay, onError, onWaiting }: ClipViewProps) {
  const player = videoPlayer();

  useEffect(() => {
    let shown = true;
    const listeners = [
      player.addListener('playingChange', ({ isPlaying }) => isPlaying && onPlay()),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') onError();
        else if (status !== 'idle') onWaiting(status === 'loading');
      }),
    ];
    player.replaceAsync(uri).then(
      () => shown && player.play(),
      () => shown && onError(),
    );
    return () => {
      shown = false;
      for (const listener of listeners) listener.remove();
      player.pause();
      // Stops the buffering, and lets go of the file.
      player.replaceAsync(null).catch(() => undefined);
    };
  }, [player, uri, onPlay, onError, onWaiting]);

  useEffect(() => {
    if (interrupted) player.pause();
  }, [player, interrupted]);

  return (
    <VideoView
      testID="clip"
      aria-label={title}
      player={player}
      style={FILL}
      fullscreenOptions={ALREADY_FULL_SCREEN}
      allowsVideoFrameAnalysis={false}
    />
  );
}

import { useEffect, useRef } from 'react';

import type { ClipViewProps } from './clipViewProps';

const FILL = { flex: 1, minHeight: 0, width: '100%' };

/** A plain element: expo-video's leaves a refused `play()` unhandled, and keeps old elements. */
export function ClipView({ uri, title, interrupted, onPlay, onError, onWaiting }: ClipViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (interrupted) video.current?.pause();
  }, [interrupted]);
  return (
    <video
      ref={video}
      data-testid="clip"
      aria-label={title}
      src={uri}
      style={FILL}
      controls
      autoPlay
      playsInline
      onPlay={onPlay}
      onError={onError}
      onWaiting={() => onWaiting(true)}
      onLoadedMetadata={() => onWaiting(false)}
      onCanPlay={() => onWaiting(false)}
    />
  );
}

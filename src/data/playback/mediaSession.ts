import type { Unsubscribe } from '@/domain/observable';
import type { NowPlaying, RemoteCommand } from '@/domain/playback/audioEngine';

import { artworkAsset } from './artwork';

const ACTIONS: [MediaSessionAction, RemoteCommand['type']][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['seekbackward', 'back'],
  ['seekforward', 'forward'],
  ['previoustrack', 'previous'],
  ['nexttrack', 'next'],
  ['seekto', 'seek'],
];

/** Android's WebView has none. The browser takes the scrubber's position from the element itself. */
const session = navigator.mediaSession as MediaSession | undefined;

export function describeToBrowser(nowPlaying: NowPlaying | undefined): void {
  if (!session) return;
  session.metadata = nowPlaying
    ? new MediaMetadata({
        title: nowPlaying.title,
        artist: nowPlaying.by,
        album: nowPlaying.from,
        artwork: [{ src: nowPlaying.coverUri ?? artworkAsset().uri }],
      })
    : null;
}

export function listenToBrowser(listener: (command: RemoteCommand) => void): Unsubscribe {
  for (const [action, type] of ACTIONS) {
    session?.setActionHandler(action, ({ seekTime = 0 }) =>
      listener(type === 'seek' ? { type, toSec: seekTime } : { type }),
    );
  }
  return () => ACTIONS.forEach(([action]) => session?.setActionHandler(action, null));
}

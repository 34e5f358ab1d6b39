import { View } from 'react-native';

import { phone } from '../phone';
import { phoneFiles } from './expo-file-system';

/** Every player that the process has created. */
export const videoPlayers: VideoPlayer[] = [];

class VideoPlayer {
  source: string | null = null;
  playing = false;
  /** On iOS, a release or any use of `showNowPlayingNotification` clears the lock screen. */
  clearedLockScreen = false;
  private readonly listeners = new Set<{ name: string; listener(event: object): void }>();

  set showNowPlayingNotification(_: boolean) {
    this.clearedLockScreen = true;
  }

  release() {
    this.clearedLockScreen = true;
  }

  addListener(name: string, listener: (event: object) => void) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  async replaceAsync(source: string | null) {
    await Promise.resolve();
    if (source) this.emit('statusChange', { status: 'loading' });
    if (source?.startsWith('http') && phone.server.fault === 'slow') return;
    const reachable = phone.network !== 'NONE' && !phone.server.fault;
    const loads = source?.startsWith('file:') ? phoneFiles.has(source) : reachable;
    this.source = loads ? source : null;
    if (source) this.emit('statusChange', { status: loads ? 'readyToPlay' : 'error' });
  }

  play() {
    if (this.source) this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  private emit(name: string, event: object) {
    for (const entry of [...this.listeners]) if (entry.name === name) entry.listener(event);
  }
}

export function createVideoPlayer() {
  videoPlayers.push(new VideoPlayer());
  return videoPlayers.at(-1);
}

export function VideoView({ testID }: { testID?: string }) {
  return <View testID={testID} />;
}

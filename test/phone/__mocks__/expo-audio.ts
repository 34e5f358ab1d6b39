import { AppState, Platform } from 'react-native';

import { phone } from '../phone';

const IOS = Platform.OS === 'ios';

/** The phone's side of expo-audio, for tests to read and to act on. */
export const speaker = {
  player: undefined as Player | undefined,
  mode: undefined as object | undefined,
  /** Every stretch that reached the ear. */
  heard: [] as { uri: string; fromSec: number; toSec: number; volume: number }[],
};
phone.onKill(() => {
  speaker.player?.listeners.clear();
  Object.assign(speaker, { player: undefined, mode: undefined });
});
phone.onReset(() => (speaker.heard = []));

export async function setAudioModeAsync(mode: object) {
  speaker.mode = mode;
}

export function createAudioPlayer(_source: null, options = {}) {
  if (speaker.player) throw new Error('The app must keep one player.');
  return (speaker.player = new Player(options));
}

/** Time moves only through `tick`, which no timer drives, as with the screen locked on Android. */
class Player {
  readonly listeners = new Set<(status: object) => void>();
  uri?: string;
  volume = 1;
  currentTime = 0;
  rate = 1;
  keepsPitch = !IOS;
  hasFocus = false;
  stalled = false;
  inCall = false;
  lockScreen?: { metadata: Record<string, string>; options: Record<string, boolean> };
  activations = 0;
  private state: 'idle' | 'loading' | 'ready' | 'ended' = 'idle';
  private playWhenReady = false;
  /** What Android reports while it buffers. A pause made meanwhile does not change it. */
  private lastPlayed = false;

  private locked = false;

  constructor(readonly options: { updateInterval?: number }) {
    AppState.addEventListener('change', (state) => (this.locked = state === 'background'));
  }

  get isLoaded() {
    return this.state === 'ready' || this.state === 'ended';
  }

  get sounding() {
    return this.playWhenReady && this.state === 'ready' && !this.stalled;
  }

  get currentStatus() {
    const unready = this.state === 'loading' || (IOS && this.state === 'idle');
    const isBuffering = unready || (this.stalled && this.state === 'ready');
    const waiting = isBuffering && this.playWhenReady;
    const playing = this.sounding || (isBuffering && this.lastPlayed && !IOS);
    return {
      currentTime: this.currentTime,
      duration: this.isLoaded ? this.duration : 0,
      playbackState: IOS ? 'readyToPlay' : isBuffering ? 'buffering' : this.state,
      playing,
      isBuffering,
      isLoaded: this.isLoaded && (IOS || !isBuffering),
      timeControlStatus: playing
        ? 'playing'
        : waiting && IOS
          ? 'waitingToPlayAtSpecifiedRate'
          : 'paused',
      playbackRate: this.rate,
      didJustFinish: false,
      error: null,
    };
  }

  addListener(_event: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** If it was playing, or on Android had ended, it plays the new source from 0. */
  replace({ uri }: { uri: string }) {
    // A status of the old source is still on its way.
    this.emit();
    if (IOS && !this.sounding) this.playWhenReady = false;
    Object.assign(this, { uri, currentTime: 0, state: 'loading', stalled: false });
    this.keepsPitch = !IOS;
    process.nextTick(() => {
      if (this.uri !== uri || this.state !== 'loading') return;
      // Loading takes time, and a locked phone suspends an app whose player is paused.
      if (this.locked && !this.playWhenReady) return;
      if (uri.startsWith('http') && (phone.network === 'NONE' || phone.server.fault)) {
        return this.fail();
      }
      this.state = 'ready';
      this.emit();
    });
  }

  play() {
    if (IOS && this.inCall) throw new Error('Session activation failed');
    this.hasFocus = true;
    this.setPlaying(true);
  }

  pause() {
    if (this.sounding) this.emit();
    this.setPlaying(false);
  }

  async seekTo(seconds: number, before?: number, after?: number) {
    this.emit();
    const exact = !IOS || (before === 0 && after === 0);
    this.currentTime = exact ? seconds : Math.max(0, seconds - 4);
    if (this.state === 'ended') this.state = 'ready';
    this.emit();
  }

  setPlaybackRate(rate: number, quality?: string) {
    this.rate = rate;
    this.keepsPitch = !IOS || quality !== 'low';
  }

  setActiveForLockScreen(active: boolean, metadata?, options?) {
    if (metadata?.artworkUrl) new URL(metadata.artworkUrl);
    if (active) this.activations++;
    this.lockScreen = active ? { metadata, options } : undefined;
  }

  updateLockScreenMetadata(metadata) {
    if (metadata.artworkUrl) new URL(metadata.artworkUrl);
    if (this.lockScreen) this.lockScreen.metadata = metadata;
  }

  /** Time passes until a status, which comes only if audio plays. Tests of timing pass the real gap. */
  tick(ms = 500) {
    jest.setSystemTime(Date.now() + ms);
    if (!this.sounding) return;
    const { uri, volume, currentTime: fromSec } = this;
    this.currentTime = Math.min(this.duration, fromSec + (ms / 1000) * this.rate);
    speaker.heard.push({ uri, fromSec, toSec: this.currentTime, volume });
    if (this.currentTime < this.duration) return this.emit();
    this.state = 'ended';
    this.lastPlayed = false;
    // iOS tells of the stop before it tells of the ending.
    if (IOS) this.setPlaying(false);
    this.emit({ didJustFinish: true, playing: false });
  }

  /** The lock screen acts on the player directly, and takes no audio focus. */
  pressOnLockScreen(button: 'play' | 'pause' | { seekTo: number }) {
    // The system prepares a failed source again.
    if (button === 'play' && this.state === 'idle') this.state = 'ready';
    if (typeof button === 'object') void this.seekTo(button.seekTo, 0, 0);
    else this.setPlaying(button === 'play');
  }

  /** A call, or headphones pulled out, shows only as a pause. */
  interrupt() {
    this.setPlaying(false);
  }

  /** iOS comes back from a call at normal speed. */
  resumeAfterCall() {
    this.inCall = false;
    if (IOS) this.rate = 1;
    this.setPlaying(true);
  }

  /** Android reports an error. iOS just falls silent. */
  cutStream() {
    if (IOS) this.stalled = true;
    else this.fail();
  }

  /** iOS tells of no error for a source that has left its queue, and reads its position as 0. */
  loseSource() {
    if (!IOS) return this.fail();
    Object.assign(this, { state: 'idle', currentTime: 0 });
    this.emit();
  }

  fail() {
    this.emit();
    this.state = 'idle';
    this.emit({ error: 'Source error' });
  }

  private get duration() {
    const { lessons } = phone.server.catalog;
    const named = ({ audioUrl }) => this.uri.endsWith(audioUrl.split('/').pop());
    return lessons.find(named)?.durationSec ?? 600;
  }

  /** The network is too slow for the audio, and the player says so. */
  stall(stalled: boolean) {
    this.stalled = stalled;
    this.emit();
  }

  private setPlaying(playing: boolean) {
    if (this.playWhenReady === playing) return;
    this.playWhenReady = playing;
    if (!playing) this.hasFocus = false;
    if (this.state === 'ready' && !this.stalled) this.lastPlayed = playing;
    this.emit();
  }

  /** An event reaches JavaScript later, and tells of the moment when it was sent. */
  private emit(fields = {}) {
    const status = { ...this.currentStatus, ...fields };
    process.nextTick(() => this.listeners.forEach((listener) => listener(status)));
  }
}

import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { Signal, type Unsubscribe } from '@/domain/observable';
import {
  STATUS_EVERY_MS,
  type AudioEngine,
  type EngineStatus,
  type NowPlaying,
  type RemoteCommand,
} from '@/domain/playback/audioEngine';

import { clock } from '../system/clock';
import { lifecycle } from '../system/lifecycle';
import { activityOf, wantsSound, type Activity } from './activityOf';
import { LockScreen } from './lockScreen';

/** iOS may send nothing when a stream stalls, so after this much silence it is asked. */
const SILENCE_MS = 2000;

/** The mode is replaced whole, never merged. A video clip changes it, so it is set again and again. */
const claimAudio = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).catch(() => undefined);

/** expo-audio's events name no source and may be overtaken by our calls, hence the stages. */
class PhoneAudioEngine implements AudioEngine {
  private readonly player = createAudioPlayer(null, {
    updateInterval: STATUS_EVERY_MS,
    // Otherwise iOS gives up the audio session between two lessons.
    keepAudioSessionActive: true,
  });
  private readonly lockScreen = new LockScreen(this.player);
  private readonly status = new Signal<EngineStatus>();
  private readonly commands = new Signal<RemoteCommand>();
  private stage: 'empty' | 'standing-by' | 'loading' | 'seeking' | 'starting' | 'settled' = 'empty';
  /** Counts loads and seeks, so that one that was overtaken does not go on. */
  private turn = 0;
  private targetSec = 0;
  private wantsToPlay = false;
  private rate = 1;
  private volume = 1;
  /** A new source runs silently from its start, until it has been moved to the second asked for. */
  private muted = false;
  /** Undefined after a call of ours, until a status has been confirmed. */
  private activity?: Activity;
  private cancelWatch?: Unsubscribe;

  constructor() {
    this.player.addListener('playbackStatusUpdate', (event) => this.take(event));
    // The next play may come from the lock screen, after a clip has changed the mode.
    lifecycle.onChange((state) => {
      if (state === 'background' && this.lockScreen.active) void claimAudio();
    });
  }

  load(uri: string, atSec: number): void {
    this.standBy();
    this.stage = 'loading';
    this.targetSec = atSec;
    this.player.replace({ uri });
  }

  standBy(): void {
    this.turn++;
    this.stage = 'standing-by';
    this.activity = undefined;
    this.mute(true);
  }

  /** The native player cannot be emptied, only paused. */
  unload(): void {
    this.turn++;
    this.stage = 'empty';
    this.pause();
  }

  play(): void {
    this.wantsToPlay = true;
    // Android starts a service here, which it allows only while the app is in front.
    this.lockScreen.activate();
    if (this.stage === 'settled') void this.start();
    // A locked phone may suspend a paused app before the source has loaded.
    else if (this.stage === 'loading' || this.stage === 'seeking') this.keepRunning();
  }

  pause(): void {
    this.wantsToPlay = false;
    this.activity = undefined;
    this.player.pause();
  }

  seek(toSec: number): void {
    this.targetSec = toSec;
    if (['seeking', 'starting', 'settled'].includes(this.stage)) void this.goToTarget();
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.player.setPlaybackRate(rate, 'high');
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.mute(this.muted);
  }

  describe(nowPlaying: NowPlaying | undefined): void {
    this.lockScreen.describe(nowPlaying);
  }

  onStatus(listener: (status: EngineStatus) => void): Unsubscribe {
    return this.status.subscribe(listener);
  }

  onCommand(listener: (command: RemoteCommand) => void): Unsubscribe {
    return this.commands.subscribe(listener);
  }

  private mute(muted: boolean): void {
    this.muted = muted;
    this.player.volume = muted ? 0 : this.volume;
  }

  private keepRunning(): void {
    this.mute(true);
    void claimAudio();
    try {
      this.player.play();
    } catch {
      // iOS refuses during a phone call, which `start` will report.
    }
  }

  private async goToTarget(): Promise<void> {
    const turn = ++this.turn;
    this.stage = 'seeking';
    if (this.wantsToPlay) this.status.emit({ activity: 'buffering', positionSec: this.targetSec });
    // Without the tolerances, iOS lands wherever is quickest.
    await this.player.seekTo(this.targetSec, 0, 0).catch(() => undefined);
    if (turn !== this.turn) return;
    this.stage = 'settled';
    this.activity = undefined;
    this.mute(false);
    if (this.wantsToPlay) await this.start();
  }

  private async start(): Promise<void> {
    const turn = ++this.turn;
    this.stage = 'starting';
    await claimAudio();
    if (turn !== this.turn) return;
    this.stage = 'settled';
    if (!this.wantsToPlay) return;
    this.activity = undefined;
    try {
      // iOS keeps the pitch by source, not by player.
      this.setRate(this.rate);
      this.player.play();
      this.watch();
      // A player that ran all through a load or a seek sends no word of starting.
      const status = this.player.currentStatus;
      if (activityOf(status, true) === 'playing') this.report(status);
    } catch {
      // iOS refuses during a phone call.
      this.wantsToPlay = false;
      this.report(this.player.currentStatus);
    }
  }

  private take(event: AudioStatus): void {
    if (this.stage === 'empty') {
      this.passOnPlay(event);
    } else if (this.stage === 'standing-by') {
      return;
    } else if (event.error) {
      this.status.emit({ activity: 'failed', positionSec: event.currentTime });
    } else if (this.stage === 'loading') {
      if (event.isLoaded && this.player.isLoaded) void this.goToTarget();
    } else if (this.stage === 'settled') {
      // An event may be older than our last call. Asking blocks Android, so only a change is checked.
      const trusted = event.didJustFinish || activityOf(event, this.wantsToPlay) === this.activity;
      this.report(trusted ? event : this.player.currentStatus);
    }
  }

  /** After a stream has broken, the lock screen's play would work a source that was given up. */
  private passOnPlay(event: AudioStatus): void {
    const runs = (status: AudioStatus) => wantsSound(activityOf(status, false));
    if (!runs(event) || !runs(this.player.currentStatus)) return;
    this.player.pause();
    this.commands.emit({ type: 'play' });
  }

  private finish(positionSec: number): void {
    const { turn } = this;
    // Whether it pauses here or goes on to another lesson is the listener's to say.
    this.status.emit({ activity: 'ended', positionSec });
    // Left at its end, the lesson could not be played again from the lock screen.
    if (turn !== this.turn) return;
    this.pause();
    this.seek(0);
  }

  private report(status: AudioStatus): void {
    // An iOS player that has lost its source says that it is buffering, at second 0.
    const lost = Platform.OS === 'ios' && !status.isLoaded && !this.player.isLoaded;
    const activity = lost ? 'failed' : activityOf(status, this.wantsToPlay);
    if (activity === 'ended') return this.finish(status.currentTime);
    if (activity === 'playing') {
      // Android takes no audio focus for a play from the lock screen, or after buffering.
      if (this.activity !== 'playing' && Platform.OS === 'android') this.player.play();
      // iOS comes back from an interruption at normal speed.
      if (Math.abs(status.playbackRate - this.rate) > 0.01) this.setRate(this.rate);
    }
    this.activity = activity;
    this.wantsToPlay = wantsSound(activity);
    this.watch();
    this.status.emit({ activity, positionSec: status.currentTime });
  }

  private watch(): void {
    this.cancelWatch?.();
    if (!this.wantsToPlay) return;
    this.cancelWatch = clock.after(SILENCE_MS, () => {
      if (this.stage === 'settled') this.report(this.player.currentStatus);
    });
  }
}

export const createAudioEngine = (): AudioEngine => new PhoneAudioEngine();

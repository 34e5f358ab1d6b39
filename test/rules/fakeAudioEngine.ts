import { Signal } from '@/domain/observable';
import type {
  AudioEngine,
  EngineStatus,
  NowPlaying,
  RemoteCommand,
} from '@/domain/playback/audioEngine';

import { settle, type World } from './world';

/** A player in memory. Make a new one for each launch; `run` is what lets time pass. */
export class FakeAudioEngine implements AudioEngine {
  uri?: string;
  sec = 0;
  playing = false;
  rate = 1;
  volume = 1;
  stalled = false;
  /** Half the real pace keeps long tests quick. Those of timing set `STATUS_EVERY_MS`. */
  tickMs = 500;
  /** Every source fails as soon as it is loaded. */
  failing = false;
  nowPlaying?: NowPlaying;
  readonly loads: string[] = [];
  /** Every tick that reached the ear. */
  readonly heard: { uri: string; sec: number; volume: number }[] = [];
  readonly commands = new Signal<RemoteCommand>();
  private readonly status = new Signal<EngineStatus>();

  constructor(private readonly world: World) {}

  load(uri: string, atSec: number) {
    Object.assign(this, { uri, sec: atSec, playing: false, stalled: false });
    this.loads.push(uri);
    if (this.failing) void Promise.resolve().then(() => this.uri === uri && this.report('failed'));
  }
  unload = () => void Object.assign(this, { uri: undefined, playing: false });
  standBy = this.unload;
  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);
  seek(toSec: number) {
    this.sec = toSec;
    this.reportSoon();
  }
  setRate = (rate: number) => void (this.rate = rate);
  setVolume = (volume: number) => void (this.volume = volume);
  describe = (nowPlaying?: NowPlaying) => void (this.nowPlaying = nowPlaying);
  onStatus = (listener) => this.status.subscribe(listener);
  onCommand = (listener) => this.commands.subscribe(listener);

  /** Lets wall-clock seconds pass, in which audio plays if it can. */
  async run(seconds: number) {
    await settle();
    for (let ms = 0; ms < seconds * 1000; ms += this.tickMs) {
      const sounded = this.sounding;
      if (sounded) this.sec = Math.min(this.duration, this.sec + (this.tickMs / 1000) * this.rate);
      if (sounded) this.heard.push({ uri: this.uri, sec: this.sec, volume: this.volume });
      this.world.clock.advance(this.tickMs);
      if (sounded && this.sounding) this.report(this.sec < this.duration ? 'playing' : 'ended');
      await settle();
    }
  }

  stall(stalled: boolean) {
    this.stalled = stalled;
    this.report();
  }

  report(activity = this.activity) {
    if (activity === 'ended' || activity === 'failed') this.playing = false;
    if (this.uri) this.status.emit({ activity, positionSec: this.sec });
  }

  get sounding() {
    return this.uri !== undefined && this.playing && !this.stalled && !this.failing;
  }

  private get activity(): EngineStatus['activity'] {
    return this.sounding ? 'playing' : this.playing ? 'buffering' : 'paused';
  }

  private get duration() {
    const { lessons } = this.world.server.catalog;
    const named = ({ audioUrl }) => this.uri.endsWith(audioUrl.split('/').pop());
    return lessons.find(named)?.durationSec ?? Infinity;
  }

  private setPlaying(playing: boolean) {
    this.playing = playing;
    this.reportSoon();
  }

  private reportSoon() {
    void Promise.resolve().then(() => this.report());
  }
}

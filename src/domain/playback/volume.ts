import type { AudioEngine } from './audioEngine';

/** The sleep timer fades the sound and a repeated passage mutes it. Neither undoes the other. */
export class Volume {
  private level = 1;
  private muted = false;

  constructor(private readonly engine: AudioEngine) {}

  fade(level: number): void {
    this.level = level;
    this.apply();
  }

  mute(muted: boolean): void {
    this.muted = muted;
    this.apply();
  }

  private apply(): void {
    this.engine.setVolume(this.muted ? 0 : this.level);
  }
}

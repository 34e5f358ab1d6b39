import { Asset } from 'expo-asset';
import type { AudioMetadata, AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { strings } from '@/core/strings';
import type { NowPlaying } from '@/domain/playback/audioEngine';

import { artworkAsset } from './artwork';

// iOS takes a lesson that has not loaded yet for a live stream, and hides the scrubber.
const CONTROLS = { showSeekBackward: true, showSeekForward: true, isLiveStream: false };

/** A phone's lock-screen controls. On Android they also keep the lesson playing in the background. */
export class LockScreen {
  active = false;
  private nowPlaying?: NowPlaying;
  private artworkUrl?: string;

  constructor(private readonly player: AudioPlayer) {
    // A fresh Asset is copied to a file. Android's own gives a resource name, which is no URL.
    const { name, type, hash, uri } = artworkAsset();
    void new Asset({ name, type, hash, uri }).downloadAsync().then(
      ({ localUri }) => {
        this.artworkUrl = localUri ?? undefined;
        this.update();
      },
      () => undefined,
    );
  }

  /** On iOS each activation adds another set of handlers, so that one press would act twice. */
  activate(): void {
    if (this.active) return;
    this.active = true;
    this.player.setActiveForLockScreen(true, this.metadata(), CONTROLS);
  }

  describe(nowPlaying: NowPlaying | undefined): void {
    this.nowPlaying = nowPlaying;
    if (!nowPlaying && this.active && Platform.OS === 'android') {
      this.active = false;
      this.player.setActiveForLockScreen(false);
    }
    this.update();
  }

  private update(): void {
    if (this.active) this.player.updateLockScreenMetadata(this.metadata());
  }

  private metadata(): AudioMetadata {
    const { title = strings.appName, by, from, coverUri } = this.nowPlaying ?? {};
    return { title, artist: by, albumTitle: from, artworkUrl: coverUri ?? this.artworkUrl };
  }
}

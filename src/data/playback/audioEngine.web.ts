import { Signal } from '@/domain/observable';
import type { AudioEngine, EngineStatus } from '@/domain/playback/audioEngine';

import { describeToBrowser, listenToBrowser } from './mediaSession';

const STATUS_EVENTS = ['timeupdate', 'playing', 'waiting', 'pause', 'seeking', 'ended', 'error'];

function activityOf(audio: HTMLAudioElement): EngineStatus['activity'] {
  if (audio.error) return 'failed';
  if (audio.ended && !audio.seeking) return 'ended';
  if (audio.paused) return 'paused';
  return audio.seeking || audio.readyState < audio.HAVE_FUTURE_DATA ? 'buffering' : 'playing';
}

export function createAudioEngine(): AudioEngine {
  const audio = new Audio();
  // A lesson that is only held fetches a short buffer at its place, not the whole file.
  audio.preload = 'metadata';
  const status = new Signal<EngineStatus>();
  /** Where to go once the source's length is known. */
  let pendingSec: number | undefined;

  function report(): void {
    status.emit({ activity: activityOf(audio), positionSec: pendingSec ?? audio.currentTime });
  }

  function seek(toSec: number): void {
    pendingSec = audio.readyState === audio.HAVE_NOTHING ? toSec : undefined;
    if (pendingSec === undefined && toSec !== audio.currentTime) audio.currentTime = toSec;
  }

  function unload(): void {
    audio.removeAttribute('src');
    // Called during a tap, this also lets Safari play the source that is found a moment later.
    audio.load();
  }

  for (const event of STATUS_EVENTS) audio.addEventListener(event, report);
  audio.addEventListener('loadedmetadata', () => {
    // The length is known before this event comes, so a seek in between has been made already.
    if (pendingSec !== undefined) seek(pendingSec);
  });

  // As a phone's audio focus does. Two tabs that both played would save over each other's place.
  const otherTabs = new BroadcastChannel('durus-audio');
  audio.addEventListener('play', () => otherTabs.postMessage('playing'));
  otherTabs.addEventListener('message', () => audio.pause());

  return {
    load(uri, atSec) {
      pendingSec = atSec;
      audio.src = uri;
    },
    unload,
    standBy: unload,
    // Where autoplay is blocked, the status says that the lesson is still paused.
    play: () => void audio.play().catch((error: Error) => error.name !== 'AbortError' && report()),
    pause: () => audio.pause(),
    seek,
    setRate(rate) {
      // A new source starts at the default rate.
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    setVolume(volume) {
      audio.volume = volume;
      // Safari on iOS ignores the volume.
      audio.muted = volume === 0;
    },
    describe: describeToBrowser,
    onStatus: (listener) => status.subscribe(listener),
    onCommand: listenToBrowser,
  };
}

import { carry } from '../catalog/versions';
import { copyOf } from '../downloads/rules';
import type { Foundation } from '../foundation';
import type { Deck } from './deck';
import { recordingOf } from './recording';

/**
 * Keeps the held lesson on the right audio: its download once that is whole, the server's once
 * the download is deleted, and a publisher's new version, at the same words.
 */
export function followRecording(deck: Deck, deps: Pick<Foundation, 'records' | 'catalog'>): void {
  const { records, catalog } = deps;
  const download = () => deck.lesson && records.downloads.find(deck.lesson.id);
  let copyAtLoad: string | undefined;
  deck.loader.starting.subscribe(() => (copyAtLoad = copyOf(download())?.path));

  function follow(): void {
    const held = deck.recording;
    const lesson = held && catalog.current?.lesson(held.lesson.id);
    if (!held || !lesson) return;
    const recording = recordingOf(lesson, download());
    if (recording.version === held.version) {
      deck.recording = recording;
      if (copyOf(download())?.path !== copyAtLoad) deck.load();
      return;
    }
    // A held passage's ends are seconds of the audio that is playing, so that audio stays.
    if (deck.revising) return;
    const { at } = carry(lesson, deck.playhead.exactSec(), held, recording.version);
    // Held at the end of a shorter recording, it would complete unheard.
    deck.goTo(recording, at < recording.durationSec ? at : 0, 'resume');
  }

  records.downloads.subscribe(follow);
  catalog.state.subscribe(follow);
}

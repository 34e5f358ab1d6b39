import { lessonFiles } from '../downloads/rules';
import type { Foundation } from '../foundation';
import type { Deck } from './deck';
import type { Recording } from './recording';
import { seekable } from './rules';
import { silencesOf, soundFileSchema, type Pause } from './soundFile';
import type { LessonMedia } from './sourceLoader';

/** Left at each side of a silence, so that sentences do not run together and no word is clipped. */
const BREATH_SEC = 0.3;
/** A shorter jump would save less than its seek costs. */
const WORTH_SEC = 0.5;

type Deps = Pick<Foundation, 'records'> & { media: LessonMedia };

/** Jumps the long pauses that the publisher listed. It runs on statuses, so also in the background. */
export function skipSilence(deck: Deck, { records, media }: Deps): void {
  let known: { version: string; silences: Pause[] } | undefined;

  function silencesIn(recording: Recording): Pause[] {
    if (known?.version === recording.version) return known.silences;
    const entry = (known = { version: recording.version, silences: [] as Pause[] });
    const { lesson, version } = recording;
    const { soundUrl } = lessonFiles(lesson, records.downloads.find(lesson.id));
    // An older download may have none of its own, and the newer audio's pauses are not its pauses.
    if (!soundUrl || (version !== lesson.audioUrl && soundUrl === lesson.soundUrl))
      return entry.silences;
    // Without its file the lesson plays whole. The next pause or seek tries again.
    media
      .readJson(soundUrl)
      .then((json) => (entry.silences = silencesOf(soundFileSchema.parse(json))))
      .catch(() => {
        const stop = deck.halted.subscribe(() => {
          stop();
          if (known === entry) known = undefined;
        });
      });
    return entry.silences;
  }

  deck.ticked.subscribe(() => {
    const { recording, revising, playhead } = deck;
    // The pauses of a passage are part of what is being learnt.
    if (!recording || revising || !records.settings.get().skipSilence) return;
    const silence = silencesIn(recording).find(({ endSec }) => endSec > playhead.sec);
    if (!silence || playhead.sec < silence.startSec + BREATH_SEC) return;
    const toSec = seekable(recording, silence.endSec - BREATH_SEC);
    if (toSec - playhead.sec >= WORTH_SEC) deck.seek(toSec, 'silence');
  });
}

import type { Foundation } from '../foundation';
import type { AudioEngine } from './audioEngine';
import type { Deck } from './deck';
import type { LessonMedia, Source } from './sourceLoader';

type Deps = Pick<Foundation, 'catalog' | 'connection'> & {
  audioEngine: AudioEngine;
  media: LessonMedia;
};

/** Keeps the lock screen showing the held lesson, with its teacher, series and cover. */
export function showNowPlaying(deck: Deck, deps: Deps): void {
  const { catalog, connection, audioEngine, media } = deps;
  let cover: { path?: string; source?: Source } = {};

  function fetchCover(path: string | undefined): void {
    cover.source?.release();
    const wanted: typeof cover = (cover = { path });
    if (!path) return;
    void media.pictureOf(path).then((source) => {
      if (cover !== wanted) return source.release();
      wanted.source = source;
      show();
    });
  }

  function show(): void {
    const located = deck.lesson && catalog.current?.locate(deck.lesson.id);
    if (located?.section.coverUrl !== cover.path) fetchCover(located?.section.coverUrl);
    if (!located) return audioEngine.describe(undefined);
    const { lesson, section, track } = located;
    audioEngine.describe({
      title: lesson.title,
      by: section.teacher ?? section.title,
      from: section.teacher ? section.title : track.title,
      // iOS asks again at every status for a picture that it could not fetch.
      coverUri:
        cover.source?.local || connection.state.get().online ? cover.source?.uri : undefined,
    });
  }

  let shownId: string | null = null;
  deck.state.subscribe(({ lessonId }) => {
    if (lessonId !== shownId) show();
    shownId = lessonId;
  });
  catalog.state.subscribe(show);
  connection.state.subscribe(show);
}

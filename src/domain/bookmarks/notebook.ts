import { groupBy } from '@/core/groupBy';
import { strings } from '@/core/strings';
import { foldArabic } from '@/core/text/fold';

import type { Catalog } from '../catalog/catalog';
import type { Unsubscribe } from '../observable';
import type { Clock } from '../ports';
import { titlesOf } from './anchor';
import type { BookmarkIndex } from './bookmarkIndex';
import type { Bookmark } from './record';

const FOLDED_AT_A_TIME = 300;

/** The bookmarks of one lesson or book. */
export interface NotebookGroup {
  id: string;
  /** The track, or «الكتب». */
  heading: string;
  /** With the lesson's number in it, since sixty lessons may share a title. */
  section?: string;
  title: string;
  bookmarks: readonly Bookmark[];
}

/**
 * Every bookmark once: by track and lesson in the catalog's order, then those that hold only a
 * page, by book. A lesson that was removed follows the others of its track.
 */
export function arrangeNotebook(index: BookmarkIndex, catalog?: Catalog): NotebookGroup[] {
  const { untitled, notebook } = strings.bookmarks;
  const listed = catalog?.tracks.flatMap(({ id }) => catalog.lessonsOfTrack(id)) ?? [];
  const lessons = inOrderOf(listed, index.lessons.ids()).flatMap((id) => {
    const bookmarks = index.lessons.of(id);
    return bookmarks.slice(0, 1).map((first) => {
      const { track, section, lesson } = titlesOf(first, catalog, first.titles);
      const located = catalog?.locate(id);
      return {
        id,
        heading: track ?? untitled,
        section: located
          ? strings.library.lessonOf(located.section.title, located.number)
          : section,
        title: lesson ?? untitled,
        bookmarks,
      };
    });
  });
  const books = inOrderOf(catalog?.books ?? [], index.books.ids()).flatMap((id) => {
    const bookmarks = index.books.of(id).filter(({ lessonId }) => lessonId === null);
    return bookmarks.slice(0, 1).map((first) => {
      const title = titlesOf(first, catalog, first.titles).book ?? untitled;
      return { id: `book/${id}`, heading: notebook.books, title, bookmarks };
    });
  });
  return [...[...groupBy(lessons, ({ heading }) => heading).values()].flat(), ...books];
}

/** The first `limit` bookmarks whose note has every word typed, ignoring harakat and alef forms. */
export function searchNotebook(
  groups: readonly NotebookGroup[],
  typed: string,
  limit = Infinity,
): NotebookGroup[] {
  const words = foldArabic(typed).split(' ');
  const matches = (text: string) => words.every((word) => text.includes(word));
  const found: NotebookGroup[] = [];
  let room = limit;
  for (const group of groups) {
    if (room <= 0) break;
    const bookmarks = group.bookmarks.filter((bookmark) => matches(foldedNote(bookmark)));
    if (bookmarks.length > 0) found.push({ ...group, bookmarks: bookmarks.slice(0, room) });
    room -= bookmarks.length;
  }
  return found;
}

/** Folds the notes ahead of the first search, a few at a time, so that the screen stays lively. */
export function prepareSearch(groups: readonly NotebookGroup[], clock: Clock): Unsubscribe {
  let next = 0;
  let stop = clock.after(0, foldSome);
  function foldSome() {
    for (let folded = 0; folded < FOLDED_AT_A_TIME;) {
      const group = groups[next++];
      if (!group) return;
      group.bookmarks.forEach(foldedNote);
      folded += group.bookmarks.length;
    }
    stop = clock.after(0, foldSome);
  }
  return () => stop();
}

const foldedNotes = new WeakMap<Bookmark, string>();

function foldedNote(bookmark: Bookmark): string {
  let folded = foldedNotes.get(bookmark);
  if (folded === undefined) foldedNotes.set(bookmark, (folded = foldArabic(bookmark.note)));
  return folded;
}

/** Those that the catalog lists, in its order, then the rest. */
function inOrderOf(listed: readonly { id: string }[], ids: string[]): string[] {
  const rest = new Set(ids);
  return [...listed.map(({ id }) => id).filter((id) => rest.delete(id)), ...rest];
}

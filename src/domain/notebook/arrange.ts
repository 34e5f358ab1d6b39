import { groupBy } from '@/core/groupBy';
import { strings } from '@/core/strings';

import { titlesOf } from '../bookmarks/anchor';
import type { MarksView } from '../bookmarks/bookmarkIndex';
import type { Mark } from '../bookmarks/mark';
import type { Catalog } from '../catalog/catalog';

const words = strings.bookmarks;

/** The marks of one lesson, or those of one book that have no moment. */
export interface NotebookGroup {
  id: string;
  /** The track, or «الكتب». */
  heading: string;
  title: string;
  /** The series, with the lesson's number, since sixty lessons may share a title. */
  section?: string;
  teacher?: string;
  /** What it belongs to. A transcript belongs to its lesson too, and a text to its series. */
  sectionId?: string;
  lessonId?: string;
  marks: readonly Mark[];
}

/**
 * Every mark once: by track and lesson in the catalog's order, then those that hold only a page,
 * by book. A lesson that was removed follows the others of its track.
 */
export function arrangeNotebook({ lessons, books }: MarksView, catalog?: Catalog): NotebookGroup[] {
  const listed = catalog?.tracks.flatMap(({ id }) => catalog.lessonsOfTrack(id)) ?? [];
  const heard = inOrderOf(listed, lessons.ids()).flatMap(
    (id) => lessonGroup(id, lessons.of(id), catalog) ?? [],
  );
  const read = inOrderOf(catalog?.books ?? [], books.ids()).flatMap((id) => {
    const marks = books.of(id).filter(({ lessonId }) => lessonId === null);
    return bookGroup(id, marks, catalog) ?? [];
  });
  return [...[...groupBy(heard, ({ heading }) => heading).values()].flat(), ...read];
}

/** The same marks, by book and page. Those with no page follow, by lesson. */
export function rearrangeByPage(
  groups: readonly NotebookGroup[],
  view: MarksView,
  catalog?: Catalog,
): NotebookGroup[] {
  const chosen = new Set(marksIn(groups).map(({ id }) => id));
  const read = inOrderOf(catalog?.books ?? [], view.books.ids()).flatMap((id) => {
    const marks = view.books.of(id).filter((mark) => chosen.has(mark.id));
    return bookGroup(id, marks, catalog) ?? [];
  });
  const heard = groups
    .map((group) => ({ ...group, marks: group.marks.filter(({ bookId }) => bookId === null) }))
    .filter(({ marks }) => marks.length > 0);
  return [...read, ...heard];
}

export function marksIn(groups: readonly NotebookGroup[]): Mark[] {
  return groups.flatMap(({ marks }) => marks);
}

function lessonGroup(lessonId: string, marks: readonly Mark[], catalog?: Catalog) {
  const [first] = marks;
  if (!first) return undefined;
  const { track, section, teacher, lesson } = titlesOf(first, catalog, first.titles);
  const located = catalog?.locate(lessonId);
  return {
    id: lessonId,
    heading: track ?? words.untitled,
    title: lesson ?? words.untitled,
    section: located ? strings.library.lessonOf(located.section.title, located.number) : section,
    teacher,
    sectionId: located?.section.id,
    lessonId,
    marks,
  };
}

function bookGroup(bookId: string, marks: readonly Mark[], catalog?: Catalog) {
  const [first] = marks;
  if (!first) return undefined;
  const { lessonId, sectionId } = catalog?.book(bookId) ?? {};
  return {
    id: `book/${bookId}`,
    heading: words.notebook.books,
    title: titlesOf(first, catalog, first.titles).book ?? words.untitled,
    sectionId: lessonId ? catalog?.lesson(lessonId)?.sectionId : sectionId,
    lessonId,
    marks,
  };
}

/** Those that the catalog lists, in its order, then the rest. */
function inOrderOf(listed: readonly { id: string }[], ids: string[]): string[] {
  const rest = new Set(ids);
  return [...listed.map(({ id }) => id).filter((id) => rest.delete(id)), ...rest];
}

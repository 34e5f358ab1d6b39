import { strings } from '@/core/strings';

import type { OutgoingDocument } from '../backup/documents';
import type { Catalog } from '../catalog/catalog';
import type { Box } from '../reading/bookFiles';
import { marksIn, type NotebookGroup } from './arrange';
import type { Entry } from './entry';

const words = strings.bookmarks.booklet;

/** A phone lays the whole booklet out in memory, with each pictured page inside it. */
export const BOOKLET_LIMITS = { marks: 2000, picturedPages: 150 };

export type BookletOrder = 'lesson' | 'page';

/** Some lines of a page. Boxes are in fractions of the sheet. */
export interface PicturedLines {
  /** Where the sheet's picture is. Undefined where it could not be had. */
  uri?: string;
  /** The sheet's width ÷ height. */
  aspect: number;
  windows: Box[];
  marked: readonly Box[];
}

export interface BookletEntry extends Entry {
  /** Its book under a lesson's heading, or its lesson under a book's. */
  source?: string;
  lines?: PicturedLines;
}

export interface Booklet {
  title: string;
  /** The teacher or the author. */
  byline?: string;
  caption: string;
  chapters: { title: string; caption?: string; entries: BookletEntry[] }[];
}

export interface BookletPress {
  /** A phone gives a PDF. A browser shows its print dialog instead. */
  givesFile: boolean;
  print(booklet: Booklet): Promise<OutgoingDocument | undefined>;
  /** Lets go of what the last booklet left in the page. */
  clear(): void;
}

export function isTooLongToPrint(groups: readonly NotebookGroup[]): boolean {
  const marks = marksIn(groups);
  const pictured = new Set(
    marks.flatMap(({ area, bookId, page }) => (area ? `${bookId}/${page}` : [])),
  );
  return marks.length > BOOKLET_LIMITS.marks || pictured.size > BOOKLET_LIMITS.picturedPages;
}

/** Named after the series, or else the book, that all of its marks belong to. */
export function bookletTitle(groups: readonly NotebookGroup[], catalog?: Catalog) {
  const only = (ids: (string | null | undefined)[]) => (new Set(ids).size === 1 && ids[0]) || '';
  const section = catalog?.section(only(groups.map(({ sectionId }) => sectionId)));
  if (section) {
    const byline = section.teacher && strings.bookmarks.teacher(section.teacher);
    return { title: words.from(section.title), byline };
  }
  const book = catalog?.book(only(marksIn(groups).map(({ bookId }) => bookId)));
  if (!book) return { title: words.mixed };
  return { title: words.from(book.title), byline: book.author && words.author(book.author) };
}

import { groupBy } from '@/core/groupBy';

import type { MarksView } from '../bookmarks/bookmarkIndex';
import type { Catalog } from '../catalog/catalog';
import { marksIn, type NotebookGroup } from './arrange';
import type { Scope } from './filter';

export type ScopeKind = keyof Scope;

export interface ScopeChoice {
  id: string;
  title: string;
  caption?: string;
  count: number;
}

/** The series, lessons or books that have marks, in the notebook's order. */
export function scopeChoices(
  kind: ScopeKind,
  groups: readonly NotebookGroup[],
  view: MarksView,
  catalog?: Catalog,
): ScopeChoice[] {
  if (kind === 'bookId') {
    return view.books.ids().map((id) => {
      const title = scopeTitle({ bookId: id }, view, catalog) ?? '';
      return { id, title, caption: catalog?.book(id)?.author, count: view.books.of(id).length };
    });
  }
  return [...groupBy(groups, (group) => group[kind] ?? '')].flatMap(([id, own]) => {
    const title = scopeTitle({ [kind]: id }, view, catalog);
    const caption = kind === 'lessonId' ? own[0]?.section : catalog?.section(id)?.teacher;
    return title ? { id, title, caption, count: marksIn(own).length } : [];
  });
}

/** Undefined for the whole notebook. */
export function scopeTitle(scope: Scope, view: MarksView, catalog?: Catalog): string | undefined {
  const { sectionId, lessonId, bookId } = scope;
  if (lessonId)
    return catalog?.lesson(lessonId)?.title ?? view.lessons.of(lessonId)[0]?.titles.lesson;
  if (bookId) return catalog?.book(bookId)?.title ?? view.books.of(bookId)[0]?.titles.book;
  return sectionId && catalog?.section(sectionId)?.title;
}

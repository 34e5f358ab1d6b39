import { spell } from '@/core/text/spelling';

import type { Mark } from '../bookmarks/mark';
import { isUnwritten, kindOf, type MarkKind } from '../bookmarks/record';
import type { Unsubscribe } from '../observable';
import type { Clock } from '../ports';
import { createMatcher } from '../search/matching/matcher';
import type { NotebookGroup } from './arrange';

const SPELLED_AT_A_TIME = 300;

/** One series, lesson or book. With none, the whole notebook. */
export interface Scope {
  sectionId?: string;
  lessonId?: string;
  bookId?: string;
}

export interface NotebookFilter extends Scope {
  kind?: MarkKind;
  /** Only the questions that are still open. */
  unanswered?: boolean;
  unwritten?: boolean;
  typed?: string;
}

/** The first `limit` marks that pass, in the notebook's order. */
export function filterNotebook(
  groups: readonly NotebookGroup[],
  { sectionId, lessonId, bookId, kind, unanswered, unwritten, typed = '' }: NotebookFilter,
  limit = Infinity,
): NotebookGroup[] {
  const matcher = createMatcher(typed);
  // Punctuation alone is no word, and is looked for as it is.
  const signs = typed.trim();
  const hasTyped = (mark: Mark) =>
    matcher ? matcher.inWriting(spelledNote(mark)) : mark.note.includes(signs);
  const passes = (mark: Mark) =>
    (!bookId || mark.bookId === bookId) &&
    (!kind || kindOf(mark) === kind) &&
    (!unanswered || !mark.answered) &&
    (!unwritten || isUnwritten(mark)) &&
    hasTyped(mark);

  const found: NotebookGroup[] = [];
  let room = limit;
  for (const group of groups) {
    if (room <= 0) break;
    if (sectionId && group.sectionId !== sectionId) continue;
    if (lessonId && group.lessonId !== lessonId) continue;
    const marks = group.marks.filter(passes);
    if (marks.length > 0) found.push({ ...group, marks: marks.slice(0, room) });
    room -= marks.length;
  }
  return found;
}

export function countMarks(groups: readonly NotebookGroup[], scope: Scope) {
  const counts = { all: 0, unwritten: 0 };
  for (const { marks } of filterNotebook(groups, scope)) {
    counts.all += marks.length;
    counts.unwritten += marks.filter(isUnwritten).length;
  }
  return counts;
}

/** Spells the notes ahead of the first search, a few at a time, so that the screen stays lively. */
export function prepareSearch(groups: readonly NotebookGroup[], clock: Clock): Unsubscribe {
  let next = 0;
  let stop = clock.after(0, spellSome);
  function spellSome() {
    for (let spelled = 0; spelled < SPELLED_AT_A_TIME;) {
      const group = groups[next++];
      if (!group) return;
      group.marks.forEach(spelledNote);
      spelled += group.marks.length;
    }
    stop = clock.after(0, spellSome);
  }
  return () => stop();
}

const spelledNotes = new WeakMap<Mark, string>();

function spelledNote(mark: Mark): string {
  let spelled = spelledNotes.get(mark);
  if (spelled === undefined) spelledNotes.set(mark, (spelled = spell(mark.note)));
  return spelled;
}

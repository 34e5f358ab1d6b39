import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In characters as a reader counts them: a letter with its harakat is one, and so is an emoji. */
export const NOTE_LIMIT = 200;

const BETWEEN_NOTES = '\n—\n';
const SEPARATOR_LINE = /^ *— *$/m;

export function noteLength(note: string): number {
  return countGraphemes(note);
}

/**
 * What a note becomes after an edit. Only what the edit added is cut short, so typing in the
 * middle of a full note never pushes its end out, and a merged note may stay over the limit.
 */
export function fitNote(before: string, edited: string): string {
  const old = collectGraphemes(before);
  const next = collectGraphemes(edited);
  const excess = next.length - Math.max(NOTE_LIMIT, old.length);
  if (excess <= 0) return edited;
  next.splice(next.length - sharedTail(old, next) - excess, excess);
  return next.join('');
}

/** Both notes, whatever their length, in this order. Only a part that is there whole is left out. */
export function joinNotes(a: string, b: string): string {
  const held = partsOf(a);
  const added = [...new Set(partsOf(b))].filter((part) => !held.includes(part));
  return added.length === 0 ? a : [...held, ...added].join(BETWEEN_NOTES);
}

/**
 * Where the caret belongs once `fitNote` has cut an edit: before the text that followed the edit.
 * `caret` is where it stood, which tells among repeated letters.
 */
export function caretAfterCut(before: string, edited: string, caret: number): number {
  const following = before.slice(caret);
  const isWhereTyped =
    following !== '' && edited.startsWith(before.slice(0, caret)) && edited.endsWith(following);
  const next = collectGraphemes(edited);
  const tail = next.slice(next.length - sharedTail(collectGraphemes(before), next)).join('');
  return fitNote(before, edited).length - (isWhereTyped ? following : tail).length;
}

/** How many characters at the end an edit left alone. */
function sharedTail(old: string[], next: string[]): number {
  let head = 0;
  while (head < old.length && old[head] === next[head]) head++;
  let tail = 0;
  while (head + tail < old.length && old.at(-1 - tail) === next.at(-1 - tail)) tail++;
  return tail;
}

function partsOf(note: string): string[] {
  return note
    .split(SEPARATOR_LINE)
    .map((part) => part.trim())
    .filter(Boolean);
}

import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In characters as a reader counts them: a letter with its harakat is one, and so is an emoji. */
export const NOTE_LIMIT = 200;

const BETWEEN_NOTES = '\n—\n';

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
  let head = 0;
  while (head < old.length && old[head] === next[head]) head++;
  let tail = 0;
  while (head + tail < old.length && old.at(-1 - tail) === next.at(-1 - tail)) tail++;
  next.splice(next.length - tail - excess, excess);
  return next.join('');
}

/**
 * Both notes, whatever their length. One that the other merely carries on from is not repeated.
 * The result does not depend on the order or the number of merges.
 */
export function joinNotes(a: string, b: string): string {
  if (a === b) return a;
  const parts = [a, b].flatMap((note) => note.split(BETWEEN_NOTES).map((part) => part.trim()));
  return parts
    .sort()
    .filter((part, i) => !parts[i + 1]?.startsWith(part))
    .join(BETWEEN_NOTES);
}

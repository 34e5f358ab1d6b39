const LENGTH = { min: 2, max: 60 };

// They come along unseen when a name is pasted.
const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const NAME = /^(?:\p{L}\p{M}{0,4}[\u200C\u200D]?|[ \-\u2010\u2011])*$/u;
const UNSEEN_OR_MARK = /[\p{M}\u200C\u200D]/gu;
const LETTER_BUT_TATWEEL = /(?!\u0640)\p{L}/gu;

export type NameProblem = 'short' | 'long' | 'characters';

/** Letters of any script, spaces and hyphens. Harakat and joiners add nothing to the length. */
export function checkName(typed: string): { name: string } | { problem: NameProblem } {
  const name = typed.replace(DIRECTION_MARKS, '').replace(/\s+/g, ' ').trim();
  if ([...name.replace(UNSEEN_OR_MARK, '')].length > LENGTH.max) return { problem: 'long' };
  if (!NAME.test(name)) return { problem: 'characters' };
  if ((name.match(LETTER_BUT_TATWEEL) ?? []).length < LENGTH.min) return { problem: 'short' };
  return { name };
}

import type { Span } from './matching';

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const CONTEXT_BEFORE = 40;
const CONTEXT_AFTER = 70;

const oneLine = (text: string) => text.replace(/\s\s+|[^\S ]/g, ' ');

/** `match` is whole words, since a highlight that ends inside a word would break its joined letters. */
export function toSnippet(
  text: string,
  span: Span,
  found = text.slice(span.start, span.end),
): Snippet {
  const first = Math.max(0, span.from - CONTEXT_BEFORE);
  const last = span.to + CONTEXT_AFTER;
  const before = oneLine(text.slice(first, span.from));
  const after = oneLine(text.slice(span.to, last));
  return {
    before: first > 0 ? `…${before.slice(before.indexOf(' ') + 1)}` : before.trimStart(),
    match: oneLine(text.slice(span.from, span.start) + found + text.slice(span.end, span.to)),
    after:
      last < text.length
        ? `${after.slice(0, Math.max(0, after.lastIndexOf(' ')))}…`
        : after.trimEnd(),
  };
}

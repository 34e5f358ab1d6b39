import { spell } from '@/core/text/spelling';

const LINES_A_SIDE = 2;
const SENTENCE_END = /[.؟!]\P{L}*$/u;
/** «(1)», as it is printed and as OCR garbles it. */
const FOOTNOTE_MARK = /^(?:\P{L}*[\d٠-٩()[\]]|\S{0,2}[\d٠-٩)\]]|[رد]?[مهء] )/u;
/** Footnotes are in smaller type, so that their lines hold this much more. */
const SMALLER_TYPE = 1.1;
/** A numbered item looks like a footnote too. */
const FOOTNOTE_GUESSES = 6;

/** Spelling is most of the work of opening a book, so each line is spelled once. */
export interface SpelledText {
  text: string;
  spelled: string;
}

export const linesOf = (page: string): SpelledText[] =>
  page.split('\n').map((text) => ({ text, spelled: spell(text) }));

export const hasWords = ({ text }: SpelledText) => /\p{L}{2}/u.test(text);

export const joinLines = (lines: SpelledText[]): SpelledText => ({
  text: lines.map(({ text }) => text).join('\n'),
  spelled: lines.flatMap(({ spelled }) => spelled || []).join(' '),
});

type Line = SpelledText | undefined;

/** A running head or foot shares most of its words with that of a page nearby. */
function isRunning(line: Line, nearby: Line[]): boolean {
  const words = line?.spelled.match(/[^ \d]{3,}/g) ?? [];
  return nearby.some((other) => {
    const spelled = other?.spelled ?? '';
    return words.filter((word) => spelled.includes(word)).length * 2 > words.length;
  });
}

const runsOn = (line: Line) => line !== undefined && !SENTENCE_END.test(line.text);

/** OCR may make a word or two of the rule under a running head. */
const isRule = (line: Line) => runsOn(line) && (line?.spelled.match(/[^ \d]+/g) ?? []).length <= 2;

/** The lines at which the footnotes may begin, after a sentence that is not finished. */
function footnoteStarts(page: SpelledText[]): number[] {
  const lengths = page.map(({ spelled }) => spelled.length);
  const isSmaller = (n: number) =>
    n > 2 && (lengths[n] ?? 0) > SMALLER_TYPE * Math.max(...lengths.slice(0, n));
  return page
    .flatMap((line, n) =>
      n > 1 && runsOn(page[n - 1]) && (FOOTNOTE_MARK.test(line.text) || isSmaller(n)) ? [n] : [],
    )
    .slice(0, FOOTNOTE_GUESSES);
}

/**
 * The ways in which the page at `index` may run on into the next: from its last lines, or from
 * those above its footnotes. `linesAt` gives those lines of any page that have words.
 */
export function turnsAfter(linesAt: (index: number) => SpelledText[], index: number) {
  const around = (page: number) => [-2, -1, 1, 2].map((step) => linesAt(page + step));
  const [page, next] = [linesAt(index), linesAt(index + 1)];
  const hasHead = isRunning(
    next[0],
    around(index + 1).map((lines) => lines[0]),
  );
  const hasFoot = isRunning(
    page.at(-1),
    around(index).map((lines) => lines.at(-1)),
  );
  const body = next.slice(Number(hasHead));
  const heads = (hasHead && isRule(body[0]) ? [body, body.slice(1)] : [body])
    .filter((lines) => lines.length > 0)
    .map((lines) => joinLines(lines.slice(0, LINES_A_SIDE)));

  const ends = [...footnoteStarts(page), page.length - Number(hasFoot)];
  return [...new Set(ends)]
    .filter((end) => runsOn(page[end - 1]))
    .map((end) => joinLines(page.slice(0, end).slice(-LINES_A_SIDE)))
    .flatMap((tail) => heads.map((head) => ({ tail, head })));
}

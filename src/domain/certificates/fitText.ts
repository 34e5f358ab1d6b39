/** Upper bounds on Amiri's letters, in ems. The first that matches applies. */
const WIDTHS: [RegExp, number][] = [
  [/[\p{M}\p{Cf}]/u, 0],
  [/[ اأإآبتثلنيى]/, 0.3],
  [/[ءةدذرزعغفقمهوؤئ]/, 0.45],
  [/[جحخسشطظك]|[a-ln-vx-z\d]/, 0.6],
  [/\uFDFD/, 12],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const OTHER_WIDTH = 1.05;
/** A joining letter is wider by up to this much where it joins nothing after it. */
const TAIL_WIDTH = 0.65;
const TAILS = /[بت-خس-غف-نىيئ](?![\p{M}]*[آ-ي])/gu;
/** A name reads best unbroken, so a second line must make the letters this much larger. */
const WORTH_A_BREAK = 1.3;

function widthInEms(text: string): number {
  const widthOf = (letter: string) =>
    WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_WIDTH;
  const tails = text.match(TAILS)?.length ?? 0;
  return [...text].reduce((sum, letter) => sum + widthOf(letter), tails * TAIL_WIDTH);
}

/** Cuts at the space nearest the middle. */
function halves(text: string): string[] {
  const middle = text.length / 2;
  const [cut] = [...text.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return cut === undefined ? [text] : [text.slice(0, cut), text.slice(cut + 1)];
}

/**
 * One line at up to `size` or, if that would be small, two. It is worked out here rather than
 * measured, so that the preview and the file break in the same place.
 */
export function fitText(text: string, box: { width: number; size: number; twoLineSize: number }) {
  const fit = (lines: string[], largest: number) => ({
    lines,
    size: Math.min(largest, ...lines.map((line) => box.width / widthInEms(line))),
  });
  const one = fit([text], box.size);
  const two = fit(halves(text), box.twoLineSize);
  return two.size > one.size * WORTH_A_BREAK ? two : one;
}

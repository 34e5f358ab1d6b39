/** The cost of a letter that is plain wrong. The slips that machines really make cost less. */
export const WRONG_LETTER = 10;

const ALIKE: [cost: number, groups: string][] = [
  // The same shape with other dots. Folding has made ة a ه.
  [4, 'بتثني جحخ دذ رز سش صض طظ عغ فق هت'],
  // Shapes that harakat and thin print blur, and sounds that a listener or a typist mixes up.
  [6, 'هق هء هم عم عف غف غق نق تق نف تف لن لت لي لك لا دل رد رو زو ذز ذن ضظ سص سث تط قك اي اه وي'],
];

/** Thin strokes and spaces come and go. */
const LOOSE: [cost: number, letters: string][] = [
  [2, ' '],
  [4, 'ء'],
  [7, 'ا'],
  [8, 'لينتبو'],
];

const alike = new Map<string, number>();
for (const [cost, groups] of [...ALIKE].reverse()) {
  for (const group of groups.split(' ')) {
    for (const one of group) for (const other of group) alike.set(one + other, cost);
  }
}

const isDigit = (letter: string) => letter >= '0' && letter <= '9';
const looseness = (letter: string) =>
  LOOSE.find(([, letters]) => letters.includes(letter))?.[0] ?? WRONG_LETTER;

/** Another number is another thing, however like the rest is. */
const NEVER = 100 * WRONG_LETTER;

export function costOfReading(typed: string, found: string): number {
  if (typed === found) return 0;
  return isDigit(typed) ? NEVER : (alike.get(typed + found) ?? WRONG_LETTER);
}

export const costOfMissing = (typed: string) => (isDigit(typed) ? NEVER : looseness(typed));

/** A number that nobody asked for may be a footnote's mark. */
export function costOfExtra(found: string, query: string): number {
  if (!isDigit(found)) return looseness(found);
  return /\d/.test(query) ? NEVER : 0;
}

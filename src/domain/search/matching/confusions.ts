/** The cost of a letter that is plain wrong. The slips that machines really make cost less. */
export const WRONG_LETTER = 10;

type Costs = [cost: number, letters: string][];

const ALIKE: Costs = [
  // The same shape with other dots. Folding has made ة a ه.
  [4, 'بتثني جحخ دذ رز سش صض طظ عغ فق هت'],
  // Shapes that harakat and thin print blur, and sounds that a listener or a typist mixes up.
  [
    7,
    'هق هء هم هي عم عف غف غق نق تق نف تف فم لن لت لي لك لا دل رد رو زو ذز ذن ضظ سص سث تط قك اي اه وي',
  ],
];

/** Print tucks these under their neighbours, where OCR loses them. */
const LOST: Costs = [
  [2, 'ء'],
  [5, 'مينه'],
  [8, 'التبو'],
];

/** OCR reads a comma as a hamza, and harakat as strokes and teeth. */
const ADDED: Costs = [
  [1, ' ء'],
  [5, 'ايت'],
];

const UNJOINED = 'ءادذرزو';
const SPACE_AFTER_UNJOINED = 5;
/** A phrase is often typed without the conjunction before it. */
const CONJUNCTION = 2;

const alike = new Map<string, number>();
for (const [cost, groups] of [...ALIKE].reverse()) {
  for (const group of groups.split(' ')) {
    for (const one of group) for (const other of group) alike.set(one + other, cost);
  }
}

const isDigit = (letter: string) => letter >= '0' && letter <= '9';
const costIn = (costs: Costs, letter: string) =>
  costs.find(([, letters]) => letters.includes(letter))?.[0] ?? WRONG_LETTER;

/** Another number is another thing, however like the rest is. */
const NEVER = 100 * WRONG_LETTER;

/** `typed` is a query with a space at each end, and `at` a place in it. */
export function costOfReading(typed: string, at: number, found: string): number {
  const letter = typed[at]!;
  if (letter === found) return 0;
  if (at === 0 && 'وف'.includes(found)) return CONJUNCTION;
  return isDigit(letter) ? NEVER : (alike.get(letter + found) ?? WRONG_LETTER);
}

export function costOfMissing(typed: string, at: number): number {
  const letter = typed[at]!;
  if (isDigit(letter)) return NEVER;
  const isInside = at > 0 && at < typed.length - 1;
  const hardlyShows = letter === ' ' && isInside && UNJOINED.includes(typed[at - 1]!);
  return hardlyShows ? SPACE_AFTER_UNJOINED : costIn(LOST, letter);
}

/** A number that nobody asked for may be a footnote's mark. */
export function costOfExtra(typed: string, found: string): number {
  if (!isDigit(found)) return costIn(ADDED, found);
  return /\d/.test(typed) ? NEVER : 0;
}

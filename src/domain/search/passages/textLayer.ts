/** Undoes the damage in a PDF's text layer, as far as that is certain. */

// Ranges are spelled out, since Unicode properties make a pattern several times slower.
const MARKS = '\\u0610-\\u061A\\u0640\\u064B-\\u065F\\u0670\\u06D6-\\u06ED\\u08D3-\\u08FF';
const ALEFS = 'اأإآ';

const INVISIBLE = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const PRESENTATION_FORMS = /[\uFB00-\uFD3D\uFD40-\uFDFF\uFE70-\uFEFC]+/g;

// No word begins with two alefs: this is «الإ» or «إلا» with its ligature's letters swapped.
const SWAP_SIGN = new RegExp(`(?:^|\\s)[وفبك]?[${ALEFS}]{2}ل`);
const SWAPPED_AFTER_ALEF = new RegExp(`([${ALEFS}])([${ALEFS}])ل`, 'g');
const SWAPPED_PARTICLE = /(^|\s)([وف]?)ال(?=\s)/g;
const SOUND_LAM_ALEF = new RegExp(`ل[${MARKS}]*[${ALEFS}](?!ل)`);
const SWAPPED_DIVINE_NAME = /(ا|^|\s[وف]?)هلل/g;

// The article begins words, and ta marbuta and alef maqsura end them.
const LETTER = `(?:[ء-ي][${MARKS}]*)`;
const FORWARD_SIGN = `(?:^|\\s)ال${LETTER}{2}|${LETTER}[ةى](?![${MARKS}]*[ء-ي])`;
const ENDING_FIRST = `(?:^|\\s)[${MARKS}]*[ةى][${MARKS}]*${LETTER}{2}`;
const ARTICLE_LAST = `${LETTER}{3}لا(?![ء-ي${MARKS}])`;
const DIRECTION_SIGN = new RegExp(`(${FORWARD_SIGN})|(${ENDING_FIRST})|${ARTICLE_LAST}`, 'g');
const DECISIVE_LEAD = 4;
const LEFT_TO_RIGHT_RUN = /[A-Za-z0-9٠-٩]+/g;

const clean = (text: string) =>
  text.replace(INVISIBLE, '').replace(PRESENTATION_FORMS, (run) => run.normalize('NFKC'));

/** Positive for text in reading order, negative for reversed text, and 0 where nothing tells. */
function direction(text: string): number {
  let lead = 0;
  let hasEndingFirst = false;
  DIRECTION_SIGN.lastIndex = 0;
  while (lead < DECISIVE_LEAD) {
    const sign = DIRECTION_SIGN.exec(text);
    if (!sign) break;
    lead += sign[1] ? 1 : -1;
    hasEndingFirst ||= sign[2] !== undefined;
  }
  // A rhyme such as «قليلا، جميلا» looks like reversed articles, but no sound word begins with an ending.
  return lead > 0 || (lead < -1 && hasEndingFirst) ? lead : 0;
}

export const reverse = (text: string) => [...text].reverse().join('');

/** Either whole lines were reversed or each word in its place: the full stops tell which. */
function unreverse(text: string): string {
  const stopsFirst = text.match(/^ *[.؟]/gm)?.length ?? 0;
  const stopsLast = text.match(/ \S*[.؟]\S* *$/gm)?.length ?? 0;
  return text.replace(stopsLast > stopsFirst ? /\S+/g : /.+/g, (part) =>
    reverse(part).replace(LEFT_TO_RIGHT_RUN, reverse),
  );
}

export function inspectLayer(layer: string) {
  const cleaned = clean(layer);
  const lead = direction(cleaned);
  // Reversed before cleaning, which would spell out each ligature in reading order.
  const text = lead < 0 ? clean(unreverse(layer)) : cleaned;
  return { text, lead, showsSwap: SWAP_SIGN.test(text), showsName: text.includes('اهلل') };
}

export type InspectedLayer = ReturnType<typeof inspectLayer>;

export interface Layer {
  text: string;
  /** Any alef-lam that is left in it may be a lam-alef. */
  swapped: boolean;
  /** Its words may be spelled backwards. */
  maybeReversed: boolean;
  damaged: boolean;
}

export function readLayers(layers: readonly string[]): Layer[] {
  const inspected = layers.map(inspectLayer);
  return inspected.map(layerMender(inspected));
}

/** A page that is too short to show its damage is judged by the others of its book. */
export function layerMender(book: readonly InspectedLayer[]): (page: InspectedLayer) => Layer {
  const bookSwaps = book.some((page) => page.showsSwap);
  const bookSwapsName = book.some((page) => page.showsName);
  const runsForward = book.some((page) => page.lead > 0) && !book.some((page) => page.lead < 0);

  return ({ text, lead, showsSwap, showsName }) => {
    const swapped = showsSwap || (bookSwaps && !SOUND_LAM_ALEF.test(text));
    if (bookSwapsName) text = text.replace(SWAPPED_DIVINE_NAME, '$1لله');
    if (swapped) {
      text = text.replace(SWAPPED_AFTER_ALEF, '$1ل$2').replace(SWAPPED_PARTICLE, '$1$2لا');
    }
    const maybeReversed = lead === 0 && !runsForward;
    return { text, swapped, maybeReversed, damaged: swapped || showsName || lead < 0 };
  };
}

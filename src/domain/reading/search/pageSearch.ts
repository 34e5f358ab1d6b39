import { findSpan, isWholeWord, unswap, type Span } from './matching';
import { hasLamAlef, reverse, type PageText } from './pageText';
import { toPattern } from './query';
import { toSnippet, type Snippet } from './snippet';

export interface Page {
  layer: PageText;
  ocr: PageText;
}

export type PageHit = Snippet & { fromOcr: boolean };

/** A hit; or 'near', where a longer query may still have one; or null, where none can. */
type Outcome = PageHit | 'near' | null;

// Shorter words too often spell another word backwards.
const SHORTEST_REVERSED = 4;
const ARABIC_WORDS = /^[ء-ي ]+$/;

/** The other words that a text with swapped ligatures spells the same way. */
function lookalikes(words: string): string[] {
  return [...words.matchAll(/(?=(ال|لا))/g)].map(
    ({ index, 1: pair = '' }) => words.slice(0, index) + reverse(pair) + words.slice(index + 2),
  );
}

/** A layer that has lost every lam-alef that OCR sees has the wrong letters in other places too. */
function ocrReadsBetter({ layer, ocr }: Page): boolean {
  return layer.damaged || (!hasLamAlef(layer.text) && hasLamAlef(ocr.text));
}

/** Looks for the folded `words` on one page after another. */
export function createPageSearch(words: string): (page: Page) => Outcome {
  const exact = toPattern(words);
  const orSwapped = toPattern(words, { swapped: true });
  const rivals = lookalikes(words).map((rival) => ({ rival, pattern: toPattern(rival) }));
  const backwards = reverse(words);
  const reversed =
    words.length >= SHORTEST_REVERSED && ARABIC_WORDS.test(words) ? toPattern(backwards) : null;

  const isSpan = (found: Span | 'near' | null) => found !== null && found !== 'near';

  function inOcr({ ocr: { text } }: Page): Outcome {
    const span = findSpan(text, exact, words);
    return isSpan(span) ? { ...toSnippet(text, span), fromOcr: true } : span;
  }

  function inLayer({ layer: { text, swapped }, ocr }: Page): Outcome {
    const span = findSpan(text, swapped ? orSwapped : exact, words);
    if (!isSpan(span)) return span;
    if (!swapped) return { ...toSnippet(text, span), fromOcr: false };
    // «سلام» and «سالم» are the same in this layer, and OCR, which did not find ours, saw the other.
    if (rivals.some(({ rival, pattern }) => isSpan(findSpan(ocr.text, pattern, rival))))
      return 'near';
    const found = unswap(text.slice(span.start, span.end), words);
    return { ...toSnippet(text, span, found), fromOcr: false };
  }

  function inReversedLayer({ layer: { text, maybeReversed } }: Page): Outcome {
    if (!maybeReversed || text === '') return null;
    if (!reversed) return 'near';
    const span = findSpan(text, reversed, backwards, (found) => isWholeWord(text, found));
    if (!isSpan(span)) return 'near';
    // The words around it may be reversed too, so none is shown.
    return {
      before: '',
      match: reverse(text.slice(span.start, span.end)),
      after: '',
      fromOcr: false,
    };
  }

  const ocrFirst = [inOcr, inLayer, inReversedLayer];
  const layerFirst = [inLayer, inOcr, inReversedLayer];

  return (page) => {
    let outcome: Outcome = null;
    for (const look of ocrReadsBetter(page) ? ocrFirst : layerFirst) {
      const found = look(page);
      if (found === 'near') outcome = found;
      else if (found) return found;
    }
    return outcome;
  };
}

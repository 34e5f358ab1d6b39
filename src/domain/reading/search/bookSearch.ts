import type { BookText } from '../bookFiles';
import { createPageSearch, type Page, type PageHit } from './pageSearch';
import { readLayers, readOcr } from './pageText';
import { readQuery } from './query';

export type SearchHit = PageHit & { page: number };

export interface SearchCoverage {
  source: 'layer' | 'ocr' | 'both' | 'none';
  pagesWithoutText: number;
}

export interface BookSearch {
  /** The pages that hold the query, in order, each once. */
  find(query: string): SearchHit[];
  coverage: SearchCoverage;
}

type NumberedPage = Page & { page: number };

// A scan's layer often holds only a page number.
const hasWords = (text: string) => /\p{L}/u.test(text);

function measureCoverage({ pages }: BookText): SearchCoverage {
  const hasLayer = pages.some((page) => hasWords(page.layer));
  const hasOcr = pages.some((page) => hasWords(page.ocr));
  const withLayer = hasOcr ? 'both' : 'layer';
  const withoutLayer = hasOcr ? 'ocr' : 'none';
  return {
    source: hasLayer ? withLayer : withoutLayer,
    pagesWithoutText: pages.filter((page) => !hasWords(page.layer) && !hasWords(page.ocr)).length,
  };
}

function readPages({ pages }: BookText): NumberedPage[] {
  return readLayers(pages.map((page) => page.layer)).map((layer, index) => ({
    page: index + 1,
    layer,
    ocr: readOcr(pages[index]?.ocr ?? ''),
  }));
}

/** Whether every page that matches `words` also came near to `earlier`. A swapped «لا» has no «ل» first. */
function narrows(words: string, earlier: string): boolean {
  return words.startsWith(earlier) && !words.startsWith('لا', earlier.length - 1);
}

export function createBookSearch(text: BookText): BookSearch {
  let allPages: NumberedPage[] | undefined;
  /** The pages still in question after each keystroke of the current query. */
  let trail: { words: string; pages: NumberedPage[] }[] = [];

  function find(query: string): SearchHit[] {
    const words = readQuery(query);
    if (words === '') return [];
    allPages ??= readPages(text);
    trail = trail.filter((step) => narrows(words, step.words));

    const search = createPageSearch(words);
    const hits: SearchHit[] = [];
    const pages = (trail.at(-1)?.pages ?? allPages).filter((page) => {
      const outcome = search(page);
      if (outcome && outcome !== 'near') hits.push({ page: page.page, ...outcome });
      return outcome !== null;
    });
    if (trail.at(-1)?.words !== words) trail.push({ words, pages });
    return hits;
  }

  return { find, coverage: measureCoverage(text) };
}

import { foldArabic } from '@/core/text/fold';

import type { SourceFile, SourceTerm } from '../folder/source';
import { formatCount, LIMITS } from '../limits';
import { tidyName } from '../names/parseName';
import { readTable, type TableRow } from './readTable';

export const HOW_TO_SAVE_CSV = 'In Excel, choose Save As and the type "CSV UTF-8".';

/** A row such as «أ», «حرف الباء» or «باب الطهارة», with nothing beside it, only heads those below. */
function isHeading({ term, definition, lessons }: TableRow): boolean {
  const isAlone = definition === '' && !/[^|\s]/.test(lessons);
  return isAlone && /^(?:\p{L}$|(?:حرف|باب|كتاب|فصل) )/u.test(foldArabic(term));
}

function faultOf({ term, definition, fault }: TableRow): string | undefined {
  if (fault) return fault;
  if (term.length > LIMITS.termLength) {
    return `its term is longer than the limit of ${LIMITS.termLength} characters`;
  }
  if (foldArabic(term) === '') return 'it has no term';
  if (/^[?\s]+$/.test(term)) return `its Arabic was saved as question marks. ${HOW_TO_SAVE_CSV}`;
  if (definition === '') return `«${term}» has no definition`;
  if (definition.length > LIMITS.definitionLength) {
    const limit = formatCount(LIMITS.definitionLength);
    return `the definition of «${term}» is longer than the limit of ${limit} characters`;
  }
  return undefined;
}

/** Throws if the text is no table. Rows that repeat both term and definition become one. */
export function parseGlossary(
  text: string,
  findLessons: (name: string) => SourceFile[],
): { terms: SourceTerm[]; faults: string[]; unreadColumns: string[] } {
  if (text.trim() === '') return { terms: [], faults: [], unreadColumns: [] };
  const { rows, unreadColumns } = readTable(text);
  const terms = new Map<string, SourceTerm>();
  const faults: string[] = [];
  for (const cells of rows) {
    if (!cells.fault && isHeading(cells)) continue;
    const term = tidyName(cells.term);
    const definition = cells.definition.normalize('NFC');
    const fault = faultOf({ ...cells, term, definition });
    if (fault) {
      faults.push(`row ${cells.row}: ${fault}`);
      continue;
    }

    const key = `${term}\n${definition}`;
    const lessons = new Set(terms.get(key)?.lessons);
    for (const name of cells.lessons.split(/[|\n]/).map(tidyName).filter(Boolean)) {
      const found = findLessons(name);
      if (found.length === 0) faults.push(`row ${cells.row}: no lesson is called «${name}»`);
      for (const lesson of found) lessons.add(lesson);
    }
    terms.set(key, { term, definition, lessons: [...lessons] });
  }
  return { terms: [...terms.values()], faults, unreadColumns };
}

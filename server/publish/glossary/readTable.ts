import { CsvError, parse } from 'csv-parse/sync';

import { foldArabic } from '@/core/text/fold';

import { formatCount, LIMITS } from '../limits';

const HEADINGS = {
  term: 'term terms word المصطلح المصطلحات مصطلح الكلمة كلمة اللفظ',
  definition: 'definition definitions meaning التعريف التعريفات تعريف المعنى معنى الشرح',
  lessons: 'lessons lesson الدروس دروس الدرس درس',
};
const DELIMITERS = [',', ';', '\t', '،', '؛'];
/** How far down the header may lie, under titles and empty rows. */
const HEADER_LINES = 100;

type Column = keyof typeof HEADINGS;

const COLUMN_BY_HEADING = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings.split(' ').map((heading) => [foldArabic(heading), column as Column] as const),
  ),
);

export interface TableRow extends Record<Column, string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Why its cells cannot be trusted. */
  fault?: string;
}

/** «Lessons (optional)» and «المصطلح:» name their columns too. */
function columnOf(cell: string): Column | undefined {
  const words = foldArabic(cell.slice(0, 100)).split('(')[0] ?? '';
  return COLUMN_BY_HEADING.get(words.replace(/[^\p{L}]+/gu, ' ').trim());
}

function findHeader(text: string) {
  let start = 0;
  for (const [index, line] of text.split('\n', HEADER_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter, 1000).map(columnOf);
      if (columns.includes('term') && columns.includes('definition')) {
        return { delimiter, start, rowsAbove: index };
      }
    }
    start += line.length + 1;
  }
  throw new Error(
    'has no header row. Begin it with the row "term,definition,lessons" ' +
      '(or المصطلح، التعريف، الدروس); the last column is optional',
  );
}

function parseRecords(text: string, delimiter: string, rowsAbove: number) {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      raw: true,
      // The header, the limit and one row more, to tell that it was passed.
      to: LIMITS.glossaryRows + 2,
    }) as unknown as { record: string[]; raw: string }[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`row ${rowsAbove + Number(error.records) + 1}: ${UNCLOSED_QUOTE}`);
  }
}

const UNCLOSED_QUOTE = 'a quotation mark (") is opened and never closed';

/** The rows under the header, whichever separator a spreadsheet chose. Lines end in `\n`. */
export function readTable(text: string): TableRow[] {
  const { delimiter, start, rowsAbove } = findHeader(text);
  const [header, ...records] = parseRecords(text.slice(start), delimiter, rowsAbove);
  if (records.length > LIMITS.glossaryRows) {
    throw new Error(`has more than ${formatCount(LIMITS.glossaryRows)} rows, which is the limit`);
  }
  const headings = header?.record ?? [];
  const columns = headings.map(columnOf);
  const [termAt, definitionAt] = [columns.indexOf('term'), columns.indexOf('definition')];

  return records.flatMap(({ record, raw }, index): TableRow[] => {
    const cells = record.map((cell) => cell.trim());
    const repeatsHeader = [termAt, definitionAt].every((at) => cells[at] === headings[at]?.trim());
    if (repeatsHeader || cells.every((cell) => foldArabic(cell.slice(0, 20)) === '')) return [];

    let fault: string | undefined;
    // Being lenient with quotes lets a stray one swallow the rows up to the next.
    if (record.some((cell) => /^"[^]*\n/.test(cell)) && !raw.includes('"""')) {
      fault = UNCLOSED_QUOTE;
    } else if (cells.some((cell, at) => cell !== '' && at >= headings.length)) {
      const separator = delimiter === '\t' ? 'a tab' : `"${delimiter}"`;
      fault = `it has more cells than the header; put text that holds ${separator} in "quotes"`;
    }
    return [
      {
        row: rowsAbove + index + 2,
        term: cells[termAt] ?? '',
        definition: cells[definitionAt] ?? '',
        lessons: cells.filter((_, at) => columns[at] === 'lessons').join('|'),
        fault,
      },
    ];
  });
}

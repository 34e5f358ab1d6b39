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
/** Excel can save every row of a sheet, though all but a few are empty. */
const SPREADSHEET_ROWS = 1_048_576;

const UNCLOSED_QUOTE = 'a quotation mark (") is opened and never closed';
const NO_HEADER =
  'has no header row. Begin it with the row "term,definition,lessons", in English or ' +
  'Arabic (المصطلح,التعريف,الدروس); the last column is optional';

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

/** «Term:», «Lessons (optional)» and «الدروس المرتبطة» name their columns too. */
function columnOf(cell: string): Column | undefined {
  const [heading = ''] = foldArabic(cell.slice(0, 100)).split('(');
  const words = heading.match(/\p{L}+/gu) ?? [];
  if (words.length === 1) return COLUMN_BY_HEADING.get(words[0]);
  return words.some((word) => ['lessons', 'الدروس'].includes(word)) ? 'lessons' : undefined;
}

function isHeader(columns: (Column | undefined)[]): boolean {
  return columns.includes('term') && columns.includes('definition');
}

const isBlank = (cell: string) => !/[^\s\p{Cf}]/u.test(cell);

function findHeader(text: string) {
  let start = 0;
  for (const [index, line] of text.split('\n', HEADER_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      if (isHeader(line.split(delimiter, 1000).map(columnOf))) {
        return { delimiter, start, rowsAbove: index };
      }
    }
    start += line.length + 1;
  }
  throw new Error(NO_HEADER);
}

function faultOf(record: string[], raw: string, width: number, delimiter: string) {
  // Being lenient with quotes lets a stray one swallow the rows up to the next.
  if (record.some((cell) => cell.startsWith('"') && cell.includes('\n')) && !raw.includes('"""')) {
    return UNCLOSED_QUOTE;
  }
  if (record.slice(width).every(isBlank)) return undefined;
  const separator = delimiter === '\t' ? 'a tab' : `"${delimiter}"`;
  return `it has more cells than the header; put text that holds ${separator} in "quotes"`;
}

/** The records that hold something, each with its row. The header is the first. */
function parseRecords(text: string, delimiter: string, rowsAbove: number) {
  const records: { record: string[]; raw: string; row: number }[] = [];
  let seen = 0;
  const keep = (parsed: unknown, { empty_lines }: { empty_lines: number }) => {
    const { record, raw } = parsed as { record: string[]; raw: string };
    const row = rowsAbove + empty_lines + ++seen;
    if (!record.every(isBlank)) records.push({ record, raw, row });
    if (records.length > LIMITS.glossaryRows + 1 || seen > SPREADSHEET_ROWS) {
      throw new Error(`has more than ${formatCount(LIMITS.glossaryRows)} rows, which is the limit`);
    }
    return null;
  };
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      // People type a space after a comma, and the quote that follows it still opens a cell.
      ltrim: true,
      raw: true,
      on_record: keep,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`row ${rowsAbove + Number(error.empty_lines) + seen + 1}: ${UNCLOSED_QUOTE}`);
  }
  return records;
}

/** The rows under the header, whichever separator a spreadsheet chose. Lines end in `\n`. */
export function readTable(text: string): { rows: TableRow[]; unreadColumns: string[] } {
  const { delimiter, start, rowsAbove } = findHeader(text);
  const [header, ...records] = parseRecords(text.slice(start), delimiter, rowsAbove);
  const columns = header?.record.map(columnOf) ?? [];
  if (!isHeader(columns)) throw new Error(NO_HEADER);
  const [termAt, definitionAt] = [columns.indexOf('term'), columns.indexOf('definition')];

  const rows = records.flatMap(({ record, raw, row }): TableRow[] => {
    const term = record[termAt]?.trim() ?? '';
    const definition = record[definitionAt]?.trim() ?? '';
    // Two glossaries pasted together repeat their header.
    if ([termAt, definitionAt].every((at) => record[at] === header?.record[at])) return [];
    const lessons = record.filter((_, at) => columns[at] === 'lessons').join('|');
    return [
      { row, term, definition, lessons, fault: faultOf(record, raw, columns.length, delimiter) },
    ];
  });
  const isRead = (at: number) => at === termAt || at === definitionAt || columns[at] === 'lessons';
  const unreadColumns = header?.record.filter((cell, at) => !isBlank(cell) && !isRead(at)) ?? [];
  return { rows, unreadColumns };
}

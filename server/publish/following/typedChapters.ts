import { toWesternDigits } from '@/core/text/fold';

import { tidyName } from '../names/parseName';

/** A line of a .chapters.txt: a time, and then a title, a page or both. */
export interface TypedLine {
  /** Its number in the file, for messages. */
  line: number;
  second: number;
  title?: string;
  /** Counted from 1. Missing where the line names none. */
  volume?: number;
  page?: number;
}

export interface TypedChapters {
  /** In order of time. */
  lines: TypedLine[];
  faults: string[];
}

const LONGEST_LINE = 300;
const EXAMPLE = '«12:40 باب فضل العلم ص 20»';

const GAP = String.raw`[ \-–—ـ_:|,،;؛=*•()\[\]]*`;
const TIME = String.raw`(?:(\d{1,2}) ?: ?)?(\d{1,3}) ?: ?(\d\d)(?:[.,٫]\d{1,3})?(?![\d:]\d|\d)`;
const UNTIL = String.raw`(?: ?(?:[\-–—]|إلى|الى) ?\d+(?::\d\d){1,2})?`;
const LEADING_TIME = new RegExp(String.raw`^${GAP}(?:\d{1,3}(?:[.)]| ?-) )?${GAP}${TIME}${UNTIL}`);
const TRAILING_TIME = new RegExp(String.raw`(?<![\d:])${TIME}${GAP}$`);
const LOOKS_TIMED = /^\P{L}*\d[.:,،]\d/u;

const VOLUME = String.raw`(?:(?:ال)?(?:جزء|مجلد)|جـ?|vol)[ .:]*(\d+)[ /,،\-]*`;
const PAGE = String.raw`(?:(?:ال)?صفح[ةه]|صـ*|page|p)[ .:/]*(\d+)(?: ?[\-–] ?\d+)?`;
// «سورة ص 20» is a verse.
const PLACE = String.raw`(?<![\p{L}\p{M}]|سور[ةه] )(?:${VOLUME})?${PAGE}`;
const PLACES = [
  new RegExp(`${PLACE}${GAP}\\.?$`, 'iu'),
  new RegExp(`^${GAP}${PLACE}(?!\\d)`, 'iu'),
];
const EDGES = /^[ \-–—ـ_:|,،;؛=*•.)\]]+|[ \-–—_:|,،;؛=*•(\[]+$/g;

/** Patterns see Western digits; the title keeps those that were typed. */
function cut(text: string, patterns: RegExp[]): { found?: RegExpExecArray; rest: string } {
  const western = toWesternDigits(text);
  const found = patterns.map((pattern) => pattern.exec(western)).find(Boolean);
  if (!found) return { rest: text };
  return { found, rest: text.slice(0, found.index) + text.slice(found.index + found[0].length) };
}

/** Undefined for a line with no time. */
function parseLine(text: string): Omit<TypedLine, 'line'> | { fault: string } | undefined {
  const time = cut(text, [LEADING_TIME, TRAILING_TIME]);
  if (!time.found) return undefined;
  const [hours = 0, minutes = 0, seconds = 0] = time.found
    .slice(1)
    .map((part) => Number(part ?? 0));
  if (seconds > 59 || (time.found[1] && minutes > 59)) {
    return { fault: 'has a time with more than 59 minutes or seconds' };
  }
  const place = cut(time.rest, PLACES);
  const [volume, page] =
    place.found?.slice(1).map((part) => (part ? Number(part) : undefined)) ?? [];
  const title = place.rest.replace(EDGES, '') || undefined;
  if (page === 0 || volume === 0) return { fault: 'has a 0; pages and volumes count from 1' };
  if (!title && !page) return { fault: 'has a time, but neither a title nor a page' };
  return { second: hours * 3600 + minutes * 60 + seconds, title, volume, page };
}

export function parseTypedChapters(text: string): TypedChapters {
  const { lines, faults }: TypedChapters = { lines: [], faults: [] };
  for (const [index, typed] of text.split('\n').map(tidyName).entries()) {
    const line = index + 1;
    if (typed.length > LONGEST_LINE) {
      faults.push(`line ${line} is longer than ${LONGEST_LINE} letters`);
      continue;
    }
    if (!/[\p{L}\p{N}]/u.test(typed)) continue;
    const parsed = parseLine(typed);
    const isHeading = lines.length === 0 && !LOOKS_TIMED.test(toWesternDigits(typed));
    if (parsed && 'second' in parsed) lines.push({ line, ...parsed });
    else if (parsed) faults.push(`line ${line}, «${typed}», ${parsed.fault}`);
    else if (!isHeading) faults.push(`line ${line}, «${typed}», has no time; write ${EXAMPLE}`);
  }
  if (lines.length + faults.length === 0 && text.trim() !== '') {
    faults.push(`no line begins with a time; write ${EXAMPLE}`);
  }
  return { lines: lines.sort((a, b) => a.second - b.second), faults };
}

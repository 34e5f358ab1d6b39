import { isDeepStrictEqual } from 'node:util';

import { formatClock } from '@/core/format/time';

import type { ItemRow } from '../../db/catalogFile';
import type { WantedItem } from '../../db/reviseCatalog';
import { companionsOf } from '../companions';
import { originOf, type Identity, type SourceItem } from '../ids/identities';
import type { Companions } from '../ids/matching';
import { fileNameOf } from '../names/fileName';
import type { PublishedMedia } from '../pipeline/publishedMedia';
import type { Plan } from '../plan';
import { hasLostMost, type Replacement } from '../versions/replacements';
import { secondsIn } from '../versions/soundShift';
import { block, counted, removalLines } from './report';

type Fields = Record<string, unknown>;

/** Fields that a source item has under the same name, so that a dry run knows them too. */
const TYPED = ['title', 'description', 'teacher', 'ongoing', 'author', 'edition', 'definition'];
/** Fields that follow from a move or a new file, which has its own line. */
const DERIVED =
  /^(order|kind|normalized|earlier|pages|waveform|\w+Bytes|durationSec|\w+Id|(audio|video|thumb|pdf|sound|ownOutline)Url)$/;
const FIELD_NAMES: Record<string, string> = {
  termIds: 'glossary links',
  mapUrl: 'chapters and pages',
  pageRanges: 'chapters and pages',
  wordsUrl: 'timed words',
  pagesUrl: 'page pictures',
};
const MOST_SHIFTS_SHOWN = 4;

function lengthChange({ row, oldLength, length, blankFrom }: Replacement): string {
  if (row.kind === 'book') return `${oldLength} → ${counted(length, 'page')}`;
  const blank = blankFrom === undefined ? '' : `, blank from ${formatClock(blankFrom)}`;
  return `${formatClock(oldLength)} → ${formatClock(length)}${blank}`;
}

function replacementOf(replacement: Replacement): [verb: string, detail: string] {
  const { row, kept, oldLength } = replacement;
  const lengths = lengthChange(replacement);
  if (row.kind === 'video') return ['replaced', lengths];
  if (kept.length === 0) {
    return ['replaced', `${lengths}; no shift fits, so its marks are of an earlier version`];
  }
  const isBook = row.kind === 'book';
  const shifts = [...new Set(kept.map(({ by }) => Math.round(by) + 0))];
  const lost = Math.floor(oldLength - secondsIn(kept) - (isBook ? kept.length : 1));
  const gone = lost > 0 ? `; those in ${isBook ? 'pages' : 'parts'} now gone say so` : '';
  if (shifts.every((by) => by === 0)) return ['replaced', `${lengths}; marks stay in place${gone}`];
  const signed = shifts.map((by) => (by > 0 ? `+${by}` : `${by}`));
  const list = signed.length > MOST_SHIFTS_SHOWN ? [signed[0], '…', signed.at(-1)] : signed;
  return [
    'shifted',
    `${lengths}; marks move by ${list.join(', ')} ${isBook ? 'pages' : 's'}${gone}`,
  ];
}

const differing = (old: Fields, fresh: Fields, keys = Object.keys({ ...old, ...fresh })) =>
  keys.filter((key) => !isDeepStrictEqual(old[key] || '', fresh[key] || ''));

function changedFields(row: ItemRow, converted: WantedItem): string[] {
  const keys = differing(JSON.parse(row.fields!), JSON.parse(converted.fields!));
  return keys.filter((key) => !DERIVED.test(key));
}

function fieldsToChange(row: ItemRow, item: SourceItem, companions: Companions = {}): string[] {
  const old = JSON.parse(row.fields!) as Fields;
  return [...differing(old, { ...item }, TYPED), ...differing(companionsOf(row), companions)];
}

/** Every change but the removals, by name. A dry run has no `items`. */
export function changeLines(
  { ids, replacements, companions }: Plan,
  { redone }: PublishedMedia,
  items?: WantedItem[],
): string[] {
  const converted = new Map(items?.map((item) => [item.id, item]));
  const hadTerms = ids.all().some(({ kind, row }) => kind === 'term' && row);

  function linesOf({ item, kind, id, origin, row }: Identity): string[] {
    const line = (verb: string, text: string) => `${verb.padEnd(8)} ${kind}: ${text}`;
    // A first glossary is one change, and the last line counts its terms.
    if (!row?.fields) return kind === 'term' && !hadTerms ? [] : [line('added', origin.shown)];

    const lines: string[] = [];
    const detailed = (verb: string, detail: string) =>
      lines.push(line(verb, `${origin.shown} (${detail})`));
    const before = originOf(row);
    // What lies in a renamed folder has not itself moved.
    const hasMoved =
      before.parent !== origin.parent || fileNameOf(before.shown) !== fileNameOf(origin.shown);
    if (hasMoved) lines.push(line('moved', `${before.shown} → ${origin.shown}`));

    const replacement = replacements.get(id);
    const reason = /lesson|video/.test(kind) && redone.get(origin.contents[0]!);
    if (replacement) detailed(...replacementOf(replacement));
    else if (reason) detailed('changed', reason);

    const made = converted.get(id);
    const names = (made ? changedFields(row, made) : fieldsToChange(row, item, companions.get(id)))
      .filter((key) => !(hasMoved && /^(title|term)$/.test(key)))
      .filter((key) => !(made && replacement && key.endsWith('Url')))
      .map((key) => FIELD_NAMES[key] ?? key.replace(/Url$/, ''));
    if (names.length > 0) detailed('changed', [...new Set(names)].join(', '));
    return lines;
  }
  return ids.all().flatMap(linesOf);
}

/** What needs --allow-removals, under headings that `end` finishes. */
export function lossLines({ removals, replacements, leftBehind }: Plan, end: string): string[] {
  const shortened = [...replacements.values()].filter(hasLostMost);
  return [
    ...removalLines(`This would remove ${counted(removals.length, 'item')}${end}`, removals),
    ...block(
      `This would leave under half of ${counted(shortened.length, 'recording')}${end}`,
      shortened.map((it) => `${it.row.kind}: ${originOf(it.row).shown} (${lengthChange(it)})`),
    ),
    ...block(
      `This would part ${counted(leftBehind.length, 'renamed recording')} from what still has the old name, and needs the new one too${end}`,
      leftBehind,
    ),
  ];
}

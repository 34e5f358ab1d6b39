import type { Book, EarlierVersion, Lesson } from '@/domain/catalog/schema';
import { currentVersion, lengthOf } from '@/domain/catalog/versions';

import type { ItemRow } from '../../db/catalogFile';
import type { WantedItem } from '../../db/reviseCatalog';
import { originOf } from '../ids/identities';
import type { RecordedVersion } from '../ids/matching';
import type { Replacement } from './replacements';

const fieldsOf = (row: Pick<ItemRow, 'fields'>) => JSON.parse(row.fields!) as Lesson | Book;
const whole = (length: number) => [{ first: 0, last: length + 1, by: 0 }];

interface Change {
  /** The item as it was published, or removed. */
  row: ItemRow;
  replacement?: Replacement;
  /** When this publish takes effect. */
  stamp: string;
}

function historyAfter(item: WantedItem, { row, replacement, stamp }: Change): RecordedVersion[] {
  const { earlier = [], contents } = originOf(row);
  if (row.fields === null) return earlier;
  const old = fieldsOf(row);
  const version = currentVersion(old);
  const newVersion = currentVersion(fieldsOf(item));
  if (version === newVersion) return earlier;

  // The same source converted again moves nothing.
  const length = lengthOf(old, version);
  const kept = replacement?.kept ?? whole(length);
  const history = [...earlier, { version, length, until: stamp, kept, source: contents[0]! }];

  // A source that is put back may convert to another file, and its old marks must fit that too.
  const returned = earlier.findLast(({ source }) => source === originOf(item).contents[0]);
  if (!replacement || !returned || returned.version === newVersion) return history;
  return [...history, { ...returned, until: stamp, kept: whole(returned.length) }];
}

/** The lesson or book with its earlier versions. The origin keeps them through a removal. */
export function withHistory(item: WantedItem, change: Change): WantedItem {
  const history = item.kind === 'lesson' || item.kind === 'book' ? historyAfter(item, change) : [];
  if (history.length === 0) return item;
  const earlier = history.map(({ source: _source, ...version }): EarlierVersion => version);
  return {
    ...item,
    fields: JSON.stringify({ ...fieldsOf(item), earlier }),
    origin: JSON.stringify({ ...originOf(item), earlier: history }),
  };
}

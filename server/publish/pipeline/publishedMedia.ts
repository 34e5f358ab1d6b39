import type { CatalogKind } from '@/domain/catalog/schema';

import type { ItemRow } from '../../db/catalogFile';
import { originOf } from '../ids/identities';

/** What the catalog holds for each source, by its content hash. It outlasts a lost cache. */
export class PublishedMedia {
  /** Why the media of a source that has not changed is made again. */
  readonly redone = new Map<string, string>();
  /** For a changed recording that sounds as before, the hash that it was published with. */
  twins = new Map<string, string>();
  private readonly fields = new Map<string, string>();

  constructor(rows: ItemRow[]) {
    for (const row of rows) {
      if (row.fields !== null && ['lesson', 'book', 'video'].includes(row.kind)) {
        this.fields.set(`${row.kind}/${originOf(row).contents[0]}`, row.fields);
      }
    }
  }

  of(kind: CatalogKind, hash: string): Record<string, unknown> | undefined {
    const fields = this.fields.get(`${kind}/${hash}`);
    return fields === undefined ? undefined : JSON.parse(fields);
  }

  twinUrlOf(hash: string): string | undefined {
    return this.of('lesson', this.twins.get(hash) ?? hash)?.audioUrl as string | undefined;
  }
}

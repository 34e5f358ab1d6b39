import type { CatalogKind } from '@/domain/catalog/schema';

import type { ItemRow } from '../../db/catalogFile';
import { originOf } from '../ids/identities';
import type { Origin } from '../ids/matching';

/** What the catalog holds for each source, by its content hash. It outlasts a lost cache. */
export class PublishedMedia {
  /** Why the media of a source that has not changed is made again. */
  readonly redone = new Map<string, string>();
  /** For a changed recording that sounds as before, the hash that it was published with. */
  twins = new Map<string, string>();
  private readonly fields = new Map<string, string>();
  private readonly origins = new Map<string, Origin>();

  constructor(rows: ItemRow[]) {
    for (const row of rows) {
      if (row.fields !== null && ['lesson', 'book', 'video'].includes(row.kind)) {
        const origin = originOf(row);
        this.fields.set(`${row.kind}/${origin.contents[0]}`, row.fields);
        this.origins.set(origin.shown, origin);
      }
    }
  }

  of(kind: CatalogKind, hash: string): Record<string, unknown> | undefined {
    const fields = this.fields.get(`${kind}/${hash}`);
    return fields === undefined ? undefined : JSON.parse(fields);
  }

  /** Whether the file at this path is published, with no file beside it for this field. */
  isWithout(shown: string, field: 'wordsUrl' | 'mapUrl'): boolean {
    const origin = this.origins.get(shown);
    return origin !== undefined && !origin.companions?.[field];
  }

  twinUrlOf(hash: string): string | undefined {
    return this.of('lesson', this.twins.get(hash) ?? hash)?.audioUrl as string | undefined;
  }
}

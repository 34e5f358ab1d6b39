import { groupBy } from '@/core/groupBy';
import type { CatalogKind } from '@/domain/catalog/schema';

import type { ItemRow } from '../../db/catalogFile';
import { originOf } from '../ids/identities';
import type { SourceHashes } from '../workspace/sourceHashes';
import type { Placed, SourceFile } from './source';

/** What is already published. A doubt about a folder never undoes that. */
export class EarlierPublish {
  private readonly byPath;
  private readonly byContent;
  private readonly sections;

  constructor(
    rows: ItemRow[],
    private readonly hashes: SourceHashes,
  ) {
    const published = rows.flatMap(({ kind, fields, origin }) =>
      fields === null ? [] : [{ kind, fields, ...originOf({ origin }) }],
    );
    this.byPath = new Map(published.map((it) => [`${it.kind}/${it.shown}`, it]));
    this.sections = published.filter(({ kind }) => kind === 'section');
    this.byContent = groupBy(published, ({ kind, contents }) => `${kind}/${contents[0]}`);
  }

  /** Undefined for a file that cannot be read, which its conversion reports. */
  hashOf(file: SourceFile): Promise<string | undefined> {
    return this.hashes.measure(file).catch(() => undefined);
  }

  /** The catalog's fields for what was published from this path. */
  at(kind: CatalogKind, { shown }: Pick<Placed, 'shown'>): Record<string, unknown> | undefined {
    const found = this.byPath.get(`${kind}/${shown}`);
    return found && JSON.parse(found.fields);
  }

  sectionBelow({ shown }: Pick<Placed, 'shown'>): Record<string, unknown> | undefined {
    const found = this.sections.find((it) => it.shown.startsWith(`${shown}/`));
    return found && JSON.parse(found.fields);
  }

  /** The most items with this content that were published side by side. */
  copiesOf(kind: CatalogKind, hash: string | undefined): number {
    const byParent = groupBy(this.byContent.get(`${kind}/${hash}`) ?? [], ({ parent }) => parent);
    return Math.max(0, ...[...byParent.values()].map(({ length }) => length));
  }

  async isTranscript(pdf: SourceFile): Promise<boolean> {
    const same = this.byContent.get(`book/${await this.hashOf(pdf)}`) ?? [];
    return same.some(({ fields }) => JSON.parse(fields).kind === 'transcript');
  }
}

import { writeFileSync } from 'node:fs';

import { catalogPath } from '../../server/db/catalogFile';
import { loadCatalog, serializeCatalog } from '../../server/db/catalogStore';

const withoutEarlier = (json: string) =>
  JSON.stringify({ ...JSON.parse(json), earlier: undefined });

/** The sample is always a first version, however often it has been rebuilt. */
export function forgetEarlierVersions(dataDir: string): void {
  const catalog = loadCatalog(dataDir)!;
  const rows = catalog.rows.map((row) => ({
    ...row,
    fields: row.fields && withoutEarlier(row.fields),
    origin: withoutEarlier(row.origin),
  }));
  writeFileSync(catalogPath(dataDir), serializeCatalog({ ...catalog, rows, withdrawn: {} }));
}

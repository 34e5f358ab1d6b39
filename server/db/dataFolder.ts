import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { catalogPath, mediaPath } from './catalogFile';

/** The names that a publish gives in media/ and in its cache. Any other is someone else's. */
export const OUR_NAME = /^[0-9a-f]{24}|^\.[0-9a-f-]{36}\.part$/;

/** The publisher's own. Never served, and losing it costs only the time to convert again. */
export const privatePath = (dataDir: string) => path.join(dataDir, '.publisher');

export const hashesPath = (dataDir: string) => path.join(privatePath(dataDir), 'hashes.json');

/** Since when each `cache/<name>` has been unused. 1.0.0 listed `media/<name>` here too. */
export const unusedPath = (dataDir: string) => path.join(privatePath(dataDir), 'unused.json');

export const hasCatalog = (dataDir: string) => existsSync(catalogPath(dataDir));

/** A publish saves its hashes before it converts, and the unused files once it has a catalog. */
function isInFirstPublish(dataDir: string): boolean {
  return existsSync(hashesPath(dataDir)) && !existsSync(unusedPath(dataDir));
}

/** Whether a data folder holds what a finished publish made, but not its catalog. */
export function hasLostCatalog(dataDir: string): boolean {
  const mediaDir = mediaPath(dataDir);
  if (hasCatalog(dataDir) || !existsSync(mediaDir) || isInFirstPublish(dataDir)) return false;
  return readdirSync(mediaDir).some((name) => OUR_NAME.test(name));
}

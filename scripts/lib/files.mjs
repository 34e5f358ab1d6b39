import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file at or below a path, in a fixed order. */
export function filesUnder(location) {
  const stats = statSync(location, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [location];
  return readdirSync(location)
    .sort()
    .flatMap((name) => filesUnder(path.join(location, name)));
}

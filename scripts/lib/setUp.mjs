import { build } from '../build/index.mjs';
import { installPackages, prepareSqlite } from './installPackages.mjs';

/** Installs and builds whatever is missing or stale. */
export async function setUp(targets) {
  await installPackages();
  await Promise.all([prepareSqlite(), build(targets)]);
}

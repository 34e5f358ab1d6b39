import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { ROOT, inProject, readJson } from './project.mjs';
import { orExit, runNpm, runTool } from './run.mjs';

function matchesLockfile() {
  // npm writes this last, so an interrupted install lacks it.
  if (!existsSync(inProject('node_modules/.package-lock.json'))) return false;
  const { packages } = readJson(inProject('package-lock.json'));
  const { dependencies, devDependencies } = packages[''];
  return Object.keys({ ...dependencies, ...devDependencies }).every((name) => {
    const folder = `node_modules/${name}`;
    const manifest = inProject(folder, 'package.json');
    return existsSync(manifest) && readJson(manifest).version === packages[folder].version;
  });
}

/**
 * Installs the npm packages, unless they are already there. Their install scripts are left out, so
 * that the one that matters, `prepareSqlite`, can run beside the build.
 */
export async function installPackages() {
  if (matchesLockfile()) return;
  console.log('Installing packages. The first time takes a few minutes.');
  // Building needs the development packages, also where NODE_ENV is production.
  await orExit(runNpm(['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund']));
  await applyPatches();
}

/** Not a `postinstall` script, which would also run where only the server is installed. */
export const applyPatches = () => orExit(runTool('patch-package', ['--error-on-fail']));

/** Fetches or compiles SQLite's native module, unless it already loads in this version of Node. */
export async function prepareSqlite() {
  const probe = ['-e', "require('better-sqlite3')(':memory:')"];
  if (spawnSync(process.execPath, probe, { cwd: ROOT }).status === 0) return;
  console.log('Preparing SQLite.');
  await orExit(runNpm(['rebuild', 'better-sqlite3', '--ignore-scripts=false']));
}

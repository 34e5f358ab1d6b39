import { build } from './build/index.mjs';
import { installPackages, prepareSqlite } from './lib/installPackages.mjs';
import { orExit, runExpo, runNpm } from './lib/run.mjs';
import { installSystemPrograms } from './lib/systemPrograms.mjs';
import { SUITES } from './test/suites.mjs';

async function checkSource() {
  await prepareSqlite();
  await orExit(runNpm(['run', 'typecheck']));
  await orExit(runNpm(['run', 'lint']));
}

/** The phone bundles catch imports that only a browser accepts. */
async function bundleEverything() {
  await build();
  const phones = ['--platform', 'android', '--platform', 'ios'];
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await orExit(runExpo(['export', ...phones, ...bytecode, '--output-dir', '.cache/phones']));
}

const programs = Object.values(SUITES).flatMap((suite) => suite.programs);
await Promise.all([
  installSystemPrograms(programs),
  installPackages().then(() => Promise.all([checkSource(), bundleEverything()])),
]);
await orExit(runNpm(['test']));

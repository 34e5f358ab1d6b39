import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT, inProject } from '../lib/project.mjs';
import { filesUnder } from '../lib/files.mjs';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/build'];

/** The builders load late, since they import packages that may have only just been installed. */
const TARGETS = {
  server: {
    inputs: ['server', 'src/core', 'src/domain'],
    load: () => import('./server.mjs'),
  },
  web: {
    inputs: [
      ...['index.ts', 'App.tsx', 'src', 'assets', 'public', 'service-worker', 'global.css'],
      ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'tailwind.config.js'],
      'tsconfig.json',
    ],
    load: () => import('./web.mjs'),
  },
};

export const BUILD_TARGETS = Object.keys(TARGETS);

/** By content, since a checkout or a copy changes times without changing anything. */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(inProject(input)))) {
    const name = path.relative(ROOT, file);
    if (!name.includes('__tests__')) hash.update(`${name}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildTarget(name) {
  const { inputs, load } = TARGETS[name];
  const quick = name === 'web' && Boolean(process.env.QUICK_BUILD);
  const full = fingerprint([...SHARED_INPUTS, ...inputs]);
  const wanted = quick ? `${full} quick` : full;
  const output = inProject('dist', name);
  const stamp = path.join(output, '.built-from');
  if (existsSync(stamp) && [full, wanted].includes(readFileSync(stamp, 'utf8'))) return;

  console.log(`Building dist/${name}`);
  // Built aside, so that a failed build leaves the last good one.
  const draft = inProject('.cache', `draft-${name}`);
  rmSync(draft, { recursive: true, force: true });
  mkdirSync(draft, { recursive: true });
  await (await load()).default(draft, { quick });
  // Or its helper process would stay for as long as `npm start` serves.
  await (await import('esbuild')).stop();
  writeFileSync(path.join(draft, path.basename(stamp)), wanted);
  rmSync(output, { recursive: true, force: true });
  mkdirSync(path.dirname(output), { recursive: true });
  renameSync(draft, output);
}

/** Builds those of the targets that are missing or stale. */
export async function build(targets = BUILD_TARGETS) {
  for (const name of targets) await buildTarget(name);
}

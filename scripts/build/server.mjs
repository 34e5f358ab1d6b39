import { build } from 'esbuild';

import { ROOT, inProject, readJson } from '../lib/project.mjs';

export default async function buildServer(outdir) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      durus: 'server/cli/main.ts',
      serveWorker: 'server/cli/serveWorker.ts',
      catalogWorker: 'server/api/catalogWorker.ts',
      searchWorker: 'server/api/searchWorker.ts',
    },
    outdir,
    tsconfig: 'server/tsconfig.json',
    bundle: true,
    // Only these are installed with the server. What it uses of the app's packages is bundled.
    external: Object.keys(readJson(inProject('package.json')).dependencies),
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    charset: 'utf8',
  });
}

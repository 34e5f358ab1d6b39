import { build } from 'esbuild';

import { ROOT } from '../lib/project.mjs';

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
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    charset: 'utf8',
  });
}

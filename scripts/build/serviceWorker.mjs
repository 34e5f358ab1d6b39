import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getManifest } from 'workbox-build';

import { ROOT } from '../lib/project.mjs';

/** Writes sw.js into a built web app, with the list of that build's files. */
export async function buildServiceWorker(webDir) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // This replaces Workbox's default, which would skip the fonts under assets/node_modules.
    globIgnores: ['sw.js', '**/*.{br,gz}', '**/LICENSE*', 'icons/*-512.png'],
    // Their names hold a version, so the copy in the browser's cache is good.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  // Just after a release, a cache in between may still hold the last one's page, whose script is
  // gone. With this the install fails, and is tried again, instead of keeping that page.
  const page = manifestEntries.find(({ url }) => url === 'index.html');
  const hash = createHash('sha256').update(readFileSync(path.join(webDir, page.url)));
  page.integrity = `sha256-${hash.digest('base64')}`;

  await build({
    absWorkingDir: ROOT,
    entryPoints: ['service-worker/main.ts'],
    outfile: path.join(webDir, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      SHELL_FILES: JSON.stringify(manifestEntries),
      'process.env.NODE_ENV': '"production"',
    },
  });
}

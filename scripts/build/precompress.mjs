import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { inProject } from '../lib/project.mjs';
import { filesUnder } from '../lib/files.mjs';

const COMPRESSIBLE = /\.(html|css|m?js|json|webmanifest|svg|ico|ttf|otf|wasm)$/;
const CACHE = inProject('.cache/compressed');

/** Browsers ask for brotli only over HTTPS and on localhost, so gzip is there too. */
const COMPRESSORS = {
  br: promisify(brotliCompress),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

async function writeSiblings(file) {
  const bytes = await readFile(file);
  const hash = createHash('sha256').update(bytes).digest('hex');
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    const sibling = `${file}.${extension}`;
    // Brotli's best level takes seconds a megabyte, and fonts seldom change.
    const cached = path.join(CACHE, `${hash}.${extension}`);
    if (!existsSync(cached)) {
      await writeFile(sibling, await compress(bytes));
      await rename(sibling, cached);
    }
    await copyFile(cached, sibling);
  }
}

/** Puts name.br and name.gz beside each file that gains from it. */
export async function precompress(folder) {
  await mkdir(CACHE, { recursive: true });
  const files = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(writeSiblings));
}

import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { inProject } from '../lib/project.mjs';
import { orExit, runExpo } from '../lib/run.mjs';
import { precompress } from './precompress.mjs';
import { buildServiceWorker } from './serviceWorker.mjs';

async function drawIcons(webDir) {
  const folder = path.join(webDir, 'icons');
  mkdirSync(folder);
  const icon = (size) => sharp(inProject('assets/icon.png')).resize(size).png({ palette: true });
  await icon(192).toFile(path.join(folder, 'icon-192.png'));
  await icon(512).toFile(path.join(folder, 'icon-512.png'));
  // A launcher may crop a maskable icon to its middle 80%.
  const margin = 51;
  await icon(512 - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, extendWith: 'copy' })
    .toFile(path.join(folder, 'maskable-512.png'));
}

export default async function buildWeb(webDir, { quick }) {
  await orExit(runExpo(['export', '--platform', 'web', '--output-dir', webDir]));
  rmSync(path.join(webDir, 'metadata.json'), { force: true });
  await drawIcons(webDir);
  await buildServiceWorker(webDir);
  if (!quick) await precompress(webDir);
}

import { cpSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { inProject, readJson } from '../lib/project.mjs';
import { orExit, runExpo } from '../lib/run.mjs';
import { precompress } from './precompress.mjs';
import { buildServiceWorker } from './serviceWorker.mjs';

const PDFJS_PARTS = [
  ...['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs', 'LICENSE'],
  ...['wasm', 'standard_fonts', 'cmaps', 'iccs'],
];

/** The reader loads pdf.js from here when it needs it, so it is no part of the app's bundle. */
function copyPdfjs(webDir) {
  const source = inProject('node_modules/pdfjs-dist');
  const { version } = readJson(path.join(source, 'package.json'));
  for (const part of PDFJS_PARTS) {
    const destination = path.join(webDir, 'pdfjs', version, path.basename(part));
    cpSync(path.join(source, part), destination, { recursive: true });
  }
}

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
  copyPdfjs(webDir);
  await drawIcons(webDir);
  await buildServiceWorker(webDir);
  if (!quick) await precompress(webDir);
}

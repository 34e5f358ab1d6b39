import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { catalogReplySchema } from '@/domain/catalog/schema';

import { name, version } from '../../package.json';
import { writeFiles } from '../../server/api/__tests__/dataFolder';
import { send } from '../../server/api/__tests__/testServer';
import { npmCommand } from './support/npm';
import { PROJECT_DIR, makeScratchFolder, startDurus } from './support/processes';

const SQLITE = 'node_modules/better-sqlite3';

function npm(cwd: string, ...args: string[]): string {
  return execFileSync(...npmCommand(...args), { cwd, encoding: 'utf8', stdio: 'pipe' });
}

/**
 * Installs the tarball as a user would, but for one step. Compiling SQLite takes minutes where its
 * binary cannot be fetched, so the same version is installed and given this checkout's binary.
 */
function installTarball(folder: string) {
  npm(PROJECT_DIR, 'pack', '--ignore-scripts', '--pack-destination', folder);
  const sqlite = JSON.parse(readFileSync(path.join(PROJECT_DIR, SQLITE, 'package.json'), 'utf8'));
  const overrides = { [sqlite.name]: sqlite.version };
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify({ overrides }));
  const flags = ['--ignore-scripts', '--prefer-offline', '--no-audit', '--no-fund'];
  npm(folder, 'install', `./${name}-${version}.tgz`, ...flags);
  const binary = path.join(SQLITE, 'build/Release/better_sqlite3.node');
  cpSync(path.join(PROJECT_DIR, binary), path.join(folder, binary));
}

test('the packed tarball, installed in an empty folder', async (t) => {
  const root = makeScratchFolder();
  const folder = path.join(root, 'مجلد فارغ');
  let stopServer: (() => unknown) | undefined;
  t.after(async () => {
    await stopServer?.();
    rmSync(root, { recursive: true, force: true });
  });
  mkdirSync(folder);
  installTarball(folder);
  const script = path.join(folder, 'node_modules', name, 'dist/server/durus.js');
  const { origin, stop } = await startDurus([], { script, cwd: folder });
  stopServer = stop;

  const readCatalog = async () => catalogReplySchema.parse((await send(origin, '/catalog')).json());
  async function fetchFile(target: string) {
    const { status, body } = await send(origin, target);
    assert.equal(status, 200, target);
    return body;
  }
  const sample = await readCatalog();

  await t.test('serves the sample, with all of its media', async () => {
    assert.deepEqual([sample.sample, sample.tracks.length], [true, 3]);
    for (const { audioUrl, sizeBytes } of sample.lessons) {
      assert.equal((await fetchFile(audioUrl)).length, sizeBytes);
    }
    for (const book of sample.books) {
      const lastPage = `${book.pagesUrl}/${book.pages}.webp`;
      for (const file of [book.pdfUrl, book.coverUrl, book.textUrl, lastPage])
        await fetchFile(file);
    }
    for (const { videoUrl } of sample.videos) await fetchFile(videoUrl);
  });

  await t.test('serves the app, with every file that its service worker lists', async () => {
    assert.match(`${await fetchFile('/lesson/any')}`, /<script src="\/_expo\//);
    const listed = [...`${await fetchFile('/sw.js')}`.matchAll(/url:"([^"]+)"/g)].map((m) => m[1]);
    // npm leaves out some folders by name, and the fonts lie under one called node_modules.
    assert.ok(listed.some((file) => file.endsWith('.ttf') && file.startsWith('assets/')));
    for (const file of listed) await fetchFile(`/${file}`);
  });

  await t.test('publishes a lesson and a book, which replace the sample at once', async () => {
    const [lesson] = sample.lessons.toSorted((a, b) => a.sizeBytes - b.sizeBytes);
    const [book] = sample.books.toSorted((a, b) => a.pages - b.pages);
    writeFiles(path.join(folder, 'lessons'), {
      'tracks/1 العقيدة/01 المقدمة.mp3': await fetchFile(lesson.audioUrl),
      'books/المتن.pdf': await fetchFile(book.pdfUrl),
    });
    npm(folder, 'exec', '--no', '--', 'durus', 'publish', 'lessons', '--no-ocr');

    const published = await readCatalog();
    const titles = [...published.lessons, ...published.books].map(({ title }) => title);
    assert.deepEqual([published.sample, titles], [false, ['المقدمة', 'المتن']]);
    await fetchFile(published.lessons[0].audioUrl);
    assert.equal(JSON.parse(`${await fetchFile(published.books[0].outlineUrl)}`).v, 1);
  });
});

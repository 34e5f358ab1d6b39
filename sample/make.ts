// Rebuilds sample/catalog from sample/text: npx tsx sample/make.ts
// Besides the publisher's programs it needs espeak-ng, qpdf and chromium on the PATH.
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from '../e2e/support/browser';
import { publish } from '../server/publish/publish';
import { forgetEarlierVersions } from './parts/history';
import { layOutBook, layOutTranscript } from './parts/layout';
import { GREEN } from './parts/look';
import { recordLesson } from './parts/speech';
import { filmClip, printBook, type Studio } from './parts/studio';
import { readHeadings, TEXT_FOLDER, type Heading } from './parts/texts';

const CATALOG = join(__dirname, 'catalog');
/** A rebuild converts no recording again, and makes every other file anew. */
const KEPT = /(catalog|media|catalog\.db|\.mp[34])$/;
const LONG_LESSON = { title: 'كيف تدرس درسًا', seconds: 600 };
const TRANSCRIBED = [LONG_LESSON.title, 'الورد اليومي', 'السند والمتن'];
const LIBRARY = ['1-first-month.md', '2-questions.md'];
const INKS = [GREEN, '#1f3d5c', '#642a2a'];
const TRANSCRIPT_INK = '#4a4033';
// The sample names no person: these say what really spoke and wrote it.
const SECTION_INFO = 'الشارح: صوت آلي\n';
const BOOK_INFO = 'المؤلف: نموذج ذكاء اصطناعي\nالطبعة: نسخة للتجربة\n';

const numbered = (index: number, { title }: Heading) => `${index + 1} ${title}`;

function folderAt(...parts: string[]): string {
  const folder = join(...parts);
  mkdirSync(folder, { recursive: true });
  return folder;
}

async function makeBook(
  studio: Studio,
  textFile: string,
  ink: string,
  folder: string,
  prefix = '',
) {
  const [book] = readHeadings(join('books', textFile));
  const stem = join(folder, `${prefix}${book.title}`);
  await printBook(studio, { title: book.title, ink, leaves: layOutBook(book) }, `${stem}.pdf`);
  writeFileSync(`${stem}.info.txt`, BOOK_INFO);
}

async function makeLesson(studio: Studio, lesson: Heading, stem: string) {
  const { title, paragraphs } = lesson;
  await recordLesson(
    paragraphs,
    stem,
    title === LONG_LESSON.title ? LONG_LESSON.seconds : undefined,
  );
  if (!TRANSCRIBED.includes(title)) return;
  await printBook(
    studio,
    { title, ink: TRANSCRIPT_INK, leaves: layOutTranscript(lesson) },
    `${stem}.pdf`,
  );
}

async function makeSource(studio: Studio, source: string) {
  for (const [t, track] of readHeadings('tracks.md').entries()) {
    const trackFolder = folderAt(source, 'tracks', numbered(t, track));
    writeFileSync(join(trackFolder, 'description.txt'), track.paragraphs.join('\n'));
    for (const [s, section] of track.children.entries()) {
      const folder = folderAt(trackFolder, numbered(s, section));
      writeFileSync(join(folder, 'info.txt'), SECTION_INFO);
      if (t === 0 && s === 0) await makeBook(studio, 'course-text.md', GREEN, folder);
      for (const [l, lesson] of section.children.entries()) {
        await makeLesson(studio, lesson, join(folder, numbered(l, lesson)));
      }
    }
  }
  for (const [index, textFile] of LIBRARY.entries()) {
    await makeBook(studio, textFile, INKS[index + 1], folderAt(source, 'books'), `${index + 1} `);
  }
  for (const [index, clip] of readHeadings('clips.md').entries()) {
    await filmClip(
      studio,
      clip,
      INKS[index],
      join(folderAt(source, 'videos'), `${numbered(index, clip)}.mp4`),
    );
  }
  cpSync(join(TEXT_FOLDER, 'glossary.csv'), join(source, 'glossary.csv'));
}

async function main() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const scratch = mkdtempSync(join(tmpdir(), 'durus-sample-'));
  try {
    const folder = join(scratch, 'source');
    const dataDir = join(scratch, 'data');
    await makeSource({ page: await browser.newPage(), scratch }, folder);
    // Published over the last one, whose ids learners' records hang on.
    cpSync(CATALOG, dataDir, { recursive: true, filter: (file) => KEPT.test(file) });
    await publish({ folder, dataDir, sample: true, purge: true, output: { line: console.log } });
    forgetEarlierVersions(dataDir);

    rmSync(CATALOG, { recursive: true, force: true });
    for (const name of ['catalog.db', 'media']) {
      cpSync(join(dataDir, name), join(CATALOG, name), { recursive: true });
    }
  } finally {
    await browser.close();
    rmSync(scratch, { recursive: true, force: true });
  }
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});

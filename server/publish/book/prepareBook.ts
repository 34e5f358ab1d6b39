import { createReadStream, existsSync } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { LimitFunction } from 'p-limit';

import { missingPages, moveFolderWhole, saveJson, writeWhole } from './files';
import { inspectPdf } from './inspectPdf';
import { canReadArabic, recognisePages } from './ocr';
import { readOutline } from './outline';
import { drawCover, drawPages } from './pictures';
import { RECIPE } from './recipe';
import { readRecord, saveRecord } from './record';
import { toRuns, type PageRun } from './render';
import { collectText } from './text';

export interface BookJob {
  file: string;
  contentHash: string;
  mediaDir: string;
  cacheDir: string;
  ocr: boolean;
  /** One slot a core. `prepareBook` takes slots itself, so it must not be called from inside one. */
  limit: LimitFunction;
  /** Counts pages to draw and pages to read by OCR; not called when there are none. */
  onProgress?: (done: number, total: number) => void;
}

export interface PreparedBook {
  pages: number;
  sizeBytes: number;
  pdfUrl: string;
  coverUrl: string;
  pagesUrl: string;
  outlineUrl: string;
  textUrl: string;
  lacksOcr: boolean;
}

interface Batch {
  run: PageRun;
  work: (run: PageRun) => Promise<void>;
}

const PAGES_DRAWN_AT_ONCE = 6;
const PAGES_RECOGNISED_AT_ONCE = 2;

/** After a failure it starts nothing more, and waits for what is running so that its work is kept. */
async function runBatches(batches: Batch[], { limit, onProgress }: BookJob): Promise<void> {
  const size = ({ first, last }: PageRun) => last - first + 1;
  const total = batches.reduce((sum, { run }) => sum + size(run), 0);
  const failures: unknown[] = [];
  let done = 0;
  if (total > 0) onProgress?.(done, total);

  const attempt = async ({ run, work }: Batch) => {
    if (failures.length > 0) return;
    try {
      await work(run);
      done += size(run);
      onProgress?.(done, total);
    } catch (error) {
      failures.push(error);
    }
  };
  await Promise.all(batches.map((batch) => limit(attempt, batch)));
  if (failures.length > 0) throw failures[0];
}

async function prepare(job: BookJob): Promise<PreparedBook> {
  const { file, contentHash, limit } = job;
  const mediaDir = resolve(job.mediaDir);
  const cache = resolve(job.cacheDir, contentHash, RECIPE);
  const inMedia = (name: string) => join(mediaDir, name);
  const stem = contentHash.slice(0, 24);
  const names = {
    pdf: `${stem}.pdf`,
    cover: `${stem}-cover-${RECIPE}.webp`,
    pages: `${stem}-pages-${RECIPE}`,
  };
  const pdf = inMedia(names.pdf);
  const pagesFolder = inMedia(names.pages);
  const ocrFolder = join(cache, 'ocr');

  const earlier = await readRecord(cache);
  const { pages } = earlier ?? (await limit(inspectPdf, file));
  await mkdir(mediaDir, { recursive: true });
  // Streamed and not copied, so that it does not inherit permissions that keep a web server out.
  if (!existsSync(pdf)) await limit(() => writeWhole(pdf, createReadStream(file)));

  // Pages gather in the cache, and their folder appears among the media only when it is complete.
  const drawnInto = existsSync(pagesFolder) ? pagesFolder : join(cache, 'pages');
  const undrawn = await missingPages(drawnInto, 'webp', pages);

  let outline = earlier?.outline;
  let aspects: number[] = [];
  if (!outline || !existsSync(inMedia(outline)) || undrawn.length > 0) {
    const content = await limit(readOutline, pdf, pages);
    aspects = content.aspects;
    outline = await saveJson(mediaDir, 'outline', content);
  }

  const keptText = earlier && existsSync(inMedia(earlier.text)) ? earlier : undefined;
  const wantsOcr = job.ocr && !keptText?.ocr;
  const unread = wantsOcr ? await missingPages(ocrFolder, 'txt', pages) : [];
  const getsOcr = wantsOcr && (unread.length === 0 || (await limit(canReadArabic)));

  const draw = (run: PageRun) => drawPages(pdf, run, aspects, drawnInto);
  const recognise = (run: PageRun) => recognisePages(pdf, run, ocrFolder);
  await runBatches(
    [
      ...toRuns(undrawn, PAGES_DRAWN_AT_ONCE).map((run) => ({ run, work: draw })),
      ...toRuns(getsOcr ? unread : [], PAGES_RECOGNISED_AT_ONCE).map((run) => ({
        run,
        work: recognise,
      })),
    ],
    job,
  );

  if (drawnInto !== pagesFolder) await moveFolderWhole(drawnInto, pagesFolder);
  if (!existsSync(inMedia(names.cover))) await limit(drawCover, pagesFolder, inMedia(names.cover));

  const saveText = async () => {
    const content = await collectText(pdf, pages, ocrFolder);
    return { text: await saveJson(mediaDir, 'text', content), ocr: content.ocr };
  };
  const { text, ocr } = keptText && !getsOcr ? keptText : await limit(saveText);
  if (outline !== earlier?.outline || text !== earlier.text) {
    await mkdir(cache, { recursive: true });
    await saveRecord(cache, { v: 1, pages, outline, text, ocr });
  }

  return {
    pages,
    sizeBytes: (await stat(pdf)).size,
    pdfUrl: `/media/${names.pdf}`,
    coverUrl: `/media/${names.cover}`,
    pagesUrl: `/media/${names.pages}`,
    outlineUrl: `/media/${outline}`,
    textUrl: `/media/${text}`,
    lacksOcr: !ocr,
  };
}

const underWay = new Map<string, Promise<PreparedBook>>();

/** Makes whichever of a book's media files are missing. Copies of one PDF share the work. */
export function prepareBook(job: BookJob): Promise<PreparedBook> {
  const key = resolve(job.cacheDir, job.contentHash);
  const prepared = underWay.get(key) ?? prepare(job).finally(() => underWay.delete(key));
  underWay.set(key, prepared);
  return prepared;
}

import { createReadStream, createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import type { LimitFunction } from 'p-limit';
import { z } from 'zod';

import * as files from '@/domain/reading/bookFiles';

import { CHANGED_MEANWHILE } from '../pipeline/stage';
import { hashFile } from '../workspace/hashFile';
import type { Workspace } from '../workspace/workspace';
import { isHeavy, isWholeWebp, nameFromHash, readWholeJson, saveJson, sizeOf } from './mediaFiles';
import { readOutline } from './outline';
import { drawCover, drawPage } from './pictures/pictures';
import type { PreparedBook } from './preparedBook';
import { saveReading, type ReadingFiles } from './reading';
import { RECIPE } from './recipe';
import { studyPage, type PageStudy } from './studyPage';
import { readLayer } from './words/layer';
import { canReadArabic } from './words/tesseract';

export interface BookJob {
  file: string;
  contentHash: string;
  pages: number;
  ocr: boolean;
  /** What an earlier publish made of this PDF, by any recipe. */
  earlier?: Partial<ReadingFiles>;
  workspace: Workspace;
  /** One slot a core. `prepareBook` takes slots itself, so it must not be called from inside one. */
  limit: LimitFunction;
  /** Takes the share of the pages that is done. */
  advance?: (share: number) => void;
}

/** Not checked field by field: a record's name holds the recipe, which changes with its shape. */
const studySchema = z.custom<PageStudy>(Boolean);

/** After a failure it starts nothing more, and waits for what is running so that its work is kept. */
async function forEachPage({ pages, limit, advance }: BookJob, work: (page: number) => unknown) {
  const failures: unknown[] = [];
  let done = 0;
  const attempt = async (page: number) => {
    if (failures.length > 0) return;
    try {
      await work(page);
      advance?.(++done / pages);
    } catch (error) {
      failures.push(error);
    }
  };
  await Promise.all(Array.from({ length: pages }, (_, index) => limit(attempt, index + 1)));
  if (failures.length > 0) throw failures[0];
}

async function copyPdf({ file, contentHash, workspace }: BookJob, target: string) {
  if (sizeOf(target) > 0 && (await hashFile(target)) === contentHash) return;
  const draft = workspace.draftPath('pdf');
  // Streamed and not copied, so that it does not inherit permissions that keep a web server out.
  await pipeline(createReadStream(file), createWriteStream(draft));
  if ((await hashFile(draft)) !== contentHash) throw new Error(CHANGED_MEANWHILE);
  await workspace.moveIntoPlace(draft, target);
}

/** The earlier text, layout and boxes, if this recipe made them and they are all whole. */
async function wholeReading({ earlier = {}, pages, workspace }: BookJob) {
  const { textUrl, secondTextUrl, layoutUrl, boxesUrl } = earlier;
  if (!textUrl || !layoutUrl || !boxesUrl?.endsWith(`-${RECIPE}`)) return undefined;
  const boxes = Array.from({ length: pages }, (_, index) => files.boxesPath(boxesUrl, index + 1));
  for (const url of new Set([textUrl, layoutUrl, secondTextUrl ?? [], boxes].flat())) {
    if ((await readWholeJson(workspace.pathOf(url))) === undefined) return undefined;
  }
  return { textUrl, ...(secondTextUrl && { secondTextUrl }), layoutUrl, boxesUrl };
}

/** The earlier text, if OCR helped to make it and it is whole. */
async function earlierOcrText({ earlier, workspace }: BookJob): Promise<string | undefined> {
  const text = earlier?.textUrl && (await readWholeJson(workspace.pathOf(earlier.textUrl)));
  return files.bookTextSchema.safeParse(text).data?.ocr ? earlier?.textUrl : undefined;
}

/** Makes whichever of a book's media files are missing, cut short or of an older recipe. */
export async function prepareBook(job: BookJob): Promise<PreparedBook> {
  const { contentHash, pages, workspace, limit } = job;
  const stem = `/media/${nameFromHash(contentHash)}`;
  const urls = {
    pdfUrl: `${stem}.pdf`,
    coverUrl: `${stem}-cover-${RECIPE}.webp`,
    pagesUrl: `${stem}-pages-${RECIPE}`,
  };
  const pdf = workspace.pathOf(urls.pdfUrl);
  const cover = workspace.pathOf(urls.coverUrl);
  const pictureOf = (page: number) => workspace.pathOf(files.pagePicturePath(urls, page));
  const lightOf = (page: number) => workspace.pathOf(files.lightPicturePath(urls, page));
  const recordOf = (page: number) => workspace.recordPath(contentHash, `pages-${RECIPE}/${page}`);
  const hasLightPicture = (page: number) => isHeavy(sizeOf(pictureOf(page)));

  await limit(copyPdf, job, pdf);
  const outline = await limit(readOutline, pdf, pages);
  const whole = await wholeReading(job);
  const ocr = job.ocr && !whole?.secondTextUrl && (await limit(canReadArabic));
  const kept = ocr ? undefined : whole;

  async function draw(page: number) {
    const lacksLight = hasLightPicture(page) && !(await isWholeWebp(lightOf(page)));
    if (!lacksLight && (await isWholeWebp(pictureOf(page)))) return;
    const { picture, light } = await drawPage(pdf, page, outline.aspects[page - 1]!);
    if (light) await workspace.writeWhole(lightOf(page), light);
    await workspace.writeWhole(pictureOf(page), picture);
  }

  async function studyOf(page: number): Promise<PageStudy> {
    const earlier = await workspace.readRecord(recordOf(page), studySchema);
    if (earlier && (earlier.ocr || !ocr)) return earlier;
    const study = await studyPage(await readFile(pictureOf(page)), await readLayer(pdf, page), ocr);
    await workspace.writeRecord(recordOf(page), study);
    return study;
  }

  await forEachPage(job, async (page) => {
    await draw(page);
    if (!kept) await studyOf(page);
  });
  if (!(await isWholeWebp(cover))) {
    await workspace.writeWhole(cover, await drawCover(await readFile(pictureOf(1))));
  }

  const studied = { pdf, aspects: outline.aspects, studyOf, hasLightPicture };
  const reading = kept ?? (await limit(saveReading, workspace, studied));
  // Without OCR now, what it read for an earlier publish is better than nothing.
  const ocrText = reading.secondTextUrl ? reading.textUrl : await earlierOcrText(job);
  const outlineUrl = await saveJson(workspace, 'outline', outline);
  const book = { pages, ...urls, outlineUrl, ...reading, textUrl: ocrText ?? reading.textUrl };
  const sizes = files.bookFilePaths(book).map((url) => sizeOf(workspace.pathOf(url)));
  return {
    ...book,
    sizeBytes: sizeOf(pdf),
    downloadBytes: sizes.reduce((sum, size) => sum + size),
    lacksOcr: !ocrText,
  };
}

import { pathToFileURL } from 'node:url';

import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { BookOutline } from '@/domain/reading/bookFiles';

import { runTool } from '../runTool';
import { DamagedPdfError } from './inspectPdf';

type Entry = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];
type Chapter = BookOutline['chapters'][number];

const PAGE_SHAPE = /^Page +\d+ size: +(\S+) x (\S+) pts.*\s+Page +\d+ rot: +(\d+)/gm;

function tidy(text: string): string {
  return text
    .replace(/[\uFB50-\uFDF9\uFE70-\uFEFC]+/g, (forms) => forms.normalize('NFKC'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Undefined for a web link, or for a page that is no longer in the book. */
async function pageOf(pdf: PDFDocumentProxy, { dest }: Entry): Promise<number | undefined> {
  try {
    const target = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest)?.[0];
    const index = typeof target === 'number' ? target : await pdf.getPageIndex(target);
    return index >= 0 && index < pdf.numPages ? index + 1 : undefined;
  } catch {
    return undefined;
  }
}

async function toChapters(
  pdf: PDFDocumentProxy,
  entries: Entry[],
  depth: number,
): Promise<Chapter[]> {
  const branches: { page: number; chapters: Chapter[] }[] = [];
  for (const entry of entries) {
    const title = tidy(entry.title);
    const children = await toChapters(pdf, entry.items, title ? depth + 1 : depth);
    // A heading that only groups others opens where the first of them does.
    const page = (await pageOf(pdf, entry)) ?? children[0]?.page;
    if (page === undefined) continue;
    branches.push({ page, chapters: title ? [{ title, page, depth }, ...children] : children });
  }
  return branches.sort((a, b) => a.page - b.page).flatMap((branch) => branch.chapters);
}

/** From poppler, because pdf.js takes time that grows with the square of a scan's pages. */
async function readAspects(file: string, pages: number): Promise<number[]> {
  const { stdout } = await runTool('pdfinfo', ['-f', '1', '-l', `${pages}`, file]);
  const shapes = [...stdout.toString().matchAll(PAGE_SHAPE)].slice(-pages);
  const aspects = shapes.map(([, width, height, rotation]) => {
    const upright = Number(width) / Number(height);
    return Number((Number(rotation) % 180 === 0 ? upright : 1 / upright).toPrecision(4));
  });
  if (aspects.length < pages || !aspects.every((aspect) => aspect > 0 && aspect < Infinity)) {
    throw new DamagedPdfError('some of its pages are missing or have no size');
  }
  return aspects;
}

async function readLabels(pdf: PDFDocumentProxy): Promise<string[] | null> {
  const labels = (await pdf.getPageLabels())?.map(tidy);
  const addsNothing = labels?.every((label, index) => label === '' || label === `${index + 1}`);
  return labels && !addsNothing ? labels : null;
}

/** Read by pdf.js, since poppler's programs do not give page labels. */
export async function readOutline(file: string, pages: number): Promise<BookOutline> {
  const aspects = await readAspects(file, pages);
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loading = getDocument({
    url: pathToFileURL(file),
    disableAutoFetch: true,
    disableStream: true,
    rangeChunkSize: 4096,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages !== pages) throw new Error('its list of pages is broken');
    return {
      v: 1,
      chapters: await toChapters(pdf, (await pdf.getOutline()) ?? [], 0),
      labels: await readLabels(pdf),
      aspects,
    };
  } catch (error) {
    throw new DamagedPdfError(error instanceof Error ? error.message : String(error));
  } finally {
    await loading.destroy();
  }
}

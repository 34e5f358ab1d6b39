import { pathToFileURL } from 'node:url';

import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { BookOutline } from '@/domain/reading/bookFiles';

import { DamagedPdfError } from './inspectPdf';

type Entry = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];
type Chapter = BookOutline['chapters'][number];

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

async function readAspects(pdf: PDFDocumentProxy): Promise<number[]> {
  const aspects: number[] = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    const { width, height } = (await pdf.getPage(page)).getViewport({ scale: 1 });
    aspects.push(Number((width / height).toPrecision(4)));
  }
  return aspects;
}

async function readLabels(pdf: PDFDocumentProxy): Promise<string[] | null> {
  const labels = (await pdf.getPageLabels())?.map(tidy);
  const addsNothing = labels?.every((label, index) => label === '' || label === `${index + 1}`);
  return labels && !addsNothing ? labels : null;
}

/** Read by pdf.js, as the browser will read it; poppler's programs do not give page labels. */
export async function readOutline(file: string): Promise<BookOutline> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loading = getDocument({
    url: pathToFileURL(file),
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise;
    return {
      v: 1,
      chapters: await toChapters(pdf, (await pdf.getOutline()) ?? [], 0),
      labels: await readLabels(pdf),
      aspects: await readAspects(pdf),
    };
  } catch (error) {
    throw new DamagedPdfError(error instanceof Error ? error.message : String(error));
  } finally {
    await loading.destroy();
  }
}

import type * as Pdfjs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

import type { Book } from '@/domain/catalog/schema';
import { OPENING_BYTES, rangeBytesFor } from '@/domain/reading/pdfFetching';
import type { ReadRange } from '@/domain/reading/rangeQueue';

import type { PdfFault, PdfFile } from '../types';
import { pdfReads } from './pdfReads';

const HOME = `/pdfjs/${version}`;
/** No range from the server is larger than 32 KB. */
const STALLED_MS = 30_000;
const LOCAL_RANGE_BYTES = 1_048_576;
/** A file on the device up to this size is read into memory once it is open, for quick jumps. */
const HELD_WHOLE_BYTES = 64_000_000;

let failedImports = 0;
/** Files that went wrong, whose ranges in the browser's cache are not to be trusted. */
const suspect = new Set<string>();

async function importPdfjs(): Promise<typeof Pdfjs> {
  try {
    // A browser remembers a failed import by its address.
    return await import(/* @metro-ignore */ `${HOME}/pdf.min.mjs#${failedImports}`);
  } catch (error) {
    failedImports += 1;
    throw error;
  }
}

function rangeReader(uri: string, signal: AbortSignal): ReadRange {
  const cache = suspect.has(uri) ? 'reload' : 'default';
  return async (begin, end) => {
    const headers = { range: `bytes=${begin}-${end - 1}` };
    const response = await fetch(uri, { headers, signal, cache });
    // Anything else would be the whole file, or an error page.
    if (response.status !== 206) throw new Error(`A range was answered with ${response.status}.`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (bytes.length !== end - begin) throw new Error('The file is cut short.');
    return bytes;
  };
}

interface Listeners {
  onOpen(document: Pdfjs.PDFDocumentProxy): void;
  onFault(fault: PdfFault): void;
}

/** Opens a PDF by ranges. The function that it returns closes it, as a fault does. */
export function openDocument(book: Book, file: PdfFile, { onOpen, onFault }: Listeners) {
  const closing = new AbortController();
  const { signal } = closing;
  const stop = (fault: PdfFault) => {
    if (signal.aborted) return;
    closing.abort();
    if (fault === 'failed') suspect.add(file.uri);
    onFault(fault);
  };
  const fail = () => stop('failed');

  async function open() {
    if (!file.local) await pdfReads.clear();
    signal.throwIfAborted();
    // Our own worker, since pdf.js gives up on workers for good once one has failed to load.
    const port = new Worker(`${HOME}/pdf.worker.min.mjs`, { type: 'module' });
    port.onerror = fail;
    signal.onabort = () => port.terminate();
    const pdfjs = await importPdfjs();
    signal.throwIfAborted();

    const read = rangeReader(file.uri, signal);
    const readInTime: ReadRange = (begin, end) => {
      const stalled = setTimeout(fail, STALLED_MS);
      return read(begin, end).finally(() => clearTimeout(stalled));
    };
    let allowance = file.local ? Infinity : OPENING_BYTES;
    const range = new pdfjs.PDFDataRangeTransport(book.sizeBytes, null);
    range.requestDataRange = (begin, end) => {
      allowance -= end - begin;
      if (allowance < 0) return stop('too-large');
      const reading = file.local ? read(begin, end) : pdfReads.read(readInTime, begin, end);
      reading.then((bytes) => range.onDataRange(begin, bytes)).catch(fail);
    };
    const heldWhole = file.local && book.sizeBytes <= HELD_WHOLE_BYTES;
    const task = pdfjs.getDocument({
      range,
      worker: pdfjs.PDFWorker.create({ port }),
      rangeChunkSize: file.local ? LOCAL_RANGE_BYTES : rangeBytesFor(book),
      disableAutoFetch: !heldWhole,
      disableStream: true,
      isEvalSupported: false,
      // Making a bitmap in the worker doubles a scanned page's time. Other browsers need it, for
      // their own JPEG decoder and their smaller limit on a canvas.
      isOffscreenCanvasSupported: !('chrome' in globalThis),
      verbosity: pdfjs.VerbosityLevel.ERRORS,
      wasmUrl: `${HOME}/wasm/`,
      iccUrl: `${HOME}/iccs/`,
      cMapUrl: `${HOME}/cmaps/`,
      standardFontDataUrl: `${HOME}/standard_fonts/`,
    });
    // The task takes the book's fonts out of the page, for which it needs its worker.
    signal.onabort = () => void Promise.allSettled([task.destroy()]).then(() => port.terminate());
    const document = await task.promise;
    allowance = Infinity;
    if (signal.aborted) return;
    onOpen(document);
    // With every page looked up, a jump needs one exchange with the worker and not two.
    for (let page = 1; heldWhole && page <= document.numPages && !signal.aborted; page++) {
      await document.getPage(page).catch(() => undefined);
    }
  }

  open().catch(fail);
  return () => closing.abort();
}

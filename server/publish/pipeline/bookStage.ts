import { rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import type { PreparedBook } from '../book';
import { RECIPE } from '../book/recipe';
import { hashFile } from '../workspace/hashFile';
import { mediaNamesIn } from '../workspace/workspace';
import { CHANGED_MEANWHILE, type Stage, type StageContext } from './stage';

const COST_OF_A_PAGE = { picture: 0.2, ocr: 1 };

const recordSchema = z.object({ pages: z.int(), lacksOcr: z.boolean() });

/** Loaded only for a folder that has PDFs: its libraries take longer than an unchanged publish. */
const loadBooks = () => import('../book');

export function bookStage(
  { ocr }: { ocr: boolean },
  { workspace, hashes, limit }: StageContext,
): Stage<PreparedBook> {
  const { mediaDir, cacheDir } = workspace;

  /** What was drawn from a file that changed meanwhile must not stay under its old hash. */
  async function checkCopy({ pdfUrl, coverUrl, pagesUrl }: PreparedBook, contentHash: string) {
    const made = mediaNamesIn({ pdfUrl, coverUrl, pagesUrl }).map((it) => path.join(mediaDir, it));
    if ((await hashFile(path.join(mediaDir, path.basename(pdfUrl)))) === contentHash) return;
    for (const target of [...made, path.join(cacheDir, contentHash)]) {
      await rm(target, { recursive: true, force: true });
    }
    throw new Error(CHANGED_MEANWHILE);
  }

  return {
    async inspect(source) {
      const { inspectPdf, prepareBook } = await loadBooks();
      const { file } = source;
      const contentHash = hashes.of(source);
      const record = workspace.recordPath(contentHash, `pdf-${RECIPE}`);
      const earlier = await workspace.readRecord(record, recordSchema);
      const { pages } = earlier ?? (await inspectPdf(file));
      const pictureCost = earlier ? 0 : COST_OF_A_PAGE.picture;
      const ocrCost = ocr && (earlier?.lacksOcr ?? true) ? COST_OF_A_PAGE.ocr : 0;
      return {
        cost: pages * (pictureCost + ocrCost),
        async run(advance) {
          const onProgress = (done: number, total: number) => advance(done / total);
          const job = { file, contentHash, mediaDir, cacheDir, ocr, limit, onProgress };
          const book = await prepareBook(job);
          const { lacksOcr } = book;
          if (!earlier) await checkCopy(book, contentHash);
          if (earlier?.lacksOcr !== lacksOcr)
            await workspace.writeRecord(record, { pages, lacksOcr });
          return book;
        },
      };
    },
  };
}

import { z } from 'zod';

import { weightOf } from '../book/mediaFiles';
import { preparedBookSchema, type PreparedBook } from '../book/preparedBook';
import { RECIPE } from '../book/recipe';
import type { Job, Stage, StageContext } from './stage';

const COST_OF_A_PAGE = { picture: 0.6, ocr: 2 };

const recordSchema = z.object({ book: preparedBookSchema, weight: z.int() });

/** Loaded only when a PDF needs work: its libraries take longer than an unchanged publish. */
const loadBooks = () => import('../book');

export function bookStage(
  { ocr }: { ocr: boolean },
  { workspace, hashes, published, limit }: StageContext,
): Stage<PreparedBook> {
  return {
    async inspect(source) {
      const { file } = source;
      const contentHash = hashes.of(source);
      const recordPath = workspace.recordPath(contentHash, `book-${RECIPE}`);
      const record = await workspace.readRecord(recordPath, recordSchema);
      const needsOcr = ocr && !record?.book.secondTextUrl;
      const untouched = () =>
        record && weightOf(workspace, record.book) === record.weight ? record.book : undefined;

      async function plan(): Promise<Job<PreparedBook>> {
        const { inspectPdf, prepareBook, refuseHoles } = await loadBooks();
        const inCatalog = preparedBookSchema.partial().safeParse(published.of('book', contentHash));
        const earlier = record?.book ?? inCatalog.data;
        const pages = earlier?.pages ?? (await inspectPdf(file)).pages;
        if (!earlier) await refuseHoles(file);
        return {
          cost: pages * (COST_OF_A_PAGE.picture + (needsOcr ? COST_OF_A_PAGE.ocr : 0)),
          async run(advance) {
            const job = { file, contentHash, pages, ocr, earlier, workspace, limit, advance };
            // Parsed for the order of its fields, which must be the same as in its record.
            const book = preparedBookSchema.parse(await prepareBook(job));
            await workspace.writeRecord(recordPath, { book, weight: weightOf(workspace, book) });
            return book;
          },
        };
      }

      if (needsOcr || !untouched()) return plan();
      // Another publish may clear the media before this one has the lock.
      return { cost: 0, run: async () => untouched() ?? (await plan()).run(() => {}) };
    },
  };
}

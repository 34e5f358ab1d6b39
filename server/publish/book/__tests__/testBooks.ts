import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

import pLimit, { type LimitFunction } from 'p-limit';

import {
  bookBoxesSchema,
  bookLayoutSchema,
  bookOutlineSchema,
  bookTextSchema,
  boxesPath,
} from '@/domain/reading/bookFiles';

import { bookStage } from '../../pipeline/bookStage';
import { hashFile } from '../../workspace/hashFile';
import { Workspace } from '../../workspace/workspace';

const root = mkdtempSync(join(tmpdir(), 'كتب '));
after(() => rmSync(root, { recursive: true, force: true }));

export const newFolder = () => mkdtempSync(join(root, 'test-'));

export function saveFile(content: string | Buffer): string {
  const file = join(newFolder(), `-كتاب 'الأول'.pdf`);
  writeFileSync(file, content);
  return file;
}

const limit = pLimit(2);

interface Options {
  ocr?: boolean;
  /** The catalog's fields for this PDF. */
  published?: object;
  limit?: LimitFunction;
  advance?: (share: number) => void;
}

/** Takes a PDF through the book stage into the data folder `data`, and reads back what was made. */
export async function prepare(file: string, options: Options = {}, data = newFolder()) {
  const contentHash = await hashFile(file);
  const workspace = new Workspace(data);
  const context = {
    workspace,
    hashes: { of: () => contentHash },
    published: { of: () => options.published },
    limit: options.limit ?? limit,
  };
  const job = await bookStage({ ocr: options.ocr ?? false }, context as never).inspect({
    file,
  } as never);
  const book = await workspace.exclusively(() => job.run(options.advance ?? (() => {})));
  const json = (url: string) => JSON.parse(readFileSync(join(data, url), 'utf8'));
  return {
    book,
    data,
    cache: join(workspace.cacheDir, contentHash),
    outline: bookOutlineSchema.parse(json(book.outlineUrl)),
    text: bookTextSchema.parse(json(book.textUrl)),
    layout: bookLayoutSchema.parse(json(book.layoutUrl)),
    boxes: (page: number) =>
      bookBoxesSchema
        .parse(json(boxesPath(book.boxesUrl, page)))
        .pages.find((boxes) => boxes.page === page),
    picture: (page: number) => readFileSync(join(data, book.pagesUrl, `${page}.webp`)),
  };
}

export { pagesSaying, pdfOf, scanOf, streamOf } from '../../../testing/pdfOf';

import type { Findings } from '../findings';
import { fileNameOf } from '../names/fileName';
import { nameKey } from '../names/nameKey';
import { describedBook, Descriptions } from './descriptions';
import type { EarlierPublish } from './earlierPublish';
import type { Entry } from './listFolder';
import type { SourceBook } from './source';

/** Gives the books of one folder their authors and editions, from the .info.txt files beside them. */
export async function describeBooks(
  books: SourceBook[],
  infos: Entry[],
  { earlier, findings }: { earlier: EarlierPublish; findings: Findings },
): Promise<void> {
  const named = new Map(books.map((it) => [nameKey({ name: fileNameOf(it.name) }), it]));
  for (const info of infos) {
    const book = named.get(nameKey({ name: describedBook(info) ?? '' }));
    if (!book) findings.skipped.push({ file: info.shown, cause: 'no PDF beside it has its name' });
    else
      Object.assign(book, await new Descriptions(findings).ofBook(info, earlier.at('book', book)));
  }
}

import type { Mark } from '../bookmarks/mark';
import type { Book } from '../catalog/schema';
import type { MediaService } from '../downloads/mediaService';
import { bookToRead } from '../downloads/rules';
import type { Foundation } from '../foundation';
import { bookLayoutSchema, bookOutlineSchema, pagePicturePath } from '../reading/bookFiles';
import { excerptWindows } from '../reading/excerpt';
import { USUAL_ASPECT } from '../reading/leaves';
import { PrintedPages } from '../reading/printedPages';
import { ReadingIn } from '../reading/readingIn';

export type BookCopyDeps = Pick<Foundation, 'records' | 'catalog' | 'connection'> & {
  media: Pick<MediaService, 'readJson'>;
};

export type BookCopy = Awaited<ReturnType<typeof loadCopy>>;

/** What an export needs to know of the books that these marks lie in, by book id. */
export async function loadBookCopies(deps: BookCopyDeps, marks: readonly Mark[]) {
  const copies = new Map<string | null, BookCopy>();
  for (const id of new Set(marks.map(({ bookId }) => bookId))) {
    const book = deps.catalog.current?.book(id ?? '');
    if (book) copies.set(id, await loadCopy(deps, book));
  }
  return copies;
}

/** Without its files, as when offline, a book's pages go by the file's numbers. */
async function loadCopy({ records, connection, media }: BookCopyDeps, published: Book) {
  const download = records.downloads.find(published.id);
  const book = bookToRead(published, download, connection.state.get().online);
  const read = async (path?: string) => path && media.readJson(path).catch(() => undefined);
  const files = await Promise.all([read(book.outlineUrl), read(book.layoutUrl)]);
  const outline = bookOutlineSchema.safeParse(files[0]).data;
  const layout = bookLayoutSchema.safeParse(files[1]).data;
  const state = records.reading.find(book.id);
  const printed = new PrintedPages(book.pages, {
    labels: outline?.labels,
    published: layout?.printedOffset,
    learners: state && new ReadingIn(state, published, book).printedOffset,
  });
  return {
    printedOn: ({ page }: Mark) => (page && printed.known ? printed.printedOn(page) : undefined),
    linesOf: ({ page, area }: Mark) =>
      page !== null && area
        ? {
            path: pagePicturePath(book, page),
            aspect: outline?.aspects[page - 1] ?? USUAL_ASPECT,
            windows: excerptWindows(area, layout?.pages[page - 1]),
            marked: area,
          }
        : undefined,
  };
}

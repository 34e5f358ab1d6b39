import type { Book, Lesson } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { Unsubscribe } from '../observable';
import { afterJump, afterTurn, pageWithin, type JumpReason } from './place';
import type { ReadingState } from './record';

const READ_AFTER_MS = 2000;

type Deps = Pick<
  Foundation,
  'records' | 'storage' | 'catalog' | 'activity' | 'clock' | 'lifecycle'
>;

/** Keeps the learner's place in each book, and the pages read. */
export class ReadingService {
  constructor(private readonly deps: Deps) {}

  /** Undefined for a book that was never opened. */
  resumePage(book: Book): number | undefined {
    const stored = this.deps.records.reading.find(book.id);
    return stored && pageWithin(book, stored.lastPage);
  }

  /** Makes it the book to continue. Its place stays as it is, unless a link names a page. */
  open(book: Book, linkedPage?: number): Promise<boolean> {
    if (linkedPage === undefined) return this.change(book.id, () => ({}));
    const from = this.resumePage(book);
    return from ? this.jump(book, from, linkedPage, 'revise') : this.turnTo(book, linkedPage);
  }

  turnTo(book: Book, page: number): Promise<boolean> {
    return this.change(book.id, (state) => afterTurn(state, pageWithin(book, page)));
  }

  jump(book: Book, from: number, to: number, reason: JumpReason): Promise<boolean> {
    return this.change(book.id, (state) => afterJump(state, from, pageWithin(book, to), reason));
  }

  dismissReturn(book: Book): Promise<boolean> {
    return this.change(book.id, () => ({ returnTo: undefined }));
  }

  /** Says which printed page `page` is, or forgets it. */
  setPrintedPage(book: Book, page: number, printed: number | undefined): Promise<boolean> {
    const printedOffset = printed === undefined ? undefined : printed - page;
    return this.change(book.id, () => ({ printedOffset }));
  }

  /** Call while a page is on screen. It counts after 2 s on end with the app in front. */
  watchPage(bookId: string, page: number, { inForeground = true } = {}): Unsubscribe {
    const { clock, lifecycle, storage } = this.deps;
    let stopTimer: Unsubscribe | undefined;
    const restart = (visible: boolean) => {
      stopTimer?.();
      if (visible) stopTimer = clock.after(READ_AFTER_MS, () => this.countPage(bookId, page));
    };
    const stop = () => {
      stopTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
    const subscriptions = [
      lifecycle.onChange((state) => restart(state === 'foreground')),
      storage.erasing.subscribe(stop),
    ];
    restart(inForeground);
    return stop;
  }

  /** A lesson's transcript and its section's volumes, with the one used last in front. */
  textsFor(lesson: Lesson): Book[] {
    const { catalog, records } = this.deps;
    const texts = catalog.state.get().catalog?.textsOf(lesson) ?? [];
    const usedAt = (book: Book) => records.reading.find(book.id)?.updatedAt ?? '';
    const [first, ...rest] = texts;
    if (!first) return [];
    const last = rest.reduce((best, book) => (usedAt(book) > usedAt(best) ? book : best), first);
    return [last, ...texts.filter((book) => book !== last)];
  }

  private countPage(bookId: string, page: number): void {
    this.deps.activity.addPage(bookId, page);
    void this.change(bookId, ({ pagesRead }) => ({
      pagesRead: [...new Set([...pagesRead, page])],
    }));
  }

  private change(bookId: string, change: (state: ReadingState) => Partial<ReadingState>) {
    const updatedAt = new Date(this.deps.clock.now()).toISOString();
    const unread = { bookId, lastPage: 1, pagesRead: [], updatedAt };
    return this.deps.records.reading.update(bookId, (state = unread) => ({
      ...state,
      ...change(state),
      updatedAt,
    }));
  }
}

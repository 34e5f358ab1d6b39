import { formatDate } from '@/core/format/time';
import { strings } from '@/core/strings';

import type { OutgoingDocument } from '../backup/documents';
import { titlesOf } from '../bookmarks/anchor';
import type { BookmarkService } from '../bookmarks/bookmarkService';
import { markOf, type Mark } from '../bookmarks/mark';
import type { MediaService, MediaSource } from '../downloads/mediaService';
import type { Foundation } from '../foundation';
import { marksIn, rearrangeByPage, type NotebookGroup } from './arrange';
import { loadBookCopies, type BookCopy } from './bookCopies';
import { bookletTitle, type BookletOrder, type BookletPress } from './booklet';
import { entryOf, type Entry } from './entry';
import { markMessage, notebookDocument } from './text';

const words = strings.bookmarks;
const PICTURES_AT_A_TIME = 4;

type Deps = Foundation & {
  bookmarks: BookmarkService;
  media: Pick<MediaService, 'readJson' | 'fetchPicture'>;
  bookletPress: BookletPress;
};
type Copies = Map<string | null, BookCopy>;

/** Makes texts and booklets of the learner's marks. */
export class NotebookService {
  private pictures = new Map<string, MediaSource | undefined>();

  constructor(private readonly deps: Deps) {
    deps.storage.erasing.subscribe(() => this.clearBooklet());
  }

  async text(groups: readonly NotebookGroup[]): Promise<OutgoingDocument> {
    const copies = await loadBookCopies(this.deps, marksIn(groups));
    return notebookDocument(groups, (mark) => this.entryOf(mark, copies));
  }

  async message(mark: Mark): Promise<string> {
    return markMessage(this.entryOf(mark, await loadBookCopies(this.deps, [mark])));
  }

  /** Call `clearBooklet` when the learner is done with it. */
  async printBooklet(chosen: readonly NotebookGroup[], order: BookletOrder) {
    const { bookmarks, catalog, clock, bookletPress } = this.deps;
    const marks = marksIn(chosen);
    const copies = await loadBookCopies(this.deps, marks);
    const linesOf = (mark: Mark) => copies.get(mark.bookId)?.linesOf(mark);
    const pictures = await this.fetchPictures(marks.flatMap((mark) => linesOf(mark)?.path ?? []));
    const { title, byline } = bookletTitle(chosen, catalog.current);
    const groups =
      order === 'page' ? rearrangeByPage(chosen, bookmarks.index.get(), catalog.current) : chosen;

    const chapters = groups.map((group) => {
      const teacher = !byline && group.teacher && words.teacher(group.teacher);
      const entries = group.marks.map((mark) => {
        const [entry, lines] = [this.entryOf(mark, copies), linesOf(mark)];
        const source = group.id === mark.lessonId ? entry.titles.book : entry.titles.lesson;
        return {
          ...entry,
          source,
          lines: lines && { ...lines, uri: pictures.get(lines.path)?.uri },
        };
      });
      return {
        title: group.title,
        caption: [group.section, teacher].filter(Boolean).join(' · '),
        entries,
      };
    });
    const caption = words.booklet.caption(marks.length, formatDate(new Date(clock.now())));
    const pdf = await bookletPress.print({ title, byline, caption, chapters });
    return { pdf, lacksPictures: [...pictures.values()].includes(undefined) };
  }

  clearBooklet(): void {
    this.deps.bookletPress.clear();
    for (const picture of this.pictures.values()) picture?.release();
    this.pictures = new Map();
  }

  private async fetchPictures(paths: string[]) {
    this.clearBooklet();
    const { pictures } = this;
    const waiting = [...new Set(paths)];
    const fetchInTurn = async () => {
      for (let path; (path = waiting.pop());) {
        pictures.set(path, await this.deps.media.fetchPicture(path).catch(() => undefined));
      }
    };
    await Promise.all(Array.from({ length: PICTURES_AT_A_TIME }, fetchInTurn));
    return pictures;
  }

  private entryOf(mark: Mark, copies: Copies): Entry {
    const { records, catalog, serverUrl } = this.deps;
    const published = markOf(records.bookmarks.find(mark.id) ?? mark, catalog.current);
    const label = copies.get(mark.bookId)?.printedOn(mark);
    const titles = titlesOf(mark, catalog.current, mark.titles);
    return entryOf({ ...published, titles }, label, serverUrl);
  }
}

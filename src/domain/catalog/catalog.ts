import { groupBy } from '@/core/groupBy';

import type { Book, Lesson, Section, Track, Video } from './schema';

export interface CatalogItems {
  tracks: Map<string, Track>;
  sections: Map<string, Section>;
  lessons: Map<string, Lesson>;
  books: Map<string, Book>;
  videos: Map<string, Video>;
}

export interface LessonInTrack {
  lesson: Lesson;
  section: Section;
  track: Track;
  /** Its number in the section, from 1, out of `count`. */
  number: number;
  count: number;
}

const inOrder = <T extends { order: number }>(items: Iterable<T>) =>
  [...items].sort((a, b) => a.order - b.order);

/** The catalog at one moment, arranged for looking things up. Its lists keep their identity. */
export class Catalog {
  readonly tracks: readonly Track[];
  readonly books: readonly Book[];
  readonly videos: readonly Video[];
  private readonly sectionsByTrack: Map<string, Section[]>;
  private readonly lessonsBySection: Map<string, Lesson[]>;
  private readonly volumesBySection: Map<string | undefined, Book[]>;
  private readonly transcriptsByLesson: Map<string | undefined, Book[]>;
  private readonly lessonsByTrack: Map<string, Lesson[]>;

  constructor(
    readonly items: CatalogItems,
    readonly isSample: boolean,
  ) {
    this.tracks = inOrder(items.tracks.values());
    this.books = inOrder(items.books.values());
    this.videos = inOrder(items.videos.values());
    this.sectionsByTrack = groupBy(inOrder(items.sections.values()), (s) => s.trackId);
    this.lessonsBySection = groupBy(inOrder(items.lessons.values()), (l) => l.sectionId);
    this.transcriptsByLesson = groupBy(this.books, (book) => book.lessonId);
    this.volumesBySection = groupBy(
      this.books.filter((book) => !book.lessonId),
      (b) => b.sectionId,
    );
    this.lessonsByTrack = new Map(
      this.tracks.map(({ id }) => [id, this.sectionsOf(id).flatMap((s) => this.lessonsOf(s.id))]),
    );
  }

  track(id: string): Track | undefined {
    return this.items.tracks.get(id);
  }

  section(id: string): Section | undefined {
    return this.items.sections.get(id);
  }

  lesson(id: string): Lesson | undefined {
    return this.items.lessons.get(id);
  }

  book(id: string): Book | undefined {
    return this.items.books.get(id);
  }

  video(id: string): Video | undefined {
    return this.items.videos.get(id);
  }

  sectionsOf(trackId: string): readonly Section[] {
    return this.sectionsByTrack.get(trackId) ?? NONE;
  }

  lessonsOf(sectionId: string): readonly Lesson[] {
    return this.lessonsBySection.get(sectionId) ?? NONE;
  }

  lessonsOfTrack(trackId: string): readonly Lesson[] {
    return this.lessonsByTrack.get(trackId) ?? NONE;
  }

  locate(lessonId: string): LessonInTrack | undefined {
    const lesson = this.lesson(lessonId);
    const section = lesson && this.section(lesson.sectionId);
    const track = section && this.track(section.trackId);
    if (!lesson || !section || !track) return undefined;
    const siblings = this.lessonsOf(section.id);
    return { lesson, section, track, number: siblings.indexOf(lesson) + 1, count: siblings.length };
  }

  /** The lesson after (1) or before (-1) this one in its track, across sections. */
  neighbourOf(lessonId: string, step: 1 | -1): Lesson | undefined {
    const located = this.locate(lessonId);
    if (!located) return undefined;
    const lessons = this.lessonsOfTrack(located.track.id);
    return lessons[lessons.indexOf(located.lesson) + step];
  }

  /** The text that a section explains, in the order of its volumes. */
  volumesOf(sectionId: string): readonly Book[] {
    return this.volumesBySection.get(sectionId) ?? NONE;
  }

  transcriptsOf(lessonId: string): readonly Book[] {
    return this.transcriptsByLesson.get(lessonId) ?? NONE;
  }

  /** The volumes of a lesson's section, then its own transcripts. */
  textsOf(lesson: Lesson): Book[] {
    return [...this.volumesOf(lesson.sectionId), ...this.transcriptsOf(lesson.id)];
  }

  isTextOf(lesson: Lesson, book: Pick<Book, 'id'>): boolean {
    return this.textsOf(lesson).some(({ id }) => id === book.id);
  }

  /** Those that a book is the text or the transcript of. */
  lessonsOfBook(book: Book): Lesson[] {
    const sectionId = this.lesson(book.lessonId ?? '')?.sectionId ?? book.sectionId ?? '';
    return this.lessonsOf(sectionId).filter((lesson) => this.isTextOf(lesson, book));
  }

  lessonsUsing(termId: string): Lesson[] {
    return this.tracks.flatMap(({ id }) =>
      this.lessonsOfTrack(id).filter((lesson) => lesson.termIds.includes(termId)),
    );
  }
}

const NONE: readonly never[] = [];

import { stat } from 'node:fs/promises';
import path from 'node:path';

import { groupBy } from '@/core/groupBy';
import type { Book, Lesson } from '@/domain/catalog/schema';

import { Findings } from '../findings';
import {
  lessonsOf,
  sectionsOf,
  type Source,
  type SourceBook,
  type SourceLesson,
  type SourceSection,
  type SourceTerm,
} from '../folder/source';
import type { StageContext } from '../pipeline/stage';
import { namedChapters } from './composeMap';
import { CourseText, type Volume } from './courseText';
import { followSection, type FollowedLesson } from './followSection';
import { enrichedOutline, pagesOfChapters } from './headings';
import { LessonFiles } from './lessonFiles';
import { SpokenTerms } from './spokenTerms';
import { storeMediaJson } from './store';
import { PagesSummary } from './summary';
import { typedPageFaults } from './typedPages';

/** What the rest of the publish has made of each file. */
export interface Converted {
  lesson(file: SourceLesson): Pick<Lesson, 'audioUrl' | 'durationSec'>;
  book(file: SourceBook): Omit<Volume, 'contentHash'>;
}

/** What following adds to the catalog's items. */
export interface Followed {
  lessons: Map<SourceLesson, Pick<Lesson, 'mapUrl' | 'wordsUrl' | 'pageRanges'>>;
  spokenTerms: Map<SourceLesson, SourceTerm[]>;
  /** Books whose poor outline has gained chapters. `ownOutlineUrl` keeps the PDF's own in media/. */
  books: Map<SourceBook, Pick<Book, 'outlineUrl' | 'downloadBytes'> & { ownOutlineUrl: string }>;
  summary: string[];
}

/** The part of a publish that ties lessons to their books: timed words, chapters and pages. */
export class Following {
  private readonly files: Map<SourceLesson, LessonFiles>;
  private readonly booksOf: Map<SourceLesson | SourceSection | undefined, SourceBook[]>;
  private readonly pageCounts = new Map<SourceBook, Promise<number>>();

  constructor(
    private readonly source: Source,
    private readonly context: StageContext,
  ) {
    this.files = new Map(lessonsOf(source).map((it) => [it, new LessonFiles(it, context)]));
    this.booksOf = groupBy(source.books, (book) => book.lesson ?? book.section);
  }

  /** After the recordings and books have been inspected. Writes nothing. */
  async inspect(findings: Findings): Promise<void> {
    const faulty = new Set(findings.problems.map(({ file }) => file));
    const checks = sectionsOf(this.source).flatMap((section) =>
      section.lessons.map((lesson) =>
        this.context.limit(async () => {
          if (faulty.has(lesson.shown)) return;
          const [files, found] = [this.files.get(lesson)!, new Findings()];
          await files.inspect(found);
          const books = this.booksOf.get(section) ?? this.booksOf.get(lesson) ?? [];
          if (!books.some(({ shown }) => faulty.has(shown))) {
            await this.checkTypedPages(lesson, books, found);
          }
          files.skipFaultyFiles(found, findings);
        }),
      ),
    );
    await Promise.all(checks);
  }

  async publish(converted: Converted): Promise<Followed> {
    const { workspace, hashes } = this.context;
    const result: Followed = {
      ...{ lessons: new Map(), spokenTerms: new Map(), books: new Map() },
      summary: [],
    };
    const terms = new SpokenTerms(this.source.terms, workspace);
    const summary = new PagesSummary();
    const textOf = (books: SourceBook[] = []) =>
      new CourseText(
        books.map((book) => ({ ...converted.book(book), contentHash: hashes.of(book) })),
        workspace,
      );

    for (const section of sectionsOf(this.source)) {
      const books = this.booksOf.get(section);
      const text = textOf(books);
      const lessons = [];
      for (const lesson of section.lessons) {
        const [files, audio] = [this.files.get(lesson)!, converted.lesson(lesson)];
        const pagedBy = books ? text : textOf(this.booksOf.get(lesson));
        const wordsUrl = await files.publish(audio);
        lessons.push({ files, audioUrl: audio.audioUrl, wordsUrl, pagedBy });
      }
      const followed = await followSection(lessons, text, workspace);
      for (const lesson of followed) {
        const { files, mapUrl, wordsUrl, pageRanges } = lesson;
        result.lessons.set(files.lesson, { mapUrl, wordsUrl, pageRanges });
        result.spokenTerms.set(files.lesson, await terms.in(files, wordsUrl));
        if (pageRanges || (wordsUrl && books)) summary.add(lesson);
      }
      for (const [at, book] of books?.entries() ?? []) {
        const gained = await this.enrich(text, text.volumes[at]!, followed);
        if (gained) result.books.set(book, gained);
      }
    }
    return { ...result, summary: summary.lines() };
  }

  private async checkTypedPages(lesson: SourceLesson, books: SourceBook[], findings: Findings) {
    const { typed } = this.files.get(lesson)!;
    const file = lesson.chapters?.shown;
    if (!file || !typed.some(({ page }) => page)) return;
    if (books.length === 0) {
      findings.notes.push({ file, cause: 'its pages are left out, since its section has no PDF' });
      return;
    }
    const pageCounts = await Promise.all(books.map((book) => this.countPages(book)));
    const faults = typedPageFaults(typed, pageCounts).slice(0, 10);
    findings.problems.push(...faults.map((cause) => ({ file, cause })));
  }

  private countPages(book: SourceBook): Promise<number> {
    const count = async () => {
      const { inspectPdf } = await import('../book/inspectPdf');
      return (await inspectPdf(book.file)).pages;
    };
    const pages = this.pageCounts.get(book) ?? count();
    this.pageCounts.set(book, pages);
    return pages;
  }

  private async enrich(text: CourseText, volume: Volume, lessons: FollowedLesson[]) {
    const { workspace } = this.context;
    const named = lessons
      .filter(({ files }) => namedChapters(files).length > 0)
      .flatMap(({ map, files }) => pagesOfChapters(map, files.typed))
      .filter(({ bookId }) => bookId === volume.id);
    const outline = named.length > 0 && enrichedOutline(await text.outlineOf(volume), named);
    if (!outline) return undefined;

    const outlineUrl = await storeMediaJson(workspace, outline);
    const sizeOf = async (url: string) => (await stat(path.join(workspace.dataDir, url))).size;
    const growth = (await sizeOf(outlineUrl)) - (await sizeOf(volume.outlineUrl));
    const downloadBytes = volume.downloadBytes && volume.downloadBytes + growth;
    return { outlineUrl, ownOutlineUrl: volume.outlineUrl, downloadBytes };
  }
}

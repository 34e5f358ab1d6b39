import { groupBy } from '@/core/groupBy';

import type { Findings } from '../findings';
import { nameKey } from '../names/nameKey';
import { titleOf } from '../names/parseName';
import { describeBooks } from './describeBooks';
import { describedBook, Descriptions, folderFileKind } from './descriptions';
import { withoutDuplicates } from './duplicates';
import type { EarlierPublish } from './earlierPublish';
import { isMeantAs } from './fileKinds';
import type { Entry, FolderEntry, FolderLister } from './listFolder';
import { asSideFile, attachSideFiles } from './sideFiles';
import type { AboutSection, SourceBook, SourceFile, SourceSection, SourceTrack } from './source';
import { titleFromTags } from './tags';
import { joinTitles, NOUNS, toSourceFile } from './titles';
import { checkTranscript, staysAVolume } from './transcripts';

/** What the folders between the track and this one hand down. */
interface Above {
  names: string[];
  /** The nearest section among them. */
  section?: SourceSection;
  about?: AboutSection;
}

function roleOf(file: Entry) {
  if (file.extension === 'pdf') return 'pdf';
  if (asSideFile(file)) return 'side';
  if (describedBook(file) !== undefined) return 'bookInfo';
  return folderFileKind(file) ? 'about' : 'other';
}

/** Reads `tracks/`: its tracks, their sections and lessons, and the PDFs that lie among them. */
export class TracksReader {
  readonly tracks: SourceTrack[] = [];
  readonly books: SourceBook[] = [];

  constructor(
    private readonly lister: FolderLister,
    private readonly findings: Findings,
    private readonly earlier: EarlierPublish,
  ) {}

  async read(tracksFolder: FolderEntry): Promise<void> {
    const { files, folders } = await this.lister.list(tracksFolder);
    for (const file of files) this.skip(file, 'it is in no track; put it in a folder in tracks/');
    for (const folder of folders) {
      const { shown, name } = folder;
      const title = titleOf(name, NOUNS.track);
      const track: SourceTrack = { shown, name, title, description: '', sections: [] };
      this.tracks.push(track);
      await this.readFolder(track, folder, { names: [] });
      if (track.sections.length === 0) {
        this.findings.notes.push({ file: shown, cause: 'this track has no lessons yet' });
      }
    }
  }

  private async readFolder(track: SourceTrack, folder: FolderEntry, above: Above): Promise<void> {
    const { findings, earlier } = this;
    const { files, folders } = await this.lister.list(folder);
    const byRole = groupBy(files, roleOf);
    const filesOf = (role: ReturnType<typeof roleOf>) => byRole.get(role) ?? [];
    const { names } = above;
    const title = joinTitles(names.map((name) => titleOf(name, NOUNS.section))) || track.title;
    const lessons = await this.readLessons(filesOf('other'), filesOf('side'));

    const isTrack = names.length === 0;
    const describing = isTrack
      ? await this.describeTrack(track, filesOf('about'), lessons)
      : filesOf('about');
    // A folder of parts is published as the sections below it. One with none has nothing to lose.
    const published =
      lessons.length > 0
        ? earlier.at('section', folder)
        : (earlier.sectionBelow(folder) ?? (earlier.at('track', track) && {}));
    const own = await new Descriptions(findings).ofSection(describing, published);
    const about = { ...above.about, ...own };

    let { section } = above;
    if (lessons.length > 0) {
      section = { shown: folder.shown, name: names.join('/'), title, lessons, ...about };
      track.sections.push(section);
    } else if (!isTrack && files.length + folders.length === 0) {
      this.skip(folder, 'an empty folder');
    }
    const books = await this.readBooks(filesOf('pdf'), section, section?.title ?? title);
    await describeBooks(books, filesOf('bookInfo'), { earlier, findings });
    this.books.push(...books);
    for (const inner of folders) {
      // A track gathers the series of many teachers, so it hands down no name.
      const next = { names: [...names, inner.name], section, about: isTrack ? undefined : about };
      await this.readFolder(track, inner, next);
    }
  }

  private async readLessons(files: Entry[], sideFiles: Entry[]): Promise<SourceFile[]> {
    const recordings: SourceFile[] = [];
    for (const file of files) {
      if (await isMeantAs('audio', file)) recordings.push(toSourceFile(file, NOUNS.lesson));
      else this.skip(file, 'not a recording or a PDF');
    }
    const { lessons, skipped } = await withoutDuplicates(recordings, this.earlier);
    await titleFromTags(lessons);
    const named = groupBy(lessons, nameKey);
    const lessonNamed = (name: string) => named.get(nameKey({ name }))?.[0];
    const unattached = attachSideFiles(
      sideFiles.flatMap((file) => asSideFile(file) ?? []),
      lessonNamed,
    );
    this.findings.skipped.push(...skipped, ...unattached);
    this.noteRepeatedNames(lessons);
    return lessons;
  }

  private async readBooks(pdfs: Entry[], section: SourceSection | undefined, workTitle: string) {
    const { findings, earlier } = this;
    const lessons = groupBy(pdfs.length > 0 ? (section?.lessons ?? []) : [], nameKey);
    const books: SourceBook[] = [];
    for (const pdf of pdfs) {
      const book = toSourceFile(pdf, joinTitles([workTitle, NOUNS.volume]));
      const namesake = lessons.get(nameKey(pdf))?.[0];
      const lesson = namesake && !staysAVolume(book, namesake, earlier) ? namesake : undefined;
      if (lesson) await checkTranscript(book, lesson, { earlier, findings });
      books.push(lesson ? { ...book, title: lesson.title, lesson } : { ...book, section });
    }
    return books;
  }

  /** Takes the track's description, and gives the files that describe its own recordings. */
  private async describeTrack(track: SourceTrack, files: Entry[], lessons: SourceFile[]) {
    const description = files.find((file) => folderFileKind(file) === 'description');
    if (description) {
      const read = () => new Descriptions(this.findings).textOf(description);
      track.description = (await this.findings.attempt(description.shown, read)) ?? '';
    }
    const others = files.filter((file) => file !== description);
    if (lessons.length > 0) return others;
    for (const file of others) this.skip(file, "it belongs in a section's folder");
    return [];
  }

  private noteRepeatedNames(lessons: SourceFile[]): void {
    for (const [first, ...others] of groupBy(lessons, ({ name }) => name).values()) {
      for (const { shown } of others) {
        const cause = `has the same name as ${first?.shown}; both become lessons`;
        this.findings.notes.push({ file: shown, cause });
      }
    }
  }

  private skip({ shown }: Entry, cause: string): void {
    this.findings.skipped.push({ file: shown, cause });
  }
}

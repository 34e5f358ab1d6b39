import { groupBy } from '@/core/groupBy';
import { foldArabic } from '@/core/text/fold';

import type { Findings } from '../findings';
import { LIMITS } from '../limits';
import { parseName, titleOf } from '../names/parseName';
import { isMeantAs } from './fileKinds';
import type { Entry, FolderEntry, FolderLister } from './listFolder';
import { readTextFile } from './readTextFile';
import { asSideFile, attachSideFiles, type SideFile } from './sideFiles';
import type { SourceBook, SourceFile, SourceSection, SourceTrack } from './source';
import { joinTitles, NOUNS, toSourceFile } from './titles';

const DESCRIPTION = {
  maxBytes: LIMITS.descriptionBytes,
  howToSave: 'In Notepad, choose Save As and the encoding UTF-8.',
};

/** A name as it is compared, so that «1 مقدمة.pdf» finds «01 - مقدّمة.mp3». */
function nameKey({ name }: { name: string }): string {
  const { number, title } = parseName(name);
  return `${number}/${foldArabic(title)}`;
}

/** Reads `tracks/`: its tracks, their sections and lessons, and the PDFs that lie among them. */
export class TracksReader {
  readonly tracks: SourceTrack[] = [];
  readonly books: SourceBook[] = [];

  constructor(
    private readonly lister: FolderLister,
    private readonly findings: Findings,
  ) {}

  async read(tracksFolder: FolderEntry): Promise<void> {
    const { files, folders } = await this.lister.list(tracksFolder);
    for (const file of files) this.skip(file, 'it is in no track; put it in a folder in tracks/');
    for (const folder of folders) {
      const { shown, name } = folder;
      const title = titleOf(name, NOUNS.track);
      const track: SourceTrack = { shown, name, title, description: '', sections: [] };
      this.tracks.push(track);
      await this.readFolder(track, folder, []);
      if (track.sections.length === 0) {
        this.findings.notes.push({ file: shown, cause: 'this track has no lessons yet' });
      }
    }
  }

  /** `trail` names the folders from the track down; `above` is the nearest section among them. */
  private async readFolder(
    track: SourceTrack,
    folder: FolderEntry,
    trail: string[],
    above?: SourceSection,
  ): Promise<void> {
    const { files, folders } = await this.lister.list(folder);
    const title = joinTitles(trail.map((name) => titleOf(name, NOUNS.section))) || track.title;
    const lessons: SourceFile[] = [];
    const pdfs: Entry[] = [];
    const sideFiles: SideFile[] = [];
    for (const file of files) {
      const sideFile = asSideFile(file);
      if (file.extension === 'pdf') pdfs.push(file);
      else if (sideFile) sideFiles.push(sideFile);
      else if (trail.length === 0 && isDescription(file)) await this.describe(track, file);
      else if (isDescription(file)) this.skip(file, 'only a track has a description');
      else if (await isMeantAs('audio', file)) lessons.push(toSourceFile(file, NOUNS.lesson));
      else this.skip(file, 'not a recording or a PDF');
    }
    const named = groupBy(lessons, nameKey);
    const lessonNamed = (name: string) => named.get(nameKey({ name }))?.[0];
    this.findings.skipped.push(...attachSideFiles(sideFiles, lessonNamed));

    let section = above;
    if (lessons.length > 0) {
      section = { shown: folder.shown, name: trail.join('/'), title, lessons };
      track.sections.push(section);
      this.noteRepeatedNames(lessons);
    } else if (trail.length > 0 && files.length + folders.length === 0) {
      this.skip(folder, 'an empty folder');
    }
    this.addBooks(pdfs, section, section?.title ?? title);
    for (const inner of folders) {
      await this.readFolder(track, inner, [...trail, inner.name], section);
    }
  }

  private addBooks(pdfs: Entry[], section: SourceSection | undefined, workTitle: string): void {
    if (pdfs.length === 0) return;
    const lessons = groupBy(section?.lessons ?? [], nameKey);
    for (const pdf of pdfs) {
      const book = toSourceFile(pdf, joinTitles([workTitle, NOUNS.volume]));
      const lesson = lessons.get(nameKey(pdf))?.[0];
      this.books.push(lesson ? { ...book, title: lesson.title, lesson } : { ...book, section });
    }
  }

  private noteRepeatedNames(lessons: SourceFile[]): void {
    for (const [first, ...others] of groupBy(lessons, ({ name }) => name).values()) {
      for (const { shown } of others) {
        const cause = `has the same name as ${first?.shown}; both become lessons`;
        this.findings.notes.push({ file: shown, cause });
      }
    }
  }

  private async describe(track: SourceTrack, { file, shown }: Entry): Promise<void> {
    const text = await this.findings.attempt(shown, () => readTextFile(file, DESCRIPTION));
    track.description = text?.trim().normalize('NFC') ?? '';
  }

  private skip({ shown }: Entry, cause: string): void {
    this.findings.skipped.push({ file: shown, cause });
  }
}

function isDescription({ name, extension }: Entry): boolean {
  return extension === 'txt' && name.toLowerCase() === 'description';
}

/** What a publisher's folder holds, in order, before anything has an id. */
export interface Source {
  tracks: SourceTrack[];
  books: SourceBook[];
  videos: SourceFile[];
  terms: SourceTerm[];
}

export interface Placed {
  /** The path within the publisher's folder, as messages show it. */
  shown: string;
  /** Its name among its siblings, with its number and without an extension. */
  name: string;
  title: string;
}

export interface SourceFile extends Placed {
  /** The absolute path. */
  file: string;
}

export interface SourceTrack extends Placed {
  description: string;
  sections: SourceSection[];
}

export interface SourceLesson extends SourceFile {
  /** Its timed words: an .srt or .vtt file. */
  words?: SourceFile;
  /** Its .chapters.txt. */
  chapters?: SourceFile;
}

/** From a folder's info.txt, description.txt and cover. */
export interface AboutSection {
  teacher?: string;
  ongoing?: boolean;
  description?: string;
  cover?: SourceFile;
}

/** From a PDF's .info.txt. */
export interface AboutBook {
  author?: string;
  edition?: string;
}

export interface SourceSection extends Placed, AboutSection {
  lessons: SourceLesson[];
}

export interface SourceBook extends SourceFile, AboutBook {
  /** The lesson that this is a transcript of. */
  lesson?: SourceFile;
  /** The section that explains this text. */
  section?: SourceSection;
}

export interface SourceTerm {
  term: string;
  definition: string;
  lessons: SourceFile[];
}

export function sectionsOf({ tracks }: Pick<Source, 'tracks'>): SourceSection[] {
  return tracks.flatMap((track) => track.sections);
}

export function lessonsOf(source: Pick<Source, 'tracks'>): SourceLesson[] {
  return sectionsOf(source).flatMap((section) => section.lessons);
}

import { splitExtension } from '../names/parseName';
import type { Finding } from '../findings';
import type { Entry } from './listFolder';
import type { SourceLesson } from './source';

/** Timed words or typed chapters, with the name of the lesson that they are meant for. */
export interface SideFile {
  kind: 'words' | 'chapters';
  lessonName: string;
  entry: Entry;
}

// YouTube's downloaders add the language: «درس.ar.vtt», «درس.ar-orig.vtt».
const LANGUAGE = /\.ara?(?:[-_][a-z]+)?$/i;
const CHAPTERS = /\.chapters$/i;

export function asSideFile(entry: Entry): SideFile | undefined {
  const { name, extension } = entry;
  const without = (suffix: RegExp) => splitExtension(`${name.replace(suffix, '')}.txt`).stem;
  if (extension === 'srt' || extension === 'vtt') {
    return { kind: 'words', lessonName: without(LANGUAGE), entry };
  }
  if (extension === 'txt' && CHAPTERS.test(name)) {
    return { kind: 'chapters', lessonName: without(CHAPTERS), entry };
  }
  return undefined;
}

/** Gives each lesson one file of each kind, .srt before .vtt, and returns those left over. */
export function attachSideFiles(
  files: SideFile[],
  lessonNamed: (name: string) => SourceLesson | undefined,
): Finding[] {
  const leftOver: Finding[] = [];
  const byFormat = [...files].sort((a, b) => a.entry.extension.localeCompare(b.entry.extension));
  for (const { kind, lessonName, entry } of byFormat) {
    const { file, shown, name } = entry;
    const lesson = lessonNamed(lessonName);
    const taken = lesson?.[kind];
    if (!lesson) leftOver.push({ file: shown, cause: 'no recording beside it has its name' });
    else if (taken) leftOver.push({ file: shown, cause: `${taken.shown} is used instead` });
    else lesson[kind] = { file, shown, name, title: lesson.title };
  }
  return leftOver;
}

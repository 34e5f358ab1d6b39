import { titleOf } from '../names/parseName';
import type { Entry } from './listFolder';
import type { SourceFile } from './source';

/** What a name that is only a number is called. */
export const NOUNS = {
  track: 'المسار',
  section: 'القسم',
  lesson: 'الدرس',
  volume: 'الجزء',
  video: 'المقطع',
};

export function joinTitles(titles: string[]): string {
  return titles.join(' – ');
}

export function toSourceFile({ file, shown, name }: Entry, noun: string): SourceFile {
  return { file, shown, name, title: titleOf(name, noun) };
}

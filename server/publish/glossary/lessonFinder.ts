import { addTo } from '@/core/groupBy';
import { foldArabic } from '@/core/text/fold';

import type { SourceFile, SourceTrack } from '../folder/source';
import { NOUNS } from '../folder/titles';
import { parseName, splitExtension, titleOf } from '../names/parseName';
import { spaced, unescapeName, withoutBitrate } from '../names/readable';

const keyOf = (parts: string[]) =>
  parts.map((part) => foldArabic(spaced(withoutBitrate(part)))).join('/');

/** A name with its number in one spelling: «01 - مقدمة» and «1 مقدمة» are the same lesson. */
function numberedName(name: string): string {
  const { number, title } = parseName(name);
  return number ? `${number} ${title}` : title;
}

/**
 * Finds the lessons that a glossary cell names: by title (all that share it) or by file name
 * (also where a tag gave the title), either of them alone or after `section/`, `track/` or `track/section/`.
 */
export function createLessonFinder(tracks: SourceTrack[]): (name: string) => SourceFile[] {
  const index = new Map<string, SourceFile[]>();
  for (const track of tracks) {
    for (const section of track.sections) {
      const places = [[], [section.title], [track.title], [track.title, section.title]];
      for (const lesson of section.lessons) {
        const names = [lesson.title, titleOf(lesson.name, NOUNS.lesson), numberedName(lesson.name)];
        const keys = places.flatMap((place) => names.map((name) => keyOf([...place, name])));
        for (const key of new Set(keys)) addTo(index, key, lesson);
      }
    }
  }

  return (text) => {
    const parts = text.split('/').map((part) => unescapeName(part.trim()));
    const asFileNames = parts.map((part, at) =>
      at < parts.length - 1 ? parseName(part).title : numberedName(splitExtension(part).stem),
    );
    return index.get(keyOf(parts)) ?? index.get(keyOf(asFileNames)) ?? [];
  };
}

import { groupBy } from '@/core/groupBy';
import { foldArabic } from '@/core/text/fold';

import { fileNameOf } from '../names/fileName';
import { parseName, splitExtension, tidyName } from '../names/parseName';
import { hasArabic, spaced } from '../names/readable';
import type { SourceFile } from './source';

/** Undefined for a format that has no tags, or a damaged file, which its conversion reports. */
async function readTags({ file }: SourceFile, duration: boolean) {
  const { parseFile } = await import('music-metadata');
  return parseFile(file, { duration, skipCovers: true }).catch(() => undefined);
}

export async function secondsOf(recording: SourceFile): Promise<number | undefined> {
  return (await readTags(recording, true))?.format.duration;
}

/** Titles by their tags those whose names have no Arabic. A tag that siblings share is an album's. */
export async function titleFromTags(siblings: SourceFile[]): Promise<void> {
  const isUnnamed = ({ name }: SourceFile) => !hasArabic(fileNameOf(name));
  if (!siblings.some(isUnnamed)) return;
  const tagged: { recording: SourceFile; tag: string }[] = [];
  for (const recording of siblings) {
    const tag = tidyName((await readTags(recording, false))?.common.title ?? '');
    if (hasArabic(tag)) tagged.push({ recording, tag });
  }
  for (const [only, ...others] of groupBy(tagged, ({ tag }) => foldArabic(tag)).values()) {
    if (!only || others.length > 0 || !isUnnamed(only.recording)) continue;
    const { stem, extension } = splitExtension(only.tag);
    const text = /^(mp[34]|m4a|wav|wma)$/.test(extension) ? stem : only.tag;
    only.recording.title = spaced(parseName(text).title);
  }
}

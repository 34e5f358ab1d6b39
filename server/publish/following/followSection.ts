import { z } from 'zod';

import type { Lesson } from '@/domain/catalog/schema';
import { pageRangesOf, type LessonMap } from '@/domain/following/lessonMap';

import type { Workspace } from '../workspace/workspace';
import { alignLesson, visitSchema, type Visit } from './align/alignLesson';
import { believedVisits } from './align/believedVisits';
import { toSpeech } from './align/speech';
import { composeMap } from './composeMap';
import type { CourseText } from './courseText';
import type { LessonFiles } from './lessonFiles';
import { remembered, storeMediaJson } from './store';

/** Raise it with any change under align/, so that every lesson is aligned again. */
const ALIGNER_VERSION = 2;

export interface LessonToFollow {
  files: LessonFiles;
  audioUrl: string;
  wordsUrl?: string;
  /** What its typed pages count in: the section's text, or else its own transcript. */
  pagedBy: CourseText;
}

export interface FollowedLesson extends LessonToFollow, Pick<Lesson, 'mapUrl' | 'pageRanges'> {
  map: LessonMap;
  /** False where an earlier publish had done it, or there was nothing to align. */
  wasAligned: boolean;
}

async function visitsOf(
  { files, wordsUrl }: LessonToFollow,
  text: CourseText,
  workspace: Workspace,
) {
  let wasAligned = false;
  if (!wordsUrl || text.volumes.length === 0) return { visits: [], wasAligned };
  const inputs = [ALIGNER_VERSION, wordsUrl, text.volumes.map(({ boxesUrl }) => boxesUrl)];
  const record = { file: files.record('visits'), inputs, schema: z.array(visitSchema) };
  const visits = await remembered<Visit[]>(workspace, record, async () => {
    wasAligned = true;
    return alignLesson(await text.index(), toSpeech(await files.cuesAt(wordsUrl)));
  });
  return { visits, wasAligned };
}

/** Publishes the map of each of a section's lessons that has chapters or pages. */
export async function followSection(
  lessons: LessonToFollow[],
  text: CourseText,
  workspace: Workspace,
): Promise<FollowedLesson[]> {
  const aligned = [];
  for (const lesson of lessons) aligned.push(await visitsOf(lesson, text, workspace));
  const believed = believedVisits(aligned.map(({ visits }) => visits));

  const followed: FollowedLesson[] = [];
  for (const [at, lesson] of lessons.entries()) {
    const map = await composeMap(lesson.files, believed[at]!, lesson.pagedBy, lesson.audioUrl);
    const [hasPages, hasChapters] = [map.turns.length > 0, map.chapters.length > 0];
    followed.push({
      ...{ ...lesson, map, wasAligned: aligned[at]!.wasAligned },
      mapUrl: hasPages || hasChapters ? await storeMediaJson(workspace, map) : undefined,
      pageRanges: hasPages ? pageRangesOf(map.turns) : undefined,
    });
  }
  return followed;
}

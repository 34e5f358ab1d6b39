import { z } from 'zod';

import type { LessonChapter } from '@/domain/following/lessonMap';

import { inputOptions } from '../media/ffmpeg';
import { tidyName } from '../names/parseName';
import { runTool } from '../runTool';

const reportSchema = z.object({
  chapters: z.array(
    z.object({
      start_time: z.coerce.number(),
      tags: z.record(z.string(), z.string()).default({}),
    }),
  ),
});

/** The named chapters of an MP3, M4A, Ogg or Matroska file. */
export async function readEmbeddedChapters(file: string): Promise<LessonChapter[]> {
  const args = ['-v', 'error', '-show_chapters', '-of', 'json', ...inputOptions(file)];
  const { stdout } = await runTool('ffprobe', args);
  return reportSchema
    .parse(JSON.parse(stdout.toString()))
    .chapters.map(({ start_time, tags }) => ({
      second: Math.max(0, Math.round(start_time * 100) / 100),
      title: tidyName(tags.title ?? tags.TITLE ?? ''),
    }))
    .filter(({ title }) => title !== '')
    .sort((a, b) => a.second - b.second);
}

import {
  pageRangesOf,
  turnAt,
  type LessonChapter,
  type LessonMap,
  type ReadLine,
} from '@/domain/following/lessonMap';
import type { Box } from '@/domain/reading/bookFiles';

import type { Visit } from './align/alignLesson';
import type { CourseText } from './courseText';
import { headingsPassed } from './headings';
import type { LessonFiles } from './lessonFiles';
import { withTypedTurns, withVolumes } from './typedPages';

type Named = Pick<LessonFiles, 'typed' | 'embedded'>;

/** Typed titles, or else those in the recording. */
export function namedChapters({ typed, embedded }: Named): LessonChapter[] {
  const titled = typed.flatMap(({ second, title }) => (title ? { second, title } : []));
  return titled.length > 0 ? titled : embedded;
}

/** Of several at one second the last is kept, which in an outline is the innermost. */
function inOrder(chapters: LessonChapter[]): LessonChapter[] {
  return [...chapters]
    .sort((a, b) => a.second - b.second)
    .filter(({ second }, at, sorted) => second !== sorted[at + 1]?.second);
}

function rounded({ x, y, width, height }: Box): Box {
  const round = (fraction: number) => Math.round(fraction * 1000) / 1000;
  return { x: round(x), y: round(y), width: round(width), height: round(height) };
}

export async function composeMap(
  files: Named,
  visits: Visit[],
  text: CourseText,
  recording: string,
): Promise<LessonMap> {
  const inBook = <T extends { volume: number }>({ volume, ...rest }: T) => {
    const bookId = text.volumes[volume]?.id;
    return bookId ? { ...rest, bookId } : [];
  };
  const turns = withTypedTurns(
    visits.flatMap((visit) => visit.turns).flatMap(inBook),
    withVolumes(files.typed)
      .map(({ second, volume, page }) => ({ second, volume: volume - 1, page }))
      .flatMap(inBook),
  );
  const isOnItsPage = ({ second, bookId, page }: ReadLine) => {
    const turn = turnAt({ turns }, second);
    return turn?.bookId === bookId && turn.page === page;
  };
  const lines = visits
    .flatMap((visit) => visit.lines)
    .flatMap((line) => inBook({ ...line, box: rounded(line.box) }))
    .filter(isOnItsPage);

  const ranges = pageRangesOf(turns);
  const volumes = text.volumes.filter(({ id }) => ranges.some(({ bookId }) => bookId === id));
  const chapters = [...namedChapters(files)];
  for (const volume of chapters.length === 0 ? volumes : []) {
    chapters.push(...headingsPassed({ turns, lines }, volume.id, await text.headingsOf(volume)));
  }
  const books = Object.fromEntries(volumes.map(({ id, pdfUrl }) => [id, pdfUrl]));
  return { v: 1, turns, chapters: inOrder(chapters), lines, recording, books };
}

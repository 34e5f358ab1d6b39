import { block, counted } from '../output/report';
import type { FollowedLesson } from './followSection';

function pagesLine({ files, pagedBy, pageRanges = [] }: FollowedLesson): string {
  const { volumes } = pagedBy;
  const ranges = pageRanges.map(({ bookId, first, last }) => {
    const pages = first === last ? `page ${first}` : `pages ${first}–${last}`;
    const volume = volumes.findIndex(({ id }) => id === bookId) + 1;
    return volumes.length > 1 ? `volume ${volume}, ${pages}` : pages;
  });
  return `${files.lesson.shown}: ${ranges.join('; ') || 'no pages were found'}`;
}

/** `sought` are the lessons that have both timed words and a text, or typed pages. */
export function summaryLines(sought: FollowedLesson[]): string[] {
  const aligned = sought.filter(({ wasAligned }) => wasAligned).length;
  const heading = `Pages explained (${counted(aligned, 'lesson')} aligned in this publish):`;
  return block(heading, sought.map(pagesLine));
}

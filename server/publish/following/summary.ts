import { block, counted } from '../output/report';
import type { FollowedLesson } from './followSection';

/** What a publish prints of each lesson's pages. It keeps no lesson, and so no book's index. */
export class PagesSummary {
  private readonly lessons: string[] = [];
  private aligned = 0;

  add({ files, pagedBy: { volumes }, pageRanges = [], wasAligned }: FollowedLesson): void {
    const ranges = pageRanges.map(({ bookId, first, last }) => {
      const pages = first === last ? `page ${first}` : `pages ${first}–${last}`;
      const volume = volumes.findIndex(({ id }) => id === bookId) + 1;
      return volumes.length > 1 ? `volume ${volume}, ${pages}` : pages;
    });
    this.lessons.push(`${files.lesson.shown}: ${ranges.join('; ') || 'no pages were found'}`);
    this.aligned += Number(wasAligned);
  }

  lines(): string[] {
    const heading = `Pages explained (${counted(this.aligned, 'lesson')} aligned in this publish):`;
    return block(heading, this.lessons);
  }
}

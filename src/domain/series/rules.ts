import { isRecent, type Arrivals } from '../catalog/arrivals';
import type { Catalog } from '../catalog/catalog';
import type { Lesson, Section } from '../catalog/schema';
import type { LessonProgress } from '../progress/record';
import { currentLesson, lessonStatus, type ProgressLookup } from '../progress/rules';

/** Published since the learner was last here, and not yet begun. */
export function isNew(
  lessonId: string,
  arrivals: Arrivals,
  progress: ProgressLookup,
  now: number,
): boolean {
  return (
    isRecent(arrivals[lessonId], now) && lessonStatus(progress.get(lessonId)) === 'not-started'
  );
}

/** The series that are begun and either unfinished or ongoing, the one last touched first. */
export function seriesInProgress(
  catalog: Catalog,
  progress: ProgressLookup & { values(): LessonProgress[] },
): Section[] {
  const touchedAt = new Map<string, string>();
  for (const record of progress.values()) {
    const sectionId = catalog.lesson(record.lessonId)?.sectionId;
    if (!sectionId || lessonStatus(record) === 'not-started') continue;
    if (record.updatedAt > (touchedAt.get(sectionId) ?? ''))
      touchedAt.set(sectionId, record.updatedAt);
  }
  return [...touchedAt]
    .sort(([, a], [, b]) => Number(a < b) - Number(a > b))
    .flatMap(([id]) => catalog.section(id) ?? [])
    .filter(({ id, ongoing }) => ongoing || currentLesson(catalog.lessonsOf(id), progress));
}

/** What «أتممت ما قبله» marks for someone who joins a series at this lesson. */
export function unfinishedBefore(
  lesson: Lesson,
  lessons: readonly Lesson[],
  progress: ProgressLookup,
): Lesson[] {
  const before = lessons.slice(0, Math.max(0, lessons.indexOf(lesson)));
  return before.filter(({ id }) => !progress.get(id)?.completed);
}

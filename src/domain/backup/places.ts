import type { Catalog } from '../catalog/catalog';
import { currentVersion, versionAt } from '../catalog/versions';
import { furthestIn } from '../progress/place';
import type { LessonProgress } from '../progress/record';
import { hasStudiedSince } from '../progress/sittings';
import { joinReadings } from '../reading/joinReadings';
import { hasReadSince } from '../reading/recentStudy';
import type { ReadingState } from '../reading/record';
import type { BackupRule } from './backupRule';

// A backup's place wins, unless this device has really studied there since. Whoever sets up a new
// phone tries a lesson before they restore, and that glance is newer than all of their study.

const EVER = new Date(0).toISOString();

type StudiedSince<T> = (record: T, stamp: string) => boolean;

/** Nor does a glance in the backup displace study here, however old. */
function keepsPlace<T extends { updatedAt: string }>(own: T, other: T, studied: StudiedSince<T>) {
  return studied(own, other.updatedAt) || (studied(own, EVER) && !studied(other, EVER));
}

/** Whether a record of this device shows study since the last of the backup's was touched. */
export function hasMovedOn<T extends { updatedAt: string }>(
  own: T[],
  incoming: T[],
  studied: StudiedSince<T>,
): boolean {
  const stamp = latestOf(incoming)?.updatedAt ?? EVER;
  return own.some((record) => studied(record, stamp));
}

export const progressRule: BackupRule<LessonProgress> = {
  idOf: ({ lessonId }) => lessonId,
  restore: (incoming, { catalog }) =>
    incoming.map((other) => [
      other.lessonId,
      (own = other) =>
        keepsPlace(own, other, hasStudiedSince)
          ? joinProgress(own, other, catalog)
          : joinProgress(other, own, catalog),
    ]),
};

export const readingRule: BackupRule<ReadingState> = {
  idOf: ({ bookId }) => bookId,
  restore(incoming, { own: held, catalog }) {
    const join = (own: ReadingState, other: ReadingState) => {
      const [winner, loser] = keepsPlace(own, other, hasReadSince) ? [own, other] : [other, own];
      return joinReadings(winner, loser, catalog?.book(own.bookId));
    };
    const byId = new Map(incoming.map((other) => [other.bookId, other]));
    const own = held.get().values();
    // The book to continue is the one with the last stamp, so the backup's must pass any glance.
    const continued = hasMovedOn(own, incoming, hasReadSince) ? undefined : latestOf(incoming);
    const rivals = own.filter(({ bookId }) => bookId !== continued?.bookId);
    const rival = latestOf(rivals.map((state) => join(state, byId.get(state.bookId) ?? state)));
    return incoming.map((other) => [
      other.bookId,
      (current = other) => {
        const joined = join(current, other);
        if (other !== continued || !rival || rival.updatedAt <= joined.updatedAt) return joined;
        return { ...joined, updatedAt: new Date(Date.parse(rival.updatedAt) + 1).toISOString() };
      },
    ]);
  },
};

/** The winner's place, with whatever was finished or reached on either side. */
function joinProgress(winner: LessonProgress, other: LessonProgress, catalog?: Catalog) {
  const lesson = catalog?.lesson(winner.lessonId);
  const furthest = (side: LessonProgress) =>
    lesson?.earlier ? furthestIn(lesson, side, currentVersion(lesson)) : side.maxPositionSec;
  const finished = [winner, other].filter(({ completed }) => completed);
  return {
    ...winner,
    ...(furthest(other) > furthest(winner) && {
      maxPositionSec: other.maxPositionSec,
      maxVersion: other.maxVersion ?? (lesson && versionAt(lesson, other.updatedAt)),
    }),
    ...(finished.length > 0 && {
      completed: true,
      completedAt: finished.flatMap(({ completedAt }) => completedAt ?? []).sort()[0] ?? null,
      manual: finished.every(({ manual }) => manual),
    }),
  };
}

function latestOf<T extends { updatedAt: string }>(records: T[]): T | undefined {
  return records.reduce<T | undefined>(
    (latest, record) => (latest && latest.updatedAt >= record.updatedAt ? latest : record),
    undefined,
  );
}

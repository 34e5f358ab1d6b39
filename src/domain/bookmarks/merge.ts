import { joinNotes } from './note';
import { kindOf, type Bookmark } from './record';

/**
 * One bookmark out of two, at the place of `kept`. They are two marks at one place, or two copies
 * of one mark. `createdAt` stays, since it dates the place of a mark of 1.0.0.
 */
export function absorb(kept: Bookmark, other: Bookmark): Bookmark {
  const isCopy = idsOf(kept).includes(other.id);
  const isNewer = other.updatedAt > kept.updatedAt;
  const mergedIds = [...new Set([...idsOf(kept), ...idsOf(other)])].slice(1);
  return {
    ...kept,
    ...(isCopy ? kindFields(isNewer ? other : kept) : joinKinds(kept, other)),
    ...(isCopy && isNewer && endGainedSince(kept, other)),
    note: joinNotes(kept.note, other.note),
    mergedIds: mergedIds.length > 0 ? mergedIds : undefined,
    titles: { ...other.titles, ...kept.titles },
    updatedAt: isNewer ? other.updatedAt : kept.updatedAt,
  };
}

/** Its own id, then those of the marks that it has taken in. */
export function idsOf({ id, mergedIds = [] }: Bookmark): string[] {
  return [id, ...mergedIds];
}

const kindFields = ({ kind, answered }: Bookmark) => ({ kind, answered });

/** An open question outranks the rest, or it would drop out of the list of questions. */
function joinKinds(kept: Bookmark, other: Bookmark) {
  const rank = (mark: Bookmark) =>
    kindOf(mark) === 'question' && !mark.answered ? 2 : Number(kindOf(mark) !== 'benefit');
  return kindFields(rank(other) > rank(kept) ? other : kept);
}

function endGainedSince(kept: Bookmark, { lessonId, lessonVersion, endSec = 0 }: Bookmark) {
  const fits = kept.lessonId === lessonId && kept.lessonVersion === lessonVersion;
  return fits && kept.endSec === undefined && endSec > (kept.timeSec ?? Infinity) && { endSec };
}

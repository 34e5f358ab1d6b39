import type { Visit } from './alignLesson';

/**
 * In letters of the text read aloud. Any lesson may quote a verse or a hadith that the book has
 * too; only one that explains the book reads on from one to the next.
 */
const EVIDENCE = { certain: 900, likely: 450, possible: 150 };
const LETTERS_A_RESUMPTION = 30;
/** A short lesson cannot read much, but much of it can be reading. */
const SHORT_LESSON = { letters: 100, share: 0.2 };
/** A lesson may recall the end of the last one, or pass over a title page. */
const SLACK_PAGES = 2;

const evidenceOf = (visit: Visit) => visit.lettersRead + visit.resumptions * LETTERS_A_RESUMPTION;
const isCertain = (visit: Visit) => evidenceOf(visit) >= EVIDENCE.certain;
const isPossible = (visit: Visit) => evidenceOf(visit) >= EVIDENCE.possible;
const isLikely = (visit: Visit) =>
  evidenceOf(visit) >= EVIDENCE.likely ||
  (visit.lettersRead >= SHORT_LESSON.letters && visit.share >= SHORT_LESSON.share);

/** For each lesson, the last visit that passes `test` in the lessons before it. */
function nearestBefore(lessons: Visit[][], test: (visit: Visit) => boolean): (Visit | undefined)[] {
  let nearest: Visit | undefined;
  return lessons.map((visits) => {
    const before = nearest;
    nearest = visits.filter(test).at(-1) ?? nearest;
    return before;
  });
}

function neighboursOf(lessons: Visit[][], test: (visit: Visit) => boolean) {
  const backwards = lessons.map((visits) => [...visits].reverse()).reverse();
  const after = nearestBefore(backwards, test).reverse();
  return nearestBefore(lessons, test).map((before, at) => ({ before, after: after[at] }));
}

const liesFrom = ({ sheets }: Visit, sheet = -Infinity) => sheets[1] >= sheet - SLACK_PAGES;
const liesUpTo = ({ sheets }: Visit, sheet = Infinity) => sheets[0] <= sheet + SLACK_PAGES;

/**
 * The visits of a section's lessons, in their order, that are safe to publish. A likely one
 * stands unless that order speaks against it, and a possible one only where it goes on from the
 * lesson before: so never in an introduction.
 */
export function believedVisits(lessons: Visit[][]): Visit[][] {
  const certain = neighboursOf(lessons, isCertain);
  const likely = lessons.map((visits, at) => {
    const { before, after } = certain[at]!;
    const startsAgain = before && after && !liesFrom(after, before.sheets[0]);
    const isInOrder = (visit: Visit) =>
      startsAgain || (liesFrom(visit, before?.sheets[0]) && liesUpTo(visit, after?.sheets[1]));
    return visits.filter((visit) => isCertain(visit) || (isLikely(visit) && isInOrder(visit)));
  });

  const believed = neighboursOf(likely, () => true);
  return lessons.map((visits, at) => {
    const { before, after } = believed[at]!;
    if (likely[at]?.length || !before) return likely[at]!;
    const [, stopped] = before.sheets;
    const resumed = Math.max(after?.sheets[0] ?? 0, stopped);
    const goesOn = (visit: Visit) => liesFrom(visit, stopped) && liesUpTo(visit, resumed);
    return visits.filter((visit) => isPossible(visit) && goesOn(visit));
  });
}

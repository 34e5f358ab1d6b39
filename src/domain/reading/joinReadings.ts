import type { Book } from '../catalog/schema';
import { withVersions } from './readingIn';
import type { ReadingState } from './record';

/** The winner's place, with the pages read on either side. `latest` dates the records of 1.0.0. */
export function joinReadings(winner: ReadingState, other: ReadingState, latest?: Book) {
  const [kept, added] = [winner, other].map((state) =>
    latest ? withVersions(state, latest) : state,
  ) as [ReadingState, ReadingState];
  const own = kept.version ?? added.version ?? '';
  const byVersion: Record<string, number[]> = { ...kept.readElsewhere, [own]: kept.pagesRead };
  const addedByVersion = { ...added.readElsewhere, [added.version ?? own]: added.pagesRead };
  for (const [version, pages] of Object.entries(addedByVersion)) {
    byVersion[version] = [...new Set([...(byVersion[version] ?? []), ...pages])];
  }
  const { [own]: pagesRead = [], ...elsewhere } = byVersion;
  const { printedOffset, printedOn } = kept.printedOffset === undefined ? added : kept;
  const readElsewhere = Object.keys(elsewhere).length > 0 ? elsewhere : undefined;
  return {
    ...added,
    ...kept,
    ...placeOf(kept),
    pagesRead,
    readElsewhere,
    printedOffset,
    printedOn,
  };
}

/** Named one by one, so that none of them is filled in from the other side. */
function placeOf({ version, spot, returnTo, returnLater, readSinceJump }: ReadingState) {
  return { version, spot, returnTo, returnLater, readSinceJump };
}

import type { Version } from '../catalog/versions';
import { withPagesRead } from './recentStudy';
import type { KeptPlace, ReadingState } from './record';

/** Reading this many pages somewhere makes it the place where the learner studies. */
const PAGES_TO_SETTLE = 3;
const MOST_RETURNS = 5;

/** A place in the version that is open. */
export type OpenPlace = KeptPlace & { version: Version };
/** Gives a kept place's page in the version that is open. */
export type PageOf = (place: KeptPlace) => number;

const returnsOf = ({ returnTo, returnLater = [] }: ReadingState): KeptPlace[] =>
  returnTo ? [returnTo, ...returnLater] : [];

function offering(state: ReadingState, places: KeptPlace[], held: boolean): ReadingState {
  const [first, ...later] = places
    .slice(0, MOST_RETURNS)
    .map(({ page, spot, version }) => ({ page, spot, version }));
  const returnLater = later.length > 0 ? later : undefined;
  return { ...state, returnTo: first && { ...first, held }, returnLater };
}

/** The pages read stay with the version that they were read in. */
function movedTo(state: ReadingState, { page, spot, version }: OpenPlace): ReadingState {
  const moved = { ...state, lastPage: page, spot, version };
  if (!state.version || state.version === version) return moved;
  const byVersion = { ...state.readElsewhere, [state.version]: state.pagesRead };
  const { [version]: pagesRead = [], ...readElsewhere } = byVersion;
  return { ...moved, pagesRead, readElsewhere };
}

function resumeOf({ lastPage: page, spot, version }: ReadingState): KeptPlace {
  return { page, spot, version };
}

/** A place that is turned to, or past, is no longer offered. */
export function afterTurn(state: ReadingState, to: OpenPlace, pageOf: PageOf): ReadingState {
  const from = pageOf(resumeOf(state));
  const isReached = (place: KeptPlace) =>
    pageOf(place) === to.page || (from < pageOf(place) && pageOf(place) < to.page);
  const returns = returnsOf(state);
  // Someone who is only visiting passes by the other places, and is not back at them.
  const visiting = state.returnTo?.held && !isReached(state.returnTo);
  const moved = movedTo(state, to);
  if (visiting) return moved;
  return offering(
    moved,
    returns.filter((place) => !isReached(place)),
    false,
  );
}

/** Keeps the place that is left, unless the learner was only visiting it or it is the cover. */
export function afterJump(state: ReadingState, to: OpenPlace, pageOf: PageOf): ReadingState {
  const from = resumeOf(state);
  if (pageOf(from) === to.page) return movedTo(state, to);
  const isCover = pageOf(from) === 1 && !from.spot && !isSettled(state);
  const earlier = returnsOf(state);
  const returns =
    state.returnTo?.held || isCover
      ? earlier
      : [from, ...earlier.filter((place) => pageOf(place) !== pageOf(from))];
  const isBack = earlier[0] !== undefined && pageOf(earlier[0]) === to.page;
  const left = returns.filter((place) => !isBack || pageOf(place) !== to.page);
  return offering({ ...movedTo(state, to), readSinceJump: undefined }, left, !isBack);
}

function isSettled({ readSinceJump = [] }: ReadingState): boolean {
  return readSinceJump.length >= PAGES_TO_SETTLE;
}

/** Counts a page towards settling, after which only the places further on are still offered. */
export function afterStudying(state: ReadingState, page: number, pageOf: PageOf): ReadingState {
  if (isSettled(state)) return state;
  const next = { ...state, readSinceJump: [...new Set([...(state.readSinceJump ?? []), page])] };
  if (!isSettled(next)) return next;
  const furtherOn = returnsOf(state).filter((place) => pageOf(place) > page);
  return offering(next, furtherOn, false);
}

export function afterRead(state: ReadingState, { page, version }: OpenPlace): ReadingState {
  const studied = page === state.lastStudied ? 0 : 1;
  const recentStudy = withPagesRead(state.recentStudy, state.updatedAt, studied);
  const next = { ...state, recentStudy, lastStudied: page };
  const plus = (pages: number[] = []) => [...new Set([...pages, page])];
  if (state.version === version) return { ...next, pagesRead: plus(state.pagesRead) };
  const { readElsewhere } = state;
  return {
    ...next,
    readElsewhere: { ...readElsewhere, [version]: plus(readElsewhere?.[version]) },
  };
}

/** The learner stays where they are, and is offered no way back. */
export function afterStaying(state: ReadingState): ReadingState {
  return offering(state, [], false);
}

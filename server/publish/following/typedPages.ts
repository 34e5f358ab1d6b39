import { turnAt, type Turn } from '@/domain/following/lessonMap';

import type { TypedLine } from './typedChapters';

/** A chapter is often announced a little before its first words are read. */
export const ANNOUNCED_SEC = 45;

/** The lines that name a page, each with its volume: that of the line before, or the first. */
export function withVolumes(lines: readonly TypedLine[]): Required<Omit<TypedLine, 'title'>>[] {
  let volume = 1;
  return lines.flatMap(({ line, second, page, volume: named }) => {
    volume = named ?? volume;
    return page ? { line, second, volume, page } : [];
  });
}

/** `pageCounts` has one number for each volume. */
export function typedPageFaults(lines: readonly TypedLine[], pageCounts: number[]): string[] {
  return withVolumes(lines).flatMap(({ line, volume, page }) => {
    const pages = pageCounts[volume - 1];
    if (!pages) return `line ${line} names volume ${volume}, but there are ${pageCounts.length}`;
    if (page <= pages) return [];
    return `line ${line} names page ${page}, but the PDF has ${pages}; count its pages from 1`;
  });
}

const isSamePage = (a?: Turn, b?: Turn) => a?.bookId === b?.bookId && a?.page === b?.page;

function withoutRepeats(turns: readonly Turn[]): Turn[] {
  return turns
    .filter((turn, at) => turn.second !== turns[at + 1]?.second)
    .filter((turn, at, kept) => !isSamePage(turn, kept[at - 1]));
}

/**
 * Typed pages win. Where the computed ones agree with a typed line, they fill in the pages
 * between it and the next, so that typing only where chapters begin loses no turn.
 */
export function withTypedTurns(computed: Turn[], typed: Turn[]): Turn[] {
  const filled = typed.flatMap((line, at) => {
    const next = typed[at + 1];
    const during = computed.filter(
      ({ second }) => second > line.second && second < (next?.second ?? Infinity),
    );
    const met = [turnAt({ turns: computed }, line.second), ...during].findIndex(
      (turn) => isSamePage(turn, line) && turn!.second <= line.second + ANNOUNCED_SEC,
    );
    const lastPage = next?.bookId === line.bookId ? next.page : Infinity;
    const isBetween = ({ bookId, page, second }: Turn) =>
      bookId === line.bookId &&
      page >= line.page &&
      page <= lastPage &&
      // The typed second of the next turn stands, where the computed one only just precedes it.
      !(page === lastPage && next && next.second - second <= ANNOUNCED_SEC);
    return met < 0 ? [line] : [line, ...during.slice(met).filter(isBetween)];
  });
  const [first] = typed;
  const before = computed.filter(
    ({ second }) => second < (first?.second ?? Infinity) - ANNOUNCED_SEC,
  );
  return withoutRepeats([...before, ...filled]);
}

import { useCallback, useEffect, useState } from 'react';

/** A PDF on the device usually draws its page sooner, and then no picture is fetched. */
const LATE_MS = 400;
/** After this long the learner is told. The picture is still shown if it comes. */
const PICTURE_PATIENCE_MS = 15_000;

/** What has arrived of one page. */
export interface Arrived {
  picture?: 'shown' | 'failed';
  sharp?: boolean;
  late?: boolean;
  /** Its picture failed while it was a neighbour, and is tried again when it is turned to. */
  skipped?: boolean;
  aspect?: number;
}

const NOTHING: Arrived = {};

/** The current page, its two neighbours and an expected one, with what has arrived of each. */
export function usePagerPages(page: number, pages: number, expected = page) {
  const [known, setKnown] = useState(new Map<number, Arrived>());
  const numbers = [...new Set([page - 1, page, page + 1, expected])]
    .filter((n) => n >= 1 && n <= pages)
    .sort((a, b) => a - b);
  const kept = [...known].filter(([n]) => numbers.includes(n));
  if (kept.length < known.size) setKnown(new Map(kept));

  const report = useCallback((number: number, news: Arrived) => {
    setKnown((known) => new Map(known).set(number, { ...known.get(number), ...news }));
  }, []);

  const arrivedOf = (number: number) => known.get(number) ?? NOTHING;
  const { picture, sharp } = arrivedOf(page);
  useEffect(() => {
    if (picture || sharp) return;
    const timers = [
      setTimeout(() => report(page, { late: true }), LATE_MS),
      setTimeout(() => report(page, { picture: 'failed' }), PICTURE_PATIENCE_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [page, picture, sharp, report]);

  return { numbers, arrivedOf, report };
}

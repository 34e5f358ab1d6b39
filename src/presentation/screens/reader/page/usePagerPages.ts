import { useCallback, useEffect, useState } from 'react';

/** After this long the learner is told. The picture is still shown if it comes. */
const PICTURE_PATIENCE_MS = 15_000;

/** What has arrived of one page. */
export interface Arrived {
  picture?: 'shown' | 'failed';
  sharp?: boolean;
  aspect?: number;
}

const NOTHING: Arrived = {};

/** The current page and its two neighbours, with what has arrived of each. */
export function usePagerPages(page: number, pages: number) {
  const [known, setKnown] = useState({ page, byPage: new Map<number, Arrived>() });
  const numbers = [page - 1, page, page + 1].filter((near) => near >= 1 && near <= pages);
  if (known.page !== page) {
    setKnown({ page, byPage: new Map([...known.byPage].filter(([n]) => numbers.includes(n))) });
  }

  const report = useCallback((number: number, news: Arrived) => {
    setKnown(({ page, byPage }) => ({
      page,
      byPage: new Map(byPage).set(number, { ...byPage.get(number), ...news }),
    }));
  }, []);

  const arrivedOf = (number: number) => known.byPage.get(number) ?? NOTHING;
  const { picture, sharp } = arrivedOf(page);
  useEffect(() => {
    if (picture || sharp) return;
    const timer = setTimeout(() => report(page, { picture: 'failed' }), PICTURE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [page, picture, sharp, report]);

  return { numbers, arrivedOf, report };
}

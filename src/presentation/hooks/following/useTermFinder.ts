import { useEffect, useMemo } from 'react';

import type { Lesson, Term } from '@/domain/catalog/schema';
import { TermFinder } from '@/domain/following/termFinder';

import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

/** Finds the lesson's terms in its words. Until the glossary has been read, it finds none. */
export function useTermFinder({ termIds }: Lesson): TermFinder<Term> {
  const { catalog } = useServices();
  const terms = useAppSelector((state) => state.catalog.terms);
  const isMissing = !terms && termIds.length > 0;
  useEffect(() => {
    if (isMissing) catalog.loadTerms().catch(() => undefined);
  }, [catalog, isMissing]);
  return useMemo(
    () => new TermFinder(termIds.flatMap((id) => terms?.get(id) ?? [])),
    [termIds, terms],
  );
}

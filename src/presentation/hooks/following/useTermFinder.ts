import { useEffect, useMemo } from 'react';

import type { Lesson, Term } from '@/domain/catalog/schema';
import { TermFinder } from '@/domain/following/termFinder';

import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';
import { useTimedWords } from './useLessonMap';

const NO_TERMS: ReadonlyMap<string, Term> = new Map();
const finders = new WeakMap<ReadonlyMap<string, Term>, TermFinder<Term>>();

function finderOf(terms: ReadonlyMap<string, Term>): TermFinder<Term> {
  const finder = finders.get(terms) ?? new TermFinder(terms.values());
  finders.set(terms, finder);
  return finder;
}

/** Finds the glossary's terms in a text. Until the glossary has been read, it finds none. */
export function useTermFinder(): TermFinder<Term> {
  const { catalog } = useServices();
  const terms = useAppSelector((state) => state.catalog.terms);
  useEffect(() => {
    if (!terms) catalog.loadTerms().catch(() => undefined);
  }, [catalog, terms]);
  return finderOf(terms ?? NO_TERMS);
}

/** Those that the catalog gives a lesson, and any other that its timed words have. */
export function useLessonTermIds(lesson: Lesson): string[] {
  const finder = useTermFinder();
  const { cues } = useTimedWords(lesson);
  return useMemo(() => {
    const spoken = cues?.flatMap(({ text }) => finder.find(text).map(({ term }) => term.id)) ?? [];
    return [...new Set([...lesson.termIds, ...spoken])];
  }, [lesson, cues, finder]);
}

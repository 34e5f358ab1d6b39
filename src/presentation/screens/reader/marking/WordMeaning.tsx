import { useEffect, useMemo, useState } from 'react';

import { strings } from '@/core/strings';
import { TermFinder } from '@/domain/following/termFinder';
import type { Marking } from '@/domain/reading/marking';

import { AppText } from '../../../components/common/display/AppText';
import { Sheet } from '../../../components/common/sheets/Sheet';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { MenuAction } from './MenuAction';

/** Offers the glossary's definition of the word that was pressed, if it has one. */
export function WordMeaning({ text, at }: NonNullable<Marking['pressed']>) {
  const { catalog } = useServices();
  const terms = useAppSelector((state) => state.catalog.terms);
  useEffect(() => void catalog.loadTerms().catch(() => undefined), [catalog]);
  const finder = useMemo(() => new TermFinder(terms?.values() ?? []), [terms]);
  const [open, setOpen] = useState(false);

  // The word may begin with a bracket, which is no part of a mention.
  const wordEnd = `${text} `.indexOf(' ', at);
  const term = finder.find(text).find(({ start, end }) => start < wordEnd && at < end)?.term;
  if (!term) return null;
  return (
    <>
      <MenuAction
        icon="scroll"
        label={strings.reader.quote.meaningOf(term.term)}
        onPress={() => setOpen(true)}
        testID="word-meaning"
      />
      {open && (
        <Sheet title={term.term} onClose={() => setOpen(false)}>
          <AppText selectable variant="reading" className="px-1">
            {term.definition}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

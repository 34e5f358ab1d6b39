import { useMemo } from 'react';

import { strings } from '@/core/strings';
import type { Term } from '@/domain/catalog/schema';
import { Glossary } from '@/domain/glossary/glossary';

import { StateView } from '../../components/common/feedback/StateView';
import { Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SearchList, useSearchWindow } from '../../components/common/layout/SearchList';
import { TermRow } from '../../components/glossary/TermRow';
import { TermsGate, type Terms } from '../../components/glossary/TermsGate';

const words = strings.glossary;

export function GlossaryScreen() {
  return (
    <Screen>
      <ScreenHeader back title={words.title} />
      <TermsGate>
        {(terms) =>
          terms.size > 0 ? (
            <TermSearch terms={terms} />
          ) : (
            <StateView icon="scroll" title={words.empty} hint={words.emptyHint} />
          )
        }
      </TermsGate>
    </Screen>
  );
}

function TermSearch({ terms }: { terms: Terms }) {
  const search = useSearchWindow();
  const { query, limit } = search;
  const glossary = useMemo(() => new Glossary(terms.values()), [terms]);
  const found = useMemo(() => glossary.search(query).slice(0, limit), [glossary, query, limit]);
  return (
    <SearchList
      search={search}
      searchTestID="glossary-search"
      placeholder={words.search}
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={renderTerm}
    />
  );
}

const renderTerm = ({ item }: { item: Term }) => <TermRow term={item} />;

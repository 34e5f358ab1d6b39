import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import { State } from '@/domain/observable';
import { MAX_QUERY_LENGTH } from '@/domain/search/matching/matcher';

import { IconButton } from '../../components/common/controls/IconButton';
import { SearchField } from '../../components/common/controls/SearchField';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { Screen } from '../../components/common/layout/Screen';
import { useMatcher, type Typed } from '../../hooks/search/useMatcher';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { Results } from './Results';
import { useDeviceSearch } from './useDeviceSearch';
import { useLibrarySearch, type Asked } from './useLibrarySearch';

/** What is typed stays in this screen: it is never put in a link, or saved. */
export function SearchScreen() {
  const goBack = useGoBack();
  const { search } = useServices();
  const [typed] = useState(() => new State({ text: search.carriedQuery }));
  useEffect(() => search.carry(''), [search]);
  const { asked, ask } = useLibrarySearch();
  const onAsk = useCallback(() => ask(typed.get().text.trim()), [ask, typed]);
  return (
    <Screen>
      <View className="min-h-[64px] flex-row items-center gap-2 py-2 pe-4 ps-2">
        <IconButton icon="arrow-right" label={strings.back} onPress={goBack} />
        <View className="flex-1">
          <SearchField
            autoFocus
            testID="search-input"
            placeholder={strings.search.field}
            maxLength={MAX_QUERY_LENGTH}
            initialText={typed.get().text}
            onChangeText={(text) => typed.patch({ text })}
            onSubmitEditing={onAsk}
          />
        </View>
      </View>
      <CatalogGate>{(catalog) => <Search {...{ catalog, typed, asked, onAsk }} />}</CatalogGate>
    </Screen>
  );
}

interface SearchProps {
  catalog: Catalog;
  typed: Typed;
  asked: Asked | undefined;
  onAsk(): void;
}

/** A keystroke renders only this. The results are drawn once they are in. */
function Search({ catalog, typed, asked, onAsk }: SearchProps) {
  const { isWorking, ...device } = useDeviceSearch(catalog, useMatcher(typed));
  const answer = asked?.query === device.found?.matcher.query ? asked?.answer : undefined;
  return (
    <View className="flex-1" aria-busy={isWorking} testID="search-results">
      <Results {...{ catalog, answer, onAsk }} {...device} />
    </View>
  );
}

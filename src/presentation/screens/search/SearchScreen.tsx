import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { createMatcher, MAX_QUERY_LENGTH } from '@/domain/search/matching/matcher';

import { IconButton } from '../../components/common/controls/IconButton';
import { SearchField } from '../../components/common/controls/SearchField';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { Screen } from '../../components/common/layout/Screen';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { Results } from './Results';
import { useLibrarySearch } from './useLibrarySearch';

/** What is typed stays in this screen: it is never put in a link, or saved. */
export function SearchScreen() {
  const goBack = useGoBack();
  const { search } = useServices();
  const [typed, setTyped] = useState(search.carriedQuery);
  useEffect(() => search.carry(''), [search]);
  const query = useDeferredValue(typed.trim());
  const matcher = useMemo(() => createMatcher(query), [query]);
  const { answer, ask } = useLibrarySearch(matcher);
  const results = useMemo(
    () => (
      <CatalogGate>
        {(catalog) => <Results {...{ catalog, matcher, answer }} onAsk={() => ask(query)} />}
      </CatalogGate>
    ),
    [matcher, answer, ask, query],
  );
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
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => ask(typed.trim())}
          />
        </View>
      </View>
      {results}
    </Screen>
  );
}

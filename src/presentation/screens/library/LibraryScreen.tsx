import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';

import { Button } from '../../components/common/controls/Button';
import { IconButton } from '../../components/common/controls/IconButton';
import { SearchField } from '../../components/common/controls/SearchField';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SearchButton } from '../../components/search/SearchButton';
import { useOpenSearch } from '../../hooks/search/useOpenSearch';
import { Shelves } from './Shelves';

export function LibraryScreen() {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <ScreenHeader title={strings.tabs.library}>
        <IconButton
          testID="open-notebook"
          icon="bookmark"
          tone="mark"
          className="bg-mark-tint"
          label={strings.library.notebook}
          onPress={() => navigation.navigate('Notebook')}
        />
        <IconButton
          testID="open-glossary"
          icon="scroll"
          tone="primary"
          className="bg-tint"
          label={strings.library.glossary}
          onPress={() => navigation.navigate('Glossary')}
        />
        <SearchButton />
      </ScreenHeader>
      <CatalogGate>
        {(catalog) => (
          <>
            <View className="gap-2 px-4 pb-2">
              <SearchField
                testID="library-search"
                placeholder={strings.library.search}
                initialText={query}
                onChangeText={setQuery}
              />
              {query.trim() !== '' && (
                <Button
                  look="tinted"
                  icon="search"
                  label={strings.search.goOn}
                  testID="search-on"
                  onPress={() => openSearch(query)}
                />
              )}
            </View>
            <Shelves catalog={catalog} query={query.trim()} />
          </>
        )}
      </CatalogGate>
    </Screen>
  );
}

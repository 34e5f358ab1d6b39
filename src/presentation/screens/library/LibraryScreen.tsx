import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';

import { IconButton } from '../../components/common/controls/IconButton';
import { SearchField } from '../../components/common/controls/SearchField';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SearchButton } from '../../components/search/SearchButton';
import { Shelves } from './Shelves';

export function LibraryScreen() {
  const navigation = useNavigation();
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
            <View className="px-4 pb-2">
              <SearchField
                testID="library-search"
                placeholder={strings.library.search}
                value={query}
                onChangeText={setQuery}
              />
            </View>
            <Shelves catalog={catalog} query={query.trim()} />
          </>
        )}
      </CatalogGate>
    </Screen>
  );
}

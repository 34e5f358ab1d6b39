import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';

import { CatalogGate } from '../../components/CatalogGate';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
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

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useFocusedTestID } from '../../../hooks/useFocusedTestID';
import { SearchField } from '../controls/SearchField';
import { NoResultsView } from '../feedback/StateView';
import { NO_ANCHOR } from './listAnchor';
import { LIST_PADDING } from './Screen';

const FIRST_RESULTS = 60;

/**
 * What was typed, and how many results to show. The list lays out every item that it is given,
 * so a keystroke hands it only the first, and scrolling asks for more.
 */
export function useSearchWindow() {
  const [{ query, limit }, setWindow] = useState({ query: '', limit: FIRST_RESULTS });
  return {
    query,
    limit,
    setQuery: (typed: string) => setWindow({ query: typed, limit: FIRST_RESULTS }),
    widen: () => setWindow((shown) => ({ ...shown, limit: shown.limit * 4 })),
  };
}

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  data: readonly Item[];
  search: ReturnType<typeof useSearchWindow>;
  searchTestID: string;
  placeholder: string;
}

/** A search field over a list that follows it as the learner types. */
export function SearchList<Item>({ search, searchTestID, placeholder, ...items }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  return (
    <>
      <View className="px-4 pb-2 pt-1">
        <SearchField
          testID={useFocusedTestID(searchTestID)}
          placeholder={placeholder}
          initialText={search.query}
          onChangeText={(typed) => {
            search.setQuery(typed);
            list.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
      </View>
      <FlashList
        ref={list}
        ListEmptyComponent={NoResultsView}
        {...items}
        contentContainerStyle={LIST_PADDING}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        // Otherwise it follows the row that was first, and better results appear out of view.
        maintainVisibleContentPosition={NO_ANCHOR}
        onEndReached={items.data.length >= search.limit ? search.widen : undefined}
        onEndReachedThreshold={2}
      />
    </>
  );
}

import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useInTurn } from '../../hooks/search/useInTurn';
import { LIST_PADDING } from '../common/layout/Screen';

/** The list never lets go of these. */
const FIRST_ROWS = 4;
/** In screens. A scan's rows hold pictures, which are let go of beyond it. */
const WINDOW = 3;
const USUAL_HEIGHT = 120;

/** A row that is scrolled back to takes its old room at once, or those in view would jump. */
const heights = new WeakMap<object, number>();
const heightOf = (item: object) => heights.get(item) ?? USUAL_HEIGHT;

/** A browser does not tell the list that a row has moved because one above it grew. */
function layoutOf(items: readonly object[], index: number) {
  const offset = items.slice(0, index).reduce((sum: number, item) => sum + heightOf(item), 0);
  return { index, offset, length: heightOf(items[index]!) };
}

interface Props<Item> {
  items: readonly Item[];
  /** The rows are drawn again whenever it changes. */
  renderRow(item: Item): ReactNode;
  /** When it changes, the list starts again from its top. */
  searchKey: unknown;
  /** The index of the best result, which does not wait for its turn. */
  best?: number;
  header: ReactElement;
  empty: ReactElement | null;
}

/**
 * Results that change at each keystroke. A FlashList draws and measures all its rows in one go,
 * which takes several frames, so here they are drawn in turn.
 */
export function HitList<Item extends object>(props: Props<Item>) {
  const { items, renderRow, searchKey, best = 0, header, empty } = props;
  const list = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  useEffect(() => {
    if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return (
    <FlatList
      ref={list}
      testID="hit-list"
      data={items}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <Slot {...{ item, renderRow }} leads={index <= best} mayLeave={index >= FIRST_ROWS} />
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={WINDOW}
      getItemLayout={(_, index) => layoutOf(items, index)}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={LIST_PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
    />
  );
}

interface SlotProps<Item> extends Pick<Props<Item>, 'renderRow'> {
  item: Item;
  leads: boolean;
  mayLeave: boolean;
}

function SlotOf<Item extends object>({ item, renderRow, leads, mayLeave }: SlotProps<Item>) {
  const wanted = useMemo(() => renderRow(item), [item, renderRow]);
  const inTurn = useInTurn(leads ? undefined : wanted);
  const row = leads ? wanted : inTurn;
  return (
    <View
      aria-busy={row !== wanted}
      style={{ minHeight: heights.get(item) ?? (row ? 0 : USUAL_HEIGHT) }}
      onLayout={
        mayLeave
          ? ({ nativeEvent }) => row === wanted && heights.set(item, nativeEvent.layout.height)
          : undefined
      }
    >
      {row}
    </View>
  );
}

const Slot = memo(SlotOf) as typeof SlotOf;

import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { strings } from '@/core/strings';
import { indexAt, type Timed } from '@/domain/following/timeline';

import { useAtPosition } from '../../hooks/following/useAtPosition';
import { Touchable } from '../common/controls/Touchable';
import { Pill } from '../common/display/Pill';

/** The row being heard rests a little below the top, under the end of the one before. */
const ROOM_ABOVE_PX = 36;
const PADDING = { paddingBottom: 8 };

interface Props<T> {
  entries: readonly T[];
  renderRow(entry: T, isCurrent: boolean): ReactElement;
}

type Rows = { first: number; last: number };

/** Where a row lies from those in view. One that is about to scroll in counts as in view. */
function sideOf(inView: Rows | undefined, index: number): 'up' | 'down' | undefined {
  if (inView && index < inView.first - 1) return 'up';
  return inView && index > inView.last + 1 ? 'down' : undefined;
}

/** Scrolls with the sound, unless the learner has scrolled the row being heard out of sight. */
export function FollowingList<T extends Timed>({ entries, renderRow }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  const current = useAtPosition((second) => indexAt(entries, second));
  const [first] = useState(() => Math.max(0, current));
  const [away, setAway] = useState<'up' | 'down'>();
  const reducedMotion = useReducedMotion();
  // Kept out of state, so that scrolling draws nothing but the new rows.
  const seen = useRef<{ row: number; inView?: Rows; isDragging?: boolean }>({ row: current });

  const show = useCallback(
    (index: number, animated: boolean) =>
      void list.current?.scrollToIndex({
        index: Math.max(0, index),
        viewOffset: -ROOM_ABOVE_PX,
        animated: animated && !reducedMotion,
      }),
    [reducedMotion],
  );

  useEffect(() => {
    const { row: before, inView, isDragging } = seen.current;
    seen.current.row = current;
    if (current === before) return;
    const isNext = current > before && current - before <= 2;
    if (isDragging || (isNext && sideOf(inView, before))) setAway(sideOf(inView, current));
    else show(current, isNext);
  }, [current, show]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<T>[] }) => {
      const indices = viewableItems.flatMap(({ index }) => index ?? []);
      if (indices.length === 0) return;
      seen.current.inView = { first: Math.min(...indices), last: Math.max(...indices) };
      setAway(sideOf(seen.current.inView, seen.current.row));
    },
    [],
  );
  const renderItem = useCallback(
    ({ item, index }: { item: T; index: number }) => renderRow(item, index === current),
    [renderRow, current],
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        nestedScrollEnabled
        data={entries}
        renderItem={renderItem}
        initialScrollIndex={first}
        // The rows above were only estimated, so the first offset may be some rows out.
        onLoad={() => first > 0 && show(seen.current.row, false)}
        contentContainerStyle={PADDING}
        onViewableItemsChanged={onViewableItemsChanged}
        onScrollBeginDrag={() => (seen.current.isDragging = true)}
        onScrollEndDrag={() => (seen.current.isDragging = false)}
      />
      {away && (
        <Touchable
          testID="back-to-sound"
          onPress={() => show(current, false)}
          className="absolute bottom-0 min-h-[44px] justify-center self-center"
        >
          <Pill
            icon={`arrow-${away}`}
            label={strings.following.backToSound}
            className="border border-primary"
          />
        </Touchable>
      )}
    </View>
  );
}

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

/** Scrolls with the sound, unless the learner has scrolled the row being heard out of sight. */
export function FollowingList<T extends Timed>({ entries, renderRow }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  const current = useAtPosition((second) => indexAt(entries, second));
  const [first] = useState(() => Math.max(0, current));
  const [inView, setInView] = useState<{ first: number; last: number }>();
  const reducedMotion = useReducedMotion();
  const last = useRef({ current, inView, isDragging: false });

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
    const before = last.current;
    last.current = { ...before, current, inView };
    if (current === before.current || before.isDragging) return;
    const isNext = current > before.current && current - before.current <= 2;
    if (!isNext || holds(inView, before.current)) show(current, isNext);
  }, [current, inView, show]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<T>[] }) => {
      const indices = viewableItems.flatMap(({ index }) => index ?? []);
      if (indices.length > 0)
        setInView({ first: Math.min(...indices), last: Math.max(...indices) });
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
        onLoad={() => first > 0 && show(last.current.current, false)}
        contentContainerStyle={PADDING}
        onViewableItemsChanged={onViewableItemsChanged}
        onScrollBeginDrag={() => (last.current.isDragging = true)}
        onScrollEndDrag={() => (last.current.isDragging = false)}
      />
      {!holds(inView, current) && (
        <Touchable
          testID="back-to-sound"
          onPress={() => show(current, false)}
          className="absolute bottom-0 min-h-[44px] justify-center self-center"
        >
          <Pill
            icon={current < (inView?.first ?? 0) ? 'arrow-up' : 'arrow-down'}
            label={strings.following.backToSound}
            className="border border-primary"
          />
        </Touchable>
      )}
    </View>
  );
}

/** A row that is about to scroll in counts as in view. */
function holds(inView: { first: number; last: number } | undefined, index: number): boolean {
  return !inView || (index >= inView.first - 1 && index <= inView.last + 1);
}

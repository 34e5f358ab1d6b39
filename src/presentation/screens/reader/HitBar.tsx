import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Box } from '@/domain/reading/bookFiles';
import type { PageResult } from '@/domain/search/results';

import { IconButton } from '../../components/common/controls/IconButton';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { useReader } from '../../hooks/reader/useReader';
import { useHitBoxes } from '../../hooks/search/useHitBoxes';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

const words = strings.search.trail;

interface Props {
  /** The hit stays marked on the page meanwhile. */
  hidden: boolean;
  onSearch(): void;
}

/** Above the footer, while a search's hits are being stepped through. */
export function HitBar(props: Props) {
  const { book } = useReader();
  const { results, current } = useAppSelector((state) => state.hitTrail);
  return current?.item.id === book.id && <Trail {...{ results, current, ...props }} />;
}

function Trail({
  results,
  current,
  hidden,
  onSearch,
}: Props & { results: readonly PageResult[]; current: PageResult }) {
  const { search } = useServices();
  const { jumpTo } = useReader();
  useMarkedHit(current);
  // It ends with the reader, unless another has begun by then.
  useEffect(
    () => () => {
      if (search.trail.get().results === results) search.stepThrough([]);
    },
    [search, results],
  );
  if (hidden) return null;

  const index = results.indexOf(current);
  const step = (to: PageResult | undefined) => ({
    disabled: !to,
    onPress() {
      search.stepThrough(results, to);
      if (to) jumpTo({ page: to.hit().page });
    },
  });
  return (
    <View
      testID="hit-bar"
      className="flex-row items-center border-t border-border bg-mark-tint px-2"
    >
      <IconButton
        icon="times"
        size={15}
        tone="mark"
        label={words.close}
        testID="hit-close"
        onPress={() => search.stepThrough([])}
      />
      <Touchable
        onPress={onSearch}
        className="min-h-[44px] flex-1 flex-row items-center gap-2 px-1"
      >
        <AppText variant="label" numberOfLines={1} className="shrink">
          {current.query}
        </AppText>
        <AppText variant="caption" tone="mark" aria-live="polite" testID="hit-position">
          {words.position(index + 1, results.length)}
          {!current.match.exact && ` · ${words.near}`}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-up"
        size={15}
        tone="mark"
        label={words.previous}
        testID="hit-previous"
        {...step(results[index - 1])}
      />
      <IconButton
        icon="chevron-down"
        size={15}
        tone="mark"
        label={words.next}
        testID="hit-next"
        {...step(results[index + 1])}
      />
    </View>
  );
}

/** Marks the hit once its boxes are known. One that runs on is marked on the next page too. */
function useMarkedHit(result: PageResult): void {
  const { book, pagesShown, guided, jumpTo, highlight } = useReader();
  const hit = result.hit();
  const isPastTurn = hit.letters.length > 1 && pagesShown[0] === hit.page + 1;
  const page = hit.page + Number(isPastTurn);
  const boxes = useHitBoxes(book, page, result)?.boxes;
  const bringIntoView = useEffectEvent((marked: Box[]) => {
    // The learner may have turned on, or rejoined a lesson, while the boxes were on their way.
    if (!isPastTurn && !guided && pagesShown.includes(page)) jumpTo({ page, boxes: marked });
  });
  useEffect(() => {
    if (!boxes?.length) return;
    highlight('hit', { page, boxes });
    bringIntoView(boxes);
    return () => highlight('hit', undefined);
  }, [page, boxes, highlight]);
}

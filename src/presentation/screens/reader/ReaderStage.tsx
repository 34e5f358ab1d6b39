import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState, View } from 'react-native';

import { TapShield } from '../../components/common/controls/TapShield';
import { Highlight } from '../../components/reader/Highlight';
import { useBookBookmarks } from '../../hooks/bookmarks/useBookmarks';
import { useNightPage } from '../../hooks/reader/useNightPage';
import { useReader, type HighlightKind, type PageArea } from '../../hooks/reader/useReader';
import { useServices } from '../../hooks/useServices';
import type { MarkingControls } from './marking/useMarking';
import type { TakesTap } from './page/pageGestures';
import { Pager } from './page/Pager';
import { PageLoading, PageUnavailable } from './PageStates';
import { usePageStatus } from './usePageStatus';
import type { PlaceControls } from './usePlace';
import type { useSpreads } from './useSpreads';

export type Highlights = Partial<Record<HighlightKind, PageArea>>;

interface Props extends ReturnType<typeof useSpreads> {
  place: PlaceControls;
  whole: boolean;
  highlights: Highlights;
  marking: MarkingControls;
  onMiddleTap(): void;
}

/** The room between the bars: the page, or what stands in for it. */
export function ReaderStage(props: Props) {
  const { place, whole, highlights, marking, onStageLayout, onMiddleTap, ...pager } = props;
  const { book, page } = useReader();
  const { night } = useNightPage();
  const inFront = useIsFocused();
  const { shown, fault, attempt, onStatus, retry } = usePageStatus(page, pager.laidOut);
  usePageCount(shown && inFront);

  const marks = useBookBookmarks(book.id);
  const { marked } = marking;
  const overlayOf = useCallback(
    (sheet: number) => {
      const tinted = ({ page, boxes }: Partial<PageArea> = {}) => (page === sheet && boxes) || [];
      const layers = [
        ['mark', marks.flatMap(({ page, area }) => (page === sheet && area) || [])],
        ['spoken', tinted(highlights.spoken)],
        ['hit', tinted(highlights.hit)],
        ['selected', tinted(marked)],
      ] as const;
      return layers.map(
        ([kind, boxes]) => boxes.length > 0 && <Highlight key={kind} {...{ kind, boxes, night }} />,
      );
    },
    [marks, highlights, marked, night],
  );

  const takesTap: TakesTap = (step) => {
    if (marked) marking.clear();
    else if (step === 0) onMiddleTap();
    return marked !== undefined;
  };

  return (
    <View
      testID="reader-stage"
      className={`flex-1 overflow-hidden ${whole ? 'bg-well' : 'bg-card'}`}
      onLayout={onStageLayout}
    >
      <Pager
        key={attempt}
        {...{ book, place, inFront, overlayOf, onStatus, takesTap }}
        onPress={marking.onPress}
        {...pager}
        fetchesAhead={shown}
      />
      {/* A row that a tap has dismissed leaves the page under the finger. */}
      <View pointerEvents="box-none" className="absolute bottom-0 h-[48px] w-full">
        <TapShield key={pager.spreads.stage.height} />
      </View>
      {fault && <PageUnavailable fault={fault} onRetry={retry} />}
      {!fault && !shown && <PageLoading key={page} />}
    </View>
  );
}

function usePageCount(onScreen: boolean) {
  const { reading } = useServices();
  const { book, pagesShown, guided } = useReader();
  useEffect(() => {
    if (!onScreen) return;
    const inForeground = AppState.currentState !== 'background';
    const stops = pagesShown.map((page) => reading.watchPage(book, page, { inForeground, guided }));
    return () => stops.forEach((stop) => stop());
  }, [reading, book, pagesShown, guided, onScreen]);
}

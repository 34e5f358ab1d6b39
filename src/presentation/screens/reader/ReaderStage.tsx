import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, View } from 'react-native';

import { Highlight } from '../../components/reader/Highlight';
import { useNightPage } from '../../hooks/reader/useNightPage';
import { useReader, type HighlightKind, type PageArea } from '../../hooks/reader/useReader';
import { useServices } from '../../hooks/useServices';
import { Pager } from './page/Pager';
import { PageLoading, PageUnavailable } from './PageStates';
import { usePageStatus } from './usePageStatus';
import type { PlaceControls } from './usePlace';
import type { useSpreads } from './useSpreads';

export type Highlights = Partial<Record<HighlightKind, PageArea>>;
const KINDS = ['spoken', 'hit', 'selected'] as const;

interface Props extends ReturnType<typeof useSpreads> {
  place: PlaceControls;
  whole: boolean;
  highlights: Highlights;
  onMiddleTap(): void;
}

/** The room between the bars: the page, or what stands in for it. */
export function ReaderStage({ place, whole, highlights, onStageLayout, ...pager }: Props) {
  const { book, page } = useReader();
  const { night } = useNightPage();
  const inFront = useIsFocused();
  const { shown, fault, attempt, onStatus, retry } = usePageStatus(page, pager.laidOut);
  usePageCount(shown && inFront);

  const overlayOf = (sheet: number) =>
    KINDS.map((kind) => {
      const { page, boxes } = highlights[kind] ?? {};
      return page === sheet && boxes && <Highlight key={kind} {...{ kind, boxes, night }} />;
    });

  return (
    <View
      testID="reader-stage"
      className={`flex-1 overflow-hidden ${whole ? 'bg-well' : 'bg-card'}`}
      onLayout={onStageLayout}
    >
      <Pager
        key={attempt}
        {...{ book, place, inFront, overlayOf, onStatus }}
        {...pager}
        fetchesAhead={shown}
      />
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

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, useWindowDimensions, View } from 'react-native';

import type { Book } from '@/domain/catalog/schema';
import {
  AT_REST,
  fitPage,
  keepOnStage,
  USUAL_ASPECT,
  type PageFit,
  type Size,
} from '@/domain/reading/viewport';

import { useServices } from '../../hooks/useServices';
import { MarginTabs } from './MarginTabs';
import { PageView } from './page/PageView';
import { PageLoading, PageUnavailable } from './PageStates';
import { useNightPage } from './usePageLook';
import type { PageSource } from './usePageSource';
import type { PlaceControls } from './usePlace';

interface Props {
  book: Book;
  place: PlaceControls;
  source: PageSource;
  fit: PageFit;
  aspects: number[] | undefined;
  onMiddleTap(): void;
  onAllMarks(): void;
  children?: ReactNode;
}

/** The room between the bars: the page, its margin, and what stands in for it. */
export function ReaderStage({ book, place, source, fit, aspects, children, ...on }: Props) {
  const { page } = place;
  const { night } = useNightPage();
  const inFront = useIsFocused();
  const { width, height } = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const stage = measured ?? { width, height };
  usePageCount(book, page, source.shown && inFront);

  const size = fitPage(stage, aspects?.[page - 1] ?? USUAL_ASPECT, fit);
  return (
    <View
      testID="reader-stage"
      className="flex-1 overflow-hidden bg-well"
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser measures a screen that is under another as nothing.
        if (layout.height > 0) setMeasured({ width: layout.width, height: layout.height });
      }}
    >
      <PageView
        key={source.attempt}
        {...{ book, page, stage, fit, night, aspects, inFront }}
        expected={place.expected}
        pdf={source.pdf.file}
        onTurn={place.turnTo}
        onMiddleTap={on.onMiddleTap}
        onStatus={source.onStatus}
        onPdfFault={source.pdf.onFault}
      />
      {source.stuck && <PageUnavailable source={source} />}
      {!source.stuck && !source.shown && <PageLoading key={page} />}
      {!source.stuck && (
        <MarginTabs
          book={book}
          page={page}
          corner={keepOnStage(AT_REST, size, stage)}
          onMore={on.onAllMarks}
        />
      )}
      {children}
    </View>
  );
}

function usePageCount(book: Book, page: number, onScreen: boolean) {
  const { reading } = useServices();
  useEffect(() => {
    if (!onScreen) return;
    return reading.watchPage(book.id, page, {
      inForeground: AppState.currentState !== 'background',
    });
  }, [reading, book.id, page, onScreen]);
}

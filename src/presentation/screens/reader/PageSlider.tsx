import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { chapterAt, type Chapter } from '@/domain/reading/chapters';
import { pageWithin } from '@/domain/reading/readingIn';
import type { PrintedPages } from '@/domain/reading/printedPages';
import { pageAlongSlider } from '@/domain/reading/viewport';

import { PagePreview } from './PagePreview';

const THUMB = 20;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader's swipe moves this share of the book: the buttons beside it move one page. */
const STEP_SHARE = 0.05;

interface Props {
  book: Book;
  page: number;
  chapters: readonly Chapter[];
  printed: PrintedPages;
  onExpect(page: number): void;
  onChoose(page: number): void;
}

/** Runs from the right. The book stays where it is until the finger is lifted. */
export function PageSlider({ book, page, chapters, printed, onExpect, onChoose }: Props) {
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState<number>();
  const pageAt = (x: number) => pageAlongSlider(x - THUMB / 2, width - THUMB, book.pages);
  const at = held ?? page;
  const share = book.pages > 1 ? (at - 1) / (book.pages - 1) : 1;
  const travelled = share * Math.max(0, width - THUMB);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(({ x }) => setHeld(pageAt(x)))
    .onUpdate(({ x }) => setHeld(pageAt(x)))
    .onEnd(({ x }, completed) => completed && onChoose(pageAt(x)))
    .onFinalize(() => setHeld(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(10_000)
    .onEnd(({ x }, completed) => completed && onChoose(pageAt(x)));

  return (
    <View className="flex-1">
      {held !== undefined && (
        <PagePreview
          book={book}
          page={held}
          chapter={chapterAt(chapters, held)?.title}
          label={printed.labelOf(held)}
          onRest={onExpect}
        />
      )}
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          role="slider"
          accessible
          tabIndex={0}
          aria-label={strings.reader.slider}
          aria-valuemin={1}
          aria-valuemax={book.pages}
          aria-valuenow={at}
          aria-valuetext={printed.placeOf(at)}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const step = Math.ceil(book.pages * STEP_SHARE);
            onChoose(pageWithin(book, page + (actionName === 'increment' ? step : -step)));
          }}
          testID="page-slider"
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: 44, justifyContent: 'center' }}
        >
          <View className="h-1.5 flex-row overflow-hidden rounded-full bg-border">
            <View className="bg-brand" style={{ width: travelled + THUMB / 2 }} />
          </View>
          <View
            className="absolute rounded-full bg-primary"
            style={{ width: THUMB, height: THUMB, start: travelled }}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Bookmark } from '@/domain/bookmarks/record';
import type { Chapter } from '@/domain/reading/chapters';
import type { PrintedPages } from '@/domain/reading/printedPages';

import { IconButton } from '../../components/common/controls/IconButton';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { ReturnPill } from '../../components/common/feedback/ReturnPill';
import { FollowToggle } from '../../components/following/FollowToggle';
import { PageExplained } from '../../components/following/PageExplained';
import { useNightPage } from '../../hooks/reader/useNightPage';
import { useReader } from '../../hooks/reader/useReader';
import { useStable } from '../../hooks/useStable';
import { MarginMarks } from './MarginMarks';
import { PageSlider } from './PageSlider';
import type { PlaceControls } from './usePlace';

const words = strings.reader;
/** From here all the controls share one line. */
const ONE_LINE_WIDTH = 640;
/** Under this the page number makes room for the lesson's controls. */
const NARROW_WIDTH = 350;

/** Undefined at that end of the book. */
export interface Turns {
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

interface Props extends Turns {
  place: PlaceControls;
  whole: boolean;
  chapters: readonly Chapter[];
  printed: PrintedPages;
  marks: readonly Bookmark[];
  low: boolean;
  onPageNumber(): void;
}

export function ReaderFooter({ place, whole, chapters, printed, marks, low, ...on }: Props) {
  const { book, page, pagesShown } = useReader();
  const { night, toggle } = useNightPage();
  // So that a turn renders none of these buttons.
  const toggleNight = useStable(toggle);
  const previous = useStable(() => on.onPrevious?.());
  const next = useStable(() => on.onNext?.());
  const refit = useStable(() => place.showWhole(!whole || place.zoom > 1));
  const [width, setWidth] = useState(0);
  const oneLine = low || width >= ONE_LINE_WIDTH;
  const narrow = width > 0 && width < NARROW_WIDTH;
  const { returnPage } = place;
  const number = <PageNumber printed={printed} onPress={on.onPageNumber} />;

  const offers = (
    <View className={`shrink flex-row items-center ${oneLine ? 'max-w-[40%]' : ''}`}>
      {returnPage && !pagesShown.includes(returnPage) && (
        <View>
          <ReturnPill
            label={words.returnTo(printed.labelOf(returnPage))}
            onReturn={place.goBack}
            onDismiss={place.stay}
            testID="page-return"
          />
        </View>
      )}
      <MarginMarks marks={marks} />
    </View>
  );
  return (
    <View className="px-2" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {!oneLine && offers}
      <View className={oneLine ? 'flex-row items-center gap-1' : ''}>
        {oneLine && offers}
        <View className={`z-10 flex-row items-center ${oneLine ? 'min-w-[160px] flex-1' : ''}`}>
          {!oneLine && <FollowToggle />}
          <IconButton
            icon="chevron-right"
            size={15}
            label={words.previous}
            disabled={!on.onPrevious}
            onPress={previous}
            testID="page-previous"
          />
          <PageSlider
            {...{ book, page, chapters, printed }}
            onExpect={place.expect}
            onChoose={(to) => void place.jumpTo({ page: to })}
          />
          <IconButton
            icon="chevron-left"
            size={15}
            label={words.next}
            disabled={!on.onNext}
            onPress={next}
            testID="page-next"
          />
          {narrow && number}
        </View>
        <View className="shrink flex-row items-center">
          <View className="shrink grow flex-row items-center">
            {oneLine && <FollowToggle />}
            <PageExplained />
          </View>
          {!narrow && number}
          <IconButton
            role="switch"
            aria-checked={night}
            icon="adjust"
            tone={night ? 'primary' : 'ink'}
            label={words.nightPage}
            onPress={toggleNight}
            testID="night-page"
          />
          <IconButton
            icon={whole && place.zoom === 1 ? 'crop-alt' : 'expand'}
            label={whole && place.zoom === 1 ? words.croppedPage : words.wholePage}
            onPress={refit}
            testID="page-fit"
          />
        </View>
      </View>
    </View>
  );
}

/** The numbering in use comes first, and the other under it. */
function PageNumber({ printed, onPress }: { printed: PrintedPages; onPress(): void }) {
  const { book, page } = useReader();
  const inFile = strings.outOf(page, book.pages);
  const inPrint = printed.differ ? printed.printedOn(page) : undefined;
  const [first, second] =
    inPrint && printed.numbering === 'printed'
      ? [words.shortPage(inPrint), inFile]
      : [inFile, inPrint && words.printed(inPrint)];
  return (
    <Touchable
      aria-label={[first, second, words.jump.title].filter(Boolean).join('، ')}
      onPress={onPress}
      testID="page-number"
      className="min-h-[44px] min-w-[72px] justify-center rounded-xl px-2"
    >
      <AppText variant="label" align="center" aria-live="polite">
        {first}
      </AppText>
      {second && (
        <AppText variant="tiny" tone="secondary" align="center" numberOfLines={1}>
          {` ${second}`}
        </AppText>
      )}
    </Touchable>
  );
}

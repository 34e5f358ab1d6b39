import { useWindowDimensions, View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import type { Chapter } from '@/domain/reading/chapters';
import type { PrintedPages } from '@/domain/reading/printedPages';

import { IconButton } from '../../components/common/controls/IconButton';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { ReturnPill } from '../../components/common/feedback/ReturnPill';
import { PageSlider } from './PageSlider';
import { useNightPage, type Fit } from './usePageLook';
import type { PlaceControls } from './usePlace';

const words = strings.reader;
/** From here the controls share one line, which a phone on its side has no height to spare for. */
const ONE_LINE_WIDTH = 640;

interface Props {
  book: Book;
  place: PlaceControls;
  chapters: readonly Chapter[];
  printed: PrintedPages;
  fit: Fit;
  onPageNumber(): void;
}

export function ReaderFooter({ book, place, chapters, printed, fit, onPageNumber }: Props) {
  const { page, returnPage } = place;
  const oneLine = useWindowDimensions().width >= ONE_LINE_WIDTH;
  const label = printed.labelOf(page);
  const spoken = [
    strings.library.pageOf(page, book.pages),
    label && words.printed(label),
    words.jump.title,
  ];
  return (
    <View className={`px-2 ${oneLine ? 'flex-row items-center gap-2' : ''}`}>
      <View className={`z-10 flex-row items-center ${oneLine ? 'flex-1' : ''}`}>
        <IconButton
          icon="chevron-right"
          size={15}
          label={words.previous}
          disabled={page === 1}
          onPress={() => place.turnTo(page - 1)}
          testID="page-previous"
        />
        <PageSlider
          {...{ book, page, chapters, printed }}
          onExpect={place.expect}
          onChoose={(to) => place.jump(to, 'browse')}
        />
        <IconButton
          icon="chevron-left"
          size={15}
          label={words.next}
          disabled={page === book.pages}
          onPress={() => place.turnTo(page + 1)}
          testID="page-next"
        />
      </View>
      <View className="flex-row items-center">
        <View className={`flex-row ${oneLine ? '' : returnPage ? 'shrink grow' : 'flex-1'}`}>
          {returnPage && (
            <ReturnPill
              label={words.returnTo(returnPage)}
              onReturn={place.goBack}
              onDismiss={place.stay}
              testID="page-return"
            />
          )}
        </View>
        <Touchable
          aria-label={spoken.filter(Boolean).join('، ')}
          onPress={onPageNumber}
          testID="page-number"
          className="min-h-[44px] min-w-[72px] justify-center rounded-xl px-2"
        >
          <AppText variant="label" align="center" aria-live="polite">
            {strings.outOf(page, book.pages)}
          </AppText>
          {label && (
            <AppText variant="tiny" tone="secondary" align="center" numberOfLines={1}>
              {` ${words.printed(label)}`}
            </AppText>
          )}
        </Touchable>
        <LookButtons fit={fit} grows={!oneLine && !returnPage} />
      </View>
    </View>
  );
}

function LookButtons({ fit, grows }: { fit: Fit; grows: boolean }) {
  const { night, toggle: toggleNight } = useNightPage();
  return (
    <View className={`flex-row justify-end ${grows ? 'flex-1' : ''}`}>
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
        icon={fit.other === 'width' ? 'arrows-alt-h' : 'expand'}
        label={words.fitTo[fit.other]}
        onPress={fit.toggle}
        testID="page-fit"
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { lastRead } from '@/domain/library/shelf';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import type { RootState } from '../../store/createStore';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { IconChip } from '../common/display/IconChip';
import { Pill } from '../common/display/Pill';
import { ProgressBar } from '../common/display/ProgressBar';
import { HeroCard } from '../common/layout/HeroCard';
import { Row } from '../common/layout/Row';
import { createSelector } from '@reduxjs/toolkit';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useChapterTitle } from '../../hooks/reader/useChapterTitle';
import { usePrintedPages } from '../../hooks/reader/usePageLabel';
import { BookCover } from './BookCover';

const selectLastRead = createSelector(
  [(state: RootState) => state.catalog.catalog, (state: RootState) => state.reading],
  (catalog, reading) => catalog && lastRead(catalog, reading.values()),
);

function useResume(book: Book) {
  const navigation = useNavigation();
  return {
    testID: useFocusedTestID('continue-reading'),
    disabled: !useCanOpen(book.id),
    onPress: () => navigation.navigate('Reader', { id: book.id }),
  };
}

/** On Home. */
export function ContinueReadingRow() {
  const last = useAppSelector(selectLastRead, shallowEqual);
  return last && <BookRow book={last.book} page={last.page} />;
}

function BookRow({ book, page }: { book: Book; page: number }) {
  const resume = useResume(book);
  const place = usePrintedPages(book).placeOf(page);
  const where = resume.disabled ? strings.requiresConnection : place;
  return (
    <Row
      title={strings.library.continueReading}
      caption={`${book.title} · ${where}`}
      leading={<IconChip icon="book-open" tint={resume.disabled ? 'muted' : 'primary'} />}
      {...resume}
    />
  );
}

/** In the library. */
export function ContinueReadingHero() {
  const last = useAppSelector(selectLastRead, shallowEqual);
  return last && <BookHero book={last.book} page={last.page} />;
}

function BookHero({ book, page }: { book: Book; page: number }) {
  const resume = useResume(book);
  const place = usePrintedPages(book).placeOf(page);
  const chapter = useChapterTitle(book, page);
  const detail = resume.disabled ? strings.requiresConnection : chapter;
  return (
    <Touchable className="rounded-3xl" {...resume}>
      <HeroCard className="flex-row items-center gap-4 p-4">
        <BookCover book={book} large />
        <View className="flex-1 gap-0.5">
          <Pill label={strings.library.continueReading} className="self-start" />
          <AppText variant="heading" numberOfLines={2}>
            {book.title}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {[place, detail].filter(Boolean).join(' · ')}
          </AppText>
          <ProgressBar percent={percentOf(page, book.pages)} className="mt-1.5" />
        </View>
      </HeroCard>
    </Touchable>
  );
}

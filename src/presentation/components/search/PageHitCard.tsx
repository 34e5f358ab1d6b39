import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { chapterAt } from '@/domain/reading/chapters';
import type { PageResult } from '@/domain/search/results';

import { useOutline } from '../../hooks/reader/useBookFiles';
import { usePageLabel } from '../../hooks/reader/usePageLabel';
import { useHitBoxes } from '../../hooks/search/useHitBoxes';
import { useInTurn } from '../../hooks/search/useInTurn';
import { AppText } from '../common/display/AppText';
import { Pill } from '../common/display/Pill';
import { PageLines } from '../reader/PageLines';
import { ResultCard } from './ResultCard';
import { SnippetText } from './SnippetText';

const words = strings.search;
/** The rows that come and go with each keystroke should not each fetch a page. */
const AFTER_TYPING = { needsCalm: true };

interface Props {
  /** The copy that is read. */
  book: Book;
  result: PageResult;
  /** The book is open, so its title goes without saying. */
  inBook?: boolean;
  onPress(): void;
}

/** A book's own words are quoted. Of a scan it shows the lines themselves, and never their OCR. */
export function PageHitCard({ book, result, inBook, onPress }: Props) {
  const hit = result.hit();
  const label = usePageLabel(book)(hit.page);
  const chapter = chapterAt(useOutline(book).data?.chapters ?? [], hit.page);
  const hasPicture = !hit.snippet && book.boxesUrl !== undefined;
  return (
    <ResultCard
      icon={hit.title ? 'list-ul' : 'book-open'}
      title={[inBook ? strings.reader.page(label) : book.title]}
      place={!inBook && <Pill label={strings.reader.shortPage(label)} />}
      exact={hit.exact}
      remarks={[
        hit.title ? words.chapter : chapter?.title,
        hit.letters.length > 1 && words.runsOn,
        !hit.snippet && !hasPicture && words.machineRead,
      ]}
      onPress={onPress}
    >
      {hit.snippet && <SnippetText snippet={hit.snippet} />}
      {hasPicture && <HitLines key={`${book.id} ${hit.page}`} {...{ book, result }} />}
    </ResultCard>
  );
}

function HitLines({ book, result }: Pick<Props, 'book' | 'result'>) {
  const { page } = result.hit();
  const settled = useInTurn(result, AFTER_TYPING);
  const area = useInTurn(useHitBoxes(book, page, settled), AFTER_TYPING);
  if (!area) return <View className="h-[44px] rounded-lg bg-well" />;
  if (area.boxes.length > 0)
    return <PageLines book={book} page={page} boxes={area.lines} marked={area.boxes} />;
  return (
    <AppText variant="caption" tone="secondary">
      {words.machineRead}
    </AppText>
  );
}

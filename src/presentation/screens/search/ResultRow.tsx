import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import { anchorOf, titlesOf } from '@/domain/bookmarks/anchor';
import type { Mark } from '@/domain/bookmarks/mark';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Book } from '@/domain/catalog/schema';
import type { NamedResult, PageResult, Result, SpeechResult } from '@/domain/search/results';
import { snippetOf } from '@/domain/search/snippet';

import { AppText } from '../../components/common/display/AppText';
import { Pill } from '../../components/common/display/Pill';
import { PageHitCard } from '../../components/search/PageHitCard';
import { ResultCard } from '../../components/search/ResultCard';
import { SnippetText } from '../../components/search/SnippetText';
import { useEditBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useBookToRead } from '../../hooks/downloads/useBookToRead';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { usePageLabel } from '../../hooks/reader/usePageLabel';
import { useOpenSeries } from '../../hooks/series/useSeries';

const words = strings.search;
const DEFINITION_START = 160;

interface Props<Shown> {
  result: Shown;
  catalog: Catalog;
}

interface PageProps {
  onOpenPage(result: PageResult): void;
}

export const ResultRow = memo(function ResultRow({
  result,
  catalog,
  onOpenPage,
}: Props<Result> & PageProps) {
  if (result.kind === 'page') return <PageRow {...{ result, onOpenPage }} />;
  if (result.kind === 'speech') return <SpeechRow {...{ result, catalog }} />;
  if (result.kind === 'note') return <NoteRow {...{ result, catalog }} />;
  return <NameRow {...{ result, catalog }} />;
});

function PageRow({ result, onOpenPage }: PageProps & { result: PageResult }) {
  const book = useBookToRead(result.item);
  return <PageHitCard book={book} result={result} onPress={() => onOpenPage(result)} />;
}

function seriesOf(catalog: Catalog, lessonId: string): string | undefined {
  const found = catalog.locate(lessonId);
  return found && strings.library.lessonOf(found.section.title, found.number);
}

function SpeechRow({ result, catalog }: Props<SpeechResult>) {
  const openLesson = useOpenLesson();
  const { lessonId, second, snippet, exact, title } = result.hit();
  return (
    <ResultCard
      icon={title ? 'list-ul' : 'headphones'}
      title={[result.item.title]}
      place={<Pill label={formatClock(second)} />}
      exact={exact}
      remarks={[title ? words.chapter : words.machineHeard, seriesOf(catalog, lessonId)]}
      onPress={() => openLesson(lessonId, second)}
    >
      <SnippetText snippet={snippet} tone={title ? 'ink' : 'secondary'} />
    </ResultCard>
  );
}

function NoteRow({
  result: { item: mark, text, match },
  catalog,
}: Props<NamedResult & { item: Mark }>) {
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const edit = useEditBookmark();
  const { moment, page } = anchorOf(mark);
  const titles = titlesOf(mark, catalog, mark.titles);
  const book = catalog.book(page?.bookId ?? '');

  function open() {
    if (moment && catalog.lesson(moment.lessonId))
      return openLesson(moment.lessonId, moment.timeSec, moment.endSec);
    if (page && book)
      return navigation.navigate('Reader', { id: book.id, page: page.page, area: page.area });
    // Its lesson and book have been withdrawn, and the note is all that is left.
    edit(mark.id);
  }

  return (
    <ResultCard
      icon="bookmark"
      title={[titles.lesson ?? titles.book ?? strings.bookmarks.untitled]}
      place={
        moment ? (
          <Pill label={formatClock(moment.timeSec)} />
        ) : (
          book && page && <PagePill book={book} page={page.page} />
        )
      }
      exact={match.exact}
      onPress={open}
    >
      <SnippetText snippet={snippetOf(text, match)} />
    </ResultCard>
  );
}

function PagePill({ book, page }: { book: Book; page: number }) {
  return <Pill label={strings.reader.shortPage(usePageLabel(useBookToRead(book))(page))} />;
}

const ICONS = {
  section: 'layer-group',
  lesson: 'headphones',
  video: 'video',
  book: 'book',
  term: 'scroll',
} as const;
const SCREENS = { video: 'Video', book: 'Reader', term: 'Term' } as const;

function NameRow({ result, catalog }: Props<Exclude<NamedResult, { kind: 'note' }>>) {
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const openSeries = useOpenSeries();
  const { kind, item, text, match } = result;

  function open() {
    if (kind === 'lesson') return openLesson(item.id);
    if (kind === 'section') return openSeries(item.id);
    navigation.navigate(SCREENS[kind], { id: item.id });
  }

  return (
    <ResultCard
      icon={ICONS[kind]}
      title={snippetOf(text, match)}
      exact={match.exact}
      remarks={[
        kind === 'lesson' && seriesOf(catalog, item.id),
        kind === 'section' && catalog.track(item.trackId)?.title,
        kind === 'book' && item.lessonId && strings.reader.texts.kinds.transcript,
      ]}
      onPress={open}
    >
      {kind === 'term' && (
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {item.definition.slice(0, DEFINITION_START)}
        </AppText>
      )}
    </ResultCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { counted } from '@/core/format/count';
import { strings } from '@/core/strings';
import { nouns } from '@/core/strings/nouns';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Book, Section } from '@/domain/catalog/schema';
import { arrangeNotebook } from '@/domain/notebook/arrange';
import { countMarks } from '@/domain/notebook/filter';

import { Tile } from '../../components/common/layout/Tile';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { usePageLabel } from '../../hooks/reader/usePageLabel';
import { useReading } from '../../hooks/reader/useReading';
import { useAppSelector } from '../../hooks/useAppSelector';

const words = strings.series;

/** The series' book, volume by volume, and the learner's notes on it. */
export function SeriesTiles({ catalog, section }: { catalog: Catalog; section: Section }) {
  const volumes = catalog.volumesOf(section.id);
  const tiles = [
    ...volumes.map((book) => (
      <VolumeTile key={book.id} book={book} label={volumes.length > 1 ? book.title : words.text} />
    )),
    <NotesTile key="notes" catalog={catalog} section={section} />,
  ];
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map((tile) => (
        <View key={tile.key} className="grow basis-2/5 flex-row">
          {tile}
        </View>
      ))}
    </View>
  );
}

function VolumeTile({ book, label }: { book: Book; label: string }) {
  const navigation = useNavigation();
  const canOpen = useCanOpen(book.id);
  const page = useReading(book, (reading) =>
    reading.isOnlyFollowed ? undefined : reading.resume.page,
  );
  const labelOf = usePageLabel(book);
  const where = page ? strings.reader.shortPage(labelOf(page)) : counted(book.pages, nouns.page);
  return (
    <Tile
      testID={`section-book-${book.id}`}
      label={label}
      value={canOpen ? where : strings.requiresConnection}
      onPress={canOpen ? () => navigation.navigate('Reader', { id: book.id }) : undefined}
    />
  );
}

function NotesTile({ catalog, section }: { catalog: Catalog; section: Section }) {
  const navigation = useNavigation();
  const marks = useAppSelector((state) => state.marks);
  const count = useMemo(
    () => countMarks(arrangeNotebook(marks, catalog), { sectionId: section.id }).all,
    [marks, catalog, section],
  );
  return (
    <Tile
      testID="section-notes"
      label={words.notes}
      value={count > 0 ? counted(count, nouns.bookmark) : words.noNotes}
      onPress={() => navigation.navigate('Notebook', { sectionId: section.id })}
    />
  );
}

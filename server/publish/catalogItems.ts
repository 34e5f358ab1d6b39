import { addTo } from '@/core/groupBy';
import { foldArabic } from '@/core/text/fold';
import type { Book, PublishedLesson, Section, Term, Track, Video } from '@/domain/catalog/schema';

import type { WantedItem } from '../db/reviseCatalog';
import type { Source, SourceFile } from './folder/source';
import type { Followed } from './following/following';
import type { Identities, SourceItem } from './ids/identities';
import type { ConvertedMedia } from './pipeline/mediaPipeline';

type Fields<Item> = Omit<Item, 'id' | 'updatedAt'>;

/** The source as the catalog's items, in the order in which they are served. */
export function catalogItems(
  source: Source,
  ids: Identities,
  media: ConvertedMedia & { covers: Map<SourceFile, string> },
  followed: Followed,
): WantedItem[] {
  const items: WantedItem[] = [];
  const idOf = (item: SourceItem) => ids.of(item).id;
  const add = <Item>(item: SourceItem, fields: Fields<Item>) => {
    const { kind, id, origin } = ids.of(item);
    items.push({ kind, id, fields: JSON.stringify(fields), origin: JSON.stringify(origin) });
  };
  const converted = <T>(results: Map<string, T>, file: SourceFile): T => {
    const fields = results.get(ids.of(file).origin.contents[0] ?? '');
    if (!fields) throw new Error(`${file.shown} was not converted.`);
    return fields;
  };

  const termIds = new Map<SourceFile, string[]>();
  for (const entry of source.terms) {
    const { term, definition, lessons } = entry;
    add<Term>(entry, { term, normalized: foldArabic(term), definition });
    for (const lesson of lessons) addTo(termIds, lesson, idOf(entry));
  }
  for (const [lesson, spoken] of followed.spokenTerms) {
    termIds.set(lesson, [...new Set([...(termIds.get(lesson) ?? []), ...spoken.map(idOf)])]);
  }

  source.tracks.forEach((track, index) => {
    add<Track>(track, { title: track.title, order: index + 1, description: track.description });
    track.sections.forEach((section, index) => {
      const { title, teacher, description, ongoing, cover } = section;
      add<Section>(section, {
        ...{ trackId: idOf(track), title, order: index + 1, teacher, description, ongoing },
        coverUrl: cover && media.covers.get(cover),
      });
      section.lessons.forEach((lesson, index) => {
        const { soundUrl, ...audio } = converted(media.audio, lesson);
        add<PublishedLesson>(lesson, {
          ...{ sectionId: idOf(section), title: lesson.title, order: index + 1 },
          ...{ ...audio, termIds: termIds.get(lesson) ?? [], soundUrl },
          ...followed.lessons.get(lesson),
        });
      });
    });
  });

  // The library lists each kind whole, so a book's siblings are all those of its kind.
  const counts = { book: 0, transcript: 0 };
  for (const book of source.books) {
    const { lacksOcr: _lacksOcr, ...files } = converted(media.books, book);
    const kind = book.lesson ? 'transcript' : 'book';
    add<Book>(book, {
      ...{ title: book.title, order: ++counts[kind], kind, ...files },
      ...followed.books.get(book),
      ...{ author: book.author, edition: book.edition },
      lessonId: book.lesson && idOf(book.lesson),
      sectionId: book.section && idOf(book.section),
    });
  }

  source.videos.forEach((video, index) => {
    const { videoUrl, thumbUrl, durationSec, sizeBytes } = converted(media.video, video);
    add<Video>(video, {
      title: video.title,
      order: index + 1,
      videoUrl,
      thumbUrl,
      durationSec,
      sizeBytes,
    });
  });
  return items;
}

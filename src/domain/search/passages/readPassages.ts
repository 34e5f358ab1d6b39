import type { Book, Lesson } from '../../catalog/schema';
import { lessonMapSchema } from '../../following/lessonMap';
import { timedWordsSchema } from '../../following/timedWords';
import {
  bookLayoutSchema,
  bookOutlineSchema,
  bookTextSchema,
  secondTextSchema,
} from '../../reading/bookFiles';
import { bookPassages } from './bookPassages';
import type { Passage } from './passage';
import { spokenPassages } from './spokenPassages';

/** A book or lesson, by the media that holds its words. */
export type TextSource =
  | Pick<Book, 'id' | 'textUrl' | 'secondTextUrl' | 'layoutUrl' | 'outlineUrl'>
  | Pick<Lesson, 'id' | 'wordsUrl' | 'mapUrl'>;

/** Media is named by its content, so the same URLs mean the same words. Empty where it has none. */
export function urlsOf(source: TextSource): string {
  const urls =
    'textUrl' in source
      ? [source.textUrl, source.secondTextUrl, source.layoutUrl, source.outlineUrl]
      : [source.wordsUrl, source.mapUrl];
  return urls.filter(Boolean).join(' ');
}

export async function readPassages(
  source: TextSource,
  readJson: (url: string) => Promise<unknown>,
): Promise<Iterable<Passage[]>> {
  const read = async <T>(url: string | undefined, schema: { parse(json: unknown): T }) =>
    url ? schema.parse(await readJson(url)) : undefined;
  if (!('textUrl' in source)) {
    const words = await read(source.wordsUrl, timedWordsSchema);
    const map = await read(source.mapUrl, lessonMapSchema);
    return spokenPassages(words?.cues ?? [], map?.chapters ?? []);
  }
  const [text, second, outline, layout] = await Promise.all([
    read(source.textUrl, bookTextSchema),
    read(source.secondTextUrl, secondTextSchema),
    read(source.outlineUrl, bookOutlineSchema),
    read(source.layoutUrl, bookLayoutSchema),
  ]);
  if (!text) return [];
  return bookPassages({ text, second, chapters: outline?.chapters, soundText: layout?.soundText });
}

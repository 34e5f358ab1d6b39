import type { Catalog } from '../catalog/catalog';
import type { Book, Lesson, Video } from '../catalog/schema';
import { bookFilePaths } from '../reading/bookFiles';
import type { Copy, ItemType } from './record';

export type Item = Lesson | Book | Video;

export interface MediaFile {
  path: string;
  /** The catalog gives the size of an item's audio, PDF or video only. */
  sizeBytes?: number;
}

/** A catalog published by 1.0.0 does not say what its pictures weigh. */
const USUAL_PICTURE_BYTES = 35_000;

export function findItem(catalog: Catalog | undefined, type: ItemType, id: string) {
  return catalog?.[type](id);
}

export function typeOf(item: Item): ItemType {
  return 'audioUrl' in item ? 'lesson' : 'videoUrl' in item ? 'video' : 'book';
}

/** A section's lessons, then the volumes of its text and its transcripts. */
export function itemsOfSection(catalog: Catalog, sectionId: string): Item[] {
  const lessons = catalog.lessonsOf(sectionId);
  const texts = catalog.books.filter(
    (book) => (book.lessonId ? catalog.lesson(book.lessonId) : book)?.sectionId === sectionId,
  );
  return [...lessons, ...texts];
}

export function mainFileOf(item: Item): MediaFile & { sizeBytes: number } {
  const path =
    'audioUrl' in item ? item.audioUrl : 'videoUrl' in item ? item.videoUrl : item.pdfUrl;
  return { path, sizeBytes: item.sizeBytes };
}

/** What downloading it takes. The small files of a lesson or clip are too light to count. */
export function downloadBytesOf(item: Item): number {
  if (!('pdfUrl' in item)) return item.sizeBytes;
  return item.downloadBytes ?? item.sizeBytes + item.pages * USUAL_PICTURE_BYTES;
}

/** All that the item needs offline. */
export function copyOfItem(item: Item, catalog: Catalog | undefined): Copy {
  const main = { ...mainFileOf(item), folders: [], totalBytes: downloadBytesOf(item) };
  if ('videoUrl' in item) return { ...main, extras: [item.thumbUrl] };
  if ('audioUrl' in item) {
    const { mapUrl, wordsUrl, soundUrl } = item;
    const cover = catalog?.section(item.sectionId)?.coverUrl;
    const extras = [mapUrl, wordsUrl, soundUrl, cover].flatMap((path) => path ?? []);
    return { ...main, extras, lessonFiles: { mapUrl, wordsUrl, soundUrl } };
  }
  const folders = [item.pagesUrl, item.boxesUrl].flatMap((path) => path ?? []);
  const extras = bookFilePaths({ ...item, pages: 0 }).filter((path) => path !== main.path);
  return { ...main, extras, folders, book: item };
}

/** Its files and folders. */
export function pathsOf(copy: Copy | undefined): string[] {
  return copy ? [copy.path, ...copy.extras, ...copy.folders] : [];
}

/** Every file but the main one, those in its folders included. */
export function smallFilesOf({ path, extras, folders, book }: Copy): string[] {
  return book && folders.length > 0 ? bookFilePaths(book).filter((each) => each !== path) : extras;
}

/** Media files are named by their content, so the same paths are the same copy. */
export function sameCopy(a: Copy | undefined, b: Copy | undefined): boolean {
  return pathsOf(a).join() === pathsOf(b).join();
}

export function folderOf(mediaPath: string): string {
  return mediaPath.slice(0, mediaPath.lastIndexOf('/'));
}

/** Plain ASCII with the real extension, both of which iOS needs to open a file. */
export function fileNameOf(mediaPath: string): string {
  return mediaPath.replace('/media/', '').replaceAll('/', '_');
}

import type { Catalog } from '../catalog/catalog';
import type { Book, Lesson, Video } from '../catalog/schema';
import type { Edition, ItemType } from './record';

export type Item = Lesson | Book | Video;

export interface MediaFile {
  path: string;
  /** The catalog gives the size of an edition's main file only. */
  sizeBytes?: number;
}

export function findItem(catalog: Catalog | undefined, type: ItemType, id: string) {
  return catalog?.[type](id);
}

export function editionOfItem(item: Item): Edition {
  const { sizeBytes } = item;
  if ('audioUrl' in item) return { path: item.audioUrl, sizeBytes, extras: [] };
  if ('videoUrl' in item) return { path: item.videoUrl, sizeBytes, extras: [item.thumbUrl] };
  const extras = [item.coverUrl, item.outlineUrl, item.textUrl];
  return { path: item.pdfUrl, sizeBytes, extras, book: item };
}

export function pathsOf(edition: Edition | undefined): string[] {
  return edition ? [edition.path, ...edition.extras] : [];
}

/** Media files are named by their content, so the same paths are the same edition. */
export function sameEdition(a: Edition | undefined, b: Edition | undefined): boolean {
  return pathsOf(a).join() === pathsOf(b).join();
}

/** Plain ASCII with the real extension, both of which iOS needs to open a file. */
export function fileNameOf(mediaPath: string): string {
  return mediaPath.replace('/media/', '').replaceAll('/', '_');
}

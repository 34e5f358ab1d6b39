import type { Book, Lesson } from '../catalog/schema';
import type { ConnectionState } from '../connection/connectionService';
import { copyOfItem, downloadBytesOf, fileNameOf, pathsOf, sameCopy, type Item } from './copy';
import type { Copy, Download, Failure, LessonFiles } from './record';

export const MAX_RUNNING = 2;
const FREE_SPACE_FLOOR = 200e6;
export const CACHE_LIMIT = 200e6;

export function leavesRoom(freeBytes: number | undefined, neededBytes: number): boolean {
  return freeBytes === undefined || freeBytes - neededBytes >= FREE_SPACE_FLOOR;
}

/** The copy that is whole on the device, and so in use. */
export function copyOf(download: Download | undefined): Copy | undefined {
  return download?.state === 'done' ? download.wanted : download?.previous;
}

/** Whether an item is on the device, or can be had from the server. */
export function canOpen(download: Download | undefined, { online }: ConnectionState): boolean {
  return online || copyOf(download) !== undefined;
}

/** A book that 1.0.0 downloaded: until its pictures have come, only its PDF opens offline. */
export function lacksPictures(download: Download | undefined): boolean {
  const copy = copyOf(download);
  return copy?.book !== undefined && copy.folders.length === 0;
}

/** It is usable as it is, and waits only for small files that go with the same audio or PDF. */
export function isBeingCompleted({ wanted, previous }: Download): boolean {
  return previous?.path === wanted.path;
}

/** The book as it was downloaded, for as long as the catalog's is not whole on the device. */
export function bookToRead(book: Book, download: Download | undefined, online: boolean): Book {
  const copy = copyOf(download);
  // The pictures that such a copy names may no longer be served.
  if (!copy?.book || (online && lacksPictures(download))) return book;
  return sameCopy(copy, copyOfItem(book, undefined)) ? book : copy.book;
}

/** The lesson's map, words and sound file: those on the device, and else the catalog's. */
export function lessonFiles(lesson: Lesson, download: Download | undefined): LessonFiles {
  const held = copyOf(download)?.lessonFiles;
  return {
    mapUrl: held?.mapUrl ?? lesson.mapUrl,
    wordsUrl: held?.wordsUrl ?? lesson.wordsUrl,
    soundUrl: held?.soundUrl ?? lesson.soundUrl,
  };
}

export function copiesOf({ wanted, previous }: Download): Copy[] {
  return previous ? [wanted, previous] : [wanted];
}

export function isPending({ state }: Download): boolean {
  return state === 'queued' || state === 'downloading';
}

export function inQueueOrder(downloads: Download[]): Download[] {
  return downloads.sort((a, b) => a.order - b.order);
}

/** What keeps a download from starting, apart from its turn. */
export function obstacleTo(
  download: Download,
  { network, online }: ConnectionState,
  wifiOnly: boolean,
): 'wifi' | 'connection' | undefined {
  if (wifiOnly && network === 'cellular' && !download.anyNetwork) return 'wifi';
  return online ? undefined : 'connection';
}

/** The one way to change state, so that the fields which follow from it always agree. */
export function withState(
  download: Omit<Download, 'state' | 'progress' | 'localPath' | 'sizeBytes' | 'error'>,
  state: Download['state'],
  error: Failure | null = null,
): Download {
  const done = state === 'done';
  const copy = done ? download.wanted : download.previous;
  return {
    ...download,
    state,
    error,
    progress: done ? 1 : 0,
    localPath: copy ? fileNameOf(copy.path) : null,
    sizeBytes: download.wanted.totalBytes,
    anyNetwork: download.anyNetwork && !done,
    previous: done ? undefined : download.previous,
  };
}

/** After the publisher has replaced the item. */
export function withWanted(download: Download, wanted: Copy): Download {
  if (sameCopy(download.wanted, wanted)) return download;
  const previous = copyOf(download);
  return previous && sameCopy(previous, wanted)
    ? withState({ ...download, wanted: previous }, 'done')
    : withState({ ...download, wanted, previous }, 'queued');
}

/** After the file or folder at `lostPath` turned out to be gone. */
export function withoutCopy(download: Download, lostPath: string): Download {
  if (!pathsOf(copyOf(download)).includes(lostPath)) return download;
  const rest = { ...download, previous: undefined };
  return download.state === 'done'
    ? withState(rest, 'failed', 'missing')
    : withState(rest, download.state, download.error);
}

export type DownloadStatus = ReturnType<typeof statusOf>;

/** The stored state, or what a pending download is waiting for. */
export function statusOf(download: Download, connection: ConnectionState, wifiOnly: boolean) {
  const obstacle = isPending(download) ? obstacleTo(download, connection, wifiOnly) : undefined;
  return obstacle ?? download.state;
}

/** What the whole copies take up. */
export function bytesOnDevice(downloads: Download[]): number {
  return downloads.reduce((sum, download) => sum + (copyOf(download)?.totalBytes ?? 0), 0);
}

export function bytesToDownload(items: readonly Item[]): number {
  return items.reduce((sum, item) => sum + downloadBytesOf(item), 0);
}

/** Whether asking for it would start a download. */
export function canQueue(download: Download | undefined): boolean {
  return !download || download.state === 'failed';
}

import type { Book } from '../catalog/schema';
import type { ConnectionState } from '../connection/connectionService';
import { editionOfItem, fileNameOf, sameEdition } from './edition';
import type { Download, Edition, Failure } from './record';

export const MAX_RUNNING = 2;
const FREE_SPACE_FLOOR = 200e6;
export const CACHE_LIMIT = 200e6;

export function leavesRoom(freeBytes: number | undefined, neededBytes: number): boolean {
  return freeBytes === undefined || freeBytes - neededBytes >= FREE_SPACE_FLOOR;
}

/** The edition that is whole on the device, if any. */
export function copyOf(download: Download | undefined): Edition | undefined {
  return download?.state === 'done' ? download.edition : download?.previous;
}

/** Whether an item is on the device, or can be had from the server. */
export function canOpen(download: Download | undefined, { online }: ConnectionState): boolean {
  return online || copyOf(download) !== undefined;
}

/** The downloaded edition, for as long as the catalog's is not whole on the device. */
export function bookToRead(book: Book, download: Download | undefined): Book {
  const copy = copyOf(download);
  return copy?.book && !sameEdition(copy, editionOfItem(book)) ? copy.book : book;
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
  const copy = done ? download.edition : download.previous;
  return {
    ...download,
    state,
    error,
    progress: done ? 1 : 0,
    localPath: copy ? fileNameOf(copy.path) : null,
    sizeBytes: download.edition.sizeBytes,
    anyNetwork: download.anyNetwork && !done,
    previous: done ? undefined : download.previous,
  };
}

/** After the publisher has replaced the item. */
export function withEdition(download: Download, edition: Edition): Download {
  if (sameEdition(download.edition, edition)) return download;
  const previous = copyOf(download);
  const state = sameEdition(previous, edition) ? 'done' : 'queued';
  return withState({ ...download, edition, previous }, state);
}

/** After a file of `lost` turned out to be gone. */
export function withoutCopy(download: Download, lost: Edition): Download {
  if (!sameEdition(copyOf(download), lost)) return download;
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

/** What the whole copies take up, by the catalog's sizes. */
export function bytesOnDevice(downloads: Download[]): number {
  return totalBytes(downloads.flatMap((download) => copyOf(download) ?? []));
}

export function totalBytes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Whether asking for it would start a download. */
export function canQueue(download: Download | undefined): boolean {
  return !download || download.state === 'failed';
}

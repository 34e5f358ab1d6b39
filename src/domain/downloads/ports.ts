import type { Failure } from './record';

/** Why a file could not be had. */
export class MediaError extends Error {
  constructor(
    readonly failure: Failure,
    cause?: unknown,
  ) {
    super(`Could not get the file: ${failure}`, { cause });
  }
}

export interface OpenFile {
  uri: string;
  release(): void;
}

export interface FetchOptions {
  signal: AbortSignal;
  /** Counts from the start of the file, also where it carries on. */
  onBytes(written: number): void;
  /** A large file: it carries on from what an earlier attempt at `name` left, where it can. */
  resumable: boolean;
}

/**
 * The media files, for downloads and for what was only opened. A name may be `folder/file`, so
 * that a book's thousand pictures are listed and deleted as one.
 */
export interface FileStore {
  /** The files and folders, but not what the folders hold. */
  list(): Promise<string[]>;
  /** Undefined where there is no such file. */
  stat(name: string): Promise<{ size: number; storedAt: number } | undefined>;
  /**
   * Streams the reply into `name`. Rejects with a `MediaError`, at once on abort, and may then
   * leave part of the file.
   */
  fetch(url: string, name: string, options: FetchOptions): Promise<void>;
  /** Replaces any file called `to`, and makes its folder. */
  rename(from: string, to: string): Promise<void>;
  open(name: string): Promise<OpenFile>;
  readText(name: string): Promise<string>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Deletes a file, or a folder with all that it holds. One that is not there is no fault. */
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
  /** Undefined where the device does not tell. */
  freeBytes(): Promise<number | undefined>;
}

/** The whole percent of each running download, by item id. */
export type DownloadProgress = Record<string, number | undefined>;

/** The browser's other tabs, which share the records and the files. */
export interface OtherTabs {
  /** Resolves, with the way to end the turn, once no other tab is running the queue. */
  takeTurn(): Promise<() => void>;
  tellProgress(progress: DownloadProgress): void;
  onProgress(listener: (progress: DownloadProgress) => void): void;
}

export interface DownloadDevices {
  files: FileStore;
  otherTabs?: OtherTabs;
  /** Whether PDFs are left to the browser's viewer, if it has one. If not, they are fetched whole. */
  streamsPdf: boolean;
  /** Whether it can ever tell Wi-Fi from cellular, which a device that is offline does not show. */
  tellsNetworkKind: boolean;
}

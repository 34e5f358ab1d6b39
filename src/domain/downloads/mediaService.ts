import type { Book, Lesson, Video } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { DownloadService } from './downloadService';
import { fileNameOf, mainFileOf, type MediaFile } from './copy';
import type { MediaFiles } from './mediaFiles';
import { MediaError, type DownloadDevices, type OpenFile } from './ports';
import type { Copy } from './record';
import { canOpen, copyOf } from './rules';
import { parseJson, stoppedError, type Watcher } from './transfers';

/** Call `release` when done with it: until then a local file outlives its deletion. */
export interface MediaSource extends OpenFile {
  local: boolean;
  /** The media path of what was opened, which for an older download is not the catalog's. */
  path: string;
}

type Deps = Pick<Foundation, 'records' | 'storage' | 'connection' | 'serverUrl'> &
  DownloadDevices & { mediaFiles: MediaFiles; downloads: DownloadService };

/** Where a lesson, clip or book is to be had: on the device if possible, else from the server. */
export class MediaService {
  constructor(private readonly deps: Deps) {}

  canOpen(itemId: string): boolean {
    return canOpen(this.deps.records.downloads.find(itemId), this.deps.connection.state.get());
  }

  /** Never rejects. */
  async sourceOf(item: Lesson | Video): Promise<MediaSource> {
    const copy = this.copyOf(item.id);
    return (copy && (await this.openMain(item.id, copy))) ?? this.remote(mainFileOf(item));
  }

  /** A cover, a thumbnail or the picture of a page. Never rejects. */
  async pictureOf(path: string): Promise<MediaSource> {
    return (await this.openLocal({ path }).catch(() => undefined)) ?? this.remote({ path });
  }

  /** A picture as a file on the device, fetched first if need be. Rejects with a `MediaError`. */
  fetchPicture(path: string): Promise<MediaSource | undefined> {
    return this.withFile({ path }, {}, () => this.openLocal({ path }));
  }

  hasPdf(book: Book): Promise<boolean> {
    return this.deps.mediaFiles.has(mainFileOf(book)).catch(() => false);
  }

  /** Rejects with a `MediaError`, or with an `AbortError` once `signal` is aborted. */
  async openPdf(book: Book, watcher: Watcher = {}): Promise<MediaSource> {
    const pdf = mainFileOf(book);
    const erased = this.deps.storage.watchForErasure();
    const onDevice = await this.openMain(book.id, pdf);
    if (onDevice) return onDevice;
    if (erased()) throw stoppedError();
    if (this.deps.streamsPdf) return this.remote(pdf);
    return this.withFile(pdf, watcher, async () => {
      const fetched = await this.openMain(book.id, pdf);
      if (!fetched) throw new MediaError('storage');
      return fetched;
    });
  }

  /** For a PDF that would not open. A download is given up only where it can be fetched again. */
  async forgetCached(book: Book): Promise<void> {
    const { connection, downloads, files } = this.deps;
    const pdf = mainFileOf(book);
    const downloaded = this.copyOf(book.id)?.path === pdf.path;
    if (downloaded && !(await connection.check())) return;
    await files.remove(fileNameOf(pdf.path)).catch(() => undefined);
    if (!downloaded) return;
    await downloads.markLost(book.id, pdf.path);
    await downloads.retry([book.id]);
  }

  /** Rejects with a `MediaError`. */
  readJson(path: string): Promise<unknown> {
    const { files, mediaFiles } = this.deps;
    return this.withFile({ path }, {}, async () => {
      const name = mediaFiles.nameOf(path);
      const json = parseJson(await files.readText(name));
      if (json !== undefined) return json;
      // It was checked when it arrived, so it was damaged here.
      await files.remove(name);
      await mediaFiles.obtain({ path });
      return parseJson(await files.readText(name));
    });
  }

  private async withFile<T>(file: MediaFile, watcher: Watcher, job: () => Promise<T>): Promise<T> {
    const { mediaFiles, connection } = this.deps;
    const letGo = mediaFiles.hold([file.path]);
    try {
      await mediaFiles.obtain(file, watcher);
      return await job();
    } catch (error) {
      if (error instanceof MediaError) void connection.check();
      throw error;
    } finally {
      letGo();
    }
  }

  private async openMain(itemId: string, file: MediaFile): Promise<MediaSource | undefined> {
    const downloaded = this.copyOf(itemId)?.path === file.path;
    try {
      const source = await this.openLocal(file);
      if (!source && downloaded) void this.deps.downloads.markLost(itemId, file.path);
      return source;
    } catch {
      // A store that cannot be read just now has not lost the file.
      return undefined;
    }
  }

  private async openLocal(file: MediaFile): Promise<MediaSource | undefined> {
    const { files, mediaFiles } = this.deps;
    if (!(await mediaFiles.has(file))) return undefined;
    const letGo = mediaFiles.hold([file.path]);
    const opened = await files.open(mediaFiles.nameOf(file.path)).catch((error: unknown) => {
      letGo();
      throw error;
    });
    const release = () => {
      opened.release();
      letGo();
    };
    return { uri: opened.uri, local: true, path: file.path, release };
  }

  private remote({ path }: MediaFile): MediaSource {
    return { uri: this.deps.serverUrl + path, local: false, path, release: () => undefined };
  }

  private copyOf(itemId: string): Copy | undefined {
    return copyOf(this.deps.records.downloads.find(itemId));
  }
}

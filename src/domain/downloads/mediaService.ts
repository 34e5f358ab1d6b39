import type { Book, Lesson, Video } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { DownloadService } from './downloadService';
import { editionOfItem, fileNameOf, pathsOf, sameEdition, type MediaFile } from './edition';
import type { MediaFiles } from './mediaFiles';
import { MediaError, type DownloadDevices, type OpenFile } from './ports';
import type { Edition } from './record';
import { canOpen, copyOf } from './rules';
import { parseJson, stoppedError, type Watcher } from './transfers';

/** Call `release` when done with it: until then a local file outlives its deletion. */
export interface MediaSource extends OpenFile {
  local: boolean;
}

type Deps = Pick<Foundation, 'records' | 'connection' | 'serverUrl'> &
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
    return (copy && (await this.openEdition(item.id, copy))) ?? this.remote(editionOfItem(item));
  }

  /** A cover or thumbnail. Never rejects. */
  async pictureOf(path: string): Promise<MediaSource> {
    return (await this.openLocal({ path }, [path]).catch(() => undefined)) ?? this.remote({ path });
  }

  hasPdf(book: Book): Promise<boolean> {
    return this.deps.mediaFiles.has(editionOfItem(book)).catch(() => false);
  }

  /** Rejects with a `MediaError`, or with an `AbortError` once `signal` is aborted. */
  async openPdf(book: Book, watcher: Watcher = {}): Promise<MediaSource> {
    const edition = editionOfItem(book);
    const erased = this.deps.mediaFiles.watchForErasure();
    const onDevice = await this.openEdition(book.id, edition);
    if (onDevice) return onDevice;
    if (erased()) throw stoppedError();
    if (this.deps.streamsPdf) return this.remote(edition);
    return this.withFile(edition, watcher, async () => {
      const fetched = await this.openEdition(book.id, edition);
      if (!fetched) throw new MediaError('storage');
      return fetched;
    });
  }

  /** For a PDF that would not open. A download is given up only where it can be fetched again. */
  async forgetCached(book: Book): Promise<void> {
    const { connection, downloads, files } = this.deps;
    const edition = editionOfItem(book);
    const downloaded = this.copyOf(book.id)?.path === edition.path;
    if (downloaded && !(await connection.check())) return;
    await files.remove(fileNameOf(edition.path)).catch(() => undefined);
    if (!downloaded) return;
    await downloads.markLost(book.id, edition);
    await downloads.retry([book.id]);
  }

  /** Rejects with a `MediaError`. */
  readJson(path: string): Promise<unknown> {
    const { files, mediaFiles } = this.deps;
    const name = fileNameOf(path);
    return this.withFile({ path }, {}, async () => {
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

  private async openEdition(itemId: string, edition: Edition): Promise<MediaSource | undefined> {
    const downloaded = sameEdition(this.copyOf(itemId), edition);
    try {
      const source = await this.openLocal(edition, pathsOf(edition));
      if (!source && downloaded) void this.deps.downloads.markLost(itemId, edition);
      return source;
    } catch {
      // A store that cannot be read just now has not lost the file.
      return undefined;
    }
  }

  private async openLocal(file: MediaFile, held: string[]): Promise<MediaSource | undefined> {
    const { files, mediaFiles } = this.deps;
    if (!(await mediaFiles.has(file))) return undefined;
    const letGo = mediaFiles.hold(held);
    const opened = await files.open(fileNameOf(file.path)).catch((error: unknown) => {
      letGo();
      throw error;
    });
    const release = () => {
      opened.release();
      letGo();
    };
    return { uri: opened.uri, local: true, release };
  }

  private remote({ path }: MediaFile): MediaSource {
    return { uri: this.deps.serverUrl + path, local: false, release: () => undefined };
  }

  private copyOf(itemId: string): Edition | undefined {
    return copyOf(this.deps.records.downloads.find(itemId));
  }
}

import { MediaError, type DownloadDevices, type FileStore } from '@/domain/downloads/ports';

import { FakeMedia } from '../support/fakeMedia';
import type { World } from './world';

/** The media folder in memory: `createDownloadServices({ ...foundation, ...files.connect() })`. */
export class MemoryFiles {
  readonly stored = new Map<string, { content: Buffer; size: number; storedAt: number }>();
  readonly media: FakeMedia;
  freeBytes: number | undefined = 10e9;
  private launches = 0;

  constructor(private readonly world: World) {
    this.media = new FakeMedia(() => world.server);
  }

  /** The files and folders, but not what the folders hold. */
  get names(): string[] {
    return [...new Set([...this.stored.keys()].map((name) => name.split('/')[0]))].sort();
  }

  put(name: string, content: Buffer, size = content.length): void {
    this.stored.set(name, { content, size, storedAt: this.world.clock.now() });
  }

  /** One launch, which kills the one before it, unless that is another tab. */
  connect({ asAnotherTab = false, streamsPdf = false } = {}): DownloadDevices {
    const launch = asAnotherTab ? this.launches : ++this.launches;
    const alive = () => (launch === this.launches ? Promise.resolve() : new Promise(() => {}));
    const content = (name: string) => this.stored.get(name).content;
    const store: FileStore = {
      list: async () => this.names,
      stat: async (name) => this.stored.get(name),
      fetch: (url, name, { signal, onBytes }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new MediaError('connection')));
          const receive = async () => {
            for await (const arrived of this.media.get(url, this.stored.get(name)?.size)) {
              await alive();
              if (signal.aborted) return;
              this.put(name, arrived);
              onBytes(arrived.length);
            }
          };
          receive().then(resolve, async ({ message }) => {
            await alive();
            reject(new MediaError(message.startsWith('HTTP') ? 'server' : 'connection'));
          });
        }),
      rename: async (from, to) => {
        this.put(to, content(from));
        this.stored.delete(from);
      },
      open: async (name) => ({ uri: `memory:${name}`, release: () => {} }),
      readText: async (name) => content(name).toString(),
      readBytes: async (name) => content(name),
      remove: async (name) => {
        if (this.stored.delete(name) || name.includes('.')) return;
        for (const key of this.stored.keys())
          if (key.startsWith(`${name}/`)) this.stored.delete(key);
      },
      clear: async () => this.stored.clear(),
      freeBytes: async () => this.freeBytes,
    };
    const mortal = Object.entries(store).map(([name, call]) => [
      name,
      (...args) => alive().then(() => call(...args)),
    ]);
    return { files: Object.fromEntries(mortal), streamsPdf, tellsNetworkKind: true };
  }
}

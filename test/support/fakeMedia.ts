import type { FakeServer } from './fakeServer';

type MediaFault = 'error' | 'captive-portal' | 'cut' | 'cut-silently';

/** The server's media. Every file that its catalog names is there, with the catalog's size. */
export class FakeMedia {
  /** The path of each request so far. */
  readonly asked: string[] = [];
  /** The byte that each request for the rest of a file started at. */
  readonly resumedAt: number[] = [];
  private readonly served = new Map<string, Buffer>();
  private readonly faults = new Map<string, MediaFault>();
  private readonly gates = new Map<string, Promise<void>>();

  constructor(private readonly server: () => FakeServer) {}

  /** Gives a path its content. An object is served as JSON. */
  serve(path: string, content: string | Uint8Array | object): void {
    const raw = typeof content === 'string' || content instanceof Uint8Array;
    this.served.set(path, Buffer.from(raw ? content : JSON.stringify(content)));
  }

  /** With no fault, the path works again. A cut comes at 25%. */
  fail(path: string, fault?: MediaFault): void {
    this.faults.set(path, fault);
  }

  /** Stops the path's transfers at 25% until the returned function is called. */
  hold(path: string): () => void {
    let open: () => void;
    this.gates.set(path, new Promise((resolve) => (open = resolve)));
    return () => {
      this.gates.delete(path);
      open();
    };
  }

  /** Yields all that has arrived so far. Throws `HTTP <status>`, or that the connection is lost. */
  async *get(url: string, heldBytes = 0): AsyncGenerator<Buffer> {
    const path = url.slice(url.indexOf('/media/'));
    this.asked.push(path);
    if (heldBytes > 0) this.resumedAt.push(heldBytes);
    const fault = this.faults.get(path) ?? this.server().fault;
    if (fault === 'drop' || fault === 'slow') throw new Error('The connection was lost');
    if (fault === 'captive-portal') return yield Buffer.from('<html>Sign in</html>');
    const content = this.contentOf(path);
    if (fault === 'error' || !content) throw new Error(`HTTP ${content ? 500 : 404}`);
    yield content.subarray(0, Math.floor(content.length / 4));
    await this.gates.get(path);
    if (fault === 'cut' || fault === 'cut-short') throw new Error('The connection was lost');
    if (fault !== 'cut-silently') yield content;
  }

  private contentOf(path: string): Buffer | undefined {
    if (this.served.has(path)) return this.served.get(path);
    const { sections, lessons, books, videos } = this.server().catalog;
    const folder = path.slice(0, path.lastIndexOf('/'));
    const item = [...books, ...videos, ...sections, ...lessons].find((i) =>
      Object.values(i).some((value) => value === path || value === folder),
    );
    if (!item) return undefined;
    if (path.endsWith('.webp')) return Buffer.from('RIFF....WEBP');
    if (path.endsWith('.jpg')) return Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
    if (!path.endsWith('.json')) return Buffer.alloc(item.sizeBytes);
    if (!('pages' in item)) return Buffer.from('{}');
    const each = <T>(value: T) => Array.from({ length: item.pages }, () => value);
    const outline = { v: 1, chapters: [], labels: null, aspects: each(0.7) };
    const text = { v: 1, ocr: false, pages: each({ layer: '', ocr: '' }) };
    return Buffer.from(JSON.stringify(path === item.outlineUrl ? outline : text));
  }
}

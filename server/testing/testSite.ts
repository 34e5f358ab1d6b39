import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { catalogReplySchema, type CatalogReply } from '@/domain/catalog/schema';

import { openCatalogReader } from '../db/catalogReader';
import { publish } from '../publish/publish';
import type { PublishOptions } from '../publish/publishOptions';

/** A publisher's folder and a data folder, side by side in a temporary one. */
export class TestSite {
  readonly root = fs.mkdtempSync(path.join(tmpdir(), 'durus-'));
  readonly folder = path.join(this.root, 'lessons');
  readonly dataDir = path.join(this.root, 'data');

  /** Given a test's context, it removes itself when that test ends. */
  constructor(test?: { after(cleanUp: () => void): void }) {
    fs.mkdirSync(this.folder);
    test?.after(() => this.dispose());
  }

  /** The absolute path of a file in the publisher's folder, whose parent is made if need be. */
  path(name: string): string {
    const file = path.join(this.folder, name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    return file;
  }

  write(files: Record<string, string | Buffer>): this {
    for (const [name, content] of Object.entries(files)) fs.writeFileSync(this.path(name), content);
    return this;
  }

  move(from: string, to: string): void {
    fs.renameSync(this.path(from), this.path(to));
  }

  remove(name: string): void {
    fs.rmSync(this.path(name), { recursive: true });
  }

  /** Publishes without OCR unless asked, and returns what was printed. */
  async publish(options: Partial<PublishOptions> = {}): Promise<string> {
    const lines: string[] = [];
    const { folder, dataDir } = this;
    const output = { line: (text: string) => lines.push(text) };
    await publish({ folder, dataDir, ocr: false, output, ...options });
    return lines.join('\n');
  }

  /** The catalog as the server would send it, checked against the schema. */
  catalog(since?: string): CatalogReply {
    return catalogReplySchema.parse(openCatalogReader(this.dataDir)?.read(since));
  }

  /** The file behind a catalog URL. */
  media(url: string): string {
    return path.join(this.dataDir, url);
  }

  dispose(): void {
    fs.rmSync(this.root, { recursive: true, force: true });
  }
}

/** Every path under a folder with its size and time of change, to show that nothing was touched. */
export function snapshotOf(folder: string): string[] {
  return ['.', ...fs.readdirSync(folder, { recursive: true, encoding: 'utf8' })]
    .sort()
    .map((name) => {
      const { size, mtimeMs } = fs.lstatSync(path.join(folder, name));
      return `${name} ${size} ${mtimeMs}`;
    });
}

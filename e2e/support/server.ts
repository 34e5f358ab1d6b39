import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { bin } from '../../package.json';
import type { CatalogReply } from '../../src/domain/catalog/schema';

const DURUS = path.resolve(__dirname, '../..', bin.durus);

/** A folder that is removed when this process ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'durus-'));
  scratch.push(folder);
  return folder;
}
const scratch: string[] = [];
process.on('exit', () => scratch.forEach((f) => rmSync(f, { recursive: true, force: true })));

/** The built `durus serve`. With an empty data folder it serves the sample. */
export async function startServer({ dataDir = scratchFolder(), port = 0 } = {}) {
  const child = spawn(process.execPath, [DURUS, 'serve', '--data', dataDir, '--port', `${port}`], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const [printed] = await Promise.race([once(child.stdout, 'data'), exited]);
  const [url] = String(printed).match(/http:\S+/);
  return {
    url,
    dataDir,
    port: Number(new URL(url).port),
    catalog: async (): Promise<CatalogReply> => (await fetch(`${url}/catalog`)).json(),
    publish: (folder: string, ...flags: string[]) =>
      promisify(execFile)(process.execPath, [
        DURUS,
        'publish',
        folder,
        '--data',
        dataDir,
        ...flags,
      ]),
    /** Cuts every connection at once. */
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;

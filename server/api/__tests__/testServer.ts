import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { TestContext } from 'node:test';

import { createServer } from '../createServer';
import { day, lessonRow, writeCatalog } from './dataFolder';

/** Unlike fetch, this sends the path and headers as given, and leaves the body encoded. */
export async function send(
  origin: string,
  target: string,
  headers = {},
  options: https.RequestOptions = {},
) {
  const { request } = origin.startsWith('https:') ? https : http;
  const outgoing = request(origin, { path: target, headers, agent: false, ...options }).end();
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  const body = await buffer(response);
  return {
    status: response.statusCode,
    headers: response.headers,
    body,
    json: () => JSON.parse(body.toString()),
  };
}

/** A real server on a free port, with a one-lesson sample and no data folder yet. */
export async function startServer(t: TestContext) {
  const root = mkdtempSync(path.join(tmpdir(), 'durus-api-'));
  const [dataDir, webDir, sampleDir] = ['data', 'web', 'sample'].map((n) => path.join(root, n));
  writeCatalog(sampleDir, [lessonRow(999, day(1))], 'sample');
  const app = createServer({ dataDir, webDir, sampleDir });
  t.after(async () => {
    await app.close();
    rmSync(root, { recursive: true, force: true });
  });
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  const get = (target: string, headers = {}, method = 'GET') =>
    send(origin, target, headers, { method });
  return { app, root, origin, dataDir, webDir, sampleDir, get };
}

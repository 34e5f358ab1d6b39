import { once } from 'node:events';
import { createServer } from 'node:http';

import { openFoundation } from '@/domain/foundation';
import { World } from '@test/rules/world';
import { aLesson } from '@test/support/catalogFixture';

import { createCatalogApi } from '../catalogApi';

/** The fake server on a real socket, and the app syncing from it through axios. */
async function connect(timeout?: number) {
  const world = new World();
  const headers = [];
  const http = createServer((request, response) => {
    headers.push(...Object.keys(request.headers));
    const { searchParams } = new URL(request.url, 'http://fake');
    const reply = world.server.respond(Object.fromEntries(searchParams));
    if (reply) response.writeHead(reply.status).end(reply.body);
    else if (world.server.fault === 'drop') request.socket.destroy();
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  servers.push(http);
  const catalogApi = createCatalogApi(`http://127.0.0.1:${http.address().port}`, timeout);
  const app = await openFoundation({ ...(await world.launch()), catalogApi });
  return { world, headers, ...app };
}

const servers = [];
afterAll(() => servers.forEach((http) => http.close().closeAllConnections()));

test.each(['slow', 'error', 'drop', 'cut-short', 'captive-portal'])(
  'a reply that is %s leaves the cache as it was',
  async (fault) => {
    const { world, connection, catalog } = await connect(fault === 'slow' ? 100 : undefined);
    const before = new Map(world.disk.values);
    world.server.publish({ removed: [{ kind: 'lesson', id: 'l1' }] });
    world.server.fault = fault;
    expect(await connection.check()).toBe(false);
    expect(world.disk.values).toEqual(before);
    expect(catalog.current.lesson('l1')).toBeDefined();
  },
);

test('a sound reply is taken, and nothing that identifies the learner is sent', async () => {
  const { world, connection, catalog, headers } = await connect();
  world.server.publish({ lessons: [aLesson('n1')] });
  expect(await connection.check()).toBe(true);
  expect(catalog.current.lesson('n1').title).toBe('درس n1');
  expect(headers.sort()).toEqual(['accept', 'accept-encoding', 'connection', 'host', 'user-agent']);
});

test.each(['https://elsewhere.example/a.mp3', '//elsewhere.example/a.mp3', '/media/../catalog.db'])(
  'a catalog that points to %s is refused',
  async (audioUrl) => {
    const { world, connection, catalog } = await connect();
    world.server.publish({ lessons: [aLesson('n1', { audioUrl })] });
    expect(await connection.check()).toBe(false);
    expect(catalog.current.lesson('n1')).toBeUndefined();
  },
);

test("a later server's unknown kinds are passed over, and the rest of its reply is taken", async () => {
  const { world, connection, catalog } = await connect();
  world.server.publish({
    books: [{ ...world.server.catalog.books[0], id: 'n1', kind: 'manuscript' }],
    removed: [
      { kind: 'quiz', id: 'an id/of another form' },
      { kind: 'lesson', id: 'l1' },
    ],
  });
  expect(await connection.check()).toBe(true);
  expect([catalog.current.lesson('l1'), catalog.current.book('n1').kind]).toEqual([
    undefined,
    'book',
  ]);
});

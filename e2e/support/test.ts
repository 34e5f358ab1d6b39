import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import type { Book, CatalogReply, PublishedLesson } from '../../src/domain/catalog/schema';
import { exposeAudio } from './browser';
import { startServer, type Server } from './server';

interface Sample extends CatalogReply {
  /** The ten-minute lesson that opens the first track. */
  lesson: PublishedLesson;
  /** The 41-page text of its section. */
  book: Book;
}

/** Every test also checks that the app threw nothing, and asked no other host for anything. */
export const test = base.extend<{ ownServer: Server }, { sampleServer: Server; sample: Sample }>({
  sampleServer: [({}, provide) => serve(provide), { scope: 'worker' }],
  /** For a test that publishes, or stops the server. */
  ownServer: ({}, provide) => serve(provide),
  sample: [
    async ({ sampleServer }, provide) => {
      const catalog = await sampleServer.catalog();
      const lesson = catalog.lessons.find(({ title }) => title === 'كيف تدرس درسًا');
      const book = catalog.books.find(({ title }) => title === 'دليل الدارس');
      await provide({ ...catalog, lesson, book });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ sampleServer }, provide) => provide(sampleServer.url),
  page: async ({ page }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
    });
    await exposeAudio(page);
    await provide(page);
    expect(faults).toEqual([]);
  },
});

async function serve(provide: (server: Server) => Promise<void>) {
  const server = await startServer();
  await provide(server);
  await server.stop();
}

export async function expectAccessible(page: Page) {
  // A sheet that is still fading in has a lower contrast than it ends with.
  await page.waitForFunction(() =>
    document.getAnimations().every((a) => a.effect.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

export { expect };

import { MemoryFiles } from '@test/rules/memoryFiles';
import { settle, World } from '@test/rules/world';

import { createDownloadServices } from '..';
import type { DownloadProgress, OtherTabs } from '../ports';

/** A device whose download services can be launched, killed and opened in several tabs. */
export class Device extends World {
  readonly files = new MemoryFiles(this);
  readonly media = this.files.media;
  private turn = Promise.resolve();
  private readonly hearers = new Set<(progress: DownloadProgress) => void>();

  async start(options: { sync?: boolean; streamsPdf?: boolean; tab?: boolean } = {}) {
    const devices = this.files.connect({ ...options, asAnotherTab: options.tab });
    const foundation = await this.launch(options);
    const otherTabs = options.tab ? this.otherTabs() : undefined;
    const services = createDownloadServices({ ...foundation, ...devices, otherTabs });
    await settle();
    const find = (id: string) => foundation.records.downloads.find(id);
    return {
      ...foundation,
      ...services,
      find,
      states: (...ids: string[]) => ids.map((id) => find(id)?.state),
      lesson: (id: string) => foundation.catalog.current.lesson(id),
      book: (id: string) => foundation.catalog.current.book(id),
      /** Queues, and lets run whatever can. */
      async add(...args: Parameters<typeof services.downloads.add>) {
        const result = await services.downloads.add(...args);
        await settle();
        return result;
      },
    };
  }

  /** Lets time pass a second at a time, and all that each one sets off. */
  async wait(seconds: number) {
    for (let second = 0; second < seconds; second++) await after(this.clock.advance(1000));
  }

  private otherTabs(): OtherTabs {
    let mine;
    return {
      takeTurn: () =>
        new Promise((granted) => {
          this.turn = this.turn.then(() => new Promise((end) => granted(end)));
        }),
      tellProgress: (progress) => this.hearers.forEach((hear) => hear !== mine && hear(progress)),
      onProgress: (listener) => void this.hearers.add((mine = listener)),
    };
  }
}

export async function aDevice(options?: Parameters<Device['start']>[0]) {
  const device = new Device();
  return { device, files: device.files, media: device.media, app: await device.start(options) };
}

/** Does something, and lets all that follows from it happen. */
export async function after(action: unknown) {
  await action;
  await settle();
}

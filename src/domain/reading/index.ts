import type { Foundation } from '../foundation';

export function createReadingServices(deps: Foundation) {
  return {};
}

export type ReadingServices = ReturnType<typeof createReadingServices>;

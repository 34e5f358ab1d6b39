import type { Foundation } from '../foundation';

export function createBookmarkServices(deps: Foundation) {
  return {};
}

export type BookmarkServices = ReturnType<typeof createBookmarkServices>;

import type { Foundation } from '../foundation';
import { BookmarkService } from './bookmarkService';

export function createBookmarkServices(deps: Foundation) {
  return { bookmarks: new BookmarkService(deps) };
}

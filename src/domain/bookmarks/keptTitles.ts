import type { Foundation } from '../foundation';
import type { Change } from '../storage/collection';
import { titlesOf } from './anchor';
import type { Bookmark } from './record';

/** So that a lesson renamed and later removed is remembered by its last name. */
export function keepTitles({ records, catalog }: Pick<Foundation, 'records' | 'catalog'>): void {
  let titled = catalog.current;
  const retitled = (bookmark: Bookmark) => titlesOf(bookmark, titled, bookmark.titles);

  function retitle(): void {
    const changes: [string, Change<Bookmark>][] = [];
    for (const bookmark of records.bookmarks.get().values()) {
      const names = Object.entries(retitled(bookmark)) as [keyof Bookmark['titles'], string][];
      if (names.every(([name, title]) => bookmark.titles[name] === title)) continue;
      changes.push([bookmark.id, (now) => now && { ...now, titles: retitled(now) }]);
    }
    if (changes.length > 0) void records.bookmarks.updateMany(changes);
  }

  catalog.state.subscribe(() => {
    if (catalog.current === titled) return;
    titled = catalog.current;
    records.bookmarks.whenLoaded(retitle);
  });
}

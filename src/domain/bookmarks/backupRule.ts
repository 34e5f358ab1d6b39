import type { BackupRule } from '../backup/backupRule';
import { markOf, placeKey } from './mark';
import { absorb, idsOf } from './merge';
import type { Bookmark } from './record';

/** A backup's mark joins the device's mark of the same id, wherever that has moved, or else the one at its place. */
export const bookmarksRule: BackupRule<Bookmark> = {
  idOf: ({ id }) => id,
  portable: (bookmark) => ({ ...bookmark, previousNote: undefined }),
  restore(incoming, { own, catalog }) {
    const placeOf = (bookmark: Bookmark) => placeKey(markOf(bookmark, catalog));
    const held = own.get().values();
    const byPlace = new Map(held.map((bookmark) => [placeOf(bookmark), bookmark.id]));
    const byMergedId = new Map(held.flatMap((mark) => idsOf(mark).map((id) => [id, mark.id])));
    const joining = new Map<string, [Bookmark, ...Bookmark[]]>();

    for (const other of incoming) {
      const known =
        own.find(other.id)?.id ??
        idsOf(other)
          .map((id) => byMergedId.get(id))
          .find(Boolean);
      const id = known ?? byPlace.get(placeOf(other)) ?? other.id;
      if (!known) byPlace.set(placeOf(other), id);
      if (!joining.get(id)?.push(other)) joining.set(id, [other]);
    }
    return [...joining].map(([id, others]) => [
      id,
      (current = others[0]) => others.reduce(absorb, current),
    ]);
  },
};

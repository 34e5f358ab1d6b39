import { copyOf } from '../downloads/rules';
import type { Foundation } from '../foundation';
import type { Deck } from './deck';

/** Moves a lesson over to its download once that is whole, so that it needs the network no more. */
export function preferDownloadedCopy(deck: Deck, { records }: Pick<Foundation, 'records'>): void {
  const copyPath = () => deck.lesson && copyOf(records.downloads.find(deck.lesson.id))?.path;
  let pathAtLoad: string | undefined;
  deck.loader.starting.subscribe(() => (pathAtLoad = copyPath()));
  records.downloads.subscribe(() => {
    const path = copyPath();
    if (path && path !== pathAtLoad) deck.load();
  });
}

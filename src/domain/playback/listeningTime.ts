import type { Foundation } from '../foundation';
import type { Deck } from './deck';

const COUNT_EVERY_MS = 5000;

/** Adds the wall-clock time during which audio played to the days' figures. */
export function countListeningTime(
  deck: Deck,
  { activity, lifecycle, storage }: Pick<Foundation, 'activity' | 'lifecycle' | 'storage'>,
): void {
  let stretch: { fromMs: number; toMs: number } | undefined;

  function count(): void {
    if (stretch) activity.addListening(stretch.fromMs, stretch.toMs);
    stretch = undefined;
  }

  deck.playhead.heard.subscribe(({ fromMs, toMs }) => {
    if (stretch?.toMs !== fromMs) count();
    stretch = { fromMs: stretch?.fromMs ?? fromMs, toMs };
    if (toMs - stretch.fromMs >= COUNT_EVERY_MS) count();
  });
  deck.halted.subscribe(count);
  lifecycle.onChange(count);
  storage.erasing.subscribe(() => (stretch = undefined));
}

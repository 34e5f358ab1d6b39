import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../useServices';

/** A player sent to the start of a line may report a moment just before it. */
const SEEK_SLACK_SEC = 0.3;

/** What holds at the playhead. A tick redraws nothing until `select` gives another value. */
export function useAtPosition<T>(select: (second: number) => T): T {
  const { position } = useServices().playback;
  const subscribe = useCallback((redraw: () => void) => position.subscribe(redraw), [position]);
  return useSyncExternalStore(subscribe, () => select(position.get().sec + SEEK_SLACK_SEC));
}

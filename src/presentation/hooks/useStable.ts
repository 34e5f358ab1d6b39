import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest function, but keeps its identity: for gestures, and parts drawn only once. */
export function useStable<Args extends unknown[], Result>(latest: (...args: Args) => Result) {
  const held = useRef(latest);
  useLayoutEffect(() => void (held.current = latest));
  return useCallback((...args: Args) => held.current(...args), []);
}

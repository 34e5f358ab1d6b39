import { startTransition, useEffect, useState } from 'react';

import type { Steps } from '@/domain/search/steps';

import { useServices } from '../useServices';

/**
 * Runs `work` between frames, afresh whenever it changes. Until it has finished, `value` is that
 * of the work before it, so that a list does not blink at each keystroke.
 */
export function useSliced<T>(work: (() => Steps<T>) | undefined) {
  const { search } = useServices();
  const [done, setDone] = useState<{ work: typeof work; value: T }>();
  if (!work && done) setDone(undefined);
  useEffect(() => {
    if (!work) return;
    const stop = new AbortController();
    search.run(work(), stop.signal).then(
      (value) => startTransition(() => setDone({ work, value })),
      (error: unknown) => {
        if (!stop.signal.aborted) throw error;
      },
    );
    return () => stop.abort();
  }, [search, work]);
  return { value: done?.value, isWorking: work !== done?.work };
}

import { startTransition, useEffect, useState } from 'react';

import { useServices } from '../useServices';

/** Follows `value` when its turn to be drawn comes. Undefined until the first has. */
export function useInTurn<T>(value: T | undefined, { needsCalm = false } = {}): T | undefined {
  const { drawing } = useServices().search;
  const [drawn, setDrawn] = useState<T>();
  useEffect(() => {
    if (drawn === value) return;
    return drawing.join({ needsCalm, begin: () => startTransition(() => setDrawn(() => value)) });
  }, [drawing, drawn, value, needsCalm]);
  return drawn;
}

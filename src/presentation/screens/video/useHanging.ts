import { useCallback, useEffect, useState } from 'react';

const PATIENCE_MS = 10_000;

/** Whether a clip has waited too long for its next bytes. It starts out waiting. */
export function useHanging() {
  const [waiting, setWaiting] = useState(true);
  const [hanging, setHanging] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setHanging(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  const onWaiting = useCallback((now: boolean) => {
    setWaiting(now);
    if (!now) setHanging(false);
  }, []);
  return { hanging, onWaiting };
}

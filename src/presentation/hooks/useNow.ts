import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** The time, renewed at each whole step and when the app returns to the foreground. */
export function useNow(stepMs = 60_000): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const renew = () => setNow((last) => (clock.now() === last ? last + 1 : clock.now()));
    const stops = [clock.after(stepMs - (now % stepMs), renew), lifecycle.onChange(renew)];
    return () => stops.forEach((stop) => stop());
  }, [clock, lifecycle, now, stepMs]);
  return now;
}

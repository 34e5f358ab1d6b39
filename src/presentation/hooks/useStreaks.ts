import { useMemo } from 'react';

import { streaks } from '@/domain/activity/streak';

import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

export function useStreaks() {
  const days = useAppSelector((state) => state.days);
  const now = useNow();
  return useMemo(() => streaks(days.values(), now), [days, now]);
}

import { useMemo } from 'react';

import { streaks } from '@/domain/activity/streak';

import { useNow } from './useNow';
import { useStudyDays } from './useStudyDays';

export function useStreaks() {
  const days = useStudyDays();
  const now = useNow();
  return useMemo(() => streaks(days.values(), now), [days, now]);
}

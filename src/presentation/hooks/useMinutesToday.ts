import { localDate } from '@/domain/activity/dates';

import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

export function useMinutesToday(): number {
  const today = localDate(useNow());
  return useAppSelector((state) => Math.floor((state.days.get(today)?.listenSec ?? 0) / 60));
}

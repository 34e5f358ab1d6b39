import { useMemo } from 'react';

import { strings } from '@/core/strings';
import { hasTravelled, occurrences } from '@/domain/reminders/occurrences';
import { DEFAULT_FAJR_REMINDER, FAJR_ID } from '@/domain/reminders/record';
import { timeOfDay } from '@/domain/reminders/timeOfDay';

import { dayName } from '../../components/reminders/dayName';
import { useAppSelector } from '../useAppSelector';
import { useNow } from '../useNow';

/** The alarm, and when it rings next or would if it were on. */
export function useFajrAlarm() {
  const alarm = useAppSelector((state) => state.reminders.get(FAJR_ID)) ?? DEFAULT_FAJR_REMINDER;
  const settings = useAppSelector((state) => state.fajr);
  const now = useNow();
  const [next = now] = useMemo(() => occurrences(alarm, settings, now), [alarm, settings, now]);
  const { ringsAt, wouldRingAt } = strings.reminders.fajr;
  const describe = alarm.enabled ? ringsAt : wouldRingAt;
  const nextRing = alarm.awaitsPermission
    ? strings.reminders.fajr.blocked
    : describe(dayName(next, now), timeOfDay(next));
  return { alarm, settings, nextRing, travelled: hasTravelled(settings) };
}

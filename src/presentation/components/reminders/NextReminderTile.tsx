import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { strings } from '@/core/strings';
import { hasTravelled } from '@/domain/reminders/occurrences';
import { upcoming } from '@/domain/reminders/plan';
import { FAJR_ID } from '@/domain/reminders/record';
import { timeOfDay } from '@/domain/reminders/timeOfDay';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/display/AppText';
import { Tile } from '../common/layout/Tile';
import { dayName } from './dayName';

const words = strings.reminders;

export function NextReminderTile() {
  const navigation = useNavigation();
  const reminders = useAppSelector((state) => state.reminders);
  const fajr = useAppSelector((state) => state.fajr);
  const now = useNow();
  const [next] = useMemo(() => upcoming(reminders.values(), fajr, now), [reminders, fajr, now]);
  const blocked = reminders.values().find(({ awaitsPermission }) => awaitsPermission);
  const travelled = reminders.get(FAJR_ID)?.enabled && hasTravelled(fajr);
  const kind = travelled ? 'fajr' : (next?.reminder ?? blocked)?.kind;
  const idle = blocked ? words.off : words.setOne;
  return (
    <Tile
      testID="next-reminder"
      label={words.next}
      value={next ? `${words[next.reminder.kind].name} ${timeOfDay(next.fireAt)}` : idle}
      onPress={() => navigation.navigate(kind === 'fajr' ? 'Fajr' : 'Reminders')}
    >
      {travelled && (
        <AppText variant="caption" tone="mark">
          {words.fajr.travelledShort}
        </AppText>
      )}
      {next && !travelled && (
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {[dayName(next.fireAt, now), next.reminder.label].filter(Boolean).join(' · ')}
        </AppText>
      )}
    </Tile>
  );
}

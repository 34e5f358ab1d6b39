import { View } from 'react-native';

import { strings } from '@/core/strings';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';

const words = strings.reminders.study;

export function WeekdayPicker({
  value,
  onChange,
}: {
  value: number[];
  onChange(value: number[]): void;
}) {
  return (
    <View role="group" aria-label={words.weekdays} className="gap-1">
      <AppText variant="label" tone="secondary" className="px-1">
        {words.weekdays}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {strings.calendar.weekdays.map((name, day) => {
          const chosen = value.includes(day);
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-checked={chosen}
              testID={`weekday-${day}`}
              onPress={() => onChange(chosen ? value.filter((d) => d !== day) : [...value, day])}
              className={`min-h-[44px] min-w-[74px] justify-center rounded-xl px-2 ${chosen ? 'bg-primary' : 'bg-well'}`}
            >
              <AppText variant="label" align="center" tone={chosen ? 'on-primary' : 'secondary'}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {value.length === 0 && (
        <AppText role="alert" variant="caption" tone="error" className="px-1">
          {words.noWeekday}
        </AppText>
      )}
    </View>
  );
}

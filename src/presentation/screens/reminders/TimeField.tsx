import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { timeOfDay } from '@/domain/reminders/timeOfDay';

import { useScheme } from '../../theme/ThemeScope';
import { pickerValue, type TimeFieldProps } from './timeFieldProps';

export function TimeField({ value, onChange }: TimeFieldProps) {
  const scheme = useScheme();
  return (
    <View className="items-center">
      <DateTimePicker
        testID="time-picker"
        accessibilityLabel={strings.reminders.time}
        mode="time"
        display="spinner"
        themeVariant={scheme}
        value={pickerValue(value)}
        onValueChange={(_, date) => onChange(timeOfDay(date))}
      />
    </View>
  );
}

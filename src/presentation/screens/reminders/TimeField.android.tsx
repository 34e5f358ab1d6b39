import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { strings } from '@/core/strings';
import { timeOfDay } from '@/domain/reminders/timeOfDay';

import { IconChip } from '../../components/common/display/IconChip';
import { Row } from '../../components/common/layout/Row';
import { pickerValue, type TimeFieldProps } from './timeFieldProps';

export function TimeField({ value, onChange }: TimeFieldProps) {
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: pickerValue(value),
      onValueChange: (_, date) => onChange(timeOfDay(date)),
    });
  return (
    <Row
      testID="time-picker"
      leading={<IconChip icon="clock" />}
      title={value}
      caption={strings.reminders.time}
      onPress={open}
    />
  );
}

import { strings } from '@/core/strings';

import { TextField } from '../../components/common/controls/TextField';
import type { TimeFieldProps } from './timeFieldProps';

/** Typed, since the browser's own time field takes no Arabic digits. */
export function TimeField({ value, onChange, onSubmit, invalid }: TimeFieldProps) {
  return (
    <TextField
      testID="time-input"
      label={strings.reminders.time}
      aside={strings.reminders.timeFormat}
      error={invalid ? strings.reminders.timeInvalid : undefined}
      inputMode="numeric"
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}

import { useState, type ReactNode } from 'react';

import { parseWholeNumber } from '@/core/numbers';
import { strings } from '@/core/strings';

import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  minutes: number;
  min: number;
  max: number;
  onSave(minutes: number): void;
  onClose(): void;
  /** Above the field. */
  children?: ReactNode;
}

export function MinutesSheet({ title, minutes, min, max, onSave, onClose, children }: Props) {
  const [typed, setTyped] = useState(String(minutes));
  const [tried, setTried] = useState(false);
  const value = parseWholeNumber(typed);
  const valid = value !== undefined && value >= min && value <= max;
  const save = () => {
    if (!valid) return setTried(true);
    onSave(value);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <TextField
        testID="minutes-input"
        label={strings.settings.minutes}
        aside={strings.settings.range(min, max)}
        error={tried && !valid ? strings.settings.outOfRange(min, max) : undefined}
        inputMode="numeric"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button testID="minutes-save" label={strings.save} onPress={save} />
    </Sheet>
  );
}

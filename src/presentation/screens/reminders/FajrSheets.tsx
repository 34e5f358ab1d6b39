import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { FAJR_METHODS, MAX_OFFSET_MIN, type FajrMethod } from '@/domain/reminders/record';
import { parseTimeOfDay } from '@/domain/reminders/timeOfDay';

import { Button } from '../../components/common/controls/Button';
import { Segmented } from '../../components/common/controls/Segmented';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { Icon } from '../../components/common/display/Icon';
import { MinutesSheet } from '../../components/common/sheets/MinutesSheet';
import { Sheet } from '../../components/common/sheets/Sheet';
import { useServices } from '../../hooks/useServices';
import { TimeField } from './TimeField';

const words = strings.reminders.fajr;
const DIRECTIONS = [
  { value: -1, label: words.before, testID: 'offset-before' },
  { value: 1, label: words.after, testID: 'offset-after' },
];

export function FajrTimeSheet({ time, onClose }: { time: string; onClose(): void }) {
  const { reminders } = useServices();
  const [typed, setTyped] = useState(time);
  const [tried, setTried] = useState(false);
  const parsed = parseTimeOfDay(typed);
  const save = () => {
    if (!parsed) return setTried(true);
    reminders.setFajrTime(parsed);
    onClose();
  };
  return (
    <Sheet title={words.time} onClose={onClose}>
      <TimeField value={typed} invalid={tried && !parsed} onChange={setTyped} onSubmit={save} />
      <Button testID="time-save" label={strings.save} onPress={save} />
    </Sheet>
  );
}

export function OffsetSheet({ offsetMin, onClose }: { offsetMin: number; onClose(): void }) {
  const { records } = useServices();
  const [sign, setSign] = useState(offsetMin < 0 ? -1 : 1);
  return (
    <MinutesSheet
      title={words.offset}
      minutes={Math.abs(offsetMin)}
      min={0}
      max={MAX_OFFSET_MIN}
      onSave={(minutes) => void records.fajr.patch({ offsetMin: sign * minutes })}
      onClose={onClose}
    >
      <Segmented label={words.offset} options={DIRECTIONS} value={sign} onChange={setSign} />
    </MinutesSheet>
  );
}

export function MethodSheet({ method, onClose }: { method: FajrMethod; onClose(): void }) {
  const { reminders } = useServices();
  const choose = (chosen: FajrMethod) => {
    reminders.chooseMethod(chosen);
    onClose();
  };
  return (
    <Sheet title={words.method} onClose={onClose}>
      <View role="radiogroup" aria-label={words.method}>
        {FAJR_METHODS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === method}
            testID={`method-${option}`}
            onPress={() => choose(option)}
            className={`min-h-[48px] flex-row items-center gap-3 rounded-xl px-3 ${option === method ? 'bg-tint' : 'bg-transparent'}`}
          >
            <AppText tone={option === method ? 'primary' : 'ink'} className="flex-1">
              {words.methods[option]}
            </AppText>
            {option === method && <Icon name="check" size={14} tone="primary" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

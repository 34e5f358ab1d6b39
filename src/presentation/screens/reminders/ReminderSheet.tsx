import { useState } from 'react';

import { strings } from '@/core/strings';
import { EVERY_DAY, MAX_LABEL_LENGTH, type Reminder } from '@/domain/reminders/record';
import type { StudyDraft } from '@/domain/reminders/reminderService';
import { parseTimeOfDay } from '@/domain/reminders/timeOfDay';

import { Button } from '../../components/common/controls/Button';
import { TextField } from '../../components/common/controls/TextField';
import { ConfirmSheet } from '../../components/common/sheets/ConfirmSheet';
import { Sheet } from '../../components/common/sheets/Sheet';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { TimeField } from './TimeField';
import { WeekdayPicker } from './WeekdayPicker';

const words = strings.reminders.study;
const NEW_REMINDER: StudyDraft = { time: '20:00', weekdays: EVERY_DAY, label: '' };

/** Edits `reminder`, or makes a new one. */
export function ReminderSheet({ reminder, onClose }: { reminder?: Reminder; onClose(): void }) {
  const { reminders } = useServices();
  const toast = useToast();
  const initial = reminder ?? NEW_REMINDER;
  const [draft, setDraft] = useState<StudyDraft>(initial);
  const [tried, setTried] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const change = (fields: Partial<StudyDraft>) => setDraft((now) => ({ ...now, ...fields }));
  const time = parseTimeOfDay(draft.time);

  const save = () => {
    if (!time || draft.weekdays.length === 0) return setTried(true);
    void reminders.saveStudy({ ...draft, time }, reminder?.id);
    onClose();
  };
  const remove = (gone: Reminder) => {
    const undo = reminders.remove(gone);
    onClose();
    toast({ message: words.removed, action: { label: strings.undo, onPress: undo } });
  };

  return (
    <Sheet
      title={reminder ? words.edit : words.new}
      onClose={draft === initial ? onClose : () => setLeaving(true)}
    >
      <TimeField
        value={draft.time}
        invalid={tried && !time}
        onChange={(typed) => change({ time: typed })}
        onSubmit={save}
      />
      <WeekdayPicker value={draft.weekdays} onChange={(weekdays) => change({ weekdays })} />
      <TextField
        testID="reminder-label"
        label={words.label}
        aside={strings.outOf(draft.label.length, MAX_LABEL_LENGTH)}
        maxLength={MAX_LABEL_LENGTH}
        value={draft.label}
        onChangeText={(label) => change({ label })}
        onSubmitEditing={save}
      />
      <Button testID="reminder-save" label={strings.save} onPress={save} />
      {reminder && (
        <Button
          testID="reminder-delete"
          look="danger"
          label={strings.delete}
          onPress={() => remove(reminder)}
        />
      )}
      {leaving && (
        <ConfirmSheet {...words.discard} onConfirm={onClose} onClose={() => setLeaving(false)} />
      )}
    </Sheet>
  );
}

import { useState } from 'react';

import { strings } from '@/core/strings';
import { isWanted, type Reminder } from '@/domain/reminders/record';

import { Button } from '../../components/common/controls/Button';
import { Switch } from '../../components/common/controls/SwitchRow';
import { AppText } from '../../components/common/display/AppText';
import { IconChip } from '../../components/common/display/IconChip';
import { StateView } from '../../components/common/feedback/StateView';
import { Row } from '../../components/common/layout/Row';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { NotificationNotices } from './NotificationNotices';
import { ReminderSheet } from './ReminderSheet';

const words = strings.reminders.study;

export function RemindersScreen() {
  const list = useAppSelector((state) => state.reminders)
    .values()
    .filter(({ kind }) => kind === 'study')
    .sort((a, b) => (a.time + a.id < b.time + b.id ? -1 : 1));
  const [editing, setEditing] = useState<{ reminder?: Reminder }>();
  return (
    <Screen>
      <ScreenHeader back title={words.title} />
      <ScreenScroll>
        <NotificationNotices />
        {list.length === 0 && <StateView icon="bell" title={words.empty} hint={words.emptyHint} />}
        {list.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            onEdit={() => setEditing({ reminder })}
          />
        ))}
        <Button
          testID="reminder-add"
          icon="plus"
          label={words.add}
          onPress={() => setEditing({})}
        />
        {list.length > 0 && (
          <AppText variant="caption" tone="secondary" className="px-1">
            {strings.reminders.renewal}
          </AppText>
        )}
      </ScreenScroll>
      {editing && <ReminderSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

function ReminderRow({ reminder, onEdit }: { reminder: Reminder; onEdit(): void }) {
  const { reminders } = useServices();
  const { id, time, weekdays, enabled, awaitsPermission } = reminder;
  const name = reminder.label || words.name;
  return (
    <Row
      testID="reminder-row"
      leading={<IconChip icon="bell" tint={enabled ? 'primary' : 'muted'} />}
      title={name}
      caption={[
        time,
        words.days(weekdays),
        ...(awaitsPermission ? [strings.reminders.off] : []),
      ].join(' · ')}
      onPress={onEdit}
      trailing={
        <Switch
          testID="reminder-switch"
          label={words.switchLabel(name, time)}
          value={isWanted(reminder)}
          onChange={(on) => void reminders.setEnabled(id, on)}
        />
      }
    />
  );
}

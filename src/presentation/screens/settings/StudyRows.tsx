import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { strings } from '@/core/strings';
import { DAILY_GOAL_MIN } from '@/domain/settings/record';

import { IconChip } from '../../components/common/display/IconChip';
import { Row } from '../../components/common/layout/Row';
import { MinutesSheet } from '../../components/common/sheets/MinutesSheet';
import { useFajrAlarm } from '../../hooks/reminders/useFajrAlarm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

const { fajr, study, off } = strings.reminders;

export function FajrRow() {
  const navigation = useNavigation();
  const { alarm, nextRing } = useFajrAlarm();
  const idle = alarm.awaitsPermission ? off : fajr.stopped;
  return (
    <Row
      testID="settings-fajr"
      leading={<IconChip icon="mosque" />}
      title={fajr.title}
      caption={alarm.enabled ? nextRing : idle}
      onPress={() => navigation.navigate('Fajr')}
    />
  );
}

export function RemindersRow() {
  const navigation = useNavigation();
  const list = useAppSelector((state) => state.reminders)
    .values()
    .filter(({ kind }) => kind === 'study');
  const blocked = list.some(({ awaitsPermission }) => awaitsPermission);
  return (
    <Row
      testID="settings-reminders"
      leading={<IconChip icon="bell" />}
      title={study.title}
      caption={blocked ? off : study.summary(list.filter(({ enabled }) => enabled).length)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

export function GoalRow() {
  const { records } = useServices();
  const goal = useAppSelector((state) => state.settings.dailyGoalMin);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        testID="settings-goal"
        leading={<IconChip icon="bullseye" />}
        title={strings.settings.goal}
        caption={strings.settings.goalValue(goal)}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <MinutesSheet
          title={strings.settings.goal}
          minutes={goal}
          {...DAILY_GOAL_MIN}
          onSave={(dailyGoalMin) => void records.settings.patch({ dailyGoalMin })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

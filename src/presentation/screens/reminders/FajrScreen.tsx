import { useState } from 'react';

import { strings } from '@/core/strings';
import { coordinatesInUse } from '@/domain/reminders/occurrences';
import { FAJR_ID, isWanted } from '@/domain/reminders/record';

import { Segmented } from '../../components/common/controls/Segmented';
import { SwitchRow } from '../../components/common/controls/SwitchRow';
import { AppText } from '../../components/common/display/AppText';
import { IconChip } from '../../components/common/display/IconChip';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { Notice } from '../../components/common/feedback/Notice';
import { Row } from '../../components/common/layout/Row';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { useFajrAlarm } from '../../hooks/reminders/useFajrAlarm';
import { useServices } from '../../hooks/useServices';
import { AlarmTrial } from './AlarmTrial';
import { FajrTimeSheet, MethodSheet, OffsetSheet } from './FajrSheets';
import { NotificationNotices } from './NotificationNotices';
import { useLocating } from './useLocating';

const words = strings.reminders.fajr;
const MODES = [
  { value: 'manual', label: words.manual, testID: 'fajr-manual' },
  { value: 'calculated', label: words.calculated, testID: 'fajr-calculated' },
] as const;

export function FajrScreen() {
  const { reminders } = useServices();
  const { alarm, settings, nextRing, travelled } = useFajrAlarm();
  const { status, locate, chooseManual } = useLocating();
  const [sheet, setSheet] = useState<'time' | 'method' | 'offset'>();
  const close = () => setSheet(undefined);
  const mode = coordinatesInUse(settings) ? 'calculated' : 'manual';
  return (
    <Screen>
      <ScreenHeader back title={words.title} />
      <ScreenScroll>
        <SwitchRow
          testID="fajr-switch"
          icon="mosque"
          title={words.switch}
          caption={nextRing}
          value={isWanted(alarm)}
          onChange={(on) => void reminders.setEnabled(FAJR_ID, on)}
        />
        <NotificationNotices />
        {travelled && (
          <Notice
            testID="fajr-travelled"
            icon="plane"
            tint="mark"
            message={words.travelled}
            action={{ label: words.relocate, onPress: () => void locate(), testID: 'fajr-update' }}
          />
        )}
        <SectionTitle title={words.mode} />
        <Segmented
          label={words.mode}
          options={MODES}
          value={mode}
          onChange={(chosen) => (chosen === 'manual' ? chooseManual() : void locate())}
        />
        {status === 'locating' && <Notice icon="location-arrow" message={words.locating} />}
        {(status === 'denied' || status === 'unavailable') && (
          <Notice testID="location-notice" tint="mark" message={words.locateProblem[status]} />
        )}
        {mode === 'manual' ? (
          <Row
            testID="fajr-time"
            leading={<IconChip icon="clock" />}
            title={words.time}
            caption={alarm.time}
            onPress={() => setSheet('time')}
          />
        ) : (
          <>
            <Row
              testID="fajr-method"
              leading={<IconChip icon="calculator" />}
              title={words.method}
              caption={words.methods[settings.method]}
              onPress={() => setSheet('method')}
            />
            <Row
              testID="fajr-relocate"
              leading={<IconChip icon="map-marker-alt" />}
              title={words.relocate}
              caption={words.relocateHint}
              onPress={() => void locate()}
            />
          </>
        )}
        <Row
          testID="fajr-offset"
          leading={<IconChip icon="sliders-h" />}
          title={words.offset}
          caption={words.offsetValue(settings.offsetMin)}
          onPress={() => setSheet('offset')}
        />
        <AlarmTrial />
        <AppText variant="caption" tone="secondary" className="px-1">
          {`${words.hint} ${strings.reminders.renewal}`}
        </AppText>
      </ScreenScroll>
      {sheet === 'time' && <FajrTimeSheet time={alarm.time} onClose={close} />}
      {sheet === 'method' && <MethodSheet method={settings.method} onClose={close} />}
      {sheet === 'offset' && <OffsetSheet offsetMin={settings.offsetMin} onClose={close} />}
    </Screen>
  );
}

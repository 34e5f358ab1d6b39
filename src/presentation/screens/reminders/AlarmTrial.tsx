import { strings } from '@/core/strings';
import { TRIAL_DELAY_SEC } from '@/domain/reminders/notificationSync';

import { Button } from '../../components/common/controls/Button';
import { AppText } from '../../components/common/display/AppText';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const words = strings.reminders.fajr;

/** Rings the alarm as it will ring at Fajr, and says what can still keep it quiet. */
export function AlarmTrial() {
  const { reminders, scheduler } = useServices();
  const toast = useToast();
  const tryAlarm = async () => {
    const outcome = await reminders.tryAlarm();
    const problem = outcome === 'denied' ? strings.reminders.off : strings.reminders.failed;
    toast({ message: outcome === 'set' ? words.trialSet(TRIAL_DELAY_SEC) : problem });
  };
  return (
    <>
      <Button
        testID="fajr-try"
        look="tinted"
        icon="bell"
        label={words.tryIt}
        onPress={() => void tryAlarm()}
      />
      <AppText testID="fajr-silence" variant="caption" tone="secondary" className="px-1">
        {words.silence[scheduler.system]}
      </AppText>
    </>
  );
}

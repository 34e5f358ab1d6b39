import { strings } from '@/core/strings';

import { Notice } from '../../components/common/feedback/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

const words = strings.reminders;

/** Whatever stands between a reminder and the learner, with the way to put it right. */
export function NotificationNotices() {
  const { reminders, scheduler } = useServices();
  const { permission, failed } = useAppSelector((state) => state.notifications);
  const waiting = useAppSelector((state) =>
    state.reminders.values().some(({ awaitsPermission }) => awaitsPermission),
  );
  const { openSettings } = scheduler;
  const remedy =
    permission === 'unasked'
      ? { label: words.allow, onPress: () => void reminders.askPermission() }
      : openSettings && { label: words.openSettings, onPress: () => void openSettings() };
  return (
    <>
      {(permission === 'denied' || waiting) && (
        <Notice
          testID="notifications-off"
          icon="bell-slash"
          tint="mark"
          message={remedy ? words.offHint : words.offInBrowser}
          action={remedy && { ...remedy, testID: 'notifications-allow' }}
        />
      )}
      {failed && (
        <Notice
          tint="error"
          icon="exclamation-circle"
          message={words.failed}
          action={{ label: strings.retry, onPress: () => void reminders.refresh() }}
        />
      )}
      {scheduler.system === 'browser' && <Notice message={words.browserOnly} />}
    </>
  );
}

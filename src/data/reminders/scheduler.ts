import {
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationContentInput,
} from 'expo-notifications';

import { notificationId, type Scheduler } from '@/domain/reminders/ports';

import { ALARM_SOUND, CHANNEL_IDS } from './channels';
import { createChannels, openSettings, SYSTEM } from './notificationSystem';

const URGENCY = {
  fajr: {
    sound: ALARM_SOUND,
    priority: AndroidNotificationPriority.MAX,
    // Our patch of expo-notifications makes this Android's own alarm category.
    categoryIdentifier: 'alarm',
    interruptionLevel: 'timeSensitive',
  },
  study: { sound: true, priority: AndroidNotificationPriority.HIGH },
} satisfies Record<string, NotificationContentInput>;

/** Local notifications only: nothing here asks for a push token. */
export function createScheduler(): Scheduler {
  // Without a handler, one that fires while the app is open is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  let hasChannels = false;
  async function ensureChannels() {
    if (!hasChannels) await createChannels();
    hasChannels = true;
  }

  return {
    system: SYSTEM,
    openSettings,
    async schedule(reminder, fireAt) {
      await ensureChannels();
      return scheduleNotificationAsync({
        identifier: notificationId(reminder, fireAt),
        content: { title: reminder.title, body: reminder.body, ...URGENCY[reminder.kind] },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_IDS[reminder.kind],
        },
      });
    },
    cancel: cancelScheduledNotificationAsync,
    pending: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async permission() {
      // On Android only `status` tells that notifications were switched off in the settings.
      const { status, granted, canAskAgain } = await getPermissionsAsync();
      if (status === 'granted') return 'granted';
      return canAskAgain && !granted ? 'unasked' : 'denied';
    },
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannels();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
  };
}

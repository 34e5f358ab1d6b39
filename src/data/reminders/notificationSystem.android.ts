import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  deleteNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { strings } from '@/core/strings';

import { ALARM_SOUND, CHANNEL_IDS, RETIRED_CHANNEL_ID } from './channels';

export const SYSTEM = 'android';

export async function createChannels(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_IDS.fajr, {
    name: strings.reminders.fajr.title,
    importance: AndroidImportance.MAX,
    sound: ALARM_SOUND,
    // It follows the alarm volume, which stays up when the ringer is silenced.
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
  });
  await setNotificationChannelAsync(CHANNEL_IDS.study, {
    name: strings.reminders.study.title,
    importance: AndroidImportance.HIGH,
  });
  await deleteNotificationChannelAsync(RETIRED_CHANNEL_ID);
}

export async function openSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
    extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
  });
}

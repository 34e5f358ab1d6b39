import { Platform } from 'react-native';

import { phone } from '../phone';

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidAudioContentType = { SONIFICATION: 4 };
export const AndroidNotificationPriority = { HIGH: 'high', MAX: 'max' };

const IOS_LIMIT = 64;
const newPhone = () => ({
  status: 'undetermined',
  /** What the learner says when asked. */
  answer: 'granted',
  requests: new Map(),
  channels: new Map(),
  handler: undefined,
});

export const notificationCenter = newPhone();
phone.onReset(() => Object.assign(notificationCenter, newPhone()));
phone.onKill(() => (notificationCenter.handler = undefined));

/** What has yet to fire, soonest first. */
export const scheduledNotifications = () =>
  [...notificationCenter.requests.values()]
    .filter(({ trigger }) => trigger.date > Date.now())
    .sort((a, b) => a.trigger.date - b.trigger.date);

export function setNotificationHandler(handler) {
  notificationCenter.handler = handler;
}

export async function setNotificationChannelAsync(id: string, channel: object) {
  if (!notificationCenter.channels.has(id)) notificationCenter.channels.set(id, channel);
}

export async function deleteNotificationChannelAsync(id: string) {
  notificationCenter.channels.delete(id);
}

/**
 * What a sleeper hears of a notification, with Android's ringer silenced or iOS in a Focus.
 * Android plays the channel's sound, at the alarm's volume only in the alarm category.
 */
export function heardAsleep({ content, trigger }): string | undefined {
  if (Platform.OS === 'ios') {
    return content.interruptionLevel === 'timeSensitive' ? content.sound : undefined;
  }
  const { sound = 'chime', audioAttributes } = notificationCenter.channels.get(trigger.channelId);
  const isAlarm =
    audioAttributes?.usage === AndroidAudioUsage.ALARM && content.categoryIdentifier === 'alarm';
  return isAlarm && content.sound ? sound : undefined;
}

export async function getPermissionsAsync() {
  const { status } = notificationCenter;
  const canAskAgain = status !== 'denied';
  // Android 13 says "denied" before it has asked.
  const told = Platform.OS === 'android' && status === 'undetermined' ? 'denied' : status;
  return { status: told, granted: status === 'granted', canAskAgain };
}

export async function requestPermissionsAsync() {
  const mayAsk = Platform.OS === 'ios' || notificationCenter.channels.size > 0;
  if (mayAsk && notificationCenter.status === 'undetermined') {
    notificationCenter.status = notificationCenter.answer;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  if (Platform.OS === 'ios' && request.trigger.date <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  }
  notificationCenter.requests.set(request.identifier, request);
  if (Platform.OS === 'ios' && scheduledNotifications().length > IOS_LIMIT) {
    notificationCenter.requests.clear();
  }
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(id: string) {
  notificationCenter.requests.delete(id);
}

export const getAllScheduledNotificationsAsync = async () => scheduledNotifications();

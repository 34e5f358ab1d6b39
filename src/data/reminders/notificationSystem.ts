import { Linking } from 'react-native';

export const SYSTEM = 'ios';

/** iOS has no channels. */
export function createChannels(): Promise<void> {
  return Promise.resolve();
}

export function openSettings(): Promise<void> {
  return Linking.openSettings();
}

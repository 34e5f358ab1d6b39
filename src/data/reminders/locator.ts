import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Locator } from '@/domain/reminders/ports';

export const locator: Locator = {
  async locate() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

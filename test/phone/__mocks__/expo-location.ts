import { phone } from '../phone';

export const Accuracy = { Low: 2 };

/** In Makkah, and willing. */
const newPhone = () => ({ granted: true, coords: { latitude: 21.427009, longitude: 39.828685 } });

export const locationService = newPhone();
phone.onReset(() => Object.assign(locationService, newPhone()));

export const requestForegroundPermissionsAsync = async () => ({ granted: locationService.granted });

export async function getCurrentPositionAsync() {
  if (!locationService.granted) throw new Error('Not authorized to use location services');
  return { coords: locationService.coords };
}

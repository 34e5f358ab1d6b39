import type { Locator } from '@/domain/reminders/ports';

export const locator: Locator = {
  locate: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => (error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(error)),
        { enableHighAccuracy: false },
      ),
    ),
};

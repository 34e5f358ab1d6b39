import { phone } from '../phone';

export const ActivityAction = {
  APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
};

export const startActivityAsync = jest.fn(async () => ({ resultCode: 0 }));
phone.onReset(() => startActivityAsync.mockClear());

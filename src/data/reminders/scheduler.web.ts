import {
  LATE_LIMIT_MS,
  notificationId,
  type ReminderMessage,
  type Scheduler,
} from '@/domain/reminders/ports';

/** A timer stands still while the computer sleeps, so a long wait is made of short ones. */
const LONGEST_WAIT_MS = 30_000;
const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

/** Timers in the open page. Safari on iPhone has notifications only once the app is installed. */
export function createScheduler(): Scheduler {
  const supported = 'Notification' in window;
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function wait(id: string, reminder: ReminderMessage, fireAt: number) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    const left = fireAt - Date.now();
    if (left > 0) {
      const again = () => wait(id, reminder, fireAt);
      timers.set(id, setTimeout(again, Math.min(left, LONGEST_WAIT_MS)));
    } else if (-left < LATE_LIMIT_MS) {
      void showInOneTab(id, reminder);
    }
  }

  return {
    system: 'browser',
    async schedule(reminder, fireAt) {
      const id = notificationId(reminder, fireAt);
      wait(id, reminder, fireAt);
      return id;
    },
    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    },
    pending: async () => [...timers.keys()],
    permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'denied'),
    async requestPermission() {
      if (supported) await Notification.requestPermission();
    },
  };
}

/** The first tab to get there keeps the lock for as long as a slower one might still fire. */
function showInOneTab(id: string, { title, body, kind }: ReminderMessage) {
  return navigator.locks.request(`reminder/${id}`, { ifAvailable: true }, async (lock) => {
    if (!lock) return;
    const options = { body, tag: id, lang: 'ar', requireInteraction: kind === 'fajr' };
    try {
      new Notification(title, options).onclick = () => window.focus();
    } catch {
      // Browsers on phones show notifications only through the service worker.
      await (await navigator.serviceWorker.ready).showNotification(title, options);
    }
    await new Promise((release) => setTimeout(release, LATE_LIMIT_MS));
  });
}

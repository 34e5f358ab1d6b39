import { reminders as words } from '@/core/strings/reminders';

import { hasTravelled, occurrences } from './occurrences';
import type { ReminderMessage } from './ports';
import type { FajrSettings, Reminder } from './record';

/** iOS holds 64 at most, and may fire none when given more. */
const MAX_PLANNED = 56;

interface Occurrence {
  reminder: Reminder;
  fireAt: number;
}

/** Every occurrence of the enabled reminders in the seven days after `afterMs`, soonest first. */
export function upcoming(reminders: Reminder[], fajr: FajrSettings, afterMs: number): Occurrence[] {
  return reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) =>
      occurrences(reminder, fajr, afterMs).map((fireAt) => ({ reminder, fireAt })),
    )
    .sort((a, b) => a.fireAt - b.fireAt || (a.reminder.id < b.reminder.id ? -1 : 1));
}

/** The notifications to hold: every Fajr first, then as many study reminders as fit. */
export function planNotifications(
  all: Occurrence[],
  fajr: FajrSettings,
): { message: ReminderMessage; fireAt: number }[] {
  const ofKind = (kind: Reminder['kind']) => all.filter(({ reminder }) => reminder.kind === kind);
  const planned = [...ofKind('fajr'), ...ofKind('study')].slice(0, MAX_PLANNED);
  const kept = new Set(planned);
  const last = all.filter((occurrence) => kept.has(occurrence)).at(-1);
  // Study reminders that were cut short run out before Fajr does.
  const lastToFit = planned.length < all.length ? planned.at(-1) : undefined;
  const travelled = hasTravelled(fajr);
  return planned.map((occurrence) => {
    const { id, kind, label } = occurrence.reminder;
    const { title, body } = words.notification[kind];
    const asksToRenew = occurrence === last || occurrence === lastToFit;
    const sentences = [
      body,
      kind === 'fajr' && travelled && `${words.fajr.travelled} ${words.notification.relocate}`,
      asksToRenew && words.notification.renew,
    ];
    return {
      fireAt: occurrence.fireAt,
      message: {
        id,
        kind,
        title: label || title,
        body: sentences.filter(Boolean).join(' '),
      },
    };
  });
}

import { millisecondsInHour } from 'date-fns/constants';

import type { Reminder } from './localNotification';

interface ReminderDiff {
  obsoleteIds: string[];
  /** The reminders that are not scheduled, or are scheduled with other text. */
  missing: Reminder[];
}

/** Android delivers an inexact alarm up to an hour late, and cancelling it then would lose it. */
function isAwaitingDelivery({ fireAt }: Reminder, now: Date): boolean {
  const delay = now.getTime() - fireAt;
  return delay >= 0 && delay < millisecondsInHour;
}

export function diffReminders(
  scheduled: readonly Reminder[],
  expected: readonly Reminder[],
  now: Date,
): ReminderDiff {
  const scheduledById = new Map(scheduled.map((reminder) => [reminder.id, reminder]));
  const expectedIds = new Set(expected.map(({ id }) => id));
  return {
    obsoleteIds: scheduled
      .filter((reminder) => !expectedIds.has(reminder.id) && !isAwaitingDelivery(reminder, now))
      .map(({ id }) => id),
    missing: expected.filter(({ id, title, body }) => {
      const current = scheduledById.get(id);
      return current?.title !== title || current.body !== body;
    }),
  };
}

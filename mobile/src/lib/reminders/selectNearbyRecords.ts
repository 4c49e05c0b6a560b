import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import {
  formatIsoDate,
  getLocalDate,
  getLocalDay,
  MAX_ZONE_DAY_DIFFERENCE,
} from '../calendar/epochDays';
import type { ReminderRecords } from './reminderContext';

// The longest time between a reminder and its event or birthday.
const MAX_ADVANCE_DAYS = 30;

/**
 * Omits most records that cannot remind in the `dayCount` days after `now`. It compares ISO 8601
 * strings, because parsing every date would take longer than the rest of the derivation.
 */
export function selectNearbyRecords(
  records: ReminderRecords,
  now: Date,
  dayCount: number,
): ReminderRecords {
  const lastDay = getLocalDay(now) + dayCount + MAX_ZONE_DAY_DIFFERENCE;
  const earliestDate = formatIsoDate(getLocalDay(now) - MAX_ZONE_DAY_DIFFERENCE);
  const taskDateLimit = formatIsoDate(lastDay + 1);
  const eventDateLimit = formatIsoDate(lastDay + MAX_ADVANCE_DAYS);
  const months = eachMonthOfInterval({
    start: now,
    end: getLocalDate(lastDay + MAX_ADVANCE_DAYS),
  }).map((date) => date.getMonth() + 1);

  return {
    ...records,
    events: records.events.filter(
      ({ start, repeat }) => start < eventDateLimit && (repeat !== 'none' || start > earliestDate),
    ),
    tasks: records.tasks.filter(({ reminderAt, dueAt }) => {
      const instant = reminderAt ?? dueAt;
      return instant !== null && instant > earliestDate && instant < taskDateLimit;
    }),
    birthdays: records.birthdays.filter(({ month }) => months.includes(month)),
  };
}

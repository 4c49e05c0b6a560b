import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';

import type { ShoppingList } from '../../api/types';
import { DAYS_PER_WEEK } from '../calendar/epochDays';
import type { Formats } from '../format/createFormats';

interface ReminderPreset {
  label: string;
  date: Date;
}

const MORNING_HOUR = 9;
const EVENING_HOUR = 17;

/** Returns the list's reminder time, or null if it has none or that time has passed. */
export function getUpcomingReminder(
  list: Pick<ShoppingList, 'reminderAt'>,
  now: Date,
): Date | null {
  const reminderAt = list.reminderAt === null ? null : new Date(list.reminderAt);
  return reminderAt && reminderAt > now ? reminderAt : null;
}

export function getDefaultListReminder(now: Date): Date {
  return startOfHour(addHours(now, 2));
}

/** Returns distinct shortcuts that are all later than `now`. */
export function getReminderPresets(now: Date): ReminderPreset[] {
  const today = startOfDay(now);
  const tomorrow = addDays(today, 1);
  return [
    { label: 'This evening', date: setHours(today, EVENING_HOUR) },
    { label: 'Tomorrow morning', date: setHours(tomorrow, MORNING_HOUR) },
    { label: 'Saturday morning', date: setHours(nextSaturday(tomorrow), MORNING_HOUR) },
  ].filter((preset) => preset.date > now);
}

/** Returns "17:00" for today, "Sat 9:00" within a week, and otherwise "14 Feb". */
export function formatReminderBadge(date: Date, now: Date, formats: Formats): string {
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount >= DAYS_PER_WEEK) return formats.formatDayMonth(date);
  const time = formats.formatTime(date);
  return dayCount === 0 ? time : `${format(date, 'EEE')} ${time}`;
}

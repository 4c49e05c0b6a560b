import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { DAYS_PER_WEEK } from '../calendar/epochDays';
import { formatCount } from '../text/formatCount';

const MINUTES_PER_WEEK = DAYS_PER_WEEK * minutesInDay;

export const MAX_REMINDER_OFFSET = 4 * MINUTES_PER_WEEK;
export const MAX_REMINDER_OFFSET_COUNT = 5;
const MAX_LISTED_OFFSET_COUNT = 3;

/** The offsets that the app offers, in minutes before the start. */
export const REMINDER_OFFSETS = [
  0,
  5,
  10,
  15,
  30,
  minutesInHour,
  2 * minutesInHour,
  minutesInDay,
  2 * minutesInDay,
  MINUTES_PER_WEEK,
];
const ALL_DAY_REMINDER_OFFSETS = [
  0,
  minutesInDay,
  2 * minutesInDay,
  MINUTES_PER_WEEK,
  2 * MINUTES_PER_WEEK,
];

/** Returns the offsets to offer, ascending, including any unusual ones in `selectedOffsets`. */
export function getReminderOffsetOptions(
  selectedOffsets: readonly number[],
  allDay: boolean,
): number[] {
  const presets = allDay ? ALL_DAY_REMINDER_OFFSETS : REMINDER_OFFSETS;
  return [...new Set([...presets, ...selectedOffsets])].sort((first, second) => first - second);
}

function formatDuration(minutes: number): string {
  if (minutes % MINUTES_PER_WEEK === 0) return formatCount(minutes / MINUTES_PER_WEEK, 'week');
  if (minutes % minutesInDay === 0) return formatCount(minutes / minutesInDay, 'day');
  if (minutes % minutesInHour === 0) return formatCount(minutes / minutesInHour, 'hour');
  return `${minutes} min`;
}

/** Returns a summary such as "30 min, 1 day before", "At the start" or "None". */
export function describeReminderOffsets(offsets: readonly number[], allDay = false): string {
  if (offsets.length === 0) return 'None';
  if (offsets.length > MAX_LISTED_OFFSET_COUNT) return `${offsets.length} reminders`;
  const zeroLabel = allDay ? 'On the day' : 'At the start';
  const summary = [...offsets]
    .sort((first, second) => first - second)
    .map((offset) => (offset === 0 ? zeroLabel : formatDuration(offset)))
    .join(', ');
  return summary === zeroLabel ? summary : `${summary} before`;
}

import { formatCount } from '../text/formatCount';

const HOUR = 60;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

export const MAX_REMINDER_OFFSET_COUNT = 5;
const MAX_LISTED_OFFSET_COUNT = 3;

/** The offsets that the app offers, in minutes before the start. */
export const REMINDER_OFFSETS = [0, 5, 10, 15, 30, HOUR, 2 * HOUR, DAY, 2 * DAY, WEEK];
const ALL_DAY_REMINDER_OFFSETS = [0, DAY, 2 * DAY, WEEK, 2 * WEEK];

/** Returns the offsets to offer, ascending, including any unusual ones in `selectedOffsets`. */
export function getReminderOffsetOptions(
  selectedOffsets: readonly number[],
  allDay: boolean,
): number[] {
  const presets = allDay ? ALL_DAY_REMINDER_OFFSETS : REMINDER_OFFSETS;
  return [...new Set([...presets, ...selectedOffsets])].sort((left, right) => left - right);
}

function formatDuration(minutes: number): string {
  if (minutes % WEEK === 0) return formatCount(minutes / WEEK, 'week');
  if (minutes % DAY === 0) return formatCount(minutes / DAY, 'day');
  if (minutes % HOUR === 0) return formatCount(minutes / HOUR, 'hour');
  return `${minutes} min`;
}

/** Returns a summary such as "30 min, 1 day before", "At the start" or "None". */
export function describeReminderOffsets(offsets: readonly number[], allDay = false): string {
  if (offsets.length === 0) return 'None';
  if (offsets.length > MAX_LISTED_OFFSET_COUNT) return `${offsets.length} reminders`;
  const zeroLabel = allDay ? 'On the day' : 'At the start';
  const summary = [...offsets]
    .sort((left, right) => left - right)
    .map((offset) => (offset === 0 ? zeroLabel : formatDuration(offset)))
    .join(', ');
  return summary === zeroLabel ? summary : `${summary} before`;
}

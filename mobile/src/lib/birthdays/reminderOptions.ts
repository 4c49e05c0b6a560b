import { DAYS_PER_WEEK } from '../calendar/epochDays';
import { formatCount } from '../text/formatCount';

const PRESET_DAY_COUNTS = [0, 1, 2, 3, 5, 7, 10, 14, 21, 30];

function describeDaysBefore(dayCount: number): string {
  if (dayCount === 0) {
    return 'On the day';
  }
  return dayCount % DAYS_PER_WEEK === 0
    ? `${formatCount(dayCount / DAYS_PER_WEEK, 'week')} before`
    : `${formatCount(dayCount, 'day')} before`;
}

/** Returns the presets for `remindDaysBefore`, including `currentDayCount`. */
export function listBirthdayReminderOptions(
  currentDayCount: number,
): { value: number; label: string }[] {
  return [...new Set([...PRESET_DAY_COUNTS, currentDayCount])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: describeDaysBefore(value) }));
}

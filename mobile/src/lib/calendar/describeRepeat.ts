import type { RepeatRule } from './recurrence';

const REPEAT_UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const MONDAY_TO_FRIDAY = '1,2,3,4,5';

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

function describeWeekdays(weekdays: readonly number[]): string {
  const names = weekdays.map(getWeekdayName);
  return names.length === 1 ? names.join() : names.map((name) => name.slice(0, 3)).join(', ');
}

/** Returns "Never", "Every 2 weeks", "Every weekday" or "Every Tue, Thu". */
export function describeRepeat({ repeat, repeatInterval, repeatWeekdays }: RepeatRule): string {
  if (repeat === 'none') return 'Never';
  const unit = REPEAT_UNITS[repeat];
  const frequency = repeatInterval === 1 ? `Every ${unit}` : `Every ${repeatInterval} ${unit}s`;
  if (repeat !== 'weekly' || repeatWeekdays.length === 0) return frequency;

  const weekdays = [...repeatWeekdays].sort();
  if (repeatInterval > 1) return `${frequency} on ${describeWeekdays(weekdays)}`;
  if (weekdays.length === WEEKDAY_NAMES.length) return 'Every day';
  if (weekdays.join() === MONDAY_TO_FRIDAY) return 'Every weekday';
  return `Every ${describeWeekdays(weekdays)}`;
}

import ICAL from 'ical.js';

import { getIsoWeekday, getLocalDate } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import type { RepeatRule } from '../calendar/recurrence';
import { MAX_REPEAT_INTERVAL } from '../events/repeatRule';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const SHORTEST_MONTH_LENGTH = 28;
const LONGEST_MONTH_LENGTH = 31;
const LAST_DAY_OF_MONTH = -1;
const LEAP_YEAR_INTERVAL = 4;

/** Returns whether each BY part of `rule` has exactly the one value that `expected` gives it. */
function hasOnlyParts(rule: ICAL.Recur, expected: Record<string, number>): boolean {
  return Object.entries(rule.parts).every(
    ([name, values]) => values?.length === 1 && values[0] === expected[name],
  );
}

function mapWeekdayRule(rule: ICAL.Recur, startDay: EpochDay): RepeatRule | undefined {
  const { BYDAY: codes = [], ...otherParts } = rule.parts;
  const weekdays = codes.map((code) => WEEKDAY_CODES.indexOf(code) + 1).sort();
  if (weekdays.includes(0) || Object.keys(otherParts).length > 0) return undefined;

  // The model's weeks start on Monday. Another WKST matters only if it separates the weekdays.
  const startWeekday = getIsoWeekday(startDay);
  const weekStart = WEEKDAY_CODES.indexOf(ICAL.Recur.numericDayToIcalDay(rule.wkst)) + 1;
  const allWeekdays = [startWeekday, ...weekdays];
  const isSplit = Math.min(...allWeekdays) < weekStart && Math.max(...allWeekdays) >= weekStart;
  if (rule.interval > 1 && isSplit) return undefined;

  const isStartWeekdayOnly = weekdays.every((weekday) => weekday === startWeekday);
  return {
    repeat: 'weekly',
    repeatInterval: rule.interval,
    repeatWeekdays: isStartWeekdayOnly ? [] : weekdays,
  };
}

function mapYearlyRule(
  rule: ICAL.Recur,
  month: number,
  dayOfMonth: number,
): RepeatRule | undefined {
  const isInEveryMonth = 'BYMONTHDAY' in rule.parts && !('BYMONTH' in rule.parts);
  if (isInEveryMonth || !hasOnlyParts(rule, { BYMONTH: month, BYMONTHDAY: dayOfMonth })) {
    return undefined;
  }
  // iCalendar omits a year without 29 February, whereas the model uses the 28th.
  const isLeapDay = month === 2 && dayOfMonth === 29;
  const repeatInterval = isLeapDay && rule.interval === 1 ? LEAP_YEAR_INTERVAL : rule.interval;
  if (isLeapDay && repeatInterval % LEAP_YEAR_INTERVAL !== 0) return undefined;
  return { repeat: 'yearly', repeatInterval, repeatWeekdays: [] };
}

/** Returns the event model's rule that gives exactly the days of `rule`, if there is one. */
export function mapRepeatRule(rule: ICAL.Recur, startDay: EpochDay): RepeatRule | undefined {
  if (rule.interval > MAX_REPEAT_INTERVAL) return undefined;
  const plainRule = { repeatInterval: rule.interval, repeatWeekdays: [] };
  const month = getLocalDate(startDay).getMonth() + 1;
  const dayOfMonth = getLocalDate(startDay).getDate();

  switch (rule.freq) {
    case 'DAILY':
      if (hasOnlyParts(rule, {})) return { ...plainRule, repeat: 'daily' };
      return rule.interval === 1 ? mapWeekdayRule(rule, startDay) : undefined;
    case 'WEEKLY':
      return mapWeekdayRule(rule, startDay);
    case 'MONTHLY': {
      // iCalendar omits a month that is too short, whereas the model uses its last day.
      const isSameDay =
        dayOfMonth <= SHORTEST_MONTH_LENGTH && hasOnlyParts(rule, { BYMONTHDAY: dayOfMonth });
      const isLastDay =
        dayOfMonth === LONGEST_MONTH_LENGTH &&
        'BYMONTHDAY' in rule.parts &&
        hasOnlyParts(rule, { BYMONTHDAY: LAST_DAY_OF_MONTH });
      return isSameDay || isLastDay ? { ...plainRule, repeat: 'monthly' } : undefined;
    }
    case 'YEARLY':
      return mapYearlyRule(rule, month, dayOfMonth);
    default:
      return undefined;
  }
}

import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, monthsInYear } from 'date-fns/constants';

import type { CalendarEvent } from '../../api/types';
import { DAYS_PER_WEEK, getLocalDate, getLocalDay, getWeekStart, isDayInRange } from './epochDays';
import type { DayRange, EpochDay } from './epochDays';

/** The repeat fields that events and tasks share. */
export type RepeatRule = Pick<CalendarEvent, 'repeat' | 'repeatInterval' | 'repeatWeekdays'>;

const MONDAY = 1;
const MAX_DAYS_PER_INTERVAL = { none: 0, daily: 1, weekly: 7, monthly: 31, yearly: 366 };

function listEveryNthDay(startDay: EpochDay, dayStep: number, range: DayRange): EpochDay[] {
  const skippedStepCount = Math.max(0, Math.ceil((range.firstDay - startDay) / dayStep));
  const days: EpochDay[] = [];
  for (let day = startDay + skippedStepCount * dayStep; day <= range.lastDay; day += dayStep) {
    days.push(day);
  }
  return days;
}

function listWeeklyDays(rule: RepeatRule, startDay: EpochDay, range: DayRange): EpochDay[] {
  const dayStep = rule.repeatInterval * DAYS_PER_WEEK;
  if (rule.repeatWeekdays.length === 0) {
    return listEveryNthDay(startDay, dayStep, range);
  }
  const firstMonday = getWeekStart(startDay, MONDAY);
  return [...new Set(rule.repeatWeekdays)]
    .flatMap((weekday) => listEveryNthDay(firstMonday + weekday - MONDAY, dayStep, range))
    .filter((day) => day >= startDay)
    .sort((first, second) => first - second);
}

/** Returns the number of months from January of the year 0 to the month of `day`. */
function getMonthIndex(day: EpochDay): number {
  const date = new Date(day * millisecondsInDay);
  return date.getUTCFullYear() * monthsInYear + date.getUTCMonth();
}

function listEveryNthMonth(startDay: EpochDay, monthStep: number, range: DayRange): EpochDay[] {
  const startMonth = getMonthIndex(startDay);
  const firstMonth = getMonthIndex(range.firstDay) - startMonth;
  const lastMonth = getMonthIndex(range.lastDay) - startMonth;
  const firstStep = Math.max(0, Math.ceil(firstMonth / monthStep));
  const days: EpochDay[] = [];
  for (let month = firstStep * monthStep; month <= lastMonth; month += monthStep) {
    // Adding to the start date, not to the previous occurrence, restores the 31st after February.
    days.push(getLocalDay(addMonths(getLocalDate(startDay), month)));
  }
  return days.filter((day) => isDayInRange(day, range));
}

/**
 * Returns the days in `range`, ascending, of the series that starts on `startDay`.
 * A month that is too short uses its last day. With `repeatWeekdays`, weeks start on Monday, and
 * `startDay` is included only if it is one of those weekdays.
 */
export function listRepeatDays(rule: RepeatRule, startDay: EpochDay, range: DayRange): EpochDay[] {
  if (rule.repeatInterval < 1) {
    throw new RangeError(`repeatInterval must be at least 1, received ${rule.repeatInterval}`);
  }
  switch (rule.repeat) {
    case 'none':
      return isDayInRange(startDay, range) ? [startDay] : [];
    case 'daily':
      return listEveryNthDay(startDay, rule.repeatInterval, range);
    case 'weekly':
      return listWeeklyDays(rule, startDay, range);
    case 'monthly':
      return listEveryNthMonth(startDay, rule.repeatInterval, range);
    case 'yearly':
      return listEveryNthMonth(startDay, rule.repeatInterval * monthsInYear, range);
  }
}

/** Returns the first day after `afterDay` of the series that starts on `startDay`, if any. */
export function findNextRepeatDay(
  rule: RepeatRule,
  startDay: EpochDay,
  afterDay: EpochDay,
): EpochDay | undefined {
  const firstDay = Math.max(startDay, afterDay + 1);
  const lastDay = firstDay + rule.repeatInterval * MAX_DAYS_PER_INTERVAL[rule.repeat];
  return listRepeatDays(rule, startDay, { firstDay, lastDay })[0];
}

import { getIsoWeekday, getWeekStart } from '../calendar/epochDays';
import type { DayRange, EpochDay } from '../calendar/epochDays';
import { listRepeatDays } from '../calendar/recurrence';
import type { RepeatRule } from '../calendar/recurrence';
import { haveSameElements } from '../records/haveSameElements';

const MONDAY = 1;
const DAYS_PER_LEAP_CYCLE = 1461;

/**
 * Returns the rule that gives the occurrences in `days` of the series from `startDay`, each moved by
 * `dayCount`, if the model has one. It has none for "the day after each 28th", for example.
 */
export function shiftRepeatRule(
  rule: RepeatRule,
  startDay: EpochDay,
  days: DayRange,
  dayCount: number,
): RepeatRule | undefined {
  const { firstDay } = days;
  if (dayCount === 0 && firstDay === startDay) return rule;
  const monday = getWeekStart(firstDay, MONDAY);
  const repeatWeekdays = rule.repeatWeekdays
    .map((weekday) => getIsoWeekday(monday + weekday - MONDAY + dayCount))
    .sort();
  const shiftedRule = { ...rule, repeatWeekdays };

  const lastDay = Math.min(days.lastDay, firstDay + rule.repeatInterval * DAYS_PER_LEAP_CYCLE);
  const expectedDays = listRepeatDays(rule, startDay, { firstDay, lastDay }).map(
    (day) => day + dayCount,
  );
  const shiftedRange = { firstDay: firstDay + dayCount, lastDay: lastDay + dayCount };
  const actualDays = listRepeatDays(shiftedRule, shiftedRange.firstDay, shiftedRange);
  return haveSameElements(actualDays, expectedDays) ? shiftedRule : undefined;
}

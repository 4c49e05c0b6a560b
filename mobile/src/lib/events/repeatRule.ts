import type { EpochDay } from '../calendar/epochDays';
import { findNextRepeatDay } from '../calendar/recurrence';
import type { RepeatRule } from '../calendar/recurrence';
import { toggleValue } from '../records/toggleValue';

export const MAX_REPEAT_INTERVAL = 99;

export const NO_REPEAT: RepeatRule = { repeat: 'none', repeatInterval: 1, repeatWeekdays: [] };

/** The rules that take one tap. */
export const REPEAT_PRESETS: readonly RepeatRule[] = [
  NO_REPEAT,
  { ...NO_REPEAT, repeat: 'daily' },
  { ...NO_REPEAT, repeat: 'weekly' },
  { ...NO_REPEAT, repeat: 'weekly', repeatInterval: 2 },
  { ...NO_REPEAT, repeat: 'monthly' },
  { ...NO_REPEAT, repeat: 'yearly' },
];

export function pickRepeatRule({ repeat, repeatInterval, repeatWeekdays }: RepeatRule): RepeatRule {
  return { repeat, repeatInterval, repeatWeekdays };
}

/** Returns the weekdays of a weekly `rule`. A rule that names none follows `startWeekday`. */
export function getRepeatWeekdays(rule: RepeatRule, startWeekday: number): number[] {
  return rule.repeatWeekdays.length > 0 ? rule.repeatWeekdays : [startWeekday];
}

/** Adds or removes `weekday`. Removing the last one makes the rule follow `startWeekday` again. */
export function toggleRepeatWeekday(
  rule: RepeatRule,
  weekday: number,
  startWeekday: number,
): RepeatRule {
  const weekdays = toggleValue(getRepeatWeekdays(rule, startWeekday), weekday).sort();
  const followsStart = weekdays.every((other) => other === startWeekday);
  return { ...rule, repeatWeekdays: followsStart ? [] : weekdays };
}

export function listFirstRepeatDays(
  rule: RepeatRule,
  startDay: EpochDay,
  count: number,
): EpochDay[] {
  const days: EpochDay[] = [];
  let day = findNextRepeatDay(rule, startDay, startDay - 1);
  while (day !== undefined && days.length < count) {
    days.push(day);
    day = findNextRepeatDay(rule, startDay, day);
  }
  return days;
}

/** Returns `startDay`, or a later day if `rule` does not include its weekday. */
export function getFirstRepeatDay(rule: RepeatRule, startDay: EpochDay): EpochDay {
  return findNextRepeatDay(rule, startDay, startDay - 1) ?? startDay;
}

/** Returns the first start day from `earliestDay` that is in phase with a start on `anchorDay`. */
export function alignStartDay(
  rule: RepeatRule,
  earliestDay: EpochDay,
  anchorDay: EpochDay,
): EpochDay {
  const repeatDay = getFirstRepeatDay(rule, anchorDay);
  for (let day = earliestDay; day <= anchorDay; day += 1) {
    if (findNextRepeatDay(rule, day, repeatDay - 1) === repeatDay) return day;
  }
  return findNextRepeatDay(rule, anchorDay, earliestDay - 1) ?? earliestDay;
}

import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { min } from 'date-fns/min';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';

import { getLocalDate, getLocalDay } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import type { RepeatRule } from '../calendar/recurrence';
import { toTimestamp } from '../calendar/timeZones';
import { getFirstRepeatDay } from '../events/repeatRule';
import { DEFAULT_REMINDER_MINUTE } from '../reminders/reminderContext';

const DEFAULT_DUE_MINUTE = 18 * 60;

/** A device-local due date. Without `hasTime`, only the day of `date` counts. */
export interface TaskDue {
  date: Date;
  hasTime: boolean;
}

/** Returns `date` if it is after `now`, and otherwise the next full hour. */
function ensureFuture(date: Date, now: Date): Date {
  return date > now ? date : startOfHour(addHours(now, 1));
}

/** Gives `due` a time on the same day, in the future if the day allows. */
export function addDefaultDueTime({ date }: TaskDue, now: Date): TaskDue {
  const defaultTime = ensureFuture(getLocalDate(getLocalDay(date), DEFAULT_DUE_MINUTE), now);
  return { date: min([defaultTime, startOfMinute(endOfDay(date))]), hasTime: true };
}

export function getMorningReminder(dueDate: Date): Date {
  return getLocalDate(getLocalDay(dueDate), DEFAULT_REMINDER_MINUTE);
}

/** Returns the due time, or the morning of the due day, or the next full hour if that has passed. */
export function getDefaultTaskReminder(due: TaskDue | null, now: Date): Date {
  return ensureFuture(due?.hasTime ? due.date : getMorningReminder(due?.date ?? now), now);
}

/** Returns `reminderAt` moved by as much as the due date moves from `previousDue` to `due`. */
export function moveReminder(reminderAt: Date, previousDue: TaskDue, due: TaskDue): Date {
  return previousDue.hasTime && due.hasTime
    ? addMilliseconds(reminderAt, due.date.getTime() - previousDue.date.getTime())
    : addDays(reminderAt, getLocalDay(due.date) - getLocalDay(previousDue.date));
}

export function moveDueToDay(due: TaskDue, day: EpochDay): TaskDue {
  return { ...due, date: addDays(due.date, day - getLocalDay(due.date)) };
}

/** Moves `due` forward to the first day that `rule` allows. */
export function alignDueToRule(due: TaskDue, rule: RepeatRule): TaskDue {
  return moveDueToDay(due, getFirstRepeatDay(rule, getLocalDay(due.date)));
}

/** Returns the API's `dueAt`. A date with no time is due at the end of its day in `timeZone`. */
export function toDueAt({ date, hasTime }: TaskDue, timeZone: string): string {
  const dayEnd = toTimestamp(getLocalDay(date), millisecondsInDay - 1, timeZone);
  return (hasTime ? date : new Date(dayEnd)).toISOString();
}

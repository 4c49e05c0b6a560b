import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isSameDay } from 'date-fns/isSameDay';
import { subMinutes } from 'date-fns/subMinutes';

import { getLocalDay, parseIsoDate } from '../calendar/epochDays';
import type { EventDraft, EventTimes } from './eventDraft';
import { getFirstRepeatDay } from './repeatRule';

/** Switches "All day". An end at midnight does not add a day to the event. */
export function setEventAllDay(times: EventTimes, allDay: boolean): EventTimes {
  const lastMinute = subMinutes(times.end, 1);
  const endsAtMidnight = times.end > times.start && !isSameDay(lastMinute, times.end);
  return { ...times, allDay, end: allDay && endsAtMidnight ? lastMinute : times.end };
}

/** Moves the start to `start` and the end by the same amount. */
export function shiftEventTimes(times: EventTimes, start: Date): EventTimes {
  const end = times.allDay
    ? addDays(times.end, getLocalDay(start) - getLocalDay(times.start))
    : addMilliseconds(times.end, start.getTime() - times.start.getTime());
  return { ...times, start, end };
}

/**
 * Sets the start. The end shifts by the same amount if `start` reaches it, or if a one-day event
 * moves to another day.
 */
export function moveEventStart(times: EventTimes, start: Date): EventTimes {
  const reachesEnd = times.allDay
    ? getLocalDay(start) > getLocalDay(times.end)
    : start >= times.end;
  const leavesOnlyDay = isSameDay(times.start, times.end) && !isSameDay(times.start, start);
  return reachesEnd || leavesOnlyDay ? shiftEventTimes(times, start) : { ...times, start };
}

export function getEventTimesError({ allDay, start, end }: EventTimes): string | undefined {
  const endsBeforeStart = allDay ? getLocalDay(end) < getLocalDay(start) : end < start;
  return endsBeforeStart ? 'End must be after start' : undefined;
}

export function getRepeatUntilError({
  times,
  rule,
  repeatUntil,
}: Pick<EventDraft, 'times' | 'rule' | 'repeatUntil'>): string | undefined {
  if (rule.repeat === 'none' || repeatUntil === null) return undefined;
  return parseIsoDate(repeatUntil) < getFirstRepeatDay(rule, getLocalDay(times.start))
    ? 'The repeat can’t end before the event starts'
    : undefined;
}

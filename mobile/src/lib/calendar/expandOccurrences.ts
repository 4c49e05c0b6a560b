import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarEvent } from '../../api/types';
import { getIsoBounds, getLocalDate, getLocalDay, parseIsoDate } from './epochDays';
import type { DayRange, EpochDay } from './epochDays';
import { listRepeatDays } from './recurrence';
import type { RepeatRule } from './recurrence';
import { toTimestamp, toWallClockTime } from './timeZones';

export type EventSchedule = RepeatRule &
  Pick<CalendarEvent, 'allDay' | 'start' | 'end' | 'timeZone' | 'repeatUntil' | 'excludedDates'>;

/** `end` is exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** For an all-day event, `start` and `end` are the device's midnights of its first and last day. */
export interface Occurrence<Event extends EventSchedule = CalendarEvent> {
  event: Event;
  start: Date;
  end: Date;
}

/** Returns the device's days that `range` covers. An end at midnight does not add a day. */
function getCoveredDays({ start, end }: TimeRange): DayRange {
  const firstDay = getLocalDay(start);
  return { firstDay, lastDay: Math.max(firstDay, getLocalDay(new Date(end.getTime() - 1))) };
}

/** Returns the device's days on which `occurrence` is shown. */
export function getOccurrenceDays(occurrence: Occurrence<EventSchedule>): DayRange {
  return occurrence.event.allDay
    ? { firstDay: getLocalDay(occurrence.start), lastDay: getLocalDay(occurrence.end) }
    : getCoveredDays(occurrence);
}

/** Returns the stored dates of an all-day event, which are the same for a viewer in any zone. */
export function getAllDayRange(event: Pick<EventSchedule, 'start' | 'end' | 'timeZone'>): DayRange {
  // Reading the date at noon keeps it correct on a device that does not know the event's zone.
  const readDay = (midnight: string): EpochDay =>
    toWallClockTime(Date.parse(midnight) + millisecondsInDay / 2, event.timeZone).day;
  return { firstDay: readDay(event.start), lastDay: readDay(event.end) };
}

/** Returns the date that names an occurrence in `excludedDates` and `repeatUntil`. */
export function getSeriesDay(
  event: Pick<EventSchedule, 'allDay' | 'timeZone'>,
  occurrenceStart: Date,
): EpochDay {
  return event.allDay
    ? getLocalDay(occurrenceStart)
    : toWallClockTime(occurrenceStart.getTime(), event.timeZone).day;
}

function listSeriesDays(event: EventSchedule, startDay: EpochDay, range: DayRange): EpochDay[] {
  const days = listRepeatDays(event, startDay, range);
  if (event.repeat === 'none' || (!event.repeatUntil && event.excludedDates.length === 0)) {
    return days;
  }
  const untilDay = event.repeatUntil ? parseIsoDate(event.repeatUntil) : Infinity;
  const excludedDays = new Set(event.excludedDates.map(parseIsoDate));
  return days.filter((day) => day <= untilDay && !excludedDays.has(day));
}

function expandAllDayEvent<Event extends EventSchedule>(
  event: Event,
  rangeDays: DayRange,
): Occurrence<Event>[] {
  const { firstDay, lastDay } = getAllDayRange(event);
  const extraDayCount = lastDay - firstDay;
  const startDays = { firstDay: rangeDays.firstDay - extraDayCount, lastDay: rangeDays.lastDay };
  return listSeriesDays(event, firstDay, startDays).map((day) => ({
    event,
    start: getLocalDate(day),
    end: getLocalDate(day + extraDayCount),
  }));
}

function expandTimedEvent<Event extends EventSchedule>(
  event: Event,
  rangeStart: number,
  rangeEnd: number,
): Occurrence<Event>[] {
  const seriesStart = Date.parse(event.start);
  const duration = Date.parse(event.end) - seriesStart;
  const occurrences: Occurrence<Event>[] = [];

  function addIfInRange(start: number): void {
    const end = start + duration;
    if (start < rangeEnd && (end > rangeStart || start === rangeStart)) {
      occurrences.push({ event, start: new Date(start), end: new Date(end) });
    }
  }

  if (event.repeat === 'none') {
    addIfInRange(seriesStart);
    return occurrences;
  }
  const { day: startDay, timeOfDay } = toWallClockTime(seriesStart, event.timeZone);
  const startDays = {
    firstDay: Math.floor((rangeStart - duration) / millisecondsInDay) - 1,
    lastDay: Math.floor(rangeEnd / millisecondsInDay) + 1,
  };
  for (const day of listSeriesDays(event, startDay, startDays)) {
    addIfInRange(day === startDay ? seriesStart : toTimestamp(day, timeOfDay, event.timeZone));
  }
  return occurrences;
}

/** Omits most of the `events` that have no occurrence in `range`, without expanding any. */
export function selectNearbyEvents<Event extends EventSchedule>(
  events: readonly Event[],
  range: DayRange,
): Event[] {
  const { lowerBound, upperBound } = getIsoBounds(range);
  return events.filter(
    (event) => (event.repeat !== 'none' || event.end > lowerBound) && event.start < upperBound,
  );
}

/**
 * Returns the occurrences that overlap `range`, in the order of `events` and then by start.
 * A series keeps its wall-clock time in the event's zone, and its duration.
 */
export function expandOccurrences<Event extends EventSchedule>(
  events: readonly Event[],
  range: TimeRange,
): Occurrence<Event>[] {
  const rangeDays = getCoveredDays(range);
  return selectNearbyEvents(events, rangeDays).flatMap((event) =>
    event.allDay
      ? expandAllDayEvent(event, rangeDays)
      : expandTimedEvent(event, range.start.getTime(), range.end.getTime()),
  );
}

export function compareByStart(first: { start: Date }, second: { start: Date }): number {
  return first.start.getTime() - second.start.getTime();
}

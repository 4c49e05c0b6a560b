import { millisecondsInDay, millisecondsInSecond, secondsInDay } from 'date-fns/constants';
import ICAL from 'ical.js';

import { DAYS_PER_WEEK } from '../calendar/epochDays';
import { toTimestamp } from '../calendar/timeZones';
import type { WallClockTime } from '../calendar/timeZones';
import { MAX_REMINDER_OFFSET, MAX_REMINDER_OFFSET_COUNT } from '../events/reminderOffsets';
import { NO_REPEAT } from '../events/repeatRule';
import { DEFAULT_REMINDER_MINUTE } from '../reminders/reminderContext';
import type { ZoneResolver } from './createZoneResolver';
import { SkippedEventError } from './errors';
import type { ImportedEvent } from './importedEvent';
import { readParameter, readText, readTime } from './readProperties';
import type { Component, SourcePeriod, SourceTime } from './readProperties';

/** One VEVENT without its recurrence. */
export interface SourceEvent {
  details: Pick<ImportedEvent, 'title' | 'location' | 'note' | 'reminderOffsets'>;
  allDay: boolean;
  timeZone: string;
  start: SourceTime;
  /** In milliseconds. For an all-day event, a whole number of 24-hour days. */
  duration: number;
}

function readDuration(component: Component): ICAL.Duration {
  return ICAL.Duration.fromString(readText(component, 'duration') || 'PT0S');
}

/** Returns the milliseconds from `start` to `end`. */
export function getPeriodDuration({ start, end }: SourcePeriod, resolveZone: ZoneResolver): number {
  const getTimestamp = ({ day, timeOfDay, zoneId }: SourceTime): number =>
    toTimestamp(day, timeOfDay, resolveZone(zoneId ?? start.zoneId));
  if (!(end instanceof ICAL.Duration)) return getTimestamp(end) - getTimestamp(start);

  // The days of a DURATION are calendar days, which differ from 24 hours across a DST transition.
  const dayCount = end.weeks * DAYS_PER_WEEK + end.days;
  const remainder = (end.toSeconds() - dayCount * secondsInDay) * millisecondsInSecond;
  return getTimestamp({ ...start, day: start.day + dayCount }) + remainder - getTimestamp(start);
}

function readAllDayDuration(component: Component, start: SourceTime): number {
  const end = readTime(component, 'dtend');
  const dayCount = end
    ? end.day - start.day + (end.timeOfDay > 0 ? 1 : 0)
    : Math.ceil(readDuration(component).toSeconds() / secondsInDay);
  // DTEND is exclusive, but many generators repeat DTSTART for an event of one day.
  return (dayCount || 1) * millisecondsInDay;
}

function readReminderOffsets(component: Component, allDay: boolean): number[] {
  const alarms = component.subcomponents.filter(({ name }) => name === 'valarm');
  if (alarms.length === 0) return [];
  const offsets = alarms.flatMap((alarm) => {
    const value = readText(alarm, 'trigger');
    const isRelativeToStart =
      /^[+-]?P(T?\d+[WDHMS])+$/.test(value) && readParameter(alarm, 'trigger', 'related') !== 'END';
    if (!isRelativeToStart || readText(alarm, 'action') === 'NONE') return [];
    const triggerMinute = Math.round(ICAL.Duration.fromString(value).toSeconds() / 60);
    return [(allDay ? DEFAULT_REMINDER_MINUTE : 0) - triggerMinute];
  });
  return [...new Set(offsets)]
    .filter((offset) => offset >= 0 && offset <= MAX_REMINDER_OFFSET)
    .sort((first, second) => first - second)
    .slice(0, MAX_REMINDER_OFFSET_COUNT);
}

/** Throws SkippedEventError if the times of `component` are unusable. */
export function readSourceEvent(component: Component, resolveZone: ZoneResolver): SourceEvent {
  const start = readTime(component, 'dtstart');
  if (!start) throw new SkippedEventError('invalidDate');
  const isOutlookAllDay =
    readText(component, 'x-microsoft-cdo-alldayevent') === 'TRUE' && start.timeOfDay === 0;
  const allDay = start.isDate || isOutlookAllDay;
  const duration = allDay
    ? readAllDayDuration(component, start)
    : getPeriodDuration(
        { start, end: readTime(component, 'dtend') ?? readDuration(component) },
        resolveZone,
      );
  if (duration < 0) throw new SkippedEventError('endBeforeStart');

  return {
    details: {
      title: readText(component, 'summary'),
      location: readText(component, 'location'),
      note: readText(component, 'description'),
      reminderOffsets: readReminderOffsets(component, allDay),
    },
    allDay,
    timeZone: resolveZone(allDay ? undefined : start.zoneId),
    start,
    duration,
  };
}

/** Returns `source` as a single event that begins at `start`, a time in the source's zone. */
export function buildSingleEvent(
  source: SourceEvent,
  sourceRef: string,
  start: WallClockTime = source.start,
): ImportedEvent {
  const { details, allDay, timeZone, duration } = source;
  const startTimestamp = toTimestamp(start.day, allDay ? 0 : start.timeOfDay, timeZone);
  const endTimestamp = allDay
    ? toTimestamp(start.day + duration / millisecondsInDay - 1, 0, timeZone)
    : startTimestamp + duration;
  return {
    repeatUntil: null,
    excludedDates: [],
    allDay,
    timeZone,
    start: new Date(startTimestamp).toISOString(),
    end: new Date(endTimestamp).toISOString(),
    sourceRef,
    ...details,
    ...NO_REPEAT,
  };
}

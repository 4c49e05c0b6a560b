import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type ICAL from 'ical.js';

import { toTimestamp, toWallClockTime } from '../calendar/timeZones';
import type { ZoneResolver } from './createZoneResolver';
import type { Override } from './eventGroups';
import { toFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';
import { readTimes } from './readProperties';
import type { Component, SourceTime } from './readProperties';
import { readRules } from './readRules';
import { readSourceEvent } from './readSourceEvent';
import type { SourceEvent } from './readSourceEvent';

export interface SeriesRule {
  pattern: ICAL.Recur;
  /** Inclusive. Infinity if the rule has no UNTIL. */
  until: FloatingTime;
}

/** A VEVENT with its recurrence. Every time is an original start, in the zone of DTSTART. */
export interface Series {
  component: Component;
  source: SourceEvent;
  sourceRef: string;
  start: FloatingTime;
  rules: SeriesRule[];
  exclusionRules: SeriesRule[];
  addedStarts: FloatingTime[];
  excludedStarts: FloatingTime[];
}

const END_OF_DAY = millisecondsInDay - 1;
const NOON = millisecondsInDay / 2;
const ZONE_OFFSET_STEP = 15 * millisecondsInMinute;

/** Outlook states a day of an all-day series as its local midnight converted to UTC. */
function roundToMidnight({ day, timeOfDay, zoneId }: SourceTime): FloatingTime {
  const isEasternMidnight =
    zoneId === 'UTC' && timeOfDay >= NOON && timeOfDay % ZONE_OFFSET_STEP === 0;
  return toFloatingTime({ day: isEasternMidnight ? day + 1 : day, timeOfDay: 0 });
}

/** Converts `time` to the zone of `source`. A date gets the source's time of day. */
export function toSeriesTime(
  time: SourceTime,
  { allDay, start, timeZone }: SourceEvent,
  resolveZone: ZoneResolver,
): FloatingTime {
  if (allDay) return roundToMidnight(time);
  if (time.isDate) return toFloatingTime({ ...start, day: time.day });
  if (!time.zoneId || resolveZone(time.zoneId) === timeZone) return toFloatingTime(time);

  const timestamp = toTimestamp(time.day, time.timeOfDay, resolveZone(time.zoneId));
  const { day, timeOfDay } = toWallClockTime(timestamp, timeZone);
  // A start at a time of day that a DST transition skips converts back to a later one.
  const isUsualStart = toTimestamp(day, start.timeOfDay, timeZone) === timestamp;
  return toFloatingTime({ day, timeOfDay: isUsualStart ? start.timeOfDay : timeOfDay });
}

/** Deletes the time parts that repeat DTSTART. RFC 5545 ignores all of them in an all-day rule. */
function deleteRedundantParts({ freq, parts }: ICAL.Recur, { allDay, start }: SourceEvent): void {
  if (['SECONDLY', 'MINUTELY', 'HOURLY'].includes(freq)) return;
  const startTime = new Date(start.timeOfDay);
  const isRedundant = (values: number[] | undefined, startValue: number): boolean =>
    allDay || (values?.length === 1 && values[0] === startValue);
  if (isRedundant(parts.BYHOUR, startTime.getUTCHours())) delete parts.BYHOUR;
  if (isRedundant(parts.BYMINUTE, startTime.getUTCMinutes())) delete parts.BYMINUTE;
  if (isRedundant(parts.BYSECOND, startTime.getUTCSeconds())) delete parts.BYSECOND;
}

/** Excludes the occurrences that `singleOverrides` move or cancel. Throws SkippedEventError. */
export function readSeries(
  component: Component,
  sourceRef: string,
  singleOverrides: readonly Override[],
  resolveZone: ZoneResolver,
): Series {
  const source = readSourceEvent(component, resolveZone);
  const overriddenTimes = singleOverrides.map(({ originalStart }) => originalStart);
  const convertTime = (time: SourceTime): FloatingTime => toSeriesTime(time, source, resolveZone);
  const convertUntil = (until: SourceTime): FloatingTime =>
    until.isDate ? toFloatingTime(until) + END_OF_DAY : convertTime(until);

  function readSeriesRules(name: 'rrule' | 'exrule'): SeriesRule[] {
    return readRules(component, name).map(({ pattern, until }) => {
      deleteRedundantParts(pattern, source);
      return { pattern, until: until ? convertUntil(until) : Infinity };
    });
  }

  return {
    component,
    source,
    sourceRef,
    start: toFloatingTime(source.start),
    rules: readSeriesRules('rrule'),
    exclusionRules: readSeriesRules('exrule'),
    addedStarts: readTimes(component, 'rdate').map(convertTime),
    excludedStarts: readTimes(component, 'exdate').concat(overriddenTimes).map(convertTime),
  };
}

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type ICAL from 'ical.js';

import { toTimestamp, toWallClockTime } from '../calendar/timeZones';
import type { ZoneResolver } from './createZoneResolver';
import { SkippedEventError } from './errors';
import type { Override } from './eventGroups';
import { splitFloatingTime, toFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';
import { readPeriods, readTimes } from './readProperties';
import type { Component, SourceTime } from './readProperties';
import { readRules } from './readRules';
import { getPeriodDuration, readSourceEvent } from './readSourceEvent';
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
  /** The time of day of every start that `rules` give, if they have only one. */
  ruleTimeOfDay: number | undefined;
  addedStarts: FloatingTime[];
  /** The milliseconds that each RDATE with a PERIOD lasts, by its start. */
  addedDurations: Map<FloatingTime, number>;
  excludedStarts: FloatingTime[];
}

type SeriesStarts = Pick<Series, 'source' | 'start' | 'ruleTimeOfDay' | 'addedStarts'>;

const SUB_DAILY_FREQUENCIES = ['SECONDLY', 'MINUTELY', 'HOURLY'];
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

/**
 * Returns the start of `series` that `time` names. Generators often state an exception with another
 * time of day, so its day decides if the rules give at most one start a day.
 */
export function alignToStart(series: SeriesStarts, time: FloatingTime): FloatingTime {
  const { start, ruleTimeOfDay, addedStarts } = series;
  if (ruleTimeOfDay === undefined || time === start || addedStarts.includes(time)) return time;
  return toFloatingTime({ day: splitFloatingTime(time).day, timeOfDay: ruleTimeOfDay });
}

/** Returns the start of `series` that `time`, an EXDATE or a RECURRENCE-ID, names. */
export function findOriginalStart(
  series: SeriesStarts,
  time: SourceTime,
  resolveZone: ZoneResolver,
): FloatingTime {
  return alignToStart(series, toSeriesTime(time, series.source, resolveZone));
}

function findRuleTimeOfDay(rules: SeriesRule[], { start }: SourceEvent): number | undefined {
  const startTime = new Date(start.timeOfDay);
  const timesOfDay = rules.map(({ pattern: { freq, parts } }) => {
    const {
      BYHOUR: hours = [startTime.getUTCHours()],
      BYMINUTE: minutes = [startTime.getUTCMinutes()],
      BYSECOND: seconds = [startTime.getUTCSeconds()],
    } = parts;
    const hasSeveralTimes =
      SUB_DAILY_FREQUENCIES.includes(freq) ||
      [hours, minutes, seconds].some((values) => values.length > 1);
    return hasSeveralTimes ? undefined : Date.UTC(1970, 0, 1, hours[0], minutes[0], seconds[0]);
  });
  return new Set(timesOfDay).size === 1 ? timesOfDay[0] : undefined;
}

/** Deletes the time parts that repeat DTSTART. RFC 5545 ignores all of them in an all-day rule. */
function deleteRedundantParts({ freq, parts }: ICAL.Recur, { allDay, start }: SourceEvent): void {
  if (SUB_DAILY_FREQUENCIES.includes(freq)) return;
  const startTime = new Date(start.timeOfDay);
  const isRedundant = (values: number[] | undefined, startValue: number): boolean =>
    allDay || (values?.length === 1 && values[0] === startValue);
  if (isRedundant(parts.BYHOUR, startTime.getUTCHours())) delete parts.BYHOUR;
  if (isRedundant(parts.BYMINUTE, startTime.getUTCMinutes())) delete parts.BYMINUTE;
  if (isRedundant(parts.BYSECOND, startTime.getUTCSeconds())) delete parts.BYSECOND;
}

function readAddedDurations(
  component: Component,
  source: SourceEvent,
  resolveZone: ZoneResolver,
): Map<FloatingTime, number> {
  return new Map(
    readPeriods(component, 'rdate').map((period) => {
      const duration = getPeriodDuration(period, resolveZone);
      if (duration < 0) throw new SkippedEventError('endBeforeStart');
      return [toSeriesTime(period.start, source, resolveZone), duration];
    }),
  );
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

  const rules = readSeriesRules('rrule');
  const series = {
    component,
    source,
    sourceRef,
    start: toFloatingTime(source.start),
    rules,
    exclusionRules: readSeriesRules('exrule'),
    ruleTimeOfDay: findRuleTimeOfDay(rules, source),
    addedStarts: readTimes(component, 'rdate').map(convertTime),
    addedDurations: readAddedDurations(component, source, resolveZone),
  };
  const excludedStarts = [...readTimes(component, 'exdate'), ...overriddenTimes].map((time) =>
    findOriginalStart(series, time, resolveZone),
  );
  return { ...series, excludedStarts };
}

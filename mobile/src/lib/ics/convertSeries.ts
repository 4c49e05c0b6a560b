import { addYears } from 'date-fns/addYears';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import ICAL from 'ical.js';

import { formatIsoDate, getLocalDate, getLocalDay } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { findNextRepeatDay } from '../calendar/recurrence';
import type { RepeatRule } from '../calendar/recurrence';
import { toTimestamp, toWallClockTime } from '../calendar/timeZones';
import type { WallClockTime } from '../calendar/timeZones';
import type { ZoneResolver } from './createZoneResolver';
import { SkippedEventError } from './errors';
import { expandRule } from './expandRule';
import {
  EXPANSION_YEAR_COUNT,
  formatRepeatUntil,
  getOccurrenceRef,
  LAST_SUPPORTED_DAY,
} from './importedEvent';
import type { ConvertedSeries, ImportedEvent } from './importedEvent';
import { mapRepeatRule } from './mapRepeatRule';
import { parseSourceTime, readTimes } from './readProperties';
import type { SourceTime } from './readProperties';
import { buildSingleEvent, readSourceEvent } from './readSourceEvent';
import type { SourceEvent } from './readSourceEvent';

export interface ConversionContext {
  resolveZone: ZoneResolver;
  today: EpochDay;
  /** How many more occurrences the file's rules may produce. It bounds the time of one parse. */
  remainingOccurrenceCount: number;
}

/** A repeating VEVENT. Every time is a wall-clock time in the zone of `source`. */
interface Series {
  source: SourceEvent;
  sourceRef: string;
  rule: ICAL.Recur | undefined;
  until: WallClockTime | undefined;
  addedStarts: WallClockTime[];
  excludedStarts: WallClockTime[];
}

const MAX_OCCURRENCES_PER_RULE = 5000;
const END_OF_DAY = millisecondsInDay - 1;
const NOON = millisecondsInDay / 2;
const ZONE_OFFSET_STEP = 15 * millisecondsInMinute;

/** Names an occurrence by its original start. */
export function getOccurrenceKey({ day, timeOfDay }: WallClockTime): string {
  return new Date(day * millisecondsInDay + timeOfDay).toISOString().slice(0, 19);
}

function toSeriesTime(
  time: SourceTime,
  source: SourceEvent,
  resolveZone: ZoneResolver,
): WallClockTime {
  if (time.isDate) return { day: time.day, timeOfDay: source.start.timeOfDay };
  if (!time.zoneId) return time;
  const timestamp = toTimestamp(time.day, time.timeOfDay, resolveZone(time.zoneId));
  return toWallClockTime(timestamp, source.timeZone);
}

/** Outlook states a day of an all-day series as its local midnight converted to UTC. */
function roundToMidnight(time: SourceTime): SourceTime {
  const isEasternMidnight =
    time.zoneId === 'UTC' && time.timeOfDay >= NOON && time.timeOfDay % ZONE_OFFSET_STEP === 0;
  return { ...time, day: isEasternMidnight ? time.day + 1 : time.day, isDate: true };
}

function readSeries(
  component: ICAL.Component,
  sourceRef: string,
  overriddenTimes: SourceTime[],
  resolveZone: ZoneResolver,
): Series {
  const source = readSourceEvent(component, resolveZone);
  if (component.getAllProperties('rrule').length > 1 || component.hasProperty('exrule')) {
    throw new SkippedEventError('unsupportedRule');
  }
  const value = component.getFirstPropertyValue('rrule');
  const rule = value instanceof ICAL.Recur ? value : undefined;
  const convertTime = (time: SourceTime): WallClockTime =>
    toSeriesTime(source.allDay ? roundToMidnight(time) : time, source, resolveZone);
  return {
    source,
    sourceRef,
    rule,
    until: rule?.until ? convertTime(parseSourceTime(rule.until.toString())) : undefined,
    addedStarts: readTimes(component, 'rdate').map(convertTime),
    excludedStarts: [...readTimes(component, 'exdate'), ...overriddenTimes].map(convertTime),
  };
}

/** Returns the inclusive end that UNTIL or COUNT gives, or Infinity. */
function findLastDay({ source, rule, until }: Series, repeatRule: RepeatRule): EpochDay {
  const { start } = source;
  if (until) return until.timeOfDay < start.timeOfDay ? until.day - 1 : until.day;
  if (!rule?.count) return Infinity;

  let lastDay = start.day;
  for (let count = 1; count < rule.count && lastDay <= LAST_SUPPORTED_DAY; count += 1) {
    lastDay = findNextRepeatDay(repeatRule, start.day, lastDay) ?? Infinity;
  }
  return lastDay;
}

function buildOccurrences(series: Series, starts: WallClockTime[]): ImportedEvent[] {
  const startByKey = new Map(starts.map((start) => [getOccurrenceKey(start), start]));
  series.excludedStarts.forEach((start) => startByKey.delete(getOccurrenceKey(start)));
  return [...startByKey].map(([key, start]) =>
    buildSingleEvent(series.source, getOccurrenceRef(series.sourceRef, key), start),
  );
}

/** Returns the repeating event, followed by the starts that its rule does not produce. */
function buildRepeatingEvent(series: Series, repeatRule: RepeatRule): ImportedEvent[] {
  const { source, sourceRef, addedStarts, excludedStarts } = series;
  const lastDay = Math.max(source.start.day, findLastDay(series, repeatRule));
  const findRuleDay = (fromDay: EpochDay): EpochDay =>
    findNextRepeatDay(repeatRule, source.start.day, fromDay - 1) ?? Infinity;
  const isRuleDay = (day: EpochDay): boolean => day <= lastDay && findRuleDay(day) === day;

  // DTSTART is always an occurrence, even on a weekday that the rule does not list.
  const extraStarts = [source.start, ...addedStarts].filter(
    ({ day, timeOfDay }) => !isRuleDay(day) || timeOfDay !== source.start.timeOfDay,
  );
  const extraEvents = buildOccurrences(series, extraStarts);
  const firstDay = findRuleDay(source.start.day);
  if (firstDay > lastDay) return extraEvents;

  const excludedDays = new Set(excludedStarts.map(({ day }) => day).filter(isRuleDay));
  const event = {
    ...buildSingleEvent(source, sourceRef, { ...source.start, day: firstDay }),
    ...repeatRule,
    repeatUntil: formatRepeatUntil(lastDay),
    excludedDates: [...excludedDays].map(formatIsoDate).sort(),
  };
  return [event, ...extraEvents];
}

function listRuleStarts(
  { source, until }: Series,
  rule: ICAL.Recur,
  context: ConversionContext,
): WallClockTime[] {
  const lastDay = getLocalDay(addYears(getLocalDate(context.today), EXPANSION_YEAR_COUNT)) - 1;
  const end = until && until.day <= lastDay ? until : { day: lastDay, timeOfDay: END_OF_DAY };

  const starts: WallClockTime[] = [];
  for (const start of expandRule(rule, source.start, end)) {
    starts.push(start);
    context.remainingOccurrenceCount -= 1;
    if (starts.length > MAX_OCCURRENCES_PER_RULE || context.remainingOccurrenceCount < 0) {
      throw new SkippedEventError('unboundedRule');
    }
  }
  return starts;
}

/**
 * Converts a VEVENT that has no RECURRENCE-ID. `overriddenTimes` are the original starts of its
 * moved and cancelled occurrences. Throws SkippedEventError.
 */
export function convertSeries(
  component: ICAL.Component,
  sourceRef: string,
  overriddenTimes: SourceTime[],
  context: ConversionContext,
): ConvertedSeries {
  const series = readSeries(component, sourceRef, overriddenTimes, context.resolveZone);
  const { source, rule, addedStarts } = series;
  if (!rule && addedStarts.length === 0) {
    return { events: [buildSingleEvent(source, sourceRef)], isExpanded: false };
  }
  const repeatRule = rule && mapRepeatRule(rule, source.start.day);
  if (repeatRule) return { events: buildRepeatingEvent(series, repeatRule), isExpanded: false };

  const ruleStarts = rule ? listRuleStarts(series, rule, context) : [];
  const events = buildOccurrences(series, [source.start, ...ruleStarts, ...addedStarts]);
  return { events, isExpanded: true };
}

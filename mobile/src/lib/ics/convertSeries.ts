import { millisecondsInDay } from 'date-fns/constants';

import { formatIsoDate } from '../calendar/epochDays';
import type { DayRange, EpochDay } from '../calendar/epochDays';
import { findNextRepeatDay } from '../calendar/recurrence';
import type { RepeatRule } from '../calendar/recurrence';
import { toTimestamp, toWallClockTime } from '../calendar/timeZones';
import type { WallClockTime } from '../calendar/timeZones';
import type { ZoneResolver } from './createZoneResolver';
import { exceedsRuleLimit, expandRule } from './expandRule';
import type { ExpansionBudget } from './expandRule';
import { formatFloatingTime, splitFloatingTime, toFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';
import { formatRepeatUntil, getOccurrenceRef, LAST_SUPPORTED_DAY } from './importedEvent';
import type { ConvertedSeries, ImportedEvent } from './importedEvent';
import { mapRepeatRule } from './mapRepeatRule';
import type { SeriesRule } from './readSeries';
import { buildSingleEvent } from './readSourceEvent';
import type { SourceEvent } from './readSourceEvent';
import { shiftRepeatRule } from './shiftRepeatRule';
import type { SeriesPart } from './splitSeries';

export interface ConversionContext {
  resolveZone: ZoneResolver;
  /** The earliest start that an expanded rule with too many occurrences may give. */
  recentStart: FloatingTime;
  /** The latest start that an expanded rule may give. */
  expansionEnd: FloatingTime;
  budget: ExpansionBudget;
}

/** Returns the original `starts` that are in `part` and not excluded. */
function selectStarts(part: SeriesPart, starts: FloatingTime[]): FloatingTime[] {
  const excludedStarts = new Set(part.series.excludedStarts);
  return starts.filter(
    (start) => start >= part.minStart && start <= part.maxStart && !excludedStarts.has(start),
  );
}

/** Returns one single event for each instant that `starts` give in `part`. */
function buildOccurrences(part: SeriesPart, starts: FloatingTime[]): ImportedEvent[] {
  const { series, source, shift } = part;
  const events = selectStarts(part, starts).map((start) => {
    const sourceRef = getOccurrenceRef(series.sourceRef, formatFloatingTime(start));
    const ownDuration = source.allDay ? undefined : series.addedDurations.get(start);
    const duration = ownDuration ?? source.duration;
    return buildSingleEvent({ ...source, duration }, sourceRef, splitFloatingTime(start + shift));
  });
  return [...new Map(events.map((event) => [event.start, event])).values()];
}

/** Returns the day of occurrence number `count`, or Infinity if it is beyond the API's range. */
function findCountedDay(repeatRule: RepeatRule, startDay: EpochDay, count: number): EpochDay {
  if (startDay + count > LAST_SUPPORTED_DAY) return Infinity;
  let day = startDay;
  for (let index = 1; index < count && day <= LAST_SUPPORTED_DAY; index += 1) {
    day = findNextRepeatDay(repeatRule, startDay, day) ?? Infinity;
  }
  return day;
}

/** Returns the first day of `rule` in `part`, and its inclusive end or Infinity. */
function findRuleDays(part: SeriesPart, rule: SeriesRule, repeatRule: RepeatRule): DayRange {
  const { day: startDay, timeOfDay } = splitFloatingTime(part.series.start);
  const getLastDayUntil = (time: FloatingTime): EpochDay =>
    Math.floor((time - timeOfDay) / millisecondsInDay);
  return {
    firstDay:
      findNextRepeatDay(repeatRule, startDay, getLastDayUntil(part.minStart - 1)) ?? Infinity,
    lastDay: Math.min(
      getLastDayUntil(part.maxStart),
      Math.max(startDay, getLastDayUntil(rule.until)),
      findCountedDay(repeatRule, startDay, rule.pattern.count || Infinity),
    ),
  };
}

/** A series takes its time of day from an instant, and a time that DST skips has none. */
function canStoreStart(
  { allDay, timeZone }: SourceEvent,
  { day, timeOfDay }: WallClockTime,
): boolean {
  const storedStart = toWallClockTime(toTimestamp(day, timeOfDay, timeZone), timeZone);
  return allDay || storedStart.timeOfDay === timeOfDay;
}

/**
 * Returns the repeating event, followed by the starts that its rule does not produce, or undefined
 * if the event model cannot express `rule`.
 */
function buildRepeatingEvent(part: SeriesPart, rule: SeriesRule): ImportedEvent[] | undefined {
  const { series, source, sourceRef, shift } = part;
  const { day: startDay, timeOfDay } = splitFloatingTime(series.start);
  const repeatRule = mapRepeatRule(rule.pattern, startDay);
  if (!repeatRule) return undefined;
  const { firstDay, lastDay } = findRuleDays(part, rule, repeatRule);
  const isRuleDay = (day: EpochDay): boolean =>
    day >= firstDay && day <= lastDay && findNextRepeatDay(repeatRule, startDay, day - 1) === day;

  // DTSTART is always an occurrence, even on a weekday that the rule does not list.
  const extraStarts = [series.start, ...series.addedStarts].filter((start) => {
    const time = splitFloatingTime(start);
    return !isRuleDay(time.day) || time.timeOfDay !== timeOfDay;
  });
  const extraEvents = buildOccurrences(part, extraStarts);
  if (firstDay > lastDay) return extraEvents;

  const firstStart = splitFloatingTime(toFloatingTime({ day: firstDay, timeOfDay }) + shift);
  const dayShift = firstStart.day - firstDay;
  const shiftedRule = shiftRepeatRule(repeatRule, startDay, { firstDay, lastDay }, dayShift);
  if (!shiftedRule || !canStoreStart(source, firstStart)) return undefined;

  const excludedDays = series.excludedStarts
    .filter((start) => !extraStarts.includes(start))
    .map((start) => splitFloatingTime(start).day)
    .filter(isRuleDay);
  const event = {
    ...buildSingleEvent(source, sourceRef, firstStart),
    ...shiftedRule,
    repeatUntil: formatRepeatUntil(lastDay + dayShift),
    excludedDates: [...new Set(excludedDays)].map((day) => formatIsoDate(day + dayShift)).sort(),
  };
  return [event, ...extraEvents];
}

function expandPart(
  part: SeriesPart,
  { recentStart, expansionEnd, budget }: ConversionContext,
): ConvertedSeries {
  const { start, rules, exclusionRules, addedStarts } = part.series;
  const end = Math.min(part.maxStart, expansionEnd - part.shift);
  const listStarts = ({ pattern, until }: SeriesRule): FloatingTime[] =>
    expandRule(pattern, { start, recentStart, until: Math.min(until, end) }, budget);

  const expansions = rules.map((rule) => ({ rule, starts: listStarts(rule) }));
  // DTSTART is the first of an RRULE's COUNT occurrences, even if the rule does not give it.
  const ruleStarts = expansions.flatMap(({ rule, starts }) =>
    [...new Set([start, ...starts])].slice(0, rule.pattern.count || Infinity),
  );
  const excludedStarts = new Set(exclusionRules.flatMap(listStarts));
  const isRecentOnly =
    part.minStart < recentStart && expansions.some(({ starts }) => exceedsRuleLimit(starts));
  const includedStarts = [start, ...ruleStarts, ...addedStarts].filter(
    (time) => !excludedStarts.has(time) && (!isRecentOnly || time >= recentStart),
  );
  const events = buildOccurrences(part, includedStarts).map((event) => ({
    ...event,
    isExpanded: true,
  }));
  return { events, isExpanded: true, isRecentOnly };
}

/** Returns a repeating event if the model can express `part`. Throws SkippedEventError. */
export function convertSeriesPart(part: SeriesPart, context: ConversionContext): ConvertedSeries {
  const { start, sourceRef, rules, exclusionRules, addedStarts } = part.series;
  const rule = rules[0];
  if (!rule && addedStarts.length === 0) {
    const events = selectStarts(part, [start]).map(() =>
      buildSingleEvent(part.source, sourceRef, splitFloatingTime(start + part.shift)),
    );
    return { events, isExpanded: false };
  }
  const hasOneRule = rule && rules.length === 1 && exclusionRules.length === 0;
  const events = hasOneRule ? buildRepeatingEvent(part, rule) : undefined;
  return events ? { events, isExpanded: false } : expandPart(part, context);
}

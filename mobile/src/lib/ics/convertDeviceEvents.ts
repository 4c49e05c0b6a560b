import { addYears } from 'date-fns/addYears';

import type { DeviceEvent, DeviceEventRule } from '../../services/deviceCalendar';
import { formatIsoDate, getIsoWeekday, getLocalDay } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { compareByStart, type TimeRange } from '../calendar/expandOccurrences';
import { listRepeatDays } from '../calendar/recurrence';
import type { RepeatRule } from '../calendar/recurrence';
import { toWallClockTime } from '../calendar/timeZones';
import { getStartDay, toStoredTimes } from '../events/eventDraft';
import { MAX_REPEAT_INTERVAL, NO_REPEAT } from '../events/repeatRule';
import { groupByKey } from '../records/groupByKey';
import { findIanaZone } from './createZoneResolver';
import { getSkipReason, SkippedEventError } from './errors';
import {
  addSeries,
  addSkippedEvent,
  createParsedCalendar,
  EXPANSION_YEAR_COUNT,
  formatRepeatUntil,
  getOccurrenceRef,
  getSourceRef,
} from './importedEvent';
import type { ConvertedSeries, ImportedEvent, ParsedCalendar } from './importedEvent';
import type { Steps } from './runSteps';

// An inferred rule must give this share of the occurrences. The others become its exceptions.
const MIN_RULE_MATCH_RATIO = 0.7;

/** Returns the period that an import reads from the phone: the past year and the next two. */
export function getDeviceImportRange(today: Date): TimeRange {
  return { start: addYears(today, -1), end: addYears(today, EXPANSION_YEAR_COUNT) };
}

function convertOccurrence(event: DeviceEvent, sourceRef: string, timeZone: string): ImportedEvent {
  if (event.end < event.start) throw new SkippedEventError('endBeforeStart');
  return {
    ...toStoredTimes(event, timeZone),
    ...NO_REPEAT,
    repeatUntil: null,
    excludedDates: [],
    title: event.title,
    location: event.location,
    note: event.notes,
    reminderOffsets: [],
    sourceRef,
    isPrivate: event.isPrivate,
  };
}

/** Equal for the occurrences of a series that were not edited individually. */
function getPatternKey(event: ImportedEvent): string {
  const start = toWallClockTime(Date.parse(event.start), event.timeZone);
  const end = toWallClockTime(Date.parse(event.end), event.timeZone);
  const times = [event.allDay, start.timeOfDay, end.timeOfDay, end.day - start.day];
  return [...times, event.title, event.location, event.note].join('|');
}

function listGroupsBySize<Item, Key>(items: Item[], getKey: (item: Item) => Key): [Key, Item[]][] {
  return [...groupByKey(items, getKey)].sort((first, second) => second[1].length - first[1].length);
}

/** The platforms omit parts of a rule, so the weekdays are those on which it usually occurs. */
function inferRepeatRule({ frequency, interval }: DeviceEventRule, days: EpochDay[]): RepeatRule {
  const weekdayGroups = listGroupsBySize(days, getIsoWeekday);
  const maxDayCount = weekdayGroups[0]?.[1].length ?? 0;
  const weekdays = weekdayGroups
    .filter(([, weekdayDays]) => weekdayDays.length >= maxDayCount / 2)
    .map(([weekday]) => weekday);
  return {
    repeat: frequency,
    repeatInterval: Math.min(Math.max(interval, 1), MAX_REPEAT_INTERVAL),
    repeatWeekdays: frequency === 'weekly' && weekdays.length > 1 ? weekdays.sort() : [],
  };
}

/** Returns a repeating event with its edited occurrences, unless no rule fits `occurrences`. */
function inferSeries(
  occurrences: ImportedEvent[],
  rule: DeviceEventRule,
  sourceRef: string,
  range: TimeRange,
): ImportedEvent[] | undefined {
  const regularEvents = listGroupsBySize(occurrences, getPatternKey)[0]?.[1] ?? [];
  const [firstEvent] = regularEvents;
  if (!firstEvent) return undefined;
  const eventByDay = new Map(regularEvents.map((event) => [getStartDay(event), event]));
  const days = [...eventByDay.keys()];
  const repeatRule = inferRepeatRule(rule, days);

  const firstDay = getStartDay(firstEvent);
  const rangeLastDay = getLocalDay(range.end) - 1;
  const untilDay = rule.until ? getLocalDay(rule.until) : Infinity;
  const endsInRange = rule.occurrenceCount !== null || untilDay <= rangeLastDay;
  // The range ends at the device's midnight, so it may cover only part of the event's last day.
  const lastDay = Math.max(...days, endsInRange ? firstDay : rangeLastDay - 1);
  const ruleDays = listRepeatDays(repeatRule, firstDay, { firstDay, lastDay });
  const matchedEvents = new Set(ruleDays.flatMap((day) => eventByDay.get(day) ?? []));
  if (matchedEvents.size < MIN_RULE_MATCH_RATIO * Math.max(ruleDays.length, days.length)) {
    return undefined;
  }

  const series = {
    ...firstEvent,
    ...repeatRule,
    repeatUntil: formatRepeatUntil(endsInRange ? lastDay : untilDay),
    excludedDates: ruleDays.filter((day) => !eventByDay.has(day)).map(formatIsoDate),
    sourceRef,
  };
  return [series, ...occurrences.filter((event) => !matchedEvents.has(event))];
}

function convertGroup(
  deviceEvents: [DeviceEvent, ...DeviceEvent[]],
  range: TimeRange,
  deviceZone: string,
): ConvertedSeries {
  const activeEvents = deviceEvents.filter(({ isCancelled }) => !isCancelled);
  if (activeEvents.length === 0) throw new SkippedEventError('cancelled');
  const [firstEvent] = deviceEvents;
  // An id is unique on one phone only, whereas a `sourceRef` is compared across the family.
  const sourceRef = getSourceRef(`device ${firstEvent.id} ${firstEvent.title}`);
  const timeZone = findIanaZone(firstEvent.timeZone ?? '') ?? deviceZone;
  const rule = deviceEvents.find((event) => event.rule)?.rule;
  if (!rule && deviceEvents.length === 1) {
    return { events: [convertOccurrence(firstEvent, sourceRef, timeZone)], isExpanded: false };
  }
  const occurrences = activeEvents.map((event) =>
    convertOccurrence(event, getOccurrenceRef(sourceRef, event.start.toISOString()), timeZone),
  );
  const series = rule && inferSeries(occurrences, rule, sourceRef, range);
  return { events: series ?? occurrences, isExpanded: !series };
}

/** Converts the occurrences that the phone's calendar has in `range` back into series. */
export function* convertDeviceEvents(
  deviceEvents: readonly DeviceEvent[],
  range: TimeRange,
  deviceZone: string,
): Steps<ParsedCalendar> {
  const calendar = createParsedCalendar();
  const sortedEvents = [...deviceEvents].sort(compareByStart);
  for (const group of groupByKey(sortedEvents, ({ id }) => id).values()) {
    try {
      addSeries(calendar, convertGroup(group, range, deviceZone));
    } catch (error) {
      addSkippedEvent(calendar, group[0].title, getSkipReason(error));
    }
    yield;
  }
  return calendar;
}

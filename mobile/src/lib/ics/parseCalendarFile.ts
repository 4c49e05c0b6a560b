import type ICAL from 'ical.js';

import { toWallClockTime } from '../calendar/timeZones';
import { convertSeries, getOccurrenceKey } from './convertSeries';
import type { ConversionContext } from './convertSeries';
import { createZoneResolver } from './createZoneResolver';
import { assertCalendarSize, getSkipReason, SkippedEventError } from './errors';
import {
  addSeries,
  addSkippedEvent,
  createParsedCalendar,
  getOccurrenceRef,
  getSourceRef,
} from './importedEvent';
import type { ConvertedSeries, ParsedCalendar } from './importedEvent';
import { findText, parseComponent, readText, readTimes } from './readProperties';
import type { SourceTime } from './readProperties';
import { buildSingleEvent, readSourceEvent } from './readSourceEvent';
import { splitComponents } from './splitComponents';

export interface ParseOptions {
  /** The zone of floating times and all-day events. */
  timeZone: string;
  /** The start of the two years for which a rule is expanded. */
  now: Date;
}

/** The VEVENTs that share a UID. */
interface EventGroup {
  masters: ICAL.Component[];
  overrides: { component: ICAL.Component; originalStart: SourceTime }[];
}

const MAX_OCCURRENCES_PER_FILE = 30_000;

function getSequence(component: ICAL.Component): number {
  return Number(readText(component, 'sequence'));
}

function isCancelled(component: ICAL.Component): boolean {
  return readText(component, 'status').toUpperCase() === 'CANCELLED';
}

/** RFC 5545 requires an unknown CLASS to be treated as PRIVATE. */
function isPrivate(component: ICAL.Component): boolean {
  return !['', 'PUBLIC'].includes(readText(component, 'class').trim().toUpperCase());
}

/** Marks the events of `series` as private if any of `components` is. */
function applyPrivacy(series: ConvertedSeries, components: ICAL.Component[]): ConvertedSeries {
  if (!components.some(isPrivate)) return series;
  return { ...series, events: series.events.map((event) => ({ ...event, isPrivate: true })) };
}

/** Identifies an event whose UID is missing or shared with other events. */
function getContentId(component: ICAL.Component): string {
  const startValue = component.getFirstProperty('dtstart')?.toJSON().at(-1);
  return `${readText(component, 'summary')} ${startValue}`;
}

function addToGroup(groups: Map<string, EventGroup>, component: ICAL.Component): void {
  const uid = readText(component, 'uid') || getContentId(component);
  const [originalStart] = readTimes(component, 'recurrence-id');
  if (component.getFirstProperty('recurrence-id')?.getParameter('range')) {
    throw new SkippedEventError('unsupportedRule');
  }
  const group = groups.get(uid) ?? { masters: [], overrides: [] };
  groups.set(uid, group);
  if (originalStart) {
    group.overrides.push({ component, originalStart });
  } else {
    group.masters.push(component);
  }
}

/** Returns the latest revisions by `sourceRef`. Some generators give all their events one UID. */
function selectMasters(uid: string, masters: ICAL.Component[]): Map<string, ICAL.Component> {
  const latestSequence = masters.reduce((max, master) => Math.max(max, getSequence(master)), -1);
  const latestMasters = masters.filter((master) => getSequence(master) === latestSequence);
  const isUidShared = latestMasters.length > 1 && new Set(latestMasters.map(getContentId)).size > 1;
  return new Map(
    latestMasters.map((master) => [
      getSourceRef(isUidShared ? `${uid} ${getContentId(master)}` : uid),
      master,
    ]),
  );
}

function addGroup(
  calendar: ParsedCalendar,
  uid: string,
  { masters, overrides }: EventGroup,
  context: ConversionContext,
): void {
  function addOrSkip(component: ICAL.Component, add: () => void): void {
    try {
      add();
    } catch (error) {
      addSkippedEvent(calendar, readText(component, 'summary'), getSkipReason(error));
    }
  }

  const overriddenTimes = overrides.map(({ originalStart }) => originalStart);
  for (const [sourceRef, master] of selectMasters(uid, masters)) {
    addOrSkip(master, () => {
      if (isCancelled(master)) throw new SkippedEventError('cancelled');
      const series = convertSeries(master, sourceRef, overriddenTimes, context);
      addSeries(calendar, applyPrivacy(series, [master]));
    });
  }

  if (masters.length > 0 && masters.every(isCancelled)) return;
  const latestOverrides = new Map(
    [...overrides]
      .sort((first, second) => getSequence(first.component) - getSequence(second.component))
      .map(({ component, originalStart }) => [getOccurrenceKey(originalStart), component]),
  );
  for (const [occurrenceKey, override] of latestOverrides) {
    if (isCancelled(override)) continue;
    addOrSkip(override, () => {
      const source = readSourceEvent(override, context.resolveZone);
      const event = buildSingleEvent(source, getOccurrenceRef(getSourceRef(uid), occurrenceKey));
      const series = { events: [event], isExpanded: false };
      addSeries(calendar, applyPrivacy(series, [override, ...masters]));
    });
  }
}

/**
 * Converts an iCalendar file to events with the API's fields. An event that cannot be converted is
 * listed in `skipped`. Throws CalendarError if `text` is over 20 MB or is not a complete calendar.
 */
export function parseCalendarFile(text: string, { timeZone, now }: ParseOptions): ParsedCalendar {
  assertCalendarSize(new TextEncoder().encode(text).length);
  const { calendarLines, components } = splitComponents(text);
  const calendar = createParsedCalendar();
  calendar.name = findText(calendarLines, 'X-WR-CALNAME').trim() || undefined;

  const groups = new Map<string, EventGroup>();
  for (const { name, lines } of components) {
    if (name === 'VTIMEZONE') continue;
    try {
      if (name !== 'VEVENT') throw new SkippedEventError('notEvent');
      addToGroup(groups, parseComponent(lines));
    } catch (error) {
      addSkippedEvent(calendar, findText(lines, 'SUMMARY'), getSkipReason(error));
    }
  }

  const today = toWallClockTime(now.getTime(), timeZone).day;
  const zoneDefinitions = components.filter(({ name }) => name === 'VTIMEZONE');
  const context = {
    resolveZone: createZoneResolver(zoneDefinitions, timeZone, today),
    today,
    remainingOccurrenceCount: MAX_OCCURRENCES_PER_FILE,
  };
  groups.forEach((group, uid) => addGroup(calendar, uid, group, context));
  return calendar;
}

import { convertSeriesPart } from './convertSeries';
import type { ConversionContext } from './convertSeries';
import { getSkipReason, SkippedEventError } from './errors';
import { isCancelled, selectMasters, selectOverrides } from './eventGroups';
import type { EventGroup, Override } from './eventGroups';
import { formatFloatingTime, toFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';
import { addSeries, addSkippedEvent, getOccurrenceRef, getSourceRef } from './importedEvent';
import type { ConvertedSeries, ParsedCalendar } from './importedEvent';
import { readText } from './readProperties';
import type { Component, SourceTime } from './readProperties';
import { findOriginalStart, readSeries } from './readSeries';
import type { Series } from './readSeries';
import { buildSingleEvent, readSourceEvent } from './readSourceEvent';
import type { Steps } from './runSteps';
import { getUnchangedPart, listRanges, readChangedPart } from './splitSeries';
import type { SeriesRange } from './splitSeries';

interface GroupContext extends ConversionContext {
  calendar: ParsedCalendar;
}

interface SplitSeries {
  series: Series;
  ranges: SeriesRange[];
}

/** RFC 5545 requires an unknown CLASS to be treated as PRIVATE. */
function isPrivate(component: Component): boolean {
  return !['', 'PUBLIC'].includes(readText(component, 'class').trim().toUpperCase());
}

/** Marks the events of `series` as private if any of `components` is. */
function applyPrivacy(series: ConvertedSeries, components: Component[]): ConvertedSeries {
  if (!components.some(isPrivate)) return series;
  return { ...series, events: series.events.map((event) => ({ ...event, isPrivate: true })) };
}

/** Calls `add`, and lists `component` as skipped if it throws. */
function addOrSkip(calendar: ParsedCalendar, component: Component, add: () => void): void {
  try {
    add();
  } catch (error) {
    addSkippedEvent(calendar, readText(component, 'summary'), getSkipReason(error));
  }
}

/** Throws SkippedEventError if neither `part` nor one of `overrides` gives an event. */
function assertHasOccurrences(part: ConvertedSeries, overrides: Override[]): void {
  if (part.events.length === 0 && overrides.every(({ component }) => isCancelled(component))) {
    throw new SkippedEventError(part.isRecentOnly ? 'unboundedRule' : 'noOccurrences');
  }
}

/** Adds the occurrences of `master` that no override changes. */
function addMaster(
  master: Component,
  sourceRef: string,
  { singleOverrides, rangeOverrides }: EventGroup,
  context: GroupContext,
): SplitSeries {
  if (isCancelled(master)) throw new SkippedEventError('cancelled');
  const series = readSeries(master, sourceRef, singleOverrides, context.resolveZone);
  const ranges = listRanges(series, selectOverrides(rangeOverrides, master), context.resolveZone);
  const part = getUnchangedPart(series, (ranges[0]?.minStart ?? Infinity) - 1);
  const convertedPart = convertSeriesPart(part, context);
  assertHasOccurrences(convertedPart, [...singleOverrides, ...rangeOverrides]);
  addSeries(context.calendar, applyPrivacy(convertedPart, [master]));
  return { series, ranges };
}

function addRange(range: SeriesRange, group: EventGroup, context: GroupContext): void {
  const part = readChangedPart(range, group.singleOverrides, context.resolveZone);
  const convertedPart = convertSeriesPart(part, context);
  if (range.minStart <= context.expansionEnd) {
    assertHasOccurrences(convertedPart, group.singleOverrides);
  }
  addSeries(context.calendar, applyPrivacy(convertedPart, range.revisions));
}

function addSingleOverride(
  { component, originalStart }: Override,
  replacedStart: FloatingTime,
  { uid, masters }: EventGroup,
  ranges: SeriesRange[],
  { calendar, resolveZone }: GroupContext,
): void {
  const getRef = (start: FloatingTime): string =>
    getOccurrenceRef(getSourceRef(uid), formatFloatingTime(start));
  const event = buildSingleEvent(readSourceEvent(component, resolveZone), getRef(replacedStart));
  const range = ranges.findLast(({ minStart }) => minStart <= replacedStart);
  const alternateRef = getRef(toFloatingTime(originalStart));
  const events = [{ ...event, alternateRef, rangeRef: range?.sourceRef }];
  const revisions = [...(range?.revisions ?? masters), component];
  addSeries(calendar, applyPrivacy({ events, isExpanded: false }, revisions));
}

/** Adds the events of one UID to `context.calendar`, or lists them there as skipped. */
export function* addEventGroup(group: EventGroup, context: GroupContext): Steps {
  const { masters, singleOverrides } = group;
  const { calendar } = context;
  const { masterById, supersededMasters } = selectMasters(group);
  for (const master of supersededMasters) {
    addSkippedEvent(calendar, readText(master, 'summary'), 'superseded');
  }

  const addedMasters: SplitSeries[] = [];
  for (const [id, master] of masterById) {
    addOrSkip(calendar, master, () => {
      addedMasters.push(addMaster(master, getSourceRef(id), group, context));
    });
    yield;
  }
  if (masters.length > 0 && masters.every(isCancelled)) return;

  const ranges = addedMasters.flatMap((master) => master.ranges);
  for (const range of ranges) {
    if (isCancelled(range.override)) continue;
    addOrSkip(calendar, range.override, () => addRange(range, group, context));
    yield;
  }

  const series = addedMasters[0]?.series;
  const getStart = (time: SourceTime): FloatingTime =>
    series ? findOriginalStart(series, time, context.resolveZone) : toFloatingTime(time);
  for (const override of selectOverrides(singleOverrides, masters[0], getStart)) {
    const { component, originalStart } = override;
    if (isCancelled(component)) continue;
    addOrSkip(calendar, component, () =>
      addSingleOverride(override, getStart(originalStart), group, ranges, context),
    );
    yield;
  }
}

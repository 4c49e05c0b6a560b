import type { ZoneResolver } from './createZoneResolver';
import type { Override } from './eventGroups';
import { formatFloatingTime, toFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';
import { getOccurrenceRef } from './importedEvent';
import { readTimes, readValues } from './readProperties';
import type { Component } from './readProperties';
import { alignToStart, findOriginalStart, readSeries, toSeriesTime } from './readSeries';
import type { Series } from './readSeries';
import { readSourceEvent } from './readSourceEvent';
import type { SourceEvent } from './readSourceEvent';

/** The occurrences of `series` that one VEVENT describes: its master or a range override. */
export interface SeriesPart {
  series: Series;
  /** The text, duration and zone of the occurrences. */
  source: SourceEvent;
  /** The `sourceRef` of the repeating event that the part becomes. */
  sourceRef: string;
  /** The inclusive bounds of the original starts. */
  minStart: FloatingTime;
  maxStart: FloatingTime;
  /** The wall-clock milliseconds by which each occurrence is moved. */
  shift: number;
}

export interface SeriesRange extends Omit<SeriesPart, 'source' | 'shift'> {
  /** The VEVENT with RANGE=THISANDFUTURE that begins the range. */
  override: Component;
  /** The master, the earlier range overrides and `override`. */
  revisions: Component[];
}

/** Returns the ranges that `overrides` begin, in order. Each ends where the next one begins. */
export function listRanges(
  series: Series,
  overrides: readonly Override[],
  resolveZone: ZoneResolver,
): SeriesRange[] {
  const sortedOverrides = overrides
    .map(({ component, originalStart }) => ({
      override: component,
      minStart: findOriginalStart(series, originalStart, resolveZone),
    }))
    .sort((first, second) => first.minStart - second.minStart);
  const components = sortedOverrides.map(({ override }) => override);

  return sortedOverrides.map(({ override, minStart }, index) => ({
    series,
    override,
    revisions: [series.component, ...components.slice(0, index + 1)],
    minStart,
    maxStart: (sortedOverrides[index + 1]?.minStart ?? Infinity) - 1,
    // A range that replaces the series from its start must match an earlier import of the series.
    sourceRef:
      minStart <= series.start
        ? series.sourceRef
        : getOccurrenceRef(series.sourceRef, `from-${formatFloatingTime(minStart)}`),
  }));
}

/** Returns the occurrences of `series` up to `maxStart`, as its own VEVENT describes them. */
export function getUnchangedPart(series: Series, maxStart: FloatingTime): SeriesPart {
  const { source, sourceRef } = series;
  return { series, source, sourceRef, minStart: -Infinity, maxStart, shift: 0 };
}

function beginsOwnSeries(override: Component, master: Component): boolean {
  const rules = readValues(override, 'rrule');
  const masterRules = readValues(master, 'rrule');
  // A master that is itself a range override lends its rule only to a range that states none.
  if (master.properties.has('recurrence-id')) return rules.length > 0 || masterRules.length === 0;
  return rules.length > 0 && JSON.stringify(rules) !== JSON.stringify(masterRules);
}

/** Reads the override of `range` as a new series. The master's EXDATEs move with its start. */
function readOwnSeries(
  { series, override, sourceRef, minStart }: SeriesRange,
  singleOverrides: readonly Override[],
  resolveZone: ZoneResolver,
): Series {
  const newSeries = readSeries(override, sourceRef, singleOverrides, resolveZone);
  const shift = newSeries.start - minStart;
  const inheritedStarts = readTimes(series.component, 'exdate')
    .map((time) => findOriginalStart(series, time, resolveZone))
    .filter((start) => start >= minStart)
    .map((start) => alignToStart(newSeries, start + shift));
  return { ...newSeries, excludedStarts: [...newSeries.excludedStarts, ...inheritedStarts] };
}

/** Applies the override of a range to the occurrences in it. Throws SkippedEventError. */
export function readChangedPart(
  range: SeriesRange,
  singleOverrides: readonly Override[],
  resolveZone: ZoneResolver,
): SeriesPart {
  const { series, override } = range;
  if (beginsOwnSeries(override, series.component)) {
    return getUnchangedPart(readOwnSeries(range, singleOverrides, resolveZone), range.maxStart);
  }
  const source = readSourceEvent(override, resolveZone);
  if (source.allDay || series.source.allDay) {
    return { ...range, source, shift: toFloatingTime(source.start) - range.minStart };
  }
  // The occurrences follow the DST transitions of the series, even if the override is in UTC.
  return {
    ...range,
    source: { ...source, timeZone: series.source.timeZone },
    shift: toSeriesTime(source.start, series.source, resolveZone) - range.minStart,
  };
}

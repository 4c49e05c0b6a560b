import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import type { EpochDay } from '../calendar/epochDays';
import { findSupportedTimeZone, toTimestamp } from '../calendar/timeZones';
import { SkippedEventError } from './errors';
import { createExpansionBudget, expandRule } from './expandRule';
import { splitFloatingTime, toFloatingTime } from './floatingTime';
import { findText, parseComponent, readText } from './readProperties';
import type { Component } from './readProperties';
import { readRules } from './readRules';
import type { ComponentText } from './splitComponents';

/** Returns the IANA name for a TZID, or the default zone for none. Throws SkippedEventError. */
export type ZoneResolver = (zoneId: string | undefined) => string;

interface OffsetSample {
  day: EpochDay;
  offset: number;
}

const IANA_NAME_SUFFIX =
  /(?:^|\/)((?:Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Canada|Etc|Europe|Indian|Pacific|US)\/[\w/+-]+|UTC)$/i;
const DEFAULT_TERRITORY = '001';
const DAYS_PER_YEAR = 366;

const IANA_NAME_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === DEFAULT_TERRITORY).map(
    ({ windowsName, iana }) => [windowsName, iana[0]],
  ),
);

const canonicalNames = new Map<string, string>();

/** `Intl` accepts a zone name in any letter case, whereas the server needs the exact one. */
function getCanonicalName(timeZone: string): string {
  const name =
    canonicalNames.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  canonicalNames.set(timeZone, name);
  return name;
}

/** Resolves an IANA name, also behind a vendor's path, or a Windows name. */
export function findIanaZone(zoneId: string): string | undefined {
  const name = IANA_NAME_SUFFIX.exec(zoneId)?.[1] ?? IANA_NAME_BY_WINDOWS_NAME.get(zoneId);
  const supportedName = name && findSupportedTimeZone(name);
  return supportedName ? getCanonicalName(supportedName) : undefined;
}

function readOffset(observance: Component, name: string): number {
  return ICAL.UtcOffset.fromString(readText(observance, name)).toSeconds() * millisecondsInSecond;
}

/** Returns the offsets on both sides of each transition in the year after `today`. */
function listOffsetSamples(definition: Component, today: EpochDay): OffsetSample[] {
  const observances = definition.subcomponents;
  const start = toFloatingTime({ day: today, timeOfDay: 0 });
  const range = { start, recentStart: start, until: start + DAYS_PER_YEAR * millisecondsInDay };
  const budget = createExpansionBudget();
  const transitionSamples = observances.flatMap((observance) => {
    const [rule] = readRules(observance, 'rrule');
    if (!rule || rule.until || rule.pattern.count) return [];
    const transitions = expandRule(rule.pattern, range, budget).map(splitFloatingTime);
    return transitions.flatMap(({ day }) => [
      { day: day - 1, offset: readOffset(observance, 'tzoffsetfrom') },
      { day: day + 2, offset: readOffset(observance, 'tzoffsetto') },
    ]);
  });
  const latestObservance = observances.at(-1);
  if (transitionSamples.length > 0 || !latestObservance) return transitionSamples;

  const offset = readOffset(latestObservance, 'tzoffsetto');
  return [0, 1, 2].map((third) => ({ day: today + (third * DAYS_PER_YEAR) / 3, offset }));
}

function findZoneByOffsets(samples: OffsetSample[], preferredZone: string): string | undefined {
  if (samples.length === 0) return undefined;
  return [preferredZone, ...IANA_NAME_BY_WINDOWS_NAME.values()].find((zone) =>
    samples.every(
      ({ day, offset }) => toTimestamp(day, 0, zone) + offset === day * millisecondsInDay,
    ),
  );
}

/**
 * A name that is neither IANA's nor Windows', such as Outlook's "Customized Time Zone", gets a zone
 * with the offsets of its VTIMEZONE in `definitions`.
 */
export function createZoneResolver(
  definitions: readonly ComponentText[],
  defaultZone: string,
  today: EpochDay,
): ZoneResolver {
  const linesByZoneId = new Map(definitions.map(({ lines }) => [findText(lines, 'TZID'), lines]));
  const zoneById = new Map<string, string | undefined>([['GMT', 'UTC']]);

  function findZone(zoneId: string): string | undefined {
    const name = findIanaZone(zoneId);
    if (name) return name;
    const lines = linesByZoneId.get(zoneId);
    return lines && findZoneByOffsets(listOffsetSamples(parseComponent(lines), today), defaultZone);
  }

  return (zoneId) => {
    if (!zoneId) return defaultZone;
    if (!zoneById.has(zoneId)) zoneById.set(zoneId, findZone(zoneId));
    const zone = zoneById.get(zoneId);
    if (!zone) throw new SkippedEventError('unknownTimeZone');
    return zone;
  };
}

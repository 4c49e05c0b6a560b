import { format } from 'date-fns-tz/format';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { EpochDay } from './epochDays';

export interface WallClockTime {
  day: EpochDay;
  /** Milliseconds after 00:00 as the clock shows them: 09:00 is 9 hours on every day. */
  timeOfDay: number;
}

/** The UTC offsets, in milliseconds, on both sides of the only transition within a period. */
interface OffsetPeriod {
  offsetBefore: number;
  offsetAfter: number;
  transitionAt: number;
}

// `Intl` is too slow to call per occurrence, so offsets are cached per period. A period is shorter
// than the time between two transitions of a zone.
const DAYS_PER_PERIOD = 28;

// A phone's `Intl` may accept only one of the two names of a renamed zone.
const EQUIVALENT_ZONE_NAMES = [
  ['UTC', 'Etc/UTC'],
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
];

interface ZoneCache {
  supportedName: string | undefined;
  periods: Map<number, OffsetPeriod>;
}

const zoneCaches = new Map<string, ZoneCache>();

/** Returns the name under which this device knows `timeZone`, or undefined if it has none. */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  const equivalentNames = EQUIVALENT_ZONE_NAMES.find((names) => names.includes(timeZone)) ?? [];
  return [timeZone, ...equivalentNames].find((name) => !Number.isNaN(getTimezoneOffset(name)));
}

/** Returns the UTC offset at `timestamp`, in the device's zone if `timeZone` is undefined. */
function readOffset(timestamp: number, timeZone: string | undefined): number {
  // With a zone name, `getTimezoneOffset` is inexact near a transition; the `xxx` token is exact.
  return getTimezoneOffset(format(timestamp, 'xxx', { timeZone }));
}

function readPeriod(periodIndex: number, timeZone: string | undefined): OffsetPeriod {
  // A margin of one day lets callers select the period by either the UTC day or the local day.
  let lowerBound = (periodIndex * DAYS_PER_PERIOD - 1) * millisecondsInDay;
  let upperBound = lowerBound + (DAYS_PER_PERIOD + 2) * millisecondsInDay;
  const offsetBefore = readOffset(lowerBound, timeZone);
  const offsetAfter = readOffset(upperBound, timeZone);

  while (offsetBefore !== offsetAfter && upperBound - lowerBound > millisecondsInMinute) {
    const midpoint =
      Math.floor((lowerBound + upperBound) / 2 / millisecondsInMinute) * millisecondsInMinute;
    if (readOffset(midpoint, timeZone) === offsetBefore) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return { offsetBefore, offsetAfter, transitionAt: upperBound };
}

function getPeriod(day: EpochDay, timeZone: string): OffsetPeriod {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    cache = { supportedName: findSupportedTimeZone(timeZone), periods: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  const periodIndex = Math.floor(day / DAYS_PER_PERIOD);
  let period = cache.periods.get(periodIndex);
  if (!period) {
    period = readPeriod(periodIndex, cache.supportedName);
    cache.periods.set(periodIndex, period);
  }
  return period;
}

/**
 * Returns what a clock in `timeZone` shows at `timestamp`.
 * A zone that the device does not know is treated as the device's own.
 */
export function toWallClockTime(timestamp: number, timeZone: string): WallClockTime {
  const period = getPeriod(Math.floor(timestamp / millisecondsInDay), timeZone);
  const offset = timestamp < period.transitionAt ? period.offsetBefore : period.offsetAfter;
  const day = Math.floor((timestamp + offset) / millisecondsInDay);
  return { day, timeOfDay: timestamp + offset - day * millisecondsInDay };
}

/**
 * Returns the timestamp at which a clock in `timeZone` shows `timeOfDay` on `day`. A skipped time
 * moves forward by the length of the gap, and a repeated time resolves to its earlier instant.
 */
export function toTimestamp(day: EpochDay, timeOfDay: number, timeZone: string): number {
  const { offsetBefore, offsetAfter, transitionAt } = getPeriod(day, timeZone);
  const wallClockTime = day * millisecondsInDay + timeOfDay;
  const isAfterTransition = wallClockTime >= transitionAt + Math.max(offsetBefore, offsetAfter);
  return wallClockTime - (isAfterTransition ? offsetAfter : offsetBefore);
}

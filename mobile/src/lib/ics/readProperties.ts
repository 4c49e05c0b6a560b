import { millisecondsInDay } from 'date-fns/constants';
import ICAL from 'ical.js';

import { formatIsoDate } from '../calendar/epochDays';
import type { WallClockTime } from '../calendar/timeZones';
import { SkippedEventError } from './errors';

/** A DATE or DATE-TIME value, as the file states it. */
export interface SourceTime extends WallClockTime {
  isDate: boolean;
  /** The file's own zone name, "UTC", or undefined for a date or a floating time. */
  zoneId: string | undefined;
}

// ical.js turns a date without VALUE=DATE into "2027-01-12T::", and missing seconds into "09:00:Z".
const JCAL_TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(\d\d)?(Z)?|T::)?$/;

export function parseComponent(lines: readonly string[]): ICAL.Component {
  return ICAL.Component.fromString(lines.join('\n'));
}

export function readText(component: ICAL.Component, name: string): string {
  return String(component.getFirstPropertyValue(name) ?? '');
}

/** Reads one text property from unparsed `lines`. Returns '' if it is absent or malformed. */
export function findText(lines: readonly string[], name: string): string {
  const line = lines.find((candidate) => candidate.toUpperCase().startsWith(name));
  if (!line) return '';
  // ical.js unescapes only the properties that it knows to be text.
  const valueText = line.slice(line.indexOf(':') + 1);
  return String(ICAL.Property.fromString(`SUMMARY:${valueText}`).getFirstValue());
}

/** Parses a jCal value. Reading it as an ICAL.Time would expand the file's VTIMEZONE rules. */
export function parseSourceTime(value: unknown, zoneId?: string): SourceTime {
  const [, date, time, seconds = '00', utcSuffix] = JCAL_TIME.exec(String(value)) ?? [];
  const wallClockTimestamp = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  const day = Math.floor(wallClockTimestamp / millisecondsInDay);
  if (Number.isNaN(day) || (formatIsoDate(day) !== date && time !== '24:00')) {
    throw new SkippedEventError('invalidDate');
  }
  return {
    day,
    timeOfDay: wallClockTimestamp - day * millisecondsInDay,
    isDate: !time,
    zoneId: utcSuffix ? 'UTC' : time && zoneId,
  };
}

/** Returns every value of every `name` property. A PERIOD gives its start. */
export function readTimes(component: ICAL.Component, name: string): SourceTime[] {
  return component.getAllProperties(name).flatMap((property) => {
    const [, parameters, , ...values]: [string, { tzid?: string }, string, ...unknown[]] =
      property.toJSON();
    return values.map((value) =>
      parseSourceTime(Array.isArray(value) ? value[0] : value, parameters.tzid),
    );
  });
}

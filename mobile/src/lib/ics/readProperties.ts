import ICAL from 'ical.js';

import type { WallClockTime } from '../calendar/timeZones';
import { groupByKey } from '../records/groupByKey';
import { SkippedEventError } from './errors';
import { splitFloatingTime } from './floatingTime';

// ical.js parses to jCal (RFC 7265), which is faster to read directly than through its classes.
type JcalProperty = [
  name: string,
  parameters: Partial<Record<string, string>>,
  valueType: string,
  ...values: unknown[],
];
type JcalComponent = [name: string, properties: JcalProperty[], subcomponents: JcalComponent[]];

export interface Component {
  name: string;
  /** By lower-case name. */
  properties: Map<string, JcalProperty[]>;
  subcomponents: Component[];
}

/** A DATE or DATE-TIME value, as the file states it. */
export interface SourceTime extends WallClockTime {
  isDate: boolean;
  /** The file's own zone name, "UTC", or undefined for a date or a floating time. */
  zoneId: string | undefined;
}

/** A start with its end or its duration. */
export interface SourcePeriod {
  start: SourceTime;
  end: SourceTime | ICAL.Duration;
}

// ical.js turns a date without VALUE=DATE into "2027-01-12T::", and missing seconds into "09:00:Z".
const JCAL_TIME = /^(\d{4}-\d\d-(\d\d))(?:T(\d\d:\d\d):(\d\d)?(Z)?|T::)?$/;

function indexComponent([name, properties, subcomponents]: JcalComponent): Component {
  return {
    name,
    properties: groupByKey(properties, (property) => property[0]),
    subcomponents: subcomponents.map(indexComponent),
  };
}

export function parseComponent(lines: readonly string[]): Component {
  return indexComponent(ICAL.parse(lines.join('\n')));
}

/** Returns the first value of each `name` property. */
export function readValues(component: Component, name: string): unknown[] {
  return component.properties.get(name)?.map((property) => property[3]) ?? [];
}

export function readText(component: Component, name: string): string {
  return String(readValues(component, name)[0] ?? '');
}

/** Returns a parameter of the first `name` property in upper case, or '' if it is absent. */
export function readParameter(component: Component, name: string, parameterName: string): string {
  const parameters = component.properties.get(name)?.[0]?.[1];
  return parameters?.[parameterName]?.toUpperCase() ?? '';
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
  const [, date, dayOfMonth, time, seconds = '00', utcSuffix] = JCAL_TIME.exec(String(value)) ?? [];
  const parsedDate = new Date(`${date}T${time ?? '00:00'}:${seconds}Z`);
  const { day, timeOfDay } = splitFloatingTime(parsedDate.getTime());
  const hasOverflowed = parsedDate.getUTCDate() !== Number(dayOfMonth) && time !== '24:00';
  if (Number.isNaN(day) || hasOverflowed) throw new SkippedEventError('invalidDate');
  return { day, timeOfDay, isDate: !time, zoneId: utcSuffix ? 'UTC' : time && zoneId };
}

/** Returns the first value of the first `name` property. */
export function readTime(component: Component, name: string): SourceTime | undefined {
  const property = component.properties.get(name)?.[0];
  return property && parseSourceTime(property[3], property[1].tzid);
}

/** Returns every value of every `name` property. A PERIOD gives its start. */
export function readTimes(component: Component, name: string): SourceTime[] {
  return (component.properties.get(name) ?? []).flatMap(([, { tzid }, , ...values]) =>
    values.map((value) => parseSourceTime(Array.isArray(value) ? value[0] : value, tzid)),
  );
}

/** Returns the PERIOD values of every `name` property. */
export function readPeriods(component: Component, name: string): SourcePeriod[] {
  return (component.properties.get(name) ?? []).flatMap(([, { tzid }, , ...values]) =>
    values.filter(Array.isArray).map(([start, end]: string[]) => ({
      start: parseSourceTime(start, tzid),
      end:
        end && ICAL.Duration.isValueString(end)
          ? ICAL.Duration.fromString(end)
          : parseSourceTime(end, tzid),
    })),
  );
}

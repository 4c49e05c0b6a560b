import { buildCalendarFile } from '../../../../test/calendarFiles';
import { expandOccurrences } from '../../calendar/expandOccurrences';
import { parseCalendarFile } from '../parseCalendarFile';

export const PARSE_OPTIONS = { timeZone: 'Europe/Berlin', now: new Date('2027-01-09T12:00Z') };

/** Parses a file with one VEVENT for each list of property lines. */
export function parseEvents(...events: string[][]) {
  return parseCalendarFile(buildCalendarFile(...events), PARSE_OPTIONS);
}

/** Returns the lines of a series that starts at 17:00 in Berlin, by default on Tuesday 12 January. */
export function buildSeries(rule, startDate = '20270112') {
  return [
    'UID:1',
    'SUMMARY:Club',
    `DTSTART;TZID=Europe/Berlin:${startDate}T170000`,
    'DURATION:PT1H',
    `RRULE:${rule}`,
  ];
}

/** Returns the UTC starts of the occurrences from 2026 to 2028. */
export function listStarts({ events }) {
  return expandOccurrences(events, { start: new Date('2026-01-01'), end: new Date('2029-01-01') })
    .map(({ start }) => start.toISOString().slice(0, 16))
    .sort();
}

import { buildCalendarFile } from '../../../../test/calendarFiles';
import { parseCalendarFile } from '../parseCalendarFile';

export const PARSE_OPTIONS = { timeZone: 'Europe/Berlin', now: new Date('2027-01-09T12:00Z') };

/** Parses a file with one VEVENT for each list of property lines. */
export function parseEvents(...events: string[][]) {
  return parseCalendarFile(buildCalendarFile(...events), PARSE_OPTIONS);
}

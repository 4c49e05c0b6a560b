import { CalendarError } from './errors';

/** The number of bytes or characters that identify the format of a file. */
export const HEADER_LENGTH = 1024;

const ZIP_SIGNATURE = 'PK\u0003\u0004';
const UTF_16_SIGNATURE = [...'BEGIN:VCALENDAR'].join('\u0000');

/** Throws CalendarError, with the cause as its code, unless `text` begins as a calendar. */
export function assertCalendarHeader(text: string): void {
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new CalendarError('zipArchive', 'text is a zip archive, not a calendar');
  }
  if (text.slice(0, HEADER_LENGTH).includes(UTF_16_SIGNATURE)) {
    throw new CalendarError('notUtf8', 'Calendar is not UTF-8: text was encoded as UTF-16');
  }
  // `\s` also matches a byte order mark.
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) {
    throw new CalendarError('notCalendar', 'text is not a calendar: expected BEGIN:VCALENDAR');
  }
}

/** Throws CalendarError unless `text` is a complete calendar. */
export function assertIsCalendar(text: string): void {
  assertCalendarHeader(text);
  if (!/^END:VCALENDAR/im.test(text)) {
    throw new CalendarError('truncated', 'Calendar is truncated: text has no END:VCALENDAR');
  }
}

import { MAX_YEAR, MIN_YEAR } from '../calendar/epochDays';
import { CalendarError } from './errors';
import type { CalendarErrorCode, SkipReason } from './errors';

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  cancelled: 'It was cancelled',
  superseded: 'The file replaces it with a newer version',
  notEvent: 'It’s a to-do or note, not an event',
  malformed: 'Its entry in the file is damaged',
  invalidDate: 'Its date is missing or not valid',
  dateOutOfRange: `It’s before ${MIN_YEAR} or after ${MAX_YEAR}`,
  endBeforeStart: 'It ends before it starts',
  unknownTimeZone: 'Its time zone isn’t recognised',
  unboundedRule: 'It repeats too many times',
  unsupportedRule: 'It repeats in a way that Kinweek can’t follow',
  noOccurrences: 'All its dates were removed',
};

const CALENDAR_ERROR_MESSAGES: Record<CalendarErrorCode, string> = {
  tooLarge: 'It’s larger than 20 MB, which is the most Kinweek can read.',
  zipArchive: 'It’s a zip archive. Unzip it first, then choose the .ics file inside.',
  notCalendar: 'It isn’t a calendar in the .ics (iCal) format.',
  notUtf8:
    'Its text isn’t saved as UTF-8, so some letters can’t be read. Use a copy saved as UTF-8.',
  truncated: 'It stops partway through, so the download may have been interrupted.',
  unreachable: 'The calendar can’t be reached. Check the link and your connection.',
  notFound: 'There’s no calendar at this link.',
  forbidden: 'This link needs a sign-in. Use the calendar’s public or secret link.',
  serverError: 'The calendar’s website isn’t working right now.',
};

/** Returns the user's words for why a file or feed could not be read. */
export function describeCalendarError(error: unknown): string {
  return error instanceof CalendarError
    ? CALENDAR_ERROR_MESSAGES[error.code]
    : 'Something went wrong on this phone. Please try again.';
}

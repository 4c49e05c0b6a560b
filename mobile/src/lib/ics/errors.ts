const MAX_CALENDAR_BYTE_COUNT = 20 * 1024 * 1024;

export type CalendarErrorCode =
  | 'tooLarge'
  | 'zipArchive'
  | 'notCalendar'
  | 'notUtf8'
  | 'truncated'
  | 'unreachable'
  | 'notFound'
  | 'forbidden'
  | 'serverError';

/** A whole file or feed cannot be read. */
export class CalendarError extends Error {
  constructor(
    readonly code: CalendarErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertCalendarSize(byteCount: number): void {
  if (byteCount > MAX_CALENDAR_BYTE_COUNT) {
    throw new CalendarError(
      'tooLarge',
      `Calendar is too large: byteCount must be at most 20 MB, received ${byteCount}`,
    );
  }
}

export type SkipReason =
  | 'cancelled'
  | 'superseded'
  | 'notEvent'
  | 'malformed'
  | 'invalidDate'
  | 'dateOutOfRange'
  | 'endBeforeStart'
  | 'unknownTimeZone'
  | 'unboundedRule'
  | 'unsupportedRule'
  | 'noOccurrences';

/** One event cannot be imported. The rest of its calendar can. */
export class SkippedEventError extends Error {
  constructor(readonly reason: SkipReason) {
    super(`Event skipped with reason ${reason}`);
  }
}

/** ical.js throws plain errors for a line or value that it cannot parse. */
export function getSkipReason(error: unknown): SkipReason {
  return error instanceof SkippedEventError ? error.reason : 'malformed';
}

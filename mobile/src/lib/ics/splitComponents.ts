import { CalendarError } from './errors';

/** A direct child of VCALENDAR, such as a VEVENT, as unfolded lines from its BEGIN to its END. */
export interface ComponentText {
  name: string;
  lines: string[];
}

export interface SplitCalendar {
  /** The properties of VCALENDAR itself. */
  calendarLines: string[];
  components: ComponentText[];
}

// Other properties, such as attendees and attachments, are most of an export and often malformed.
const USED_PROPERTY =
  /^(BEGIN|END|UID|SUMMARY|LOCATION|DESCRIPTION|STATUS|CLASS|SEQUENCE|DTSTART|DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID|ACTION|TRIGGER|TZID|TZOFFSETFROM|TZOFFSETTO|X-WR-CALNAME|X-MICROSOFT-CDO-ALLDAYEVENT)[;:]/i;
const COMPONENT_BOUNDARY = /^(BEGIN|END):(VEVENT|VTODO|VJOURNAL|VTIMEZONE)$/i;
const ZIP_SIGNATURE = 'PK\u0003\u0004';

function assertIsCalendar(text: string): void {
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new CalendarError('zipArchive', 'text is a zip archive, not a calendar');
  }
  // `\s` also matches a byte order mark.
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) {
    throw new CalendarError('notCalendar', 'text is not a calendar: expected BEGIN:VCALENDAR');
  }
  if (!/^END:VCALENDAR/im.test(text)) {
    throw new CalendarError('truncated', 'Calendar is truncated: text has no END:VCALENDAR');
  }
}

/**
 * Splits an iCalendar file, so that ical.js can parse each component separately: it rejects its
 * whole input for one malformed line. Throws CalendarError if `text` is not a complete calendar.
 */
export function splitComponents(text: string): SplitCalendar {
  assertIsCalendar(text);
  const unfoldedLines = text
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .filter((line) => USED_PROPERTY.test(line))
    .map((line) => line.trimEnd());

  const calendarLines: string[] = [];
  const components: ComponentText[] = [];
  let currentLines = calendarLines;
  for (const line of unfoldedLines) {
    const [, boundary = '', name = ''] = COMPONENT_BOUNDARY.exec(line) ?? [];
    if (boundary.toUpperCase() === 'BEGIN') {
      currentLines = [];
      components.push({ name: name.toUpperCase(), lines: currentLines });
    }
    currentLines.push(line);
    if (boundary.toUpperCase() === 'END') currentLines = calendarLines;
  }
  return { calendarLines, components };
}

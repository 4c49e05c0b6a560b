import { assertIsCalendar } from './assertIsCalendar';
import type { Steps } from './runSteps';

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
// A generator that fills in a template leaves the properties that do not apply without a value.
const EMPTY_PROPERTY = /^(DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID)[^:]*:\s*$/i;
const RULE_PROPERTY = /^(RRULE|EXRULE)/i;
const COMPONENT_BEGIN = /^BEGIN:(VEVENT|VTODO|VJOURNAL|VTIMEZONE)$/i;
const COMPONENT_END = /^END:(VEVENT|VTODO|VJOURNAL|VTIMEZONE)$/i;
const CHUNK_LENGTH = 32_768;

/** Yields `text` in pieces of about CHUNK_LENGTH, none of which ends inside a folded line. */
function* splitIntoChunks(text: string): Generator<string> {
  const lineEnd = /[\r\n](?=\S)/g;
  let startIndex = 0;
  while (startIndex < text.length) {
    lineEnd.lastIndex = startIndex + CHUNK_LENGTH;
    const endIndex = lineEnd.exec(text)?.index ?? text.length;
    yield text.slice(startIndex, endIndex);
    startIndex = endIndex;
  }
}

/** ical.js rejects a rule that has lower-case values or spaces after its commas. */
function normalizeLine(line: string): string {
  return RULE_PROPERTY.test(line) ? line.toUpperCase().replace(/\s/g, '') : line.trimEnd();
}

function listUsedLines(text: string): string[] {
  return text
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .filter((line) => USED_PROPERTY.test(line) && !EMPTY_PROPERTY.test(line))
    .map(normalizeLine);
}

/**
 * Splits an iCalendar file, so that ical.js can parse each component separately: it rejects its
 * whole input for one malformed line. Throws CalendarError if `text` is not a complete calendar.
 */
export function* splitComponents(text: string): Steps<SplitCalendar> {
  assertIsCalendar(text);
  const calendarLines: string[] = [];
  const components: ComponentText[] = [];
  let currentLines = calendarLines;
  for (const chunk of splitIntoChunks(text)) {
    for (const line of listUsedLines(chunk)) {
      const name = COMPONENT_BEGIN.exec(line)?.[1];
      if (name) {
        currentLines = [];
        components.push({ name: name.toUpperCase(), lines: currentLines });
      }
      currentLines.push(line);
      if (COMPONENT_END.test(line)) currentLines = calendarLines;
    }
    yield;
  }
  return { calendarLines, components };
}

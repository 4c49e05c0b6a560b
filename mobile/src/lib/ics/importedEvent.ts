import { v5 as createNameBasedUuid } from 'uuid';

import type { CalendarEvent } from '../../api/types';
import { formatIsoDate, MAX_YEAR, MIN_YEAR, parseIsoDate } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import type { EventSchedule } from '../calendar/expandOccurrences';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { MAX_LENGTHS } from '../text/textLimits';
import { truncateText } from '../text/truncateText';
import { SkippedEventError } from './errors';
import type { SkipReason } from './errors';

export type ImportedEvent = EventSchedule &
  Pick<CalendarEvent, 'title' | 'location' | 'note' | 'reminderOffsets'> & {
    sourceRef: string;
    /** A private event is personal, also in a shared import. A feed hides its text. */
    isPrivate?: boolean;
    /** For an edited occurrence in a later part of a split series, the `sourceRef` of that part. */
    rangeRef?: string;
    /**
     * Another `sourceRef` that a stored copy of an edited occurrence can have. It names the
     * RECURRENCE-ID as the file states it, whereas `sourceRef` names the start in the series' zone.
     */
    alternateRef?: string;
    /** Whether the event is one occurrence of a rule that the event model cannot express. */
    isExpanded?: boolean;
  };

export interface SkippedEvent {
  title: string;
  reason: SkipReason;
}

export interface ParsedCalendar {
  /** The name that the calendar gives itself, if any. */
  name?: string;
  events: ImportedEvent[];
  skipped: SkippedEvent[];
  /** The series that became single events, because the event model cannot express their rule. */
  expandedTitles: string[];
  /** Like `expandedTitles`, for the series that are too long to add from before the past year. */
  recentOnlyTitles: string[];
  /** The events whose title, location or note was cut to the length limit. */
  shortenedTitles: string[];
}

/** The events made from one series or single event, before the length limits apply. */
export interface ConvertedSeries {
  events: ImportedEvent[];
  isExpanded: boolean;
  /** Whether the expansion omits the occurrences before the past year. */
  isRecentOnly?: boolean;
}

export const EXPANSION_YEAR_COUNT = 2;
export const LAST_SUPPORTED_DAY = parseIsoDate(`${MAX_YEAR}-12-31`);

const MAX_VERBATIM_ID_LENGTH = 150;
const OCCURRENCE_SEPARATOR = '#';
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;

/** Returns a `sourceRef` of bounded length that is the same on every import of `sourceId`. */
export function getSourceRef(sourceId: string): string {
  return sourceId.length > MAX_VERBATIM_ID_LENGTH || !/^[\w@.:-]+$/.test(sourceId)
    ? createNameBasedUuid(sourceId, createNameBasedUuid.URL)
    : sourceId;
}

export function getOccurrenceRef(seriesRef: string, occurrenceKey: string): string {
  return seriesRef + OCCURRENCE_SEPARATOR + occurrenceKey;
}

/** Returns the `sourceRef` of the series if `sourceRef` names one of its occurrences. */
export function findSeriesRef(sourceRef: string): string | undefined {
  const separatorIndex = sourceRef.indexOf(OCCURRENCE_SEPARATOR);
  return separatorIndex === -1 ? undefined : sourceRef.slice(0, separatorIndex);
}

/** An end beyond the API's range of dates, including Infinity, means no end. */
export function formatRepeatUntil(lastDay: EpochDay): string | null {
  return lastDay > LAST_SUPPORTED_DAY ? null : formatIsoDate(lastDay);
}

function cleanLine(text: string): string {
  return collapseWhitespace(text.replace(CONTROL_CHARACTERS, ''));
}

function cleanTitle(title: string): string {
  return cleanLine(title) || 'Untitled event';
}

export function createParsedCalendar(): ParsedCalendar {
  return { events: [], skipped: [], expandedTitles: [], recentOnlyTitles: [], shortenedTitles: [] };
}

export function addSkippedEvent(calendar: ParsedCalendar, title: string, reason: SkipReason): void {
  calendar.skipped.push({
    title: truncateText(cleanTitle(title), MAX_LENGTHS.Event.title),
    reason,
  });
}

function isInYearRange({ start, end }: ImportedEvent): boolean {
  return parseInt(start, 10) >= MIN_YEAR && parseInt(end, 10) <= MAX_YEAR;
}

/** Adds the events of `series`, fitted to the API's limits. Throws SkippedEventError. */
export function addSeries(calendar: ParsedCalendar, series: ConvertedSeries): void {
  if (!series.events.every(isInYearRange)) throw new SkippedEventError('dateOutOfRange');

  const expandedTitles = series.isRecentOnly ? calendar.recentOnlyTitles : calendar.expandedTitles;
  const shortenedTitles = new Set<string>();
  series.events.forEach((event, index) => {
    const fullTitle = cleanTitle(event.title);
    const fullLocation = cleanLine(event.location.trim().replace(/\n+/g, ', '));
    const fullNote = event.note.replace(CONTROL_CHARACTERS, '').trim();
    const title = truncateText(fullTitle, MAX_LENGTHS.Event.title);
    const location = truncateText(fullLocation, MAX_LENGTHS.Event.location);
    const note = truncateText(fullNote, MAX_LENGTHS.Event.note);

    calendar.events.push({ ...event, title, location, note });
    if (series.isExpanded && index === 0) expandedTitles.push(title);
    if (title !== fullTitle || location !== fullLocation || note !== fullNote) {
      shortenedTitles.add(title);
    }
  });
  calendar.shortenedTitles.push(...shortenedTitles);
}

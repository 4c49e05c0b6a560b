import { getSeriesDay, getOccurrenceDays } from '../calendar/expandOccurrences';
import type { EventSchedule } from '../calendar/expandOccurrences';
import { getTimesOnDay } from '../events/eventDraft';
import type { Formats } from '../format/createFormats';

/** Returns the dates and times of the occurrence of `event` that begins at `occurrenceStart`. */
export function describeOccurrence(
  event: EventSchedule,
  occurrenceStart: Date,
  today: Date,
  { formatLongDate, formatShortDate, formatTime }: Formats,
): { dates: string; times: string } {
  const { start, end } = getTimesOnDay(event, getSeriesDay(event, occurrenceStart));
  const { firstDay, lastDay } = getOccurrenceDays({ event, start, end });
  const timeRange = end > start ? `${formatTime(start)} – ${formatTime(end)}` : formatTime(start);
  return {
    dates:
      firstDay === lastDay
        ? formatLongDate(start)
        : `${formatShortDate(start, today)} – ${formatShortDate(end, today)}`,
    times: event.allDay ? 'All day' : timeRange,
  };
}

import { millisecondsInDay } from 'date-fns/constants';

import { getLocalDate, MAX_ZONE_DAY_DIFFERENCE } from '../calendar/epochDays';
import { expandOccurrences, getAllDayRange } from '../calendar/expandOccurrences';
import type { EventSchedule, TimeRange } from '../calendar/expandOccurrences';

// The ranges grow so that a frequent series expands few occurrences. The last covers 300 years.
const RANGE_DURATIONS = [8, 64, 800, 110_000].map((dayCount) => dayCount * millisecondsInDay);

// Covers the difference between the event's zone and the device's.
const ZONE_MARGIN_MS = MAX_ZONE_DAY_DIFFERENCE * millisecondsInDay;

function getSingleOccurrence(event: EventSchedule): TimeRange {
  if (!event.allDay) return { start: new Date(event.start), end: new Date(event.end) };
  const { firstDay, lastDay } = getAllDayRange(event);
  return { start: getLocalDate(firstDay), end: getLocalDate(lastDay) };
}

/**
 * Returns the occurrence of `event` that is in progress or next at `now`, or else its latest one.
 * Returns undefined for a series whose every date is excluded.
 */
export function findNearestOccurrence(event: EventSchedule, now: Date): TimeRange | undefined {
  if (event.repeat === 'none') return getSingleOccurrence(event);

  const duration = Date.parse(event.end) - Date.parse(event.start);
  const lowerBound = Date.parse(event.start) - ZONE_MARGIN_MS;
  const upperBound = event.repeatUntil
    ? Date.parse(event.repeatUntil) + duration + ZONE_MARGIN_MS
    : Infinity;

  function expandRange(start: number, end: number): TimeRange[] {
    const range = {
      start: new Date(Math.max(start, lowerBound)),
      end: new Date(Math.min(end, upperBound)),
    };
    return range.start < range.end ? expandOccurrences([event], range) : [];
  }

  const forwardStart = Math.max(now.getTime(), lowerBound);
  for (const rangeDuration of RANGE_DURATIONS) {
    const nextOccurrence = expandRange(forwardStart, forwardStart + rangeDuration).shift();
    if (nextOccurrence) return nextOccurrence;
  }
  const backwardEnd = Math.min(now.getTime(), upperBound);
  for (const rangeDuration of RANGE_DURATIONS) {
    const latestOccurrence = expandRange(backwardEnd - rangeDuration, backwardEnd).pop();
    if (latestOccurrence) return latestOccurrence;
  }
  return undefined;
}

import { parseIsoDate } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { findNextRepeatDay } from '../calendar/recurrence';
import { getStartDay } from '../events/eventDraft';
import { findSeriesRef } from './importedEvent';
import type { ImportedEvent } from './importedEvent';

// Google names a later part of `<base>@google.com` `<base>_R20270308T160000@google.com`.
const GOOGLE_PART_SUFFIX = /_R\d{8}(T\d{6})?(?=@|$)/;

/** Returns a reference that all parts and occurrences of a split series have in common. */
function getBaseRef({ sourceRef }: ImportedEvent): string {
  return (findSeriesRef(sourceRef) ?? sourceRef).replace(GOOGLE_PART_SUFFIX, '');
}

/** Returns the exclusive end of the repeat period that `series` would begin after `lastDay`. */
function findNextPeriodEnd(series: ImportedEvent, lastDay: EpochDay): EpochDay {
  const nextDay = findNextRepeatDay(series, getStartDay(series), lastDay) ?? lastDay;
  return findNextRepeatDay({ ...series, repeatWeekdays: [] }, nextDay, nextDay) ?? nextDay;
}

/** Returns whether `newEvent` is in the later part of `series`, which its source has split. */
export function isContinuation(newEvent: ImportedEvent, series: ImportedEvent): boolean {
  if (!series.repeatUntil) return false;
  const isRepeating = newEvent.repeat !== 'none';
  const startDay = getStartDay(newEvent);
  if (getBaseRef(newEvent) === getBaseRef(series)) {
    return (isRepeating || newEvent.isExpanded === true) && startDay > getStartDay(series);
  }
  // Some calendar apps give the later part a new UID. An unrelated event can have the title too.
  if (!isRepeating || newEvent.title !== series.title) return false;
  const lastDay = parseIsoDate(series.repeatUntil);
  return startDay > lastDay && startDay < findNextPeriodEnd(series, lastDay);
}

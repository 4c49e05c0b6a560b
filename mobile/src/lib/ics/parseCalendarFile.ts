import { addYears } from 'date-fns/addYears';

import { getLocalDate, getLocalDay } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { toWallClockTime } from '../calendar/timeZones';
import { addEventGroup } from './addEventGroup';
import { createZoneResolver } from './createZoneResolver';
import { assertCalendarSize, getSkipReason, SkippedEventError } from './errors';
import { addToGroup, ensureMaster } from './eventGroups';
import type { EventGroup } from './eventGroups';
import { createExpansionBudget } from './expandRule';
import { toFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';
import { addSkippedEvent, createParsedCalendar, EXPANSION_YEAR_COUNT } from './importedEvent';
import type { ParsedCalendar } from './importedEvent';
import { findText, parseComponent } from './readProperties';
import { runInSlices, runToCompletion } from './runSteps';
import type { Steps } from './runSteps';
import { splitComponents } from './splitComponents';

export interface ParseOptions {
  /** The zone of floating times and all-day events. */
  timeZone: string;
  /** The start of the two years for which a rule is expanded. */
  now: Date;
}

function getMidnightAfterYears(day: EpochDay, yearCount: number): FloatingTime {
  return toFloatingTime({ day: getLocalDay(addYears(getLocalDate(day), yearCount)), timeOfDay: 0 });
}

function* parseInSteps(text: string, { timeZone, now }: ParseOptions): Steps<ParsedCalendar> {
  assertCalendarSize(new TextEncoder().encode(text).length);
  const { calendarLines, components } = yield* splitComponents(text);
  const calendar = createParsedCalendar();
  calendar.name = findText(calendarLines, 'X-WR-CALNAME').trim() || undefined;

  const groups = new Map<string, EventGroup>();
  for (const { name, lines } of components) {
    if (name === 'VTIMEZONE') continue;
    try {
      if (name !== 'VEVENT') throw new SkippedEventError('notEvent');
      addToGroup(groups, parseComponent(lines));
    } catch (error) {
      addSkippedEvent(calendar, findText(lines, 'SUMMARY'), getSkipReason(error));
    }
    yield;
  }

  const today = toWallClockTime(now.getTime(), timeZone).day;
  const zoneDefinitions = components.filter(({ name }) => name === 'VTIMEZONE');
  const context = {
    calendar,
    resolveZone: createZoneResolver(zoneDefinitions, timeZone, today),
    recentStart: getMidnightAfterYears(today, -1),
    expansionEnd: getMidnightAfterYears(today, EXPANSION_YEAR_COUNT) - 1,
    budget: createExpansionBudget(),
  };
  for (const group of groups.values()) yield* addEventGroup(ensureMaster(group), context);
  return calendar;
}

/**
 * Converts an iCalendar file to events with the API's fields. An event that cannot be converted is
 * listed in `skipped`. Throws CalendarError if `text` is over 20 MB or is not a complete calendar.
 */
export function parseCalendarFile(text: string, options: ParseOptions): ParsedCalendar {
  return runToCompletion(parseInSteps(text, options));
}

/** Like `parseCalendarFile`, but does not block the JavaScript thread. */
export function parseCalendarFileAsync(
  text: string,
  options: ParseOptions,
): Promise<ParsedCalendar> {
  return runInSlices(parseInSteps(text, options));
}

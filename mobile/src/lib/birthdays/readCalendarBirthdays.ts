import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { isExists } from 'date-fns/isExists';
import { startOfDay } from 'date-fns/startOfDay';

import type { DeviceCalendarService, DeviceEvent } from '../../services/deviceCalendar';
import type { DeviceBirthday } from './importCandidates';
import { isMatchingName } from './matchNames';
import { parseBirthdayTitle } from './parseBirthdayTitle';

const FEBRUARY_INDEX = 1;

function getNextLeapDay(now: Date): Date {
  let year = now.getMonth() > FEBRUARY_INDEX ? now.getFullYear() + 1 : now.getFullYear();
  while (!isExists(year, FEBRUARY_INDEX, 29)) {
    year += 1;
  }
  return new Date(year, FEBRUARY_INDEX, 29);
}

function findPersonName(event: DeviceEvent, isInBirthdayCalendar: boolean): string | null {
  if (isInBirthdayCalendar) {
    // iOS writes these titles in the device's language.
    return parseBirthdayTitle(event.title) ?? event.title.trim();
  }
  const isYearly = event.rule?.frequency === 'yearly';
  return event.allDay && isYearly ? parseBirthdayTitle(event.title) : null;
}

/** Of the entries that share a date and have matching names, keeps the one with the longest name. */
function deduplicatePeople(birthdays: DeviceBirthday[]): DeviceBirthday[] {
  const birthdaysByDate = new Map<string, DeviceBirthday[]>();
  const longestNameFirst = [...birthdays].sort(
    (first, second) => second.name.length - first.name.length,
  );
  for (const birthday of longestNameFirst) {
    const dateKey = `${birthday.month}-${birthday.day}`;
    const sameDateBirthdays = birthdaysByDate.get(dateKey) ?? [];
    if (!sameDateBirthdays.some(({ name }) => isMatchingName(name, birthday.name))) {
      birthdaysByDate.set(dateKey, [...sameDateBirthdays, birthday]);
    }
  }
  return [...birthdaysByDate.values()].flat();
}

/** Lists each person once. `year` is always null, because an occurrence has no birth year. */
export async function readCalendarBirthdays(
  service: Pick<DeviceCalendarService, 'listCalendars' | 'readEvents'>,
  now: Date,
): Promise<DeviceBirthday[]> {
  const calendars = await service.listCalendars();
  const calendarIds = calendars.map(({ id }) => id);
  const birthdayCalendarIds = calendars
    .filter(({ isBirthdayCalendar }) => isBirthdayCalendar)
    .map(({ id }) => id);

  // A common year omits or moves 29 February, so a leap day is read too, and its occurrence wins.
  const today = startOfDay(now);
  const leapDay = getNextLeapDay(now);
  const yearEvents = await service.readEvents(calendarIds, {
    start: today,
    end: addYears(today, 1),
  });
  const leapDayEvents = await service.readEvents(calendarIds, {
    start: leapDay,
    end: addDays(leapDay, 1),
  });

  const birthdaysById = new Map<string, DeviceBirthday>();
  for (const event of [...yearEvents, ...leapDayEvents]) {
    const name = findPersonName(event, birthdayCalendarIds.includes(event.calendarId));
    if (name) {
      const date = { month: event.start.getMonth() + 1, day: event.start.getDate(), year: null };
      birthdaysById.set(event.id, {
        sourceRef: event.id,
        name,
        isPrivate: event.isPrivate,
        ...date,
      });
    }
  }
  return deduplicatePeople([...birthdaysById.values()]);
}

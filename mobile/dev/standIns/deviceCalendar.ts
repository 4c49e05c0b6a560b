import {
  getLocalDate,
  getLocalDay,
  getWeekStart,
  parseIsoDate,
} from '../../src/lib/calendar/epochDays';
import type { DayRange, EpochDay } from '../../src/lib/calendar/epochDays';
import { listRepeatDays } from '../../src/lib/calendar/recurrence';
import type {
  DeviceCalendar,
  DeviceCalendarService,
  DeviceEvent,
  DeviceEventRule,
} from '../../src/services/deviceCalendar';
import { createFakePermission, getStandInState } from './standInState';

interface SampleSeries {
  calendarId: string;
  title: string;
  startDay: EpochDay;
  /** Undefined for an all-day event. A timed event lasts one hour. */
  startHour?: number;
  frequency?: DeviceEventRule['frequency'];
  location?: string;
  isPrivate?: boolean;
}

const SAMPLE_CALENDARS: DeviceCalendar[] = [
  {
    id: 'home',
    title: 'Home',
    accountName: 'iCloud',
    colour: '#4F9DF5',
    isBirthdayCalendar: false,
  },
  {
    id: 'work',
    title: 'Work',
    accountName: 'Exchange',
    colour: '#F5A13D',
    isBirthdayCalendar: false,
  },
  {
    id: 'birthdays',
    title: 'Birthdays',
    accountName: 'Other',
    colour: '#93A3B8',
    isBirthdayCalendar: true,
  },
];

function buildYearlySeries(calendarId: string, title: string, isoDate: string): SampleSeries {
  return { calendarId, title, startDay: parseIsoDate(isoDate), frequency: 'yearly' };
}

function listSampleSeries(): SampleSeries[] {
  const monday = getWeekStart(getLocalDay(new Date()), 1);
  return [
    buildYearlySeries('birthdays', 'Nadia Petrova’s 40th Birthday', '2020-07-14'),
    buildYearlySeries('birthdays', 'Callum Reid’s Birthday', '2020-02-29'),
    buildYearlySeries('home', "Nadia's birthday", '2020-07-14'),
    buildYearlySeries('home', 'Birthday: Grandpa Joe', '2020-10-03'),
    buildYearlySeries('home', '🎂 Sofia', '2020-04-19'),
    buildYearlySeries('work', 'Marcus bday', '2020-08-27'),
    buildYearlySeries('home', 'Wedding anniversary', '2020-06-20'),
    {
      calendarId: 'home',
      title: 'Choir practice',
      startDay: monday + 1,
      startHour: 19,
      frequency: 'weekly',
      location: 'Village hall',
    },
    { calendarId: 'home', title: 'Boiler service', startDay: monday + 9, startHour: 10 },
    {
      calendarId: 'home',
      title: 'Collect the surprise gift',
      startDay: monday + 10,
      startHour: 12,
      isPrivate: true,
    },
    {
      calendarId: 'work',
      title: 'Team planning',
      startDay: monday,
      startHour: 9,
      frequency: 'weekly',
    },
    { calendarId: 'work', title: 'Trade fair', startDay: monday + 17 },
  ];
}

function expandSeries(series: SampleSeries, range: DayRange): DeviceEvent[] {
  const { calendarId, title, startDay, startHour, frequency, location = '' } = series;
  const allDay = startHour === undefined;
  const days = listRepeatDays(
    { repeat: frequency ?? 'none', repeatInterval: 1, repeatWeekdays: [] },
    startDay,
    range,
  );
  return days.map((day) => ({
    id: `${calendarId}/${title}`,
    calendarId,
    title,
    location,
    notes: '',
    allDay,
    start: getLocalDate(day, allDay ? 0 : startHour * 60),
    end: getLocalDate(day, allDay ? 0 : (startHour + 1) * 60),
    timeZone: null,
    rule: frequency ? { frequency, interval: 1, until: null, occurrenceCount: null } : null,
    isPrivate: series.isPrivate ?? false,
    isCancelled: false,
  }));
}

export const fakeDeviceCalendar: DeviceCalendarService = {
  ...createFakePermission('calendarPermission'),
  listCalendars: async () => SAMPLE_CALENDARS,

  async readEvents(calendarIds, { start, end }) {
    const range = {
      firstDay: getLocalDay(start),
      lastDay: getLocalDay(new Date(end.getTime() - 1)),
    };
    switch (getStandInState().calendarSample) {
      case 'typical':
        return listSampleSeries()
          .filter((series) => calendarIds.includes(series.calendarId))
          .flatMap((series) => expandSeries(series, range));
      case 'empty':
        return [];
      case 'failure':
        throw new Error('The calendar stand-in failed because calendarSample is "failure"');
    }
  },
};

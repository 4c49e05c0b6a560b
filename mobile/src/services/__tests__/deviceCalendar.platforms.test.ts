import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { deviceCalendar } from '../deviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarType: { BIRTHDAYS: 'birthdays' },
  EntityTypes: { EVENT: 'event' },
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
}));

let mockTimeZone = 'UTC';
jest.mock('../locale', () => ({ getDeviceLocaleSettings: () => ({ timeZone: mockTimeZone }) }));

const getCalendarsAsync = Calendar.getCalendarsAsync as jest.Mock;
const getEventsAsync = Calendar.getEventsAsync as jest.Mock;
const isIos = Platform.OS === 'ios';

const JULY = { start: new Date(2027, 6, 1), end: new Date(2027, 7, 1) };
const NATIVE_CALENDAR = { id: '1', title: 'Home', color: '#4F9DF5', source: { name: 'Local' } };

const NATIVE_EVENT = {
  id: '7',
  calendarId: '1',
  title: 'Choir',
  allDay: false,
  startDate: '2027-07-14T17:00:00.000Z',
  endDate: '2027-07-14T18:00:00.000Z',
};

async function readEvent(fields: object) {
  getEventsAsync.mockResolvedValue([{ ...NATIVE_EVENT, ...fields }]);
  const [event] = await deviceCalendar.readEvents(['1'], JULY);
  return event;
}

test.each([
  {
    timeZone: 'America/New_York',
    iosStart: '2027-07-14T04:00:00.000Z',
    iosEnd: '2027-07-15T03:59:59.000Z',
  },
  {
    timeZone: 'Europe/Berlin',
    iosStart: '2027-07-13T22:00:00.000Z',
    iosEnd: '2027-07-14T21:59:59.000Z',
  },
  {
    timeZone: 'Pacific/Auckland',
    iosStart: '2027-07-13T12:00:00.000Z',
    iosEnd: '2027-07-14T11:59:59.000Z',
  },
])('an all-day event stays on 14 July in $timeZone', async ({ timeZone, iosStart, iosEnd }) => {
  mockTimeZone = timeZone;
  const times = isIos
    ? { startDate: iosStart, endDate: iosEnd, timeZone: null }
    : {
        startDate: '2027-07-14T00:00:00.000Z',
        endDate: '2027-07-15T00:00:00.000Z',
        timeZone: 'UTC',
      };

  const event = await readEvent({ allDay: true, ...times });

  expect(event).toMatchObject({ start: new Date(2027, 6, 14), end: new Date(2027, 6, 14) });
});

test('a timed event has an IANA zone or none', async () => {
  const event = await readEvent({ timeZone: isIos ? 'GMT+1' : 'Europe/Berlin' });

  expect(event?.timeZone).toBe(isIos ? null : 'Europe/Berlin');
});

test('normalises a rule that ends on a date', async () => {
  const endDate = '2027-12-31T22:59:59.000Z';
  const counts = isIos ? { interval: 1, occurrence: 0 } : { interval: null, occurrence: null };

  const event = await readEvent({ recurrenceRule: { frequency: 'weekly', endDate, ...counts } });

  expect(event?.rule).toEqual({
    frequency: 'weekly',
    interval: 1,
    until: new Date(endDate),
    occurrenceCount: null,
  });
});

test.each([
  ['private', true],
  ['confidential', true],
  ['public', false],
  ['default', false],
  [undefined, false],
])('the access level %s gives isPrivate %s', async (accessLevel, expected) => {
  expect(await readEvent({ accessLevel })).toMatchObject({ isPrivate: expected });
});

test('an edited occurrence of a private series is private', async () => {
  getEventsAsync.mockResolvedValue([
    { ...NATIVE_EVENT, id: '8', originalId: '7', accessLevel: 'default' },
    { ...NATIVE_EVENT, id: '7', accessLevel: 'private' },
  ]);

  const [editedOccurrence] = await deviceCalendar.readEvents(['1'], JULY);

  expect(editedOccurrence?.isPrivate).toBe(true);
});

test.each([
  ['canceled', true],
  ['confirmed', false],
  [undefined, false],
])('the status %s gives isCancelled %s', async (status, expected) => {
  expect(await readEvent({ status })).toMatchObject({ isCancelled: expected });
});

test('reads null text as empty', async () => {
  const event = await readEvent({ title: null, location: null, notes: null });

  expect(event).toMatchObject({ title: '', location: '', notes: '' });
});

test('omits an event outside the range', async () => {
  expect(
    await readEvent({ startDate: '2027-06-20T17:00:00.000Z', endDate: '2027-06-20T18:00:00.000Z' }),
  ).toBeUndefined();
});

test('reads no events from no calendars, for which the library throws', async () => {
  getEventsAsync.mockRejectedValue(new Error('calendarIds must not be empty'));

  expect(await deviceCalendar.readEvents([], JULY)).toEqual([]);
});

test('requests only event calendars, which need no reminders permission', async () => {
  getCalendarsAsync.mockResolvedValue([]);

  await deviceCalendar.listCalendars();

  expect(getCalendarsAsync).toHaveBeenLastCalledWith('event');
});

test.each([
  { type: 'birthdays', expected: true },
  { type: 'caldav', expected: false },
  { type: undefined, expected: false },
])('isBirthdayCalendar is $expected for the type $type', async ({ type, expected }) => {
  getCalendarsAsync.mockResolvedValue([{ ...NATIVE_CALENDAR, type }]);

  expect(await deviceCalendar.listCalendars()).toMatchObject([{ isBirthdayCalendar: expected }]);
});

test('omits a hidden calendar', async () => {
  getCalendarsAsync.mockResolvedValue([{ ...NATIVE_CALENDAR, isVisible: false }]);

  expect(await deviceCalendar.listCalendars()).toEqual([]);
});

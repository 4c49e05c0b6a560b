import type { DeviceEvent } from '../../../services/deviceCalendar';
import { isSelectedByDefault, listImportCandidates } from '../importCandidates';
import { readCalendarBirthdays } from '../readCalendarBirthdays';

function readBirthdays(overrides: Partial<DeviceEvent>[]) {
  const events = overrides.map((fields, index): DeviceEvent => ({
    id: String(index),
    calendarId: 'home',
    title: "Anna's birthday",
    location: '',
    notes: '',
    allDay: true,
    start: new Date(2027, 6, 14),
    end: new Date(2027, 6, 14),
    timeZone: null,
    rule: { frequency: 'yearly', interval: 1, until: null, occurrenceCount: null },
    ...fields,
  }));
  const calendars = ['home', 'birthdays'].map((id) => ({
    id,
    title: id,
    accountName: '',
    colour: null,
    isBirthdayCalendar: id === 'birthdays',
  }));
  return readCalendarBirthdays(
    {
      listCalendars: async () => calendars,
      readEvents: async (_calendarIds, range) =>
        events.filter(({ start }) => start >= range.start && start < range.end),
    },
    new Date(2027, 0, 13),
  );
}

test('takes no birth year from an occurrence', async () => {
  expect(await readBirthdays([{ title: 'Anna’s 40th Birthday' }])).toEqual([
    { sourceRef: '0', name: 'Anna', month: 7, day: 14, year: null },
  ]);
});

test.each([{ rule: null }, { allDay: false }, { title: 'Wedding anniversary' }])(
  'ignores an event with %j',
  async (fields) => {
    expect(await readBirthdays([fields])).toEqual([]);
  },
);

test('does not preselect a birthday that the calendar marks as private', async () => {
  const birthdays = await readBirthdays([{ isPrivate: true }, { title: "Ben's birthday" }]);

  const candidates = listImportCandidates(birthdays, []);

  expect(candidates.filter(isSelectedByDefault)).toMatchObject([{ name: 'Ben' }]);
});

test('lists an event of the iOS birthdays calendar whatever its title', async () => {
  const birthdays = await readBirthdays([
    { calendarId: 'birthdays', title: 'Anna Berg', rule: null },
  ]);

  expect(birthdays).toMatchObject([{ name: 'Anna Berg' }]);
});

test('lists a person who is in two calendars once, with the fuller name', async () => {
  const birthdays = await readBirthdays([
    { title: 'anna bday' },
    { calendarId: 'birthdays', title: 'Anna Berg’s Birthday' },
  ]);

  expect(birthdays).toMatchObject([{ name: 'Anna Berg' }]);
});

test('lists both of two people who share a date', async () => {
  expect(await readBirthdays([{ title: '🎂 Anna Berg' }, { title: '🎂 Ben Berg' }])).toHaveLength(
    2,
  );
});

test('reads 29 February from a series that the device moves in a common year', async () => {
  const birthdays = await readBirthdays([
    { id: 'series', start: new Date(2027, 2, 1) },
    { id: 'series', start: new Date(2028, 1, 29) },
  ]);

  expect(birthdays).toMatchObject([{ month: 2, day: 29 }]);
});

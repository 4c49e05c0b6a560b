import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import { convertDeviceEvents } from '../convertDeviceEvents';
import { runToCompletion } from '../runSteps';

const DEVICE_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const RANGE = { start: new Date(2027, 0, 1), end: new Date(2027, 2, 1) };
const WEEKLY = { frequency: 'weekly', interval: 1, until: null, occurrenceCount: null };
const TUESDAYS = Array.from({ length: 8 }, (_, index) => new Date(2027, 0, 5 + 7 * index, 17));

function buildOccurrence(start, overrides = {}) {
  return {
    id: '7',
    calendarId: 'home',
    title: 'Choir',
    location: '',
    notes: '',
    allDay: false,
    start,
    end: addHours(start, 1),
    timeZone: null,
    rule: WEEKLY,
    isPrivate: false,
    isCancelled: false,
    ...overrides,
  };
}

function convertOccurrences(occurrences) {
  return runToCompletion(convertDeviceEvents(occurrences, RANGE, DEVICE_ZONE));
}

function convertStarts(starts, overrides = {}) {
  return convertOccurrences(starts.map((start) => buildOccurrence(start, overrides)));
}

test('keeps the dates of a single all-day event', () => {
  const [start, end] = [new Date(2027, 1, 1), new Date(2027, 1, 5)];

  const { events } = convertStarts([start], { allDay: true, end, rule: null });

  expect(events).toMatchObject([
    { allDay: true, repeat: 'none', start: start.toISOString(), end: end.toISOString() },
  ]);
});

test('turns weekly occurrences into one endless series', () => {
  expect(convertStarts(TUESDAYS).events).toMatchObject([
    { start: TUESDAYS[0].toISOString(), repeat: 'weekly', repeatUntil: null, excludedDates: [] },
  ]);
});

test('infers the weekdays that the device omits', () => {
  const starts = TUESDAYS.flatMap((tuesday) => [tuesday, addDays(tuesday, 2)]);

  expect(convertStarts(starts).events).toMatchObject([{ repeatWeekdays: [2, 4] }]);
});

test.each([
  ['a count', { occurrenceCount: 3 }],
  ['an end date', { until: new Date(2027, 0, 22) }],
])('ends a series with %s at its last occurrence', (_, end) => {
  const { events } = convertStarts(TUESDAYS.slice(0, 3), { rule: { ...WEEKLY, ...end } });

  expect(events).toMatchObject([{ repeatUntil: '2027-01-19' }]);
});

test('excludes a deleted occurrence', () => {
  const starts = TUESDAYS.filter((_, index) => index !== 2);

  expect(convertStarts(starts).events).toMatchObject([{ excludedDates: ['2027-01-19'] }]);
});

test('excludes a cancelled occurrence', () => {
  const occurrences = TUESDAYS.map((start, index) =>
    buildOccurrence(start, { isCancelled: index === 2 }),
  );

  expect(convertOccurrences(occurrences).events).toMatchObject([{ excludedDates: ['2027-01-19'] }]);
});

test('lists a cancelled event as skipped', () => {
  expect(convertStarts(TUESDAYS, { isCancelled: true })).toMatchObject({
    events: [],
    skipped: [{ title: 'Choir', reason: 'cancelled' }],
  });
});

test('keeps the mark of a private series', () => {
  expect(convertStarts(TUESDAYS, { isPrivate: true }).events).toMatchObject([{ isPrivate: true }]);
});

test('adds a moved occurrence as a single event', () => {
  const movedStart = new Date(2027, 0, 20, 9);

  const { events } = convertStarts(
    TUESDAYS.map((start, index) => (index === 2 ? movedStart : start)),
  );

  expect(events).toMatchObject([
    { excludedDates: ['2027-01-19'] },
    { repeat: 'none', start: movedStart.toISOString() },
  ]);
});

test('expands a rule that the model cannot express', () => {
  const secondTuesdays = [TUESDAYS[1], TUESDAYS[5]];

  const calendar = convertStarts(secondTuesdays, { rule: { ...WEEKLY, frequency: 'monthly' } });

  expect(calendar).toMatchObject({
    events: [{ repeat: 'none' }, { repeat: 'none' }],
    expandedTitles: ['Choir'],
  });
});

test('distinguishes events of two phones that have the same id', () => {
  const [choir] = convertStarts(TUESDAYS).events;
  const [football] = convertStarts(TUESDAYS, { title: 'Football' }).events;

  expect(football.sourceRef).not.toBe(choir.sourceRef);
});

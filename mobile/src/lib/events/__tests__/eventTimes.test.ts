import { buildUser } from '../../../../test/records';
import { createNewEventDraft } from '../eventDraft';
import {
  getEventTimesError,
  getRepeatUntilError,
  moveEventStart,
  setEventAllDay,
} from '../eventTimes';
import { NO_REPEAT } from '../repeatRule';

function parseLocalTime(text: string) {
  return new Date(`2027-${text.replace(' ', 'T')}`);
}

function buildTimes(start: string, end: string, allDay = false) {
  return { allDay, start: parseLocalTime(start), end: parseLocalTime(end) };
}

describe('moveEventStart from 14 January 16:00', () => {
  test.each([
    ['past the end shifts the end', '01-14 17:30', '01-14 19:00', '01-14 20:30'],
    ['onto the end shifts the end', '01-14 17:00', '01-14 17:00', '01-14 18:00'],
    ['within the event keeps the end', '01-14 17:30', '01-14 16:30', '01-14 17:30'],
    ['to an earlier hour keeps the end', '01-14 17:30', '01-14 15:00', '01-14 17:30'],
    ['to an earlier day moves a one-day event', '01-14 17:30', '01-10 16:00', '01-10 17:30'],
    ['to an earlier day extends a longer event', '01-16 12:00', '01-10 16:00', '01-16 12:00'],
  ])('%s', (_name, end, newStart, expectedEnd) => {
    const times = moveEventStart(buildTimes('01-14 16:00', end), parseLocalTime(newStart));

    expect(times).toEqual(buildTimes(newStart, expectedEnd));
  });

  test('keeps the day count of an all-day event', () => {
    const times = moveEventStart(
      buildTimes('01-14 16:00', '01-16 23:30', true),
      parseLocalTime('03-27 16:00'),
    );

    expect(times.end).toEqual(parseLocalTime('03-29 23:30'));
  });
});

test.each([
  ['01-14 15:59', false, 'End must be after start'],
  ['01-14 16:00', false, undefined],
  ['01-14 09:00', true, undefined],
  ['01-13 17:00', true, 'End must be after start'],
])(
  'validates the end %s (allDay %s) of an event from 14 January 16:00',
  (end, allDay, expected) => {
    expect(getEventTimesError(buildTimes('01-14 16:00', end, allDay))).toBe(expected);
  },
);

test.each([
  ['2027-01-13', 'The repeat can’t end before the event starts'],
  ['2027-01-14', undefined],
])('validates repeatUntil %s of a series from 14 January', (repeatUntil, expected) => {
  const draft = createNewEventDraft(buildUser(), parseLocalTime('01-14 16:00'));

  expect(
    getRepeatUntilError({ ...draft, rule: { ...NO_REPEAT, repeat: 'daily' }, repeatUntil }),
  ).toBe(expected);
});

test('makes an event that ends at midnight an all-day event of one day', () => {
  const times = setEventAllDay(buildTimes('01-14 23:00', '01-15 00:00'), true);

  expect(times).toEqual(buildTimes('01-14 23:00', '01-14 23:59', true));
});

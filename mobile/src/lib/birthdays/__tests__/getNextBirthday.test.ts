import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';

import { getNextBirthday } from '../getNextBirthday';

test.each([
  { now: '2027-01-01T00:00', expectedDate: '2027-02-28T00:00', expectedAge: 11 },
  { now: '2027-03-01T00:00', expectedDate: '2028-02-29T00:00', expectedAge: 12 },
])(
  'someone born on 29 Feb 2016 turns $expectedAge on $expectedDate',
  ({ now, expectedDate, expectedAge }) => {
    expect(getNextBirthday({ month: 2, day: 29, year: 2016 }, new Date(now))).toEqual({
      date: new Date(expectedDate),
      age: expectedAge,
    });
  },
);

test('a birthday is still the next one at 22:30 on its day', () => {
  const { date } = getNextBirthday({ month: 1, day: 13, year: 1990 }, new Date('2027-01-13T22:30'));

  expect(date).toEqual(new Date('2027-01-13T00:00'));
});

test.each([
  { year: null, expectedAge: null },
  { year: 1970, expectedAge: 57 },
])('the birth year $year gives the age $expectedAge', ({ year, expectedAge }) => {
  expect(getNextBirthday({ month: 6, day: 8, year }, new Date(2027, 0, 13)).age).toBe(expectedAge);
});

test('the next occurrence is 0 to 365 days away', () => {
  const dates = fc.date({ min: new Date(2020, 0), max: new Date(2040, 0), noInvalidDate: true });

  fc.assert(
    fc.property(dates, dates, (birth, now) => {
      const { date } = getNextBirthday(
        { month: birth.getMonth() + 1, day: birth.getDate(), year: null },
        now,
      );
      const dayCount = differenceInCalendarDays(date, now);
      return dayCount >= 0 && dayCount <= 365;
    }),
    { seed: 5 },
  );
});

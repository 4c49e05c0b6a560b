import { formats } from '../../../../test/formats';
import { describeBirthDate, describeCountdown } from '../upcomingBirthdays';

test.each([
  [0, 'Today'],
  [1, 'Tomorrow'],
  [46, 'in 46 days'],
  [58, 'in 2 months'],
  [364, 'in 12 months'],
])('describes %d days as %j', (daysUntil, expected) => {
  expect(describeCountdown(daysUntil)).toBe(expected);
});

test.each([
  [{ month: 1, day: 16, year: 1957 }, '16 January 1957 · turning 70 in 3 days'],
  [{ month: 1, day: 13, year: 2026 }, '13 January 2026 · turning 1 today'],
  [{ month: 1, day: 13, year: 2027 }, '13 January 2027 · today'],
  [{ month: 2, day: 29, year: null }, '29 February · in 46 days'],
])('describes %j as %j', (birthDate, expected) => {
  expect(describeBirthDate(birthDate, new Date('2027-01-13T22:30'), formats)).toBe(expected);
});

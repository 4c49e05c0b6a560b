import { buildBirthday } from '../../../../test/records';
import type { Birthday } from '../../../api/types';
import { buildBirthdayRows } from '../birthdayRows';

const NOW = new Date('2027-01-13T22:30');

function describeRows(birthdays: Partial<Birthday>[]) {
  return buildBirthdayRows(birthdays.map(buildBirthday), NOW).map(
    (row) => `${row.type}: ${row.type === 'month' ? row.title : row.birthday.name}`,
  );
}

test("today's birthday is first at 22:30", () => {
  const rows = describeRows([
    { name: 'Ada', month: 1, day: 14 },
    { name: 'Ben', month: 1, day: 13 },
  ]);

  expect(rows[0]).toBe('featured: Ben');
});

test('groups by the month of the next occurrence', () => {
  const rows = describeRows([
    { name: 'Ada', month: 1, day: 12 },
    { name: 'Ben', month: 2, day: 29 },
    { name: 'Cleo', month: 2, day: 9 },
    { name: 'Dev', month: 1, day: 27 },
    { name: 'Eli', month: 1, day: 16 },
  ]);

  expect(rows).toEqual([
    'featured: Eli',
    'month: January',
    'row: Dev',
    'month: February',
    'row: Cleo',
    'row: Ben',
    'month: January 2028',
    'row: Ada',
  ]);
});

test('features everyone on the nearest day, in name order', () => {
  const rows = describeRows([
    { name: 'Zara', month: 1, day: 16 },
    { name: 'Émile', month: 1, day: 16 },
  ]);

  expect(rows).toEqual(['featured: Émile', 'featured: Zara']);
});

import { buildBirthday } from '../../../../test/records';
import type { Birthday } from '../../../api/types';
import { buildBirthdayListItems } from '../birthdayListItems';

const NOW = new Date('2027-01-13T22:30');

function describeItems(birthdays: Partial<Birthday>[]) {
  return buildBirthdayListItems(birthdays.map(buildBirthday), NOW).map(
    (item) => `${item.type}: ${item.type === 'month' ? item.title : item.birthday.name}`,
  );
}

test("today's birthday is first at 22:30", () => {
  const items = describeItems([
    { name: 'Ada', month: 1, day: 14 },
    { name: 'Ben', month: 1, day: 13 },
  ]);

  expect(items[0]).toBe('featured: Ben');
});

test('groups by the month of the next occurrence', () => {
  const items = describeItems([
    { name: 'Ada', month: 1, day: 12 },
    { name: 'Ben', month: 2, day: 29 },
    { name: 'Cleo', month: 2, day: 9 },
    { name: 'Dev', month: 1, day: 27 },
    { name: 'Eli', month: 1, day: 16 },
  ]);

  expect(items).toEqual([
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
  const items = describeItems([
    { name: 'Zara', month: 1, day: 16 },
    { name: 'Émile', month: 1, day: 16 },
  ]);

  expect(items).toEqual(['featured: Émile', 'featured: Zara']);
});

import { parseBirthdayTitle } from '../parseBirthdayTitle';

test.each([
  ["Anna's birthday", 'Anna'],
  ['Anna Berg’s 40th Birthday', 'Anna Berg'],
  ['Birthday: Anna', 'Anna'],
  ['🎂 Anna', 'Anna'],
  ['Anna bday', 'Anna'],
  ['James’ birthday', 'James'],
  ["Sean O'Neill's B-day!", "Sean O'Neill"],
  ['  Anne-Marie  - Birthday (1987) ', 'Anne-Marie'],
  ["🎉 Anna's birthday 🎂", 'Anna'],
  ['Happy birthday, 美咲!', '美咲'],
])('reads %j as the birthday of %j', (title, expected) => {
  expect(parseBirthdayTitle(title)).toBe(expected);
});

test.each([
  'Wedding anniversary',
  'Buy birthday cards',
  "Anna's birthday party",
  'Birthday',
  '40th birthday',
  'Happy birthday!',
  '🎂 Birthday',
  '🎂',
  '',
])('finds no person in %j', (title) => {
  expect(parseBirthdayTitle(title)).toBeNull();
});

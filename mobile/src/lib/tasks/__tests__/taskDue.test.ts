import {
  addDefaultDueTime,
  alignDueToRule,
  getDefaultTaskReminder,
  moveReminder,
} from '../taskDue';

const wednesday = { date: new Date(2027, 1, 10), hasTime: false };

test.each([
  [false, new Date(2027, 1, 11, 17)],
  [true, new Date(2027, 1, 11, 19)],
])('moves the reminder with the due date (hasTime %s)', (hasTime, expected) => {
  const previousDue = { date: new Date(2027, 1, 10, 18), hasTime };
  const due = { date: new Date(2027, 1, 12, 20), hasTime };

  expect(moveReminder(new Date(2027, 1, 9, 17), previousDue, due)).toEqual(expected);
});

test('moves the due date to the first weekday of the rule', () => {
  const due = alignDueToRule(wednesday, {
    repeat: 'weekly',
    repeatInterval: 1,
    repeatWeekdays: [2, 5],
  });

  expect(due.date).toEqual(new Date(2027, 1, 12));
});

test.each([
  [8, new Date(2027, 1, 10, 18)],
  [19, new Date(2027, 1, 10, 20)],
  [23, new Date(2027, 1, 10, 23, 59)],
])('proposes a due time later on the same day at %i:30', (hour, expected) => {
  expect(addDefaultDueTime(wednesday, new Date(2027, 1, 10, hour, 30)).date).toEqual(expected);
});

test.each([
  [7, new Date(2027, 1, 10, 9)],
  [14, new Date(2027, 1, 10, 15)],
])('proposes a future reminder at %i:30 on the due day', (hour, expected) => {
  expect(getDefaultTaskReminder(wednesday, new Date(2027, 1, 10, hour, 30))).toEqual(expected);
});

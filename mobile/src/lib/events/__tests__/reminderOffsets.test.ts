import { describeReminderOffsets, getReminderOffsetOptions } from '../reminderOffsets';

test.each([
  [[], false, 'None'],
  [[0], false, 'At the start'],
  [[0, 5, 10, 15], false, '4 reminders'],
  [[0], true, 'On the day'],
  [[1440, 30], false, '30 min, 1 day before'],
  [[90, 120, 20160], false, '90 min, 2 hours, 2 weeks before'],
])('describes the offsets %j (allDay %s) as "%s"', (offsets, allDay, expected) => {
  expect(describeReminderOffsets(offsets, allDay)).toBe(expected);
});

test('offers a selected offset that is not a preset', () => {
  expect(getReminderOffsetOptions([45], true).slice(0, 3)).toEqual([0, 45, 1440]);
});

import { buildTask } from '../../../../test/records';
import { getTaskDueDay, isTaskOverdue } from '../taskStatus';

const dateOnlyTask = buildTask({
  dueAt: '2027-02-10T22:59:59.999Z',
  hasDueTime: false,
  timeZone: 'Europe/Berlin',
});

test.each([
  ['2027-02-10T23:59:00+01:00', false],
  ['2027-02-11T00:00:00+01:00', true],
])('at %s, a task due on 10 February with no time is overdue: %s', (now, expected) => {
  expect(isTaskOverdue(dateOnlyTask, new Date(now))).toBe(expected);
});

test.each([{ status: 'done' as const }, { dueAt: null }])(
  'a task with %j is never overdue',
  (overrides) => {
    expect(isTaskOverdue({ ...dateOnlyTask, ...overrides }, new Date('2028-01-01'))).toBe(false);
  },
);

test('a task with no time is due on its own date in the zone of the device', () => {
  expect(getTaskDueDay(dateOnlyTask)).toEqual(new Date(2027, 1, 10));
});

test('a task with a time is due on the date that the device shows at that instant', () => {
  const task = {
    ...dateOnlyTask,
    hasDueTime: true,
    dueAt: new Date(2027, 1, 11, 0, 30).toISOString(),
  };

  expect(getTaskDueDay(task)).toEqual(new Date(2027, 1, 11));
});

import { formats } from '../../../../test/formats';
import { buildMember, buildTask } from '../../../../test/records';
import type { Task } from '../../../api/types';
import { describeTask } from '../describeTask';
import { isTaskOverdue } from '../taskStatus';
import { getJanuaryInstant } from './getJanuaryInstant';

const context = {
  members: [buildMember({ id: 'tom', displayName: 'Tom' })],
  today: new Date(2027, 0, 13),
  formats,
};

test.each<[string, Partial<Task>]>([
  ['No due date', {}],
  ['Today, 18:00', { dueAt: getJanuaryInstant(13, 18) }],
  ['Fri 15 Jan', { dueAt: '2027-01-15T23:59:59.999Z', hasDueTime: false }],
  ['Overdue · 8:00', { dueAt: getJanuaryInstant(13, 8) }],
  ['Overdue · yesterday', { dueAt: getJanuaryInstant(12, 18) }],
  ['Overdue · 3 days', { dueAt: getJanuaryInstant(10, 18) }],
  [
    'Done by Tom · 8:00',
    { status: 'done', completedBy: 'tom', completedAt: getJanuaryInstant(13, 8) },
  ],
  [
    'Done by a former member · Mon 4 Jan',
    { status: 'done', completedBy: 'sam', completedAt: getJanuaryInstant(4, 8) },
  ],
])('describes a task as "%s"', (expected, overrides) => {
  const task = buildTask(overrides);
  const isOverdue = isTaskOverdue(task, new Date(2027, 0, 13, 9));

  expect(describeTask(task, { ...context, isOverdue }).statusText).toBe(expected);
});

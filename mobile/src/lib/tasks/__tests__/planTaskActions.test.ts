import { buildFamily, buildTask } from '../../../../test/records';
import type { Task } from '../../../api/types';
import {
  canDeleteTask,
  getNextAssigneeId,
  getSuccessorId,
  planTaskSkip,
  planTaskToggle,
} from '../planTaskActions';

const now = new Date('2027-03-23T10:00:00Z');
const weeklyTask = buildTask({
  id: 'bins',
  assigneeId: 'leo',
  rotationIds: ['leo', 'ivy'],
  dueAt: '2027-03-23T17:00:00.000Z',
  hasDueTime: true,
  timeZone: 'Europe/Berlin',
  repeat: 'weekly',
});

describe('planTaskToggle', () => {
  test('only completes a task that does not repeat', () => {
    const edits = planTaskToggle({ ...weeklyTask, repeat: 'none' }, now);

    expect(edits).toMatchObject([{ id: 'bins', fields: { status: 'done' } }]);
  });

  test('creates the successor with a derived id', () => {
    const [, successor] = planTaskToggle(weeklyTask, now);

    expect(successor).toMatchObject({
      action: 'create',
      id: getSuccessorId('bins'),
      fields: { predecessorId: 'bins' },
    });
  });

  test('assigns the successor to the next member in the rotation', () => {
    const [, successor] = planTaskToggle(weeklyTask, now);

    expect(successor).toMatchObject({ fields: { assigneeId: 'ivy' } });
  });

  test.each<[string, Partial<Task>, string]>([
    ['keeps the wall-clock time across a clock change', {}, '2027-03-30T16:00:00.000Z'],
    [
      'skips the missed dates, but not today',
      { repeat: 'daily', dueAt: '2027-03-01T17:00:00.000Z' },
      '2027-03-23T17:00:00.000Z',
    ],
    [
      'skips today once its time has passed',
      { repeat: 'daily', dueAt: '2027-03-01T07:00:00.000Z' },
      '2027-03-24T07:00:00.000Z',
    ],
    [
      'follows the due date when completed early',
      { dueAt: '2027-05-04T16:00:00.000Z' },
      '2027-05-11T16:00:00.000Z',
    ],
    [
      'returns to the 31st after February',
      {
        repeat: 'monthly',
        repeatAnchorAt: '2027-01-31T17:00:00.000Z',
        dueAt: '2027-02-28T17:00:00.000Z',
      },
      '2027-03-31T16:00:00.000Z',
    ],
  ])('the successor %s', (_name, overrides, dueAt) => {
    const [, successor] = planTaskToggle({ ...weeklyTask, ...overrides }, now);

    expect(successor).toMatchObject({ fields: { dueAt } });
  });

  test('moves the reminder with the successor', () => {
    const [, successor] = planTaskToggle(
      { ...weeklyTask, reminderAt: '2027-03-22T19:00:00.000Z' },
      now,
    );

    expect(successor).toMatchObject({ fields: { reminderAt: '2027-03-29T18:00:00.000Z' } });
  });

  test('leaves the successor when a task is unchecked', () => {
    const edits = planTaskToggle({ ...weeklyTask, status: 'done' }, now);

    expect(edits).toMatchObject([{ id: 'bins', fields: { status: 'open' } }]);
  });
});

test('skips a missed task to its next date without changing the assignee', () => {
  const edits = planTaskSkip(weeklyTask, new Date('2027-04-01T10:00:00Z'));

  expect(edits).toEqual([
    expect.objectContaining({
      id: 'bins',
      fields: {
        dueAt: '2027-04-06T16:00:00.000Z',
        repeatAnchorAt: weeklyTask.dueAt,
        reminderAt: null,
      },
    }),
  ]);
});

test.each([
  ['ivy', ['leo', 'ivy'], 'leo'],
  ['tom', ['leo', 'ivy'], 'leo'],
  [null, ['leo', 'ivy'], 'leo'],
  ['tom', [], 'tom'],
])('the assignee after %s in the rotation %j is %s', (assigneeId, rotationIds, expected) => {
  expect(getNextAssigneeId({ assigneeId, rotationIds })).toBe(expected);
});

test.each([
  ['creator', true],
  ['owner', true],
  ['assignee', false],
])('the %s may delete a task: %s', (userId, expected) => {
  const task = buildTask({ creatorId: 'creator', assigneeId: 'assignee' });

  expect(canDeleteTask(task, userId, buildFamily({ ownerId: 'owner' }))).toBe(expected);
});

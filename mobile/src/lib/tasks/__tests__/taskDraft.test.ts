import { buildTask } from '../../../../test/records';
import {
  createNewTaskDraft,
  createTaskDraft,
  planTaskCreation,
  planTaskUpdate,
} from '../taskDraft';
import type { TaskDraft } from '../taskDraft';

const monthlyTask = buildTask({
  dueAt: '2027-02-28T22:59:59.999Z',
  hasDueTime: false,
  timeZone: 'Europe/Berlin',
  repeat: 'monthly',
  repeatAnchorAt: '2027-01-31T22:59:59.999Z',
  rotationIds: ['leo', 'ivy'],
});

function planUpdate(changes: Partial<TaskDraft>, timeZone = 'Europe/Berlin') {
  const initialDraft = createTaskDraft(monthlyTask);
  return planTaskUpdate(
    monthlyTask,
    { initialDraft, draft: { ...initialDraft, ...changes } },
    timeZone,
  );
}

test('stores a due date with no time as the end of that day', () => {
  const draft = {
    ...createNewTaskDraft('maya'),
    due: { date: new Date(2027, 1, 10), hasTime: false },
  };

  const edits = planTaskCreation('task', draft, 'Europe/Berlin');

  expect(edits).toMatchObject([
    { fields: { dueAt: '2027-02-10T22:59:59.999Z', hasDueTime: false } },
  ]);
});

test('sends only the title when a task is renamed in another zone', () => {
  const edits = planUpdate({ title: ' Bins ' }, 'Pacific/Auckland');

  expect(edits).toEqual([expect.objectContaining({ fields: { title: 'Bins' } })]);
});

test('removes the repeat and the rotation with the due date', () => {
  const edits = planUpdate({ due: null });

  expect(edits).toMatchObject([{ fields: { dueAt: null, repeat: 'none', rotationIds: [] } }]);
});

test('keeps a series on the 31st when its time changes in February', () => {
  const edits = planUpdate({ due: { date: new Date(2027, 1, 28, 18), hasTime: true } });

  expect(edits).toMatchObject([
    { fields: { repeatAnchorAt: new Date(2027, 0, 31, 18).toISOString() } },
  ]);
});

test('restarts a series at a new due date', () => {
  const edits = planUpdate({ due: { date: new Date(2027, 1, 15), hasTime: false } });

  expect(edits).toMatchObject([{ fields: { repeatAnchorAt: '2027-02-15T22:59:59.999Z' } }]);
});

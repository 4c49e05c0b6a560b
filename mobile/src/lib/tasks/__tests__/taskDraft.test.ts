import { buildTask } from '../../../../test/records';
import {
  createNewTaskDraft,
  createTaskDraft,
  planTaskCreation,
  planTaskUpdate,
} from '../taskDraft';

const initialDraft = createTaskDraft(
  buildTask({
    dueAt: '2027-02-10T22:59:59.999Z',
    hasDueTime: false,
    timeZone: 'Europe/Berlin',
    repeat: 'weekly',
    rotationIds: ['leo', 'ivy'],
  }),
);

it('stores a due date with no time as the end of that day', () => {
  const draft = {
    ...createNewTaskDraft('maya'),
    due: { date: new Date(2027, 1, 10), hasTime: false },
  };

  const edits = planTaskCreation('task', draft, 'Europe/Berlin');

  expect(edits).toMatchObject([
    { fields: { dueAt: '2027-02-10T22:59:59.999Z', hasDueTime: false } },
  ]);
});

it('sends only the title when a task is renamed in another zone', () => {
  const draft = { ...initialDraft, title: ' Bins ' };

  const edits = planTaskUpdate('task', { initialDraft, draft }, 'Pacific/Auckland');

  expect(edits).toEqual([expect.objectContaining({ fields: { title: 'Bins' } })]);
});

it('plans no edit for an unchanged draft', () => {
  expect(planTaskUpdate('task', { initialDraft, draft: initialDraft }, 'UTC')).toEqual([]);
});

it('removes the repeat and the rotation with the due date', () => {
  const edits = planTaskUpdate(
    'task',
    { initialDraft, draft: { ...initialDraft, due: null } },
    'UTC',
  );

  expect(edits).toMatchObject([{ fields: { dueAt: null, repeat: 'none', rotationIds: [] } }]);
});

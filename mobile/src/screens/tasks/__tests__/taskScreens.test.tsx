import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import { createSyncedEngine } from '../../../../test/createSyncedEngine';
import type { FamilyData } from '../../../../test/createTestEngine';
import { enterText, pressControl } from '../../../../test/interactions';
import { buildFamily, buildMember, buildTask, USER_ID } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { CardSegment } from '../../../components/CardSegment';
import { VirtualList } from '../../../components/VirtualList';
import { TaskEditorScreen } from '../TaskEditorScreen';
import { TasksScreen } from '../TasksScreen';

// Every task row renders one CardSegment, so its calls count the row renders.
jest.mock('../../../components/CardSegment', () => ({
  CardSegment: jest.fn(jest.requireActual('../../../components/CardSegment').CardSegment),
}));
jest.mock('../../../components/VirtualList', () => ({
  VirtualList: jest.fn(jest.requireActual('../../../components/VirtualList').VirtualList),
}));

const tom = buildMember({ displayName: 'Tom' });
const ivy = buildMember({ displayName: 'Ivy', isChild: true });
const members = [buildMember({ id: USER_ID, displayName: 'Noor' }), tom, ivy];

function getEndOfDay(dayOffset: number) {
  return endOfDay(addDays(new Date(), dayOffset)).toISOString();
}

const bins = buildTask({
  title: 'Bins',
  assigneeId: tom.id,
  dueAt: getEndOfDay(-1),
  hasDueTime: false,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  repeat: 'weekly',
  rotationIds: [tom.id, ivy.id],
});

async function renderTasks(data: FamilyData = { tasks: [bins] }) {
  const { engine, receiveSyncPage } = await createSyncedEngine({ members, ...data });
  await renderApp({ screens: { Tabs: TasksScreen, TaskEditor: TaskEditorScreen }, engine });
  const getOpenTasks = () => engine.getRecords('tasks').filter(({ status }) => status === 'open');
  return { engine, getOpenTasks, receiveSyncPage };
}

describe('Tasks', () => {
  test('re-renders only the row of a ticked task', async () => {
    await renderTasks({
      tasks: ['Bins', 'Dishes', 'Laundry'].map((title) => buildTask({ title })),
    });
    await screen.findByText('Laundry');
    CardSegment.mockClear();

    await pressControl('checkbox', 'Dishes');

    expect(CardSegment).toHaveBeenCalledTimes(1);
  });

  test('does not render the list again for a tick', async () => {
    await renderTasks({ tasks: ['Bins', 'Dishes'].map((title) => buildTask({ title })) });
    await screen.findByText('Dishes');
    VirtualList.mockClear();

    await pressControl('checkbox', 'Dishes');

    expect(VirtualList).not.toHaveBeenCalled();
  });

  test('describes a row with its status, assignee and rotation', async () => {
    await renderTasks();

    const name = 'Bins, Overdue · yesterday, for Tom, Every week, Ivy is next';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('creates one successor when a task is checked, unchecked and checked again', async () => {
    const { getOpenTasks } = await renderTasks();
    await pressControl('radio', 'Overdue · 1');
    await pressControl('checkbox', 'Bins');
    await pressControl('checkbox', 'Bins');

    await pressControl('checkbox', 'Bins');

    expect(getOpenTasks()).toMatchObject([{ assigneeId: ivy.id, dueAt: getEndOfDay(6) }]);
  });

  test('skips a missed task to its next date', async () => {
    const { getOpenTasks } = await renderTasks();

    await pressControl('button', 'Skip Bins');

    expect(getOpenTasks()).toMatchObject([{ id: bins.id, dueAt: getEndOfDay(6) }]);
  });

  test('undoes a skip', async () => {
    const { getOpenTasks } = await renderTasks();
    await pressControl('button', 'Skip Bins');

    await pressControl('button', 'Undo');

    expect(getOpenTasks()).toMatchObject([{ dueAt: bins.dueAt }]);
  });

  test('assigns an unassigned task', async () => {
    const { getOpenTasks } = await renderTasks({ tasks: [{ ...bins, assigneeId: null }] });
    await pressControl('button', 'Assign Bins');

    await pressControl('radio', 'Ivy');

    expect(getOpenTasks()).toMatchObject([{ assigneeId: ivy.id }]);
  });

  test('explains an empty filter', async () => {
    await renderTasks();

    await pressControl('radio', 'Done');

    expect(screen.getByText('Nothing done yet')).toBeOnTheScreen();
  });
});

describe('Task Editor', () => {
  test('starts a repeating task today and rotates it among the chosen members', async () => {
    const { getOpenTasks } = await renderTasks({});
    await pressControl('button', 'New task');
    await enterText('Title', 'Dishes');
    await pressControl('button', 'Repeat, Never');
    await pressControl('radio', 'Every day');
    await pressControl('switch', 'Take turns');
    await pressControl('checkbox', 'Ivy');

    await pressControl('button', 'Save');

    expect(getOpenTasks()).toMatchObject([
      { dueAt: getEndOfDay(0), repeat: 'daily', rotationIds: [USER_ID, ivy.id] },
    ]);
  });

  test('stores the typed text before it completes the task', async () => {
    const { engine } = await renderTasks();
    await pressControl('button', /^Bins,/);
    await enterText('Title', 'Recycling');

    await pressControl('button', 'Mark as done');

    expect(engine.getRecords('tasks').map(({ title }) => title)).toEqual([
      'Recycling',
      'Recycling',
    ]);
  });

  test('saves the typed text as a new task after another member deleted it', async () => {
    const { getOpenTasks, receiveSyncPage } = await renderTasks();
    await pressControl('button', /^Bins,/);
    await enterText('Note', 'Glass too');
    await receiveSyncPage({ removed: [{ recordType: 'tasks', id: bins.id }] });

    await pressControl('button', 'Save');

    expect(getOpenTasks()).toMatchObject([{ title: 'Bins', note: 'Glass too' }]);
  });

  test('offers no Delete to a member who is neither the creator nor the family owner', async () => {
    await renderTasks({
      family: buildFamily({ ownerId: tom.id }),
      tasks: [{ ...bins, creatorId: tom.id }],
    });

    await pressControl('button', /^Bins,/);

    expect(screen.getByRole('button', { name: 'Remind Tom' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete task' })).toBeNull();
  });

  test.each([
    ['the user', USER_ID],
    ['a child', ivy.id],
  ])('offers no reminder to %s', async (_name, assigneeId) => {
    await renderTasks({ tasks: [{ ...bins, assigneeId }] });

    await pressControl('button', /^Bins,/);

    expect(screen.getByRole('button', { name: 'Delete task' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Remind / })).toBeNull();
  });
});

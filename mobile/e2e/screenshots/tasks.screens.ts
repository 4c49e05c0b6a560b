import { createFamily, createRecord } from '../support/accounts';
import { LAUNCH_TIME } from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import {
  answerDialog,
  getVisibleText,
  openTab,
  pressButton,
  scrollToRow,
  swipeRow,
} from '../support/controls';
import { test } from '../support/fixtures';
import { createCrowdedFamily, LONGEST_TITLE, signInDemoOwner } from '../support/sampleFamilies';

test('tasks of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner());
  await openTab(page, 'Tasks');
  await page.getByRole('heading', { name: 'Mine' }).waitFor();
  await captureScreen(page, 'tasks-filled');

  await page.getByRole('radio', { name: 'Done' }).click();
  await captureScreen(page, 'tasks-done');

  await pressButton(page, 'New task');
  await captureScreen(page, 'tasks-editor-new');

  await page.getByRole('textbox', { name: 'Title' }).fill('Empty the dishwasher');
  await page.getByRole('radio', { name: 'Leo' }).click();
  await pressButton(page, 'Repeat, Never');
  await page.getByRole('radio', { name: 'Every day' }).click();
  await page.getByRole('switch', { name: 'Take turns' }).click();
  await page.getByRole('checkbox', { name: 'Ivy', exact: true }).click();
  await captureScreen(page, 'tasks-editor-rotation');
});

test('the first task, offline', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner);
  await openTab(page, 'Tasks');
  await getVisibleText(page, 'Nothing to do').waitFor();
  await captureScreen(page, 'tasks-empty');

  await page.context().setOffline(true);
  await pressButton(page, 'Add task');
  await pressButton(page, 'Save');
  await captureScreen(page, 'tasks-editor-error');

  await page.getByRole('textbox', { name: 'Title' }).fill('Order Rosa’s cake');
  await pressButton(page, 'Due tomorrow');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'pending').waitFor();
  await captureScreen(page, 'tasks-pending');

  await page.getByRole('radio', { name: 'Overdue' }).click();
  await captureScreen(page, 'tasks-empty-filter');
});

test('a swiped task', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'tasks', { title: 'Book the dentist', assigneeId: owner.id });
  const page = await openApp(owner);
  await openTab(page, 'Tasks');
  await swipeRow(page, 'Book the dentist');
  await getVisibleText(page, 'Delete').waitFor();
  await captureScreen(page, 'tasks-swiped');
});

test('tasks of a crowded family', async ({ openApp }) => {
  const { owner, member, memberIds } = await createCrowdedFamily();
  await createRecord(member, 'tasks', { title: 'Find a plumber for the upstairs bathroom' });
  await createRecord(member, 'tasks', { title: '宿題を終わらせる', assigneeId: memberIds[3] });
  await createRecord(owner, 'tasks', {
    title: LONGEST_TITLE,
    note: 'The form is in the blue folder.',
    assigneeId: member.id,
    dueAt: '2026-12-30T18:00:00+01:00',
    reminderAt: '2026-12-30T12:30:00+01:00',
    timeZone: 'Europe/Berlin',
    repeat: 'weekly',
    rotationIds: memberIds,
  });
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await openTab(page, 'Tasks');
  await page.getByRole('heading', { name: 'Unassigned' }).waitFor();
  await captureScreen(page, 'tasks-crowded');

  await pressButton(page, /^Assign /);
  await captureScreen(page, 'tasks-assign-sheet');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Parent-teacher/);
  await captureScreen(page, 'tasks-editor-crowded');

  await scrollToRow(page, 'Delete task');
  await captureScreen(page, 'tasks-editor-actions');

  await pressButton(page, 'Delete task');
  await captureScreen(page, 'tasks-delete-dialog');
  await answerDialog(page, 'Cancel');

  await pressButton(page, /^Remind Maximilian/);
  await getVisibleText(page, /^Reminder sent/).waitFor();
  await captureScreen(page, 'tasks-reminder-sent');
});

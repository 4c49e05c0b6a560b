import { callApi } from '../support/accounts';
import { createTimedEvent, LAUNCH_TIME, showView } from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createCrowdedFamily, LONGEST_TITLE, signInDemoOwner } from '../support/sampleFamilies';

test('a new event', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner());
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await pressButton(page, 'New event');
  await captureScreen(page, 'events-new');

  await titleField.fill('Pi');
  await captureScreen(page, 'events-suggestions');

  await titleField.fill('Parents’ evening');
  await page.getByRole('textbox', { name: 'Location' }).fill('Hillside Primary');
  await page.getByRole('checkbox', { name: 'Maya' }).click();
  await page.getByRole('checkbox', { name: 'Tom' }).click();
  await captureScreen(page, 'events-filled');

  await pressButton(page, /^Repeat, /);
  await captureScreen(page, 'events-repeat-sheet');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pressButton(page, 'Less often');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await captureScreen(page, 'events-repeat-custom');
  await pressButton(page, 'Done');

  await pressButton(page, /^Remind, /);
  await page.getByRole('checkbox', { name: '1 hour before' }).click();
  await captureScreen(page, 'events-reminder-sheet');
  await pressButton(page, 'Done');

  await pressButton(page, /^Belongs to/);
  await captureScreen(page, 'events-owner-sheet');
  await pressButton(page, 'Done');

  await page.getByRole('radio', { name: 'Personal' }).click();
  await page.getByLabel('End date').fill('2020-01-01');
  await titleField.fill('');
  await captureScreen(page, 'events-errors');

  await pressButton(page, 'Close');
  await captureScreen(page, 'events-discard-dialog');
});

test('an occurrence in a crowded family', async ({ openApp }) => {
  const { owner, member, memberIds } = await createCrowdedFamily();
  const series = await createTimedEvent(member, LONGEST_TITLE, '2027-01-13T16:30', {
    location: 'Sports hall of the Hillside International Primary School',
    participantIds: memberIds.slice(0, 5),
    repeat: 'weekly',
    repeatInterval: 2,
    repeatWeekdays: [1, 3, 5],
    repeatUntil: '2028-03-29',
    reminderOffsets: [0, 30, 120, 1440, 10080],
    note: 'Bring the signed consent form and both passports.',
  });
  await createTimedEvent(owner, 'Piano', '2027-01-13T16:00', {
    participantIds: memberIds.slice(2, 4),
  });
  await callApi(owner, 'PATCH', '/me', { pushEnabled: false });
  const page = await openApp(owner, { now: LAUNCH_TIME, locale: 'en-US' });
  await showView(page, 'Agenda');
  await pressButton(page, /^Piano, /);
  await pressButton(page, 'Delete event');
  await captureScreen(page, 'events-delete-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await page.getByRole('button', { name: LONGEST_TITLE }).first().click();
  await captureScreen(page, 'events-crowded');

  await pressButton(page, /^Remind,/);
  await captureScreen(page, 'events-reminder-cap');
  await pressButton(page, 'Done');

  await page.getByRole('switch', { name: 'All day' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'events-save-scope-sheet');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete event');
  await captureScreen(page, 'events-delete-scope-sheet');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'events-actions');

  await callApi(member, 'DELETE', `/events/${series.id}?updatedAt=${new Date().toISOString()}`);
  await getVisibleText(page, /was just deleted/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-removed');
});

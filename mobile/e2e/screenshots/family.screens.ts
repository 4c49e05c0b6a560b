import { addDays } from 'date-fns/addDays';

import { addChild, createFamily, createRecord, joinFamily } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { answerDialog, getVisibleText, openTab, pressButton, pressRow } from '../support/controls';
import { openFamilyRow } from '../support/familyPages';
import { test } from '../support/fixtures';
import { createCrowdedFamily, LONGEST_TITLE, signInDemoOwner } from '../support/sampleFamilies';

test('family tab and members', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner(), {
    standIns: { notificationPermission: 'granted' },
  });
  await openTab(page, 'Family');
  await captureScreen(page, 'family-tab');
  await pressButton(page, 'Get a new code');
  await captureScreen(page, 'family-dialog-new-code');
  await answerDialog(page, 'Cancel');

  await pressRow(page, 'Tom');
  await captureScreen(page, 'family-member');
  await pressRow(page, 'Remove from family');
  await captureScreen(page, 'family-dialog-remove');
  await answerDialog(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressRow(page, 'Add a child');
  await pressButton(page, 'Save');
  await captureScreen(page, 'family-child-invalid');
  await page.getByLabel('Child’s name').fill('Finn');
  await captureScreen(page, 'family-child');
});

test('a new family', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openTab(page, 'Family');
  await captureScreen(page, 'family-tab-new');
  await page.context().setOffline(true);
  await getVisibleText(page, /^Offline/)
    .first()
    .waitFor();
  await captureScreen(page, 'family-tab-offline');
  await pressRow(page, 'Maya (you)');
  await captureScreen(page, 'family-member-empty');
  await pressButton(page, 'Back');
  await pressRow(page, 'Manage family');
  await captureScreen(page, 'family-manage-alone');
  await pressRow(page, 'Rename family');
  await captureScreen(page, 'family-rename');
});

test('an expired invite code', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner, { now: addDays(new Date(), 8) });
  await openTab(page, 'Family');
  await captureScreen(page, 'family-tab-expired');
});

test('a full family, seen by a member', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await addChild(owner, 'Ivy', '#F0719B');
  const page = await openApp(await joinFamily(family));
  await openTab(page, 'Family');
  await captureScreen(page, 'family-tab-full');
  await pressRow(page, 'Manage family');
  await captureScreen(page, 'family-manage-member');
  await pressRow(page, 'Leave family');
  await captureScreen(page, 'family-dialog-leave');
});

test('a crowded family', async ({ openApp }) => {
  const { owner, member } = await createCrowdedFamily();
  const now = new Date().toISOString();
  for (let index = 0; index < 12; index++) {
    await createRecord(member, 'events', {
      title: LONGEST_TITLE,
      start: now,
      end: now,
      visibility: 'shared',
    });
    await createRecord(owner, 'tasks', { title: LONGEST_TITLE, assigneeId: member.id, dueAt: now });
  }
  const page = await openApp(owner, { standIns: { notificationPermission: 'granted' } });
  const memberName = 'Maximilian Alexander Featherstonehaugh';
  await openTab(page, 'Family');
  await captureScreen(page, 'family-tab-crowded');
  await openFamilyRow(page, memberName);
  await captureScreen(page, 'family-member-crowded');
  await pressButton(page, 'Back');

  await pressRow(page, 'Manage family');
  await captureScreen(page, 'family-manage-crowded');
  await pressRow(page, 'Leave family');
  await captureScreen(page, 'family-dialog-owner-leaves');
  await answerDialog(page, 'Choose new owner');
  await captureScreen(page, 'family-new-owner');
  await pressRow(page, memberName);
  await captureScreen(page, 'family-dialog-transfer');
  await answerDialog(page, 'Cancel');
  await pressRow(page, 'Delete family');
  await captureScreen(page, 'family-deletion');
});

test('a child’s profile', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner());
  await openFamilyRow(page, 'Leo');
  await pressButton(page, /^Edit/);
  await captureScreen(page, 'family-child-edit');
});

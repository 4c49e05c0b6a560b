import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fakeNotifications } from '../../../../dev/standIns/notifications';
import { createTestEngine } from '../../../../test/createTestEngine';
import { enterText, pressControl } from '../../../../test/interactions';
import { buildFamily, buildMember, createId, USER_ID } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { SettingsScreen } from '../../settings/SettingsScreen';
import { ChildEditorScreen } from '../ChildEditorScreen';
import { FamilyDeletionScreen } from '../FamilyDeletionScreen';
import { FamilyScreen } from '../FamilyScreen';
import { FamilySettingsScreen } from '../FamilySettingsScreen';
import { MemberDetailScreen } from '../MemberDetailScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const USER = buildMember({ id: USER_ID, displayName: 'Noor', colour: '#4F9DF5' });
const ADULT = buildMember({ displayName: 'Sam' });
const CHILD = buildMember({ displayName: 'Ivy', isChild: true });
const OWNED_BY_ADULT = { ownerId: ADULT.id };

/** Renders `screens` for an offline family of the user and another adult. */
async function renderScreens(screens, { family, members = [USER, ADULT], ...options } = {}) {
  const usage = { members: members.length, lists: 0, birthdays: 0 };
  const engine = await createTestEngine({ family: buildFamily({ usage, ...family }), members });
  return renderApp({ screens, engine, ...options });
}

describe('invite', () => {
  test('Copy puts the code on the clipboard', async () => {
    await renderScreens({ Tabs: FamilyScreen }, { family: { inviteCode: 'K7M4QX' } });

    await pressControl('button', 'Copy');

    expect(setStringAsync).toHaveBeenCalledWith('K7M4QX');
  });

  test('Invite shares the link', async () => {
    const sharing = { shareText: jest.fn(async () => {}) };
    await renderScreens({ Tabs: FamilyScreen }, { services: { sharing } });

    await pressControl('button', 'Invite');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(buildFamily().inviteUrl),
    );
  });

  test.each([
    ['the owner is offered a new one', {}, 'Get a new code'],
    ['a member is told whom to ask', OWNED_BY_ADULT, /Ask Sam for a new one/],
  ])('an expired code cannot be shared, and %s', async (_, family, expectedText) => {
    await renderScreens(
      { Tabs: FamilyScreen },
      { family: { ...family, inviteExpiresAt: '2020-01-01T00:00:00.000Z' } },
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
  });

  test('only the owner can replace the code', async () => {
    await renderScreens({ Tabs: FamilyScreen }, { family: OWNED_BY_ADULT });

    expect(screen.queryByRole('button', { name: 'Get a new code' })).toBeNull();
  });
});

describe('membership', () => {
  test.each([
    ['the owner viewing an adult', {}, ADULT, ['Make owner', 'Remove from family']],
    ['the owner viewing a child', {}, CHILD, ['Remove from family']],
    ['the owner viewing themselves', {}, USER, []],
    ['a member viewing the owner', OWNED_BY_ADULT, ADULT, []],
  ])('the actions of %s', async (_, family, member, expectedActions) => {
    await renderScreens(
      { MemberDetail: MemberDetailScreen },
      { family, members: [USER, ADULT, CHILD], params: { memberId: member.id } },
    );

    const actions = ['Make owner', 'Remove from family'].filter((name) =>
      screen.queryByRole('button', { name }),
    );
    expect(actions).toEqual(expectedActions);
  });

  test('the owner must transfer ownership before leaving', async () => {
    await renderScreens({ FamilySettings: FamilySettingsScreen });

    await pressControl('button', 'Leave family');

    expect(screen.getByText('Transfer ownership first')).toBeOnTheScreen();
  });

  test.each([
    ['', true],
    ['The O’Neil', true],
    ['The O’Neills', false],
    [" the o'neills ", false],
  ])('with "%s" typed, deleting "The O’Neills" is disabled: %s', async (typedName, disabled) => {
    await renderScreens(
      { FamilyDeletion: FamilyDeletionScreen },
      { family: { name: 'The O’Neills' } },
    );

    await enterText('Type “The O’Neills” to confirm', typedName);

    expect(screen.getByRole('button', { name: 'Delete everything', disabled })).toBeOnTheScreen();
  });
});

describe('adding a child', () => {
  test('marks a colour that is in use', async () => {
    await renderScreens({ ChildEditor: ChildEditorScreen });

    expect(screen.getByRole('radio', { name: 'Orange, used by Sam' })).not.toBeChecked();
  });

  test('selects an unused colour', async () => {
    await renderScreens({ ChildEditor: ChildEditorScreen });

    expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  test.each([
    ['a blank name', '  ', 'Enter a name.'],
    ['a name over the limit', 'a'.repeat(41), /at most 40 characters/],
    ['an unreachable server', 'Ivy', /Can’t reach Kinweek/],
  ])('with %s names the cause and keeps the text', async (_, name, expectedMessage) => {
    await renderScreens({ ChildEditor: ChildEditorScreen });
    await enterText('Child’s name', name);

    await pressControl('button', 'Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Child’s name')).toHaveProp('value', name);
  });
});

describe('settings', () => {
  test('a switch reverts if its change cannot be saved', async () => {
    await renderScreens({ Settings: SettingsScreen });

    await pressControl('switch', 'Notifications');

    expect(await screen.findByText(/Can’t reach Kinweek/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked(),
    );
  });

  test('the appearance is stored on the device', async () => {
    const { engine } = await renderScreens({ Settings: SettingsScreen });

    await pressControl('radio', 'Dark');

    expect(engine.deviceValues.get('appearance')).toBe('dark');
  });

  test('a row opens the exact-alarm settings where the platform has them', async () => {
    const notifications = { ...fakeNotifications, openExactAlarmSettings: jest.fn() };
    await renderScreens({ Settings: SettingsScreen }, { services: { notifications } });

    await pressControl('button', /On-time reminders/);

    expect(notifications.openExactAlarmSettings).toHaveBeenCalled();
  });

  test('a photo over the size limit is refused before the upload', async () => {
    const photoPicker = { pickPhoto: async () => ({ size: 6_000_000 }) };
    await renderScreens({ Settings: SettingsScreen }, { services: { photoPicker } });

    await pressControl('button', 'Add photo');

    expect(await screen.findByText(/Choose one under 5 MB/)).toBeOnTheScreen();
  });

  test('signing out warns about pending edits', async () => {
    const engine = await createTestEngine();
    await engine.saveEdits([
      { action: 'create', recordType: 'lists', id: createId(), fields: { name: 'DIY' } },
    ]);
    await renderApp({ screens: { Settings: SettingsScreen }, engine });

    await pressControl('button', 'Sign out');

    expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
  });

  test('the owner must transfer or delete the family before deleting the account', async () => {
    await renderScreens({ Settings: SettingsScreen });

    await pressControl('button', 'Delete my account');

    expect(screen.getByText(/Transfer ownership or delete the family first/)).toBeOnTheScreen();
  });
});

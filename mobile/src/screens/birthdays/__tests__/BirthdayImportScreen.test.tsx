import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeContacts } from '../../../../dev/standIns/contacts';
import {
  getStandInState,
  setStandInState,
  type StandInState,
} from '../../../../dev/standIns/standInState';
import { createTestEngine, type FamilyData } from '../../../../test/createTestEngine';
import { pressControl, resumeApp } from '../../../../test/interactions';
import { buildBirthday, buildFamily, buildGiftIdea } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import type { ContactsService } from '../../../services/contacts';
import { BirthdayImportScreen } from '../BirthdayImportScreen';

interface Options extends FamilyData {
  standIns?: Partial<StandInState>;
  contacts?: ContactsService;
}

const ALMOST_FULL_FAMILY = buildFamily({ usage: { members: 1, lists: 0, birthdays: 29 } });
const IMPORTED_BIRTHDAY = buildBirthday({
  name: 'Okafor Amara',
  month: 11,
  day: 4,
  source: 'contacts',
  sourceRef: 'c1',
});

async function renderImport({ standIns, contacts = fakeContacts, ...data }: Options = {}) {
  return renderApp({
    screens: { BirthdayImport: BirthdayImportScreen },
    params: { source: 'contacts' },
    engine: await createTestEngine(data),
    services: { contacts },
    standIns: { contactsPermission: 'granted', contactsSample: 'two', ...standIns },
  });
}

async function returnFromSettings(changes: Partial<StandInState>) {
  setStandInState(changes);
  await resumeApp();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('permission', () => {
  test('explains before it asks', async () => {
    await renderImport({ standIns: { contactsPermission: 'undetermined' } });

    expect(await screen.findByText('Find birthdays in your contacts')).toBeVisible();
    expect(getStandInState().contactsPermission).toBe('undetermined');
  });

  test('offers the settings after a refusal', async () => {
    const { services } = await renderImport({
      standIns: { contactsPermission: 'undetermined', permissionPromptAnswer: 'denied' },
    });
    await pressControl('button', 'Continue');

    await pressControl('button', 'Open settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  test('recovers when the user returns with access granted', async () => {
    await renderImport({ standIns: { contactsPermission: 'denied' } });
    await screen.findByText('Contacts access is off');

    await returnFromSettings({ contactsPermission: 'granted' });

    expect(await screen.findByText('2 of 2 selected')).toBeVisible();
  });

  test('says that access is limited', async () => {
    await renderImport({ standIns: { contactsPermission: 'limited' } });
    await screen.findByText('2 of 2 selected');

    expect(screen.getByText('Kinweek can see only the contacts you chose.')).toBeVisible();
  });

  test('adds newly permitted contacts on return, and keeps the choices', async () => {
    await renderImport({ standIns: { contactsPermission: 'limited' } });
    await pressControl('checkbox', /Amara/);

    await returnFromSettings({ contactsSample: 'typical' });

    expect(await screen.findByText('7 of 8 selected')).toBeVisible();
  });
});

describe('reading', () => {
  test('shows progress between pages', async () => {
    const readContactPage: ContactsService['readContactPage'] = async (offset, pageSize) =>
      offset === 0
        ? { ...(await fakeContacts.readContactPage(0, pageSize)), hasNextPage: true }
        : new Promise(() => {});

    await renderImport({ contacts: { ...fakeContacts, readContactPage } });

    expect(await screen.findByText('2 birthdays in 3 contacts')).toBeVisible();
  });

  test('says when no contact has a birthday', async () => {
    await renderImport({ standIns: { contactsSample: 'empty' } });

    expect(await screen.findByText('No birthdays found')).toBeVisible();
  });

  test('a failed read is an error, not an empty list', async () => {
    await renderImport({ standIns: { contactsSample: 'failure' } });

    expect(await screen.findByText('Couldn’t read your contacts')).toBeVisible();
    expect(screen.queryByText('No birthdays found')).toBeNull();
  });

  test('Retry reads again', async () => {
    await renderImport({ standIns: { contactsSample: 'failure' } });
    await screen.findByText('Couldn’t read your contacts');
    setStandInState({ contactsSample: 'two' });

    await pressControl('button', 'Retry');

    expect(await screen.findByText('2 of 2 selected')).toBeVisible();
  });
});

describe('selection', () => {
  test('imports only the selected contacts', async () => {
    const { engine } = await renderImport();
    await pressControl('checkbox', /Amara/);

    await pressControl('button', 'Import 1 birthday');

    expect(engine.getRecords('birthdays')).toMatchObject([{ name: 'Zoë Lindqvist', shared: true }]);
  });

  test('imports unshared birthdays if sharing is off', async () => {
    const { engine } = await renderImport();
    await pressControl('switch', 'Shared with family');

    await pressControl('button', 'Import 2 birthdays');

    expect(engine.getRecords('birthdays')).toMatchObject([{ shared: false }, { shared: false }]);
  });

  test('pre-unchecks an imported contact whose name order is swapped', async () => {
    await renderImport({ birthdays: [IMPORTED_BIRTHDAY] });

    expect(await screen.findByRole('checkbox', { name: /Amara.*Already added/ })).not.toBeChecked();
  });

  test('a second import leaves the first birthday and its gift ideas untouched', async () => {
    const giftIdeas = [buildGiftIdea({ birthdayId: IMPORTED_BIRTHDAY.id })];
    const { engine } = await renderImport({ birthdays: [IMPORTED_BIRTHDAY], giftIdeas });

    await pressControl('button', 'Import 1 birthday');

    expect(engine.getRecord('birthdays', IMPORTED_BIRTHDAY.id)).toEqual(IMPORTED_BIRTHDAY);
    expect(engine.getRecords('giftIdeas')).toEqual(giftIdeas);
  });

  test('"Select all" omits duplicates', async () => {
    await renderImport({ birthdays: [IMPORTED_BIRTHDAY] });
    await pressControl('button', 'Select none');

    await pressControl('button', 'Select all');

    expect(screen.getByText('1 of 2 selected')).toBeVisible();
  });

  test('"Select none" applies to the search results only', async () => {
    await renderImport();
    await fireEventAsync.changeText(await screen.findByLabelText('Search by name'), 'zoe');

    await pressControl('button', 'Select none');

    expect(screen.getByText('1 of 2 selected')).toBeVisible();
  });
});

describe('free plan', () => {
  test('says before the import that the selection passes the free limit', async () => {
    await renderImport({ family: ALMOST_FULL_FAMILY });

    expect(await screen.findByText(/the free plan has room for 1 more/)).toBeVisible();
  });

  test('opens Subscription instead of importing past the free limit', async () => {
    const { engine, navigation } = await renderImport({ family: ALMOST_FULL_FAMILY });

    await pressControl('button', 'Import 2 birthdays');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Subscription',
      params: { reachedLimit: 'birthdays', requestedCount: 2 },
    });
    expect(engine.getRecords('birthdays')).toEqual([]);
  });

  test('keeps the selection when Subscription closes without a purchase', async () => {
    const { navigation } = await renderImport({
      family: ALMOST_FULL_FAMILY,
      standIns: { contactsSample: 'typical' },
    });
    await pressControl('checkbox', /Amara/);
    await pressControl('button', 'Import 7 birthdays');

    await act(async () => navigation.goBack());

    expect(screen.getByRole('button', { name: 'Import 7 birthdays' })).toBeEnabled();
  });
});

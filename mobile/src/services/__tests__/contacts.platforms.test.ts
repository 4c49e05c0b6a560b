import * as Contacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { deviceContacts } from '../contacts';

jest.mock('expo-contacts/legacy', () => ({
  getContactsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

const getContactsAsync = Contacts.getContactsAsync as jest.Mock;
const getPermissionsAsync = Contacts.getPermissionsAsync as jest.Mock;

async function readContact(shapes: { ios: object; android: object }) {
  getContactsAsync.mockResolvedValue({
    data: [{ id: '7', ...Platform.select(shapes) }],
    hasNextPage: false,
  });
  const { contacts } = await deviceContacts.readContactPage(0, 100);
  return contacts[0];
}

function buildRawBirthday(value: string | null) {
  return { rawDates: [{ type: 'birthday', value }] };
}

test.each([
  {
    description: '15 January',
    ios: { birthday: { month: 0, day: 15, year: 1983, format: 'gregorian' } },
    android: { birthday: { month: 0, day: 15, year: 1983 }, ...buildRawBirthday('1983-01-15') },
    expected: { month: 1, day: 15, year: 1983 },
  },
  {
    description: '31 December',
    ios: { birthday: { month: 11, day: 31, year: 1970, format: 'gregorian' } },
    android: {
      birthday: { month: 11, day: 31, year: 1970 },
      ...buildRawBirthday('1970-12-31T00:00:00.000Z'),
    },
    expected: { month: 12, day: 31, year: 1970 },
  },
  {
    description: '29 February with no year',
    ios: { birthday: { month: 1, day: 29 } },
    android: { birthday: { month: 2, day: 1 }, ...buildRawBirthday('--02-29') },
    expected: { month: 2, day: 29, year: null },
  },
  {
    description: 'a date from a vCard without separators',
    ios: { birthday: { month: 10, day: 4, year: 1988 } },
    android: buildRawBirthday('19881104'),
    expected: { month: 11, day: 4, year: 1988 },
  },
  {
    description: 'no birthday from an anniversary',
    ios: { dates: [{ month: 5, day: 20, year: 2009, label: 'anniversary' }] },
    android: { rawDates: [{ type: 'anniversary', value: '2009-06-20' }] },
    expected: null,
  },
  {
    description: 'no birthday from free text',
    ios: {},
    android: buildRawBirthday('in spring'),
    expected: null,
  },
  {
    description: 'no birthday from a null value',
    ios: {},
    android: buildRawBirthday(null),
    expected: null,
  },
])('reads $description', async ({ ios, android, expected }) => {
  expect((await readContact({ ios, android }))?.birthDate).toEqual(expected);
});

test('an unnamed contact has an empty name', async () => {
  expect((await readContact({ ios: {}, android: { name: 'null null' } }))?.name).toBe('');
});

test('requests only the names and birthdays of one page', async () => {
  getContactsAsync.mockResolvedValue({ data: [], hasNextPage: true });

  await deviceContacts.readContactPage(2000, 1000);

  expect(getContactsAsync).toHaveBeenLastCalledWith({
    fields: ['name', 'birthday'],
    pageOffset: 2000,
    pageSize: 1000,
  });
});

test.each([
  [{ status: 'undetermined' }, 'undetermined'],
  [{ status: 'denied', accessPrivileges: 'none' }, 'denied'],
  [{ status: 'granted', accessPrivileges: 'all' }, 'granted'],
  [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
])('reads the permission %j as %j', async (response, expected) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceContacts.getPermission()).toBe(expected);
});

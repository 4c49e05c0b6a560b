import * as Contacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { BirthDate } from '../lib/birthdays/birthDate';
import type { PermissionService, PermissionStatus } from './permission';

export interface DeviceContact {
  /** Unique on this device only. */
  id: string;
  /** Empty if the contact has no name. */
  name: string;
  /** As the device stores it: the date can be invalid, and the year can be a placeholder. */
  birthDate: BirthDate | null;
}

export interface ContactPage {
  contacts: DeviceContact[];
  hasNextPage: boolean;
}

export interface ContactsService extends PermissionService {
  readContactPage(offset: number, pageSize: number): Promise<ContactPage>;
}

/** Android adds `rawDates`, which the library's types omit. */
type NativeContact = Contacts.ExistingContact & {
  rawDates?: { type: string; value: string | null }[];
};

// "1990-01-15", "19900115" or "--01-15", optionally followed by a time.
const ANDROID_DATE_PATTERN = /^(?:(\d{4})-?|--)(\d{1,2})-?(\d{1,2})(?!\d)/;
// The Android module interpolates the null first and last name of an unnamed contact.
const ANDROID_EMPTY_NAME = 'null null';

/** Parses the stored string, because the module's lenient parser turns "--02-29" into 1 March. */
function readAndroidBirthDate({ rawDates }: NativeContact): BirthDate | null {
  const storedText = rawDates?.find(({ type }) => type === 'birthday')?.value;
  const match = storedText?.match(ANDROID_DATE_PATTERN);
  if (!match) {
    return null;
  }
  const [, year, month, day] = match;
  return { month: Number(month), day: Number(day), year: year ? Number(year) : null };
}

function readIosBirthDate({ birthday }: NativeContact): BirthDate | null {
  if (!birthday) {
    return null;
  }
  return { month: birthday.month + 1, day: birthday.day, year: birthday.year ?? null };
}

function convertContact(contact: NativeContact): DeviceContact {
  const fullName = contact.name === ANDROID_EMPTY_NAME ? '' : contact.name;
  return {
    id: contact.id,
    name: fullName || contact.nickname || contact.company || '',
    birthDate:
      Platform.OS === 'android' ? readAndroidBirthDate(contact) : readIosBirthDate(contact),
  };
}

function convertPermission(response: Contacts.ContactsPermissionResponse): PermissionStatus {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

// Uses the legacy API, in which one malformed date on Android does not reject the whole page.
export const deviceContacts: ContactsService = {
  getPermission: async () => convertPermission(await Contacts.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Contacts.requestPermissionsAsync()),

  async readContactPage(offset, pageSize) {
    const { data, hasNextPage } = await Contacts.getContactsAsync({
      fields: ['name', 'birthday'],
      pageOffset: offset,
      pageSize,
    });
    return { contacts: data.map(convertContact), hasNextPage };
  },
};

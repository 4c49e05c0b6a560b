import type { ContactsService, DeviceContact } from '../../src/services/contacts';
import { createFakePermission, getStandInState } from './standInState';

const TWO_BIRTHDAY_CONTACTS: DeviceContact[] = [
  { id: 'c1', name: 'Amara Okafor', birthDate: { month: 11, day: 4, year: 1988 } },
  { id: 'c2', name: 'Zoë Lindqvist', birthDate: { month: 3, day: 21, year: null } },
  { id: 'c3', name: 'Dental surgery', birthDate: null },
];

const TYPICAL_CONTACTS: DeviceContact[] = [
  ...TWO_BIRTHDAY_CONTACTS,
  { id: 'c4', name: 'Callum Reid', birthDate: { month: 2, day: 29, year: 2016 } },
  { id: 'c5', name: 'Élodie Marchand', birthDate: { month: 12, day: 31, year: 1970 } },
  { id: 'c6', name: 'Farid Haddad', birthDate: { month: 6, day: 8, year: 1604 } },
  { id: 'c7', name: 'Great-aunt Winifred', birthDate: { month: 9, day: 17, year: 1941 } },
  { id: 'c8', name: 'Jonas Weber', birthDate: { month: 1, day: 15, year: 1983 } },
  { id: 'c9', name: 'Mei Tanaka', birthDate: { month: 5, day: 2, year: 2015 } },
  { id: 'c10', name: 'Oskar Nowak', birthDate: { month: 4, day: 31, year: 1990 } },
  { id: 'c11', name: 'School office', birthDate: null },
];

const LARGE_CONTACT_COUNT = 5000;
const LARGE_SAMPLE_NAMES = [
  'Alexandria Konstantinopoulou-Featherstonehaugh of the parents’ council',
  'Bo Li',
  'Søren Østergaard',
  'Наталья Соколова',
  '佐藤 さくら',
  'ليلى منصور',
];

/** Every fifth contact has a birthday. */
function buildLargeSample(): DeviceContact[] {
  return Array.from({ length: LARGE_CONTACT_COUNT }, (_, index) => ({
    id: `large-${index}`,
    name: `${LARGE_SAMPLE_NAMES[index % LARGE_SAMPLE_NAMES.length]} ${index + 1}`,
    birthDate:
      index % 5 === 0
        ? { month: (index % 12) + 1, day: (index % 28) + 1, year: 1950 + (index % 70) }
        : null,
  }));
}

function getSampleContacts(): DeviceContact[] {
  switch (getStandInState().contactsSample) {
    case 'typical':
      return TYPICAL_CONTACTS;
    case 'two':
      return TWO_BIRTHDAY_CONTACTS;
    case 'large':
      return buildLargeSample();
    case 'empty':
      return [];
    case 'failure':
      throw new Error('The contacts stand-in failed because contactsSample is "failure"');
  }
}

/** Overrides the latency of each page after the first, to keep the progress state visible. */
export const PAGE_LATENCY_STORAGE_KEY = 'dev.contactPageLatencyMs';
const DEFAULT_PAGE_LATENCY_MS = 250;

function getPageLatencyMs(): number {
  return Number(
    globalThis.localStorage?.getItem(PAGE_LATENCY_STORAGE_KEY) ?? DEFAULT_PAGE_LATENCY_MS,
  );
}

export const fakeContacts: ContactsService = {
  ...createFakePermission('contactsPermission'),

  async readContactPage(offset, pageSize) {
    const contacts = getSampleContacts();
    const hasNextPage = offset + pageSize < contacts.length;
    if (offset > 0) {
      await new Promise((resolve) => setTimeout(resolve, getPageLatencyMs()));
    }
    return { contacts: contacts.slice(offset, offset + pageSize), hasNextPage };
  },
};

import { buildBirthday } from '../../../../test/records';
import {
  filterImportCandidates,
  listImportCandidates,
  planBirthdayImport,
} from '../importCandidates';

const CONTACT = { sourceRef: '17', name: 'Zoë Berg', month: 3, day: 21, year: 1988 };

test.each([
  ['the same name and date', { name: 'Zoë Berg', sourceRef: null }, 'birthday'],
  ['other case, accents and spacing', { name: ' zoe  BERG', sourceRef: null }, 'birthday'],
  ['no space in the name', { name: 'ZoeBerg', sourceRef: null }, 'birthday'],
  ['no year', { year: null, sourceRef: null }, 'birthday'],
  ['the name order swapped and the same sourceRef', { name: 'Berg Zoë' }, 'birthday'],
  ['a corrected date and the same sourceRef', { day: 12 }, 'birthday'],
  ['another date', { day: 22, sourceRef: null }, null],
  ['another name', { name: 'Ida Berg', sourceRef: '18' }, null],
  ['only a sourceRef from another phone in common', { name: 'Omar', month: 8 }, null],
])('compares a contact to a birthday with %s', (_description, fields, expected) => {
  const [candidate] = listImportCandidates([CONTACT], [buildBirthday({ ...CONTACT, ...fields })]);

  expect(candidate?.duplicateOf).toBe(expected);
});

test('of two contacts for one person, the one without a year is the duplicate', () => {
  const candidates = listImportCandidates(
    [{ ...CONTACT, sourceRef: '3', year: null }, CONTACT],
    [],
  );

  expect(candidates).toMatchObject([
    { year: 1988, duplicateOf: null },
    { year: null, duplicateOf: 'candidate' },
  ]);
});

test('shortens a name that exceeds the length limit', () => {
  const [candidate] = listImportCandidates([{ ...CONTACT, name: '美'.repeat(81) }], []);

  expect(candidate?.name).toBe(`${'美'.repeat(79)}…`);
});

test.each([
  ['', ['Ida Berg', 'Zoë Berg']],
  [' ZOE', ['Zoë Berg']],
  ['berg id', ['Ida Berg']],
])('the query %j matches %j', (query, expected) => {
  const candidates = listImportCandidates(
    [CONTACT, { ...CONTACT, sourceRef: '3', name: 'Ida Berg' }],
    [],
  );

  expect(filterImportCandidates(candidates, query).map(({ name }) => name)).toEqual(expected);
});

test("an import sends only a contact's name, date and id", () => {
  const edits = planBirthdayImport(
    listImportCandidates([CONTACT], []),
    { source: 'contacts', shared: false },
    () => 'id',
  );

  expect(edits).toEqual([
    {
      action: 'create',
      recordType: 'birthdays',
      id: 'id',
      fields: {
        ...CONTACT,
        source: 'contacts',
        shared: false,
        remindDaysBefore: 3,
        linkedUserId: null,
      },
    },
  ]);
});

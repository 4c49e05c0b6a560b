import type { DeviceContact } from '../../../services/contacts';
import { readContactBirthdays } from '../readContactBirthdays';

const now = new Date(2027, 0, 13);

function createService(birthDates: DeviceContact['birthDate'][]) {
  const contacts = birthDates.map((birthDate, index) => ({
    id: String(index),
    name: `Contact ${index}`,
    birthDate,
  }));
  return {
    readContactPage: jest.fn(async (offset: number, pageSize: number) => ({
      contacts: contacts.slice(offset, offset + pageSize),
      hasNextPage: offset + pageSize < contacts.length,
    })),
  };
}

test.each([
  [1604, null],
  [1900, null],
  [0, null],
  [2101, null],
  [null, null],
  [1970, 1970],
])('reads the stored year %j as %j', async (year, expected) => {
  const [birthday] = await readContactBirthdays(createService([{ month: 6, day: 8, year }]), {
    now,
  });

  expect(birthday?.year).toBe(expected);
});

test('lists 2 of 3 contacts if one has an invalid date', async () => {
  const service = createService([
    { month: 1, day: 15, year: 1983 },
    { month: 4, day: 31, year: 1990 },
    { month: 2, day: 29, year: null },
  ]);

  const birthdays = await readContactBirthdays(service, { now });

  expect(birthdays.map(({ name }) => name)).toEqual(['Contact 0', 'Contact 2']);
});

test('reports progress after each page of 5,000 contacts', async () => {
  const onProgress = jest.fn();

  await readContactBirthdays(createService(Array(5000).fill(null)), { now, onProgress });

  expect(onProgress.mock.calls.map(([{ contactCount }]) => contactCount)).toEqual([
    1000, 2000, 3000, 4000, 5000,
  ]);
});

test('reads no further page after an abort', async () => {
  const service = createService(Array(5000).fill(null));
  const controller = new AbortController();

  await readContactBirthdays(service, {
    now,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(service.readContactPage).toHaveBeenCalledTimes(1);
});

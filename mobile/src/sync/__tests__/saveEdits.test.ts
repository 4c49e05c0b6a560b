import { createTestDevice, runPendingWork } from '../../../test/createTestDevice';
import { failRequest } from '../../../test/createTestEngine';
import { buildBirthday, buildEvent, buildListItem, FAMILY_ID } from '../../../test/records';
import { buildDelete, buildItemCreate, buildUpdate } from './edits';

const NOW = '2027-01-11T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

async function sendEdits(device, edits) {
  await device.engine.saveEdits(edits);
  await runPendingWork();
  return device.getWrites();
}

test('a write carries the token and the family id', async () => {
  const device = await createTestDevice();

  const [{ headers }] = await sendEdits(device, [buildItemCreate('Rice')]);

  expect(headers.get('Authorization')).toBe('Bearer token');
  expect(headers.get('X-Family-Id')).toBe(FAMILY_ID);
});

test.each([
  [
    'only the changed fields',
    'listItems',
    buildListItem(),
    { name: 'Milk', bought: true },
    { bought: true },
  ],
  [
    'the whole date of a birthday',
    'birthdays',
    buildBirthday(),
    { day: 15 },
    { month: 3, day: 15, year: null },
  ],
  [
    'repeatUntil alone',
    'events',
    buildEvent(),
    { repeatUntil: '2027-07-01' },
    { repeatUntil: '2027-07-01' },
  ],
  [
    'the times and the rule of an event together',
    'events',
    buildEvent(),
    { repeat: 'daily' },
    {
      allDay: false,
      start: '2027-01-11T08:00:00.000Z',
      end: '2027-01-11T09:00:00.000Z',
      timeZone: 'UTC',
      repeat: 'daily',
      repeatInterval: 1,
      repeatWeekdays: [],
    },
  ],
])('an update sends %s', async (_, recordType, record, fields, expected) => {
  const device = await createTestDevice({ [recordType]: [record] });

  const [{ body }] = await sendEdits(device, [buildUpdate(recordType, record, fields)]);

  expect(body).toEqual({ ...expected, updatedAt: NOW });
});

test('an update that changes nothing is not sent', async () => {
  const event = buildEvent({ reminderOffsets: [10] });
  const device = await createTestDevice({ events: [event] });

  const writes = await sendEdits(device, [buildUpdate('events', event, { reminderOffsets: [10] })]);

  expect(writes).toEqual([]);
});

test('a tick and an untick that overlap are both sent', async () => {
  const item = buildListItem();
  const device = await createTestDevice({ listItems: [item] });

  void device.engine.saveEdits([buildUpdate('listItems', item, { bought: true })]);
  const writes = await sendEdits(device, [buildUpdate('listItems', item, { bought: false })]);

  expect(writes.map(({ body }) => body.bought)).toEqual([true, false]);
});

test('an update of a record that no longer exists is reported', async () => {
  const device = await createTestDevice();

  await sendEdits(device, [buildUpdate('events', buildEvent(), { title: 'Vet' })]);

  expect(device.engine.getNotices()).toMatchObject([
    { kind: 'refusal', recordName: 'Vet', reason: 'It has been deleted or is no longer shared.' },
  ]);
});

describe('updatedAt', () => {
  const SERVER_TIME = '2027-01-11T15:00:00.000Z';

  test('is later than the edited version, also when the clock is behind it', async () => {
    const item = buildListItem({ updatedAt: NOW });
    const device = await createTestDevice({ listItems: [item] });
    jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
    device.queuePage({ serverTimestamp: NOW });

    const [{ query }] = await sendEdits(device, [buildDelete('listItems', item)]);

    expect(query.updatedAt).toBe('2027-01-11T12:00:00.001Z');
  });

  test('follows the server’s clock, also after an offline restart', async () => {
    const device = await createTestDevice();
    device.queuePage({ serverTimestamp: SERVER_TIME });
    await device.engine.synchronize();
    device.responder = failRequest;
    await device.restartApp();

    await device.engine.saveEdits([buildItemCreate('Rice')]);

    expect(device.engine.getRecords('listItems')).toMatchObject([{ updatedAt: SERVER_TIME }]);
  });

  test('of a restore is later than that of its delete', async () => {
    const item = buildListItem();
    const device = await createTestDevice({ listItems: [item] });
    const restore = { action: 'restore', recordType: 'listItems', id: item.id, record: item };

    const writes = await sendEdits(device, [buildDelete('listItems', item), restore]);

    expect(writes.map(({ query }) => query.updatedAt)).toEqual([NOW, '2027-01-11T12:00:00.001Z']);
  });

  test('from a clock that was moved ahead is capped once, and not again for a retry', async () => {
    const device = await createTestDevice();
    jest.setSystemTime(new Date('2027-01-11T18:00:00Z'));
    device.queuePage({ serverTimestamp: NOW });
    device.respondToNextWrite(failRequest);
    await sendEdits(device, [buildItemCreate('Rice')]);
    await device.restartApp();
    device.queuePage({ serverTimestamp: SERVER_TIME });

    await device.engine.synchronize();

    expect(device.getWrites().map(({ body }) => body.updatedAt)).toEqual([NOW, NOW]);
  });
});

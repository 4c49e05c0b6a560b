import {
  buildErrorResponse,
  createTestDevice,
  runPendingWork,
} from '../../../test/createTestDevice';
import { buildListItem, buildMember, createId, USER_ID } from '../../../test/records';
import { describeNotice } from '../notices';
import { buildUpdate, getItemNames } from './edits';

const sam = buildMember();
const item = buildListItem({ name: 'Milk' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') }));

async function createDeviceThatRenamedItem() {
  const device = await createTestDevice({ listItems: [item] });
  device.queuePage({ listItems: [{ ...item, name: 'Oat milk' }] });
  await device.engine.saveEdits([buildUpdate('listItems', item, { name: 'Oat milk' })]);
  await runPendingWork();
  return device;
}

async function receiveChange(device, fields) {
  const updatedAt = '2027-01-11T12:00:30.000Z';
  device.queuePage({
    listItems: [{ ...item, name: 'Soy milk', updatedBy: sam.id, updatedAt, ...fields }],
  });
  await device.engine.synchronize();
}

test('a write that gets a 409 is replaced by the winning record and names its author', async () => {
  const device = await createTestDevice({ listItems: [item] });
  const record = { ...item, name: 'Soy milk', updatedBy: sam.id };
  device.respondToNextWrite(() => buildErrorResponse(409, { code: 'edit_conflict', record }));
  device.queuePage({ listItems: [record] });

  await device.engine.saveEdits([buildUpdate('listItems', item, { name: 'Oat milk' })]);
  await runPendingWork();

  expect(getItemNames(device)).toEqual(['Soy milk']);
  expect(device.engine.getNotices()).toMatchObject([
    { kind: 'conflict', id: item.id, changedBy: sam.id },
  ]);
});

test.each([
  ['overwrites the field within a minute', {}, 1],
  ['overwrites the field after more than a minute', { updatedAt: '2027-01-11T12:01:01.000Z' }, 0],
  ['changes another field', { name: 'Oat milk', bought: true }, 0],
  ['comes from the same user', { updatedBy: USER_ID }, 0],
  ['concerns another record', { id: createId() }, 0],
])('after an accepted write, a change that %s', async (_, fields, expectedNoticeCount) => {
  const device = await createDeviceThatRenamedItem();

  await receiveChange(device, fields);

  expect(device.engine.getNotices()).toHaveLength(expectedNoticeCount);
});

test('a concurrent edit that arrives after a restart is reported', async () => {
  const device = await createDeviceThatRenamedItem();
  await device.restartApp();

  await receiveChange(device, {});

  expect(device.engine.getNotices()).toMatchObject([{ kind: 'conflict', changedBy: sam.id }]);
});

test('an overwrite is reported once', async () => {
  const device = await createDeviceThatRenamedItem();
  await receiveChange(device, {});

  await receiveChange(device, { bought: true });

  expect(device.engine.getNotices()).toHaveLength(1);
});

test('a value that this device replaced itself is not reported as overwritten', async () => {
  const device = await createDeviceThatRenamedItem();
  await device.engine.saveEdits([buildUpdate('listItems', item, { name: 'Soy milk' })]);

  await receiveChange(device, { bought: true });

  expect(device.engine.getNotices()).toEqual([]);
});

test.each([
  [sam.id, 'Changed by Sam: Milk'],
  [createId(), 'Changed by a former member: Milk'],
  [USER_ID, 'Changed on another device: Milk'],
])('a conflict with %s reads "%s"', (changedBy, expected) => {
  const notice = { kind: 'conflict', recordName: 'Milk', changedBy };

  expect(describeNotice(notice, [sam], USER_ID)).toBe(expected);
});

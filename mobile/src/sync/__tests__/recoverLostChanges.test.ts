import {
  buildErrorResponse,
  createTestDevice,
  runPendingWork,
} from '../../../test/createTestDevice';
import { buildJsonResponse, failRequest } from '../../../test/createTestEngine';
import { buildList, buildListItem, buildUser, createId } from '../../../test/records';
import { buildUpdate, getItemNames } from './edits';

const BACKUP_CURSOR = '2025-12-31T00:00:00.000000Z';
const OTHER_ID = createId();

beforeEach(() => jest.useFakeTimers());

async function syncWithRestoredServer(device, backupData = {}) {
  // A restore ends every session.
  device.responder = () => buildErrorResponse(401, { code: 'unauthorized' });
  await device.engine.synchronize();
  device.responder = undefined;
  device.respondToNextWrite(() => buildJsonResponse({ token: 'new-token', user: buildUser() }));
  device.requests.length = 0;
  device.queuePage({ cursor: BACKUP_CURSOR });
  device.queuePage(backupData);
  await device.engine.signIn('noor@example.com', '004217');
  device.requests = device.requests.filter(({ route }) => route !== 'POST /auth/verify');
}

test('the restored data replaces the cache', async () => {
  const device = await createTestDevice({ listItems: [buildListItem({ updatedBy: OTHER_ID })] });

  await syncWithRestoredServer(device, { listItems: [buildListItem({ name: 'Jam' })] });

  expect(device.requests[1].query).toEqual({});
  expect(getItemNames(device)).toEqual(['Jam']);
});

test('the user’s lost record is sent again with its own updatedAt', async () => {
  const item = buildListItem();
  const device = await createTestDevice({ listItems: [item] });

  await syncWithRestoredServer(device);

  const body = { name: item.name, updatedAt: item.updatedAt };
  expect(device.getWrites()).toMatchObject([
    { route: 'POST /list-items', body },
    { route: `PATCH /list-items/${item.id}`, body },
  ]);
});

test.each([
  ['that is in the backup', { serverUpdatedAt: '2025-12-30T00:00:00.000Z' }],
  ['of another member', { updatedBy: OTHER_ID }],
])('a record %s is not sent', async (_, overrides) => {
  const device = await createTestDevice({ listItems: [buildListItem(overrides)] });

  await syncWithRestoredServer(device);

  expect(device.getWrites()).toEqual([]);
});

test('another member’s lost list is sent before the user’s item in it', async () => {
  const list = buildList({ createdBy: OTHER_ID, updatedBy: OTHER_ID });
  const device = await createTestDevice({
    lists: [list],
    listItems: [buildListItem({ listId: list.id })],
  });

  await syncWithRestoredServer(device);

  expect(device.getWrites()[0]).toMatchObject({ route: 'POST /lists', body: { id: list.id } });
});

test('a queued edit is sent after the lost record that it changes', async () => {
  const item = buildListItem();
  const device = await createTestDevice({ listItems: [item] });
  device.respondToNextWrite(failRequest);
  await device.engine.saveEdits([buildUpdate('listItems', item, { bought: true })]);
  await runPendingWork();

  await syncWithRestoredServer(device);

  expect(device.getWrites().map(({ body }) => body.bought)).toEqual([false, false, true]);
});

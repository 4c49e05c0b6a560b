import { createTestDevice, runPendingWork } from '../../../test/createTestDevice';
import { buildFirstSyncPage, failRequest } from '../../../test/createTestEngine';
import { buildEvent, buildListItem, createId } from '../../../test/records';
import { StorageError } from '../../api/errors';
import { sortIdsByBucket } from '../recordCache';
import { buildItemCreate, buildUpdate, getItemNames } from './edits';
import storageSample from './storageSampleV1.json';

const [eggs, jam] = ['Eggs', 'Jam'].map((name) => buildListItem({ name }));

beforeEach(() => jest.useFakeTimers());

/** Makes writes fail after `remainingKeyCount` more keys. */
function fillStorage(device, remainingKeyCount = 0) {
  return jest.spyOn(device.storage, 'multiSet').mockImplementation(async (entries) => {
    for (const [key, text] of entries) {
      if (remainingKeyCount === 0) throw new Error('database or disk is full');
      remainingKeyCount -= 1;
      device.storedEntries.set(key, text);
    }
  });
}

function corruptEntry(device, content, corruptText = '{"trunc') {
  const [key] = [...device.storedEntries].find(([, text]) => text.includes(content));
  device.storedEntries.set(key, corruptText);
}

describe('when storage is full', () => {
  test('a save fails as a whole, also after a restart', async () => {
    const device = await createTestDevice();
    fillStorage(device, 1);

    const save = device.engine.saveEdits([buildItemCreate('Rice'), buildItemCreate('Beans')]);

    await expect(save).rejects.toThrow(StorageError);
    await device.restartApp();
    expect(getItemNames(device)).toEqual([]);
  });

  test('edits that are already queued are delivered', async () => {
    const device = await createTestDevice();
    device.respondToNextWrite(failRequest);
    await device.engine.saveEdits([buildItemCreate('Rice'), buildItemCreate('Beans')]);
    await runPendingWork();
    fillStorage(device);

    await device.engine.synchronize();

    expect(device.getWrites().map(({ body }) => body.name)).toEqual(['Rice', 'Rice', 'Beans']);
  });

  test('changes still arrive', async () => {
    const device = await createTestDevice();
    fillStorage(device);
    device.queuePage({ listItems: [eggs] });

    await device.engine.synchronize();

    expect(getItemNames(device)).toEqual(['Eggs']);
  });

  test('the stored cursor does not pass a record that was not stored', async () => {
    const device = await createTestDevice();
    const storedCursor = device.engine.getCursor();
    jest
      .spyOn(device.storage, 'multiSet')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    device.queuePage({ listItems: [eggs] });
    await device.engine.synchronize();

    await device.restartApp();

    expect(device.engine.getCursor()).toBe(storedCursor);
  });

  test('the next sync after space is freed stores what is missing', async () => {
    const device = await createTestDevice();
    const failingWrite = fillStorage(device, 1);
    device.queuePage({ listItems: [eggs, jam] });
    await device.engine.synchronize();
    failingWrite.mockRestore();

    await device.engine.synchronize();

    await device.restartApp();
    expect(getItemNames(device)).toEqual(['Eggs', 'Jam']);
  });
});

describe.each(['{"trunc', 'null', '[7]'])('with the corrupt text %s', (corruptText) => {
  test.each([
    ['a bucket', 'Eggs'],
    ['the cursor', '"cursor"'],
  ])('in %s, a full sync replaces the cache', async (_, content) => {
    const device = await createTestDevice({ listItems: [eggs, jam] });
    corruptEntry(device, content, corruptText);
    await device.restartApp();
    device.queuePage(buildFirstSyncPage({ listItems: [eggs] }));

    await device.engine.synchronize();

    await device.restartApp();
    expect(device.requests[0].query).toEqual({});
    expect(getItemNames(device)).toEqual(['Eggs']);
  });

  test.each([
    ['a bucket', 'Eggs'],
    ['the cursor', '"cursor"'],
    ['the session', '"authId"'],
    ['another queue entry', 'Beans'],
  ])('in %s, a queued edit is kept', async (_, content) => {
    const device = await createTestDevice({ listItems: [eggs] });
    device.respondToNextWrite(failRequest);
    await device.engine.saveEdits([buildItemCreate('Beans'), buildItemCreate('Rice')]);
    await runPendingWork();
    corruptEntry(device, content, corruptText);

    await device.restartApp();

    expect(getItemNames(device)).toContain('Rice');
  });

  test('in the log of recent writes, syncing continues', async () => {
    const device = await createTestDevice({ listItems: [eggs] });
    await device.engine.saveEdits([buildUpdate('listItems', eggs, { bought: true })]);
    await runPendingWork();
    corruptEntry(device, '"acceptedAt"', corruptText);
    await device.restartApp();

    await device.engine.synchronize();

    expect(device.engine.getSyncStatus().isOnline).toBe(true);
  });
});

test('a corrupt queue entry is reported', async () => {
  const device = await createTestDevice();
  device.responder = failRequest;
  await device.engine.saveEdits([buildItemCreate('Rice')]);
  corruptEntry(device, 'Rice');

  await device.restartApp();

  expect(device.engine.getNotices()).toEqual([{ kind: 'corruptQueue', entryCount: 1 }]);
});

test('a bucket that the platform cannot read leaves the other records available', async () => {
  const device = await createTestDevice({ listItems: [eggs, jam] });
  const { multiGet } = device.storage;
  jest.spyOn(device.storage, 'multiGet').mockImplementation(async (keys) => {
    const entries = await multiGet(keys);
    if (entries.some(([, text]) => text.includes('Eggs'))) throw new Error('Row too big');
    return entries;
  });

  await device.restartApp();

  expect(getItemNames(device)).toEqual(['Jam']);
});

describe('storage writes', () => {
  async function recordTickWrites(recordCount) {
    const listItems = Array.from({ length: recordCount / 10 }, () =>
      buildListItem({ listId: eggs.listId }),
    );
    const events = Array.from({ length: recordCount }, () => buildEvent());
    const device = await createTestDevice({ events, listItems });
    const multiSet = jest.spyOn(device.storage, 'multiSet');
    device.queuePage({ listItems: [{ ...listItems[0], bought: true }] });

    await device.engine.saveEdits([buildUpdate('listItems', listItems[0], { bought: true })]);
    await runPendingWork();

    return multiSet.mock.calls.flatMap(([entries]) => entries);
  }

  // The queue entry twice, the log of recent writes, one bucket and the cursor.
  test.each([500, 5000])('of a tick are 5 small keys among %i records', async (recordCount) => {
    const entries = await recordTickWrites(recordCount);

    expect(entries).toHaveLength(5);
    expect(entries.map(([, text]) => text).join('').length).toBeLessThan(6000);
  });

  test('of 100 out of 2,560 imported events are 3 buckets and the cursor', async () => {
    const ids = sortIdsByBucket(Array.from({ length: 2560 }, createId));
    const device = await createTestDevice();
    const multiSet = jest.spyOn(device.storage, 'multiSet');
    device.queuePage({ events: ids.slice(0, 100).map((id) => buildEvent({ id })) });

    await device.engine.synchronize();

    expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(4);
  });

  test.each([
    ['an empty sync', (device) => device.engine.synchronize()],
    ['a launch', (device) => device.restartApp().then(() => device.engine.synchronize())],
  ])('of %s are none', async (_, runAction) => {
    const device = await createTestDevice({ listItems: [eggs] });
    const multiSet = jest.spyOn(device.storage, 'multiSet');
    const multiRemove = jest.spyOn(device.storage, 'multiRemove');

    await runAction(device);

    expect(multiSet).not.toHaveBeenCalled();
    expect(multiRemove).not.toHaveBeenCalled();
  });
});

// Later releases must open this file unchanged.
describe('the stored sample of format version 1', () => {
  async function openSample() {
    const device = await createTestDevice();
    device.storedEntries.clear();
    for (const [key, value] of Object.entries(storageSample)) {
      device.storedEntries.set(key, JSON.stringify(value));
    }
    await device.restartApp();
    return device;
  }

  test('opens signed in and loaded', async () => {
    const { engine } = await openSample();

    expect(engine.getSession()).toMatchObject({ user: { displayName: 'Noor' }, hasFamily: true });
    expect(engine.getSyncStatus().loadState).toBe('loaded');
  });

  test.each([
    ['events', { title: 'Dentist' }],
    ['tasks', { status: 'done' }],
    ['lists', { name: 'Groceries' }],
    ['listItems', { name: 'Rice', bought: true }],
    ['birthdays', { name: 'Grandma' }],
    ['giftIdeas', { text: 'Scarf' }],
    ['calendarFeeds', { name: 'School' }],
  ])('shows its %s', async (recordType, expected) => {
    const { engine } = await openSample();

    expect(engine.getRecords(recordType)).toMatchObject([expected]);
  });

  test('sends its unsent edits in order', async () => {
    const device = await openSample();

    await device.engine.synchronize();

    expect(device.getWrites().map(({ route }) => route.replace(/[\da-f-]{36}/, '{id}'))).toEqual([
      'POST /list-items',
      'PATCH /list-items/{id}',
      'DELETE /list-items/{id}',
      'DELETE /gift-ideas/{id}',
      'POST /gift-ideas/{id}/restore',
    ]);
  });
});

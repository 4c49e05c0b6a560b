import {
  buildErrorResponse,
  createTestDevice,
  hangRequest,
  isWrite,
  runPendingWork,
} from '../../../test/createTestDevice';
import { buildJsonResponse, failRequest } from '../../../test/createTestEngine';
import { buildEvent, buildListItem, buildSyncPage, buildTask } from '../../../test/records';
import { planTaskToggle } from '../../lib/tasks/planTaskActions';
import { buildCreate, buildDelete, buildItemCreate, buildUpdate, getItemNames } from './edits';

beforeEach(() => jest.useFakeTimers());

const refuseWrite = () => buildErrorResponse(403, { code: 'limit_reached' });

test('an edit whose request hangs is still pending after a restart', async () => {
  const device = await createTestDevice();
  device.responder = hangRequest;
  const edit = buildItemCreate('Rice');
  await device.engine.saveEdits([edit]);
  await runPendingWork();

  await device.restartApp();

  expect(getItemNames(device)).toEqual(['Rice']);
  expect(device.engine.hasUnsentEdit('listItems', edit.id)).toBe(true);
});

test('an interrupted request is repeated unchanged, so that the server applies it once', async () => {
  const device = await createTestDevice();
  device.respondToNextWrite(hangRequest);
  await device.engine.saveEdits([buildItemCreate('Rice')]);
  await runPendingWork();
  await device.restartApp();

  await device.engine.synchronize();

  const [interruptedBody, ...laterBodies] = device.getWrites().map(({ body }) => body);
  expect(laterBodies).toEqual([interruptedBody]);
  expect(device.engine.getSyncStatus().pendingCount).toBe(0);
});

test('edits are sent in order after 3 offline restarts, 10 days and a lost response', async () => {
  const device = await createTestDevice();
  device.responder = failRequest;
  await device.engine.saveEdits([buildItemCreate('Rice'), buildItemCreate('Beans')]);
  for (let restartCount = 0; restartCount < 3; restartCount += 1) {
    await device.engine.synchronize();
    await device.restartApp();
  }
  jest.advanceTimersByTime(10 * 86_400_000);
  device.requests.length = 0;
  device.responder = undefined;
  device.respondToNextWrite(failRequest);

  device.engine.start();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(device.getWrites().map(({ body }) => body.name)).toEqual(['Rice', 'Rice', 'Beans']);
});

test('a queue of 120 edits keeps its order across a restart', async () => {
  const names = Array.from({ length: 120 }, (_, index) => `Item ${index}`);
  const device = await createTestDevice();
  device.respondToNextWrite(hangRequest);
  await device.engine.saveEdits(names.map((name) => buildItemCreate(name)));
  await runPendingWork();
  await device.restartApp();

  await device.engine.synchronize();

  expect(
    device
      .getWrites()
      .slice(1)
      .map(({ body }) => body.name),
  ).toEqual(names);
});

test('buying 2 of 3 items and clearing them offline leaves 1 item and sends both deletes', async () => {
  const [eggs, jam, rice] = ['Eggs', 'Jam', 'Rice'].map((name) => buildListItem({ name }));
  const device = await createTestDevice({ listItems: [eggs, jam, rice] });
  device.responder = failRequest;
  await device.engine.saveEdits(
    [eggs, jam].map((item) => buildUpdate('listItems', item, { bought: true })),
  );
  await device.engine.saveEdits([eggs, jam].map((item) => buildDelete('listItems', item)));
  await runPendingWork();
  device.responder = undefined;
  device.queuePage({ removed: [eggs, jam].map(({ id }) => ({ recordType: 'listItems', id })) });

  await device.engine.synchronize();

  expect(getItemNames(device)).toEqual(['Rice']);
  expect(device.getWrites().slice(-2)).toMatchObject([
    { route: `DELETE /list-items/${eggs.id}` },
    { route: `DELETE /list-items/${jam.id}` },
  ]);
});

test('the response of a sync that started before a tick never reverts it', async () => {
  const eggs = buildListItem({ name: 'Eggs' });
  const device = await createTestDevice({ listItems: [eggs] });
  let deliverResponse;
  device.responder = () => new Promise((resolve) => (deliverResponse = resolve));
  void device.engine.synchronize();
  await runPendingWork();
  device.responder = undefined;
  device.queuePage({ listItems: [{ ...eggs, bought: true }] });
  await device.engine.saveEdits([buildUpdate('listItems', eggs, { bought: true })]);
  const observedValues = new Set();
  device.engine.subscribe(() =>
    observedValues.add(device.engine.getRecord('listItems', eggs.id).bought),
  );

  deliverResponse(buildJsonResponse(buildSyncPage({ cursor: 'cursor-0', listItems: [eggs] })));
  await runPendingWork();

  expect(observedValues).toEqual(new Set([true]));
});

test('an accepted edit stays visible and is not sent again when the app restarts before a sync', async () => {
  const device = await createTestDevice();
  device.responder = (request) => (isWrite(request) ? undefined : failRequest());
  await device.engine.saveEdits([buildItemCreate('Rice')]);
  await runPendingWork();
  await device.restartApp();

  await device.engine.synchronize();

  expect(getItemNames(device)).toEqual(['Rice']);
  expect(device.getWrites()).toHaveLength(1);
});

describe.each([
  ['create', () => buildItemCreate('Rice')],
  ['delete', (item) => buildDelete('listItems', item)],
])('a queued %s and the edits after it stay unsent', (_, buildEdit) => {
  test.each([
    ['a network error', failRequest],
    ['a 429', () => buildErrorResponse(429, { code: 'rate_limited' })],
    ['a 500', () => buildErrorResponse(500, { code: 'internal_error' })],
    ['a captive portal’s page', () => new Response('<h1>Hotel Wi-Fi</h1>')],
    ['a captive portal’s JSON', () => buildJsonResponse({ login: true })],
    ['a captive portal’s 401', () => new Response('Log in', { status: 401 })],
    [
      'a proxy’s 403 in JSON',
      () => buildJsonResponse({ code: 'BLOCKED', message: 'Blocked' }, 403),
    ],
    ['an empty 200', () => new Response('')],
  ])('after %s', async (_, responder) => {
    const item = buildListItem();
    const device = await createTestDevice({ listItems: [item] });
    device.respondToNextWrite(responder);

    await device.engine.saveEdits([buildEdit(item), buildItemCreate('Beans')]);
    await runPendingWork();

    expect(device.getWrites()).toHaveLength(1);
    expect(device.engine.getSyncStatus().pendingCount).toBe(2);
  });
});

describe('a refusal', () => {
  test('drops the edit and reports the reason with the record’s name', async () => {
    const device = await createTestDevice();
    device.respondToNextWrite(refuseWrite);

    await device.engine.saveEdits([buildCreate('lists', { name: 'Party' })]);
    await runPendingWork();

    expect(device.engine.getRecords('lists')).toEqual([]);
    expect(device.engine.getNotices()).toMatchObject([
      { recordName: 'Party', reason: 'Your family has reached the limit of its plan.' },
    ]);
  });

  test('of a create drops its edits and children, but no other edit', async () => {
    const device = await createTestDevice();
    device.respondToNextWrite(refuseWrite);
    const listCreate = buildCreate('lists', { name: 'Party' });
    const itemCreate = buildItemCreate('Balloons', listCreate.id);

    await device.engine.saveEdits([
      listCreate,
      buildUpdate('lists', listCreate, { icon: 'balloon' }),
      itemCreate,
      buildUpdate('listItems', itemCreate, { bought: true }),
      buildItemCreate('Rice'),
    ]);
    await runPendingWork();

    expect(device.getWrites().map(({ body }) => body.name)).toEqual(['Party', 'Rice']);
  });

  test('of a create drops its paired series edit', async () => {
    const series = buildEvent({ repeat: 'weekly' });
    const device = await createTestDevice({ events: [series] });
    device.respondToNextWrite(refuseWrite);
    const create = buildCreate('events', { title: 'Piano', seriesId: series.id });

    await device.engine.saveEdits([
      create,
      buildUpdate('events', series, { excludedDates: ['2027-01-18'] }, { dependsOnId: create.id }),
    ]);
    await runPendingWork();

    expect(device.getWrites()).toHaveLength(1);
    expect(device.engine.getRecords('events')).toEqual([series]);
  });

  test('to complete a deleted task drops its successor', async () => {
    const task = buildTask({ repeat: 'weekly', dueAt: '2027-01-11T17:00:00.000Z' });
    const device = await createTestDevice({ tasks: [task] });
    device.respondToNextWrite(() => buildErrorResponse(409, { code: 'record_deleted' }));

    await device.engine.saveEdits(planTaskToggle(task, new Date()));
    await runPendingWork();

    expect(device.getWrites()).toMatchObject([{ route: `PATCH /tasks/${task.id}` }]);
  });

  test('that happens in the background is still reported after a restart', async () => {
    const device = await createTestDevice();
    device.respondToNextWrite(refuseWrite);
    await device.engine.saveEdits([buildCreate('lists', { name: 'Party' })]);
    await runPendingWork();

    await device.restartApp();

    expect(device.engine.getNotices()).toMatchObject([{ recordName: 'Party' }]);
  });
});

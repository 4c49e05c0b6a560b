import {
  buildErrorResponse,
  createTestDevice,
  hangRequest,
  isWrite,
  runPendingWork,
} from '../../../test/createTestDevice';
import { failRequest } from '../../../test/createTestEngine';
import { buildListItem } from '../../../test/records';
import { buildItemCreate, getItemNames } from './edits';

beforeEach(() => jest.useFakeTimers());

async function startDevice() {
  const device = await createTestDevice();
  const stopEngine = device.engine.start();
  await runPendingWork();
  device.requests.length = 0;
  return { device, stopEngine };
}

test('it polls every 5 seconds with the last cursor', async () => {
  const { device } = await startDevice();
  device.queuePage({ cursor: 'next' });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(device.requests).toMatchObject([{ route: 'GET /sync' }, { query: { since: 'next' } }]);
});

test('stopping ends the polling and closes the socket', async () => {
  const { device, stopEngine } = await startDevice();

  stopEngine();

  expect(jest.getTimerCount()).toBe(0);
  expect(device.sockets[0].close).toHaveBeenCalled();
});

test('requests during a sync share one trailing sync', async () => {
  const device = await createTestDevice();
  device.responder = hangRequest;
  void device.engine.synchronize();
  await runPendingWork();
  device.responder = undefined;

  [1, 2, 3].forEach(() => device.engine.synchronize());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(device.requests).toHaveLength(2);
});

test('a sync follows pages until the last', async () => {
  const device = await createTestDevice();
  device.queuePage({ hasMore: true, listItems: [buildListItem({ name: 'Eggs' })] });
  device.queuePage({ listItems: [buildListItem({ name: 'Jam' })] });

  await device.engine.synchronize();

  expect(getItemNames(device)).toEqual(['Eggs', 'Jam']);
});

describe('the online state', () => {
  test('is offline when the device reports a connection but every request times out', async () => {
    const { device } = await startDevice();
    device.responder = hangRequest;
    await device.engine.saveEdits([buildItemCreate('Rice')]);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.engine.getSyncStatus()).toEqual({
      isOnline: false,
      pendingCount: 1,
      loadState: 'loaded',
    });
  });

  test('is offline as soon as the device loses its connection', async () => {
    const { device } = await startDevice();

    device.reportConnection(false);

    expect(device.engine.getSyncStatus().isOnline).toBe(false);
  });

  test('returns with the connection, which sends the queue at once', async () => {
    const { device } = await startDevice();
    device.responder = failRequest;
    await device.engine.saveEdits([buildItemCreate('Rice')]);
    await jest.advanceTimersByTimeAsync(200_000);
    device.responder = undefined;

    device.reportConnection(true);
    await runPendingWork();

    expect(device.engine.getSyncStatus()).toMatchObject({ isOnline: true, pendingCount: 0 });
  });

  test('returns with the first poll that the server answers, which sends the queue', async () => {
    const { device } = await startDevice();
    device.responder = () => buildErrorResponse(503, { code: 'service_unavailable' });
    await device.engine.saveEdits([buildItemCreate('Rice')]);
    await jest.advanceTimersByTimeAsync(200_000);
    device.responder = undefined;

    await jest.advanceTimersByTimeAsync(5_000);

    expect(device.engine.getSyncStatus()).toMatchObject({ isOnline: true, pendingCount: 0 });
  });
});

describe('a failing write', () => {
  test('is retried with a growing delay of at most a minute', async () => {
    const { device } = await startDevice();
    const startTime = Date.now();
    const attemptSeconds = [];
    device.responder = (request) => {
      if (!isWrite(request)) return undefined;
      attemptSeconds.push((Date.now() - startTime) / 1000);
      return buildErrorResponse(500, { code: 'internal_error' });
    };
    await device.engine.saveEdits([buildItemCreate('Rice')]);

    await jest.advanceTimersByTimeAsync(200_000);

    expect(attemptSeconds).toEqual([0, 5, 10, 15, 25, 45, 80, 140, 200]);
  });

  test('waits for Retry-After', async () => {
    const { device } = await startDevice();
    device.respondToNextWrite(() =>
      buildErrorResponse(429, { code: 'rate_limited' }, { 'Retry-After': '30' }),
    );
    await device.engine.saveEdits([buildItemCreate('Rice')]);

    await jest.advanceTimersByTimeAsync(29_000);

    expect(device.getWrites()).toHaveLength(1);
  });

  test('does not keep other members’ changes from arriving', async () => {
    const { device } = await startDevice();
    device.respondToNextWrite(() => buildErrorResponse(500, { code: 'internal_error' }));
    device.queuePage({ listItems: [buildListItem({ name: 'Jam' })] });

    await device.engine.saveEdits([buildItemCreate('Rice')]);
    await runPendingWork();

    expect(getItemNames(device)).toEqual(['Jam', 'Rice']);
  });
});

describe('the live connection', () => {
  test('sends the token in its first message', async () => {
    const { device } = await startDevice();
    const [socket] = device.sockets;

    socket.emitEvent('open');

    expect(socket.url).toBe('wss://api.kinweek.test/live');
    expect(socket.send).toHaveBeenCalledWith('{"token":"token"}');
  });

  test('starts a sync when it announces a new cursor', async () => {
    const { device } = await startDevice();
    device.queuePage({ listItems: [buildListItem({ name: 'Jam' })] });

    device.sockets[0].emitEvent('message', '{"cursor":"next"}');
    await runPendingWork();

    expect(getItemNames(device)).toEqual(['Jam']);
  });

  test('starts no sync for the cursor that the device already has', async () => {
    const { device } = await startDevice();

    device.sockets[0].emitEvent('message', JSON.stringify({ cursor: device.engine.getCursor() }));
    await runPendingWork();

    expect(device.requests).toEqual([]);
  });

  test('reopens with the next poll after it closes', async () => {
    const { device } = await startDevice();
    device.sockets[0].emitEvent('close');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(device.sockets).toHaveLength(2);
  });

  test('closes on sign-out', async () => {
    const { device } = await startDevice();

    await device.engine.signOut();

    expect(device.sockets[0].close).toHaveBeenCalled();
  });
});

import {
  buildErrorResponse,
  createTestDevice,
  runPendingWork,
} from '../../../test/createTestDevice';
import { failRequest } from '../../../test/createTestEngine';
import { buildEvent } from '../../../test/records';
import { buildItemCreate } from './edits';

beforeEach(() => jest.useFakeTimers());

function buildEvents(count, fields = {}) {
  return Array.from({ length: count }, () => {
    const { id, title, start, end } = buildEvent();
    return { id, title, start, end, ...fields };
  });
}

function getBatchSizes(device) {
  return device.getWrites().map(({ body }) => body.events?.length);
}

test('it sends batches of 100 and reports progress after each', async () => {
  const device = await createTestDevice();
  const onProgress = jest.fn();

  await device.engine.importEvents(buildEvents(250), onProgress);

  expect(getBatchSizes(device)).toEqual([100, 100, 50]);
  expect(onProgress.mock.calls).toEqual([[100], [200], [250]]);
});

test('it keeps each request below the server’s limit of 256 KB', async () => {
  const device = await createTestDevice();

  await device.engine.importEvents(buildEvents(100, { note: '予'.repeat(1000) }));

  const byteCounts = device.getWrites().map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
  expect(byteCounts).toHaveLength(2);
  expect(Math.max(...byteCounts)).toBeLessThan(256_000);
});

test('another edit waits for one batch at most', async () => {
  const device = await createTestDevice();

  await Promise.all([
    device.engine.importEvents(buildEvents(200)),
    device.engine.saveEdits([buildItemCreate('Rice')]),
  ]);

  expect(device.getWrites().map(({ route }) => route)).toEqual([
    'POST /events/batch',
    'POST /list-items',
    'POST /events/batch',
  ]);
});

test('it continues when the connection returns', async () => {
  const device = await createTestDevice();
  device.respondToNextWrite(failRequest);
  const result = device.engine.importEvents(buildEvents(150));
  await runPendingWork();

  await device.engine.synchronize();
  await result;
  await runPendingWork();

  expect(getBatchSizes(device)).toEqual([100, 100, 50]);
});

test('a single batch is imported offline', async () => {
  const device = await createTestDevice();
  device.responder = failRequest;

  await device.engine.importEvents(buildEvents(3));

  expect(device.engine.getRecords('events')).toHaveLength(3);
});

test('it stops at a refused batch', async () => {
  const device = await createTestDevice();
  device.respondToNextWrite(() => buildErrorResponse(403, { code: 'limit_reached' }));

  const result = device.engine.importEvents(buildEvents(200));

  await expect(result).rejects.toMatchObject({ code: 'limit_reached' });
  expect(getBatchSizes(device)).toEqual([100]);
});

test('it queues no further batch after its signal aborts', async () => {
  const device = await createTestDevice();
  const controller = new AbortController();

  await device.engine.importEvents(buildEvents(200), () => controller.abort(), controller.signal);

  expect(getBatchSizes(device)).toEqual([100]);
});

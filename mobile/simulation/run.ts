// Drives the app's sync engine on 4 devices against the real server, under faults. See docs/sync.md.
import assert from 'node:assert/strict';
import { inspect, parseArgs } from 'node:util';

import { fetchLatestCode } from '../dev/devMail';
import { checkConvergence } from './checkConvergence';
import { classifyEdits } from './classifyEdits';
import { createDevice, type Device } from './device';
import { type Counts, incrementCount } from './history';
import { readNotices, runRandomOperation } from './operations';
import { createRandom, type Random } from './random';
import { createServerProcess, type ServerProcess } from './serverProcess';

// The owner has two devices. The family stays on the free tier, so that its caps refuse edits.
const DEVICE_USERS = ['maya', 'maya', 'tom', 'noor'];
// A later edit can hide a wrong result, so the result is checked after every round.
const ROUND_OPERATION_COUNT = 100;
const SERVER_KILL_INTERVAL = 1000;

const operationCounts: Counts = {};
const faultCounts: Counts = {};

async function setUpFamily(apiUrl: string, devices: Device[]): Promise<void> {
  let inviteCode: string | undefined;
  for (const device of devices) {
    await device.launchApp();
    const engine = device.getEngine();
    const email = `${device.userName}@simulation.example.com`;
    await engine.requestCode(email);
    await engine.signIn(email, String(await fetchLatestCode(apiUrl, email)));

    const profile = { displayName: device.userName, colour: '#4F9DF5' };
    if (!inviteCode) await engine.createFamily({ name: 'Home', ...profile });
    else if (!engine.getFamily()) await engine.joinFamily({ code: inviteCode, ...profile });
    inviteCode = engine.getFamily()?.inviteCode;
  }
}

/** Runs `operationCount` operations. With `killedServer`, that server is down for the middle third. */
async function runRound(
  devices: Device[],
  random: Random,
  operationCount: number,
  killedServer?: ServerProcess,
): Promise<void> {
  for (const device of devices) device.network.hasFaults = true;
  for (let index = 0; index < operationCount; index += 1) {
    await runRandomOperation(random.pickItem(devices), random, operationCounts);
    if (index === Math.floor(operationCount / 3)) await killedServer?.kill();
    if (index === Math.floor((operationCount * 2) / 3)) await killedServer?.start();
  }
  if (killedServer) incrementCount(faultCounts, 'killedServer');
}

async function finishSyncing(devices: Device[]): Promise<void> {
  for (const device of devices) {
    device.network.hasFaults = false;
    device.setConnected(true);
    await device.getEngine().synchronize();
    await device.network.deliverDuplicates();
  }
  for (const device of devices) {
    await device.getEngine().synchronize();
    readNotices(device);
  }
}

async function checkResult(
  devices: Device[],
): Promise<{ editCounts: Counts; recordCount: number }> {
  const serverViews = await Promise.all(devices.map(checkConvergence));
  const records = new Map(serverViews.flatMap((serverView) => [...serverView]));
  const histories = devices.map(({ history }) => history);
  const editCounts: Counts = { applied: 0, superseded: 0, reported: 0, lost: 0 };

  for (const { edit, outcome } of classifyEdits(histories, records)) {
    incrementCount(editCounts, outcome);
    if (outcome !== 'lost') continue;
    const writes = histories.map((history) =>
      [...history.writes.values()].filter(({ id }) => id === edit.id),
    );
    console.error(
      inspect({ lostEdit: edit, record: records.get(edit.id), writes }, { depth: null }),
    );
  }
  assert.equal(
    editCounts.lost,
    0,
    `${editCounts.lost} edits were neither applied, superseded nor reported`,
  );
  assert.equal(
    faultCounts.serverError,
    undefined,
    `${faultCounts.serverError} responses had a 5xx status`,
  );
  return { editCounts, recordCount: records.size };
}

async function runSimulation(): Promise<void> {
  const { operations, seed, database } = parseArgs({
    options: {
      operations: { type: 'string', default: '300' },
      seed: { type: 'string', default: '1' },
      database: { type: 'string', default: 'kinweek_simulation' },
    },
  }).values;
  assert.match(
    operations,
    /^[1-9]\d*$/,
    `--operations must be a positive integer, received ${operations}`,
  );

  const server = await createServerProcess(database);
  const { apiUrl } = server;
  const devices = DEVICE_USERS.map((userName, index) =>
    createDevice({ userName, apiUrl, faultCounts, random: createRandom(`${seed}/${index}`) }),
  );
  try {
    await server.start();
    await setUpFamily(apiUrl, devices);
    const random = createRandom(seed);
    let result;
    for (let index = 0; index < Number(operations); index += ROUND_OPERATION_COUNT) {
      const operationCount = Math.min(ROUND_OPERATION_COUNT, Number(operations) - index);
      await runRound(
        devices,
        random,
        operationCount,
        index % SERVER_KILL_INTERVAL === 0 ? server : undefined,
      );
      await finishSyncing(devices);
      result = await checkResult(devices);
    }
    console.log({ operationCounts, faultCounts, ...result });
    console.log(`${devices.length} devices converged after ${operations} operations, seed ${seed}`);
  } finally {
    devices.forEach((device) => device.killApp());
    await server.kill();
  }
}

void runSimulation();

import { millisecondsInHour } from 'date-fns/constants';
import { setImmediate } from 'node:timers/promises';

import type { Device } from './device';
import { generateEdits, generateEventFields } from './generateEdits';
import { type Counts, incrementCount } from './history';
import type { Random } from './random';

const MAX_CLOCK_ERROR_HOURS = 12;
const IMPORTED_EVENT_COUNT = 3;

interface Operation {
  name: string;
  weight: number;
  run(device: Device, random: Random): Promise<void> | void;
}

export function readNotices(device: Device): void {
  device.history.notices.push(...device.getEngine().takeNotices());
}

const OPERATIONS: Operation[] = [
  {
    name: 'edit',
    weight: 77,
    async run(device, random) {
      const edits = generateEdits(random, device.getEngine());
      await device.getEngine().saveEdits(edits);
      device.history.savedEdits.push(...edits);
    },
  },
  {
    name: 'import',
    weight: 1,
    async run(device, random) {
      const edits = Array.from({ length: IMPORTED_EVENT_COUNT }, () => ({
        action: 'create' as const,
        recordType: 'events' as const,
        id: random.createId(),
        fields: generateEventFields(random),
      }));
      await device.getEngine().importEvents(edits.map(({ id, fields }) => ({ id, ...fields })));
      device.history.savedEdits.push(...edits);
    },
  },
  { name: 'disconnect', weight: 2, run: (device) => device.setConnected(false) },
  { name: 'reconnect', weight: 5, run: (device) => device.setConnected(true) },
  {
    name: 'restartApp',
    weight: 4,
    async run(device) {
      device.killApp();
      await device.launchApp();
    },
  },
  {
    name: 'changeClock',
    weight: 5,
    run(device, random) {
      const hours = random.getInteger(2 * MAX_CLOCK_ERROR_HOURS + 1) - MAX_CLOCK_ERROR_HOURS;
      device.setClockError(hours * millisecondsInHour);
    },
  },
  { name: 'deliverDuplicates', weight: 3, run: (device) => device.network.deliverDuplicates() },
  { name: 'readNotices', weight: 3, run: readNotices },
];

const WEIGHTED_OPERATIONS = OPERATIONS.flatMap((operation) =>
  Array<Operation>(operation.weight).fill(operation),
);

/** Runs one random operation on `device`. Most are followed by the next while requests are in flight. */
export async function runRandomOperation(
  device: Device,
  random: Random,
  counts: Counts,
): Promise<void> {
  const operation = random.pickItem(WEIGHTED_OPERATIONS);
  incrementCount(counts, operation.name);
  await operation.run(device, random);
  await (random.getBoolean(0.3) ? device.getEngine().synchronize() : setImmediate());
}

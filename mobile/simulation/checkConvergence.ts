import assert from 'node:assert/strict';

import { unwrapResponse } from '../src/api/unwrapResponse';
import { type AnyRecord, RECORD_TYPES } from '../src/sync/recordTypes';
import type { Device } from './device';

function indexById(records: readonly AnyRecord[]): Map<string, AnyRecord> {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Asserts that `device` shows exactly what the server exports for its user, both now and after an
 * offline restart. Returns those records by id.
 */
export async function checkConvergence(device: Device): Promise<Map<string, AnyRecord>> {
  const serverView = await unwrapResponse(device.getEngine().api.GET('/me/export'));
  const expected = indexById(RECORD_TYPES.flatMap<AnyRecord>((type) => serverView[type]));

  function checkDeviceView(): void {
    const engine = device.getEngine();
    assert.equal(engine.getSyncStatus().pendingCount, 0);
    assert.deepEqual(indexById(RECORD_TYPES.flatMap((type) => engine.getRecords(type))), expected);
  }

  checkDeviceView();
  device.setConnected(false);
  device.killApp();
  await device.launchApp();
  checkDeviceView();
  device.setConnected(true);
  return expected;
}

import type { Family } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import type { SyncEngine } from './createSyncEngine';

/** Has the server verify `receipt`, and returns the family with its resulting plan. */
export async function verifyReceipt(engine: SyncEngine, receipt: string): Promise<Family> {
  const family = await unwrapResponse(engine.api.POST('/billing/purchases', { body: { receipt } }));
  await engine.synchronize();
  return family;
}

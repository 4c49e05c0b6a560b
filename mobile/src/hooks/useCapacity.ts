import {
  isPremiumStatus,
  isWithinFreeLimit,
  type Capacity,
  type LimitName,
} from '../lib/subscription/capacity';
import type { SyncEngine } from '../sync/createSyncEngine';
import { useEngineValue } from './useEngineValue';
import { useFamily } from './useFamily';

/** Returns the server's count, which includes other members' private records, plus queued edits. */
function getUsedCount(engine: SyncEngine, limitName: LimitName): number {
  const serverCount = engine.getFamily()?.usage[limitName] ?? 0;
  if (limitName === 'members') return serverCount;
  return serverCount + engine.getRecords(limitName).length - engine.getSyncedRecordCount(limitName);
}

export function hasCapacity(engine: SyncEngine, limitName: LimitName, addedCount = 1): boolean {
  const freeLimit = engine.getFamily()?.freeLimits[limitName] ?? 0;
  return (
    isPremiumStatus(engine.getSubscriptionStatus()) ||
    isWithinFreeLimit({ usedCount: getUsedCount(engine, limitName), freeLimit }, addedCount)
  );
}

export function useCapacity(limitName: LimitName): Capacity {
  const usedCount = useEngineValue((engine) => getUsedCount(engine, limitName));
  return { usedCount, freeLimit: useFamily().freeLimits[limitName] };
}

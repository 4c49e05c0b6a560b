import {
  isPremiumStatus,
  isWithinFreeLimit,
  type Capacity,
  type LimitName,
} from '../lib/subscription/capacity';
import type { SyncEngine } from '../sync/createSyncEngine';
import { useEngineValue } from './useEngineValue';

/** `usedCount` is the server's count, which includes others' private records, plus queued edits. */
export function getCapacity(engine: SyncEngine, limitName: LimitName): Capacity {
  const family = engine.getFamily();
  if (!family) return { usedCount: 0, freeLimit: 0 };
  const queuedCount =
    limitName === 'members'
      ? 0
      : engine.getRecords(limitName).length - engine.getSyncedRecordCount(limitName);
  return {
    usedCount: family.usage[limitName] + queuedCount,
    freeLimit: family.freeLimits[limitName],
  };
}

export function hasCapacity(engine: SyncEngine, limitName: LimitName, addedCount = 1): boolean {
  return (
    isPremiumStatus(engine.getSubscriptionStatus()) ||
    isWithinFreeLimit(getCapacity(engine, limitName), addedCount)
  );
}

export function useCapacity(limitName: LimitName): Capacity & { isFull: boolean } {
  return {
    usedCount: useEngineValue((engine) => getCapacity(engine, limitName).usedCount),
    freeLimit: useEngineValue((engine) => getCapacity(engine, limitName).freeLimit),
    isFull: useEngineValue((engine) => !hasCapacity(engine, limitName)),
  };
}

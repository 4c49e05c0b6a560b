import type { SyncStatus } from '../sync/createSyncEngine';
import { useEngineValue } from './useEngineValue';

export function useSyncStatus(): SyncStatus {
  return useEngineValue((engine) => engine.getSyncStatus());
}

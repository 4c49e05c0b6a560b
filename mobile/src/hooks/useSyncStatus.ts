import type { SyncStatus } from '../sync/createSyncEngine';
import { useEngineValue } from './useEngineValue';

export function useSyncStatus(): SyncStatus {
  return useEngineValue((engine) => engine.getSyncStatus());
}

export function useIsOnline(): boolean {
  return useEngineValue((engine) => engine.getSyncStatus().isOnline);
}

export function useLoadState(): SyncStatus['loadState'] {
  return useEngineValue((engine) => engine.getSyncStatus().loadState);
}

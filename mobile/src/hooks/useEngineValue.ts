import { useSyncExternalStore } from 'react';

import { useEngine } from '../store/EngineProvider';
import type { SyncEngine } from '../sync/createSyncEngine';

/** Re-renders when the result of `select` changes identity, so it must not build a new object. */
export function useEngineValue<Value>(select: (engine: SyncEngine) => Value): Value {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, () => select(engine));
}

import { createContext, useContext, useSyncExternalStore } from 'react';

import { useEngine } from '../store/EngineProvider';
import type { SyncEngine } from '../sync/createSyncEngine';

/** Replaces `engine.subscribe` for a part of the tree. */
export const EngineSubscriptionContext = createContext<SyncEngine['subscribe'] | null>(null);

/** Re-renders when the result of `select` changes identity, so it must not build a new object. */
export function useEngineValue<Value>(select: (engine: SyncEngine) => Value): Value {
  const engine = useEngine();
  const subscribe = useContext(EngineSubscriptionContext) ?? engine.subscribe;
  return useSyncExternalStore(subscribe, () => select(engine));
}

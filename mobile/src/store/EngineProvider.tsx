import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import type { Family, User } from '../api/types';
import { useIsForeground } from '../hooks/useIsForeground';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { SyncEngine } from '../sync/createSyncEngine';

const EngineContext = createContext<SyncEngine | null>(null);

// These keep their last value through a teardown, for screens that render once more before they unmount.
export const LastUserContext = createContext<User | null>(null);
export const LastFamilyContext = createContext<Family | null>(null);

export function useEngine(): SyncEngine {
  return useRequiredContext(EngineContext, 'EngineProvider');
}

function useLastNonNull<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

/** Provides `engine`, and keeps it in sync while the app is in the foreground. */
export function EngineProvider({
  engine,
  children,
}: PropsWithChildren<{ engine: SyncEngine }>): ReactNode {
  const user = useLastNonNull(useSyncExternalStore(engine.subscribe, engine.getUser));
  const family = useLastNonNull(useSyncExternalStore(engine.subscribe, engine.getFamily));
  const isForeground = useIsForeground();

  useEffect(() => (isForeground ? engine.start() : undefined), [engine, isForeground]);

  return (
    <EngineContext value={engine}>
      <QueryClientProvider client={engine.queryClient}>
        <LastUserContext value={user}>
          <LastFamilyContext value={family}>{children}</LastFamilyContext>
        </LastUserContext>
      </QueryClientProvider>
    </EngineContext>
  );
}

import { useTransition, type PropsWithChildren, type ReactNode } from 'react';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { useEngine } from '../store/EngineProvider';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows `children` once the first sync has completed, and a skeleton or the failure until then. */
export function LoadGate({ children }: PropsWithChildren): ReactNode {
  const engine = useEngine();
  const { loadState } = useSyncStatus();
  const [isRetrying, startRetry] = useTransition();

  if (loadState === 'loaded') return children;
  if (loadState === 'loading') return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline"
      title="Couldn’t load your family"
      message="Check your connection and try again."
      action={{
        label: 'Retry',
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: () => startRetry(() => engine.synchronize()),
      }}
    />
  );
}

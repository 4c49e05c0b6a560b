import type { PropsWithChildren, ReactNode } from 'react';

import { useSyncRetry } from '../hooks/useSyncRetry';
import { useLoadState } from '../hooks/useSyncStatus';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows `children` once the first sync has completed, and a skeleton or the failure until then. */
export function LoadGate({ children }: PropsWithChildren): ReactNode {
  const loadState = useLoadState();
  const retryProps = useSyncRetry();

  if (loadState === 'loaded') return children;
  if (loadState === 'loading') return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline"
      title="Couldn’t load your family"
      message="Check your connection and try again."
      action={retryProps}
    />
  );
}

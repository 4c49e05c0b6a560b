import { useTransition } from 'react';

import { useEngine } from '../store/EngineProvider';

interface RetryButtonProps {
  label: 'Retry';
  icon: 'refresh';
  isLoading: boolean;
  onPress: () => void;
}

/** Returns the props of the button that repeats a failed first sync. */
export function useSyncRetry(): RetryButtonProps {
  const engine = useEngine();
  const [isLoading, startRetry] = useTransition();
  return {
    label: 'Retry',
    icon: 'refresh',
    isLoading,
    onPress: () => startRetry(() => engine.synchronize()),
  };
}

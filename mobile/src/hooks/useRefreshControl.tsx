import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useEngine } from '../store/EngineProvider';
import { useAccent, usePalette } from '../theme';

/** Returns a list's `refreshControl`. A pull synchronises and also awaits `onRefresh`. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const engine = useEngine();
  const palette = usePalette();
  const accent = useAccent();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([engine.synchronize(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.secondary}
      colors={[accent]}
      progressBackgroundColor={palette.card}
    />
  );
}

import { useLoadState } from '../../hooks/useSyncStatus';
import { describeProgress, type ListProgress } from '../../lib/lists/listProgress';

/** A list is described as empty only after the first sync has completed. */
export function useProgressText(progress: ListProgress): string {
  const isLoaded = useLoadState() === 'loaded';
  return isLoaded || progress.itemCount > 0 ? describeProgress(progress) : 'Not loaded yet';
}

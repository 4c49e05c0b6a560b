import { useFeedUpdates } from '../hooks/useFeedUpdates';
import { useItemHistoryRecorder } from '../hooks/useItemHistory';
import { useNotifications } from '../hooks/useNotifications';
import { usePurchaseRecovery } from '../hooks/usePurchaseRecovery';
import { useSyncNotices } from '../hooks/useSyncNotices';

/** Runs the effects that last while a family is open. It has no children for them to re-render. */
export function FamilyEffects(): null {
  useSyncNotices();
  useNotifications();
  usePurchaseRecovery();
  useFeedUpdates();
  useItemHistoryRecorder();
  return null;
}

import { useQuery } from '@tanstack/react-query';

import type { Family } from '../api/types';
import { isUnverifiedEntitlement } from '../lib/subscription/isUnverifiedEntitlement';
import type { BillingService } from '../services/billing';
import { useEngine } from '../store/EngineProvider';
import type { SyncEngine } from '../sync/createSyncEngine';
import { verifyReceipt } from '../sync/verifyReceipt';
import { useSubscriptionStatus } from './useFamily';
import { useIsOwner } from './useIsOwner';
import { useServices } from './useServices';
import { useIsOnline } from './useSyncStatus';

async function recoverPurchase(
  engine: SyncEngine,
  billing: BillingService,
): Promise<Family | null> {
  const entitlement = await billing.currentEntitlement();
  const family = engine.getFamily();
  return entitlement && family && isUnverifiedEntitlement(entitlement, family, new Date())
    ? verifyReceipt(engine, entitlement.receipt)
    : null;
}

/**
 * Sends the server a store transaction that it has not verified: an interrupted purchase or a
 * renewal. Runs on the owner's device on mount, on reconnect and when the plan's status changes.
 */
export function usePurchaseRecovery(): void {
  const engine = useEngine();
  const { billing } = useServices();
  const status = useSubscriptionStatus();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();

  useQuery({
    queryKey: ['purchaseRecovery', status],
    queryFn: () => recoverPurchase(engine, billing),
    enabled: isOwner && isOnline,
    // The result is unused, so it causes no render.
    notifyOnChangeProps: [],
  });
}

import { useQuery } from '@tanstack/react-query';

import type { Family } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import { isUnverifiedEntitlement } from '../lib/subscription/isUnverifiedEntitlement';
import type { BillingService } from '../services/billing';
import { useEngine } from '../store/EngineProvider';
import type { SyncEngine } from '../sync/createSyncEngine';
import { useEngineValue } from './useEngineValue';
import { useIsOwner } from './useIsOwner';
import { useServices } from './useServices';

/** Has the server verify `receipt`, and returns the family with its resulting plan. */
export async function verifyReceipt(engine: SyncEngine, receipt: string): Promise<Family> {
  const family = await unwrapResponse(engine.api.POST('/billing/purchases', { body: { receipt } }));
  await engine.synchronize();
  return family;
}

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
  const status = useEngineValue(() => engine.getSubscriptionStatus());
  const isOwner = useIsOwner();
  const isOnline = useEngineValue(() => engine.getSyncStatus().isOnline);

  useQuery({
    queryKey: ['purchaseRecovery', status],
    queryFn: () => recoverPurchase(engine, billing),
    enabled: isOwner && isOnline,
  });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError } from '../../api/errors';
import { useServices } from '../../hooks/useServices';
import type { BillingService, Entitlement } from '../../services/billing';
import { useEngine } from '../../store/EngineProvider';
import type { SyncEngine } from '../../sync/createSyncEngine';
import { verifyReceipt } from '../../sync/verifyReceipt';

type StoreRequest = { action: 'purchase'; productId: string } | { action: 'restore' };

/** The outcome of each action when it succeeds, when the store has no transaction, and when it fails. */
const OUTCOMES_BY_ACTION = {
  purchase: { success: 'purchased', empty: 'cancelled', failure: 'purchaseFailed' },
  restore: { success: 'restored', empty: 'nothingToRestore', failure: 'restoreFailed' },
} as const;

export type PurchaseOutcome =
  | (typeof OUTCOMES_BY_ACTION)[StoreRequest['action']]['success' | 'empty' | 'failure']
  | 'expiredReceipt'
  | 'invalidReceipt'
  | 'foreignReceipt'
  | 'unverified';

function getVerificationFailure(error: unknown): PurchaseOutcome {
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'invalid_receipt') return 'invalidReceipt';
  return code === 'forbidden' ? 'foreignReceipt' : 'unverified';
}

async function runStoreRequest(
  engine: SyncEngine,
  billing: BillingService,
  request: StoreRequest,
): Promise<PurchaseOutcome> {
  const outcomes = OUTCOMES_BY_ACTION[request.action];
  let entitlement: Entitlement | null;
  try {
    entitlement = await (request.action === 'purchase'
      ? billing.purchase(request.productId)
      : billing.restore());
  } catch {
    return outcomes.failure;
  }
  if (!entitlement) return outcomes.empty;

  try {
    const { premium } = await verifyReceipt(engine, entitlement.receipt);
    const isCurrent = premium && Date.parse(entitlement.expiresAt) > Date.now();
    return isCurrent ? outcomes.success : 'expiredReceipt';
  } catch (error) {
    return getVerificationFailure(error);
  }
}

/** Buys or restores Plus and has the server verify it. A failure is an outcome, not a rejection. */
export function usePurchase(): UseMutationResult<PurchaseOutcome, never, StoreRequest> {
  const engine = useEngine();
  const { billing } = useServices();
  return useMutation({ mutationFn: (request) => runStoreRequest(engine, billing, request) });
}

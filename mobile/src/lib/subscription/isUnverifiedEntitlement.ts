import type { Family } from '../../api/types';
import type { Entitlement } from '../../services/billing';

/** Whether the store has a running purchase or renewal that `premiumUntil` does not cover. */
export function isUnverifiedEntitlement(
  { expiresAt }: Pick<Entitlement, 'expiresAt'>,
  { premiumUntil }: Pick<Family, 'premiumUntil'>,
  now: Date,
): boolean {
  const verifiedUntil = premiumUntil === null ? 0 : Date.parse(premiumUntil);
  return Date.parse(expiresAt) > Math.max(verifiedUntil, now.getTime());
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { addYears } from 'date-fns/addYears';
import { startOfSecond } from 'date-fns/startOfSecond';
import { subMonths } from 'date-fns/subMonths';

import type { BillingService, Entitlement, Offer } from '../../src/services/billing';
import { getStandInState } from './standInState';

const OFFER: Offer = { productId: 'kinweek_plus_yearly', priceLabel: '£29.99', period: 'year' };
const ENTITLEMENT_STORAGE_KEY = 'dev.storeEntitlement';

async function readEntitlement(): Promise<Entitlement | null> {
  return JSON.parse((await AsyncStorage.getItem(ENTITLEMENT_STORAGE_KEY)) ?? 'null');
}

async function getOffers(): Promise<Offer[]> {
  const { priceState, purchaseOutcome } = getStandInState();
  if (priceState === 'loading') return new Promise(() => {});
  if (priceState === 'failed') throw new Error('getOffers failed: priceState is failed');
  return purchaseOutcome === 'unavailable' ? [] : [OFFER];
}

/** A store whose receipts the dev server signs. It keeps its latest transaction across launches. */
export function createFakeBilling(apiUrl: string): BillingService {
  async function createEntitlement(productId: string, expiry: Date): Promise<Entitlement> {
    const expiresAt = startOfSecond(expiry).toISOString();
    const response = await fetch(`${apiUrl}/dev/store/receipts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ productId, expiresAt }),
    });
    if (!response.ok) throw new Error(`POST /dev/store/receipts returned ${response.status}`);
    const { receipt } = await response.json();
    const entitlement = { productId, expiresAt, receipt };
    await AsyncStorage.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  return {
    getOffers,
    async purchase(productId) {
      const { purchaseOutcome } = getStandInState();
      switch (purchaseOutcome) {
        case 'success':
          return createEntitlement(productId, addYears(new Date(), 1));
        case 'expired':
          return createEntitlement(productId, subMonths(new Date(), 1));
        case 'cancelled':
          return null;
        case 'failure':
        case 'unavailable':
          throw new Error(`Purchase of ${productId} failed: purchaseOutcome is ${purchaseOutcome}`);
      }
    },
    restore: readEntitlement,
    currentEntitlement: readEntitlement,
  };
}

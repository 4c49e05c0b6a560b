export interface Offer {
  productId: string;
  /** Formatted by the store, in the currency of the store account. */
  priceLabel: string;
  period: 'month' | 'year';
}

/** A store transaction. It grants nothing until the server has verified `receipt`. */
export interface Entitlement {
  productId: string;
  expiresAt: string;
  receipt: string;
}

export interface BillingService {
  /** Returns no offers if purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  /** Returns null if the user cancels, and rejects if the payment fails. */
  purchase(productId: string): Promise<Entitlement | null>;
  /** Fetches the store account's latest transaction. The store may ask the user to sign in. */
  restore(): Promise<Entitlement | null>;
  /** Returns the latest transaction on this device, without any prompt. */
  currentEntitlement(): Promise<Entitlement | null>;
}

/** The billing service of a build that is connected to no store. */
export const unconnectedBilling: BillingService = {
  getOffers: async () => [],
  purchase: async (productId) => {
    throw new Error(`Cannot purchase productId ${productId}: no store is connected`);
  },
  restore: async () => null,
  currentEntitlement: async () => null,
};

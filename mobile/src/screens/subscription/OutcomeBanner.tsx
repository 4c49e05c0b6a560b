import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../components/Banner';
import type { PurchaseOutcome } from './usePurchase';

const SUCCESS = { icon: 'checkmark-circle', tone: 'success' } as const;
const INFORMATION = { icon: 'information-circle' } as const;
const WARNING = { icon: 'time', tone: 'warning' } as const;
const ERROR = { icon: 'alert-circle', tone: 'error' } as const;

const BANNERS: Record<PurchaseOutcome, ComponentProps<typeof Banner>> = {
  purchased: { ...SUCCESS, message: 'Thank you! Your whole family now has Plus.' },
  restored: { ...SUCCESS, message: 'Purchase restored.' },
  cancelled: { ...INFORMATION, message: 'Purchase cancelled. You haven’t been charged.' },
  nothingToRestore: {
    ...INFORMATION,
    message: 'Nothing to restore. Check that you’re using the store account you paid with.',
  },
  expiredReceipt: { ...WARNING, message: 'That subscription has already ended.' },
  unverified: {
    ...WARNING,
    message:
      'You’ve paid, but we couldn’t confirm it yet. We’ll try again when you next open Kinweek.',
  },
  purchaseFailed: {
    ...ERROR,
    message: 'The purchase didn’t go through. Check your payment method and try again.',
  },
  restoreFailed: { ...ERROR, message: 'Couldn’t reach the store. Please try again.' },
  invalidReceipt: { ...ERROR, message: 'The store’s receipt couldn’t be verified.' },
  foreignReceipt: { ...ERROR, message: 'That subscription already covers another family.' },
};

export function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome }): ReactNode {
  const banner = BANNERS[outcome];
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(banner.message);
  }, [banner]);
  return <Banner {...banner} />;
}

import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useSubscriptionStatus } from '../../hooks/useFamily';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { OutcomeBanner } from './OutcomeBanner';
import { StoreUnavailable } from './StoreUnavailable';
import type { usePurchase } from './usePurchase';

interface Props {
  purchase: ReturnType<typeof usePurchase>;
}

/** The owner's controls to buy or restore Plus. */
export function PurchaseControls({ purchase }: Props): ReactNode {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const verb = useSubscriptionStatus() === 'none' ? 'Get Plus' : 'Renew';
  const offers = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
  const { data: outcome, isPending, variables, mutate: sendStoreRequest } = purchase;
  const pendingAction = isPending ? variables.action : undefined;

  if (offers.isPending) {
    return <Button label="Loading price…" isLoading onPress={offers.refetch} />;
  }
  if (offers.isError) {
    return (
      <>
        <Banner
          icon="alert-circle"
          tone="error"
          message="Couldn’t load the price from the store."
        />
        <Button label="Retry" icon="refresh" onPress={offers.refetch} />
      </>
    );
  }
  const [offer] = offers.data;
  if (!offer) return <StoreUnavailable />;

  // The store has charged the user, so this state offers no second purchase.
  if (outcome === 'unverified') {
    return (
      <>
        <OutcomeBanner outcome={outcome} />
        <Button
          label="Try again now"
          icon="refresh"
          onPress={() => sendStoreRequest({ action: 'restore' })}
        />
      </>
    );
  }

  return (
    <>
      {isOnline ? (
        outcome && <OutcomeBanner outcome={outcome} />
      ) : (
        <Banner icon="cloud-offline" message="Offline · connect to get or restore Plus" />
      )}
      <Button
        label={
          pendingAction === 'purchase'
            ? 'Purchasing…'
            : `${verb} · ${offer.priceLabel} a ${offer.period}`
        }
        isLoading={pendingAction === 'purchase'}
        isDisabled={isPending || !isOnline}
        onPress={() => sendStoreRequest({ action: 'purchase', productId: offer.productId })}
      />
      <View>
        <Text variant="secondary" isCentred>
          Renews every {offer.period}. Cancel any time.
        </Text>
        <Button
          label={pendingAction === 'restore' ? 'Restoring…' : 'Restore purchase'}
          variant="text"
          isCompact
          isLoading={pendingAction === 'restore'}
          isDisabled={isPending || !isOnline}
          onPress={() => sendStoreRequest({ action: 'restore' })}
        />
      </View>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFamily, useMember, useSubscriptionStatus } from '../../hooks/useFamily';
import { useIsOwner } from '../../hooks/useIsOwner';
import { OutcomeBanner } from './OutcomeBanner';
import { PurchaseControls } from './PurchaseControls';
import { usePurchase } from './usePurchase';

export function SubscriptionFooter(): ReactNode {
  const navigation = useNavigation();
  const status = useSubscriptionStatus();
  const isOwner = useIsOwner();
  const owner = useMember(useFamily().ownerId);
  const purchase = usePurchase();

  if (owner && !isOwner) {
    const request = `Ask ${owner.displayName} to ${status === 'none' ? 'get' : 'renew'} Plus`;
    return (
      <Row
        title={status === 'active' ? `Managed by ${owner.displayName}` : request}
        subtitle="Only the owner can change the subscription."
        leading={<Avatar member={owner} size={40} />}
        style={styles.ownerRow}
      />
    );
  }
  if (status !== 'active') return <PurchaseControls purchase={purchase} />;

  return (
    <>
      {(purchase.data === 'purchased' || purchase.data === 'restored') && (
        <OutcomeBanner outcome={purchase.data} />
      )}
      <Button label="Done" onPress={navigation.goBack} />
      <Text variant="secondary" isCentred>
        Bought in the app? Change or cancel it in your phone’s subscription settings.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  ownerRow: { paddingHorizontal: 0 },
});

import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFamily } from '../../hooks/useFamily';
import { useToast } from '../../hooks/useToast';
import { getContactUrl } from '../../lib/subscription/getContactUrl';
import { spacing } from '../../theme';

export function StoreUnavailable(): ReactNode {
  const { supportContact } = useFamily();
  const showToast = useToast();
  const contactUrl = getContactUrl(supportContact ?? '');

  function openContact(url: string): void {
    Linking.openURL(url).catch(() => {
      showToast({ message: `No app on this phone can open ${supportContact}.`, tone: 'error' });
    });
  }

  return (
    <>
      <View style={styles.text}>
        <Text variant="row" isCentred>
          Purchases are unavailable
        </Text>
        <Text variant="secondary" isCentred selectable>
          To get Plus, contact {supportContact || 'whoever runs your Kinweek server'}.
        </Text>
      </View>
      {contactUrl !== undefined && (
        <Button label="Get in touch" onPress={() => openContact(contactUrl)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2, paddingVertical: spacing.xs },
});

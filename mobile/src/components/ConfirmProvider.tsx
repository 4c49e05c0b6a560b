import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { ConfirmContext, type ConfirmOptions } from '../hooks/useConfirm';
import { radii, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback((options: ConfirmOptions) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Portal>
          <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
            <ScrollView
              role="alertdialog"
              aria-label={request.title}
              bounces={false}
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading" isCentred>
                {request.title}
              </Text>
              {request.message !== undefined && (
                <Text tone="secondary" isCentred>
                  {request.message}
                </Text>
              )}
              <View style={styles.buttons}>
                <Button
                  label={request.confirmLabel}
                  isDestructive={request.isDestructive}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  label={request.cancelLabel ?? 'Cancel'}
                  variant="secondary"
                  onPress={() => closeDialog(false)}
                />
              </View>
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 340,
    maxHeight: '90%',
    borderRadius: radii.sheet,
  },
  // Paper's Dialog gives its first child a top margin.
  body: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});

import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { ConfirmContext, type ConfirmOptions } from '../hooks/useConfirm';
import { useOverlay } from '../hooks/useOverlay';
import { useWindow } from '../hooks/useWindow';
import { AreaContext, radii, spacing, type Area } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

const MAX_DIALOG_WIDTH = 340;

interface ConfirmRequest extends ConfirmOptions {
  area: Area;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const { width, height } = useWindow();
  // On iOS, Paper splits a style between two nested views, so a percentage would clip the content.
  const dialogSize = { width: Math.min(0.86 * width, MAX_DIALOG_WIDTH), maxHeight: 0.85 * height };
  useOverlay(request !== null);

  const openDialog = useCallback((options: ConfirmOptions, area: Area) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setRequest({ ...options, area, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={openDialog}>
      {children}
      {request && (
        <Portal>
          <Dialog visible onDismiss={() => closeDialog(false)} style={[styles.dialog, dialogSize]}>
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
                <AreaContext value={request.area}>
                  <Button
                    label={request.confirmLabel}
                    isDestructive={request.isDestructive}
                    onPress={() => closeDialog(true)}
                  />
                </AreaContext>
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
  dialog: { alignSelf: 'center', borderRadius: radii.sheet },
  // Paper's Dialog gives its first child a top margin.
  body: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});

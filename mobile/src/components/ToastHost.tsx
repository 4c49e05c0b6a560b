import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { spacing } from '../theme';
import { Toast } from './Toast';
import { ToastQueueContext } from './ToastProvider';

const MAX_VISIBLE_TOAST_COUNT = 2;

interface Props {
  /** The height of the screen's tab bar or BottomBar, which the toasts clear. */
  barHeight?: number;
}

export function ToastHost({ barHeight = 0 }: Props): ReactNode {
  const { toasts, dismissToast } = useRequiredContext(ToastQueueContext, 'ToastProvider');
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (!isFocused || toasts.length === 0) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + barHeight + spacing.md }]}
    >
      {toasts.slice(-MAX_VISIBLE_TOAST_COUNT).map((toast) => (
        <Toast key={toast.message} toast={toast} onDismiss={dismissToast} />
      ))}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.sm },
});

import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToastOptions } from '../hooks/useToast';
import { AreaContext, radii, sizes, spacing, usePalette } from '../theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

interface Props {
  toast: ToastOptions;
  onDismiss: (toast: ToastOptions) => void;
}

export function Toast({ toast, onDismiss }: Props): ReactNode {
  const palette = usePalette();
  const screenArea = useContext(AreaContext);
  const { message, tone, member, action, area = screenArea } = toast;
  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    const timer = setTimeout(() => onDismiss(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, onDismiss]);

  return (
    <View
      role="status"
      style={[
        styles.toast,
        { backgroundColor: palette.raised, borderColor: palette.border, boxShadow: palette.shadow },
      ]}
    >
      {member && <Avatar member={member} size={24} />}
      {tone === 'error' && <Icon name="alert-circle" tone="error" />}
      <Text style={styles.message}>{message}</Text>
      {action && (
        <AreaContext value={area}>
          <Button
            label={action.label}
            variant="text"
            isCompact
            style={styles.action}
            onPress={() => {
              onDismiss(toast);
              action.onPress();
            }}
          />
        </AreaContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.md },
});

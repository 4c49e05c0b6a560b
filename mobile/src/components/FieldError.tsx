import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message, style }: Props): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.container, style]}>
      <Icon name="alert-circle" size={16} tone="error" />
      <Text variant="secondary" weight="medium" tone="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.xs + 2 },
  message: { flexShrink: 1 },
});

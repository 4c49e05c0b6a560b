import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radii, sizes, spacing, usePalette, useToneColour } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Appended to a hex colour, for 12% opacity. */
const RIPPLE_ALPHA = '1F';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'text';
  icon?: IconName;
  /** A pill of the minimum touch height, for headers and rows. */
  isCompact?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own Button cuts its label to one line, which large text overflows. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDestructive,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const accent = useToneColour(isDestructive ? 'error' : 'accent');
  const activeColours = {
    primary: { fill: accent, text: palette.onAccent },
    secondary: { fill: palette.control, text: isDestructive ? accent : palette.text },
    text: { fill: undefined, text: accent },
  }[variant];
  const colours = isDisabled
    ? { fill: activeColours.fill && palette.control, text: palette.secondary }
    : activeColours;

  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      borderless
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      rippleColor={`${colours.text}${RIPPLE_ALPHA}`}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colours.fill }, style]}
    >
      <View style={[styles.content, variant === 'text' && styles.textContent]}>
        {isLoading && <ActivityIndicator aria-hidden color={colours.text} />}
        {icon && !isLoading && <Icon name={icon} colour={colours.text} />}
        <Text
          variant="row"
          weight="semibold"
          colour={colours.text}
          numberOfLines={2}
          isCentred
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.button, justifyContent: 'center', borderRadius: radii.button },
  compact: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  textContent: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});

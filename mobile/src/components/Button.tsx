import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import {
  fontFamilies,
  maxFontScales,
  radii,
  sizes,
  spacing,
  textStyles,
  usePalette,
  useToneColour,
} from '../theme';
import { Icon, type IconName } from './Icon';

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
  const colours = {
    primary: { buttonColor: accent, textColor: palette.onAccent },
    secondary: { buttonColor: palette.control, textColor: isDestructive ? accent : palette.text },
    text: { textColor: accent },
  }[variant];
  const hasIcon = isLoading || icon !== undefined;
  const labelMargins = hasIcon ? styles.narrowRightMargin : styles.narrowMargins;

  function renderIcon({ color }: { color: string }): ReactNode {
    if (isLoading) return <ActivityIndicator aria-hidden color={accent} />;
    return icon && <Icon name={icon} colour={color} />;
  }

  return (
    <PaperButton
      {...colours}
      mode={variant === 'text' ? 'text' : 'contained'}
      icon={hasIcon ? renderIcon : undefined}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={maxFontScales.reflowing}
      style={[isCompact ? styles.compactButton : styles.button, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={[styles.label, variant !== 'text' && labelMargins]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.button },
  compactButton: { borderRadius: sizes.touchTarget / 2, minWidth: sizes.touchTarget },
  content: { minHeight: sizes.button },
  compactContent: { minHeight: sizes.touchTarget },
  label: {
    ...textStyles.row,
    fontFamily: fontFamilies.semibold,
    marginVertical: spacing.xs,
    flexShrink: 1,
  },
  narrowMargins: { marginHorizontal: spacing.lg },
  // Paper's icon overlaps the label's left margin, so that margin keeps its default.
  narrowRightMargin: { marginRight: spacing.lg },
});

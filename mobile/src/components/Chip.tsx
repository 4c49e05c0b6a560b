import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBadgeTint, radii, sizes, spacing, useAccent, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  isHighlighted?: boolean;
}

/** A small button for a suggestion or shortcut. */
export function Chip({ label, icon, isHighlighted, ...touchableProps }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const tint = isHighlighted
    ? getBadgeTint(accent, palette.background)
    : { background: palette.control, text: palette.text };

  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: tint.background }]}>
        {icon && <Icon name={icon} size={14} colour={tint.text} />}
        <Text
          variant="control"
          weight={isHighlighted ? 'semibold' : 'medium'}
          colour={tint.text}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.badge,
  },
});

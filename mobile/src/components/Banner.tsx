import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  getBadgeTint,
  radii,
  sizes,
  spacing,
  usePalette,
  useToneColour,
  type Tone,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, tone = 'secondary', action, style }: Props): ReactNode {
  const tint = getBadgeTint(useToneColour(tone), usePalette().background);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint.background }, style]}
    >
      <Icon name={icon} size={18} colour={tint.text} />
      <Text variant="secondary" weight="medium" colour={tint.text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="control" colour={tint.text} isInGrid>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm + 2 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

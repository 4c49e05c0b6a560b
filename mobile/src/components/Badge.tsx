import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBadgeTint, radii, spacing, usePalette, useToneColour, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** The colour behind the badge. Defaults to the card colour. */
  surface?: string;
}

export function Badge({ label, icon, tone = 'accent', surface }: Props): ReactNode {
  const palette = usePalette();
  const tint = getBadgeTint(useToneColour(tone), surface ?? palette.card);
  return (
    <View style={[styles.badge, { backgroundColor: tint.background }]}>
      {icon && <Icon name={icon} size={13} colour={tint.text} />}
      <Text variant="caption" colour={tint.text} numberOfLines={1} isInGrid>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});

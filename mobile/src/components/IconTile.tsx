import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBadgeTint, usePalette, useToneColour, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export const IconTile = memo(function IconTile({
  icon,
  size = 30,
  tone = 'accent',
}: Props): ReactNode {
  const tint = getBadgeTint(useToneColour(tone), usePalette().card);
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint.background }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_MEMBER_COLOUR } from '../theme';
import { Icon, type IconName } from './Icon';

export const SOURCE_TILE_SIZE = 38;

interface Props {
  icon: IconName;
  colour: string;
  size?: number;
}

/** A calendar's icon on its own colour. */
export function CalendarTile({ icon, colour, size = SOURCE_TILE_SIZE }: Props): ReactNode {
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.28) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colour }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} colour={ON_MEMBER_COLOUR} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

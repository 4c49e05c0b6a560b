import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { ON_MEMBER_COLOUR } from '../../theme';

export const SOURCE_TILE_SIZE = 38;

/** A calendar's icon on its own colour. */
export function CalendarTile({ icon, colour }: { icon: IconName; colour: string }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: colour }]}>
      <Icon name={icon} colour={ON_MEMBER_COLOUR} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SOURCE_TILE_SIZE,
    height: SOURCE_TILE_SIZE,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

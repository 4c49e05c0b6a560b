import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getItemTitle, type CalendarItem } from '../../lib/calendar/calendarItems';
import { ClippedTitle } from './ClippedTitle';
import { ItemIcon } from './ItemIcon';
import { useItemTint } from './useItemTint';

interface Props {
  item: CalendarItem;
  style?: StyleProp<ViewStyle>;
}

/** An item's icon and title on one line. */
export function ItemLabel({ item, style }: Props): ReactNode {
  const tint = useItemTint(item);
  return (
    <View style={[styles.label, style]}>
      <ItemIcon item={item} colour={tint.text} />
      <ClippedTitle lines={[getItemTitle(item)]} colour={tint.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 3,
    marginRight: 1,
    overflow: 'hidden',
  },
});

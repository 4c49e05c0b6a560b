import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getItemTitle, type CalendarItem } from '../../lib/calendar/calendarItems';
import { ClippedTitle } from './ClippedTitle';
import { ItemIcon } from './ItemIcon';
import { useItemTint } from './useItemTint';

/** The width of the icon and the spacing around the title. */
export const ITEM_LABEL_INSET = 16;

interface Props {
  item: CalendarItem;
  title?: string;
  style?: StyleProp<ViewStyle>;
}

/** An item's icon and title on one line. */
export function ItemLabel({ item, title = getItemTitle(item), style }: Props): ReactNode {
  const tint = useItemTint(item);
  return (
    <View style={[styles.label, style]}>
      <ItemIcon item={item} colour={tint.text} />
      <ClippedTitle lines={[title]} colour={tint.text} />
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

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getItemTitle, type CalendarItem } from '../../lib/calendar/calendarItems';
import { ItemIcon } from './ItemIcon';
import { TitleLine } from './TitleLine';
import { useItemTint } from './useItemTint';

/** The width of the icon and the spacing around the title. */
export const ITEM_LABEL_INSET = 16;

interface Props {
  item: CalendarItem;
  title?: string;
  hasEllipsis?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An item's icon and title on one line. */
export function ItemLabel({
  item,
  title = getItemTitle(item),
  hasEllipsis,
  style,
}: Props): ReactNode {
  const tint = useItemTint(item);
  return (
    <View style={[styles.label, style]}>
      <ItemIcon item={item} colour={tint.text} />
      <TitleLine text={title} colour={tint.text} hasEllipsis={hasEllipsis} />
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
  },
});

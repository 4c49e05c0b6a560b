import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CardSegment } from '../../components/CardSegment';
import { Checkbox } from '../../components/Checkbox';
import { PendingBadge } from '../../components/PendingBadge';
import { getDeleteActionProps, SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMember } from '../../hooks/useFamily';
import { useItemActions } from '../../hooks/useItemActions';
import { useIsPending, useRecord } from '../../hooks/useRecords';
import type { ItemRowLayout } from '../../lib/lists/itemRows';
import { describeBuyer } from '../../lib/lists/listProgress';
import { formatAmount } from '../../lib/lists/quantity';
import { joinLabelParts } from '../../lib/text/joinLabelParts';
import { getBadgeTint, sizes, spacing, usePalette } from '../../theme';

interface Props extends ItemRowLayout {
  isHighlighted: boolean;
}

/** An item in List Detail. Its circle ticks it, and the rest of the row opens the editor. */
export const ItemRow = memo(function ItemRow({
  layoutItem,
  aisleLabel,
  isFirst,
  isLast,
  isHighlighted,
}: Props): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();
  const { toggleItem, deleteItem } = useItemActions();
  const item = useRecord('listItems', layoutItem.id) ?? layoutItem;
  const buyer = useMember(item.boughtBy);
  const isPending = useIsPending('listItems', item.id);

  const amount = formatAmount(item);
  const details = [amount, item.bought && describeBuyer(buyer), isPending && 'pending'];
  const backgroundColor = isHighlighted
    ? getBadgeTint(palette.lists, palette.card).background
    : palette.card;
  const handleDelete = (): void => void deleteItem(item);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete recordId={item.id} onDelete={handleDelete}>
        <View style={{ backgroundColor }}>
          {aisleLabel !== undefined && (
            <Text role="heading" variant="caption" tone="accent" style={styles.aisle}>
              {aisleLabel}
            </Text>
          )}
          <View style={styles.row}>
            <Checkbox
              label={item.name}
              isChecked={item.bought}
              onToggle={() => toggleItem(item.id)}
            />
            <Touchable
              aria-label={joinLabelParts([`Edit ${item.name}`, ...details])}
              {...getDeleteActionProps(handleDelete)}
              onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
              style={styles.content}
            >
              <View style={styles.labels}>
                <Text
                  variant="row"
                  tone={item.bought ? 'secondary' : 'text'}
                  isStruck={item.bought}
                  style={styles.text}
                >
                  {item.name}
                </Text>
                <View style={styles.details}>
                  <PendingBadge recordType="listItems" id={item.id} />
                  {amount !== '' && (
                    <Text tone="secondary" style={styles.text}>
                      {amount}
                    </Text>
                  )}
                </View>
              </View>
              {item.bought && <Avatar member={buyer} size={24} />}
            </Touchable>
          </View>
        </View>
      </SwipeToDelete>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  aisle: { paddingHorizontal: spacing.row, paddingTop: spacing.md, marginBottom: -spacing.xs },
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingRight: spacing.row,
    paddingVertical: spacing.sm,
  },
  // The details wrap below a name that leaves them no room.
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  details: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});

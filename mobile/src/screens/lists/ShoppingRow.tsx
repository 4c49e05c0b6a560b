import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CardSegment } from '../../components/CardSegment';
import { CheckCircle } from '../../components/CheckCircle';
import { PendingBadge } from '../../components/PendingBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMember } from '../../hooks/useFamily';
import { useItemActions } from '../../hooks/useItemActions';
import { useRecord } from '../../hooks/useRecords';
import type { ItemRowLayout } from '../../lib/lists/itemRows';
import { describeBuyer } from '../../lib/lists/listProgress';
import { formatAmount } from '../../lib/lists/quantity';
import { spacing } from '../../theme';

const ROW_HEIGHT = 68;

/** An item in Shopping Mode. The whole row is its checkbox. */
export const ShoppingRow = memo(function ShoppingRow({
  layoutItem,
  isFirst,
  isLast,
}: ItemRowLayout): ReactNode {
  const { toggleItem } = useItemActions();
  const item = useRecord('listItems', layoutItem.id) ?? layoutItem;
  // The buyer and the badge change a row's height, so they wait for the reorder.
  const buyer = useMember(layoutItem.boughtBy);
  const isSettled = item.bought === layoutItem.bought;
  const amount = formatAmount(item);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="checkbox"
        aria-checked={item.bought}
        onPress={() => toggleItem(item.id)}
        style={styles.row}
      >
        <CheckCircle isChecked={item.bought} size={32} />
        <View style={[styles.line, styles.labels]}>
          <View style={styles.nameColumn}>
            <Text
              variant="largeRow"
              tone={item.bought ? 'secondary' : 'text'}
              isStruck={item.bought}
            >
              {item.name}
            </Text>
            <View style={styles.line}>
              {layoutItem.bought && (
                <Text variant="secondary" numberOfLines={1} style={styles.text}>
                  {describeBuyer(buyer)}
                </Text>
              )}
              {isSettled && <PendingBadge recordType="listItems" id={item.id} />}
            </View>
          </View>
          {amount !== '' && (
            <Text variant="heading" weight="regular" tone="secondary" style={styles.text}>
              {amount}
            </Text>
          )}
        </View>
        {layoutItem.bought && <Avatar member={buyer} size={28} />}
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1, justifyContent: 'space-between' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  nameColumn: { maxWidth: '100%' },
  text: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { ListProgress } from '../../lib/lists/listProgress';
import { spacing, usePalette } from '../../theme';

/** The count and bar of Shopping Mode. Offline is a badge here, because a banner would move the rows. */
export function ShoppingProgress({ boughtCount, itemCount }: ListProgress): ReactNode {
  const palette = usePalette();
  const isOnline = useIsOnline();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text
          variant="tabTitle"
          weight="regular"
          tone="secondary"
          numberOfLines={1}
          isInGrid
          style={styles.count}
        >
          <Text variant="tabTitle" isTabular isInGrid>{`${boughtCount} of ${itemCount}`}</Text>{' '}
          bought
        </Text>
        {!isOnline && (
          <Badge
            label="Offline"
            icon="cloud-offline"
            tone="secondary"
            surface={palette.background}
          />
        )}
      </View>
      <ProgressBar label="Items bought" value={boughtCount} total={itemCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flex: 1 },
});

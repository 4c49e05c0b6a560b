import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  icon?: IconName;
}

/** A row with a title and controls, such as DateTimeFields. The controls wrap if they do not fit. */
export function FieldRow({ title, icon, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {icon && <Icon name={icon} />}
        <Text variant="row">{title}</Text>
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: (sizes.row - sizes.touchTarget) / 2,
  },
  label: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // With `flexShrink` instead of `maxWidth`, Yoga would never wrap the parent row.
  controls: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs + 2,
  },
});

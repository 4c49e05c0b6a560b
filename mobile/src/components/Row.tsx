import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ACCESSORY_ICONS = { chevron: 'chevron-forward', selector: 'chevron-expand' } as const;

export interface RowProps extends Omit<TouchableProps, 'children'> {
  /** A string is shown as row text. */
  title: ReactNode;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  value?: string;
  icon?: IconName;
  /** Colours the title and the icon, for an action row. */
  tone?: Tone;
  isStruck?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  accessory?: keyof typeof ACCESSORY_ICONS;
}

/** A row of a card. It is a button if it has `onPress`. */
export function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  isStruck,
  leading,
  trailing,
  accessory,
  style,
  ...touchableProps
}: RowProps): ReactNode {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container {...touchableProps} style={[styles.row, style]}>
      {icon && <Icon name={icon} tone={tone} />}
      {leading}
      <View style={value === undefined ? styles.labels : styles.labelsBesideValue}>
        {typeof title === 'string' ? (
          <Text variant="row" tone={tone} isStruck={isStruck} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? <Text variant="secondary">{subtitle}</Text> : subtitle}
      </View>
      {value !== undefined && (
        <Text tone="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {accessory && (
        <View style={styles.accessory}>
          <Icon name={ACCESSORY_ICONS[accessory]} size={17} />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  labelsBesideValue: { flexShrink: 1 },
  value: { flex: 1, minWidth: '33%', textAlign: 'right' },
  accessory: { marginLeft: -spacing.sm, marginRight: -2 },
});

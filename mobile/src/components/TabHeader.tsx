import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { NotificationBanner } from './NotificationBanner';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: ReactNode;
  actions?: ReactNode;
  offlineHint?: string;
}

/** A tab's title and actions, then the status banners, then `children`. */
export function TabHeader({ title, actions, offlineHint, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text role="heading" variant="tabTitle" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      <OfflineBanner hint={offlineHint} />
      <NotificationBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -2,
  },
  title: { flex: 1 },
});

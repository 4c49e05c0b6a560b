import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing, usePalette } from '../../theme';

interface Props extends PropsWithChildren {
  icon: IconName;
  message: string;
}

/** A card that floats above the calendar, with a row of controls as its `children`. */
export function NoticeCard({ icon, message, children }: Props): ReactNode {
  const { shadow } = usePalette();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card style={[styles.card, { boxShadow: shadow }]}>
      {!isNarrow && <IconTile icon={icon} size={52} />}
      <Text variant={isNarrow ? 'body' : 'header'} weight="semibold" isCentred>
        {message}
      </Text>
      <View style={styles.controls}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  controls: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

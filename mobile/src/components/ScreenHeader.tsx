import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const LEAVE_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface Props {
  title?: string;
  subtitle?: string;
  leaveButton?: keyof typeof LEAVE_BUTTONS;
  actions?: ReactNode;
}

/** The header of a pushed or modal screen. */
export function ScreenHeader({ title, subtitle, leaveButton = 'back', actions }: Props): ReactNode {
  const navigation = useNavigation();
  // The left side is as wide as the actions, which centres the title on the screen.
  const [sideWidth, setSideWidth] = useState<number>(sizes.touchTarget);

  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.leftSide, { width: sideWidth }]}>
        <RoundButton {...LEAVE_BUTTONS[leaveButton]} onPress={navigation.goBack} />
      </View>
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant="header" isInGrid numberOfLines={1} isCentred>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="secondary" numberOfLines={1} isCentred isTabular>
            {subtitle}
          </Text>
        )}
      </View>
      <View
        style={[styles.side, styles.actions]}
        onLayout={({ nativeEvent }) => setSideWidth(nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  // A long title takes the left side's spare width before it is clipped.
  leftSide: { flexShrink: 1000 },
  titles: { flexGrow: 1, flexShrink: 1 },
});

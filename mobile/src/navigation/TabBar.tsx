import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverdueTaskCount } from '../hooks/useOverdueTaskCount';
import { sizes, usePalette } from '../theme';
import { TabButton } from './TabButton';
import type { TabParamList } from './types';

/** Replaces the navigator's own bar, which renders all five animated tabs on every switch. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { card, border } = usePalette();
  const overdueTaskCount = useOverdueTaskCount();
  const size = { height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom };

  const selectTab = useCallback(
    (name: keyof TabParamList, routeKey: string) => {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <View role="tablist" style={[styles.bar, size, { backgroundColor: card, borderColor: border }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name as keyof TabParamList}
          isSelected={index === state.index}
          overdueCount={name === 'Tasks' ? overdueTaskCount : 0}
          onPress={selectTab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
});

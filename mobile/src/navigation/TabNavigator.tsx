import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { Icon } from '../components/Icon';
import { BirthdaysScreen } from '../screens/birthdays/BirthdaysScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { AreaContext, fontFamilies, sizes, textStyles, usePalette } from '../theme';
import { TabUpdateProvider } from './TabUpdateProvider';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = {
  Calendar: { area: 'calendar', icon: 'calendar' },
  Tasks: { area: 'tasks', icon: 'checkmark-circle' },
  Lists: { area: 'lists', icon: 'cart' },
  Birthdays: { area: 'birthdays', icon: 'gift' },
  Family: { area: 'family', icon: 'people' },
} as const;

export const TabNavigator = memo(function TabNavigator({
  overdueTaskCount,
}: {
  overdueTaskCount: number;
}): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const { area, icon } = TABS[name];
    return {
      headerShown: false,
      tabBarActiveTintColor: palette[area],
      tabBarInactiveTintColor: palette.secondary,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: {
        ...textStyles.chip,
        fontFamily: fontFamilies.medium,
        fontWeight: 'normal',
      },
      tabBarBadgeStyle: {
        end: -9,
        fontFamily: fontFamilies.semibold,
        fontSize: textStyles.chip.fontSize,
        color: palette.onAccent,
      },
      tabBarStyle: { height: sizes.tabBar + bottom, elevation: 0 },
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} colour={color} />
      ),
    };
  }

  const overdueOptions = {
    tabBarBadge: overdueTaskCount,
    tabBarAccessibilityLabel: `Tasks, ${overdueTaskCount} overdue`,
  };

  return (
    <Tab.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenLayout={({ route, children }) => (
        <AreaContext value={TABS[route.name].area}>
          <TabUpdateProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
          </TabUpdateProvider>
        </AreaContext>
      )}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen
        name="Tasks"
        component={TasksScreen}
        options={overdueTaskCount > 0 ? overdueOptions : {}}
      />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Birthdays" component={BirthdaysScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
    </Tab.Navigator>
  );
});

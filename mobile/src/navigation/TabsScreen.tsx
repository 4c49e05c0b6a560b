import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { BirthdaysScreen } from '../screens/birthdays/BirthdaysScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { AreaContext } from '../theme';
import { FamilyEffects } from './FamilyEffects';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabUpdateProvider } from './TabUpdateProvider';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabsScreen(): ReactNode {
  return (
    <>
      <FamilyEffects />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <AreaContext value={TABS[route.name].area}>
            <TabUpdateProvider>
              <ErrorBoundary>{children}</ErrorBoundary>
            </TabUpdateProvider>
          </AreaContext>
        )}
      >
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Tasks" component={TasksScreen} />
        <Tab.Screen name="Lists" component={ListsScreen} />
        <Tab.Screen name="Birthdays" component={BirthdaysScreen} />
        <Tab.Screen name="Family" component={FamilyScreen} />
      </Tab.Navigator>
    </>
  );
}

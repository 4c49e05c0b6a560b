import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useInviteLinks } from '../hooks/useInviteLinks';
import { useSession } from '../hooks/useSession';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { BirthdayDetailScreen } from '../screens/birthdays/BirthdayDetailScreen';
import { BirthdayEditorScreen } from '../screens/birthdays/BirthdayEditorScreen';
import { BirthdayImportScreen } from '../screens/birthdays/BirthdayImportScreen';
import { GiftIdeaEditorScreen } from '../screens/birthdays/GiftIdeaEditorScreen';
import { CalendarSourcesScreen } from '../screens/calendarSources/CalendarSourcesScreen';
import { EventImportScreen } from '../screens/calendarSources/EventImportScreen';
import { FeedEditorScreen } from '../screens/calendarSources/FeedEditorScreen';
import { FeedEventScreen } from '../screens/calendarSources/FeedEventScreen';
import { EventEditorScreen } from '../screens/events/EventEditorScreen';
import { ChildEditorScreen } from '../screens/family/ChildEditorScreen';
import { FamilyDeletionScreen } from '../screens/family/FamilyDeletionScreen';
import { FamilyNameEditorScreen } from '../screens/family/FamilyNameEditorScreen';
import { FamilySettingsScreen } from '../screens/family/FamilySettingsScreen';
import { MemberDetailScreen } from '../screens/family/MemberDetailScreen';
import { FamilyLoadingScreen } from '../screens/familySetup/FamilyLoadingScreen';
import { FamilySetupScreen } from '../screens/familySetup/FamilySetupScreen';
import { ItemEditorScreen } from '../screens/lists/ItemEditorScreen';
import { ListDetailScreen } from '../screens/lists/ListDetailScreen';
import { ListEditorScreen } from '../screens/lists/ListEditorScreen';
import { ShoppingModeScreen } from '../screens/lists/ShoppingModeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ProfileEditorScreen } from '../screens/settings/ProfileEditorScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { TaskEditorScreen } from '../screens/tasks/TaskEditorScreen';
import { ScreenLayout } from './ScreenLayout';
import { TabsScreen } from './TabsScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  const session = useSession();
  const isMotionReduced = useReducedMotion();
  useInviteLinks();

  function renderScreens(): ReactNode {
    if (session.status !== 'signedIn') {
      return <Stack.Screen name="SignIn" component={SignInScreen} />;
    }
    if (session.user.familyId === null) {
      return <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />;
    }
    if (!session.hasFamily) {
      return <Stack.Screen name="FamilyLoading" component={FamilyLoadingScreen} />;
    }
    return (
      <>
        <Stack.Screen name="Tabs" component={TabsScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="ListDetail" component={ListDetailScreen} />
        <Stack.Screen name="ListEditor" component={ListEditorScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen
          name="ShoppingMode"
          component={ShoppingModeScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Screen name="BirthdayDetail" component={BirthdayDetailScreen} />
        <Stack.Screen name="BirthdayEditor" component={BirthdayEditorScreen} />
        <Stack.Screen name="GiftIdeaEditor" component={GiftIdeaEditorScreen} />
        <Stack.Screen name="BirthdayImport" component={BirthdayImportScreen} />
        <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
        <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
        <Stack.Screen name="FamilySettings" component={FamilySettingsScreen} />
        <Stack.Screen name="FamilyNameEditor" component={FamilyNameEditorScreen} />
        <Stack.Screen name="FamilyDeletion" component={FamilyDeletionScreen} />
        <Stack.Screen
          name="Subscription"
          component={SubscriptionScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="CalendarSources" component={CalendarSourcesScreen} />
        <Stack.Screen name="EventImport" component={EventImportScreen} />
        <Stack.Screen name="FeedEditor" component={FeedEditorScreen} />
        <Stack.Screen name="FeedEvent" component={FeedEventScreen} />
      </>
    );
  }

  return (
    <Stack.Navigator
      screenLayout={({ route, children }) => <ScreenLayout route={route}>{children}</ScreenLayout>}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {renderScreens()}
    </Stack.Navigator>
  );
}

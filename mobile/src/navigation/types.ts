import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Family } from '../api/types';

export type TabParamList = {
  Calendar: undefined;
  Tasks: undefined;
  Lists: undefined;
  Birthdays: undefined;
  Family: undefined;
};

/** Instants are ISO 8601 strings, so that the navigation state stays serialisable. */
export type RootStackParamList = {
  SignIn: undefined;
  FamilySetup: undefined;
  FamilyLoading: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { scope?: 'birthdays' } | undefined;
  EventEditor:
    | { mode: 'create'; start: string }
    | { mode: 'edit' | 'duplicate'; eventId: string; occurrenceStart?: string };
  TaskEditor: { taskId?: string } | undefined;
  ListDetail: { listId: string; itemId?: string };
  ListEditor: { listId?: string; isSettingReminder?: boolean } | undefined;
  ItemEditor: { itemId: string };
  ShoppingMode: { listId: string };
  BirthdayDetail: { birthdayId: string };
  BirthdayEditor: { birthdayId?: string } | undefined;
  GiftIdeaEditor: { birthdayId: string; giftIdeaId?: string };
  BirthdayImport: { source: 'contacts' | 'calendar' };
  MemberDetail: { memberId: string };
  ChildEditor: { memberId?: string } | undefined;
  FamilySettings: undefined;
  FamilyNameEditor: undefined;
  FamilyDeletion: undefined;
  Subscription: { reachedLimit?: keyof Family['freeLimits']; requestedCount?: number } | undefined;
  Settings: undefined;
  ProfileEditor: undefined;
  Activity: undefined;
  CalendarSources: undefined;
  EventImport: { source: 'file' | 'device' };
  FeedEditor: { feedId?: string } | undefined;
  FeedEvent: { feedId: string; eventId: string; occurrenceStart: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

import type { components } from './schema';

export type Schemas = components['schemas'];

export type CalendarEvent = Schemas['Event'];
export type Task = Schemas['Task'];
export type ShoppingList = Schemas['ShoppingList'];
export type ListItem = Schemas['ListItem'];
export type Birthday = Schemas['Birthday'];
export type GiftIdea = Schemas['GiftIdea'];
export type CalendarFeed = Schemas['CalendarFeed'];
export type User = Schemas['User'];
export type Member = Schemas['Member'];
export type Family = Schemas['Family'];
export type Activity = Schemas['Activity'];
export type SyncPage = Schemas['SyncPage'];
export type SubscriptionStatus = SyncPage['subscriptionStatus'];

interface SchemaNameByRecordType {
  events: 'Event';
  tasks: 'Task';
  lists: 'ShoppingList';
  listItems: 'ListItem';
  birthdays: 'Birthday';
  giftIdeas: 'GiftIdea';
  calendarFeeds: 'CalendarFeed';
}

export type RecordType = keyof SchemaNameByRecordType;
export type RecordOf<Type extends RecordType> = Schemas[SchemaNameByRecordType[Type]];

/** The body of a create request, without the fields that the sync engine adds. */
export type CreateFields<Type extends RecordType> = Omit<
  Schemas[`${SchemaNameByRecordType[Type]}Create`],
  'id' | 'updatedAt'
>;

/** The body of an update request, without the field that the sync engine adds. */
export type UpdateFields<Type extends RecordType> = Omit<
  Schemas[`${SchemaNameByRecordType[Type]}Update`],
  'updatedAt'
>;

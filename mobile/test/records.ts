import type {
  Birthday,
  CalendarEvent,
  CalendarFeed,
  Family,
  GiftIdea,
  ListItem,
  Member,
  RecordOf,
  RecordType,
  ShoppingList,
  SyncPage,
  Task,
  User,
} from '../src/api/types';
import { getDefaultFields } from '../src/sync/applyMutation';

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

/** The signed-in user, who by default owns the family and every record. */
export const USER_ID = createId();
export const FAMILY_ID = createId();

const UPDATED_AT = '2026-01-01T00:00:00.000Z';

function buildRecord<Type extends RecordType>(recordType: Type, fields: Partial<RecordOf<Type>>) {
  return {
    id: createId(),
    familyId: FAMILY_ID,
    updatedAt: UPDATED_AT,
    updatedBy: USER_ID,
    serverUpdatedAt: UPDATED_AT,
    ...getDefaultFields(USER_ID)[recordType],
    ...fields,
  } as RecordOf<Type>;
}

export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  const start = overrides.start ?? '2027-01-11T08:00:00.000Z';
  const end = overrides.end ?? new Date(Date.parse(start) + 3_600_000).toJSON();
  return buildRecord('events', { title: 'Dentist', start, end, ...overrides });
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return buildRecord('tasks', { title: 'Take out the bins', ...overrides });
}

export function buildList(overrides: Partial<ShoppingList> = {}): ShoppingList {
  return buildRecord('lists', { name: 'Groceries', ...overrides });
}

export function buildListItem(overrides: Partial<ListItem> = {}): ListItem {
  return buildRecord('listItems', {
    listId: overrides.listId ?? createId(),
    name: 'Milk',
    ...overrides,
  });
}

export function buildBirthday(overrides: Partial<Birthday> = {}): Birthday {
  return buildRecord('birthdays', { name: 'Grandma', month: 3, day: 14, ...overrides });
}

export function buildGiftIdea(overrides: Partial<GiftIdea> = {}): GiftIdea {
  return buildRecord('giftIdeas', { birthdayId: createId(), text: 'Scarf', ...overrides });
}

export function buildCalendarFeed(overrides: Partial<CalendarFeed> = {}): CalendarFeed {
  return buildRecord('calendarFeeds', {
    url: 'https://school.example/term.ics',
    name: 'School',
    colour: '#4CBF73',
    ...overrides,
  });
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: createId(),
    displayName: 'Sam',
    colour: '#F5A13D',
    isChild: false,
    photoVersion: null,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    authId: 'noor@example.com',
    displayName: 'Noor',
    colour: '#4F9DF5',
    familyId: FAMILY_ID,
    pushEnabled: true,
    changeAlertsEnabled: true,
    defaultReminderOffset: null,
    defaultVisibility: 'shared',
    photoVersion: null,
    ...overrides,
  };
}

export function buildFamily(overrides: Partial<Family> = {}): Family {
  return {
    id: FAMILY_ID,
    name: 'Home',
    ownerId: USER_ID,
    inviteCode: 'K7M2QX',
    inviteExpiresAt: '2100-01-01T00:00:00.000Z',
    inviteUrl: 'https://kinweek.example/invite/K7M2QX',
    premium: false,
    premiumUntil: null,
    freeLimits: { members: 3, lists: 2, birthdays: 30 },
    usage: { members: 1, lists: 0, birthdays: 0 },
    supportContact: null,
    ...overrides,
  };
}

/** Returns a page with nothing new. */
export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return {
    cursor: UPDATED_AT,
    hasMore: false,
    serverTimestamp: new Date().toISOString(),
    subscriptionStatus: 'none',
    user: null,
    family: null,
    members: null,
    events: [],
    tasks: [],
    lists: [],
    listItems: [],
    birthdays: [],
    giftIdeas: [],
    calendarFeeds: [],
    removed: [],
    ...overrides,
  };
}

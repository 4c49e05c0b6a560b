import { screen } from '@testing-library/react-native';

import { createSyncedEngine } from '../../../test/createSyncedEngine';
import { enterText, pressControl } from '../../../test/interactions';
import {
  buildBirthday,
  buildCalendarFeed,
  buildGiftIdea,
  buildList,
  buildListItem,
} from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { RECORD_RULES } from '../../sync/recordTypes';
import { BirthdayEditorScreen } from '../birthdays/BirthdayEditorScreen';
import { GiftIdeaEditorScreen } from '../birthdays/GiftIdeaEditorScreen';
import { FeedEditorScreen } from '../calendarSources/FeedEditorScreen';
import { ItemEditorScreen } from '../lists/ItemEditorScreen';
import { ListEditorScreen } from '../lists/ListEditorScreen';

const list = buildList();
const item = buildListItem({ listId: list.id });
const birthday = buildBirthday();
const giftIdea = buildGiftIdea({ birthdayId: birthday.id });
const feed = buildCalendarFeed();

const EDITORS = {
  listItems: {
    screens: { ItemEditor: ItemEditorScreen },
    params: { itemId: item.id },
    label: 'Name',
  },
  lists: {
    screens: { ListEditor: ListEditorScreen },
    params: { listId: list.id },
    label: 'List name',
  },
  birthdays: {
    screens: { BirthdayEditor: BirthdayEditorScreen },
    params: { birthdayId: birthday.id },
    label: 'Name',
  },
  giftIdeas: {
    screens: { GiftIdeaEditor: GiftIdeaEditorScreen },
    params: { birthdayId: birthday.id, giftIdeaId: giftIdea.id },
    label: 'Gift idea',
  },
  calendarFeeds: {
    screens: { FeedEditor: FeedEditorScreen },
    params: { feedId: feed.id },
    label: 'Name',
  },
};

async function deleteDuringEdit({ label, ...editor }, removedRecord) {
  const { engine, receiveSyncPage } = await createSyncedEngine({
    lists: [list],
    listItems: [item],
    birthdays: [birthday],
    giftIdeas: [giftIdea],
    calendarFeeds: [feed],
  });
  await renderApp({ ...editor, engine });
  await enterText(label, 'Typed text');
  await receiveSyncPage({ removed: [removedRecord] });
  return engine;
}

test.each([
  ['listItems', item],
  ['lists', list],
  ['birthdays', birthday],
  ['giftIdeas', giftIdea],
  ['calendarFeeds', feed],
])(
  'Save adds the draft to %s after another member deletes the record',
  async (recordType, { id }) => {
    const engine = await deleteDuringEdit(EDITORS[recordType], { recordType, id });

    await pressControl('button', 'Save');

    expect(engine.getRecords(recordType)).toMatchObject([
      { [RECORD_RULES[recordType].nameField]: 'Typed text' },
    ]);
  },
);

test.each([
  ['listItems', { recordType: 'lists', id: list.id }],
  ['giftIdeas', { recordType: 'birthdays', id: birthday.id }],
])(
  'the editor of %s asks before it discards a draft whose parent is deleted',
  async (recordType, parent) => {
    await deleteDuringEdit(EDITORS[recordType], parent);

    await pressControl('button', 'Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  },
);

test('a gift idea cannot be saved after its birthday is deleted', async () => {
  await deleteDuringEdit(EDITORS.giftIdeas, { recordType: 'birthdays', id: birthday.id });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

import { screen } from '@testing-library/react-native';

import { createTestEngine, type FamilyData } from '../../../../test/createTestEngine';
import { enterText, pressControl } from '../../../../test/interactions';
import {
  buildBirthday,
  buildFamily,
  buildGiftIdea,
  buildMember,
  USER_ID,
} from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import type { Birthday } from '../../../api/types';
import { BirthdayDetailScreen } from '../BirthdayDetailScreen';
import { BirthdayEditorScreen } from '../BirthdayEditorScreen';
import { BirthdaysScreen } from '../BirthdaysScreen';
import { GiftIdeaEditorScreen } from '../GiftIdeaEditorScreen';

const TOM = buildMember({ displayName: 'Tom' });
const MEMBERS = [buildMember({ id: USER_ID, displayName: 'Noor' }), TOM];
const EDITOR_SCREENS = {
  BirthdayEditor: BirthdayEditorScreen,
  GiftIdeaEditor: GiftIdeaEditorScreen,
};

async function renderTab(data?: FamilyData) {
  return renderApp({
    screens: { Tabs: BirthdaysScreen, ...EDITOR_SCREENS },
    engine: await createTestEngine(data),
  });
}

async function renderDetail(fields?: Partial<Birthday>) {
  const birthday = buildBirthday(fields);
  const giftIdeas = [buildGiftIdea({ birthdayId: birthday.id, text: 'Scarf', priceEstimate: 40 })];
  return renderApp({
    screens: { BirthdayDetail: BirthdayDetailScreen, ...EDITOR_SCREENS },
    params: { birthdayId: birthday.id },
    engine: await createTestEngine({ members: MEMBERS, birthdays: [birthday], giftIdeas }),
  });
}

async function enterBirthday(month: string, day: string, year: string) {
  await pressControl('button', 'Add manually');
  await enterText('Name', 'Leo');
  await pressControl('radio', month);
  await enterText('Day', day);
  await enterText('Year of birth', year);
}

// A closed sheet unmounts on a timer, which would otherwise fire outside `act`.
beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: false, doNotFake: ['nextTick', 'queueMicrotask'] });
});

describe('editor', () => {
  test('saves 29 February with no year', async () => {
    const { engine } = await renderTab();
    await enterBirthday('February', '29', '');

    await pressControl('button', 'Save');

    expect(engine.getRecords('birthdays')).toMatchObject([
      { name: 'Leo', month: 2, day: 29, year: null },
    ]);
  });

  test.each([
    ['February', '29', '2015', '2015 had no 29 February.'],
    ['April', '31', '', 'That month has no day 31.'],
  ])('refuses %s %s %s', async (month, day, year, expectedError) => {
    const { engine } = await renderTab();
    await enterBirthday(month, day, year);

    await pressControl('button', 'Save');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(engine.getRecords('birthdays')).toEqual([]);
  });

  test("another month clears the day's error", async () => {
    await renderTab();
    await enterBirthday('April', '31', '');
    await pressControl('button', 'Save');

    await pressControl('radio', 'May');

    expect(screen.queryByText('That month has no day 31.')).toBeNull();
  });

  test('adding at the free limit opens Subscription', async () => {
    const { navigation } = await renderTab({
      family: buildFamily({ usage: { members: 1, lists: 0, birthdays: 30 } }),
    });

    await pressControl('button', 'Add manually');

    expect(navigation.getCurrentRoute()?.name).toBe('Subscription');
  });

  test('deleting closes both the editor and Birthday Detail', async () => {
    const { engine, navigation } = await renderDetail();
    await pressControl('button', 'Edit');
    await pressControl('button', 'Delete birthday');

    await pressControl('button', 'Delete');

    expect(engine.getRecords('birthdays')).toEqual([]);
    expect(navigation.canGoBack()).toBe(false);
  });
});

describe('Birthday Detail', () => {
  test('only the owner can change sharing', async () => {
    await renderDetail({ ownerId: TOM.id });

    expect(screen.getByRole('switch', { name: 'Shared with family' })).toBeDisabled();
  });

  test('saves a reminder as soon as it is chosen', async () => {
    const { engine } = await renderDetail();
    await pressControl('button', /^Remind/);

    await pressControl('radio', '2 weeks before');

    expect(engine.getRecords('birthdays')).toMatchObject([{ remindDaysBefore: 14 }]);
  });

  test('accepting the suggested link hides the gift ideas from that member', async () => {
    await renderDetail({ name: 'Tom Hart' });

    await pressControl('button', 'Link');

    expect(screen.getByText('Hidden from Tom. Only you can see these gift ideas.')).toBeVisible();
  });

  test('a link to the user needs confirmation', async () => {
    const { engine } = await renderDetail({ name: 'Noor' });

    await pressControl('button', 'Link');

    expect(screen.getByText('Link this birthday to you?')).toBeOnTheScreen();
    expect(engine.getRecords('birthdays')).toMatchObject([{ linkedUserId: null }]);
  });

  test.each([/Scarf/, /Add gift idea/, /Family member/])(
    'the linked member has no button %s',
    async (name) => {
      await renderDetail({ linkedUserId: USER_ID });

      expect(screen.getByText('Gift ideas for you stay hidden.')).toBeVisible();
      expect(screen.queryByRole('button', { name })).toBeNull();
    },
  );
});

describe('gift ideas', () => {
  test('a price with a decimal comma adds to the total', async () => {
    await renderDetail();
    await pressControl('button', 'Add gift idea');
    await enterText('Gift idea', 'Book');
    await enterText('Price estimate', '12,50');

    await pressControl('button', 'Save');

    expect(screen.getByText('About £52.50')).toBeVisible();
  });

  test('the badge changes the status', async () => {
    const { engine } = await renderDetail();
    await pressControl('button', 'Status of Scarf: Idea');

    await pressControl('button', 'Mark as bought');

    expect(engine.getRecords('giftIdeas')).toMatchObject([{ status: 'bought' }]);
  });

  test('Undo restores a deleted gift idea', async () => {
    const { engine } = await renderDetail();
    await pressControl('button', /^Scarf/);
    await pressControl('button', 'Delete gift idea');

    await pressControl('button', 'Undo');

    expect(engine.getRecords('giftIdeas')).toMatchObject([{ text: 'Scarf' }]);
  });
});

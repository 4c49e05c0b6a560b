import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { createTestEngine } from '../../../../test/createTestEngine';
import { enterText } from '../../../../test/interactions';
import { buildList, buildListItem } from '../../../../test/records';
import { pickDateTime, renderApp } from '../../../../test/renderApp';
import { advanceTime, enableManualTimers } from '../../../../test/timers';
import { CheckCircle } from '../../../components/CheckCircle';
import { SETTLE_DELAY_MS } from '../../../hooks/useSettledValue';
import { planItemDeletion, planItemUpdate } from '../../../lib/lists/itemEdits';
import { AnimatedCell } from '../AnimatedCell';
import { ItemEditorScreen } from '../ItemEditorScreen';
import { ListDetailScreen } from '../ListDetailScreen';
import { ListEditorScreen } from '../ListEditorScreen';
import { ListsScreen } from '../ListsScreen';
import { ShoppingModeScreen } from '../ShoppingModeScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// Every item row renders one CheckCircle, so its calls count the row renders.
jest.mock('../../../components/CheckCircle', () => ({
  CheckCircle: jest.fn(jest.requireActual('../../../components/CheckCircle').CheckCircle),
}));

jest.mock('../AnimatedCell', () => {
  const actual = jest.requireActual('../AnimatedCell');
  return { ...actual, AnimatedCell: jest.fn(actual.AnimatedCell) };
});

const SCREENS = {
  Tabs: ListsScreen,
  ListDetail: ListDetailScreen,
  ListEditor: ListEditorScreen,
  ItemEditor: ItemEditorScreen,
  ShoppingMode: ShoppingModeScreen,
};
const LIST = buildList({ name: 'Weekly shop' });
const PARTY_LIST = buildList({ name: 'Party' });
const MILK = buildListItem({ listId: LIST.id, name: 'Milk', position: 0 });
const EGGS = buildListItem({ listId: LIST.id, name: 'Eggs', position: 1 });

async function renderRoute(routeName, { params = { listId: LIST.id }, ...data } = {}) {
  const engine = await createTestEngine({ lists: [LIST], listItems: [MILK, EGGS], ...data });
  return renderApp({ screens: { [routeName]: SCREENS[routeName], ...SCREENS }, params, engine });
}

function pressLabel(name) {
  return fireEventAsync.press(screen.queryByLabelText(name) ?? screen.getByText(name));
}

async function addText(text) {
  await enterText('New item', text);
  await fireEventAsync(screen.getByLabelText('New item'), 'submitEditing');
}

beforeEach(() => {
  enableManualTimers({ now: new Date(2027, 0, 13, 12) });
  jest.clearAllMocks();
});

describe('Lists', () => {
  test('shows the empty state when there is no list', async () => {
    await renderRoute('Tabs', { lists: [], listItems: [] });

    expect(screen.getByText('No lists yet')).toBeVisible();
  });

  test('shows the bought count of each list', async () => {
    await renderRoute('Tabs', { listItems: [MILK, { ...EGGS, bought: true }] });

    expect(screen.getByText('1 of 2 bought')).toBeVisible();
  });

  test.each([
    ['ListEditor', [LIST]],
    ['Subscription', [LIST, PARTY_LIST]],
  ])('opens %s from "New list", according to the free limit', async (routeName, lists) => {
    const { navigation } = await renderRoute('Tabs', { lists });

    await act(async () => void pressLabel('New list'));

    expect(navigation.getCurrentRoute().name).toBe(routeName);
  });
});

describe('List Editor', () => {
  test('opens the list that it creates', async () => {
    const { engine, navigation } = await renderRoute('ListEditor', { params: {} });
    await enterText('List name', ' Camping ');
    await pressLabel('Holiday');

    await pressLabel('Save');

    const { listId } = navigation.getCurrentRoute().params;
    expect(engine.getRecord('lists', listId)).toMatchObject({ name: 'Camping', icon: 'airplane' });
  });

  test('renames a list', async () => {
    const { engine } = await renderRoute('ListEditor');
    await enterText('List name', 'Big shop');

    await pressLabel('Save');

    expect(engine.getRecord('lists', LIST.id).name).toBe('Big shop');
  });

  test.each([
    [' ', 'Give the list a name.'],
    ['a'.repeat(41), 'Use at most 40 characters (now 41).'],
  ])('refuses the name %j', async (name, message) => {
    await renderRoute('ListEditor');
    await enterText('List name', name);

    await pressLabel('Save');

    expect(screen.getByText(message)).toBeVisible();
  });

  test('refuses a reminder in the past', async () => {
    await renderRoute('ListEditor', { params: { listId: LIST.id, isSettingReminder: true } });

    await pickDateTime('Reminder time', new Date(2027, 0, 13, 9));

    expect(screen.getByText('Choose a time in the future.')).toBeVisible();
  });
});

describe('List Detail', () => {
  test('previews the parsed quantity', async () => {
    await renderRoute('ListDetail');

    await enterText('New item', 'Omega 3');

    expect(screen.getByText('Omega · 3')).toBeVisible();
  });

  test('keeps the text as typed with one tap', async () => {
    await renderRoute('ListDetail');
    await enterText('New item', 'Omega 3');

    await pressLabel('Keep as typed');

    expect(screen.getByRole('checkbox', { name: 'Omega 3' })).toBeOnTheScreen();
  });

  test.each([
    ['a'.repeat(61), 'Use at most 60 characters (now 61).'],
    ['Rice 10000', 'The quantity can be at most 9999.'],
  ])('keeps the invalid text %j and says why', async (text, message) => {
    await renderRoute('ListDetail');

    await addText(text);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('New item')).toHaveDisplayValue(text);
  });

  test('keeps the text when the item cannot be stored', async () => {
    const { engine } = await renderRoute('ListDetail');
    jest.spyOn(engine, 'saveEdits').mockRejectedValue(new Error('disk full'));

    await addText('Rice');

    expect(screen.getByLabelText('New item')).toHaveDisplayValue('Rice');
  });

  test('adds one item per pasted line', async () => {
    await renderRoute('ListDetail');

    await addText('- Rice\n- Jam\n- milk');

    expect(screen.getByText('0 of 4 bought')).toBeVisible();
  });

  test('undoes a paste', async () => {
    await renderRoute('ListDetail');
    await addText('Rice\nJam');

    await pressLabel('Undo');

    expect(screen.getByText('0 of 2 bought')).toBeVisible();
  });

  test('deletes an item through its accessibility action', async () => {
    const { engine } = await renderRoute('ListDetail');
    const event = { nativeEvent: { actionName: 'delete' } };

    await fireEventAsync(screen.getByLabelText('Edit Milk'), 'accessibilityAction', event);

    expect(engine.getRecords('listItems')).toEqual([EGGS]);
  });

  test('stores the reminder that is chosen from the bell', async () => {
    const { engine } = await renderRoute('ListDetail');
    await pressLabel('Set a reminder');

    await pressLabel('Saturday morning');

    expect(engine.getRecord('lists', LIST.id).reminderAt).toBe(
      new Date(2027, 0, 16, 9).toISOString(),
    );
  });

  test('unticks all items', async () => {
    await renderRoute('ListDetail', { listItems: [{ ...MILK, bought: true }, EGGS] });
    await pressLabel('List options');

    await pressLabel('Untick all items');

    expect(screen.getByText('0 of 2 bought')).toBeVisible();
  });

  test('deletes the list after confirmation', async () => {
    const { engine } = await renderRoute('ListDetail');
    await pressLabel('List options');
    await pressLabel('Delete list');

    await pressLabel('Delete');

    expect(engine.getRecords('lists')).toEqual([]);
  });
});

describe('Item Editor', () => {
  const params = { itemId: MILK.id };

  test('moves the item to another list', async () => {
    const { engine } = await renderRoute('ItemEditor', { params, lists: [LIST, PARTY_LIST] });
    await pressLabel('List, Weekly shop');
    await pressLabel('Party');

    await pressLabel('Save');

    expect(engine.getRecord('listItems', MILK.id).listId).toBe(PARTY_LIST.id);
  });

  test('keeps a change to another field that arrives while it is open', async () => {
    const { engine } = await renderRoute('ItemEditor', { params });
    await enterText('Quantity', '1,5');
    await act(() => engine.saveEdits([planItemUpdate(MILK.id, { name: 'Oat milk' })]));

    await pressLabel('Save');

    expect(engine.getRecord('listItems', MILK.id)).toMatchObject({
      name: 'Oat milk',
      quantity: 1.5,
    });
  });

  test('refuses a quantity out of range', async () => {
    await renderRoute('ItemEditor', { params });
    await enterText('Quantity', '0');

    await pressLabel('Save');

    expect(screen.getByText('The quantity must be more than 0.')).toBeVisible();
  });
});

describe('Shopping Mode', () => {
  test('ticks a row at once, with haptic feedback', async () => {
    await renderRoute('ShoppingMode');

    await pressLabel('Milk');

    expect(screen.getByRole('checkbox', { name: /Milk/ })).toBeChecked();
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('unticks a row on a second tap', async () => {
    await renderRoute('ShoppingMode');
    await pressLabel('Milk');

    await pressLabel('Milk');

    expect(screen.getByRole('checkbox', { name: /Milk/ })).not.toBeChecked();
  });

  test('moves a ticked row to Bought after the pause', async () => {
    await renderRoute('ShoppingMode');
    await pressLabel('Milk');

    await advanceTime(SETTLE_DELAY_MS);

    expect(screen.getByText('Bought')).toBeOnTheScreen();
  });

  test('restarts the pause with each tick', async () => {
    await renderRoute('ShoppingMode');
    await pressLabel('Milk');
    await advanceTime(SETTLE_DELAY_MS - 1);

    await pressLabel('Eggs');
    await advanceTime(SETTLE_DELAY_MS - 1);

    expect(screen.queryByText('Bought')).toBeNull();
  });

  test('moves no row while a finger is on the list', async () => {
    await renderRoute('ShoppingMode');
    await pressLabel('Milk');

    await fireEventAsync(screen.getByText('Eggs'), 'touchStart');
    await advanceTime(3 * SETTLE_DELAY_MS);

    expect(screen.queryByText('Bought')).toBeNull();
  });

  test('keeps the row of an item that is deleted elsewhere until the pause ends', async () => {
    const { engine } = await renderRoute('ShoppingMode');

    await act(() => engine.saveEdits([planItemDeletion(MILK.id)]));

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('shows a forgotten item as soon as it is added', async () => {
    await renderRoute('ShoppingMode');
    await pressLabel('Add a forgotten item');

    await addText('Butter');

    expect(screen.getByRole('checkbox', { name: /Butter/ })).toBeOnTheScreen();
  });

  test.each([
    ['ShoppingMode', true],
    ['ListDetail', false],
  ])('keeps the screen awake in %s: %s', async (routeName, expected) => {
    await renderRoute(routeName);

    expect(useKeepAwake.mock.calls.length > 0).toBe(expected);
  });
});

describe.each(['ListDetail', 'ShoppingMode'])('%s with 500 items', (routeName) => {
  const listItems = Array.from({ length: 500 }, (_, position) =>
    buildListItem({ listId: LIST.id, name: `Part ${position}`, position }),
  );

  test('ticking one item of 500 re-renders only the rows that changed', async () => {
    await renderRoute(routeName, { listItems });
    // FlashList mounts its first rows over several frames.
    await advanceTime(100);
    CheckCircle.mockClear();

    await pressLabel('Part 3');

    expect(CheckCircle.mock.calls.map(([props]) => props.isChecked)).toEqual([true]);
  });

  test('ticking an item re-renders no cell of the list', async () => {
    await renderRoute(routeName, { listItems });
    await advanceTime(100);
    AnimatedCell.mockClear();

    await pressLabel('Part 3');

    expect(AnimatedCell).not.toHaveBeenCalled();
  });
});

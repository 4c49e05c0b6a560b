import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createTestEngine } from '../../../../test/createTestEngine';
import { enterText } from '../../../../test/interactions';
import {
  buildBirthday,
  buildEvent,
  buildList,
  buildListItem,
  buildTask,
} from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { enableManualTimers } from '../../../../test/timers';
import { SearchScreen } from '../SearchScreen';

const EVENT = buildEvent({
  title: 'Rosa swims',
  start: '2027-01-04T16:00:00.000Z',
  end: '2027-01-04T17:00:00.000Z',
  timeZone: 'UTC',
  repeat: 'weekly',
});
const TASK = buildTask({ title: 'Call Rosa' });
const LIST = buildList({ name: 'Party for Rosa' });
const ITEM = buildListItem({ listId: LIST.id, name: 'Card for Rosa' });
const BIRTHDAY = buildBirthday({ name: 'Grandma Rosa' });
const RECORDS = {
  events: [EVENT],
  tasks: [TASK],
  lists: [LIST],
  listItems: [ITEM],
  birthdays: [BIRTHDAY],
};

async function renderSearch(query, { params, records = RECORDS } = {}) {
  const engine = await createTestEngine(records);
  const app = await renderApp({ screens: { Search: SearchScreen }, params, engine });
  await enterText('Search', query);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

beforeEach(() => {
  enableManualTimers({ now: new Date('2027-01-13T12:00:00Z') });
});

describe('SearchScreen', () => {
  test.each([
    [
      /^Rosa swims/,
      'EventEditor',
      { eventId: EVENT.id, occurrenceStart: '2027-01-18T16:00:00.000Z' },
    ],
    [/^Call Rosa/, 'TaskEditor', { taskId: TASK.id }],
    [/^Party for Rosa, Shopping list/, 'ListDetail', { listId: LIST.id }],
    [/^Card for Rosa/, 'ListDetail', { listId: LIST.id, itemId: ITEM.id }],
    [/^Grandma Rosa/, 'BirthdayDetail', { birthdayId: BIRTHDAY.id }],
  ])('opens the result %s in %s', async (label, name, params) => {
    const { navigation } = await renderSearch('rosa');

    await fireEventAsync.press(screen.getByLabelText(label));

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
  });

  test('lists only birthdays in the birthday scope', async () => {
    await renderSearch('rosa', { params: { scope: 'birthdays' } });

    expect(screen.getByLabelText(/Rosa/)).toHaveAccessibleName(/^Grandma Rosa/);
  });

  test('says when nothing matches', async () => {
    await renderSearch('zebra');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('expands a long section', async () => {
    const tasks = Array.from({ length: 7 }, () => buildTask({ title: 'Bins' }));
    await renderSearch('bins', { records: { tasks } });

    await fireEventAsync.press(screen.getByText('Show all 7 tasks'));

    expect(screen.getAllByLabelText(/^Bins/)).toHaveLength(7);
  });
});

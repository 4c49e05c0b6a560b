import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestEngine } from '../../../test/createTestEngine';
import { buildTask } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, enableManualTimers } from '../../../test/timers';
import { useRecord } from '../../hooks/useRecords';
import { HIDDEN_TAB_DEBOUNCE_MS, TabUpdateProvider } from '../TabUpdateProvider';

const task = buildTask({ title: 'Bins' });

function TaskTitle() {
  return <Text testID="title">{useRecord('tasks', task.id).title}</Text>;
}

function Tab() {
  return (
    <TabUpdateProvider>
      <TaskTitle />
    </TabUpdateProvider>
  );
}

function getTitle() {
  return screen.getByTestId('title', { includeHiddenElements: true });
}

async function renderTab({ isHidden }) {
  const engine = await createTestEngine({ tasks: [task] });
  const { navigation } = await renderApp({ screens: { Tabs: Tab }, engine });
  if (isHidden) await act(async () => navigation.navigate('Search'));
  const renameTask = (title) =>
    act(() =>
      engine.saveEdits([{ action: 'update', recordType: 'tasks', id: task.id, fields: { title } }]),
    );
  return { navigation, renameTask };
}

beforeEach(() => enableManualTimers());

test('a focused tab shows an edit at once', async () => {
  const { renameTask } = await renderTab({ isHidden: false });

  await renameTask('Recycling');

  expect(getTitle()).toHaveTextContent('Recycling');
});

test('an edit does not render a hidden tab', async () => {
  const { renameTask } = await renderTab({ isHidden: true });

  await renameTask('Recycling');

  expect(getTitle()).toHaveTextContent('Bins');
});

test('a hidden tab shows an edit after a pause', async () => {
  const { renameTask } = await renderTab({ isHidden: true });
  await renameTask('Recycling');

  await advanceTime(HIDDEN_TAB_DEBOUNCE_MS);

  expect(getTitle()).toHaveTextContent('Recycling');
});

test('a hidden tab shows an edit as soon as it is focused', async () => {
  const { navigation, renameTask } = await renderTab({ isHidden: true });
  await renameTask('Recycling');

  await act(async () => navigation.goBack());

  expect(getTitle()).toHaveTextContent('Recycling');
});

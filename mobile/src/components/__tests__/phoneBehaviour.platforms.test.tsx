import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderApp } from '../../../test/renderApp';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { ScreenLayout } from '../../navigation/ScreenLayout';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { DateTimeField } from '../DateTimeField';
import { EditorScreen } from '../EditorScreen';
import { NativeDateTimeInput } from '../NativeDateTimeInput';
import { Screen } from '../Screen';
import { SelectRow } from '../SelectRow';
import { Text } from '../Text';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: [], advanceTimers: false });
});

function renderScreen(Component, services) {
  return renderApp({ screens: { Subscription: Component }, services });
}

function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

function getHostView(Component) {
  return screen.UNSAFE_getByType(Component).findByType('View');
}

function resumeApp() {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
}

describe('safe areas', () => {
  beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 }));

  test('a screen clears the status bar', async () => {
    await renderScreen(() => <Screen />);

    expect(getHostView(Screen)).toHaveStyle({ paddingTop: 47 });
  });

  test('a bottom bar clears the home bar, and drops that space above the keyboard', async () => {
    await renderScreen(() => <BottomBar />);

    expect(getHostView(BottomBar)).toHaveStyle({ paddingBottom: 34 + 12 });
    expect(getHostView(BottomBar)).toHaveProp('offset', { opened: 34 });
  });
});

describe('toasts', () => {
  function ToastScreen() {
    const showToast = useToast();
    return <Button label="Copy" onPress={() => showToast({ message: 'Copied' })} />;
  }

  test('a toast is inside the screen in front, so a native modal cannot cover it', async () => {
    await renderScreen(ToastScreen);

    await pressButton('Copy');

    expect(
      within(screen.UNSAFE_getAllByType(ScreenLayout).at(-1)).getByText('Copied'),
    ).toBeVisible();
  });

  test('a toast is announced', async () => {
    await renderScreen(ToastScreen);

    await pressButton('Copy');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
  });
});

describe('sheets', () => {
  function SheetScreen() {
    return <SelectRow title="Remind" options={[{ value: 1, label: 'Never' }]} value={1} />;
  }

  test('a sheet is inside the screen in front, so a native modal cannot cover it', async () => {
    await renderScreen(SheetScreen);

    await pressButton('Remind, Never');

    expect(
      within(screen.UNSAFE_getAllByType(ScreenLayout).at(-1)).getByRole('radio'),
    ).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('the back button closes an open sheet and keeps its screen', async () => {
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      const { navigation } = await renderScreen(SheetScreen);
      await pressButton('Remind, Never');

      await act(async () => addBackListener.mock.calls.findLast(([, listener]) => listener()));

      expect(screen.queryByRole('radio')).toBeNull();
      expect(navigation.getCurrentRoute().name).toBe('Subscription');
    });
  }
});

describe('editors', () => {
  const saveDraft = jest.fn(() => new Promise(() => {}));

  function DirtyEditor() {
    useDiscardGuard(true);
    return <EditorScreen title="Edit" onSave={saveDraft} />;
  }

  test.each([
    ['Keep editing', 'Subscription'],
    ['Discard', 'FamilyLoading'],
  ])('going back with changes and choosing "%s" ends on %s', async (choice, expectedRoute) => {
    const { navigation } = await renderScreen(DirtyEditor);
    await act(async () => navigation.goBack());

    await pressButton(choice);

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });

  test('a double tap on Save saves once', async () => {
    await renderScreen(DirtyEditor);

    await pressButton('Save');
    await pressButton('Save');

    expect(saveDraft).toHaveBeenCalledTimes(1);
  });
});

test('a date field reports the date from the platform’s picker', async () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 0, 20);
  const picker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
  await renderScreen(
    () => (
      <DateTimeField
        label="Start date"
        mode="date"
        value={new Date(2027, 0, 14)}
        onChange={onChange}
      />
    ),
    { DateTimeInput: NativeDateTimeInput },
  );
  await pressButton('Start date, Thu 14 Jan');

  picker.mock.lastCall[0].onValueChange({}, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

test.each([
  ['dark', 'light'],
  ['light', 'dark'],
])('the %s appearance has a %s status bar', async (appearance, expectedStyle) => {
  const { engine } = await renderScreen(() => <Screen />);

  await act(() => engine.deviceValues.set('appearance', appearance));

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
});

test('resuming on a later day updates today', async () => {
  await renderScreen(function TodayScreen() {
    return <Text>{useToday().toDateString()}</Text>;
  });
  jest.setSystemTime(new Date(2027, 0, 20, 8));

  await resumeApp();

  expect(screen.getByText('Wed Jan 20 2027')).toBeVisible();
});

test('resuming in another time zone updates the zone', async () => {
  let timeZone = 'Europe/Berlin';
  function ZoneScreen() {
    return <Text>{useTimeZone()}</Text>;
  }
  await renderScreen(ZoneScreen, { getLocaleSettings: () => ({ languageTag: 'en-GB', timeZone }) });
  timeZone = 'Pacific/Auckland';

  await resumeApp();

  expect(screen.getByText('Pacific/Auckland')).toBeVisible();
});

test('a screen that throws is replaced by a message with "Try again"', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  await renderScreen(() => {
    throw new Error('Render failed');
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  logError.mockRestore();
});

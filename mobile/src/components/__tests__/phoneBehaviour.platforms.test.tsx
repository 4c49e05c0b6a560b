import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { resumeApp } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { enableManualTimers } from '../../../test/timers';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { ScreenLayout } from '../../navigation/ScreenLayout';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { CodeInput } from '../CodeInput';
import { DateTimeField } from '../DateTimeField';
import { EditorScreen } from '../EditorScreen';
import { KeyboardSpacer } from '../KeyboardSpacer';
import { NativeDateTimeInput } from '../NativeDateTimeInput';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { SelectRow } from '../SelectRow';
import { Text } from '../Text';
import { TextField } from '../TextField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  enableManualTimers();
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

describe('keyboard avoidance', () => {
  beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 }));

  test.each([
    [0, 0],
    [336, 336 - 34],
  ])('a keyboard of height %i shortens a list by %i', async (keyboardHeight, expectedHeight) => {
    useReanimatedKeyboardAnimation.mockReturnValue({ height: { value: -keyboardHeight } });

    await renderScreen(KeyboardSpacer);

    expect(getHostView(KeyboardSpacer)).toHaveStyle({ height: expectedHeight });
  });

  test('a form keeps its focused field above a bottom bar on the keyboard', async () => {
    const bottomBarHeight = 73;

    await renderScreen(() => <ScrollContent testID="form" />);

    expect(screen.getByTestId('form').props.bottomOffset).toBeGreaterThan(bottomBarHeight);
  });

  test('a form passes the first tap to its controls while the keyboard is open', async () => {
    await renderScreen(() => <ScrollContent testID="form" />);

    expect(screen.getByTestId('form')).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });
});

describe('fields', () => {
  test('a code field keeps its caret, which the Paste menu needs', async () => {
    await renderScreen(() => <CodeInput label="Code" value="" />);

    expect(screen.getByLabelText('Code')).not.toHaveProp('caretHidden', true);
  });

  test('an error is announced where the platform has no live regions', async () => {
    await renderScreen(() => <TextField label="Name" error="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Platform.select({ ios: [['Enter a name.']], android: [] }),
    );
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

  test('opening a sheet closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderScreen(SheetScreen);

    await pressButton('Remind, Never');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('an open sheet hides its screen from screen readers', async () => {
    await renderScreen(SheetScreen);

    await pressButton('Remind, Never');

    expect(screen.queryByRole('button', { name: 'Remind, Never' })).toBeNull();
  });

  test('a closed sheet returns its screen to screen readers', async () => {
    await renderScreen(SheetScreen);
    await pressButton('Remind, Never');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Remind, Never' })).toBeVisible();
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

  test('the discard dialog hides the editor from screen readers', async () => {
    await renderScreen(DirtyEditor);

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('the discard dialog’s height limit is in points, because a percentage clips on iOS', async () => {
    await renderScreen(DirtyEditor);

    await pressButton('Close');

    expect(screen.getByTestId('modal-surface').props.style.maxHeight).toEqual(expect.any(Number));
  });

  test('a double tap on Save saves once', async () => {
    await renderScreen(DirtyEditor);

    await pressButton('Save');
    await pressButton('Save');

    expect(saveDraft).toHaveBeenCalledTimes(1);
  });
});

describe('date fields', () => {
  const onChange = jest.fn();
  const picker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });

  beforeEach(async () => {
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
  });

  test('a date field reports the date from the platform’s picker', () => {
    const pickedDate = new Date(2027, 0, 20);

    picker.mock.lastCall[0].onValueChange({}, pickedDate);

    expect(onChange).toHaveBeenCalledWith(pickedDate);
  });

  test('the picker offers the years that the server accepts', () => {
    const { minimumDate, maximumDate } = picker.mock.lastCall[0];

    expect([minimumDate.getFullYear(), maximumDate.getFullYear()]).toEqual([1900, 2200]);
  });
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

describe('a screen that throws', () => {
  beforeEach(async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await renderScreen(() => {
      throw new Error('Render failed');
    });
    logError.mockRestore();
  });

  test('is replaced by a message with "Try again"', () => {
    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('hides the splash screen', () => {
    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { deviceNotifications } from '../notifications';

jest.mock('expo-notifications', () => {
  // The adapter reads the version while it loads, which is after this factory has run.
  jest.spyOn(jest.requireActual('react-native').Platform, 'Version', 'get').mockReturnValue(34);
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const isAndroid = Platform.OS === 'android';
const reminder = {
  id: 'bins',
  kind: 'task',
  title: 'Bins',
  body: 'Due today',
  link: { recordType: 'tasks', id: '1' },
  fireAt: Date.parse('2027-01-14T08:00Z'),
};

async function scheduleAndGetRequest(notification) {
  await deviceNotifications.schedule(notification);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => AsyncStorage.clear());

test('schedules a date trigger on the channel of the reminder’s kind', async () => {
  expect(await scheduleAndGetRequest(reminder)).toMatchObject({
    identifier: 'bins',
    content: { title: 'Bins', body: 'Due today', sound: true },
    trigger: { type: 'date', date: reminder.fireAt, channelId: 'task' },
  });
});

test('creates a channel for each kind on Android only', async () => {
  await deviceNotifications.schedule(reminder);

  const channelIds = new Set(
    Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id),
  );
  expect([...channelIds]).toEqual(isAndroid ? ['event', 'task', 'list', 'birthday', 'change'] : []);
});

test('gives a task reminder a "Done" action that opens the app', async () => {
  const { content } = await scheduleAndGetRequest(reminder);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [{ identifier: 'completeTask', buttonTitle: 'Done', options: { opensAppToForeground: true } }],
  );
});

test('lists a reminder from a request whose trigger has no date, as on iOS', async () => {
  const request = await scheduleAndGetRequest(reminder);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 80_340, repeats: false } },
  ]);

  expect(await deviceNotifications.listScheduled()).toEqual([reminder]);
});

test.each([
  [false, true],
  [true, false],
])(
  'in the foreground, isSilent %s gives shouldShowBanner %s',
  async (isSilent, shouldShowBanner) => {
    const request = await scheduleAndGetRequest({ ...reminder, isSilent });
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification({ request })).toMatchObject({
      shouldShowBanner,
      shouldShowList: true,
    });
  },
);

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('before the first prompt, %j is %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifications.getPermission()).toBe(expectedStatus);
});

test('treats one refusal as denied, although Android would prompt again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await deviceNotifications.requestPermission()).toBe('denied');
});

test.each([
  ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ['completeTask', 'completeTask'],
])('reports the response %s that launched the app as %s', async (actionIdentifier, action) => {
  const request = await scheduleAndGetRequest(reminder);
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier,
    notification: { request },
  });
  const handler = jest.fn();

  deviceNotifications.onResponse(handler);

  expect(handler.mock.calls).toEqual([[{ action, notification: reminder }]]);
});

test('clears scheduled and delivered notifications', async () => {
  await deviceNotifications.clearAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('opens the exact alarm settings on Android only', async () => {
  await deviceNotifications.openExactAlarmSettings?.();

  expect(Linking.sendIntent.mock.calls).toEqual(
    isAndroid ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
  );
});

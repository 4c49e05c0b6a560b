import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationKind,
  Reminder,
} from '../lib/reminders/localNotification';
import type { PermissionService, PermissionStatus } from './permission';

export interface NotificationResponse {
  action: 'open' | 'completeTask';
  notification: LocalNotification;
}

export interface NotificationService extends PermissionService {
  listScheduled(): Promise<Reminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Shows `notification` at once. */
  present(notification: LocalNotification): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** Also reports the response that launched the app, once. Returns the unsubscribe function. */
  onResponse(handler: (response: NotificationResponse) => void): () => void;
  /** Defined only where exact alarms need the user's consent: Android 12 and later. */
  openExactAlarmSettings?: () => Promise<void>;
}

const CHANNEL_NAMES: Record<NotificationKind, string> = {
  event: 'Event reminders',
  task: 'Task reminders',
  list: 'Shopping reminders',
  birthday: 'Birthday reminders',
  change: 'Family updates',
};
const TASK_CATEGORY_ID = 'task';
const COMPLETE_TASK_ACTION_ID = 'completeTask';
const HAS_PROMPTED_STORAGE_KEY = 'notifications.hasPrompted';
const ANDROID_12_API_LEVEL = 31;

async function configureNotifications(): Promise<void> {
  // Without `opensAppToForeground`, a terminated app does not receive the action.
  await Notifications.setNotificationCategoryAsync(TASK_CATEGORY_ID, [
    {
      identifier: COMPLETE_TASK_ACTION_ID,
      buttonTitle: 'Done',
      options: { opensAppToForeground: true },
    },
  ]);
  if (Platform.OS !== 'android') return;

  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const [kind, name] of Object.entries(CHANNEL_NAMES)) {
    const importance = kind === 'change' ? DEFAULT : HIGH;
    await Notifications.setNotificationChannelAsync(kind, { name, importance });
  }
}

let isConfigured = false;

async function submitNotification(
  notification: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if (!isConfigured) {
    await configureNotifications();
    isConfigured = true;
  }
  const { id, kind, title, body, isSilent } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: !isSilent,
      interruptionLevel: isSilent ? 'passive' : 'active',
      data: { payload: JSON.stringify(notification) },
      ...(kind === 'task' && { categoryIdentifier: TASK_CATEGORY_ID }),
    },
    trigger,
  });
}

/** The platforms report a request's trigger in different forms, so the payload is the source. */
function parsePayload<Payload extends LocalNotification>(
  request: Notifications.NotificationRequest,
): Payload {
  return JSON.parse(String(request.content.data?.payload));
}

async function getPermission(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports the same values before the first prompt and after one refusal.
  const hasPrompted = (await AsyncStorage.getItem(HAS_PROMPTED_STORAGE_KEY)) !== null;
  return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
}

const needsExactAlarmConsent =
  Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const { isSilent } = parsePayload(request);
    return {
      shouldShowBanner: !isSilent,
      shouldShowList: true,
      shouldPlaySound: !isSilent,
      shouldSetBadge: false,
    };
  },
});

export const deviceNotifications: NotificationService = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      // Android shows the prompt only to an app that has a channel.
      await configureNotifications();
      await Notifications.requestPermissionsAsync();
      await AsyncStorage.setItem(HAS_PROMPTED_STORAGE_KEY, 'true');
    }
    return getPermission();
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => parsePayload<Reminder>(request));
  },

  schedule: (reminder) =>
    submitNotification(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.fireAt,
      channelId: reminder.kind,
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  present: (notification) => submitNotification(notification, { channelId: notification.kind }),

  async clearAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onResponse(handler) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      const { request } = response.notification;
      Notifications.clearLastNotificationResponse();
      // Android keeps a notification in the tray after a tap on one of its actions.
      void Notifications.dismissNotificationAsync(request.identifier);
      handler({
        action: response.actionIdentifier === COMPLETE_TASK_ACTION_ID ? 'completeTask' : 'open',
        notification: parsePayload(request),
      });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  openExactAlarmSettings: needsExactAlarmConsent
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
};

import { AppState } from 'react-native';

import type { Activity } from '../api/types';
import { planChangeNotifications } from '../lib/activity/planChangeNotifications';
import type { NotifiedBursts } from '../lib/activity/planChangeNotifications';
import { createFormats } from '../lib/format/createFormats';
import type { SyncEngine } from '../sync/createSyncEngine';
import type { AppServices } from './AppServices';
import type { PermissionStatus } from './permission';
import { createReminderReconciler } from './reminderReconciler';

export type NotificationServices = Pick<
  AppServices,
  'notifications' | 'push' | 'getLocaleSettings'
>;

interface NotificationController {
  /** Keeps reminders and change notifications current. Returns the function that stops it. */
  start(): () => void;
  /** Sends queued edits, syncs, reschedules and notifies, once. */
  runBackgroundUpdate(): Promise<void>;
}

// Lets the screen paint an edit before reminders are derived, and merges a series of edits.
const RECONCILE_DELAY_MS = 250;

function createNotificationController(
  services: NotificationServices,
  engine: SyncEngine,
): NotificationController {
  const { notifications, push, getLocaleSettings } = services;
  const reconciler = createReminderReconciler(services, engine, obtainPermission);
  let notifiedBursts: NotifiedBursts = new Map();
  let isStarted = false;

  function obtainPermission(): Promise<PermissionStatus> {
    const canPrompt = isStarted && AppState.currentState !== 'background';
    return canPrompt ? notifications.requestPermission() : notifications.getPermission();
  }

  async function presentChanges(entries: readonly Activity[]): Promise<void> {
    const user = engine.getUser();
    const family = engine.getFamily();
    if (!user?.pushEnabled || !family) return;
    const plan = planChangeNotifications(entries, notifiedBursts, {
      userId: user.id,
      familyName: family.name,
      members: engine.getMembers(),
      formats: createFormats(getLocaleSettings()),
      today: new Date(),
    });
    if (plan.notifications.length === 0 || (await obtainPermission()) !== 'granted') return;
    notifiedBursts = plan.notifiedBursts;
    await Promise.all(
      plan.notifications.map((notification) => notifications.present(notification)),
    );
  }

  function start(): () => void {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    isStarted = true;

    const unsubscribeFromEngine = engine.subscribe(() => {
      timeoutId ??= setTimeout(() => {
        timeoutId = undefined;
        if (reconciler.hasNewInput()) void reconciler.reconcile();
      }, RECONCILE_DELAY_MS);
    });
    // Leaving the foreground reconciles too, because the system then suspends the timer.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // An alarm stays inexact until it is scheduled again after the user allowed exact alarms.
      if (appState === 'active' && notifications.openExactAlarmSettings) {
        reconciler.invalidateSchedule();
      }
      void reconciler.reconcile();
    });
    const unsubscribeFromPush = push.onReceive(presentChanges);
    push.register().catch((error: unknown) => console.warn('Push registration failed', error));
    void reconciler.reconcile();

    return () => {
      isStarted = false;
      notifiedBursts = new Map();
      clearTimeout(timeoutId);
      unsubscribeFromEngine();
      unsubscribeFromPush();
      appStateSubscription.remove();
      // After a sign-out or a change of family, this pass clears the previous notifications.
      if (reconciler.hasNewInput()) void reconciler.reconcile();
    };
  }

  async function runBackgroundUpdate(): Promise<void> {
    await engine.load();
    // The first pass refills the schedule even if the system ends the task during the sync.
    await reconciler.reconcile();
    await engine.synchronize();
    await reconciler.reconcile();

    const unsubscribeFromPush = push.onReceive(async (entries) => {
      if (!isStarted) await presentChanges(entries);
    });
    await push.deliverPending();
    unsubscribeFromPush();
  }

  return { start, runBackgroundUpdate };
}

const controllerByEngine = new WeakMap<SyncEngine, NotificationController>();

/** Returns the one controller of `engine`, which the open app and the background task share. */
export function getNotificationController(
  services: NotificationServices,
  engine: SyncEngine,
): NotificationController {
  const controller =
    controllerByEngine.get(engine) ?? createNotificationController(services, engine);
  controllerByEngine.set(engine, controller);
  return controller;
}

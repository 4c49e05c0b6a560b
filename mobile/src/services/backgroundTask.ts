import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { SyncEngine } from '../sync/createSyncEngine';
import { getNotificationController } from './notificationController';
import type { NotificationServices } from './notificationController';

const TASK_NAME = 'kinweek-sync';
// The shortest interval that Android accepts. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this at module scope in an entry point: the system runs the task with no view mounted. */
export function defineBackgroundTask(services: NotificationServices, engine: SyncEngine): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    await getNotificationController(services, engine).runBackgroundUpdate();
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return engine.getSyncStatus().isOnline ? Success : Failed;
  });
}

/** Does nothing where background tasks are unavailable, such as in Expo Go. */
export async function registerBackgroundTask(): Promise<void> {
  if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  }
}

import type { LocalNotification, Reminder } from '../../src/lib/reminders/localNotification';
import type { NotificationResponse, NotificationService } from '../../src/services/notifications';
import { createFakePermission } from './standInState';

export interface FakeNotifications extends NotificationService {
  /** Delivers the reminders that are due, and returns everything delivered and not dismissed. */
  listDelivered(): readonly LocalNotification[];
  dismiss(id: string): void;
  /** Simulates a tap on a notification or on its action. */
  respond(response: NotificationResponse): void;
}

export function createFakeNotifications(): FakeNotifications {
  const scheduledById = new Map<string, Reminder>();
  const responseHandlers = new Set<(response: NotificationResponse) => void>();
  let delivered: readonly LocalNotification[] = [];

  function dismiss(id: string): void {
    delivered = delivered.filter((notification) => notification.id !== id);
  }

  function deliver(notification: LocalNotification): void {
    dismiss(notification.id);
    delivered = [notification, ...delivered];
  }

  function deliverDueReminders(): void {
    for (const reminder of scheduledById.values()) {
      if (reminder.fireAt <= Date.now()) {
        scheduledById.delete(reminder.id);
        deliver(reminder);
      }
    }
  }

  return {
    ...createFakePermission('notificationPermission'),
    async listScheduled() {
      deliverDueReminders();
      return [...scheduledById.values()];
    },
    async schedule(reminder) {
      scheduledById.set(reminder.id, reminder);
    },
    async cancel(id) {
      scheduledById.delete(id);
    },
    async present(notification) {
      deliver(notification);
    },
    async clearAll() {
      scheduledById.clear();
      delivered = [];
    },
    onResponse(handler) {
      responseHandlers.add(handler);
      return () => responseHandlers.delete(handler);
    },
    listDelivered() {
      deliverDueReminders();
      return delivered;
    },
    dismiss,
    respond(response) {
      dismiss(response.notification.id);
      responseHandlers.forEach((handler) => handler(response));
    },
  };
}

export const fakeNotifications = createFakeNotifications();

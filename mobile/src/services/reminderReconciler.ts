import { createFormats } from '../lib/format/createFormats';
import { deriveReminders } from '../lib/reminders/deriveReminders';
import { diffReminders } from '../lib/reminders/diffReminders';
import type { Reminder } from '../lib/reminders/localNotification';
import type { ReminderRecords } from '../lib/reminders/reminderContext';
import { coalesceRuns } from '../sync/concurrency';
import type { SyncEngine } from '../sync/createSyncEngine';
import type { AppServices } from './AppServices';
import type { PermissionStatus } from './permission';

/** A family value: whether the user has reminders that the system will not show. */
export const ARE_REMINDERS_BLOCKED_KEY = 'areRemindersBlocked';

export interface ReminderReconciler {
  /** Makes the device's schedule match the records. Passes run one at a time. Never rejects. */
  reconcile(): Promise<void>;
  /** Makes the next pass schedule every reminder again, even one that the system lists. */
  invalidateSchedule(): void;
  /** Returns whether the records, user or members differ from those of the latest pass. */
  hasNewInput(): boolean;
}

export function createReminderReconciler(
  { notifications, getLocaleSettings }: Pick<AppServices, 'notifications' | 'getLocaleSettings'>,
  engine: SyncEngine,
  obtainPermission: () => Promise<PermissionStatus>,
): ReminderReconciler {
  let membershipKey: string | undefined;
  let latestInput: unknown[] = [];
  // After a force stop, Android still lists reminders whose alarms it has dropped.
  let isScheduleTrusted = false;

  function getRecords(): ReminderRecords {
    return {
      events: engine.getRecords('events'),
      tasks: engine.getRecords('tasks'),
      lists: engine.getRecords('lists'),
      listItems: engine.getRecords('listItems'),
      birthdays: engine.getRecords('birthdays'),
      giftIdeas: engine.getRecords('giftIdeas'),
    };
  }

  function getInput(): unknown[] {
    return [
      engine.getUser(),
      engine.getFamily(),
      engine.getMembers(),
      ...Object.values(getRecords()),
    ];
  }

  function listExpectedReminders(now: Date): Reminder[] {
    const user = engine.getUser();
    const family = engine.getFamily();
    if (!user?.pushEnabled || !family) return [];
    return deriveReminders(getRecords(), {
      userId: user.id,
      familyOwnerId: family.ownerId,
      members: engine.getMembers(),
      formats: createFormats(getLocaleSettings()),
      now,
    });
  }

  async function clearAfterMembershipChange(): Promise<void> {
    const user = engine.getUser();
    const currentKey = user?.familyId ? `${user.id}/${user.familyId}` : undefined;
    if (membershipKey && membershipKey !== currentKey) await notifications.clearAll();
    membershipKey = currentKey;
  }

  async function applySchedule(expected: Reminder[], now: Date): Promise<void> {
    const scheduled = await notifications.listScheduled();
    const { obsoleteIds, missing } = diffReminders(scheduled, expected, now);
    const reminders = isScheduleTrusted ? missing : expected;
    isScheduleTrusted = true;
    // One rejection, such as for a time that has just passed, must not affect the others.
    await Promise.allSettled(obsoleteIds.map((id) => notifications.cancel(id)));
    await Promise.allSettled(reminders.map((reminder) => notifications.schedule(reminder)));
  }

  async function runPass(): Promise<void> {
    latestInput = getInput();
    await clearAfterMembershipChange();
    // A session that could not be read, for example from a locked keychain, keeps its reminders.
    if (!engine.getFamily()) return;

    const now = new Date();
    const reminders = listExpectedReminders(now);
    const permission = reminders.length > 0 ? await obtainPermission() : undefined;
    const isBlocked = permission === 'denied';
    if (engine.familyValues.get(ARE_REMINDERS_BLOCKED_KEY, false) !== isBlocked) {
      await engine.familyValues.set(ARE_REMINDERS_BLOCKED_KEY, isBlocked);
    }
    await applySchedule(permission === 'granted' ? reminders : [], now);
  }

  return {
    reconcile: coalesceRuns(() =>
      runPass().catch((error: unknown) => console.warn('Reconciling reminders failed', error)),
    ),
    invalidateSchedule() {
      isScheduleTrusted = false;
    },
    hasNewInput: () => getInput().some((value, index) => value !== latestInput[index]),
  };
}

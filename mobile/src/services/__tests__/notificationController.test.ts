import { waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { createFakeNotifications } from '../../../dev/standIns/notifications';
import { DEFAULT_STAND_IN_STATE, setStandInState } from '../../../dev/standIns/standInState';
import { ACTOR, buildActivity } from '../../../test/activityEntries';
import { buildJsonResponse, createTestEngine } from '../../../test/createTestEngine';
import { LOCALE_SETTINGS } from '../../../test/formats';
import {
  buildEvent,
  buildMember,
  buildSyncPage,
  buildTask,
  buildUser,
  createId,
  USER_ID,
} from '../../../test/records';
import { defineBackgroundTask, registerBackgroundTask } from '../backgroundTask';
import { getNotificationController } from '../notificationController';
import { createServerPush } from '../push';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));

const NOW = new Date('2027-01-13T09:41+01:00');
const NEXT_CURSOR = NOW.toISOString();
const getLaterInstant = (dayCount) => addDays(NOW, dayCount).toISOString();
const buildRemindingTask = (dayCount = 1) => buildTask({ reminderAt: getLaterInstant(dayCount) });

let stopController;

/** Creates a device whose next requests get `responses.changes` and `responses.entries`. */
async function createDevice(records = {}) {
  const responses = {
    changes: {},
    entries: [],
    isActivityUnreachable: false,
    acceptsDeletes: false,
  };
  const engine = await createTestEngine({
    ...records,
    members: [buildMember({ id: USER_ID }), ACTOR],
    fetch: async ({ method, url }) => {
      if (method === 'DELETE' && responses.acceptsDeletes)
        return new Response(null, { status: 204 });
      const { pathname } = new URL(url);
      if (pathname === '/sync')
        return buildJsonResponse(buildSyncPage({ cursor: NEXT_CURSOR, ...responses.changes }));
      if (pathname === '/activity' && !responses.isActivityUnreachable) {
        return buildJsonResponse({ cursor: NEXT_CURSOR, entries: responses.entries });
      }
      throw new TypeError(`No response for ${pathname}`);
    },
  });
  const notifications = createFakeNotifications();
  const services = {
    notifications,
    push: createServerPush(engine),
    getLocaleSettings: () => LOCALE_SETTINGS,
  };
  await services.push.deliverPending();
  defineBackgroundTask(services, engine);
  const [, runBackgroundTask] = TaskManager.defineTask.mock.lastCall;

  async function expectScheduledCount(count) {
    await waitFor(async () => expect(await notifications.listScheduled()).toHaveLength(count), {
      timeout: 5000,
    });
  }

  function openApp() {
    stopController = getNotificationController(services, engine).start();
  }

  return { engine, notifications, responses, runBackgroundTask, openApp, expectScheduledCount };
}

beforeEach(() => {
  jest.setSystemTime(NOW);
  setStandInState({ ...DEFAULT_STAND_IN_STATE, notificationPermission: 'granted' });
});

afterEach(() => {
  stopController?.();
  stopController = undefined;
});

describe('while the app is open', () => {
  test('schedules the reminder of an edit that is still pending', async () => {
    const device = await createDevice();
    device.openApp();

    await device.engine.saveEdits([
      {
        action: 'create',
        recordType: 'tasks',
        id: createId(),
        fields: { title: 'Bins', reminderAt: getLaterInstant(1) },
      },
    ]);

    await device.expectScheduledCount(1);
  });

  test('refills the schedule on foreground', async () => {
    const tasks = Array.from({ length: 100 }, (_, index) => buildRemindingTask(index + 1));
    const device = await createDevice({ tasks });
    device.openApp();
    await device.expectScheduledCount(60);
    jest.setSystemTime(addDays(NOW, 30));
    await device.expectScheduledCount(30);

    AppState.addEventListener.mock.lastCall[1]('active');

    await device.expectScheduledCount(60);
  });

  test.each([
    ['asks for permission once the user has a reminder', [buildRemindingTask()], 'granted'],
    ['does not ask for permission without a reminder', [], 'undetermined'],
  ])('%s', async (_, tasks, expectedStatus) => {
    setStandInState({ notificationPermission: 'undetermined' });
    const device = await createDevice({ tasks });
    device.openApp();

    await device.runBackgroundTask();

    expect(await device.notifications.getPermission()).toBe(expectedStatus);
  });

  test('sign-out clears scheduled and delivered notifications', async () => {
    const device = await createDevice({ tasks: [buildRemindingTask()] });
    device.openApp();
    await device.expectScheduledCount(1);
    await device.notifications.present({ id: 'change', kind: 'change', title: 'Home', body: '' });

    await device.engine.signOut();

    await device.expectScheduledCount(0);
    expect(device.notifications.listDelivered()).toEqual([]);
  });

  test('a sync delivers another member’s change', async () => {
    const device = await createDevice();
    device.openApp();
    device.responses.entries = [buildActivity()];

    await device.engine.synchronize();

    await waitFor(() =>
      expect(device.notifications.listDelivered()).toMatchObject([
        { body: 'Tom added “Pack lunches”' },
      ]),
    );
  });
});

describe('the background task', () => {
  test('is registered under the name that defines it', async () => {
    await createDevice();

    await registerBackgroundTask();

    const [taskName] = TaskManager.defineTask.mock.lastCall;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenLastCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  const event = buildEvent({ repeat: 'daily', reminderOffsets: [10] });
  const remindingTask = buildRemindingTask();

  test.each([
    ['a deleted event', { events: [event] }, { removed: [{ recordType: 'events', id: event.id }] }],
    [
      'a completed task',
      { tasks: [remindingTask] },
      { tasks: [{ ...remindingTask, status: 'done' }] },
    ],
  ])('cancels the reminders of %s', async (_, records, changes) => {
    const device = await createDevice(records);
    await device.runBackgroundTask();
    expect(await device.notifications.listScheduled()).not.toEqual([]);
    device.responses.changes = { cursor: getLaterInstant(1), ...changes };

    await device.runBackgroundTask();

    expect(await device.notifications.listScheduled()).toEqual([]);
  });

  test('schedules one reminder, once, for 3 participants and 3 syncs', async () => {
    const participantIds = [USER_ID, ACTOR.id, createId()];
    const events = [
      buildEvent({ start: getLaterInstant(1), participantIds, reminderOffsets: [10] }),
    ];
    const device = await createDevice({ events });
    const schedule = jest.spyOn(device.notifications, 'schedule');

    await Promise.all([1, 2, 3].map(() => device.runBackgroundTask()));

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('schedules the other reminders if the system rejects one', async () => {
    const device = await createDevice({ tasks: [1, 2, 3].map(buildRemindingTask) });
    const { schedule } = device.notifications;
    jest.spyOn(device.notifications, 'schedule').mockImplementation(async (reminder) => {
      if (reminder.fireAt === Date.parse(getLaterInstant(1))) throw new Error('Invalid trigger');
      await schedule(reminder);
    });

    await device.runBackgroundTask();

    expect(await device.notifications.listScheduled()).toHaveLength(2);
  });

  test.each([
    [false, 0],
    [true, 1],
  ])(
    'after pushEnabled becomes %s, %i reminders are scheduled',
    async (pushEnabled, expectedCount) => {
      const device = await createDevice({
        user: buildUser({ pushEnabled: !pushEnabled }),
        tasks: [buildRemindingTask()],
      });
      device.responses.changes = { user: buildUser({ pushEnabled }) };

      await device.runBackgroundTask();

      expect(await device.notifications.listScheduled()).toHaveLength(expectedCount);
    },
  );

  test('never prompts for permission', async () => {
    setStandInState({ notificationPermission: 'undetermined' });
    const device = await createDevice({ tasks: [buildRemindingTask()] });

    await device.runBackgroundTask();

    expect(await device.notifications.getPermission()).toBe('undetermined');
  });

  test('presents a change once in two runs', async () => {
    const device = await createDevice();
    const present = jest.spyOn(device.notifications, 'present');
    device.responses.entries = [buildActivity()];

    await device.runBackgroundTask();
    await device.runBackgroundTask();

    expect(present.mock.calls).toMatchObject([[{ body: 'Tom added “Pack lunches”' }]]);
  });

  test('presents a change in the run after a failed request', async () => {
    const device = await createDevice();
    Object.assign(device.responses, { entries: [buildActivity()], isActivityUnreachable: true });
    await device.runBackgroundTask();
    device.responses.isActivityUnreachable = false;

    await device.runBackgroundTask();

    expect(device.notifications.listDelivered()).toHaveLength(1);
  });

  test('sends a queued edit', async () => {
    const task = buildTask();
    const device = await createDevice({ tasks: [task] });
    await device.engine.saveEdits([{ action: 'delete', recordType: 'tasks', id: task.id }]);
    await device.engine.synchronize();
    device.responses.acceptsDeletes = true;

    await device.runBackgroundTask();

    expect(device.engine.getSyncStatus().pendingCount).toBe(0);
  });
});

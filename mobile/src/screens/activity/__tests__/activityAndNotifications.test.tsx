import { act, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../../dev/standIns/notifications';
import { createFakePush } from '../../../../dev/standIns/push';
import { ACTOR, buildActivity } from '../../../../test/activityEntries';
import { buildJsonResponse, createTestEngine } from '../../../../test/createTestEngine';
import { pressControl } from '../../../../test/interactions';
import { buildMember, buildSyncPage, buildTask, USER_ID } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { NetworkError } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { NotificationBanner } from '../../../components/NotificationBanner';
import { useNotifications } from '../../../hooks/useNotifications';
import { useRemindAssignee } from '../../../hooks/useRemindAssignee';
import { ActivityScreen } from '../ActivityScreen';

const members = [buildMember({ id: USER_ID }), ACTOR];
const task = buildTask({ title: 'Bins', reminderAt: '2027-02-01T08:00:00.000Z' });

describe('Recent activity', () => {
  async function renderActivity(entries) {
    const engine = await createTestEngine({
      members,
      tasks: [task],
      fetch: async ({ url }) =>
        buildJsonResponse(url.includes('/activity') ? { entries } : buildSyncPage()),
    });
    return renderApp({ screens: { Activity: ActivityScreen }, engine });
  }

  test('a row opens its record', async () => {
    const { navigation } = await renderActivity([buildActivity({ recordId: task.id })]);

    await pressControl('button', /Tom added “Pack lunches”/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskEditor',
      params: { taskId: task.id },
    });
  });

  test('the row of a deleted record is not a button', async () => {
    await renderActivity([buildActivity()]);

    expect(await screen.findByText(/Tom added “Pack lunches”/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Pack lunches/ })).toBeNull();
  });

  test('shows an empty state without entries', async () => {
    await renderActivity([]);

    expect(await screen.findByText('All quiet')).toBeVisible();
  });

  test('shows a failure instead of an empty list when offline', async () => {
    await renderApp({ screens: { Activity: ActivityScreen } });

    expect(await screen.findByText('Couldn’t load activity')).toBeVisible();
  });
});

describe('notifications', () => {
  const notification = {
    id: 'bins',
    kind: 'task',
    title: 'Bins',
    body: '',
    link: { recordType: 'tasks', id: task.id },
  };

  function NotifiedScreen() {
    const remindAssignee = useRemindAssignee();
    useNotifications();
    return (
      <>
        <NotificationBanner />
        <Button label="Remind" onPress={() => remindAssignee({ ...task, assigneeId: ACTOR.id })} />
      </>
    );
  }

  async function renderNotifiedScreen({
    tasks = [task],
    notificationPermission = 'granted',
    ...services
  } = {}) {
    return renderApp({
      screens: { Tabs: NotifiedScreen },
      engine: await createTestEngine({ members, tasks }),
      services: { notifications: createFakeNotifications(), ...services },
      standIns: { notificationPermission },
    });
  }

  test('the tap that launched the app opens the record', async () => {
    const notifications = createFakeNotifications();
    jest.spyOn(notifications, 'onResponse').mockImplementation((handler) => {
      handler({ action: 'open', notification });
      return jest.fn();
    });

    const { navigation } = await renderNotifiedScreen({ notifications });

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskEditor',
      params: { taskId: task.id },
    });
  });

  test('a tap on a notification about several records opens Recent activity', async () => {
    const { navigation, services } = await renderNotifiedScreen();
    await services.push.triggerReceive([buildActivity(), buildActivity()]);
    const [delivered] = services.notifications.listDelivered();

    await act(async () =>
      services.notifications.respond({ action: 'open', notification: delivered }),
    );

    expect(navigation.getCurrentRoute().name).toBe('Activity');
  });

  test.each(['open', 'done'])('"Done" leaves a task that was %s done', async (status) => {
    const { engine, services } = await renderNotifiedScreen({ tasks: [{ ...task, status }] });

    await act(async () => services.notifications.respond({ action: 'completeTask', notification }));

    expect(engine.getRecord('tasks', task.id).status).toBe('done');
  });

  test('the banner of a denied permission opens the system settings', async () => {
    const { services } = await renderNotifiedScreen({ notificationPermission: 'denied' });

    await pressControl('button', 'Open settings');

    expect(services.openSettings).toHaveBeenCalled();
  });

  test('a change of zone while the app is open reconciles the reminders', async () => {
    jest.useFakeTimers({ doNotFake: [], advanceTimers: false, now: Date.now() });
    let timeZone = 'Europe/Berlin';
    const { services } = await renderNotifiedScreen({
      getLocaleSettings: () => ({ languageTag: 'en-GB', timeZone }),
    });
    const listScheduled = jest.spyOn(services.notifications, 'listScheduled');
    timeZone = 'Europe/London';

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(listScheduled).toHaveBeenCalled();
  });

  test('there is no banner without a reminder', async () => {
    await renderNotifiedScreen({ tasks: [], notificationPermission: 'denied' });

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('"Remind" sends the task to its assignee', async () => {
    const { services } = await renderNotifiedScreen();

    await pressControl('button', 'Remind');

    expect(await screen.findByText('Reminder sent to Tom')).toBeOnTheScreen();
    expect(services.push.sentMessages).toEqual([
      { userIds: [ACTOR.id], payload: { taskId: task.id } },
    ]);
  });

  test('"Remind" reports a failed request', async () => {
    const send = () => Promise.reject(new NetworkError('Request failed'));
    await renderNotifiedScreen({ push: { ...createFakePush(), send } });

    await pressControl('button', 'Remind');

    expect(await screen.findByText(/reach Kinweek/)).toBeOnTheScreen();
  });
});

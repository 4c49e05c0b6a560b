import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getNotificationController } from '../services/notificationController';
import type { NotificationResponse } from '../services/notifications';
import { useEngine } from '../store/EngineProvider';
import { useOpenRecord } from './useOpenRecord';
import { useServices } from './useServices';
import { useTaskActions } from './useTaskActions';
import { useTimeZone } from './useTimeZone';
import { useToast } from './useToast';

/** Runs reminders and change notifications, and handles taps on them. Mount it once. */
export function useNotifications(): void {
  const services = useServices();
  const engine = useEngine();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const showToast = useToast();
  const timeZone = useTimeZone();
  const { toggleTask } = useTaskActions();

  const handleResponse = useEffectEvent(async ({ action, notification }: NotificationResponse) => {
    const { link } = notification;
    const task = link && action === 'completeTask' && engine.getRecord('tasks', link.id);
    if (task) {
      const isDone = task.status === 'done' || (await toggleTask(task));
      if (isDone) showToast({ message: `“${task.title}” is done` });
    } else if (link) {
      openRecord(link.recordType, link.id, link.occurrenceStart);
    } else {
      navigation.navigate('Activity');
    }
  });

  // Starting again in a new `timeZone` moves the reminders that fire at 09:00 local time.
  useEffect(
    () => getNotificationController(services, engine).start(),
    [services, engine, timeZone],
  );
  useEffect(
    () => services.notifications.onResponse((response) => handleResponse(response)),
    [services],
  );
}

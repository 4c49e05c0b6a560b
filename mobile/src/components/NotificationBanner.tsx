import type { ReactNode } from 'react';

import { useServices } from '../hooks/useServices';
import { useFamilyValue } from '../hooks/useStoredValue';
import { ARE_REMINDERS_BLOCKED_KEY } from '../services/reminderReconciler';
import { Banner } from './Banner';

/** Warns while the user has reminders and the notification permission is denied. */
export function NotificationBanner(): ReactNode {
  const { openSettings } = useServices();
  const [areRemindersBlocked] = useFamilyValue(ARE_REMINDERS_BLOCKED_KEY, false);
  if (!areRemindersBlocked) return null;

  return (
    <Banner
      icon="notifications-off"
      tone="warning"
      message="Notifications are off, so reminders won’t alert you."
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}

import { startTransition, useOptimistic, type ReactNode } from 'react';

import type { Schemas, User } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SelectRow } from '../../components/SelectRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useCurrentUser } from '../../hooks/useFamily';
import { usePermission } from '../../hooks/usePermission';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { describeReminderOffsets, REMINDER_OFFSETS } from '../../lib/events/reminderOffsets';

type UserUpdate = Schemas['UserUpdate'];

const VISIBILITY_OPTIONS = [
  {
    value: 'shared',
    label: 'Shared',
    subtitle: 'Your family will see them',
    icon: 'people-outline',
  },
  {
    value: 'personal',
    label: 'Personal',
    subtitle: 'Only you will see them',
    icon: 'lock-closed-outline',
  },
] as const;

const REMINDER_OPTIONS = [
  { value: null, label: describeReminderOffsets([]) },
  ...REMINDER_OFFSETS.map((offset) => ({
    value: offset,
    label: describeReminderOffsets([offset]),
  })),
];

function applyChanges(user: User, changes: UserUpdate): User {
  return { ...user, ...changes };
}

/** The settings that the server stores. A change shows at once and reverts if it is not saved. */
export function PreferenceSections(): ReactNode {
  const { notifications, openSettings } = useServices();
  const { openExactAlarmSettings } = notifications;
  const isDenied = usePermission(notifications).status === 'denied';
  const { runAction } = useServerAction();
  const [user, showChanges] = useOptimistic(useCurrentUser(), applyChanges);

  function saveChanges(changes: UserUpdate): void {
    startTransition(async () => {
      showChanges(changes);
      await runAction((engine) => engine.updateProfile(changes));
    });
  }

  return (
    <>
      <SectionLabel title="Alerts" />
      <RowGroup>
        <SwitchRow
          title="Notifications"
          subtitle="Events, tasks, lists and birthdays"
          icon="notifications-outline"
          value={user.pushEnabled}
          onChange={(pushEnabled) => saveChanges({ pushEnabled })}
        />
        <SwitchRow
          title="Family changes"
          subtitle="When others change shared things"
          icon="pulse-outline"
          value={user.pushEnabled && user.changeAlertsEnabled}
          isDisabled={!user.pushEnabled}
          onChange={(changeAlertsEnabled) => saveChanges({ changeAlertsEnabled })}
        />
        {user.pushEnabled && isDenied && (
          <Row
            title="Allow notifications"
            subtitle="They’re off in your phone’s settings"
            icon="notifications-off-outline"
            tone="warning"
            trailing={<Icon name="open-outline" size={17} />}
            onPress={() => openSettings()}
          />
        )}
        {openExactAlarmSettings && (
          <Row
            title="On-time reminders"
            subtitle="Allow alarms, or Android may delay them"
            icon="timer-outline"
            trailing={<Icon name="open-outline" size={17} />}
            onPress={() => openExactAlarmSettings()}
          />
        )}
      </RowGroup>

      <SectionLabel title="New events" />
      <RowGroup>
        <SelectRow
          title="Start as"
          icon="eye-outline"
          options={VISIBILITY_OPTIONS}
          value={user.defaultVisibility}
          onChange={(defaultVisibility) => saveChanges({ defaultVisibility })}
        />
        <SelectRow
          title="Reminder"
          icon="alarm-outline"
          options={REMINDER_OPTIONS}
          value={user.defaultReminderOffset}
          onChange={(defaultReminderOffset) => saveChanges({ defaultReminderOffset })}
        />
      </RowGroup>
    </>
  );
}

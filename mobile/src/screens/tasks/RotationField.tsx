import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { MemberPicker } from '../../components/MemberPicker';
import { SwitchRow } from '../../components/SwitchRow';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { toggleValue } from '../../lib/records/toggleValue';
import type { TaskDraft } from '../../lib/tasks/taskDraft';

export function RotationField(): ReactNode {
  const userId = useCurrentUser().id;
  const members = useMembers();
  const { control, getValues } = useFormContext<TaskDraft>();
  const { value: rotationIds, onChange: setRotationIds } = useController({
    control,
    name: 'rotationIds',
  }).field;
  const isEnabled = rotationIds.length > 0;
  const names = rotationIds.flatMap(
    (memberId) => members.find(({ id }) => id === memberId)?.displayName ?? [],
  );

  return (
    <View>
      <SwitchRow
        title="Take turns"
        icon="people-outline"
        value={isEnabled}
        onChange={(isOn) => setRotationIds(isOn ? [getValues('assigneeId') ?? userId] : [])}
      />
      {isEnabled && (
        <MemberPicker
          label="Who takes turns?"
          hint={names.length > 1 ? names.join(' → ') : 'Choose at least two people, in order.'}
          isMultiple
          selectedIds={rotationIds}
          onPress={(memberId) => setRotationIds(toggleValue(rotationIds, memberId))}
        />
      )}
    </View>
  );
}

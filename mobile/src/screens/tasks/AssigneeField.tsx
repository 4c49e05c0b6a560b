import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Card } from '../../components/Card';
import { MemberPicker } from '../../components/MemberPicker';
import type { TaskDraft } from '../../lib/tasks/taskDraft';

export function AssigneeField(): ReactNode {
  const { control } = useFormContext<TaskDraft>();
  const { value: assigneeId, onChange: setAssigneeId } = useController({
    control,
    name: 'assigneeId',
  }).field;
  return (
    <Card>
      <MemberPicker
        label="Who’s it for?"
        selectedIds={assigneeId === null ? [] : [assigneeId]}
        onPress={setAssigneeId}
        onClear={() => setAssigneeId(null)}
      />
    </Card>
  );
}

import type { ReactNode } from 'react';

import type { Task } from '../../api/types';
import { Card } from '../../components/Card';
import { MemberPicker } from '../../components/MemberPicker';
import { Sheet } from '../../components/Sheet';
import { useTaskActions } from '../../hooks/useTaskActions';

interface Props {
  /** The sheet is open while this is defined. */
  task: Task | undefined;
  onClose: () => void;
}

export function AssignTaskSheet({ task, onClose }: Props): ReactNode {
  const { assignTask } = useTaskActions();

  function selectMember(memberId: string): void {
    if (task) void assignTask(task, memberId);
    onClose();
  }

  return (
    <Sheet title="Assign task" closeLabel="Cancel" isOpen={task !== undefined} onClose={onClose}>
      <Card>
        <MemberPicker label="Who’s it for?" selectedIds={[]} onPress={selectMember} />
      </Card>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import type { TaskFilter } from '../../lib/tasks/groupTasks';
import { isTaskOverdue } from '../../lib/tasks/taskStatus';
import { TaskList } from './TaskList';
import { TasksEmptyState } from './TasksEmptyState';

export function TasksScreen(): ReactNode {
  const navigation = useNavigation();
  const tasks = useRecords('tasks');
  const now = useNow();
  const [filter, setFilter] = useState<TaskFilter>('all');
  const overdueCount = useMemo(
    () => tasks.filter((task) => isTaskOverdue(task, now)).length,
    [tasks, now],
  );

  function addTask(): void {
    // These filters would hide the new task.
    if (filter === 'overdue' || filter === 'done') setFilter('all');
    navigation.navigate('TaskEditor');
  }

  return (
    <Screen>
      <TabHeader
        title="Tasks"
        actions={<RoundButton icon="add" label="New task" isPrimary onPress={addTask} />}
      >
        <SegmentedControl
          label="Status"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: 'All' },
            { value: 'open', label: 'Open' },
            { value: 'overdue', label: overdueCount > 0 ? `Overdue · ${overdueCount}` : 'Overdue' },
            { value: 'done', label: 'Done' },
          ]}
        />
      </TabHeader>
      <TaskList
        key={filter}
        filter={filter}
        emptyState={
          <TasksEmptyState
            filter={filter}
            hasTasks={tasks.length > 0}
            onAddTask={addTask}
            onShowAll={() => setFilter('all')}
          />
        }
      />
    </Screen>
  );
}

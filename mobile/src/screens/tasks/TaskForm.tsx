import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { Task } from '../../api/types';
import { DeletedRecordBanner } from '../../components/DeletedRecordBanner';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { NoteField } from '../../components/NoteField';
import { RowGroup } from '../../components/RowGroup';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTimeZone } from '../../hooks/useTimeZone';
import { planTaskCreation, planTaskUpdate } from '../../lib/tasks/taskDraft';
import type { TaskDraft } from '../../lib/tasks/taskDraft';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { useEngine } from '../../store/EngineProvider';
import { AssigneeField } from './AssigneeField';
import { TaskActionRows } from './TaskActionRows';
import { TaskReminderField } from './TaskReminderField';
import { TaskScheduleFields } from './TaskScheduleFields';
import { TaskStatusRow } from './TaskStatusRow';

interface Props {
  /** Undefined for a new task. */
  taskId: string | undefined;
  initialDraft: TaskDraft;
}

export function TaskForm({ taskId, initialDraft }: Props): ReactNode {
  const engine = useEngine();
  const timeZone = useTimeZone();
  const saveEdits = useSaveEdits();
  const { toggleTask, skipTask, deleteTask } = useTaskActions();
  const form = useForm<TaskDraft>({ defaultValues: initialDraft, mode: 'onChange' });
  const { control, handleSubmit, formState } = form;
  const { record: task, closeAfter } = useEditedRecord('tasks', taskId, formState.isDirty);
  const [newTaskId] = useState(randomUUID);

  function storeDraft(draft: TaskDraft): Promise<boolean> {
    return saveEdits(
      task
        ? planTaskUpdate(task, { initialDraft, draft }, timeZone)
        : planTaskCreation(newTaskId, draft, timeZone),
    );
  }

  /** Validates and stores the form, applies `action` to the stored task, and closes the editor. */
  function submitForm(action?: (storedTask: Task) => Promise<boolean>): Promise<void> {
    return handleSubmit((draft) =>
      closeAfter(async () => {
        const isStored = await storeDraft(draft);
        const storedTask = task && engine.getRecord('tasks', task.id);
        return isStored && action && storedTask ? action(storedTask) : isStored;
      }),
    )();
  }

  return (
    <FormProvider {...form}>
      <EditorScreen title={taskId ? 'Edit task' : 'New task'} onSave={() => submitForm()}>
        {taskId && !task && <DeletedRecordBanner noun="task" />}
        <RowGroup>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder="What needs doing?"
            variant="title"
            autoFocus={!taskId}
            autoCapitalize="sentences"
            returnKeyType="done"
            isWrapping
            requiredMessage="Give the task a title."
            maxLength={MAX_LENGTHS.Task.title}
          />
          {task && <TaskStatusRow task={task} onToggle={() => submitForm(toggleTask)} />}
        </RowGroup>
        <AssigneeField />
        <TaskScheduleFields />
        <TaskReminderField />
        <NoteField maxLength={MAX_LENGTHS.Task.note} />
        {task && (
          <TaskActionRows
            task={task}
            onSkip={() => submitForm(skipTask)}
            onDelete={() => closeAfter(() => deleteTask(task))}
          />
        )}
      </EditorScreen>
    </FormProvider>
  );
}

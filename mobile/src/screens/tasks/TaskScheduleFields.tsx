import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { RepeatRow } from '../../components/repeat/RepeatRow';
import { RowGroup } from '../../components/RowGroup';
import { useMembers } from '../../hooks/useFamily';
import { useToday } from '../../hooks/useToday';
import { getLocalDay } from '../../lib/calendar/epochDays';
import type { RepeatRule } from '../../lib/calendar/recurrence';
import { NO_REPEAT } from '../../lib/events/repeatRule';
import { alignDueToRule, moveReminder } from '../../lib/tasks/taskDue';
import type { TaskDue } from '../../lib/tasks/taskDue';
import type { TaskDraft } from '../../lib/tasks/taskDraft';
import { DueDateRow } from './DueDateRow';
import { DueTimeRow } from './DueTimeRow';
import { RotationField } from './RotationField';

export function TaskScheduleFields(): ReactNode {
  const today = useToday();
  const members = useMembers();
  const { control, getValues, setValue } = useFormContext<TaskDraft>();
  const { value: due, onChange: setDue } = useController({ control, name: 'due' }).field;
  const { value: rule, onChange: setRule } = useController({ control, name: 'rule' }).field;

  function changeDue(newDue: TaskDue | null): void {
    const reminderAt = getValues('reminderAt');
    if (reminderAt && due && newDue) setValue('reminderAt', moveReminder(reminderAt, due, newDue));
    if (!newDue) setRule(NO_REPEAT);
    setDue(newDue);
  }

  function changeRule(newRule: RepeatRule): void {
    setRule(newRule);
    if (newRule.repeat !== 'none')
      changeDue(alignDueToRule(due ?? { date: today, hasTime: false }, newRule));
  }

  return (
    <RowGroup>
      <DueDateRow due={due} onChange={changeDue} />
      {due && <DueTimeRow due={due} onChange={changeDue} />}
      <RepeatRow
        icon="repeat"
        rule={rule}
        startDay={getLocalDay(due?.date ?? today)}
        onChange={changeRule}
      />
      {rule.repeat !== 'none' && members.length > 1 && <RotationField />}
    </RowGroup>
  );
}

import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { useMemo, type ReactNode } from 'react';

import type { Task } from '../../api/types';
import { DateTile } from '../../components/DateTile';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { expandOccurrences, type Occurrence } from '../../lib/calendar/expandOccurrences';
import { buildMemberAgenda } from '../../lib/family/memberAgenda';
import { describeDueDate } from '../../lib/tasks/describeTask';
import { isTaskOverdue } from '../../lib/tasks/taskStatus';
import { PreviewSection } from './PreviewSection';

const UPCOMING_DAY_COUNT = 7;

/** A member's plans for the coming week and their open tasks. */
export function MemberWeek({ memberId }: { memberId: string }): ReactNode {
  const isCurrentUser = useCurrentUser().id === memberId;
  const events = useRecords('events');
  const tasks = useRecords('tasks');
  const today = useToday();
  const now = useNow();
  const formats = useFormats();
  const openRecord = useOpenRecord();
  const agenda = useMemo(() => {
    const occurrences = expandOccurrences(events, {
      start: today,
      end: addDays(today, UPCOMING_DAY_COUNT),
    });
    return buildMemberAgenda(memberId, occurrences, tasks);
  }, [events, memberId, tasks, today]);

  function renderOccurrence({ event, start }: Occurrence): ReactNode {
    const time = event.allDay ? 'all day' : formats.formatTime(start);
    return (
      <Row
        key={`${event.id}/${start.getTime()}`}
        title={event.title}
        subtitle={
          start < today
            ? `Since ${formats.formatShortDate(start, today)}`
            : `${formats.formatRelativeDate(start, today)}, ${time}`
        }
        leading={<DateTile date={max([start, today])} />}
        accessory="chevron"
        onPress={() => openRecord('events', event.id, start.toISOString())}
      />
    );
  }

  function renderTask(task: Task): ReactNode {
    const dueText = describeDueDate(task, today, formats);
    return (
      <Row
        key={task.id}
        title={task.title}
        subtitle={
          isTaskOverdue(task, now) ? (
            <Text variant="secondary" tone="error">
              Overdue · {dueText}
            </Text>
          ) : (
            dueText
          )
        }
        leading={<IconTile icon="ellipse-outline" tone="tasks" size={44} />}
        accessory="chevron"
        onPress={() => openRecord('tasks', task.id)}
      />
    );
  }

  return (
    <>
      <PreviewSection
        title={`Next ${UPCOMING_DAY_COUNT} days`}
        emptyIcon="calendar-clear-outline"
        emptyMessage={isCurrentUser ? 'No plans' : 'No shared plans'}
        items={agenda.occurrences}
        renderItem={renderOccurrence}
      />
      <PreviewSection
        title="Open tasks"
        emptyIcon="checkmark-done"
        emptyMessage="Nothing to do"
        items={agenda.openTasks}
        renderItem={renderTask}
      />
    </>
  );
}

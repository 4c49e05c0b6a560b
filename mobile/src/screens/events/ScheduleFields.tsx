import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { RepeatRow } from '../../components/repeat/RepeatRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { getLocalDay } from '../../lib/calendar/epochDays';
import type { RepeatRule } from '../../lib/calendar/recurrence';
import type { EventDraft } from '../../lib/events/eventDraft';
import { moveEventStart, setEventAllDay, shiftEventTimes } from '../../lib/events/eventTimes';
import { EventTimeRow } from './EventTimeRow';
import { RepeatUntilRow } from './RepeatUntilRow';

interface Props {
  /** A default end follows the start until the user sets one. */
  hasDefaultEnd: boolean;
  timesError: string | undefined;
  repeatUntilError: string | undefined;
}

export function ScheduleFields({ hasDefaultEnd, timesError, repeatUntilError }: Props): ReactNode {
  const { control } = useFormContext<EventDraft>();
  const { value: times, onChange: setTimes } = useController({ control, name: 'times' }).field;
  const { value: rule, onChange: setRule } = useController({ control, name: 'rule' }).field;
  const { value: repeatUntil, onChange: setRepeatUntil } = useController({
    control,
    name: 'repeatUntil',
  }).field;
  const [endFollowsStart, setEndFollowsStart] = useState(hasDefaultEnd);

  function changeStart(start: Date): void {
    setTimes(endFollowsStart ? shiftEventTimes(times, start) : moveEventStart(times, start));
  }

  function changeEnd(end: Date): void {
    setEndFollowsStart(false);
    setTimes({ ...times, end });
  }

  function changeRule(newRule: RepeatRule): void {
    setRule(newRule);
    if (newRule.repeat === 'none') setRepeatUntil(null);
  }

  return (
    <RowGroup>
      <SwitchRow
        title="All day"
        value={times.allDay}
        onChange={(allDay) => setTimes(setEventAllDay(times, allDay))}
      />
      <EventTimeRow
        title="Starts"
        label="Start"
        value={times.start}
        allDay={times.allDay}
        onChange={changeStart}
      />
      <EventTimeRow
        title="Ends"
        label="End"
        value={times.end}
        allDay={times.allDay}
        error={timesError}
        onChange={changeEnd}
      />
      <RepeatRow rule={rule} startDay={getLocalDay(times.start)} onChange={changeRule} />
      {rule.repeat !== 'none' && (
        <RepeatUntilRow
          value={repeatUntil}
          start={times.start}
          rule={rule}
          error={repeatUntilError}
          onChange={setRepeatUntil}
        />
      )}
    </RowGroup>
  );
}

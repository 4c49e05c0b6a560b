import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CalendarTile } from '../../components/CalendarTile';
import { EmptyState } from '../../components/EmptyState';
import { OptionRow } from '../../components/OptionRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../hooks/useServices';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useToday } from '../../hooks/useToday';
import { convertDeviceEvents, getDeviceImportRange } from '../../lib/ics/convertDeviceEvents';
import type { ParsedCalendar } from '../../lib/ics/importedEvent';
import { runInSlices } from '../../lib/ics/runSteps';
import { toggleValue } from '../../lib/records/toggleValue';
import type { DeviceCalendar } from '../../services/deviceCalendar';
import { FORMER_MEMBER_COLOUR } from '../../theme';
import { Footnote } from './Footnote';

export function DeviceCalendarPicker({
  onRead,
}: {
  onRead: (calendar: ParsedCalendar) => void;
}): ReactNode {
  const { deviceCalendar } = useServices();
  const timeZone = useTimeZone();
  const today = useToday();
  const [selection, setSelection] = useState<DeviceCalendar[]>([]);

  const calendars = useQuery({
    queryKey: ['deviceCalendars'],
    queryFn: async () =>
      (await deviceCalendar.listCalendars()).filter(
        ({ isBirthdayCalendar }) => !isBirthdayCalendar,
      ),
    staleTime: Infinity,
    gcTime: 0,
  });
  const eventRead = useMutation({
    mutationFn: async () => {
      const range = getDeviceImportRange(today);
      const events = await deviceCalendar.readEvents(
        selection.map(({ id }) => id),
        range,
      );
      const name = selection.map(({ title }) => title).join(', ');
      const calendar = await runInSlices(convertDeviceEvents(events, range, timeZone));
      onRead({ ...calendar, name });
    },
  });

  if (calendars.isError || eventRead.isError) {
    return (
      <ScrollContent>
        <EmptyState
          icon="alert-circle"
          tone="error"
          title="Couldn’t read your calendars"
          message="Nothing was imported. Please try again."
          action={{
            label: 'Retry',
            icon: 'refresh',
            onPress: calendars.isError ? calendars.refetch : eventRead.mutate,
          }}
        />
      </ScrollContent>
    );
  }
  if (!calendars.data?.length) {
    return (
      <ScrollContent>
        {calendars.isPending ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="calendar"
            title="No calendars on this phone"
            message="Add an account in your calendar app, then check again."
            action={{ label: 'Check again', icon: 'refresh', onPress: calendars.refetch }}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent>
        <SectionLabel title="Choose calendars" />
        <RowGroup>
          {calendars.data.map((calendar) => (
            <OptionRow
              key={calendar.id}
              leading={
                <CalendarTile icon="calendar" colour={calendar.colour ?? FORMER_MEMBER_COLOUR} />
              }
              title={calendar.title}
              subtitle={calendar.accountName}
              isMultiple
              isSelected={selection.includes(calendar)}
              onPress={() => setSelection(toggleValue(selection, calendar))}
            />
          ))}
        </RowGroup>
        <Footnote>
          Kinweek reads the past year and the next two. For birthdays, use the import on the
          Birthdays tab.
        </Footnote>
      </ScrollContent>
      <BottomBar>
        <Button
          label="Preview events"
          isDisabled={selection.length === 0}
          isLoading={eventRead.isPending}
          onPress={eventRead.mutate}
        />
      </BottomBar>
    </>
  );
}

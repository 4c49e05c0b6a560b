import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { useServices } from '../../hooks/useServices';
import { useTimeZone } from '../../hooks/useTimeZone';
import { describeCalendarError } from '../../lib/ics/describeProblems';
import { assertCalendarSize } from '../../lib/ics/errors';
import type { ParsedCalendar } from '../../lib/ics/importedEvent';
import { parseCalendarFileAsync } from '../../lib/ics/parseCalendarFile';

export function FilePicker({ onRead }: { onRead: (calendar: ParsedCalendar) => void }): ReactNode {
  const { calendarFiles } = useServices();
  const timeZone = useTimeZone();
  const {
    mutate: chooseFile,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => {
      const file = await calendarFiles.pickFile();
      if (!file) return;
      assertCalendarSize(file.byteCount);
      const text = await file.readText();
      const calendar = await parseCalendarFileAsync(text, { timeZone, now: new Date() });
      onRead({ ...calendar, name: file.name });
    },
  });

  return (
    <ScrollContent>
      {error ? (
        <EmptyState
          icon="alert-circle"
          tone="error"
          title="That file can’t be imported"
          message={describeCalendarError(error)}
          action={{ label: 'Choose another file', onPress: chooseFile }}
        />
      ) : (
        <EmptyState
          icon="document-text"
          title="Choose an .ics file"
          message="You’ll see a preview first."
          action={{
            label: 'Choose file',
            icon: 'folder-open',
            isLoading: isPending,
            onPress: chooseFile,
          }}
        />
      )}
      <SectionLabel title="How to get the file" />
      <RowGroup>
        <Row
          icon="logo-google"
          title="Google Calendar"
          subtitle="In a browser: Settings › Import & export › Export, then unzip the download"
        />
        <Row icon="logo-apple" title="Apple Calendar" subtitle="On a Mac: File › Export" />
        <Row icon="logo-microsoft" title="Outlook" subtitle="On a PC: File › Save Calendar" />
      </RowGroup>
    </ScrollContent>
  );
}

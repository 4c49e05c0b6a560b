import { useState, type ReactNode } from 'react';

import { PermissionGate } from '../../components/PermissionGate';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import type { ParsedCalendar } from '../../lib/ics/importedEvent';
import type { ScreenProps } from '../../navigation/types';
import { DeviceCalendarPicker } from './DeviceCalendarPicker';
import { FilePicker } from './FilePicker';
import { ImportPreview } from './ImportPreview';

export function EventImportScreen({ route }: ScreenProps<'EventImport'>): ReactNode {
  const { source } = route.params;
  const { deviceCalendar } = useServices();
  const [calendar, setCalendar] = useState<ParsedCalendar>();

  function renderStep(): ReactNode {
    if (calendar) {
      return (
        <ImportPreview
          calendar={calendar}
          changeSourceLabel={source === 'file' ? 'Choose another file' : 'Choose calendars'}
          onChangeSource={() => setCalendar(undefined)}
        />
      );
    }
    if (source === 'file') return <FilePicker onRead={setCalendar} />;
    return (
      <PermissionGate
        service={deviceCalendar}
        icon="calendar"
        title="Bring your plans with you"
        explanation="Kinweek needs access to your calendars to copy their events."
        deniedTitle="Calendar access is off"
        deniedExplanation="Allow it in Settings, and Kinweek can copy the events from your calendars."
      >
        <DeviceCalendarPicker onRead={setCalendar} />
      </PermissionGate>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={source === 'file' ? 'Import from a file' : 'Import from this phone'} />
      {renderStep()}
    </Screen>
  );
}

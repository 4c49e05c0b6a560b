import type { ReactNode } from 'react';

import { PermissionGate } from '../../components/PermissionGate';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { ImportLoader } from './ImportLoader';
import { IMPORT_SOURCE_TEXTS } from './importSourceTexts';

export function BirthdayImportScreen({ route }: ScreenProps<'BirthdayImport'>): ReactNode {
  const { source } = route.params;
  const { contacts, deviceCalendar } = useServices();
  const texts = IMPORT_SOURCE_TEXTS[source];

  return (
    <Screen>
      <ScreenHeader title={texts.screenTitle} />
      <PermissionGate
        service={source === 'contacts' ? contacts : deviceCalendar}
        {...texts.permission}
      >
        <ImportLoader source={source} />
      </PermissionGate>
    </Screen>
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';

import type { AppDependencies } from '../components/AppProviders';
import { NativeDateTimeInput } from '../components/NativeDateTimeInput';
import { createSyncEngine } from '../sync/createSyncEngine';
import type { BillingService } from './billing';
import { deviceCalendarFiles } from './calendarFiles';
import { deviceContacts } from './contacts';
import { deviceCalendar } from './deviceCalendar';
import { getDeviceLocaleSettings } from './locale';
import { createDeviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { devicePhotoPicker } from './photoPicker';
import { createServerPush } from './push';
import { deviceSharing } from './sharing';
import { secureTokenStorage } from './tokenStorage';

export function createDeviceDependencies(apiUrl: string, billing: BillingService): AppDependencies {
  const engine = createSyncEngine({
    apiUrl,
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    network: createDeviceNetwork(apiUrl),
  });
  return {
    engine,
    services: {
      apiUrl,
      billing,
      calendarFiles: deviceCalendarFiles,
      contacts: deviceContacts,
      deviceCalendar,
      notifications: deviceNotifications,
      photoPicker: devicePhotoPicker,
      push: createServerPush(engine),
      sharing: deviceSharing,
      DateTimeInput: NativeDateTimeInput,
      getLocaleSettings: getDeviceLocaleSettings,
      openSettings: () => Linking.openSettings(),
      setNativeAppearance: (appearance) =>
        Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    },
  };
}

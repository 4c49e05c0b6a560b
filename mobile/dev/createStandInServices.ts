import type { AppServices } from '../src/services/AppServices';
import type { PushService } from '../src/services/push';
import { createFakeBilling } from './standIns/billing';
import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import { browserCalendarFiles } from './standIns/calendarFiles';
import { fakeContacts } from './standIns/contacts';
import { fakeDeviceCalendar } from './standIns/deviceCalendar';
import { getBrowserLocaleSettings } from './standIns/locale';
import { fakeNotifications } from './standIns/notifications';
import { browserPhotoPicker } from './standIns/photoPicker';
import { browserSharing } from './standIns/sharing';

export function createStandInServices(apiUrl: string, push: PushService): AppServices {
  return {
    apiUrl,
    billing: createFakeBilling(apiUrl),
    calendarFiles: browserCalendarFiles,
    contacts: fakeContacts,
    deviceCalendar: fakeDeviceCalendar,
    notifications: fakeNotifications,
    photoPicker: browserPhotoPicker,
    push,
    sharing: browserSharing,
    DateTimeInput: BrowserDateTimeInput,
    getLocaleSettings: getBrowserLocaleSettings,
    openSettings: async () => window.alert('Change the permission in the dev toolbar.'),
    setNativeAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
  };
}

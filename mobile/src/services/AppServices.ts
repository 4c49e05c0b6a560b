import type { ComponentType } from 'react';

import type { DateTimeInputProps } from '../components/DateTimeField';
import type { AppearanceSetting } from '../hooks/useAppearance';
import type { LocaleSettings } from '../lib/format/createFormats';
import type { BillingService } from './billing';
import type { CalendarFileService } from './calendarFiles';
import type { ContactsService } from './contacts';
import type { DeviceCalendarService } from './deviceCalendar';
import type { NotificationService } from './notifications';
import type { PhotoPickerService } from './photoPicker';
import type { PushService } from './push';
import type { SharingService } from './sharing';

/** Everything that differs between a phone, the preview and a test, apart from the sync engine's inputs. */
export interface AppServices {
  apiUrl: string;
  billing: BillingService;
  calendarFiles: CalendarFileService;
  contacts: ContactsService;
  deviceCalendar: DeviceCalendarService;
  notifications: NotificationService;
  photoPicker: PhotoPickerService;
  push: PushService;
  sharing: SharingService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  getLocaleSettings(): LocaleSettings;
  openSettings(): Promise<void>;
  /** Applies the appearance setting to the keyboard, pickers and other system views. */
  setNativeAppearance(appearance: AppearanceSetting): void;
}

import { getCalendars } from 'expo-localization';

import { getDeviceLocaleSettings } from '../locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: jest.fn(),
}));

test.each([
  ['Europe/Berlin', 'Europe/Berlin'],
  ['GMT', 'GMT'],
  ['GMT+01:00', 'Etc/GMT-1'],
  ['GMT-0800', 'Etc/GMT+8'],
  ['GMT+05:30', 'UTC'],
  [null, 'UTC'],
])('the device zone %s has the IANA name %s', (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(getDeviceLocaleSettings().timeZone).toBe(expected);
});

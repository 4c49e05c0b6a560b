jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  // The library's mock omits the handle, which holds a sheet's title and close button.
  class BottomSheet extends libraryMock.default {
    render() {
      const { handleComponent: Handle, children } = this.props;
      return (
        <>
          <Handle />
          {children}
        </>
      );
    }
  }
  return { ...libraryMock, __esModule: true, default: BottomSheet };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The compiled module has no worklet metadata; Babel adds it to the source module.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList renders no rows without a layout, and its own jestSetup fails in version 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' }];
  const calendars = [{ uses24hourClock: true, firstWeekday: 2, timeZone: null }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});

// An icon whose font is not loaded yet updates its state after the test's render.
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

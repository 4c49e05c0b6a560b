import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import { createDeviceNetwork } from '../network';
import { secureTokenStorage } from '../tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

const API_URL = 'https://api.kinweek.test';
const WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { strength: 80 },
};

test('the reachability probe goes to our server', () => {
  createDeviceNetwork(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
  });
});

test.each([
  ['a lost connection', { type: 'none', isConnected: false, isInternetReachable: false }, [false]],
  ['a switch to mobile data', { type: 'cellular' }, [true]],
  ['an unknown state', { type: 'unknown', isConnected: null, isInternetReachable: null }, [true]],
  ['a weaker signal', { details: { strength: 40 } }, []],
])('the network service’s reports for %s', (_, changes, expected) => {
  const listener = jest.fn();
  createDeviceNetwork(API_URL).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(WIFI);
  listener.mockClear();

  emitState({ ...WIFI, ...changes });

  expect(listener.mock.calls.flat()).toEqual(expected);
});

test('the token stays on this device and is readable after the first unlock', async () => {
  await secureTokenStorage.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

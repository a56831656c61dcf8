// Stands in for native code only, so that the app's own adapters run as they would on a phone.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { nfcChip } from './nfc-chip';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(found =>
    found({ coords: { latitude: 35.6896, longitude: 139.7006 } }),
  ),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(async () => true),
}));

for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${kind}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}
NativeModules.NfcManager = nfcChip.nativeModule;

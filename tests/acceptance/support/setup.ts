import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { NodeXmlHttpRequest } from './NodeXmlHttpRequest';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

globalThis.XMLHttpRequest = NodeXmlHttpRequest;

// Test files share one trigger queue, so an update can wait behind a 150-player award.
configure({ asyncUtilTimeout: 120_000 });

beforeEach(async () => {
  // Listeners update the screen at any moment, as on a phone, so `act` cannot wrap every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
});

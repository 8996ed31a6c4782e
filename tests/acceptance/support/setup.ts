import { Agent } from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import NodeXMLHttpRequest from 'xhr2';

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

globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  // Firestore sends '' as the body of a GET request, which xhr2 warns about.
  send(body) {
    super.send(body || undefined);
  }
};

// The emulator closes a socket after each response. Reusing it fails, and WebChannel waits 5 to 15 s.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

configure({ asyncUtilTimeout: 25_000 });

beforeEach(async () => {
  // Listeners update the screen at any moment, as on a phone, so `act` cannot wrap every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
});

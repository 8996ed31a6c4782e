import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Linking } from 'react-native';

/** Implements the mocked `addEventListener` of `nativeModule`. Returns a function that emits. */
function mockEventSource(nativeModule) {
  const listeners = new Set();
  nativeModule.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => listeners.forEach((listener) => listener(event));
}

const emitAppState = mockEventSource(AppState);
const emitLink = mockEventSource(Linking);

export function resumeFromBackground() {
  for (const status of ['background', 'inactive', 'active']) emitAppState(status);
}

export function openLink(url) {
  emitLink({ url });
}

/** Returns every stored key and value as one text. */
export async function dumpStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

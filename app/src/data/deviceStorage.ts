/**
 * Values that exist only on this device. Unlike the offline cache, they cannot be fetched again.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const KEY_PREFIX = 'varsity99:device:';

/** Returns null for a value that is missing, unreadable or does not match `schema`. */
export async function readDeviceValue<T>(
  key: string,
  schema: v.GenericSchema<T>,
): Promise<T | null> {
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + key);
    return json === null ? null : v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}

/** A null `value` deletes the key. So does a full storage, which would keep an outdated value. */
export function writeDeviceValue(key: string, value: unknown): Promise<void> {
  const storageKey = KEY_PREFIX + key;
  if (value === null) return AsyncStorage.removeItem(storageKey);
  return AsyncStorage.setItem(storageKey, JSON.stringify(value)).catch(() =>
    AsyncStorage.removeItem(storageKey),
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const KEY_PREFIX = 'varsity99:cache:';

/** Increment when a cached record's shape changes. Other versions are discarded and fetched again. */
const FORMAT_VERSION = 1;

const entrySchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), data: v.unknown() });

/** Returns undefined for a missing entry. An unreadable entry is deleted. */
export async function readCache(key: string): Promise<unknown> {
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + key);
    return json === null ? undefined : v.parse(entrySchema, JSON.parse(json)).data;
  } catch {
    await deleteCacheEntry(key);
    return undefined;
  }
}

export async function writeCache(key: string, data: unknown): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
  // When storage is full, no copy is better than an outdated one.
  await AsyncStorage.setItem(KEY_PREFIX + key, json).catch(() => deleteCacheEntry(key));
}

export function deleteCacheEntry(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

/** Deletes every entry whose key starts with `keyPrefix`. */
export async function eraseCache(keyPrefix = ''): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    storageKeys.filter((key) => key.startsWith(KEY_PREFIX + keyPrefix)),
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'varsity99:cache:';

/** Increment when a cached record's shape changes. Other versions are discarded and fetched again. */
const FORMAT_VERSION = 1;

/** Only the entries whose key contains this grow in number with a team's history. */
const SEASON_KEY_SEGMENT = '/seasons/';

/** Screens use cached records unvalidated, so the header's checksum must prove them unaltered. */
function encodeEntry(json: string): string {
  let checksum = 0;
  for (let index = 0; index < json.length; index += 1) {
    checksum = (31 * checksum + json.charCodeAt(index)) >>> 0;
  }
  return `${FORMAT_VERSION}:${checksum}\n${json}`;
}

function decodeEntry(entry: string): unknown {
  const json = entry.slice(entry.indexOf('\n') + 1);
  if (entry !== encodeEntry(json)) throw new Error('entry has a wrong format version or checksum');
  return JSON.parse(json);
}

async function deleteMatchingEntries(isMatch: (key: string) => boolean): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    storageKeys.filter(
      (key) => key.startsWith(KEY_PREFIX) && isMatch(key.slice(KEY_PREFIX.length)),
    ),
  );
}

/** Returns undefined for a missing entry. An unreadable entry is deleted. */
export async function readCache(key: string): Promise<unknown> {
  try {
    const entry = await AsyncStorage.getItem(KEY_PREFIX + key);
    return entry === null ? undefined : decodeEntry(entry);
  } catch {
    await deleteCacheEntry(key);
    return undefined;
  }
}

/** When storage is full, this deletes the outdated entry and evicts all season data. */
export async function writeCache(key: string, data: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(KEY_PREFIX + key, encodeEntry(JSON.stringify(data)));
  } catch {
    await deleteMatchingEntries(
      (candidate) => candidate === key || candidate.includes(SEASON_KEY_SEGMENT),
    );
  }
}

export function deleteCacheEntry(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

/** Deletes every entry whose key starts with `keyPrefix`. */
export function eraseCache(keyPrefix = ''): Promise<void> {
  return deleteMatchingEntries((key) => key.startsWith(keyPrefix));
}

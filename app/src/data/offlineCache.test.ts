import AsyncStorage from '@react-native-async-storage/async-storage';

import { eraseCache, readCache, writeCache } from './offlineCache';

const DATA = [{ note: 'Line one\nMüller 💪', points: 5 }];

test.each([[DATA], [null]])('%j is read back as written', async (data) => {
  await writeCache('feed', data);

  expect(await readCache('feed')).toEqual(data);
});

test.each([
  ['is empty', () => ''],
  ['is truncated', (entry) => entry.slice(0, -5)],
  ['is JSON without a header', () => '{"data":42}'],
  ['has JSON of another shape', (entry) => entry.replace(/\n.*/, '\n{"data":42}')],
  ['has a changed value', (entry) => entry.replace('"points":5', '"points":6')],
  ['has another format version', (entry) => `9${entry}`],
])('an entry that %s is not returned', async (_fault, corruptEntry) => {
  await writeCache('feed', DATA);
  const [storageKey] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(storageKey, corruptEntry(await AsyncStorage.getItem(storageKey)));

  expect(await readCache('feed')).toBeUndefined();
});

test('an entry that storage cannot read is deleted', async () => {
  await writeCache('feed', DATA);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('row too big'));
  await readCache('feed');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a full storage evicts the outdated entry and season data, and keeps the team', async () => {
  const keys = ['teams/a', 'teams/a/settings/logo', 'teams/a/seasons/b/feedPosts'];
  for (const key of keys) await writeCache(key, DATA);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await writeCache('teams/a/settings/logo', 'new logo');

  expect(await Promise.all(keys.map(readCache))).toEqual([DATA, undefined, undefined]);
});

test('eraseCache keeps the storage keys of other modules', async () => {
  await AsyncStorage.setItem('firebase:authUser', 'user');
  await writeCache('feed', DATA);
  await eraseCache();

  expect(await AsyncStorage.getAllKeys()).toEqual(['firebase:authUser']);
});

import { screen } from '@testing-library/react-native';
import { getDeviceTokensPath } from '@varsity99/core';

import { backend, launchApp } from './support/phone';
import { createDeviceToken, updateDeviceToken } from '../../app/src/data/deviceTokens';
import { handleDeleteAccount } from '../../functions/src/accounts/deleteAccount';

const FIELDS = { token: 'first-token', platform: 'ios' };

test.each([
  ['created', (firebase, key) => createDeviceToken(firebase, key, FIELDS)],
  ['refreshed', (firebase, key) => updateDeviceToken(firebase.db, key, 'second-token')],
])('no token is %s after deleteAccount ran on another phone', async (_operation, writeToken) => {
  const account = await backend.createAccount();
  const key = { userId: account.userId, tokenId: 'phone' };
  const { firebase } = await launchApp({ account });
  await screen.findByText('Join with a code');
  await createDeviceToken(firebase, key, FIELDS);
  await backend.bindCallable('deleteAccount', handleDeleteAccount)(account, {});

  await expect(writeToken(firebase, key)).rejects.toThrow();
  expect(await backend.listRecords(getDeviceTokensPath(account.userId))).toEqual([]);
});

/**
 * An ID token outlives its account, so the rules would accept a device token of a deleted user.
 * These functions never write one.
 */
import { getDeviceTokensPath, getRootPath, type DeviceToken } from '@varsity99/core';
import { serverTimestamp, type DocumentReference, type Firestore } from 'firebase/firestore';

import { getReference } from './collections';
import { RequestError } from './errors';
import type { FirebaseHandles } from './firebaseHandles';
import { commitWithConflictRetry, commitWrites, isCallablePending } from './requests';

interface DeviceTokenKey {
  userId: string;
  tokenId: string;
}

function getTokenReference(
  db: Firestore,
  { userId, tokenId }: DeviceTokenKey,
): DocumentReference<DeviceToken> {
  return getReference(db, getDeviceTokensPath(userId), tokenId);
}

function throwIfDeletingAccount(): void {
  if (isCallablePending('deleteAccount')) throw new RequestError('notAllowed');
}

export function createDeviceToken(
  { auth, db }: FirebaseHandles,
  key: DeviceTokenKey,
  fields: Pick<DeviceToken, 'token' | 'platform'>,
): Promise<void> {
  return commitWithConflictRetry(db, async (transaction) => {
    // This read makes a delayed commit fail if the user's document is deleted first.
    await transaction.get(getReference(db, getRootPath('users'), key.userId));
    // Rejects for an account that is already deleted.
    await auth.currentUser?.reload();
    throwIfDeletingAccount();
    transaction.set(getTokenReference(db, key), {
      ...fields,
      userId: key.userId,
      updatedAt: serverTimestamp(),
    });
  });
}

/** Rejects if the document has been deleted. */
export function updateDeviceToken(
  db: Firestore,
  key: DeviceTokenKey,
  token: string,
): Promise<void> {
  return commitWrites(db, async (transaction) => {
    throwIfDeletingAccount();
    transaction.update(getTokenReference(db, key), { token, updatedAt: serverTimestamp() });
  });
}

export function deleteDeviceTokens(
  db: Firestore,
  userId: string,
  tokenIds: readonly string[],
): Promise<void> {
  return commitWrites(db, async (transaction) => {
    for (const tokenId of tokenIds) transaction.delete(getTokenReference(db, { userId, tokenId }));
  });
}

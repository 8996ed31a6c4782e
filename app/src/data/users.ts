import { getRootPath, type Membership, type UserRecord } from '@varsity99/core';
import { query, serverTimestamp, where, type Firestore } from 'firebase/firestore';

import { getCollectionGroup, getReference } from './collections';
import { createDocumentQuery, createListQuery, type LiveQuery } from './liveQuery';
import { commitWrites } from './requests';

export function queryUser(userId: string): LiveQuery<UserRecord | null> {
  return createDocumentQuery(getRootPath('users'), userId);
}

/** Includes removed memberships. */
export function queryUserMemberships(userId: string): LiveQuery<Membership[]> {
  return createListQuery(`memberships?userId=${userId}`, (db) =>
    query(getCollectionGroup(db, 'memberships'), where('userId', '==', userId)),
  );
}

/** Records which team opens after the next sign-in. The first call creates the user's document. */
export function saveLastTeam(
  db: Firestore,
  { id, displayName, lastTeamId }: Pick<UserRecord, 'id' | 'displayName' | 'lastTeamId'>,
): Promise<void> {
  const reference = getReference(db, getRootPath('users'), id);
  return commitWrites(db, async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user) {
      const createdAt = serverTimestamp();
      transaction.set(reference, {
        id,
        authProviderId: id,
        displayName,
        avatarUrl: null,
        lastTeamId,
        createdAt,
      });
    } else if (user.lastTeamId !== lastTeamId) {
      transaction.update(reference, { lastTeamId });
    }
  });
}

import { getSeasonPath, splitIntoChunks, type Award, type SeasonKey } from '@varsity99/core';
import {
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { getCollection, getTeamReference } from '../common/collections';

const PAGE_SIZE = 250;

/** Sets `revokedAt` on the awards that exist and lack it. The award trigger does the rest. */
export function writeRevocations(
  transaction: Transaction,
  awardSnapshots: readonly DocumentSnapshot<Award>[],
  now: number,
): void {
  for (const snapshot of awardSnapshots) {
    if (snapshot.data()?.revokedAt !== null) continue;
    transaction.update(snapshot.ref, { revokedAt: Timestamp.fromMillis(now) });
  }
}

/** Revokes every award of one giver, a page per commit. It changes nothing in a closed season. */
export async function revokeAwardsOfGiver(
  db: Firestore,
  seasonKey: SeasonKey,
  giverMembershipId: string,
  now: number,
): Promise<void> {
  const awards = getCollection(db, getSeasonPath(seasonKey, 'awards'));
  const unrevokedAwards = await awards
    .where('giverMembershipId', '==', giverMembershipId)
    .where('revokedAt', '==', null)
    .select()
    .get();

  for (const page of splitIntoChunks(unrevokedAwards.docs, PAGE_SIZE)) {
    const references = page.map(({ id }) => awards.doc(id));
    await db.runTransaction(async (transaction) => {
      const team = (await transaction.get(getTeamReference(db, seasonKey.teamId))).data();
      if (team?.activeSeasonId !== seasonKey.seasonId) return;
      writeRevocations(transaction, await transaction.getAll(...references), now);
    });
  }
}

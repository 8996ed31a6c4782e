import { getSeasonPath, splitIntoChunks, type SeasonKey } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { parseLedgerAwards, readLedger } from './ledger';
import { writePlayerStats } from './writePlayerStats';
import { getCollection } from '../common/collections';
import { runSeasonTransaction } from '../seasons/seasonTransaction';

const CONCURRENT_PLAYER_COUNT = 15;

function recomputePlayerStats(
  db: Firestore,
  seasonKey: SeasonKey,
  membershipId: string,
  now: number,
): Promise<void> {
  return runSeasonTransaction(db, seasonKey, now, async (context) => {
    if (!(membershipId in context.team.membersById)) return;
    const ledger = await readLedger(db, seasonKey, membershipId);
    writePlayerStats(context, ledger, parseLedgerAwards(ledger));
  });
}

/** Recomputes stats, snapshots and badges from every ledger, those of removed players included. */
export async function recomputeSeasonStats(
  db: Firestore,
  seasonKey: SeasonKey,
  now: number,
): Promise<void> {
  const ledgers = await getCollection(db, getSeasonPath(seasonKey, 'awardLedgers')).select().get();
  for (const chunk of splitIntoChunks(ledgers.docs, CONCURRENT_PLAYER_COUNT)) {
    await Promise.all(chunk.map(({ id }) => recomputePlayerStats(db, seasonKey, id, now)));
  }
}

import type { Season } from '@varsity99/core';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { storeSeasonLeaderboards } from './storeSeasonLeaderboards';
import { getCollectionGroup } from '../common/collections';

/** The seasons of a page run concurrently, each with all its ledgers in memory. */
const PAGE_SIZE = 10;

async function storeOrLogFailure(db: Firestore, season: Season, now: number): Promise<void> {
  const seasonKey = { teamId: season.teamId, seasonId: season.id };
  try {
    await storeSeasonLeaderboards(db, seasonKey, now);
  } catch (error) {
    logger.error('Failed to store final leaderboards', error, seasonKey);
  }
}

/**
 * Stores the final boards of every season whose `nextRolloverAt` has passed. A season that fails
 * keeps its `nextRolloverAt`, so the next run retries it.
 */
export async function storeFinalLeaderboards(db: Firestore, now: number): Promise<void> {
  const pageQuery = getCollectionGroup(db, 'seasons')
    .where('nextRolloverAt', '<=', Timestamp.fromMillis(now))
    .orderBy('nextRolloverAt')
    .limit(PAGE_SIZE);

  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(page.docs.map((snapshot) => storeOrLogFailure(db, snapshot.data(), now)));
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

import {
  computePlayerStats,
  getSeasonPath,
  listQualifiedBadges,
  sortByCreation,
  type Award,
  type BadgeCode,
} from '@varsity99/core';
import { createAwardPost, hasBatchPost } from '@varsity99/functions/src/awards/awardPosts';
import { getCollection } from '@varsity99/functions/src/common/collections';
import { createLedgerEntry, readLedger } from '@varsity99/functions/src/stats/ledger';
import {
  writePlayerStats,
  type StatsContext,
} from '@varsity99/functions/src/stats/writePlayerStats';

import { commitInBatches } from './commitInBatches';

export type SeedContext = Omit<StatsContext, 'transaction'>;
type AwardGroup = [Award, ...Award[]];

function groupAwards(
  awards: readonly Award[],
  getKey: (award: Award) => string,
): Map<string, AwardGroup> {
  const groups = new Map<string, AwardGroup>();
  for (const award of awards) {
    const group = groups.get(getKey(award));
    if (group) group.push(award);
    else groups.set(getKey(award), [award]);
  }
  return groups;
}

function computeBadgeCodes({ settings, now }: SeedContext, awards: Award[]): BadgeCode[] {
  return listQualifiedBadges(computePlayerStats({ ...settings, awards, now }));
}

/** Finds the shortest prefix of `sortedAwards` that earns `badgeCode`, by binary search. */
function findQualifyingAwards(
  context: SeedContext,
  sortedAwards: readonly Award[],
  badgeCode: BadgeCode,
): Award[] {
  let minCount = 1;
  let maxCount = sortedAwards.length;
  while (minCount < maxCount) {
    const awardCount = Math.floor((minCount + maxCount) / 2);
    const badgeCodes = computeBadgeCodes(context, sortedAwards.slice(0, awardCount));
    if (badgeCodes.includes(badgeCode)) maxCount = awardCount;
    else minCount = awardCount + 1;
  }
  return sortedAwards.slice(0, minCount);
}

async function storePlayerStats(
  context: SeedContext,
  membershipId: string,
  awards: Award[],
): Promise<void> {
  const ledger = await readLedger(context.db, context.seasonKey, membershipId);
  const awardsById = Object.fromEntries(
    awards.map((award) => [award.id, createLedgerEntry(award)]),
  );
  await context.db.runTransaction(async (transaction) =>
    writePlayerStats({ ...context, transaction }, ledger, awardsById),
  );
}

/** Stores the stats as they were when each badge was earned, which dates it, then as of `now`. */
async function storePlayerHistory(
  context: SeedContext,
  membershipId: string,
  awards: Award[],
): Promise<void> {
  const sortedAwards = sortByCreation(awards);
  const prefixes = computeBadgeCodes(context, sortedAwards)
    .map((badgeCode) => findQualifyingAwards(context, sortedAwards, badgeCode))
    .sort((left, right) => left.length - right.length);

  for (const prefix of prefixes) {
    const earnedAt = prefix.at(-1)?.createdAt ?? context.now;
    await storePlayerStats({ ...context, now: earnedAt }, membershipId, prefix);
  }
  await storePlayerStats(context, membershipId, sortedAwards);
}

/**
 * Stores `awards` and all that the award trigger would derive from them: feed posts, ledgers,
 * stats, OVR snapshots and badges. Their players must have no stored awards in the season. A
 * revoked award is stored, and nothing derives from it.
 */
export async function storeAwards(context: SeedContext, awards: readonly Award[]): Promise<void> {
  const { db, seasonKey } = context;
  const awardCollection = getCollection(db, getSeasonPath(seasonKey, 'awards'));
  const postCollection = getCollection(db, getSeasonPath(seasonKey, 'feedPosts'));
  const unrevokedAwards = awards.filter((award) => award.revokedAt === null);
  const awardsByPostId = groupAwards(unrevokedAwards, (award) =>
    hasBatchPost(award) ? award.batchId : award.id,
  );
  const awardsByMembershipId = groupAwards(unrevokedAwards, (award) => award.playerMembershipId);

  await Promise.all([
    commitInBatches(db, awards, (batch, award) => batch.set(awardCollection.doc(award.id), award)),
    commitInBatches(db, [...awardsByPostId], (batch, [id, postAwards]) =>
      batch.set(postCollection.doc(id), { ...createAwardPost(postAwards[0], postAwards), id }),
    ),
  ]);
  await Promise.all(
    [...awardsByMembershipId].map(([membershipId, playerAwards]) =>
      storePlayerHistory(context, membershipId, playerAwards),
    ),
  );
}

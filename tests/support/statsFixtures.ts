import { randomUUID } from 'node:crypto';

import {
  CATEGORIES,
  getNextSchoolDay,
  getSeasonPath,
  getTeamDate,
  ZERO_STATS,
} from '@varsity99/core';

import { createScoredAward, SCORING_SETTINGS } from './scoringFixtures';
import { getCollection } from '../../functions/src/common/collections';
import { runSeasonTransaction } from '../../functions/src/seasons/seasonTransaction';
import { parseLedgerAwards, readLedger } from '../../functions/src/stats/ledger';
import { writePlayerStats } from '../../functions/src/stats/writePlayerStats';

/**
 * Adds `scoredAwards` to a player's ledger, and writes the stats and badges as of `now`. It stores
 * no award document, so no trigger recomputes them at the real time. Returns the awards' ids.
 */
export function addLedgerAwards(backend, team, player, scoredAwards, now = Date.now()) {
  return runSeasonTransaction(backend.db, team, now, async (context) => {
    const ledger = await readLedger(backend.db, team, player.membershipId);
    const addedAwards = Object.fromEntries(scoredAwards.map((award) => [randomUUID(), award]));
    writePlayerStats(context, ledger, { ...parseLedgerAwards(ledger), ...addedAwards });
    return Object.keys(addedAwards);
  });
}

/** Creates an award on each of the next `dayCount` school days: a streak that has not expired. */
export function createStreakAwards(dayCount) {
  const { timeZone } = SCORING_SETTINGS;
  let date = getTeamDate(Date.now(), timeZone);
  return Array.from({ length: dayCount }, () => {
    date = getNextSchoolDay(date, new Set());
    return createScoredAward(date);
  });
}

/** Creates 1,000 points in each category, which is OVR 90. */
export function createGoldCardAwards() {
  const time = new Date().toISOString();
  return CATEGORIES.flatMap((category) =>
    Array(100).fill(createScoredAward(time, 10, { category })),
  );
}

/** Stores stats without their awards. The player's next award recomputes them. */
export function writeStats(backend, team, { membershipId }, stats) {
  return getCollection(backend.db, getSeasonPath(team, 'playerSeasonStats'))
    .doc(membershipId)
    .set({ ...ZERO_STATS, ...stats, membershipId, seasonId: team.seasonId, updatedAt: Date.now() });
}

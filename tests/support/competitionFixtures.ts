import { randomUUID } from 'node:crypto';

import { CATEGORIES, getNextSchoolDay, getSeasonPath, getTeamDate } from '@varsity99/core';

import { createAwardRecords } from './awardFixtures';
import { createScoredAward, SCORING_SETTINGS } from './scoringFixtures';
import { createAwardPost } from '../../functions/src/awards/awardPosts';
import { getCollection } from '../../functions/src/common/collections';
import { runSeasonTransaction } from '../../functions/src/seasons/seasonTransaction';
import { parseLedgerAwards, readLedger } from '../../functions/src/stats/ledger';
import { writePlayerStats } from '../../functions/src/stats/writePlayerStats';

/** Returns a time zone in which the current hour is 12, so that no team day ends during a test. */
export function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/**
 * Adds `scoredAwards` to a player's ledger, and writes the stats and badges as of `now`. It stores
 * no award document, so no trigger recomputes them at the real time.
 */
export function addLedgerAwards(backend, team, player, scoredAwards, now = Date.now()) {
  return runSeasonTransaction(backend.db, team, now, async (context) => {
    const ledger = await readLedger(backend.db, team, player.membershipId);
    const addedAwards = Object.fromEntries(scoredAwards.map((award) => [randomUUID(), award]));
    writePlayerStats(context, ledger, { ...parseLedgerAwards(ledger), ...addedAwards });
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

/** Stores one award post per item of `overridesList`, with no award behind it, and returns them. */
export async function writePosts(backend, team, player, overridesList) {
  const collection = getCollection(backend.db, getSeasonPath(team, 'feedPosts'));
  const posts = overridesList.map((overrides) => {
    const awards = createAwardRecords(team, [player]);
    return { ...createAwardPost(awards[0], awards), ...overrides };
  });
  await Promise.all(posts.map((post) => collection.doc(post.id).set(post)));
  return posts;
}

import { randomUUID } from 'node:crypto';

import { getSeasonPath } from '@varsity99/core';
import { Timestamp } from 'firebase-admin/firestore';

import { syncAward } from '../../functions/src/awards/syncAward';
import { getCollection } from '../../functions/src/shared/collections';

/** Creates the records of one batch, given by the head coach unless `overrides` say otherwise. */
export function createAwardRecords(team, players, overrides = {}) {
  const awardIds = players.map(() => randomUUID());
  const createdAt = Date.now();
  return players.map((player, index) => ({
    id: awardIds[index],
    teamId: team.teamId,
    seasonId: team.seasonId,
    playerMembershipId: player.membershipId,
    giverMembershipId: team.head.membershipId,
    category: 'performance',
    points: 10,
    note: null,
    isPublic: true,
    batchId: awardIds[0],
    batchSize: players.length,
    createdAt,
    revokedAt: null,
    ...overrides,
  }));
}

function getAwardReference(backend, award) {
  return getCollection(backend.db, getSeasonPath(award, 'awards')).doc(award.id);
}

/** Stores one batch without delivering its events. */
export async function writeAwards(backend, team, players, overrides = {}) {
  const awards = createAwardRecords(team, players, overrides);
  const batch = backend.db.batch();
  for (const award of awards) batch.create(getAwardReference(backend, award), award);
  await batch.commit();
  return awards;
}

/** Sets `revokedAt` without delivering the event. */
export function writeRevocation(backend, award, now = Date.now()) {
  return getAwardReference(backend, award).update({ revokedAt: Timestamp.fromMillis(now) });
}

export function deliverAwardEvent(backend, { teamId, seasonId, id }, now = Date.now()) {
  return syncAward(backend.db, { teamId, seasonId, awardId: id }, now);
}

/** Stores one batch and delivers each event at the awards' `createdAt`. */
export async function giveAwards(backend, team, players, overrides = {}) {
  const awards = await writeAwards(backend, team, players, overrides);
  for (const award of awards) await deliverAwardEvent(backend, award, award.createdAt);
  return awards;
}

/** Revokes an award and delivers the event. */
export async function revokeAward(backend, award, now = Date.now()) {
  await writeRevocation(backend, award, now);
  await deliverAwardEvent(backend, award, now);
}

export function readStats(backend, team, player) {
  return backend.readRecord(getSeasonPath(team, 'playerSeasonStats'), player.membershipId);
}

export function listPosts(backend, team) {
  return backend.listRecords(getSeasonPath(team, 'feedPosts'));
}

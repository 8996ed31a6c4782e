import { randomUUID } from 'node:crypto';

import { getSeasonPath } from '@varsity99/core';
import { Timestamp } from 'firebase-admin/firestore';

import { syncAward } from '../../functions/src/awards/syncAward';
import { getCollection } from '../../functions/src/common/collections';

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

/** Gives `player` one award at each ISO 8601 time, and returns the awards. */
export async function giveAwardsAt(backend, team, player, isoTimes, overrides = {}) {
  const awards = [];
  for (const createdAt of isoTimes.map(Date.parse)) {
    awards.push(...(await giveAwards(backend, team, [player], { ...overrides, createdAt })));
  }
  return awards;
}

export function deliverAwardEventsConcurrently(backend, awards, now = Date.now()) {
  return Promise.all(awards.map((award) => deliverAwardEvent(backend, award, now)));
}

/** Revokes `awards`, then delivers all their events at once. */
export async function revokeAwardsConcurrently(backend, awards, now = Date.now()) {
  await Promise.all(awards.map((award) => writeRevocation(backend, award, now)));
  await deliverAwardEventsConcurrently(backend, awards, now);
}

/** Returns the stored `revokedAt` of each of `awards`, in order. */
export async function readRevocationTimes(backend, awards) {
  const references = awards.map((award) => getAwardReference(backend, award));
  const snapshots = await backend.db.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data().revokedAt);
}

/** Returns the OVR snapshots of `player` as `{ [date]: ovr }`. */
export async function readOvrByDate(backend, team, player) {
  const snapshots = await backend.listRecords(getSeasonPath(team, 'ovrSnapshots'));
  return Object.fromEntries(
    snapshots
      .filter((snapshot) => snapshot.membershipId === player.membershipId)
      .map(({ date, ovr }) => [date, ovr]),
  );
}

export function listAwards(backend, team) {
  return backend.listRecords(getSeasonPath(team, 'awards'));
}

export async function listRecipientIds(backend, team) {
  return (await listAwards(backend, team)).map((award) => award.playerMembershipId).sort();
}

import { randomUUID } from 'node:crypto';

import { getSeasonPath, getSettingsPath, ZERO_STATS } from '@varsity99/core';

import { openTab } from './gestures';
import { backend, launchApp } from './phone';
import { getCollection } from '../../../functions/src/common/collections';

export async function openRoster(account) {
  const services = await launchApp({ account });
  await openTab('Roster');
  return services;
}

export function listAwards(team) {
  return backend.listRecords(getSeasonPath(team, 'awards'));
}

export async function listRecipientIds(team) {
  return (await listAwards(team)).map((award) => award.playerMembershipId).sort();
}

export function listSortedIds(players) {
  return players.map((player) => player.membershipId).sort();
}

/** `listId` is 'presets' or 'groups'. */
export async function readSettingsList({ teamId }, listId) {
  return (await backend.readRecord(getSettingsPath(teamId), listId))?.[listId] ?? [];
}

export function writeSettingsList({ teamId }, listId, items) {
  return getCollection(backend.db, getSettingsPath(teamId))
    .doc(listId)
    .set({ [listId]: items });
}

export function createGroup(name, players) {
  return { id: randomUUID(), name, membershipIds: players.map((player) => player.membershipId) };
}

/** Stores stats without their awards. The player's next award recomputes them. */
export function writeStats(team, { membershipId }, stats) {
  return getCollection(backend.db, getSeasonPath(team, 'playerSeasonStats'))
    .doc(membershipId)
    .set({ ...ZERO_STATS, ...stats, membershipId, seasonId: team.seasonId, updatedAt: Date.now() });
}

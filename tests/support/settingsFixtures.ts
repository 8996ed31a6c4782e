import { randomUUID } from 'node:crypto';

import { getSettingsPath } from '@varsity99/core';

import { getCollection } from '../../functions/src/common/collections';

/** `listId` is 'presets' or 'groups'. */
export async function readSettingsList(backend, { teamId }, listId) {
  return (await backend.readRecord(getSettingsPath(teamId), listId))?.[listId] ?? [];
}

export function writeSettingsList(backend, { teamId }, listId, items) {
  return getCollection(backend.db, getSettingsPath(teamId))
    .doc(listId)
    .set({ [listId]: items });
}

export function createGroup(name, players) {
  return { id: randomUUID(), name, membershipIds: players.map((player) => player.membershipId) };
}

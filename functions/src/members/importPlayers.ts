import { isCoachRole, type CallableInput } from '@varsity99/core';

import { getMembershipReference, requireOpenSlots, writeNewMembership } from './memberships';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { commitTeamChange } from '../teams/teamChange';

/** Adds players without accounts, all or none. It skips each `membershipId` that already exists. */
export async function handleImportPlayers(
  { db, userId, now }: CallContext,
  { teamId, players }: CallableInput<'importPlayers'>,
): Promise<void> {
  const membershipIds = players.map((player) => player.membershipId);
  if (new Set(membershipIds).size < players.length) {
    throw createRefusal('invalidInput', 'importPlayers: duplicate membershipId in players');
  }

  await commitTeamChange(db, teamId, async (change) => {
    requireCaller(change.team, userId, isCoachRole);
    // The documents are read because membersById omits a membership that is being deleted.
    const snapshots = await db.getAll(
      ...membershipIds.map((id) => getMembershipReference(db, teamId, id)),
    );
    const existingIds = new Set(snapshots.filter(({ exists }) => exists).map(({ id }) => id));
    const newPlayers = players.filter((player) => !existingIds.has(player.membershipId));

    requireOpenSlots(change.team, 'player', newPlayers.length);
    for (const { membershipId, ...details } of newPlayers) {
      writeNewMembership(
        change,
        { id: membershipId, userId: null, role: 'player', ...details },
        now,
      );
    }
  });
}

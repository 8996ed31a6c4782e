import { findMember, isHeadCoachRole, type CallableInput } from '@varsity99/core';

import { getSeasonReference } from './seasonTransaction';
import { writeNewSeason } from './writeNewSeason';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { readMembership, REMOVED_STATUS, writeMembership } from '../members/memberships';
import { commitTeamChange, type TeamChange } from '../teams/teamChange';

/** Skips an unknown `membershipId`: the player may have deleted their account meanwhile. */
async function removeGraduate(change: TeamChange, membershipId: string): Promise<void> {
  const member = findMember(change.team, membershipId);
  if (!member) return;
  if (member.role !== 'player') {
    throw createRefusal('invalidInput', `graduateMembershipIds: ${membershipId} is not a player`);
  }
  const membership = await readMembership(change, membershipId);
  writeMembership(change, { ...membership, ...REMOVED_STATUS });
}

export function handleStartSeason(
  { db, userId, now }: CallContext,
  input: CallableInput<'startSeason'>,
): Promise<void> {
  const { teamId, seasonId, name, startDate, graduateMembershipIds } = input;

  return commitTeamChange(db, teamId, async (change) => {
    requireCaller(change.team, userId, isHeadCoachRole);
    const isRepeatedCall = (await getSeasonReference(db, input).get()).exists;
    if (isRepeatedCall) return;
    const { activeSeasonId } = change.team;
    if (activeSeasonId !== null) {
      throw createRefusal('seasonStillActive', `Season ${activeSeasonId} is still active`);
    }

    await Promise.all(graduateMembershipIds.map((id) => removeGraduate(change, id)));
    writeNewSeason(change, { id: seasonId, name, startDate }, now);
  });
}

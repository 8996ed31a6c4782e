import { randomUUID } from 'node:crypto';

import {
  findMemberByUserId,
  getTeamPath,
  listUnclaimedPlayers,
  normalizeName,
  type CallableInput,
  type CallableResult,
  type CodeType,
  type Member,
  type Role,
  type TeamRecord,
} from '@varsity99/core';

import { verifyJoinCode } from '../codes/verifyJoinCode';
import { requireExistingAccount } from '../shared/authorization';
import type { CallContext } from '../shared/callable';
import { getCollection } from '../shared/collections';
import { createRefusal } from '../shared/errors';
import { commitTeamChange, type TeamChange } from '../teams/teamChange';
import { ACTIVE_STATUS, readMembership, requireOpenSlots, writeMembership } from './memberships';

type Input = CallableInput<'joinTeam'>;

function resolveRole(codeType: CodeType, { staffRole }: Input): Role {
  if (codeType === 'staff' && staffRole === null) {
    throw createRefusal('staffRoleRequired', 'A staff code requires staffRole');
  }
  if (codeType === 'player' && staffRole !== null) {
    throw createRefusal('staffCodeRequired', `staffRole ${staffRole} requires the staff code`);
  }
  return staffRole ?? 'player';
}

function needsClaimRequest(team: TeamRecord, { isClaim, displayName }: Input): boolean {
  const name = normalizeName(displayName);
  return (
    isClaim ||
    listUnclaimedPlayers(team).some((player) => normalizeName(player.displayName) === name)
  );
}

/** Reactivates a member who left by choice, in their former role. */
async function rejoinTeam(change: TeamChange, member: Member): Promise<void> {
  if (member.removalReason !== 'left') {
    throw createRefusal(
      'removedFromTeam',
      `The head coach removed membership ${member.membershipId}`,
    );
  }
  requireOpenSlots(change.team, member.role);
  const membership = await readMembership(change, member.membershipId);
  writeMembership(change, { ...membership, ...ACTIVE_STATUS });
}

export async function handleJoinTeam(
  context: CallContext,
  input: Input,
): Promise<CallableResult<'joinTeam'>> {
  const { db, userId, now } = context;
  const { displayName, jerseyNumber, gradYear } = input;
  await requireExistingAccount(context);
  const { teamId, codeType } = await verifyJoinCode(context, input.code);
  const claimReference = getCollection(db, getTeamPath(teamId, 'claimRequests')).doc(userId);

  return commitTeamChange(db, teamId, async (change) => {
    const member = findMemberByUserId(change.team, userId);
    if (member) {
      if (member.status === 'removed') await rejoinTeam(change, member);
      return { teamId, membershipId: member.membershipId };
    }

    const role = resolveRole(codeType, input);
    const details =
      role === 'player'
        ? { displayName, jerseyNumber, gradYear }
        : { displayName, jerseyNumber: null, gradYear: null };
    if (role === 'player' && needsClaimRequest(change.team, input)) {
      change.batch.set(claimReference, {
        userId,
        teamId,
        ...details,
        status: 'pending',
        createdAt: now,
      });
      return { teamId, membershipId: null };
    }

    requireOpenSlots(change.team, role);
    const id = randomUUID();
    writeMembership(change, {
      id,
      teamId,
      userId,
      role,
      ...details,
      ...ACTIVE_STATUS,
      joinedAt: now,
    });
    change.batch.delete(claimReference);
    return { teamId, membershipId: id };
  });
}

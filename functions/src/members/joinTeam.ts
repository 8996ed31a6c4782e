import { randomUUID } from 'node:crypto';

import {
  findMemberByUserId,
  isStaffRole,
  listUnclaimedPlayers,
  normalizeName,
  type CallableInput,
  type CallableResult,
  type CodeType,
  type Member,
  type Role,
  type TeamRecord,
} from '@varsity99/core';

import { getClaimRequestReference } from './claimRequests';
import { reactivateMembership, requireOpenSlots, writeNewMembership } from './memberships';
import { requireCurrentJoinCode, verifyJoinCode } from '../codes/verifyJoinCode';
import { requireExistingAccount } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { commitTeamChange, type TeamChange } from '../teams/teamChange';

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
async function rejoinTeam(change: TeamChange, member: Member, codeType: CodeType): Promise<void> {
  if (member.removalReason !== 'left') {
    throw createRefusal(
      'removedFromTeam',
      `The head coach removed membership ${member.membershipId}`,
    );
  }
  if (isStaffRole(member.role) && codeType !== 'staff') {
    throw createRefusal('staffCodeRequired', `Rejoining as ${member.role} requires the staff code`);
  }
  await reactivateMembership(change, member.membershipId);
}

export async function handleJoinTeam(
  context: CallContext,
  input: Input,
): Promise<CallableResult<'joinTeam'>> {
  const { db, userId, now } = context;
  const { displayName, jerseyNumber, gradYear } = input;
  await requireExistingAccount(context);
  const joinCode = await verifyJoinCode(context, input.code);
  const { teamId, codeType } = joinCode;
  const claimReference = getClaimRequestReference(db, teamId, userId);

  return commitTeamChange(db, teamId, async (change) => {
    await requireCurrentJoinCode(context, joinCode);
    const member = findMemberByUserId(change.team, userId);
    if (member) {
      if (member.status === 'removed') await rejoinTeam(change, member, codeType);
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
    writeNewMembership(change, { id, userId, role, ...details }, now);
    change.batch.delete(claimReference);
    return { teamId, membershipId: id };
  });
}

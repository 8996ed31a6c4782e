import { randomUUID } from 'node:crypto';

import { getTeamPath, isCoachRole, type CallableInput, type ClaimRequest } from '@varsity99/core';

import { getClaimRequestReference } from './claimRequests';
import {
  readActiveMembership,
  requireOpenSlots,
  writeMembership,
  writeNewMembership,
} from './memberships';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { createRefusal } from '../common/errors';
import { commitTeamChange, type TeamChange } from '../teams/teamChange';

type Input = CallableInput<'resolveClaimRequests'>;
type Decision = Input['decisions'][number];

function requireDistinctDecisions(decisions: readonly Decision[]): void {
  if (new Set(decisions.map(({ userId }) => userId)).size < decisions.length) {
    throw createRefusal('invalidInput', 'resolveClaimRequests: duplicate userId in decisions');
  }
  const links = decisions.filter((decision) => decision.action === 'link');
  if (new Set(links.map(({ membershipId }) => membershipId)).size < links.length) {
    throw createRefusal('playerAlreadyClaimed', 'Two decisions link the same membershipId');
  }
}

async function readPendingRequestsByUserId({
  db,
  team,
}: TeamChange): Promise<Map<string, ClaimRequest>> {
  const snapshot = await getCollection(db, getTeamPath(team.id, 'claimRequests'))
    .where('status', '==', 'pending')
    .get();
  return new Map(snapshot.docs.map((document) => [document.id, document.data()]));
}

/** Gives an imported player to the requester. `request` fills only the details that are null. */
async function linkPlayer(
  change: TeamChange,
  request: ClaimRequest,
  membershipId: string,
): Promise<void> {
  const membership = await readActiveMembership(change, membershipId);
  if (membership.userId !== null) {
    throw createRefusal('playerAlreadyClaimed', `Membership ${membershipId} already has a userId`);
  }
  writeMembership(change, {
    ...membership,
    userId: request.userId,
    jerseyNumber: membership.jerseyNumber ?? request.jerseyNumber,
    gradYear: membership.gradYear ?? request.gradYear,
  });
}

function admitPlayer(change: TeamChange, request: ClaimRequest, now: number): void {
  const { userId, displayName, jerseyNumber, gradYear } = request;
  const details = { displayName, jerseyNumber, gradYear };
  writeNewMembership(change, { id: randomUUID(), userId, role: 'player', ...details }, now);
}

async function applyDecision(
  change: TeamChange,
  request: ClaimRequest,
  decision: Decision,
  now: number,
): Promise<void> {
  const reference = getClaimRequestReference(change.db, request.teamId, request.userId);
  if (decision.action === 'decline') {
    change.batch.update(reference, { status: 'declined' });
    return;
  }
  if (decision.action === 'link') await linkPlayer(change, request, decision.membershipId);
  else admitPlayer(change, request, now);
  change.batch.delete(reference);
}

/** Applies all decisions or none. It skips a request that was already resolved or withdrawn. */
export async function handleResolveClaimRequests(
  { db, userId, now }: CallContext,
  { teamId, decisions }: Input,
): Promise<void> {
  requireDistinctDecisions(decisions);
  await commitTeamChange(db, teamId, async (change) => {
    requireCaller(change.team, userId, isCoachRole);
    const requestsByUserId = await readPendingRequestsByUserId(change);
    const resolutions = decisions.flatMap((decision) => {
      const request = requestsByUserId.get(decision.userId);
      return request ? [{ request, decision }] : [];
    });

    const admissions = resolutions.filter(({ decision }) => decision.action === 'admit');
    requireOpenSlots(change.team, 'player', admissions.length);
    await Promise.all(
      resolutions.map(({ request, decision }) => applyDecision(change, request, decision, now)),
    );
  });
}

import { randomUUID } from 'node:crypto';

import {
  DEFAULT_PRESETS,
  DEFAULT_RATING_SCALE,
  DEFAULT_TEAM_COLORS,
  isHeadCoachRole,
  LIMITS,
  type CallableInput,
  type CallableResult,
  type TeamRecord,
} from '@varsity99/core';

import type { TeamChange } from './teamChange';
import { getAccountLimitsReference, INITIAL_ACCOUNT_LIMITS } from '../accounts/accountLimits';
import { readJoinCode, writeNewJoinCode } from '../codes/joinCodes';
import { requireCaller, requireExistingAccount } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getSettingsReference, getTeamReference } from '../common/collections';
import { createRefusal } from '../common/errors';
import { retryOnConflict } from '../common/retryOnConflict';
import { writeNewMembership } from '../members/memberships';
import { writeNewSeason } from '../seasons/writeNewSeason';

type Input = CallableInput<'createTeam'>;
type Result = CallableResult<'createTeam'>;

function createEmptyTeam({ userId, now }: CallContext, input: Input): TeamRecord {
  return {
    id: input.teamId,
    name: input.name,
    sport: input.sport,
    tier: input.tier,
    ...DEFAULT_TEAM_COLORS,
    ratingScale: DEFAULT_RATING_SCALE,
    timeZone: input.timeZone,
    noSchoolDates: [],
    activeSeasonId: null,
    membersById: {},
    membershipIdByUserId: {},
    createdBy: userId,
    createdAt: now,
    revision: 0,
  };
}

async function incrementCreatedTeamCount({ db, batch }: TeamChange, userId: string): Promise<void> {
  const snapshot = await getAccountLimitsReference(db, userId).get();
  const createdTeamCount = (snapshot.data()?.createdTeamCount ?? 0) + 1;
  if (createdTeamCount > LIMITS.maxCreatedTeamCount) {
    throw createRefusal(
      'tooManyTeams',
      `An account creates at most ${LIMITS.maxCreatedTeamCount} teams`,
    );
  }
  if (snapshot.exists) {
    batch.update(snapshot.ref, { createdTeamCount }, { lastUpdateTime: snapshot.updateTime });
  } else {
    batch.create(snapshot.ref, { ...INITIAL_ACCOUNT_LIMITS, createdTeamCount });
  }
}

async function writeNewTeam(context: CallContext, input: Input): Promise<Result> {
  const { db, userId, now } = context;
  const { teamId } = input;
  const team = createEmptyTeam(context, input);
  const change: TeamChange = { db, team, batch: db.batch(), teamUpdates: {} };
  await incrementCreatedTeamCount(change, userId);

  const details = { displayName: input.displayName, jerseyNumber: null, gradYear: null };
  writeNewMembership(change, { id: randomUUID(), userId, role: 'head', ...details }, now);
  const seasonId = randomUUID();
  writeNewSeason(
    change,
    { id: seasonId, name: input.seasonName, startDate: input.seasonStartDate },
    now,
  );
  const playerCode = writeNewJoinCode(change, 'player', now).code;
  const staffCode = writeNewJoinCode(change, 'staff', now).code;
  const presets = DEFAULT_PRESETS.map((preset) => ({ id: randomUUID(), ...preset }));

  const teamReference = getTeamReference(db, teamId);
  await change.batch
    .create(teamReference, team)
    .update(teamReference, { ...change.teamUpdates, revision: 1 })
    .set(getSettingsReference(db, teamId, 'presets'), { presets })
    .commit();
  return { teamId, seasonId, playerCode, staffCode };
}

/** Answers a repeated call with the team that the first call created. */
async function readCreatedTeam({ db, userId }: CallContext, team: TeamRecord): Promise<Result> {
  requireCaller(team, userId, isHeadCoachRole);
  if (team.createdBy !== userId || team.activeSeasonId === null) {
    throw createRefusal('notAllowed', `teamId ${team.id} is already in use`);
  }
  const [playerCode, staffCode] = await Promise.all([
    readJoinCode(db, team.id, 'player'),
    readJoinCode(db, team.id, 'staff'),
  ]);
  return {
    teamId: team.id,
    seasonId: team.activeSeasonId,
    playerCode: playerCode.code,
    staffCode: staffCode.code,
  };
}

export async function handleCreateTeam(context: CallContext, input: Input): Promise<Result> {
  await requireExistingAccount(context);
  return retryOnConflict(async () => {
    const team = (await getTeamReference(context.db, input.teamId).get()).data();
    return team ? readCreatedTeam(context, team) : writeNewTeam(context, input);
  });
}

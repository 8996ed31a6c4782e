import { randomUUID } from 'node:crypto';

import {
  getDayStart,
  getRootPath,
  getSchoolEndYear,
  getTeamDate,
  shiftDate,
  type CallableResult,
  type Membership,
  type TeamColors,
} from '@varsity99/core';
import type { CallContext } from '@varsity99/functions/src/common/callable';
import {
  getCollection,
  getSettingsReference,
  getTeamReference,
} from '@varsity99/functions/src/common/collections';
import { ACTIVE_STATUS, writeMembership } from '@varsity99/functions/src/members/memberships';
import { handleCreateTeam } from '@varsity99/functions/src/teams/createTeam';
import { commitTeamChange } from '@varsity99/functions/src/teams/teamChange';

import { generateDemoAwards, HISTORY_DAY_COUNT } from './demoAwards';
import { createDemoGroups, listDemoMembers, type SeededMember } from './demoRoster';
import { createRandomGenerator } from './random';
import { seedReactions } from './seedReactions';
import { storeAwards } from './storeAwards';
import { TEST_LOGINS } from './testLogins';

type AdminServices = Pick<CallContext, 'db' | 'auth'>;
export type DemoTeam = CallableResult<'createTeam'>;

const RANDOM_SEED = 99;
const TEAM_COLORS: TeamColors = { primaryColor: '#0B3D91', secondaryColor: '#F2A900' };

/** Creates an account and its user record, and returns the uid. Only TEST_LOGINS can sign in. */
async function createAccount(
  { db, auth }: AdminServices,
  { teamId, displayName, joinedAt }: Pick<Membership, 'teamId' | 'displayName' | 'joinedAt'>,
): Promise<string> {
  const testLogin = Object.values(TEST_LOGINS).find((login) => login.displayName === displayName);
  const { uid } = await auth.createUser(testLogin ?? { displayName });
  await getCollection(db, getRootPath('users')).doc(uid).set({
    id: uid,
    authProviderId: uid,
    displayName,
    avatarUrl: null,
    lastTeamId: teamId,
    createdAt: joinedAt,
  });
  return uid;
}

async function createTeam(
  services: AdminServices,
  timeZone: string,
  createdAt: number,
): Promise<DemoTeam> {
  const teamId = randomUUID();
  const { displayName } = TEST_LOGINS.head;
  const userId = await createAccount(services, { teamId, displayName, joinedAt: createdAt });
  const schoolEndYear = getSchoolEndYear(new Date(createdAt));
  return handleCreateTeam(
    { ...services, userId, now: createdAt },
    {
      teamId,
      name: 'Eastview Eagles',
      sport: 'Football',
      seasonName: `${schoolEndYear - 1}–${schoolEndYear % 100} Season`,
      seasonStartDate: getTeamDate(createdAt, timeZone),
      tier: 'full',
      timeZone,
      displayName,
    },
  );
}

async function createMembership(
  services: AdminServices,
  { membershipId, role, displayName, jerseyNumber, gradYear, isUnclaimed }: SeededMember,
  joinFields: Pick<Membership, 'teamId' | 'joinedAt'>,
): Promise<Membership> {
  const fields = { id: membershipId, role, displayName, jerseyNumber, gradYear, ...joinFields };
  const userId = isUnclaimed ? null : await createAccount(services, fields);
  return { ...fields, ...ACTIVE_STATUS, userId };
}

/**
 * Creates the demo team in the system time zone, with six weeks of awards that end at `now`. Call
 * it once per emulator start, inside `runWithoutTriggers`.
 */
export async function seedDemoTeam(services: AdminServices, now: number): Promise<DemoTeam> {
  const { db } = services;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const startDate = shiftDate(getTeamDate(now, timeZone), -HISTORY_DAY_COUNT);
  const joinedAt = getDayStart(startDate, timeZone);
  const demoTeam = await createTeam(services, timeZone, joinedAt);
  const { teamId, seasonId } = demoTeam;

  const schoolEndYear = getSchoolEndYear(new Date(now));
  const members = listDemoMembers(schoolEndYear).map((member) => ({
    ...member,
    membershipId: randomUUID(),
  }));
  const players = members.filter((member) => member.role === 'player');
  const memberships = await Promise.all(
    members.map((member) => createMembership(services, member, { teamId, joinedAt })),
  );
  await commitTeamChange(db, teamId, (change) => {
    Object.assign(change.teamUpdates, TEAM_COLORS);
    for (const membership of memberships) writeMembership(change, membership);
    const groups = createDemoGroups(players, schoolEndYear);
    change.batch.set(getSettingsReference(db, teamId, 'groups'), { groups });
  });

  const team = (await getTeamReference(db, teamId).get()).data();
  if (!team) throw new Error(`Team ${teamId} was deleted during seeding`);
  const seasonKey = { teamId, seasonId };
  const seedContext = { db, seasonKey, settings: team, now };
  const random = createRandomGenerator(RANDOM_SEED);
  await storeAwards(seedContext, generateDemoAwards({ team, seasonKey, random, now }, players));
  await seedReactions(seedContext, Object.values(team.membershipIdByUserId), random);
  return demoTeam;
}

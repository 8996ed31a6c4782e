/** The input schema and result type of every callable Cloud Function. */
import * as v from 'valibot';

import { LIMITS } from '../limits';
import {
  dateSchema,
  displayNameSchema,
  gradYearSchema,
  idSchema,
  jerseyNumberSchema,
  joinCodeSchema,
  ratingScaleSchema,
  seasonNameSchema,
  sportSchema,
  teamNameSchema,
  timeZoneSchema,
} from './fields';
import { CODE_TYPES, STAFF_ROLES, TIERS } from '../records/team';

const idListSchema = v.pipe(v.array(idSchema), v.maxLength(LIMITS.maxPlayerCount));
const userIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
const memberKeyEntries = { teamId: idSchema, membershipId: idSchema };
const seasonKeyEntries = { teamId: idSchema, seasonId: idSchema };
const playerDetailEntries = {
  displayName: displayNameSchema,
  jerseyNumber: v.nullish(jerseyNumberSchema, null),
  gradYear: v.nullish(gradYearSchema, null),
};

const claimDecisionSchema = v.variant('action', [
  v.object({ action: v.literal('link'), userId: userIdSchema, membershipId: idSchema }),
  v.object({ action: v.literal('admit'), userId: userIdSchema }),
  v.object({ action: v.literal('decline'), userId: userIdSchema }),
]);

export const CALLABLE_SCHEMAS = {
  /** The client generates `teamId`, so that a retry creates one team. */
  createTeam: v.object({
    teamId: idSchema,
    name: teamNameSchema,
    sport: sportSchema,
    seasonName: seasonNameSchema,
    seasonStartDate: dateSchema,
    tier: v.picklist(TIERS),
    timeZone: timeZoneSchema,
    displayName: displayNameSchema,
  }),
  /** `isClaim` asks to be linked to an imported player, whatever `displayName` is. */
  joinTeam: v.object({
    code: joinCodeSchema,
    ...playerDetailEntries,
    staffRole: v.nullish(v.picklist(STAFF_ROLES), null),
    isClaim: v.nullish(v.boolean(), false),
  }),
  /** With `currentCode`, a retry returns the code that already replaced it. */
  regenerateCodes: v.object({
    teamId: idSchema,
    codeType: v.picklist(CODE_TYPES),
    currentCode: v.nullish(joinCodeSchema, null),
  }),
  changeTier: v.object({ teamId: idSchema, tier: v.picklist(TIERS) }),
  transferTeamOwnership: v.object(memberKeyEntries),
  deleteTeam: v.object({ teamId: idSchema }),
  deleteAccount: v.nullish(v.object({}), {}),

  changeRole: v.object({ ...memberKeyEntries, role: v.picklist(STAFF_ROLES) }),
  updateMember: v.object({ ...memberKeyEntries, ...playerDetailEntries }),
  /** `shouldRevokeAwards` revokes what a staff member awarded in the active season. */
  removeMember: v.object({
    ...memberKeyEntries,
    shouldRevokeAwards: v.nullish(v.boolean(), false),
  }),
  restoreMember: v.object(memberKeyEntries),
  deleteUnclaimedPlayer: v.object(memberKeyEntries),
  /** Also withdraws the caller's claim request. */
  leaveTeam: v.object({ teamId: idSchema }),
  /** The client generates each `membershipId`, so that a retry adds each player once. */
  importPlayers: v.object({
    teamId: idSchema,
    players: v.pipe(
      v.array(v.object({ membershipId: idSchema, ...playerDetailEntries })),
      v.minLength(1),
      v.maxLength(LIMITS.maxPlayerCount),
    ),
  }),
  resolveClaimRequests: v.object({
    teamId: idSchema,
    decisions: v.pipe(
      v.array(claimDecisionSchema),
      v.minLength(1),
      v.maxLength(LIMITS.maxPlayerCount),
    ),
  }),

  revokeAwards: v.object({ ...seasonKeyEntries, awardIds: v.pipe(idListSchema, v.minLength(1)) }),
  resolvePostReport: v.object({
    teamId: idSchema,
    reportId: idSchema,
    action: v.picklist(['revoke', 'removeNote', 'dismiss']),
  }),

  endSeason: v.object(seasonKeyEntries),
  /** The client generates `seasonId`, so that a retry starts one season. */
  startSeason: v.object({
    ...seasonKeyEntries,
    name: seasonNameSchema,
    startDate: dateSchema,
    graduateMembershipIds: v.nullish(idListSchema, []),
  }),
  /** An omitted setting keeps its value. */
  updateScoringSettings: v.object({
    teamId: idSchema,
    ratingScale: v.nullish(ratingScaleSchema),
    timeZone: v.nullish(timeZoneSchema),
    noSchoolDates: v.nullish(v.pipe(v.array(dateSchema), v.maxLength(LIMITS.maxNoSchoolDateCount))),
  }),
};

interface CallableResults {
  createTeam: { teamId: string; seasonId: string; playerCode: string; staffCode: string };
  /** `membershipId` is null when the join became a claim request. */
  joinTeam: { teamId: string; membershipId: string | null };
  regenerateCodes: { code: string; expiresAt: number };
}

export type CallableName = keyof typeof CALLABLE_SCHEMAS;
/** What a client sends. */
export type CallableRequestData<N extends CallableName> = v.InferInput<
  (typeof CALLABLE_SCHEMAS)[N]
>;
/** What a handler receives after validation. */
export type CallableInput<N extends CallableName> = v.InferOutput<(typeof CALLABLE_SCHEMAS)[N]>;
export type CallableResult<N extends CallableName> = N extends keyof CallableResults
  ? CallableResults[N]
  : void;

import { getReactionPostId } from '@varsity99/core';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { handleDeleteAccount } from './accounts/deleteAccount';
import { handleRevokeAwards } from './awards/revokeAwards';
import { syncAward } from './awards/syncAward';
import { handleRegenerateCodes } from './codes/regenerateCodes';
import { createCallable } from './common/callable';
import { storeFinalLeaderboards } from './leaderboards/storeFinalLeaderboards';
import { handleChangeRole } from './members/changeRole';
import { handleDeleteUnclaimedPlayer } from './members/deleteUnclaimedPlayer';
import { handleImportPlayers } from './members/importPlayers';
import { handleJoinTeam } from './members/joinTeam';
import { handleLeaveTeam } from './members/leaveTeam';
import { handleRemoveMember } from './members/removeMember';
import { handleResolveClaimRequests } from './members/resolveClaimRequests';
import { handleRestoreMember } from './members/restoreMember';
import { handleUpdateMember } from './members/updateMember';
import { syncReactionCount } from './reactions/syncReactionCount';
import { handleResolvePostReport } from './reports/resolvePostReport';
import { handleEndSeason } from './seasons/endSeason';
import { handleStartSeason } from './seasons/startSeason';
import { handleUpdateScoringSettings } from './stats/updateScoringSettings';
import { handleChangeTier } from './teams/changeTier';
import { handleCreateTeam } from './teams/createTeam';
import { handleDeleteTeam } from './teams/deleteTeam';
import { handleTransferTeamOwnership } from './teams/transferTeamOwnership';

initializeApp();

const SEASON_PATH = 'teams/{teamId}/seasons/{seasonId}';
const AWARD_TRIGGER = { document: `${SEASON_PATH}/awards/{awardId}`, retry: true } as const;
const REACTION_TRIGGER = {
  document: `${SEASON_PATH}/reactions/{reactionId}`,
  retry: true,
} as const;

/** For functions whose work grows with a team's history. */
const BULK_OPTIONS = { timeoutSeconds: 540, memory: '1GiB' } as const;

export const changeTier = createCallable('changeTier', handleChangeTier);
export const createTeam = createCallable('createTeam', handleCreateTeam);
export const deleteTeam = createCallable('deleteTeam', handleDeleteTeam, BULK_OPTIONS);
export const transferTeamOwnership = createCallable(
  'transferTeamOwnership',
  handleTransferTeamOwnership,
);
export const regenerateCodes = createCallable('regenerateCodes', handleRegenerateCodes);
export const changeRole = createCallable('changeRole', handleChangeRole);
export const deleteUnclaimedPlayer = createCallable(
  'deleteUnclaimedPlayer',
  handleDeleteUnclaimedPlayer,
  BULK_OPTIONS,
);
export const importPlayers = createCallable('importPlayers', handleImportPlayers);
export const joinTeam = createCallable('joinTeam', handleJoinTeam);
export const leaveTeam = createCallable('leaveTeam', handleLeaveTeam);
export const removeMember = createCallable('removeMember', handleRemoveMember, BULK_OPTIONS);
export const resolveClaimRequests = createCallable(
  'resolveClaimRequests',
  handleResolveClaimRequests,
);
export const restoreMember = createCallable('restoreMember', handleRestoreMember);
export const updateMember = createCallable('updateMember', handleUpdateMember);
export const endSeason = createCallable('endSeason', handleEndSeason, BULK_OPTIONS);
export const startSeason = createCallable('startSeason', handleStartSeason);
export const updateScoringSettings = createCallable(
  'updateScoringSettings',
  handleUpdateScoringSettings,
  BULK_OPTIONS,
);
export const revokeAwards = createCallable('revokeAwards', handleRevokeAwards);
export const resolvePostReport = createCallable('resolvePostReport', handleResolvePostReport);
export const deleteAccount = createCallable('deleteAccount', handleDeleteAccount, BULK_OPTIONS);

export const onAwardCreated = onDocumentCreated(AWARD_TRIGGER, (event) =>
  syncAward(getFirestore(), event.params, Date.now()),
);
export const onAwardRevoked = onDocumentUpdated(AWARD_TRIGGER, (event) =>
  syncAward(getFirestore(), event.params, Date.now()),
);
export const onReactionWritten = onDocumentWritten(REACTION_TRIGGER, ({ params }) =>
  syncReactionCount(getFirestore(), params, getReactionPostId(params.reactionId)),
);
export const onRolloverSchedule = onSchedule({ schedule: '*/15 * * * *', ...BULK_OPTIONS }, () =>
  storeFinalLeaderboards(getFirestore(), Date.now()),
);

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';

import { syncAward } from './awards/syncAward';
import { handleJoinTeam } from './members/joinTeam';
import { createCallable } from './shared/callable';
import { handleCreateTeam } from './teams/createTeam';

initializeApp();

const AWARD_TRIGGER = {
  document: 'teams/{teamId}/seasons/{seasonId}/awards/{awardId}',
  retry: true,
} as const;

export const createTeam = createCallable('createTeam', handleCreateTeam);
export const joinTeam = createCallable('joinTeam', handleJoinTeam);

export const onAwardCreated = onDocumentCreated(AWARD_TRIGGER, (event) =>
  syncAward(getFirestore(), event.params, Date.now()),
);
export const onAwardRevoked = onDocumentUpdated(AWARD_TRIGGER, (event) =>
  syncAward(getFirestore(), event.params, Date.now()),
);

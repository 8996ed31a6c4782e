import {
  getRootPath,
  getSettingsPath,
  getTeamPath,
  type CodeType,
  type JoinCode,
  type LogoSettings,
  type Season,
  type SettingsRecords,
  type TeamColors,
  type TeamRecord,
} from '@varsity99/core';
import { query, where, type Firestore } from 'firebase/firestore';

import { getReference } from './collections';
import { createCollectionQuery, createDocumentQuery, type LiveQuery } from './liveQuery';
import { commitWrites } from './requests';

export function queryTeam(teamId: string): LiveQuery<TeamRecord | null> {
  return { ...createDocumentQuery(getRootPath('teams'), teamId), isCached: true };
}

export function querySeasons(teamId: string): LiveQuery<Season[]> {
  return { ...createCollectionQuery(getTeamPath(teamId, 'seasons')), isCached: true };
}

export function queryJoinCodes(teamId: string, codeType: CodeType): LiveQuery<JoinCode[]> {
  return createCollectionQuery(getRootPath('joinCodes'), `${teamId}:${codeType}`, (joinCodes) =>
    query(joinCodes, where('teamId', '==', teamId), where('codeType', '==', codeType)),
  );
}

export function queryTeamSettings<K extends keyof SettingsRecords>(
  teamId: string,
  settingsId: K,
): LiveQuery<SettingsRecords[K] | null> {
  return { ...createDocumentQuery(getSettingsPath<K>(teamId), settingsId), isCached: true };
}

/** Applies `applyChange` to the stored document, so that an edit from another device is kept. */
export function changeTeamSettings<K extends keyof SettingsRecords>(
  db: Firestore,
  teamId: string,
  settingsId: K,
  applyChange: (settings: SettingsRecords[K] | undefined) => SettingsRecords[K],
): Promise<void> {
  const reference = getReference(db, getSettingsPath<K>(teamId), settingsId);
  return commitWrites(db, async (transaction) => {
    transaction.set(reference, applyChange((await transaction.get(reference)).data()));
  });
}

export type Branding = Pick<TeamRecord, 'name' | 'sport'> & TeamColors;

/** Saves `branding` and `logo` atomically. A null `logo` keeps the stored one. */
export function saveBranding(
  db: Firestore,
  teamId: string,
  branding: Branding,
  logo: LogoSettings | null,
): Promise<void> {
  return commitWrites(db, async (transaction) => {
    transaction.update(getReference(db, getRootPath('teams'), teamId), { ...branding });
    if (logo) transaction.set(getReference(db, getSettingsPath<'logo'>(teamId), 'logo'), logo);
  });
}

import {
  findLikelyDuplicates,
  groupRosterErrors,
  LIMITS,
  ROSTER_ERROR_SCOPES,
  type LikelyDuplicate,
  type ParsedRoster,
  type PlayerDetails,
  type RosterErrorCode,
  type RosterErrorGroup,
} from '@varsity99/core';
import { randomUUID } from 'expo-crypto';

import type { RosterSource } from '../../services/rosterFile';
import { getText } from '../../translations';
import { formatCount } from '../../translations/formats';

export interface ImportRow {
  /** Fixed for the draft's lifetime, so that a retry adds the player once. */
  membershipId: string;
  player: PlayerDetails;
  duplicate: LikelyDuplicate | null;
}

export interface ImportDraft extends Omit<RosterSource, 'roster'> {
  /** Likely duplicates come first. */
  rows: ImportRow[];
  errorGroups: RosterErrorGroup[];
}

export function createImportDraft(
  { roster, ...names }: RosterSource,
  rosterPlayers: readonly PlayerDetails[],
): ImportDraft {
  const duplicates = findLikelyDuplicates(roster.players, rosterPlayers);
  const rows = roster.players.map((player, index) => ({
    membershipId: randomUUID(),
    player,
    duplicate: duplicates[index] ?? null,
  }));
  return {
    ...names,
    rows: [...rows.filter((row) => row.duplicate), ...rows.filter((row) => !row.duplicate)],
    errorGroups: groupRosterErrors(roster.errors),
  };
}

export function getRosterErrorText(errorCode: RosterErrorCode): string {
  return getText(`rosterErrors.${errorCode}`, {
    maxRowCount: formatCount(LIMITS.maxImportRowCount),
    maxNameLength: LIMITS.maxDisplayNameLength,
  });
}

/** Returns why the whole of `roster` was refused, or null if it has rows to preview. */
export function findRefusalText({ errors }: ParsedRoster): string | null {
  const error = errors.find(({ errorCode }) => ROSTER_ERROR_SCOPES[errorCode] === 'file');
  if (!error) return null;
  const message = getRosterErrorText(error.errorCode);
  const { rowNumber } = error;
  return rowNumber === null ? message : getText('rosterImport.rowError', { rowNumber, message });
}

export function formatDuplicate({ source, player }: LikelyDuplicate): string {
  const { displayName, jerseyNumber } = player;
  const name = jerseyNumber === null ? displayName : `${displayName} #${jerseyNumber}`;
  return getText(`rosterImport.duplicateOf.${source}`, { name });
}

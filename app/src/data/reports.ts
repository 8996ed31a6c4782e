import {
  getSeasonPath,
  type Award,
  type HandoutRecords,
  type PlayerSeasonStats,
  type SeasonKey,
} from '@varsity99/core';
import { orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

import { getCollection } from './collections';
import { createPagedLoader, type LoadOptions } from './pagedLoader';

interface ReportKey extends SeasonKey {
  /** Null for the whole team. */
  membershipId: string | null;
}

function filterByPlayer<T>(
  records: Query<T>,
  fieldName: keyof T & string,
  { membershipId }: ReportKey,
): Query<T> {
  return membershipId === null ? records : query(records, where(fieldName, '==', membershipId));
}

function buildAwardsQuery(db: Firestore, key: ReportKey): Query<Award> {
  return filterByPlayer(getCollection(db, getSeasonPath(key, 'awards')), 'playerMembershipId', key);
}

/** Loads every award of `key`, including private and revoked ones. */
export async function loadSeasonAwards(
  db: Firestore,
  key: ReportKey,
  options: LoadOptions,
): Promise<Award[]> {
  // In creation order, a batch that is saved during the load comes whole, after the cursor.
  const ordering = key.membershipId === null ? [orderBy('createdAt')] : [];
  const awards = query(buildAwardsQuery(db, key), ...ordering);
  const loadRecords = await createPagedLoader([awards], options);
  return loadRecords(awards);
}

export async function loadSeasonStats(
  db: Firestore,
  key: SeasonKey,
  options: LoadOptions,
): Promise<PlayerSeasonStats[]> {
  const stats = getCollection(db, getSeasonPath(key, 'playerSeasonStats'));
  const loadRecords = await createPagedLoader([stats], options);
  return loadRecords(stats);
}

/** The server filters the awards, so no private note is downloaded. */
export async function loadHandoutRecords(
  db: Firestore,
  key: ReportKey,
  options: LoadOptions,
): Promise<HandoutRecords> {
  const awards = query(buildAwardsQuery(db, key), where('isPublic', '==', true));
  const allSnapshots = getCollection(db, getSeasonPath(key, 'ovrSnapshots'));
  const snapshots = filterByPlayer(allSnapshots, 'membershipId', key);
  const stats = getCollection(db, getSeasonPath(key, 'playerSeasonStats'));
  const loadRecords = await createPagedLoader([awards, snapshots, stats], options);
  return {
    awards: await loadRecords(awards),
    snapshots: await loadRecords(snapshots),
    seasonStats: await loadRecords(stats),
  };
}

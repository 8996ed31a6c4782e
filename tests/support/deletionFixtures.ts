import { randomUUID } from 'node:crypto';

import { getReactionId, getSeasonPath, getTeamPath } from '@varsity99/core';
import { Firestore, WriteBatch } from 'firebase-admin/firestore';

import { getCollection } from '../../functions/src/common/collections';
import { writeNewSeason } from '../../functions/src/seasons/writeNewSeason';
import { commitTeamChange } from '../../functions/src/teams/teamChange';

/** Lists every document under `parent`, including those whose parent document is missing. */
async function listDescendants(parent) {
  const descendants = [];
  for (const collection of await parent.listCollections()) {
    const references = await collection.listDocuments();
    const nestedDocuments = await Promise.all(references.map(listDescendants));
    descendants.push(...(await collection.get()).docs, ...nestedDocuments.flat());
  }
  return descendants;
}

/** Scans the whole database. Returns the paths of the documents that contain any of `searchTexts`. */
export async function findPathsContaining(backend, searchTexts) {
  return (await listDescendants(backend.db))
    .filter((document) => {
      const content = JSON.stringify([document.ref.path, document.data()]);
      return searchTexts.some((text) => content.includes(text));
    })
    .map((document) => document.ref.path);
}

/**
 * Runs `operation` with every commit and recursive delete after the first `writeCount` rejected.
 * Returns whether that interrupted it.
 */
export async function interruptAfterWrites(writeCount, operation) {
  const interruption = new Error(`Interrupted after ${writeCount} writes`);
  let attemptCount = 0;
  const spies = [
    [WriteBatch.prototype, 'commit'],
    [Firestore.prototype, 'recursiveDelete'],
  ].map(([prototype, methodName]) => {
    const originalMethod = prototype[methodName];
    return jest.spyOn(prototype, methodName).mockImplementation(function (...args) {
      attemptCount += 1;
      return attemptCount > writeCount
        ? Promise.reject(interruption)
        : originalMethod.apply(this, args);
    });
  });

  try {
    await operation();
    return false;
  } catch (error) {
    if (error !== interruption) throw error;
    return true;
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}

export function addReaction(backend, seasonKey, postId, { membershipId }) {
  return getCollection(backend.db, getSeasonPath(seasonKey, 'reactions'))
    .doc(getReactionId(postId, membershipId))
    .set({ awardId: postId, membershipId, createdAt: Date.now() });
}

export function addPostReport(backend, { teamId, seasonId }, postId, { membershipId }) {
  const id = randomUUID();
  return getCollection(backend.db, getTeamPath(teamId, 'postReports')).doc(id).set({
    id,
    seasonId,
    postId,
    reporterMembershipId: membershipId,
    reason: 'other',
    createdAt: Date.now(),
  });
}

/** Closes the active season with `players` as its roster. Returns `team` with the next season's id. */
export async function advanceSeason(backend, team, players) {
  const seasonId = randomUUID();
  await commitTeamChange(backend.db, team.teamId, (change) => {
    const seasons = getCollection(backend.db, getTeamPath(team.teamId, 'seasons'));
    change.batch.update(seasons.doc(team.seasonId), {
      status: 'closed',
      nextRolloverAt: null,
      rosterMembershipIds: players.map((player) => player.membershipId),
    });
    writeNewSeason(change, { id: seasonId, name: 'Spring', startDate: '2027-01-04' }, Date.now());
  });
  return { ...team, seasonId };
}

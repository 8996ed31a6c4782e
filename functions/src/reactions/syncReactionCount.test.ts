import { randomUUID } from 'node:crypto';

import { getReactionId, getSeasonPath } from '@varsity99/core';
import { DocumentReference } from 'firebase-admin/firestore';

import { syncReactionCount } from './syncReactionCount';
import { giveAwards, listPosts, revokeAward } from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { createTeamWithPlayer } from '../../../tests/support/seasonFixtures';
import { getCollection } from '../common/collections';

const backend = createBackend();
let team;
let award;

beforeEach(async () => {
  const fixture = await createTeamWithPlayer(backend);
  team = fixture.team;
  [award] = await giveAwards(backend, team, [fixture.player]);
});

afterEach(() => jest.restoreAllMocks());

async function writeReaction(postId = award.id) {
  const membershipId = randomUUID();
  const reference = getCollection(backend.db, getSeasonPath(team, 'reactions')).doc(
    getReactionId(postId, membershipId),
  );
  await reference.set({ awardId: postId, membershipId, createdAt: Date.now() });
  return reference;
}

function deliverReactionEvent() {
  return syncReactionCount(backend.db, team, award.id);
}

async function addReaction() {
  const reference = await writeReaction();
  await deliverReactionEvent();
  return reference;
}

async function removeReaction(reference) {
  await reference.delete();
  await deliverReactionEvent();
}

async function readReactionCount() {
  return (await listPosts(backend, team))[0].reactionCount;
}

/** Runs `callback` between the next event's count and its write. */
function runBeforeNextUpdate(callback) {
  jest.spyOn(DocumentReference.prototype, 'update').mockImplementationOnce(async function (
    ...parameters
  ) {
    await callback();
    return this.update(...parameters);
  });
}

test("duplicate events count each of the post's own reactions once", async () => {
  await writeReaction(randomUUID());
  await addReaction();
  await deliverReactionEvent();

  expect(await readReactionCount()).toBe(1);
});

test('a create event that arrives after the delete event counts nothing', async () => {
  await removeReaction(await writeReaction());
  await deliverReactionEvent();

  expect(await readReactionCount()).toBe(0);
});

test('40 concurrent claps count 40', async () => {
  await Promise.all(Array.from({ length: 40 }, addReaction));

  expect(await readReactionCount()).toBe(40);
});

test('concurrent claps and removals give the exact count', async () => {
  const references = await Promise.all(Array.from({ length: 15 }, addReaction));

  await Promise.all([
    ...references.map(removeReaction),
    ...Array.from({ length: 10 }, addReaction),
  ]);

  expect(await readReactionCount()).toBe(10);
});

test('a count that becomes stale before its write is corrected', async () => {
  const reference = await writeReaction();
  runBeforeNextUpdate(() => removeReaction(reference));

  await deliverReactionEvent();

  expect(await readReactionCount()).toBe(0);
});

test('an event does not recreate a deleted post', async () => {
  await revokeAward(backend, award);

  await addReaction();

  expect(await listPosts(backend, team)).toEqual([]);
});

test('an event succeeds when the post is deleted just before its write', async () => {
  runBeforeNextUpdate(() => revokeAward(backend, award));

  await addReaction();

  expect(await listPosts(backend, team)).toEqual([]);
});

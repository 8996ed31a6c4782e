import { randomUUID } from 'node:crypto';

import { DocumentReference } from 'firebase-admin/firestore';

import { syncReactionCount } from './syncReactionCount';
import { giveAwards, listPosts, revokeAward } from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { writeReaction } from '../../../tests/support/postFixtures';
import { createTeamWithPlayer } from '../../../tests/support/seasonFixtures';

const backend = createBackend();
let team;
let award;

beforeEach(async () => {
  const fixture = await createTeamWithPlayer(backend);
  team = fixture.team;
  [award] = await giveAwards(backend, team, [fixture.player]);
});

afterEach(() => jest.restoreAllMocks());

function writeNewMemberReaction(postId = award.id) {
  return writeReaction(backend, team, { membershipId: randomUUID() }, postId);
}

function deliverReactionEvent() {
  return syncReactionCount(backend.db, team, award.id);
}

async function addReaction() {
  const reference = await writeNewMemberReaction();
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
  await writeNewMemberReaction(randomUUID());
  await addReaction();
  await deliverReactionEvent();

  expect(await readReactionCount()).toBe(1);
});

test('a create event that arrives after the delete event counts nothing', async () => {
  await removeReaction(await writeNewMemberReaction());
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
  const reference = await writeNewMemberReaction();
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

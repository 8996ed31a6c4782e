import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { POST_REPORT_REASONS } from '@varsity99/core';
import { serverTimestamp } from 'firebase/firestore';

import { createRulesFixture, MEMBERS, MEMBERSHIP_IDS, omitField, STAFF } from './rulesFixture';

const { clients, team, expectAllowedActors } = createRulesFixture();
const POST_ID = randomUUID();

function createReport(actor) {
  return {
    id: randomUUID(),
    seasonId: team.seasonId,
    postId: POST_ID,
    reporterMembershipId: MEMBERSHIP_IDS[actor],
    reason: 'unkind',
    createdAt: serverTimestamp(),
  };
}

async function submitReport(actor, overrides = {}) {
  const report = createReport(actor);
  const path = team.getPath('postReports', report.id);
  await clients[actor].setDocument(path, { ...report, ...overrides });
  return path;
}

beforeEach(() => team.addPost({ id: POST_ID }));

test('only members report a public post', () =>
  expectAllowedActors(MEMBERS, (_, actor) => submitReport(actor)));

test('only staff and its player report a private post', async () => {
  const postId = await team.addPost({ isPublic: false });
  await expectAllowedActors([...STAFF, 'player'], (_, actor) => submitReport(actor, { postId }));
});

test('no one reports a missing post', () =>
  expectAllowedActors([], (_, actor) => submitReport(actor, { postId: randomUUID() })));

test('allows reporting a badge post', async () => {
  const postId = await team.addPost({ id: `${MEMBERSHIP_IDS.player}_count_on_me` });
  await assertSucceeds(submitReport('teammate', { postId }));
});

test("allows reporting a closed season's post", async () => {
  await team.updateFields({ activeSeasonId: null });
  await assertSucceeds(submitReport('player'));
});

test.each(POST_REPORT_REASONS)('allows the reason %s', (reason) =>
  assertSucceeds(submitReport('player', { reason })),
);

test.each([
  ['an unknown key', { comment: 'Text' }],
  ['an id that differs from the path', { id: randomUUID() }],
  ['another seasonId', { seasonId: randomUUID() }],
  ['a number as seasonId', { seasonId: 1 }],
  ['a path as postId', { postId: `${POST_ID}/` }],
  ['a number as postId', { postId: 1 }],
  ['another reporter', { reporterMembershipId: MEMBERSHIP_IDS.teammate }],
  ['an unknown reason', { reason: 'spam' }],
  ['a client time as createdAt', { createdAt: new Date(0) }],
])('denies %s', (_, fields) => assertFails(submitReport('player', fields)));

test('denies an id that is not a UUID', () =>
  assertFails(
    clients.player.setDocument(team.getPath('postReports', 'first'), {
      ...createReport('player'),
      id: 'first',
    }),
  ));

test.each(Object.keys(createReport('player')))('denies a report without %s', (fieldName) => {
  const report = createReport('player');
  return assertFails(
    clients.player.setDocument(
      team.getPath('postReports', report.id),
      omitField(report, fieldName),
    ),
  );
});

test.each([
  [
    'only the head coach lists reports',
    ['head'],
    (client) => client.listDocuments(team.getPath('postReports')),
  ],
  ['only the head coach gets a report', ['head'], (client, path) => client.getDocument(path)],
  [
    'no one updates a report',
    [],
    (client, path) =>
      client.updateDocument(path, { reason: 'other', createdAt: serverTimestamp() }),
  ],
  ['no one deletes a report', [], (client, path) => client.deleteDocument(path)],
])('%s', async (_, expectedActors, sendRequest) => {
  const path = await submitReport('player');
  await expectAllowedActors(expectedActors, (client) => sendRequest(client, path));
});

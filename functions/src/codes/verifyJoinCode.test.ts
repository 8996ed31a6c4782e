import { handleRegenerateCodes } from './regenerateCodes';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { createTestTeam } from '../../../tests/support/teamFixtures';
import { handleJoinTeam } from '../members/joinTeam';

const backend = createBackend();
const joinTeam = backend.bindCallable('joinTeam', handleJoinTeam);
const NOW = Date.parse('2026-09-01T12:00Z');
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UNKNOWN_CODE = 'ZZZZZZ';
let team;
let account;

beforeEach(async () => {
  team = await createTestTeam(backend, { now: NOW });
  account = await backend.createAccount();
});

function joinWithCode(code, now = NOW, staffRole = null) {
  return joinTeam(account, { code, displayName: 'Sam Lee', staffRole }, now);
}

function expectJoin(promise) {
  return expect(promise).resolves.toEqual({
    teamId: team.teamId,
    membershipId: expect.any(String),
  });
}

async function submitUnknownCodes(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expectRefusal(joinWithCode(UNKNOWN_CODE), 'codeNotFound');
  }
}

test('case 16: the code K7M2QX joins when it is pasted as " k7m 2qx "', async () => {
  const snapshot = await backend.db.doc(`joinCodes/${team.playerCode}`).get();
  await backend.db.doc('joinCodes/K7M2QX').set({ ...snapshot.data(), code: 'K7M2QX' });

  await expectJoin(joinWithCode(' k7m 2qx '));
});

test.each([UNKNOWN_CODE, 'O0I1AB', 'AB/CDE', '__AB__'])('the code %s is not found', (code) =>
  expectRefusal(joinWithCode(code), 'codeNotFound'),
);

test.each([
  ['playerCode', 365, null],
  ['staffCode', 30, 'teacher'],
])('%s expires after %i days', async (codeName, dayCount, staffRole) => {
  const expiresAt = NOW + dayCount * DAY_MS;

  await expectRefusal(joinWithCode(team[codeName], expiresAt, staffRole), 'codeNotFound');
  await expectJoin(joinWithCode(team[codeName], expiresAt - 1, staffRole));
});

test('a valid code joins after nine wrong codes', async () => {
  await submitUnknownCodes(9);

  await expectJoin(joinWithCode(team.playerCode));
});

test('ten wrong codes pause the account for 15 minutes', async () => {
  await submitUnknownCodes(10);

  await expectRefusal(joinWithCode(team.playerCode, NOW + 15 * MINUTE_MS - 1), 'tooManyAttempts');
  await expectJoin(joinWithCode(team.playerCode, NOW + 15 * MINUTE_MS));
});

test('the pause affects no other account', async () => {
  await submitUnknownCodes(10);
  account = await backend.createAccount();

  await expectJoin(joinWithCode(team.playerCode));
});

test('concurrent wrong codes cannot exceed the limit', async () => {
  await submitUnknownCodes(9);

  const results = await Promise.allSettled([
    joinWithCode(UNKNOWN_CODE),
    joinWithCode(UNKNOWN_CODE),
  ]);

  expect(results.map(({ reason }) => reason.details.errorCode).sort()).toEqual([
    'codeNotFound',
    'tooManyAttempts',
  ]);
});

test('a code that is regenerated between its lookup and the commit is refused', async () => {
  const regenerateCodes = backend.bindCallable('regenerateCodes', handleRegenerateCodes);
  // The transaction that records the attempt runs between the two.
  const transactionSpy = jest
    .spyOn(backend.db, 'runTransaction')
    .mockImplementationOnce(() =>
      regenerateCodes(team.head, { teamId: team.teamId, codeType: 'player' }),
    );

  await expectRefusal(joinWithCode(team.playerCode), 'codeNotFound');

  transactionSpy.mockRestore();
});

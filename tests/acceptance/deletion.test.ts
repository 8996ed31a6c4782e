import { screen, waitFor } from '@testing-library/react-native';
import { getRootPath } from '@varsity99/core';

import { handleDeleteTeam } from '../../functions/src/teams/deleteTeam';
import { addMember, createTestTeam, readMember, readTeam } from '../support/teamFixtures';
import { expectText } from './support/assertions';
import { fillField, tapControl } from './support/gestures';
import { launchIntoSettings } from './support/navigation';
import { dumpStorage } from './support/operatingSystem';
import { backend, launchApp } from './support/phone';
import { expectDeletedAuthRecord } from '../support/deletionFixtures';

const originalFetch = globalThis.fetch;

let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player');
});

afterEach(() => {
  globalThis.fetch = originalFetch;
});

/** Fails the next call of `callableName`. With `isDelivered`, the server runs it first. */
function failNextCall(callableName, { isDelivered }) {
  globalThis.fetch = async (url, options) => {
    if (!String(url).endsWith(callableName)) return originalFetch(url, options);
    globalThis.fetch = originalFetch;
    if (isDelivered) await originalFetch(url, options);
    throw new TypeError('Network request failed');
  };
}

async function submitAccountDeletion(password = player.password) {
  await launchIntoSettings(player, 'Delete account');
  await fillField('Password', password);
  await tapControl('Delete my account');
}

async function expectAccountDeleted() {
  await expectText('Welcome back');
  await expectDeletedAuthRecord(backend, player);
  expect(await backend.readRecord(getRootPath('users'), player.userId)).toBeUndefined();
  await waitFor(async () => expect(await dumpStorage()).not.toContain(player.userId));
}

async function typeTeamName(teamName) {
  await launchIntoSettings(team.head, 'Team Settings', 'Delete team');
  await fillField('Team name', teamName);
}

async function expectTeamDeleted() {
  await expectText('Join with a code');
  expect(screen.queryByText(/no longer on/)).toBeNull();
  expect(await readTeam(backend, team)).toBeUndefined();
}

test('deleting an account signs out and leaves nothing on the phone', async () => {
  await submitAccountDeletion();

  await expectAccountDeleted();
});

test('a wrong password deletes nothing', async () => {
  await submitAccountDeletion('wrong-password');

  await expectText('That email and password don’t match.');
  expect((await readMember(backend, team, player)).status).toBe('active');
});

test('Retry completes an account deletion whose response was lost', async () => {
  failNextCall('deleteAccount', { isDelivered: true });
  await submitAccountDeletion();
  await tapControl('Retry');

  await expectAccountDeleted();
});

test('an unfinished account deletion resumes after a restart', async () => {
  failNextCall('deleteAccount', { isDelivered: false });
  await submitAccountDeletion();
  await expectText('Deleting your account isn’t finished');
  await launchApp({ account: player });

  await expectAccountDeleted();
});

test('a head coach is sent to Team Settings before deleting their account', async () => {
  await launchIntoSettings(team.head, 'Delete account');
  await expectText('Hand over your teams first');
  expect(screen.queryByText('Delete my account')).toBeNull();

  await tapControl(/^Eagles Football, Head coach/);
  await expectText('Transfer team');
});

test('a team is deleted only after its name is typed', async () => {
  await typeTeamName('Eagles');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
  await fillField('Team name', 'eagles football');
  await tapControl('Delete forever');

  await expectTeamDeleted();
});

test('Retry completes a team deletion whose response was lost', async () => {
  failNextCall('deleteTeam', { isDelivered: true });
  await typeTeamName('Eagles Football');
  await tapControl('Delete forever');
  await tapControl('Retry');

  await expectTeamDeleted();
});

test('a member is told when their open team is deleted', async () => {
  await launchIntoSettings(player);
  await backend.bindCallable('deleteTeam', handleDeleteTeam)(team.head, { teamId: team.teamId });

  await expectText(/removed you or deleted the team/);
});

import { screen, waitFor } from '@testing-library/react-native';
import { getRootPath } from '@varsity99/core';

import { DEMO_PROJECT_ID } from '../../dev/emulatorSettings';
import { handleCreateTeam } from '../../functions/src/teams/createTeam';
import { createTeamInput, createTestTeam } from '../support/teamFixtures';
import { fillField, submitSignIn, tapControl } from './support/gestures';
import { backend, launchApp } from './support/phone';

const RESET_CONFIRMATION = 'If an account uses that email, a reset link is on its way.';

async function requestReset(email) {
  await launchApp();
  await tapControl('Forgot password?');
  await fillField('Email', email);
  await tapControl('Send reset link');
}

test('a wrong password shows an inline error and keeps the email', async () => {
  const { email } = await backend.createAccount();
  await launchApp();
  await submitSignIn({ email, password: 'incorrect' });

  expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
  expect(screen.getByDisplayValue(email)).toBeVisible();
});

test('sign-up requires the age confirmation', async () => {
  await launchApp();
  await tapControl('New here? Create an account');
  await fillField('Email', 'unconfirmed@example.com');
  await fillField('Password', 'long-enough');
  await tapControl('Create account');

  expect(await screen.findByText('You must be 13 or older to have an account')).toBeVisible();
});

test('a password reset sends a link to the account', async () => {
  const { email } = await backend.createAccount();
  await requestReset(email);
  await screen.findByText(RESET_CONFIRMATION);

  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a password reset does not reveal that an email has no account', async () => {
  await requestReset('unknown@example.com');

  expect(await screen.findByText(RESET_CONFIRMATION)).toBeVisible();
});

test('opening a team records it as the last team', async () => {
  const { teamId, head } = await createTestTeam(backend);
  await launchApp({ account: head });

  await waitFor(async () =>
    expect(await backend.readRecord(getRootPath('users'), head.userId)).toMatchObject({
      authProviderId: head.userId,
      lastTeamId: teamId,
    }),
  );
});

test.each([0, 1])('sign-in opens the last team when it is team %i of two', async (teamIndex) => {
  const account = await backend.createAccount();
  const teams = [createTeamInput({ name: 'Eagles' }), createTeamInput({ name: 'Falcons' })];
  const createTeam = backend.bindCallable('createTeam', handleCreateTeam);
  for (const team of teams) await createTeam(account, team);
  await backend.db.doc(`users/${account.userId}`).set({ lastTeamId: teams[teamIndex].teamId });

  await launchApp();
  await submitSignIn(account);
  expect(await screen.findByText(teams[teamIndex].name)).toBeVisible();
});

test('a restart restores the session and opens Home', async () => {
  const team = await createTestTeam(backend);
  await launchApp({ account: team.head });
  await screen.findByText('Eagles Football');

  await launchApp();
  expect(await screen.findByText('No recognition yet — staff awards appear here')).toBeVisible();
});

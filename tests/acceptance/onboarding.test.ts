import { screen } from '@testing-library/react-native';
import { getRootPath } from '@varsity99/core';

import { addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import {
  fillField,
  openTab,
  submitJoin,
  submitNewTeam,
  submitSignUp,
  tapControl,
} from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend, launchApp } from './support/phone';

const JOIN_CODE = /^[A-HJ-NP-Z2-9]{6}$/;

async function openJoinTeam() {
  await launchApp({ account: await backend.createAccount() });
  await tapControl(/Join with a code/);
}

test('acceptance 1: a new team shows both codes, and its empty Roster shows the player code', async () => {
  await launchApp();
  await submitSignUp();
  await tapControl(/Create a team \(coach\)/);
  await submitNewTeam();

  const playerCode = (await screen.findByLabelText(/^Player code:/)).props.children;
  expect(await screen.findByLabelText(/^Staff code:/)).toHaveTextContent(JOIN_CODE);
  const { teamId } = await backend.readRecord(getRootPath('joinCodes'), playerCode);
  expect(await backend.readRecord(getRootPath('teams'), teamId)).toMatchObject({
    name: 'Eagles Football',
    tier: 'full',
  });

  await tapControl('Back');
  await openTab('Roster');
  expect(await screen.findByText('No players yet')).toBeVisible();
  expect(await screen.findByText(playerCode)).toBeVisible();
});

test('acceptance 2: a player who joins appears on the roster with OVR 0 and streak 0', async () => {
  const team = await createTestTeam(backend);
  await openJoinTeam();
  await submitJoin(team.playerCode);
  await screen.findByText('How It Works');

  await launchIntoTab(team.head, 'Roster');
  expect(await screen.findByLabelText(/^Jordan Lee, OVR 0, streak 0/)).toBeVisible();
});

test('case 16: a code pasted with spaces and in lowercase joins', async () => {
  const { playerCode } = await createTestTeam(backend);
  await openJoinTeam();
  await submitJoin(` ${playerCode.slice(0, 3)} ${playerCode.slice(3)} `.toLowerCase());

  await tapControl(/^Skip/);
  expect(await screen.findByText('Eagles Football')).toBeVisible();
});

test('an unknown code shows "Code not found" and keeps the form', async () => {
  await openJoinTeam();
  await submitJoin('000000');

  expect(await screen.findByText('Code not found')).toBeVisible();
  expect(screen.getByDisplayValue('Jordan Lee')).toBeVisible();
});

test('a player who joins a full roster sees "Team is full"', async () => {
  const team = await createTestTeam(backend);
  await addUnclaimedPlayers(backend, team, 150);
  await openJoinTeam();
  await submitJoin(team.playerCode);

  expect(await screen.findByText('Team is full')).toBeVisible();
});

test('a one-character team name gets its message and is kept', async () => {
  await launchApp({ account: await backend.createAccount() });
  await tapControl(/Create a team \(coach\)/);
  await fillField('Team name', 'E');
  await tapControl('Create team');

  expect(await screen.findByText('Use 2 to 40 characters')).toBeVisible();
  expect(screen.getByDisplayValue('E')).toBeVisible();
});

test('going back from a form with typed text asks first', async () => {
  await openJoinTeam();
  await fillField('Your name', 'Jordan Lee');
  await tapControl('Back');
  await tapControl('Keep editing');

  expect(screen.getByDisplayValue('Jordan Lee')).toBeVisible();
});

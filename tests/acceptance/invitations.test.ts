import { screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { Linking, Share } from 'react-native';

import { readJoinCode } from '../../functions/src/codes/joinCodes';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { fillField, submitJoin, submitSignUp, tapControl, tapControls } from './support/gestures';
import { setUpNetwork } from './support/network';
import { openLink } from './support/operatingSystem';
import { backend } from './support/phone';

const network = setUpNetwork();
let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

async function openTeamCodes(account = team.head) {
  await network.launchApp({ account });
  await tapControls('Settings', /Team codes/);
}

async function readCode(codeType) {
  return (await readJoinCode(backend.db, team.teamId, codeType)).code;
}

async function regeneratePlayerCode() {
  await tapControl('Regenerate player code');
  await tapControl('Regenerate');
}

function expirePlayerCode() {
  const expiresAt = Timestamp.fromDate(new Date('2025-03-04T18:00Z'));
  return backend.db.doc(`joinCodes/${team.playerCode}`).update({ expiresAt });
}

test('acceptance 11: after the player code is regenerated, the old one shows "Code not found"', async () => {
  await openTeamCodes();
  await regeneratePlayerCode();
  await screen.findByText('New player code is ready');
  expect(await screen.findByText(await readCode('player'))).toBeVisible();
  expect(await readCode('staff')).toBe(team.staffCode);

  await network.launchApp({ account: await backend.createAccount() });
  await tapControl(/Join with a code/);
  await submitJoin(team.playerCode);
  expect(await screen.findByText('Code not found')).toBeVisible();
});

test('Retry after a lost reply does not regenerate the code a second time', async () => {
  await openTeamCodes();
  network.proxies.functions.dropNextReply(/regenerateCodes/);
  await regeneratePlayerCode();
  await screen.findByText('Retry');
  const expectedCode = await readCode('player');
  await screen.findByText(expectedCode);
  await tapControl('Retry');

  await screen.findByText('New player code is ready');
  expect(await readCode('player')).toBe(expectedCode);
});

test('the share text has the code and the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openTeamCodes();
  await tapControl('Share player code');

  const [{ message }] = share.mock.lastCall;
  expect(message).toContain(`code ${team.playerCode}`);
  expect(message).toContain(`varsity99://join/${team.playerCode}`);
});

test('a share sheet that fails to open shows a message', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await openTeamCodes();
  await tapControl('Share player code');

  expect(await screen.findByText(/^Couldn’t open sharing/)).toBeOnTheScreen();
});

test('the staff code is hidden during and after a projection, until it is asked for', async () => {
  await openTeamCodes();
  await screen.findByText(team.staffCode);
  await tapControl('Project the QR code');
  await screen.findByText('Join Eagles Football');
  expect(screen.queryByText(team.staffCode, { includeHiddenElements: true })).toBeNull();
  await tapControl('Close');
  expect(screen.queryByText(team.staffCode, { includeHiddenElements: true })).toBeNull();

  await tapControl('Show staff code');
  expect(await screen.findByText(team.staffCode)).toBeVisible();
});

test('an assistant sees only the player code, and cannot regenerate it', async () => {
  await openTeamCodes(await addMember(backend, team, 'assistant'));

  expect(await screen.findByText(team.playerCode)).toBeVisible();
  expect(screen.queryByText(/Staff code|Regenerate/)).toBeNull();
});

test('an expired code says so, and cannot be shared until it is regenerated', async () => {
  await expirePlayerCode();
  await openTeamCodes();

  expect(await screen.findByText(/^This code expired on Mar 4, 2025/)).toBeVisible();
  expect(screen.queryByText('Share player code')).toBeNull();
  await regeneratePlayerCode();
  expect(await screen.findByText('Share player code')).toBeVisible();
});

test('a missing code shows a message in place of a spinner', async () => {
  await backend.db.doc(`joinCodes/${team.playerCode}`).delete();
  await openTeamCodes();

  expect(await screen.findByText(/^This code can’t be found/)).toBeVisible();
});

test('a link that starts the app fills in Join Team after sign-up, once', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`varsity99://join/${team.playerCode}`);
  await network.launchApp();
  await submitSignUp();
  expect(await screen.findByDisplayValue(team.playerCode)).toBeVisible();
  await fillField('Your name', 'Jordan Lee');
  await tapControl('Join team');

  await screen.findByTestId('tab-Me', { includeHiddenElements: true });
  await screen.findByText(/^No recognition yet/, { includeHiddenElements: true });
  expect(screen.queryByDisplayValue(team.playerCode, { includeHiddenElements: true })).toBeNull();
});

test('a link fills in the code while an empty Join Team form is open', async () => {
  await network.launchApp({ account: await backend.createAccount() });
  await tapControl(/Join with a code/);
  await screen.findByLabelText('Team code');
  openLink(`varsity99://join/${team.playerCode}`);

  expect(await screen.findByDisplayValue(team.playerCode)).toBeVisible();
});

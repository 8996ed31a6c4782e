import { screen, waitFor } from '@testing-library/react-native';
import { getRootPath } from '@varsity99/core';
import { Linking } from 'react-native';

import { DEMO_LINKS } from '../../dev/demoLinks';
import { addMember, createTestTeam, readMember } from '../support/teamFixtures';
import { expectText } from './support/assertions';
import { submitJoin, tapControl, tapControls } from './support/gestures';
import { launchIntoSettings } from './support/navigation';
import { backend } from './support/phone';

let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend, { tier: 'awards' });
  player = await addMember(backend, team, 'player');
});

async function joinFromSettings({ playerCode }) {
  await launchIntoSettings(player, 'Join or create another team', /Join with a code/);
  await submitJoin(playerCode);
  await tapControl('Skip');
}

test('joining the team that is already open leads back to Home', async () => {
  await joinFromSettings(team);

  expect(await screen.findByTestId('tab-Me')).toBeOnTheScreen();
});

test('a player joins a second team, skips its tutorial and switches back', async () => {
  await joinFromSettings(await createTestTeam(backend, { name: 'Eagles Track' }));
  await expectText('Eagles Track');

  await tapControls('Settings', 'Switch team', 'Eagles Football, Player');
  await screen.findByTestId('tab-Me');
  await expectText('Eagles Football');
  await waitFor(async () => {
    const user = await backend.readRecord(getRootPath('users'), player.userId);
    expect(user.lastTeamId).toBe(team.teamId);
  });
});

test('a player who leaves sees no removal dialog', async () => {
  await launchIntoSettings(player, 'Leave team', 'Leave');

  await expectText('Join with a code');
  expect(screen.queryByText(/no longer on/)).toBeNull();
  expect((await readMember(backend, team, player)).removalReason).toBe('left');
});

test('a replayed tutorial has no leaderboard card on the Awards tier, and ends in Settings', async () => {
  await launchIntoSettings(player, 'Replay tutorial');
  for (const title of ['Build your OVR', 'Four ways to earn', 'Good work gets seen']) {
    await expectText(title);
    await tapControl('Next');
  }
  expect(await screen.findByLabelText('Card 4 of 4')).toBeOnTheScreen();
  await expectText('Unlock badges');
  await tapControl('Get started');

  await expectText('Replay tutorial');
});

test('without a team, Settings opens the configured links', async () => {
  const account = await backend.createAccount();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchIntoSettings(account, 'Contact support', 'Privacy policy');

  expect(openUrl.mock.calls).toEqual([[DEMO_LINKS.supportUrl], [DEMO_LINKS.privacyUrl]]);
});

test('a user without a team signs out from Settings', async () => {
  await launchIntoSettings(await backend.createAccount(), 'Sign out');

  await expectText('Welcome back');
});

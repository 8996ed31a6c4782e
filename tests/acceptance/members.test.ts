import { screen } from '@testing-library/react-native';

import { handleRestoreMember } from '../../functions/src/members/restoreMember';
import { readRevocationTimes, writeAwards } from '../support/awardFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  markRemoved,
  readMember,
  readTeam,
} from '../support/teamFixtures';
import { expectText } from './support/assertions';
import { fillField, tapControl } from './support/gestures';
import { launchIntoSettings, launchIntoTab } from './support/navigation';
import { backend } from './support/phone';

let team;
let player;
let assistant;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
  assistant = await addMember(backend, team, 'assistant', { displayName: 'Coach Park' });
});

async function openPlayerProfile(account) {
  await launchIntoTab(account, 'Roster');
  await tapControl(/^Jordan Lee, OVR/);
}

test('the head coach changes an assistant to a teacher', async () => {
  await launchIntoSettings(team.head, 'Team Settings', 'Staff', /^Edit Coach Park/);
  await tapControl(/^Teacher/, 'radio');
  await tapControl('Save');

  expect(await screen.findByLabelText('Edit Coach Park, Teacher')).toBeOnTheScreen();
});

test.each([true, false])('removing staff with the revoke option %s', async (shouldRevoke) => {
  const awards = await writeAwards(backend, team, [player], {
    giverMembershipId: assistant.membershipId,
  });
  await launchIntoSettings(team.head, 'Team Settings', 'Staff', 'Remove Coach Park');
  if (shouldRevoke) await tapControl('Revoke their awards this season', 'checkbox');
  await tapControl('Remove');

  await expectText('Coach Park was removed');
  expect((await readMember(backend, team, assistant)).status).toBe('removed');
  expect(await readRevocationTimes(backend, awards)).toEqual([
    shouldRevoke ? expect.any(Number) : null,
  ]);
});

test('a removed staff member’s awards can be revoked later', async () => {
  const giverMembershipId = assistant.membershipId;
  const awards = await writeAwards(backend, team, [player], { giverMembershipId });
  await markRemoved(backend, team, assistant);
  await launchIntoSettings(team.head, 'Team Settings', 'Staff');
  await tapControl('Removed (1)', 'radio');
  await tapControl('Revoke awards from Coach Park');
  await tapControl('Revoke all');

  await expectText('Awards from Coach Park were revoked');
  expect(await readRevocationTimes(backend, awards)).toEqual([expect.any(Number)]);
});

test('the head coach deletes a removed player who has no account', async () => {
  const [importedPlayer] = await addUnclaimedPlayers(backend, team, 1);
  await markRemoved(backend, team, importedPlayer);
  await launchIntoSettings(team.head, 'Team Settings', 'Players');
  await tapControl('Removed (1)', 'radio');
  await tapControl('Delete Player 001');
  await tapControl('Delete player');

  await expectText('Player 001 was deleted');
  expect((await readTeam(backend, team)).membersById).not.toHaveProperty(
    importedPlayer.membershipId,
  );
});

test('a removed player with an account has no Delete button', async () => {
  await markRemoved(backend, team, player);
  await launchIntoSettings(team.head, 'Team Settings', 'Players');
  await tapControl('Removed (1)', 'radio');

  await screen.findByLabelText('Restore Jordan Lee');
  expect(screen.queryByLabelText('Delete Jordan Lee')).toBeNull();
});

test('the head coach removes a player and restores them', async () => {
  await launchIntoSettings(team.head, 'Team Settings', 'Players', 'Remove Jordan Lee', 'Remove');
  await expectText('Jordan Lee was removed');
  await tapControl('Removed (1)', 'radio');
  await tapControl('Restore Jordan Lee');
  await tapControl('Restore access');

  await expectText('Nobody has been removed');
  expect((await readMember(backend, team, player)).status).toBe('active');
});

test('an invalid jersey number is refused until it is corrected', async () => {
  await openPlayerProfile(assistant);
  await tapControl('Edit');
  await fillField(/^Jersey/, '1234');
  await tapControl('Save');
  await expectText('Use 1 to 3 digits');

  await fillField(/^Jersey/, '123');
  await tapControl('Save');
  await expectText('Player saved');
});

test('an assistant edits a player', async () => {
  await openPlayerProfile(assistant);
  await tapControl('Edit');
  await fillField(/^Jersey/, '00');
  await fillField(/^Grad year/, '2029');
  await fillField(/name$/i, 'Jordan Lee-Park');
  await tapControl('Save');

  await expectText('Player saved');
  expect(await readMember(backend, team, player)).toMatchObject({
    displayName: 'Jordan Lee-Park',
    jerseyNumber: '00',
    gradYear: 2029,
  });
});

test('a teacher sees no roster controls', async () => {
  const rosterControls = { name: /^(Edit|Remove.*|Add players|Team Settings)$/ };
  await openPlayerProfile(await addMember(backend, team, 'teacher'));
  await screen.findByLabelText('OVR 0');
  expect(screen.queryByRole('button', rosterControls)).toBeNull();

  await tapControl('Back');
  await tapControl('Settings');
  await expectText('Team codes');
  expect(screen.queryByRole('button', rosterControls)).toBeNull();
});

test('a staff member edits their own name', async () => {
  await launchIntoSettings(assistant, 'Edit your name');
  await fillField('Your name', 'Coach Parker');
  await tapControl('Save');

  await expectText('Coach Parker');
});

test('a member who is removed while in the app is told so, and returns when restored', async () => {
  await launchIntoSettings(player);
  await markRemoved(backend, team, player);
  await expectText('You’re no longer on Eagles Football');

  const restoreMember = backend.bindCallable('restoreMember', handleRestoreMember);
  await restoreMember(team.head, { teamId: team.teamId, membershipId: player.membershipId });
  expect(await screen.findByTestId('tab-Me')).toBeOnTheScreen();
  expect(screen.queryByText(/no longer on/)).toBeNull();
});

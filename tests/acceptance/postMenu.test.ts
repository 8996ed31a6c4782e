import { screen, waitFor } from '@testing-library/react-native';
import { getTeamPath } from '@varsity99/core';

import { giveAwards, listAwards, readRevocationTimes } from '../support/awardFixtures';
import { closeSeason } from '../support/seasonFixtures';
import { addMember, addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import { openTab, tapControl, tapControls } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend, launchApp } from './support/phone';

const EMPTY_FEED_TEXT = 'No recognition yet — staff awards appear here';

let team;
let players;
let assistant;

beforeEach(async () => {
  team = await createTestTeam(backend);
  players = await addUnclaimedPlayers(backend, team, 6);
  assistant = await addMember(backend, team, 'assistant');
});

async function listRevokedIndexes(awards) {
  const revocationTimes = await readRevocationTimes(backend, awards);
  return revocationTimes.flatMap((revokedAt, index) => (revokedAt === null ? [] : index));
}

test('acceptance 5: a revoked award leaves the feed, and the ratings return', async () => {
  const giverMembershipId = assistant.membershipId;
  await giveAwards(backend, team, [players[0]], { note: 'Kept award' });
  await giveAwards(backend, team, [players[0]], { giverMembershipId, points: 9, note: 'Mistake' });
  await launchIntoTab(assistant, 'Roster');
  await screen.findByLabelText(/^Player 001, OVR 4/);
  await openTab('Feed');
  await tapControls('Options for +9 Performance to Player 001', 'Revoke award', 'Revoke');

  await screen.findByText('Award revoked');
  await waitFor(() =>
    expect(screen.getByText(/^(Kept award|Mistake)$/)).toHaveTextContent('Kept award'),
  );
  await tapControl('Player 001');
  expect(await screen.findByLabelText('Performance 9')).toBeVisible();
  expect(screen.getByLabelText('OVR 2')).toBeVisible();
});

test('the head coach revokes another giver’s whole team post', async () => {
  const awards = await giveAwards(backend, team, players, {
    giverMembershipId: assistant.membershipId,
  });
  await launchApp({ account: team.head });
  await tapControls(/^Options for/, 'Revoke for all 6 players', 'Revoke');

  expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeVisible();
  expect(await listRevokedIndexes(awards)).toHaveLength(6);
});

test('revoking one player of a team post keeps the others', async () => {
  const awards = await giveAwards(backend, team, players);
  await launchApp({ account: team.head });
  await tapControls(/^Options for/, 'Revoke for one player', 'Player 003', 'Revoke');

  expect(await screen.findByText('5 players')).toBeVisible();
  expect(await listRevokedIndexes(awards)).toEqual([2]);
});

test('revoking a team award from a profile affects that player only', async () => {
  const awards = await giveAwards(backend, team, players);
  await launchApp({ account: team.head });
  await tapControls('Show players', 'Player 002');
  await tapControls('Options for +10 Performance to Player 002', 'Revoke award', 'Revoke');

  expect(await screen.findByText('No awards to show')).toBeVisible();
  expect(await listRevokedIndexes(awards)).toEqual([1]);
});

test('Undo on the toast revokes the whole batch', async () => {
  await launchIntoTab(assistant, 'Roster');
  await tapControls(/^Player 001, OVR/, 'Award', 'Choose players', 'Select all', 'Done');
  await tapControls('Award 5 points', 'Undo');

  expect(await screen.findByText('Award undone')).toBeOnTheScreen();
  const awards = await listAwards(backend, team);
  expect(await listRevokedIndexes(awards)).toHaveLength(6);
});

describe('with the head coach’s award', () => {
  let awards;

  beforeEach(async () => {
    awards = await giveAwards(backend, team, [players[0]]);
  });

  async function openPostMenu(account) {
    const services = await launchApp({ account });
    await tapControl(/^Options for/);
    await screen.findByText('Report post');
    return services;
  }

  test('an assistant is not offered Revoke', async () => {
    await openPostMenu(assistant);
    expect(screen.queryByText('Revoke award')).toBeNull();
  });

  test('a closed season offers no Revoke', async () => {
    await closeSeason(backend, team, Date.now());
    await openPostMenu(team.head);
    expect(screen.queryByText('Revoke award')).toBeNull();
  });

  test('a revoke fails offline, and Retry completes it', async () => {
    const { connectivity } = await openPostMenu(team.head);
    connectivity.setOffline(true);
    await tapControls('Revoke award', 'Revoke');
    await screen.findByText('You’re offline. Nothing was changed.');
    expect(await listRevokedIndexes(awards)).toEqual([]);

    connectivity.setOffline(false);
    await tapControl('Retry');
    expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeVisible();
  });

  test('a player reports the post with a reason', async () => {
    const reporter = await addMember(backend, team, 'player');
    await openPostMenu(reporter);
    await tapControl('Report post');
    expect(await screen.findByLabelText('Send report')).toBeDisabled();
    await tapControl('Unkind', 'radio');
    await tapControl('Send report');

    await screen.findByText('Report sent to the head coach');
    expect(await backend.listRecords(getTeamPath(team.teamId, 'postReports'))).toMatchObject([
      { postId: awards[0].id, reason: 'unkind', reporterMembershipId: reporter.membershipId },
    ]);
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { getTeamPath } from '@varsity99/core';

import { giveAwards, listPosts, readRevocationTimes } from '../support/awardFixtures';
import { addPostReport } from '../support/postReportFixtures';
import { closeSeason } from '../support/seasonFixtures';
import { addMember, createTestTeam, readMember, readTeam } from '../support/teamFixtures';
import { expectText } from './support/assertions';
import { fillField, tapControl } from './support/gestures';
import { launchIntoSettings } from './support/navigation';
import { backend } from './support/phone';

let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

test('the head coach changes the tier', async () => {
  await launchIntoSettings(team.head, 'Team Settings', 'Tier');
  await tapControl(/OVR Awards/, 'radio');
  await tapControl('Save');

  await expectText('The team is now on OVR Awards');
  expect((await readTeam(backend, team)).tier).toBe('awards');
});

test('the head coach finds a time zone by its city', async () => {
  await launchIntoSettings(team.head, 'Team Settings', 'Time zone');
  await fillField('Search by city', 'toronto');
  await tapControl(/^Toronto/, 'radio');
  await tapControl('Save');

  await expectText('Time zone saved');
  expect((await readTeam(backend, team)).timeZone).toBe('America/Toronto');
});

test('a transfer makes a new head coach and closes Team Settings', async () => {
  const assistant = await addMember(backend, team, 'assistant', { displayName: 'Coach Park' });
  await launchIntoSettings(team.head, 'Team Settings', 'Transfer team');
  await tapControl(/Coach Park/, 'radio');
  await tapControl('Transfer');

  await expectText('Leave team');
  await waitFor(() => expect(screen.queryByText('Team Settings')).toBeNull());
  expect((await readMember(backend, team, assistant)).role).toBe('head');
});

describe('reported posts', () => {
  let player;
  let awards;

  beforeEach(async () => {
    player = await addMember(backend, team, 'player');
    awards = await giveAwards(backend, team, [player], { note: 'Finally on time' });
  });

  function openReportedPosts() {
    return launchIntoSettings(
      team.head,
      'Team Settings, 1 to review',
      'Reported posts, 1 to review',
    );
  }

  async function expectDismissalWithoutRevoke(expectedNote) {
    await openReportedPosts();
    await expectText(expectedNote);
    expect(screen.queryByText('Revoke award')).toBeNull();
    await tapControl('Dismiss');
    await tapControl('Dismiss report');
    await expectText('Nothing to review');
    expect(await readRevocationTimes(backend, awards)).toEqual([null]);
  }

  test('two reports of one post count once, and a revoke resolves both', async () => {
    await addPostReport(backend, team, player, awards[0].id);
    await addPostReport(backend, team, player, awards[0].id, 'inaccurate');
    await openReportedPosts();
    await expectText('Finally on time');
    await tapControl('Revoke award');
    await tapControl('Revoke');

    await expectText('Nothing to review');
    expect(await readRevocationTimes(backend, awards)).toEqual([expect.any(Number)]);
    expect(await backend.listRecords(getTeamPath(team.teamId, 'postReports'))).toEqual([]);
  });

  test('a closed season’s post can be dismissed, but not revoked', async () => {
    await addPostReport(backend, team, player, awards[0].id);
    await closeSeason(backend, team, Date.now());

    await expectDismissalWithoutRevoke(/Its season has ended/);
  });

  test('the head coach removes a reported note from a closed season', async () => {
    await addPostReport(backend, team, player, awards[0].id, 'private');
    await closeSeason(backend, team, Date.now());
    await openReportedPosts();
    await tapControl('Remove note');
    await tapControl('Remove');

    await expectText('Nothing to review');
    expect(await listPosts(backend, team)).toMatchObject([{ note: null }]);
  });

  test('a badge post can only be dismissed', async () => {
    const postPath = `teams/${team.teamId}/seasons/${team.seasonId}/feedPosts/badge`;
    await backend.db.doc(postPath).set({
      id: 'badge',
      postType: 'badge',
      badgeCode: 'alpha',
      isPublic: true,
      playerMembershipIds: [player.membershipId],
      reactionCount: 0,
      createdAt: new Date(),
    });
    await addPostReport(backend, team, player, 'badge');

    await expectDismissalWithoutRevoke('A badge can’t be taken back.');
  });
});

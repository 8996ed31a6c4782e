import { test } from '@playwright/test';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { giveAwards } from '../../support/awardFixtures';
import {
  addLedgerAwards,
  createGoldCardAwards,
  createStreakAwards,
} from '../../support/statsFixtures';
import { addMember, addUnclaimedPlayers, createTestTeam } from '../../support/teamFixtures';
import { captureScreen } from '../support/captureScreen';
import { backend } from '../support/demoBackend';
import { openTab, signInAs, tapControl } from '../support/gestures';

const LONGEST_NAME = 'Maximiliana Featherstonehaughs';

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test('a player’s feed, boards and profile', async ({ page }) => {
  await signInAs(page, TEST_LOGINS.player);
  await captureScreen(page, 'player/feed', / · .* coach$/);

  await openTab(page, 'Leaderboards');
  await tapControl(page, 'Weekly', 'radio');
  await captureScreen(page, 'player/leaderboard-weekly', /Points earned|No points/);
  await tapControl(page, 'Groups', 'radio');
  await captureScreen(page, 'player/leaderboard-groups', /Points per player|No points/);
  await tapControl(page, 'Most Improved', 'radio');
  await captureScreen(page, 'player/leaderboard-most-improved', /OVR gained|No points/);
  await tapControl(page, 'Category', 'radio');
  await captureScreen(page, 'player/leaderboard-category', 'Category rating');

  await openTab(page, 'Me');
  await captureScreen(page, 'player/me', 'Current streak');
  await scrollToText(page, 'OVR trend');
  await captureScreen(page, 'player/me-trend', 'OVR trend');
});

test('a coach’s board and a player’s profile', async ({ page }) => {
  await signInAs(page, TEST_LOGINS.head);
  await openTab(page, 'Leaderboards');
  await tapControl(page, 'Season', 'radio');
  await captureScreen(page, 'head/leaderboard-season', 'Overall rating');
  await tapControl(page, /^Rank 4,/);
  await captureScreen(page, 'head/profile', 'Current streak');
  await scrollToText(page, 'Award history');
  await captureScreen(page, 'head/profile-history', 'Award history');
});

test('a team post and its menu', async ({ page }) => {
  const team = await createTestTeam(backend);
  const player = await addMember(backend, team, 'player', { displayName: LONGEST_NAME });
  const teammates = await addUnclaimedPlayers(backend, team, 6);
  await giveAwards(backend, team, [player], { category: 'classroom', isPublic: false });
  await giveAwards(backend, team, [player, ...teammates], { note: 'Full house at morning lift' });
  await signInAs(page, team.head);

  await tapControl(page, 'Show players');
  await captureScreen(page, 'head/feed-team-post', 'Hide players', team);
  await tapControl(page, /^Options for .* 7 players/);
  await captureScreen(page, 'head/post-menu', 'Post options', team);
  await tapControl(page, 'Revoke for all 7 players');
  await captureScreen(page, 'head/post-revoke', 'Revoke this award?', team);
  await tapControl(page, 'Cancel');
  await tapControl(page, /^Options for/);
  await tapControl(page, 'Report post');
  await tapControl(page, 'Not accurate', 'radio');
  await captureScreen(page, 'head/post-report', 'Send report', team);
});

test('unranked, pinned and Gold Card states', async ({ page }) => {
  const team = await createTestTeam(backend);
  const player = await addMember(backend, team, 'player', {
    displayName: LONGEST_NAME,
    jerseyNumber: '00',
    gradYear: 2028,
  });
  await signInAs(page, player);
  await openTab(page, 'Leaderboards');
  await captureScreen(page, 'player/leaderboard-empty', 'No points this period', team);
  await giveAwards(backend, team, await addUnclaimedPlayers(backend, team, 11));
  await captureScreen(page, 'player/leaderboard-unranked', 'Player 010', team);
  await giveAwards(backend, team, [player], { points: 1 });
  await captureScreen(page, 'player/leaderboard-pinned', /^You ·/, team);

  await addLedgerAwards(backend, team, player, createGoldCardAwards());
  await captureScreen(page, 'player/badge-celebration', 'Badge unlocked', team);
  await addLedgerAwards(backend, team, player, createStreakAwards(25));
  for (let badgeIndex = 0; badgeIndex < 3; badgeIndex += 1) await tapControl(page, 'Let’s go');
  await tapControl(page, 'Season', 'radio');
  await captureScreen(page, 'player/leaderboard-leader', 'Overall rating', team);
  await openTab(page, 'Feed');
  await captureScreen(page, 'player/feed-badges', 'Unlocked Alpha', team);
  await openTab(page, 'Me');
  await captureScreen(page, 'player/me-gold-card', 'Current streak', team);
});

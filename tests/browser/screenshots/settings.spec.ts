import { test } from '@playwright/test';
import { listTutorialCards } from '@varsity99/core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { giveAwards } from '../../support/awardFixtures';
import { addPostReport } from '../../support/postReportFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  markRemoved,
} from '../../support/teamFixtures';
import { captureScreen, captureSteps } from '../support/captureScreen';
import { backend } from '../support/demoBackend';
import { fillField, signInAs, tapControl, tapControls } from '../support/gestures';

async function createTeamWithSenior() {
  const team = await createTestTeam(backend);
  const senior = await addMember(backend, team, 'player', {
    displayName: 'Maximiliano Featherstonehaugh',
    jerseyNumber: '00',
    gradYear: 2027,
  });
  return { team, senior };
}

for (const [role, login] of Object.entries(TEST_LOGINS)) {
  test(`settings and tutorial of role ${role}`, async ({ page }) => {
    await signInAs(page, login);
    await captureSteps(page, [[['Settings'], `${role}/settings`, login.email]]);
    await tapControl(page, 'Replay tutorial');
    for (const cardName of listTutorialCards(role, 'full')) {
      await captureScreen(page, `${role}/tutorial-${cardName}`, 'How It Works');
      await tapControl(page, /^(Next|Get started)$/);
    }
  });
}

test('team settings', async ({ page }) => {
  await signInAs(page, TEST_LOGINS.head);
  await captureSteps(page, [
    [['Settings', 'Switch team'], 'head/switch-team', 'Open now'],
    [['Back', 'Delete account'], 'head/delete-account', 'Open now'],
    [['Back', /^Team Settings/], 'head/team-settings', 'Name, logo and colors'],
    [['Name, logo and colors'], 'head/branding', 'Choose logo'],
    [[/^Pick Primary color/], 'head/color-palette', 'Maroon'],
    [['Cancel', 'Back', 'Staff'], 'head/staff', 'On the team'],
    [[/^Edit Coach Whitfield/], 'head/staff-role', 'Choose what they can do'],
    [['Cancel', 'Remove Coach Whitfield'], 'head/remove-staff', 'Revoke their awards'],
    [['Cancel', 'Back', 'Players'], 'head/players', 'On the team'],
    [[/^Edit /], 'head/edit-player', 'Edit Player'],
    [['Back', 'Back', 'Tier'], 'head/tier', 'No points or badges are lost'],
    [['Cancel', 'Time zone'], 'head/time-zone', 'Pacific Time'],
    [['Cancel', 'Transfer team'], 'head/transfer-team', 'Pick the new head coach'],
    [['Cancel', 'Delete team'], 'head/delete-team', 'Delete forever'],
  ]);
});

test('reported posts, removed staff and seasons', async ({ page }) => {
  const { team, senior } = await createTeamWithSenior();
  const [award] = await giveAwards(backend, team, [senior], { note: 'Finally made it on time' });
  await addPostReport(backend, team, senior, award.id);
  await markRemoved(backend, team, await addMember(backend, team, 'assistant'));
  await signInAs(page, team.head);
  await tapControls(page, 'Settings', /^Team Settings/, 'Staff');
  await tapControl(page, 'Removed (1)', 'radio');
  await captureSteps(
    page,
    [
      [[], 'head/removed-staff', 'Revoke awards'],
      [['Back', /^Reported posts/], 'head/reported-posts', 'Revoke award'],
      [['Remove note'], 'head/remove-note', 'Remove this note?'],
      [['Cancel', 'Back', 'Back'], 'head/settings-with-reports', '1 to review'],
      [['Seasons'], 'head/seasons', 'In progress'],
      [['End season'], 'head/end-season', 'End it'],
      [['End it'], 'head/between-seasons', 'Between seasons'],
      [[/Fall 2026/], 'head/closed-season', 'read-only'],
      [['Start next season', 'Select all'], 'head/start-season', 'Remove graduates'],
    ],
    team,
  );
});

test('a removed player without an account', async ({ page }) => {
  const team = await createTestTeam(backend);
  const [player] = await addUnclaimedPlayers(backend, team, 1);
  await markRemoved(backend, team, player);
  await signInAs(page, team.head);
  await tapControls(page, 'Settings', /^Team Settings/, 'Players');
  await tapControl(page, 'Removed (1)', 'radio');
  await captureSteps(
    page,
    [
      [[], 'head/removed-players', 'Player 001'],
      [['Delete Player 001'], 'head/delete-player', 'erased from every season'],
    ],
    team,
  );
});

test('leaving, removal and account deletion', async ({ page }) => {
  const { team, senior } = await createTeamWithSenior();
  await signInAs(page, senior);
  await captureSteps(
    page,
    [[['Settings', 'Leave team'], 'player/leave-team', 'You lose access']],
    team,
  );
  await markRemoved(backend, team, senior);
  await captureSteps(
    page,
    [
      [[], 'player/team-loss', 'no longer on'],
      [['OK', 'Settings'], 'player/settings-without-team', senior.email],
      [['Delete account'], 'player/delete-account', 'As a player'],
    ],
    { teamId: null },
  );

  await page.route('**/deleteAccount', (route) => route.abort());
  await fillField(page, 'Password', senior.password);
  await tapControl(page, 'Delete my account');
  await captureScreen(page, 'player/deletion-retry', 'isn’t finished', { teamId: null });
});

import { test } from '@playwright/test';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { addMember, createTestTeam } from '../../support/teamFixtures';
import { captureScreen } from '../support/captureScreen';
import { backend } from '../support/demoBackend';
import { findControl, openTab, signInAs, tapControl } from '../support/gestures';

async function openRoster(page, account) {
  await signInAs(page, account);
  await openTab(page, 'Roster');
}

test('the head coach’s Roster and award form', async ({ page }) => {
  await openRoster(page, TEST_LOGINS.head);
  await captureScreen(page, 'head/roster', '+2 Morning lift');
  await tapControl(page, 'Varsity', 'radio');
  await tapControl(page, 'Select');
  await tapControl(page, /OVR/, 'checkbox');
  await tapControl(page, '+2 Morning lift', 'radio');
  await captureScreen(page, 'head/roster-selection', 'selected');
  await tapControl(page, '+2 Morning lift', 'radio');
  await tapControl(page, 'Custom award');
  await tapControl(page, '+2 Morning lift', 'radio');
  await captureScreen(page, 'head/award-points', 'Award 2 points');
  await tapControl(page, 'Choose players');
  await captureScreen(page, 'head/player-picker', 'Choose players');
});

test('presets and groups', async ({ page }) => {
  await openRoster(page, TEST_LOGINS.head);
  await tapControl(page, 'Edit groups');
  await captureScreen(page, 'head/groups', 'Add group');
  await tapControl(page, /^Varsity,/);
  await captureScreen(page, 'head/edit-group', 'Save group');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await tapControl(page, 'Edit presets');
  await captureScreen(page, 'head/presets', 'Add preset');
  await tapControl(page, /Study hall/);
  await captureScreen(page, 'head/edit-preset', 'Save preset');
});

test('quick award', async ({ page }) => {
  const team = await createTestTeam(backend);
  const names = ['Alexandria Montgomery-Whitaker', 'Jordan Lee', 'Lukas Müller', 'Sean O’Neil'];
  for (const [index, displayName] of names.entries()) {
    await addMember(backend, team, 'player', {
      displayName,
      jerseyNumber: `2${index}`,
      gradYear: 2028,
    });
  }
  await openRoster(page, team.head);
  await tapControl(page, '+2 Morning lift', 'radio');
  await tapControl(page, /to Jordan Lee$/);
  await findControl(page, 'Undo award to Jordan Lee').waitFor();
  await page.route(/documents:commit/, (route) => route.abort());
  await tapControl(page, /to Lukas Müller$/);
  await captureScreen(page, 'head/quick-award', '1 award not confirmed', team);
  await tapControl(page, 'Review awards');
  await captureScreen(page, 'head/failed-awards', 'Retry all', team);
});

test('a teacher’s Roster and award form', async ({ page }) => {
  await openRoster(page, TEST_LOGINS.teacher);
  await captureScreen(page, 'teacher/roster', '+2 Study hall');
  await tapControl(page, /^Award /);
  await captureScreen(page, 'teacher/award-points', 'Award 5 points');
});

test('a player’s Roster and Ways to earn', async ({ page }) => {
  await openRoster(page, TEST_LOGINS.player);
  await captureScreen(page, 'player/roster', 'Seniors');
  await tapControl(page, 'Ways to earn');
  await captureScreen(page, 'player/ways-to-earn', 'Every category counts');
});

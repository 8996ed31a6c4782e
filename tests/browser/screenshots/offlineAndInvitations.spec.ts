import { expect, test } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { createTestTeam } from '../../support/teamFixtures';
import { captureScreen } from '../support/captureScreen';
import { backend } from '../support/demoBackend';
import { openTab, signInAs, tapControl } from '../support/gestures';

/** An offline page receives no change of the team's colors. */
const CURRENT_COLORS = { teamId: null };

async function openTeamCodes(page, account) {
  await signInAs(page, account);
  await tapControl(page, 'Settings');
  await tapControl(page, /Team codes/);
}

test('team codes of the head coach', async ({ page }) => {
  const team = await createTestTeam(backend, { name: 'Westmoreland-Hollingsworth Eagles Soccer' });
  await openTeamCodes(page, team.head);
  await captureScreen(page, 'head/team-codes', team.staffCode, team);
  await tapControl(page, 'Regenerate player code');
  await captureScreen(page, 'head/regenerate-code', 'Regenerate the player code?', team);
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Project the QR code');
  await captureScreen(page, 'head/projected-code', /^Install Varsity99/, team);
  await tapControl(page, 'Close');
  const expiresAt = Timestamp.fromDate(new Date('2025-03-04T18:00Z'));
  await backend.db.doc(`joinCodes/${team.playerCode}`).update({ expiresAt });
  await captureScreen(page, 'head/expired-code', /^This code expired/, team);
});

for (const role of ['assistant', 'teacher']) {
  test(`team codes of the ${role}`, async ({ page }) => {
    await openTeamCodes(page, TEST_LOGINS[role]);
    await captureScreen(page, `${role}/team-codes`, 'Project the QR code');
  });
}

for (const role of ['head', 'player']) {
  test(`notification settings of the ${role}`, async ({ page }) => {
    await signInAs(page, TEST_LOGINS[role]);
    await tapControl(page, 'Settings');
    const toggle = page.getByRole('switch').last();
    await toggle.click();
    await expect(toggle).toBeEnabled();
    await expect(toggle).toBeChecked();
    await captureScreen(page, `${role}/notifications`, /^A reminder to/);
  });
}

test('offline feed and award form', async ({ page, context }) => {
  // NetInfo follows the `offline` event only in a browser without `navigator.connection`.
  await page.addInitScript(() => delete Navigator.prototype.connection);
  await signInAs(page, TEST_LOGINS.head);
  await openTab(page, 'Roster');
  await tapControl(page, /^Award [A-Z]/);
  await context.setOffline(true);
  await captureScreen(page, 'head/offline-award-form', 'Connect to award points', CURRENT_COLORS);
  await tapControl(page, 'Back');
  await openTab(page, 'Feed');
  await captureScreen(page, 'head/offline-feed', /^Offline/, CURRENT_COLORS);
});

test('failed award and saved data on a weak connection', async ({ page }) => {
  await signInAs(page, TEST_LOGINS.head);
  await openTab(page, 'Roster');
  await tapControl(page, /^Award [A-Z]/);
  await page.route(/firestore|\/documents/, (route) => route.abort());
  await tapControl(page, 'Award 5 points');
  await captureScreen(page, 'head/failed-award', 'Retry', CURRENT_COLORS);
  await tapControl(page, 'Back');
  await captureScreen(page, 'head/discard-award', 'Discard changes?', CURRENT_COLORS);
  await page.reload();
  await captureScreen(page, 'head/weak-connection', /^Weak connection/, CURRENT_COLORS);
});

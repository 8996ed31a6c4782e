import { test } from '@playwright/test';
import { isCoachRole, isStaffRole } from '@varsity99/core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { captureScreen, captureSteps } from '../support/captureScreen';
import { fillField, openTab, signInAs } from '../support/gestures';

for (const [role, login] of Object.entries(TEST_LOGINS)) {
  test(`the screens that role ${role} shares with other roles`, async ({ page }) => {
    await signInAs(page, login);
    await captureScreen(page, `${role}/feed`, /^\+\d+$/);
    await openTab(page, 'Leaderboards');
    await captureScreen(page, `${role}/leaderboard-daily`, 'Points earned');
    if (isCoachRole(role)) {
      await openTab(page, 'Insights');
      await captureScreen(page, `${role}/insights`, 'Due for recognition');
    }
    await openTab(page, 'Roster');
    await fillField(page, 'Search players', 'van');
    await captureScreen(page, `${role}/roster-search`, 'OVR');

    const steps = [
      [[/^Christopher Vandenberg-Alvarez, OVR/], `${role}/player-profile`, 'OVR trend'],
    ];
    if (isStaffRole(role)) steps.push([['Award'], `${role}/award-form`, 'Presets']);
    if (isCoachRole(role)) {
      steps.push([['Back', 'Edit'], `${role}/edit-player`, 'Edit Player']);
      steps.push([['Back', 'Export'], `${role}/player-reports`, 'Create PDF']);
    }
    await captureSteps(page, steps);

    await page.reload();
    await captureSteps(page, [
      [['Settings', /^Seasons/], `${role}/season-list`, 'Seasons'],
      [['Back', 'Switch team'], `${role}/switch-team`, 'Open now'],
      [['Back', 'Delete account'], `${role}/delete-account`, 'Delete Account'],
    ]);
  });
}

import { test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { backend } from '../support/demoBackend';
import { fillField, openApp, openTab, signInAs, tapControl } from '../support/gestures';

const NO_TEAM = { teamId: null };

test('Welcome', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'guest/sign-in', 'Welcome back', NO_TEAM);
  await tapControl(page, 'Forgot password?');
  await captureScreen(page, 'guest/reset-password', 'Reset your password', NO_TEAM);
  await tapControl(page, 'Back to sign in');
  await tapControl(page, 'New here? Create an account');
  await tapControl(page, 'Create account');
  await captureScreen(page, 'guest/sign-up-errors', 'Enter a valid email address', NO_TEAM);
});

test('Create Team', async ({ page }) => {
  await signInAs(page, await backend.createAccount());
  await captureScreen(page, 'guest/role-choice', 'Find your team', NO_TEAM);
  await tapControl(page, /Create a team/);
  await captureScreen(page, 'guest/create-team', 'Team name', NO_TEAM);
  await page.getByText(/change the tier/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guest/create-team-tiers', 'OVR Full', NO_TEAM);

  await fillField(page, 'Team name', 'Eagles Football');
  await tapControl(page, 'Football', 'radio');
  await fillField(page, 'Your name', 'Coach Rivera');
  await tapControl(page, 'Create team');
  await captureScreen(page, 'head/new-team-codes', 'Share staff code', NO_TEAM);
  await tapControl(page, 'Continue');
  await tapControl(page, /^Skip/);
  await captureScreen(page, 'head/empty-feed', 'No recognition yet', NO_TEAM);
  await openTab(page, 'Roster');
  await captureScreen(page, 'head/empty-roster', 'Share player code', NO_TEAM);
});

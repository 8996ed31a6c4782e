import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { fillField, openTab, signUpAs, tapControl } from './support/gestures';

async function createTeam(page) {
  await signUpAs(page, `${randomUUID()}@example.com`);
  await tapControl(page, /Create a team/);
  await fillField(page, 'Team name', 'Eagles Football');
  await tapControl(page, 'Football', 'radio');
  await fillField(page, 'Your name', 'Coach Rivera');
  await tapControl(page, 'Create team');
  const playerCode = await page.getByLabel(/^Player code:/).textContent();
  await tapControl(page, 'Back');
  return playerCode;
}

async function joinTeam(page, playerCode) {
  await signUpAs(page, `${randomUUID()}@example.com`);
  await tapControl(page, /Join with a code/);
  await fillField(page, 'Team code', playerCode);
  await fillField(page, 'Your name', 'Jordan Lee');
  await tapControl(page, 'Join team');
  await page.getByTestId('tab-Me').waitFor({ state: 'attached' });
  await page.reload();
}

test('a coach’s award arrives live on the player’s OVR card', async ({
  page: coachPage,
  browser,
}) => {
  const playerPage = await browser.newPage();
  await joinTeam(playerPage, await createTeam(coachPage));
  await openTab(playerPage, 'Me');
  await expect(playerPage.getByLabel('OVR 0', { exact: true })).toBeVisible();

  await openTab(coachPage, 'Roster');
  await tapControl(coachPage, 'Award Jordan Lee');
  for (let points = 5; points < 10; points += 1) await tapControl(coachPage, 'Increase Points');
  await tapControl(coachPage, 'Award 10 points');

  await expect(playerPage.getByLabel('Performance 9', { exact: true })).toBeVisible();
  await expect(playerPage.getByLabel('OVR 2', { exact: true })).toBeVisible();
});

import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { handleImportPlayers } from '../../../functions/src/members/importPlayers';
import { addClaimRequest, addMember, createTestTeam } from '../../support/teamFixtures';
import { captureScreen } from '../support/captureScreen';
import { backend } from '../support/demoBackend';
import { fillField, findControl, openTab, signInAs, tapControl } from '../support/gestures';

const NO_TEAM = { teamId: null };
const PASTED_ROSTER = `Name,Jersey,Class
Marcus Bell,7,Senior
Zoë Müller,00,Junior
Maximiliano Featherstonehaugh,54,Sophomore
,18,Junior
Idris Vantongeren,TBD,Freshman
Kofi Lindgren,21,Senior`;

async function createTeamWithRequests() {
  const team = await createTestTeam(backend);
  const players = [
    { displayName: 'Samuel Okafor', jerseyNumber: '12', gradYear: 2028 },
    { displayName: 'Maximiliano Featherstonehaugh', jerseyNumber: '54', gradYear: 2029 },
    { displayName: 'Robert Tran', jerseyNumber: '3' },
  ];
  await backend.bindCallable('importPlayers', handleImportPlayers)(team.head, {
    teamId: team.teamId,
    players: players.map((player) => ({ ...player, membershipId: randomUUID() })),
  });
  await addClaimRequest(backend, team, { displayName: 'Sam Okafor', jerseyNumber: '12' });
  await addClaimRequest(backend, team, { displayName: 'Bobby T' });
  await addClaimRequest(backend, team, players[1]);
  return team;
}

for (const role of ['head', 'assistant']) {
  test(`${role}: Add Players`, async ({ page }) => {
    await signInAs(page, TEST_LOGINS[role]);
    await openTab(page, 'Roster');
    await tapControl(page, 'Add players');
    await captureScreen(page, `${role}/import-paste`, 'One player per line');
    await tapControl(page, 'File', 'radio');
    await captureScreen(page, `${role}/import-file`, 'Choose file');
    await tapControl(page, 'By hand', 'radio');
    await captureScreen(page, `${role}/import-manual`, 'Jersey (optional)');
    await tapControl(page, 'Paste', 'radio');
    await fillField(page, 'Names or spreadsheet cells', PASTED_ROSTER);
    await tapControl(page, 'Preview');
    await captureScreen(page, `${role}/import-preview`, 'Already on the roster');
  });

  test(`${role}: Join Requests`, async ({ page }) => {
    const team = await createTeamWithRequests();
    await signInAs(page, role === 'head' ? team.head : await addMember(backend, team, role));
    await openTab(page, 'Roster');
    await captureScreen(page, `${role}/claim-banner`, 'waiting to join', team);
    await tapControl(page, /waiting to join/);
    await captureScreen(page, `${role}/claim-requests`, 'Suggested match', team);
    await tapControl(page, 'Pick player: Bobby T');
    await tapControl(page, /Robert Tran/, 'radio');
    await captureScreen(page, `${role}/claim-pick-player`, 'Who is Bobby T?', team);
    await tapControl(page, 'Cancel');
    await tapControl(page, 'Confirm all 2 matches');
    await captureScreen(page, `${role}/claim-confirm-all`, 'Confirm 2 matches?', team);
  });
}

test('player: Join Team and the waiting screen', async ({ page }) => {
  const team = await createTestTeam(backend);
  const account = await backend.createAccount();
  await signInAs(page, account);
  await tapControl(page, /Join with a code/);
  await fillField(page, 'Team code', team.playerCode);
  await fillField(page, 'Your name', 'Sam Okafor');
  await fillField(page, 'Jersey (optional)', '12');
  await tapControl(page, 'My coach already added me', 'checkbox');
  await captureScreen(page, 'player/join-team', 'Team code', NO_TEAM);
  await tapControl(page, 'Join team');
  await captureScreen(page, 'player/claim-waiting', 'Withdraw request', NO_TEAM);
  await tapControl(page, 'Back');
  await captureScreen(page, 'player/claim-role-choice', 'Find your team', NO_TEAM);
  await tapControl(page, /Waiting for your coach/);
  await backend.db
    .doc(`teams/${team.teamId}/claimRequests/${account.userId}`)
    .update({ status: 'declined' });
  await captureScreen(page, 'player/claim-declined', 'Dismiss request', NO_TEAM);
});

test('head: Scoring', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await signInAs(page, TEST_LOGINS.head);
  await tapControl(page, 'Settings');
  await tapControl(page, /Team Settings/);
  await tapControl(page, /^Scoring/);
  await tapControl(page, 'Date range', 'radio');
  await tapControl(page, /^Monday, \w+ 1\d,/, 'checkbox');
  await tapControl(page, /^Thursday, \w+ 1\d,/, 'checkbox');
  const { width, height } = await findControl(page, /^Monday/, 'checkbox').boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await captureScreen(page, 'head/scoring-calendar', 'Tap the first day');
  await findControl(page, /Scale 200/, 'radio').scrollIntoViewIfNeeded();
  await tapControl(page, /Scale 25/, 'radio');
  await captureScreen(page, 'head/scoring-scale', 'pts a week');
  await tapControl(page, /Scale 10\b/, 'radio');
  await tapControl(page, 'Review and save');
  await captureScreen(page, 'head/scoring-preview', 'can’t be taken back');
});

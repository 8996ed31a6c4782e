import { expect, test } from '@playwright/test';
import { BADGE_CODES, CATEGORIES, getSeasonPath, LIMITS, listReportPlayers } from '@varsity99/core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import {
  createMemberEntry,
  createReportAward,
  createReportScope,
  deriveSeasonRecords,
} from '../../support/reportFixtures';
import { readSeason } from '../../support/seasonFixtures';
import { readTeam } from '../../support/teamFixtures';
import { captureScreen } from '../support/captureScreen';
import { backend, getDemoTeam } from '../support/demoBackend';
import { findControl, openTab, signInAs, tapControl } from '../support/gestures';
import { drawLogo, renderHandout } from '../support/renderHandout';

const LIGHT_TEAM_COLORS = { primaryColor: '#FFC72C', secondaryColor: '#7A0019' };
const LONG_NAME = 'Christopher Vandenberg-Alvarez';
const LONG_NOTE =
  'Stayed after practice every day this week to walk the freshmen through the playbook. '.repeat(3);

async function scrollToControl(page, name) {
  await page.setViewportSize({ width: 360, height: 740 });
  await findControl(page, name).evaluate((control) => control.scrollIntoView({ block: 'center' }));
}

test('Insights and Reports', async ({ page }) => {
  await signInAs(page, TEST_LOGINS.head);
  await openTab(page, 'Insights');
  await captureScreen(page, 'head/insights', /recognized this week/);
  await tapControl(page, 'Award Jonah Reyes');
  await captureScreen(page, 'head/award-suggestions', /^Longest without an individual award$/);
  await tapControl(page, 'Back');
  await scrollToControl(page, 'Reports');
  await captureScreen(page, 'head/insights-balance', 'Category balance');

  await tapControl(page, 'Reports');
  await captureScreen(page, 'head/reports', 'Create PDF');
  await tapControl(page, 'Report on: Whole team');
  await captureScreen(page, 'head/reports-subject', 'Amari Jefferson');
  await tapControl(page, 'Cancel');
  // An unanswered count request keeps the progress dialog open.
  await page.route(/runAggregationQuery/, () => undefined);
  await tapControl(page, 'Create PDF');
  await captureScreen(page, 'head/reports-progress', 'Getting started…');
  await tapControl(page, 'Cancel');
  await expect(findControl(page, 'Create PDF')).toBeEnabled();
});

test('Insights on the next school day, when streaks are due', async ({ page }) => {
  const seasonStats = await backend.listRecords(getSeasonPath(getDemoTeam(), 'playerSeasonStats'));
  await page.clock.setSystemTime(Math.max(...seasonStats.map((stats) => stats.streakDueAt ?? 0)));
  await signInAs(page, TEST_LOGINS.assistant);
  await openTab(page, 'Insights');
  await scrollToControl(page, /^Award all/);
  await captureScreen(page, 'assistant/insights-streaks', /need an award today/);
});

test('Next step and the share image', async ({ page }) => {
  await signInAs(page, TEST_LOGINS.player);
  await openTab(page, 'Me');
  await page.getByTestId('share-image').screenshot({ path: 'screenshots/report/share-image.png' });
  await scrollToControl(page, 'Share my card');
  await captureScreen(page, 'player/next-step', /gets you to/);
});

test('the demo team’s PDF, in a dark and a light team color', async ({ page }) => {
  const demoTeam = getDemoTeam();
  const team = await readTeam(backend, demoTeam);
  const season = await readSeason(backend, demoTeam);
  const records = {
    awards: await backend.listRecords(getSeasonPath(demoTeam, 'awards')),
    seasonStats: await backend.listRecords(getSeasonPath(demoTeam, 'playerSeasonStats')),
    snapshots: await backend.listRecords(getSeasonPath(demoTeam, 'ovrSnapshots')),
  };
  const logoUrl = await drawLogo(page);

  for (const [name, colors] of Object.entries({ dark: {}, light: LIGHT_TEAM_COLORS })) {
    const scope = { team: { ...team, ...colors }, season, membershipId: null, now: Date.now() };
    expect(await renderHandout(page, name, { scope, records, logoUrl })).toEqual({
      pageCount: listReportPlayers(scope).length + 1,
      clippedTexts: [],
    });
  }
});

for (const playerCount of [48, 100, LIMITS.maxPlayerCount]) {
  test(`a PDF of ${playerCount} players with the longest texts clips nothing`, async ({ page }) => {
    const ids = Array.from({ length: playerCount }, (_, index) => `player-${index}`);
    const members = Object.fromEntries(
      ids.map((id) => [id, createMemberEntry(LONG_NAME, { jerseyNumber: '00', gradYear: 2028 })]),
    );
    const scope = createReportScope(
      { ...members, coach: createMemberEntry(LONG_NAME, { role: 'head' }) },
      { name: 'Westmoreland Memorial Academy Wolverines' },
    );
    const awards = ids.flatMap((id) =>
      CATEGORIES.map((category, index) =>
        createReportAward(id, {
          category,
          note: `Week ${index + 1}: ${LONG_NOTE}`.slice(0, LIMITS.maxNoteLength),
        }),
      ),
    );
    const records = deriveSeasonRecords(scope, awards);
    records.seasonStats[0].badgeCodes = BADGE_CODES;

    expect(
      await renderHandout(page, `limits-${playerCount}`, { scope, records, logoUrl: null }),
    ).toEqual({
      pageCount: playerCount + 1,
      clippedTexts: [],
    });
  });
}

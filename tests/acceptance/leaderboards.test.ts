import { screen, waitFor, within } from '@testing-library/react-native';
import { getTeamDate, getWeekStartDate, shiftDate } from '@varsity99/core';

import { storeSeasonLeaderboards } from '../../functions/src/leaderboards/storeSeasonLeaderboards';
import { writeAwards } from '../support/awardFixtures';
import { createScoredAward, parseInstant } from '../support/scoringFixtures';
import { addLedgerAwards } from '../support/statsFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  getMiddayTimeZone,
  markRemoved,
} from '../support/teamFixtures';
import { openTab, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { setUpNetwork } from './support/network';
import { backend, quitApp } from './support/phone';
import { setPhoneClock } from './support/phoneClock';
import { createGroup, writeSettingsList } from '../support/settingsFixtures';

let team;
let viewer;

/** The ledger holds the award before its document exists, so the trigger changes nothing. */
async function addPoints(player, time, points, overrides = {}) {
  const award = createScoredAward(time, points, overrides);
  const [id] = await addLedgerAwards(backend, team, player, [award], award.createdAt);
  await writeAwards(backend, team, [player], { ...award, id, batchId: id });
}

function listRowLabels(container = screen) {
  return container
    .queryAllByLabelText(/^Rank /)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

function expectRows(expectedLabels) {
  return waitFor(() => expect(listRowLabels().sort()).toEqual(expectedLabels));
}

describe('with 12 players who have points today', () => {
  let leader;

  beforeEach(async () => {
    team = await createTestTeam(backend, { timeZone: getMiddayTimeZone() });
    viewer = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
    const teammates = await addUnclaimedPlayers(backend, team, 11);
    [leader] = teammates;
    const time = new Date().toISOString();
    await Promise.all(teammates.map((teammate) => addPoints(teammate, time, 5)));
    await addPoints(viewer, time, 1);
    await launchIntoTab(viewer, 'Leaderboards');
  });

  test('acceptance 8: Daily shows ranks 1 to 10, and pins the viewer as 12', async () => {
    const pinnedRow = within(await screen.findByTestId('pinned-row'));

    expect(listRowLabels(pinnedRow)).toEqual(['Rank 12, Jordan Lee, 1 point, You']);
    const ranks = listRowLabels().map((label) => Number(label.match(/\d+/)));
    expect(ranks.sort((left, right) => left - right)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12]);
  });

  test('case 11: the pinned rank becomes 11 when the leader is removed', async () => {
    const pinnedRow = within(await screen.findByTestId('pinned-row'));
    await markRemoved(backend, team, leader);

    expect(await pinnedRow.findByLabelText(/^Rank 11, Jordan Lee/)).toBeVisible();
    expect(screen.queryByLabelText(/^Rank .*Player 001/)).toBeNull();
  });
});

describe('on a Tuesday, after awards on Friday and Monday', () => {
  const monday = shiftDate(getWeekStartDate(getTeamDate(Date.now(), 'UTC')), 14);
  const [friday, tuesday, wednesday] = [-3, 1, 2].map((dayCount) => shiftDate(monday, dayCount));
  let teammate;

  beforeEach(async () => {
    team = await createTestTeam(backend);
    [teammate] = await addUnclaimedPlayers(backend, team, 1);
    viewer = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
    await addPoints(teammate, friday, 10);
    await addPoints(teammate, monday, 2);
    await addPoints(viewer, monday, 9, { category: 'citizen' });
    await storeSeasonLeaderboards(backend.db, team, parseInstant(tuesday));
    await writeSettingsList(backend, team, 'groups', [
      createGroup('Line', [teammate]),
      createGroup('Varsity', [teammate, viewer]),
    ]);
    setPhoneClock(tuesday);
  });

  test.each([
    [['Yesterday'], ['Rank 1, Jordan Lee, 9 points, You', 'Rank 2, Player 001, 2 points']],
    [['Weekly', 'Last week'], ['Rank 1, Player 001, 10 points']],
    [
      ['Weekly', 'Most Improved'],
      ['Rank 1, Jordan Lee, OVR up 2, You', 'Rank 2, Player 001, OVR up 1'],
    ],
    [
      ['Weekly', 'Groups'],
      ['Rank 1, Varsity, 5.5 points per player, Your group', 'Rank 2, Line, 2 points per player'],
    ],
    [['Category', 'Citizen'], ['Rank 1, Jordan Lee, rating 8, You']],
    [['Season'], ['Rank 1, Player 001, OVR 3', 'Rank 2, Jordan Lee, OVR 2, You']],
  ])('%j ranks by its own value', async (optionLabels, expectedLabels) => {
    await launchIntoTab(viewer, 'Leaderboards');
    for (const label of optionLabels) await tapControl(label, 'radio');
    await expectRows(expectedLabels);
  });

  test('a viewer without points in the category is pinned as not ranked', async () => {
    await launchIntoTab(viewer, 'Leaderboards');
    await tapControl('Category', 'radio');
    expect(await screen.findByTestId('pinned-row')).toHaveTextContent(/Not ranked/);
  });

  test('an expired board is not shown as Yesterday', async () => {
    setPhoneClock(wednesday);
    await launchIntoTab(viewer, 'Leaderboards');
    await tapControl('Yesterday', 'radio');
    expect(await screen.findByText('No points this period')).toBeVisible();
  });

  test('a row opens the player’s profile', async () => {
    await launchIntoTab(viewer, 'Leaderboards');
    await tapControl('Season', 'radio');
    await tapControl(/^Rank 1, Player 001/);
    expect(await screen.findByLabelText('Performance 11')).toBeVisible();
  });

  describe('after an offline restart', () => {
    const network = setUpNetwork();

    test('live and stored boards show from the cache', async () => {
      await launchIntoTab(viewer, 'Leaderboards');
      await screen.findByText('No points this period');
      await tapControl('Yesterday', 'radio');
      await screen.findByLabelText(/^Rank 1/);
      await quitApp();
      network.setAirplaneMode(true);
      await network.launchApp();

      await openTab('Leaderboards');
      await tapControl('Yesterday', 'radio');
      expect(await screen.findByLabelText('Rank 2, Player 001, 2 points')).toBeVisible();
      await tapControl('Season', 'radio');
      expect(await screen.findByLabelText('Rank 1, Player 001, OVR 3')).toBeVisible();
    });
  });
});

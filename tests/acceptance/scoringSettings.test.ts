import { screen } from '@testing-library/react-native';
import { CATEGORIES, isWeekday, listDates } from '@varsity99/core';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { readStats } from '../support/awardFixtures';
import { createScoredAward } from '../support/scoringFixtures';
import { closeSeason } from '../support/seasonFixtures';
import {
  addUnclaimedPlayers,
  createTestTeam,
  markRemoved,
  readTeam,
} from '../support/teamFixtures';
import { tapControl, tapControls } from './support/gestures';
import { setUpNetwork } from './support/network';
import { backend } from './support/phone';
import { addLedgerAwards } from '../support/statsFixtures';

const FIXTURE_MONTH = format(addMonths(new Date(), -1), 'yyyy-MM');
const WEEKDAYS = listDates({
  startDate: `${FIXTURE_MONTH}-01`,
  endDate: `${FIXTURE_MONTH}-28`,
}).filter(isWeekday);

const network = setUpNetwork();
let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

function createBalancedAwards(pointsPerCategory) {
  return CATEGORIES.flatMap((category) =>
    Array(pointsPerCategory / 10).fill(createScoredAward(WEEKDAYS[0], 10, { category })),
  );
}

async function openScoring() {
  await network.launchApp({ account: team.head });
  await tapControls('Settings', /Team Settings/, /Scoring/);
  // The calendar opens on the current month, which can change while this file runs.
  const monthCount = differenceInCalendarMonths(new Date(), parseISO(WEEKDAYS[0]));
  await tapControls(...Array(monthCount).fill('Previous month'));
}

function tapDate(date) {
  return tapControl(format(parseISO(date), 'EEEE, MMMM d, yyyy'), 'checkbox');
}

async function submitSettings() {
  await tapControl('Review and save');
  await tapControl('Save');
}

test('the preview lists exactly the badges that saving grants', async () => {
  const players = await addUnclaimedPlayers(backend, team, 3);
  const streakDates = [...WEEKDAYS.slice(0, 9), WEEKDAYS[10]];
  await addLedgerAwards(
    backend,
    team,
    players[0],
    streakDates.map((date) => createScoredAward(date)),
  );
  await addLedgerAwards(backend, team, players[1], createBalancedAwards(90));
  await addLedgerAwards(backend, team, players[2], createBalancedAwards(100));
  await markRemoved(backend, team, players[2]);
  await openScoring();
  await tapDate(WEEKDAYS[9]);
  await tapControl(/Scale 10\b/, 'radio');
  await tapControl('Review and save');

  await screen.findByText(/^2 players will earn badges/);
  const previewTexts = screen.getAllByText(/^(Player 00|Count on Me|Alpha|Gold Card)/);
  expect(previewTexts.map((text) => text.props.children)).toEqual([
    'Player 001',
    'Count on Me',
    'Player 003',
    'Gold Card · Former player',
  ]);

  await tapControl('Save');
  await screen.findByText('Scoring saved');
  const stats = await Promise.all(players.map((player) => readStats(backend, team, player)));
  expect(stats.map(({ badgeCodes }) => badgeCodes)).toEqual([['count_on_me'], [], ['gold_card']]);
});

test('a range marks its weekdays, and a tap unmarks one', async () => {
  await openScoring();
  await tapControl('Date range', 'radio');
  await tapDate(WEEKDAYS[6]);
  await tapDate(WEEKDAYS[0]);
  await tapControl('Single days', 'radio');
  await tapDate(WEEKDAYS[1]);
  await submitSettings();

  await screen.findByText('Scoring saved');
  expect((await readTeam(backend, team)).noSchoolDates).toEqual([
    WEEKDAYS[0],
    ...WEEKDAYS.slice(2, 7),
  ]);
});

test('the default scale takes about 3,600 points, or 99 a week for 36 weeks', async () => {
  await openScoring();
  await tapControl('36 weeks', 'radio');

  expect(screen.getByRole('radio', { name: /Scale 100/, checked: true })).toHaveTextContent(
    /^99\s*pts a week.*About 3,600 points in all/,
  );
});

describe('after a lost reply', () => {
  beforeEach(async () => {
    await openScoring();
    await tapControl(/Scale 50/, 'radio');
    network.proxies.functions.dropNextReply(/updateScoringSettings/);
    await submitSettings();
    await screen.findByText(/Couldn’t reach the server/);
  });

  test('Retry recomputes although the settings are already stored', async () => {
    const [player] = await addUnclaimedPlayers(backend, team, 1);
    await addLedgerAwards(backend, team, player, createBalancedAwards(10));
    const { updatedAt } = await readStats(backend, team, player);
    await tapControl('Retry');

    await screen.findByText('Scoring saved');
    expect((await readStats(backend, team, player)).updatedAt).toBeGreaterThan(updatedAt);
  });

  test('Retry after another edit shows the preview first', async () => {
    await tapControl(/Scale 25/, 'radio');
    await tapControl('Retry');

    await screen.findByText('No one earns a new badge from this change.');
    expect((await readTeam(backend, team)).ratingScale).toBe(50);
  });
});

test('between seasons, settings save without a preview', async () => {
  await closeSeason(backend, team, Date.now());
  await openScoring();
  await tapControl(/Scale 25/, 'radio');
  await tapControl('Save');

  await screen.findByText('Scoring saved');
  expect((await readTeam(backend, team)).ratingScale).toBe(25);
});

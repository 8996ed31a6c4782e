import {
  computeCategoryBalance,
  findUnderusedCategory,
  listExpiringStreaks,
  sortByMostOverlooked,
  summarizeSeason,
  summarizeWeek,
} from './teamInsights';
import {
  computeStatsAt,
  createScoredAward,
  parseInstant,
} from '../../../tests/support/scoringFixtures';

const FRIDAY = '2026-10-09';

function createPlayer(displayName, ...awards) {
  return { membershipId: displayName, displayName, stats: computeStatsAt(FRIDAY, awards) };
}

function listNames(players) {
  return players.map((player) => player.displayName);
}

const PLAYERS = [
  createPlayer('Ana', createScoredAward('2026-10-08', 10)),
  createPlayer('Ben', createScoredAward('2026-10-01', 5, { category: 'classroom', batchSize: 5 })),
  createPlayer('Cam', createScoredAward(FRIDAY, 1, { category: 'citizen', batchSize: 6 })),
  createPlayer('Dee'),
];

test('the week summary counts team awards, and resets on Monday', () => {
  expect(summarizeWeek(PLAYERS, parseInstant(FRIDAY))).toEqual({
    recognizedCount: 2,
    improvedCount: 1,
    points: 11,
  });
  expect(summarizeWeek(PLAYERS, parseInstant('2026-10-12')).recognizedCount).toBe(0);
});

test('the season summary covers every week', () => {
  expect(summarizeSeason(PLAYERS)).toEqual({
    recognizedCount: 3,
    awardCount: 3,
    points: 16,
    averageOvr: 1,
  });
});

test('an award to more than five players does not count as individual recognition', () => {
  expect(listNames(sortByMostOverlooked(PLAYERS))).toEqual(['Dee', 'Cam', 'Ben', 'Ana']);
});

test.each([
  ['the last minute of Friday', '2026-10-10T04:59Z', ['Ana']],
  ['the start of Saturday', '2026-10-10T05:00Z', []],
  ['the start of Monday', '2026-10-12T05:00Z', ['Cam']],
  ['Tuesday', '2026-10-13', []],
])('lists the streaks that expire tonight at %s', (_description, time, expectedNames) => {
  expect(listNames(listExpiringStreaks(PLAYERS, parseInstant(time)))).toEqual(expectedNames);
});

test('the balance gives each category’s share, and finds an underused one', () => {
  const balance = computeCategoryBalance(PLAYERS);
  expect(balance.map(({ share }) => share)).toEqual([10 / 16, 5 / 16, 0, 1 / 16]);
  expect(findUnderusedCategory(balance)).toBe('program');
  expect(findUnderusedCategory(balance.map((row) => ({ ...row, share: 0.25 })))).toBeNull();
});

test('a team without points has shares of zero', () => {
  expect(computeCategoryBalance([]).map(({ share }) => share)).toEqual([0, 0, 0, 0]);
});

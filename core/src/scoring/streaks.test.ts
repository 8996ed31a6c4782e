import { getBadgeProgress, listQualifiedBadges } from './badges';
import { getCurrentStreak } from './streaks';
import {
  computeStatsAt,
  createScoredAward,
  parseInstant,
} from '../../../tests/support/scoringFixtures';

/** November 2, 2026 is a Monday. */
function createNovemberAwards(daysOfMonth) {
  return daysOfMonth.map((day) => createScoredAward(`2026-11-${String(day).padStart(2, '0')}`));
}

const NINE_SCHOOL_DAYS = [13, 16, 17, 18, 19, 20, 23, 24, 25];

test('case 1: a Friday evening award counts for Friday in the team time zone', () => {
  const awards = [createScoredAward('2026-10-08T17:00Z'), createScoredAward('2026-10-10T02:30Z')];
  const stats = computeStatsAt('2026-10-10T02:30Z', awards);

  expect(stats.lastAwardDate).toBe('2026-10-09');
  expect(getCurrentStreak(stats, parseInstant('2026-10-10'))).toBe(2);
});

test('case 3: a Saturday award neither adds to a streak nor breaks it', () => {
  expect(computeStatsAt('2026-11-09', createNovemberAwards([6, 7, 9])).currentStreak).toBe(2);
});

test('weekend awards alone start no streak', () => {
  expect(computeStatsAt('2026-11-08', createNovemberAwards([7, 8])).bestStreak).toBe(0);
});

test.each([
  ['Thursday morning', '2026-11-05T08:00-06:00', 3],
  ['the last instant of Thursday', '2026-11-05T23:59:59.999-06:00', 3],
  ['the first instant of Friday', '2026-11-06T00:00-06:00', 0],
])('case 4: a streak that reached 3 on Wednesday, read at %s', (_, time, currentStreak) => {
  const awards = createNovemberAwards([2, 3, 4]);
  const storedStats = computeStatsAt('2026-11-04', awards);

  expect(getCurrentStreak(storedStats, parseInstant(time))).toBe(currentStreak);
  expect(getBadgeProgress('alpha', storedStats, parseInstant(time))).toBe(currentStreak);
  expect(computeStatsAt(time, awards)).toMatchObject({ currentStreak, bestStreak: 3 });
});

test.each([
  [[], { currentStreak: 1, bestStreak: 9 }],
  [['2026-11-26', '2026-11-27'], { currentStreak: 10, bestStreak: 10 }],
])('case 5: a streak across Thanksgiving with noSchoolDates %j', (noSchoolDates, expected) => {
  const awards = createNovemberAwards([...NINE_SCHOOL_DAYS, 30]);

  expect(computeStatsAt('2026-11-30', awards, { noSchoolDates })).toMatchObject(expected);
});

test.each([
  ['given', [26], 10, ['count_on_me']],
  ['revoked', [], 9, []],
  ['given twice', [26, 26], 10, ['count_on_me']],
])('case 6: the award of the tenth day is %s', (_, extraDays, expectedStreak, expectedBadges) => {
  const stats = computeStatsAt(
    '2026-11-26',
    createNovemberAwards([...NINE_SCHOOL_DAYS, ...extraDays]),
  );

  expect(stats.currentStreak).toBe(expectedStreak);
  expect(listQualifiedBadges(stats)).toEqual(expectedBadges);
});

test('case 7: revoking the only award of Wednesday splits the streak', () => {
  const stats = computeStatsAt('2026-11-06', createNovemberAwards([2, 3, 5, 6]));

  expect(stats).toMatchObject({ currentStreak: 2, bestStreak: 2 });
});

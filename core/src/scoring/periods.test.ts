import { getDayPoints, getWeekOvrGain } from './periods';
import {
  computeStatsAt,
  createScoredAward,
  parseInstant,
} from '../../../tests/support/scoringFixtures';

test('case 2: the week starts at local midnight after daylight time ends', () => {
  const settings = { timeZone: 'America/New_York' };
  const sundayAward = createScoredAward('2026-11-02T04:30Z', 4);
  const mondayAward = createScoredAward('2026-11-02T05:00Z', 3);

  expect(computeStatsAt('2026-11-02T04:30Z', [sundayAward], settings)).toMatchObject({
    lastAwardDate: '2026-11-01',
    weekPoints: 4,
    weekExpiresAt: mondayAward.createdAt,
  });
  expect(computeStatsAt('2026-11-02T05:00Z', [sundayAward, mondayAward], settings)).toMatchObject({
    dayPoints: 3,
    weekPoints: 3,
  });
});

test('day points expire at the end of the team date', () => {
  const stats = computeStatsAt('2026-11-03', [createScoredAward('2026-11-03', 5)]);
  const midnight = parseInstant('2026-11-04T00:00-06:00');

  expect([getDayPoints(stats, midnight - 1), getDayPoints(stats, midnight)]).toEqual([5, 0]);
});

test('an award dated after midnight by a faster clock counts for the new day', () => {
  const awards = [createScoredAward('2026-11-03', 5), createScoredAward('2026-11-04T06:00Z', 2)];
  const stats = computeStatsAt('2026-11-04T05:59:59Z', awards);

  expect(getDayPoints(stats, parseInstant('2026-11-04'))).toBe(2);
});

test('the OVR gain counts from Monday and expires with the week', () => {
  const awards = [createScoredAward('2026-11-01', 10), createScoredAward('2026-11-02', 10)];
  const stats = computeStatsAt('2026-11-02', awards);

  expect(getWeekOvrGain(stats, parseInstant('2026-11-08'))).toBe(2);
  expect(getWeekOvrGain(stats, parseInstant('2026-11-09'))).toBe(0);
});

import { listAwardDates } from './awardDates';
import { computeStatsAt, createScoredAward } from '../../../tests/support/scoringFixtures';

test('stats list each team date that has an award once, weekends included', () => {
  const times = ['2026-10-30', '2026-10-31T02:30Z', '2026-11-01', '2026-11-04'];
  const awards = times.map((time) => createScoredAward(time));
  const stats = computeStatsAt('2026-11-06', awards);

  expect(stats.awardDateBitmap).toBe('101001');
  expect(listAwardDates(stats)).toEqual(['2026-10-30', '2026-11-01', '2026-11-04']);
});

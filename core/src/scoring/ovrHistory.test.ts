import { computeOvrByDate } from './ovrHistory';
import { createScoredAward, SCORING_SETTINGS } from '../../../tests/support/scoringFixtures';

test('case 7: a revoked award leaves the trend on its date and on later dates', () => {
  const [tuesday, wednesday, thursday] = ['2026-11-03', '2026-11-04', '2026-11-05'].map((date) =>
    createScoredAward(date, 10),
  );

  expect(computeOvrByDate([tuesday, wednesday, thursday], SCORING_SETTINGS)['2026-11-05']).toBe(6);
  expect(computeOvrByDate([tuesday, thursday], SCORING_SETTINGS)).toEqual({
    '2026-11-03': 2,
    '2026-11-05': 4,
  });
});

test('keeps the closing OVR of a team date, and omits a date without a change', () => {
  const awards = [
    createScoredAward('2026-11-03', 10),
    createScoredAward('2026-11-03T23:00-06:00', 10),
    createScoredAward('2026-11-04', 1),
  ];

  expect(computeOvrByDate(awards, SCORING_SETTINGS)).toEqual({ '2026-11-03': 4 });
});

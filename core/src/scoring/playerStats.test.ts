import fc from 'fast-check';

import {
  computeStatsAt,
  createScoredAward,
  parseInstant,
  SCORING_SETTINGS,
} from '../../../tests/support/scoringFixtures';
import { LIMITS } from '../limits';
import { computeOvrByDate } from './ovrHistory';
import { computeCategoryRating, computeOvr } from './ratings';
import { CATEGORIES } from '../records/award';

const TODAY = '2026-11-06';
const HOUR_MS = 3_600_000;
const PROPERTY_OPTIONS = { seed: 99, numRuns: 200 };

// Times fall on a six-hour grid across the end of daylight time, so that some coincide.
const awardArbitrary = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  points: fc.integer({ min: 1, max: 10 }),
  createdAt: fc.nat(60).map((stepCount) => parseInstant(TODAY) - stepCount * 6 * HOUR_MS),
  batchSize: fc.constantFrom(1, 5, 6, 150),
});
const awardsArbitrary = fc.array(awardArbitrary, { maxLength: 80, size: 'max' });

function computeDerivedValues(awards) {
  return [computeStatsAt(TODAY, awards), computeOvrByDate(awards, SCORING_SETTINGS)];
}

test.each([
  [0, 0, 0],
  [1, 9, 2],
  [2, 17, 4],
])(
  'case 8: %i unrevoked awards of 10 points give rating %i and OVR %i',
  (awardCount, performance, ovr) => {
    const awards = Array(awardCount).fill(createScoredAward(TODAY, 10));

    expect(computeStatsAt(TODAY, awards)).toMatchObject({ categoryRatings: { performance }, ovr });
  },
);

test('halves round up', () => {
  expect(computeCategoryRating(100, 100)).toBe(50);
  expect(computeOvr({ performance: 2, classroom: 0, program: 0, citizen: 0 }, 100)).toBe(1);
});

test('lastIndividualAwardAt ignores an award to more than five players', () => {
  const awards = [
    createScoredAward('2026-11-02', 1, { batchSize: 5 }),
    createScoredAward(TODAY, 1, { batchSize: 6 }),
  ];

  expect(computeStatsAt(TODAY, awards).lastIndividualAwardAt).toBe(parseInstant('2026-11-02'));
});

test('award order never changes stats', () => {
  const orderingsArbitrary = awardsArbitrary.chain((awards) =>
    fc.tuple(fc.constant(awards), fc.shuffledSubarray(awards, { minLength: awards.length })),
  );
  fc.assert(
    fc.property(orderingsArbitrary, ([awards, shuffledAwards]) => {
      expect(computeDerivedValues(shuffledAwards)).toEqual(computeDerivedValues(awards));
    }),
    PROPERTY_OPTIONS,
  );
});

test('awarding and then revoking restores stats', () => {
  fc.assert(
    fc.property(awardsArbitrary, awardArbitrary, (initialAwards, award) => {
      const awards = [...initialAwards];
      const initialValues = computeDerivedValues(awards);
      awards.push(award);
      expect(computeDerivedValues(awards)).not.toEqual(initialValues);
      awards.pop();
      expect(computeDerivedValues(awards)).toEqual(initialValues);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ratings and OVR are integers from 0 to 99', () => {
  const pointsArbitrary = fc.nat(LIMITS.maxSeasonAwardCount * LIMITS.maxAwardPoints);
  fc.assert(
    fc.property(
      fc.record(Object.fromEntries(CATEGORIES.map((category) => [category, pointsArbitrary]))),
      fc.integer({ min: LIMITS.minRatingScale, max: LIMITS.maxRatingScale }),
      (categoryPoints, ratingScale) =>
        [
          computeOvr(categoryPoints, ratingScale),
          ...Object.values(categoryPoints).map((points) =>
            computeCategoryRating(points, ratingScale),
          ),
        ].every((rating) => Number.isInteger(rating) && rating >= 0 && rating <= 99),
    ),
    PROPERTY_OPTIONS,
  );
});

import fc from 'fast-check';

import { LIMITS } from '../limits';
import { computeNextOvrStep } from './nextOvrStep';
import { CATEGORIES, mapCategories } from '../records/award';
import { computeOvr } from '../scoring/ratings';

const PROPERTY_OPTIONS = { seed: 99, numRuns: 3000 };

const inputArbitrary = fc.record({
  categoryPoints: fc
    .constantFrom(20, 500, 50_000)
    .chain((maxPoints) => fc.record(mapCategories(() => fc.nat(maxPoints)))),
  ratingScale: fc.integer({ min: LIMITS.minRatingScale, max: LIMITS.maxRatingScale }),
});

function computeOvrAfter({ categoryPoints, ratingScale }, category, points) {
  return computeOvr(
    { ...categoryPoints, [category]: categoryPoints[category] + points },
    ratingScale,
  );
}

test('the suggested points raise OVR to the stated value', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const step = computeNextOvrStep(input);
      fc.pre(step !== null);
      expect(computeOvrAfter(input, step.category, step.points)).toBe(step.ovr);
      expect(step.ovr).toBeGreaterThan(computeOvr(input.categoryPoints, input.ratingScale));
    }),
    PROPERTY_OPTIONS,
  );
});

test('no category raises OVR with one point fewer, or with any points when there is no step', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const step = computeNextOvrStep(input);
      const points = step ? step.points - 1 : 1e9;
      for (const category of CATEGORIES) {
        expect(computeOvrAfter(input, category, points)).toBe(computeOvrAfter(input, category, 0));
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a tie goes to the category with fewer points', () => {
  const categoryPoints = { performance: 2, classroom: 1, program: 1, citizen: 0 };
  expect(computeNextOvrStep({ categoryPoints, ratingScale: 100 })).toEqual({
    category: 'citizen',
    points: 2,
    ovr: 2,
  });
});

test.each([
  [98, 10_000],
  [99, 20_000],
])('there is no step when all four ratings are %i', (ovr, points) => {
  const categoryPoints = mapCategories(() => points);
  expect(computeOvr(categoryPoints, 100)).toBe(ovr);
  expect(computeNextOvrStep({ categoryPoints, ratingScale: 100 })).toBeNull();
});

import { computeGoldCardPoints } from './goldCardPoints';
import { computeOvr } from '../scoring/ratings';

test.each([
  [10, 85, 95],
  [100, 843, 943],
])('at scale %i, Gold Card takes two categories of %i and two of %i', (ratingScale, low, high) => {
  const points = { performance: low, classroom: low, program: high, citizen: high };

  expect(computeGoldCardPoints(ratingScale)).toBe(2 * low + 2 * high);
  expect(computeOvr(points, ratingScale)).toBe(90);
  expect(computeOvr({ ...points, performance: low - 1 }, ratingScale)).toBe(89);
  expect(computeOvr({ ...points, citizen: high - 1 }, ratingScale)).toBe(89);
});

import { listQualifiedBadges } from './badges';

test.each([
  [9, 89, []],
  [10, 0, ['count_on_me']],
  [24, 90, ['count_on_me', 'gold_card']],
  [25, 0, ['count_on_me', 'alpha']],
])('bestStreak %i and ovr %i qualify for %j', (bestStreak, ovr, expected) => {
  expect(listQualifiedBadges({ bestStreak, ovr })).toEqual(expected);
});

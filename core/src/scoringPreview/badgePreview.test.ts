import fc from 'fast-check';

import { previewNewBadges } from './badgePreview';
import { computeStatsAt, createScoredAward } from '../../../tests/support/scoringFixtures';
import { CATEGORIES } from '../records/award';
import { BADGE_CODES } from '../records/stats';
import { listQualifiedBadges } from '../scoring/badges';
import { listDates } from '../scoring/calendar';
import { ZERO_STATS } from '../scoring/playerStats';

const TODAY = '2026-11-30';
const DATES = listDates({ startDate: '2026-10-05', endDate: '2026-11-25' });

function computeStoredStats(awards) {
  const stats = computeStatsAt(TODAY, awards);
  return { ...stats, badgeCodes: listQualifiedBadges(stats) };
}

test('the preview equals the badges that a recompute from the awards adds', () => {
  const previewedCodes = new Set();
  const datesArbitrary = fc.subarray(DATES, { maxLength: 8 });
  fc.assert(
    fc.property(
      datesArbitrary.chain((dates) => fc.tuple(fc.constant(dates), fc.subarray(dates))),
      datesArbitrary,
      fc.integer({ min: 10, max: 100 }),
      ([missedDates, excusedDates], otherDates, ratingScale) => {
        // 23:30 in daylight time is on the next UTC date.
        const awards = DATES.filter((date) => !missedDates.includes(date)).flatMap((date) =>
          CATEGORIES.map((category) => createScoredAward(`${date}T23:30-05:00`, 10, { category })),
        );
        const settings = { ratingScale, noSchoolDates: [...excusedDates, ...otherDates] };
        const stats = computeStoredStats(awards);
        const expectedCodes = listQualifiedBadges(computeStatsAt(TODAY, awards, settings)).filter(
          (badgeCode) => !stats.badgeCodes.includes(badgeCode),
        );

        expect(previewNewBadges(stats, settings)).toEqual(expectedCodes);
        for (const badgeCode of expectedCodes) previewedCodes.add(badgeCode);
      },
    ),
    { seed: 99, numRuns: 200 },
  );
  expect(previewedCodes).toEqual(new Set(BADGE_CODES));
});

test('a player without awards earns nothing', () => {
  expect(previewNewBadges(ZERO_STATS, { ratingScale: 10, noSchoolDates: DATES })).toEqual([]);
});

import * as v from 'valibot';

import { LIMITS } from '../limits';
import { timeZoneSchema } from '../schemas/fields';
import {
  computeCenteredSquare,
  getTimeZoneCity,
  groupReportsByPost,
  listGraduateCandidates,
  listTutorialCards,
  searchTimeZones,
  TIME_ZONES,
  validateLogoFile,
} from '.';

test.each([
  ['image/png', LIMITS.maxLogoFileBytes, null],
  ['image/png', LIMITS.maxLogoFileBytes + 1, 'tooLarge'],
  ['image/jpeg', undefined, null],
  ['image/heic', 1000, null],
  ['image/gif', 1000, 'wrongType'],
  [null, 1000, 'wrongType'],
])('a logo of type %s and %s bytes gives %s', (mimeType, fileSize, expected) => {
  expect(validateLogoFile({ mimeType, fileSize })).toBe(expected);
});

test('a tall image is cropped to its center, on whole pixels', () => {
  expect(computeCenteredSquare({ width: 300, height: 501 })).toEqual({
    originX: 0,
    originY: 100,
    width: 300,
    height: 300,
  });
});

test.each([
  ['2026-12-01', [2026, 2027]],
  ['2027-08-10', [2026, 2027]],
  ['2028-08-10', [2026, 2027, 2028]],
])('after fall 2026, a season from %s offers the classes %j', (nextStartDate, expected) => {
  const players = [2026, 2027, 2028, 2029, null].map((gradYear) => ({ gradYear }));
  const candidates = listGraduateCandidates(players, '2026-08-10', nextStartDate);
  expect(candidates.map(({ gradYear }) => gradYear)).toEqual(expected);
});

test('reports are grouped by season and post, newest first', () => {
  const reports = ['fall', 'spring', 'fall'].map((seasonId, createdAt) => ({
    seasonId,
    postId: 'badge',
    createdAt,
  }));
  expect(groupReportsByPost(reports).map((group) => group.reports)).toEqual([
    [reports[2], reports[0]],
    [reports[1]],
  ]);
});

test('the time zone schema accepts every listed zone', () => {
  expect(TIME_ZONES.filter((timeZone) => !v.is(timeZoneSchema, timeZone))).toEqual([]);
});

test.each(['são paulo', 'America/Sao_Paulo'])('a search for %s finds its zone', (searchText) => {
  expect(searchTimeZones(TIME_ZONES, searchText, getTimeZoneCity)).toEqual(['America/Sao_Paulo']);
});

describe.each(['head', 'assistant', 'teacher', 'player'])('the tutorial of role %s', (role) => {
  test.each(['awards', 'full'])('has 3 to 5 cards on tier %s', (tier) => {
    expect([3, 4, 5]).toContain(listTutorialCards(role, tier).length);
  });

  test('has no leaderboard card on the Awards tier', () => {
    expect(listTutorialCards(role, 'awards')).not.toContain('leaderboards');
  });
});

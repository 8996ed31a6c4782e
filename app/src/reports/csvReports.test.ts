import Papa from 'papaparse';

import { buildAwardLogCsv, buildStandingsCsv } from './csvReports';
import {
  createMemberEntry,
  createReportAward,
  createReportScope,
  deriveSeasonRecords,
} from '../../../tests/support/reportFixtures';

const PLAYERS = {
  ana: createMemberEntry('Ana Cruz', { jerseyNumber: '0' }),
  ben: createMemberEntry('Ben Ito', { jerseyNumber: '00' }),
  jose: createMemberEntry('Núñez, José'),
  removed: createMemberEntry('Rae Moss', { status: 'removed' }),
};
const SCOPE = createReportScope(PLAYERS);
const AWARDS = [
  createReportAward('ana', { points: 3 }),
  createReportAward('ana', { points: 9, note: 'Wrong player', revokedAt: SCOPE.now }),
  createReportAward('ben', { points: 10 }),
  createReportAward('ben', { points: 4, category: 'classroom', isPublic: false }),
  createReportAward('removed'),
];
const { seasonStats } = deriveSeasonRecords(SCOPE, AWARDS);

function readColumn(csv, header) {
  return Papa.parse(csv, { header: true, delimiter: ',' }).data.map((row) => row[header]);
}

function exportAward(overrides) {
  return buildAwardLogCsv(SCOPE, [createReportAward('jose', overrides)]);
}

test('case 21: the file has a byte-order mark, a quoted name and an escaped formula', () => {
  const csv = exportAward({ note: '=1+1' });
  expect(csv[0]).toBe('\uFEFF');
  expect(csv).toContain('"Núñez, José"');
  expect(csv).toContain(`"'=1+1"`);
});

test.each(['=1+1\nsecond line', '+5 effort', '-2 seconds', '@coach', '\t=1', ' =1'])(
  'escapes the note %j',
  (note) => {
    expect(readColumn(exportAward({ note }), 'Note')).toEqual([`'${note}`]);
  },
);

test('escapes a name that starts with a formula character', () => {
  const scope = createReportScope({ ana: createMemberEntry('=A1') });
  expect(readColumn(buildStandingsCsv(scope, []), 'Player')).toEqual(["'=A1"]);
});

test('case 20: jerseys 0, 00 and blank stay distinct', () => {
  expect(readColumn(buildStandingsCsv(SCOPE, []), 'Jersey')).toEqual(['#0', '#00', '']);
});

test('the log omits revoked awards and removed players, so its totals equal the standings', () => {
  expect(readColumn(buildAwardLogCsv(SCOPE, AWARDS), 'Points')).toEqual(['3', '10', '4']);
  expect(readColumn(buildStandingsCsv(SCOPE, seasonStats), 'Total points')).toEqual([
    '14',
    '3',
    '0',
  ]);
});

test('a closed season reports its final roster and streaks', () => {
  const season = { ...SCOPE.season, endedAt: SCOPE.now, rosterMembershipIds: ['removed'] };
  const csv = buildStandingsCsv({ ...SCOPE, season, now: Date.parse('2027-03-01') }, seasonStats);
  expect(readColumn(csv, 'Player')).toEqual(['Rae Moss']);
  expect(readColumn(csv, 'Current streak')).toEqual(['1']);
});

test('a report on one player has only their rows, with their team rank', () => {
  const scope = { ...SCOPE, membershipId: 'ana' };
  expect(readColumn(buildStandingsCsv(scope, seasonStats), 'Rank')).toEqual(['2']);
  expect(readColumn(buildAwardLogCsv(scope, AWARDS), 'Player')).toEqual(['Ana Cruz']);
});

test('Awards-tier standings are by name, with no rank or streak', () => {
  const csv = buildStandingsCsv(createReportScope(PLAYERS, { tier: 'awards' }), seasonStats);
  expect(csv).not.toMatch(/rank|streak/i);
  expect(readColumn(csv, 'Player')).toEqual(['Ana Cruz', 'Ben Ito', 'Núñez, José']);
});

test('an evening award has its local date and UTC offset', () => {
  const csv = exportAward({ createdAt: Date.parse('2026-10-10T02:30Z') });
  expect(readColumn(csv, 'Date')).toEqual(['2026-10-09']);
  expect(readColumn(csv, 'Exact time')).toEqual(['2026-10-09T21:30:00-05:00']);
});

test('a deleted giver appears as Former staff', () => {
  expect(readColumn(exportAward({ giverMembershipId: 'deleted' }), 'Given by')).toEqual([
    'Former staff',
  ]);
});

test('a report on a removed player has their points', () => {
  const scope = { ...SCOPE, membershipId: 'removed' };
  const expectedPoints = [String(AWARDS.at(-1).points)];
  expect(readColumn(buildAwardLogCsv(scope, AWARDS), 'Points')).toEqual(expectedPoints);
  expect(readColumn(buildStandingsCsv(scope, seasonStats), 'Total points')).toEqual(expectedPoints);
});

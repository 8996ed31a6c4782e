import * as v from 'valibot';

import { CALLABLE_SCHEMAS } from './callables';

const ID = '7b0f5a52-3c1e-4d8a-9f64-2a6c8e1d0b37';
const PLAYER = { membershipId: ID, displayName: 'Bo Li' };

test('joinTeam fills in omitted fields and drops unknown ones', () => {
  const input = { code: 'k7m2qx', displayName: 'Bo Li', role: 'head' };

  expect(v.parse(CALLABLE_SCHEMAS.joinTeam, input)).toEqual({
    code: 'K7M2QX',
    displayName: 'Bo Li',
    jerseyNumber: null,
    gradYear: null,
    staffRole: null,
    isClaim: false,
  });
});

test.each([
  ['deleteTeam', 'teamId', { teamId: `${ID}/seasons/${ID}` }],
  ['joinTeam', 'staffRole', { ...PLAYER, code: 'K7M2QX', staffRole: 'head' }],
  ['changeRole', 'role', { ...PLAYER, teamId: ID, role: 'head' }],
  ['importPlayers', 'players', { teamId: ID, players: Array(151).fill(PLAYER) }],
  ['revokeAwards', 'awardIds', { teamId: ID, seasonId: ID, awardIds: [] }],
  ['updateScoringSettings', 'noSchoolDates.0', { teamId: ID, noSchoolDates: ['2026-11-31'] }],
])('%s rejects a bad %s', (callableName, fieldPath, input) => {
  expect(v.safeParse(CALLABLE_SCHEMAS[callableName], input).issues?.map(v.getDotPath)).toEqual([
    fieldPath,
  ]);
});

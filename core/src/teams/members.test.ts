import {
  countOpenSlots,
  findMemberByUserId,
  listActivePlayers,
  listMembershipIds,
  listSeasonPlayers,
  listUnclaimedPlayers,
  searchPlayers,
} from './members';

function createEntry(displayName, overrides = {}) {
  return { displayName, role: 'player', status: 'active', jerseyNumber: null, ...overrides };
}

const team = {
  membersById: {
    head: createEntry('Coach Rivera', { role: 'head' }),
    lukas: createEntry('Lukas Müller', { jerseyNumber: '0' }),
    connor: createEntry('Connor O’Neil', { jerseyNumber: '00' }),
    removed: createEntry('Bo Li', { status: 'removed' }),
  },
  membershipIdByUserId: { headUser: 'head', lukasUser: 'lukas', removedUser: 'removed' },
};

function searchIds(searchText) {
  return listMembershipIds(searchPlayers(listActivePlayers(team), searchText));
}

test('case 19: search ignores accents and the kind of apostrophe', () => {
  expect(searchIds('muller')).toEqual(['lukas']);
  expect(searchIds("o'neil")).toEqual(['connor']);
});

test.each([
  ['MÜL luk', ['lukas']],
  ['#00', ['connor']],
  ['0', ['lukas']],
  [' ', ['connor', 'lukas']],
  ['lukas neil', []],
])('a search for %j finds %j', (searchText, expectedIds) => {
  expect(searchIds(searchText)).toEqual(expectedIds);
});

test('findMemberByUserId finds a removed member, and no unknown user', () => {
  expect(findMemberByUserId(team, 'removedUser')).toMatchObject({ membershipId: 'removed' });
  expect(findMemberByUserId(team, 'unknownUser')).toBeNull();
});

test('an unclaimed player is one without an account', () => {
  expect(listMembershipIds(listUnclaimedPlayers(team))).toEqual(['connor']);
});

test('a closed season keeps a player who was removed later, but not a deleted one', () => {
  const season = { rosterMembershipIds: ['lukas', 'removed', 'deleted'] };

  expect(listMembershipIds(listSeasonPlayers(team, season))).toEqual(['removed', 'lukas']);
});

test('the head coach takes a staff slot, and a removed player takes no slot', () => {
  expect([countOpenSlots(team, 'teacher'), countOpenSlots(team, 'player')]).toEqual([19, 148]);
});

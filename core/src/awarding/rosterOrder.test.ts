import { sortByOvr } from './rosterOrder';
import { listMembershipIds } from '../teams/members';

function createPlayer(name, stats) {
  return { membershipId: name, displayName: name, stats };
}

describe('sortByOvr', () => {
  const players = [
    createPlayer('c', { ovr: 4 }),
    createPlayer('b', { ovr: 9 }),
    createPlayer('a', { ovr: 4 }),
  ];

  test('breaks ties by name', () => {
    expect(listMembershipIds(sortByOvr(players, players))).toEqual(['b', 'a', 'c']);
  });

  test('prefers the OVR of the snapshot', () => {
    const snapshot = [createPlayer('b', { ovr: 1 })];
    expect(listMembershipIds(sortByOvr(players, snapshot))).toEqual(['a', 'c', 'b']);
  });
});

import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { dropStaleGroupMembers, groupFormSchema, listMembershipIds } from './groups';
import { orderByOvr } from './rosterOrder';

function createPlayer(name, stats) {
  return { membershipId: name, displayName: name, stats };
}

describe('orderByOvr', () => {
  const players = [
    createPlayer('c', { ovr: 4 }),
    createPlayer('b', { ovr: 9 }),
    createPlayer('a', { ovr: 4 }),
  ];

  test('breaks ties by name', () => {
    expect(listMembershipIds(orderByOvr(players, players))).toEqual(['b', 'a', 'c']);
  });

  test('prefers the OVR of the snapshot', () => {
    const snapshot = [createPlayer('b', { ovr: 1 })];
    expect(listMembershipIds(orderByOvr(players, snapshot))).toEqual(['a', 'c', 'b']);
  });
});

test('dropStaleGroupMembers drops deleted members and keeps removed ones', () => {
  const team = { membersById: { a: { status: 'active' }, b: { status: 'removed' } } };
  const groups = [{ membershipIds: ['a', 'deleted'] }, { membershipIds: ['deleted', 'b'] }];
  expect(dropStaleGroupMembers(groups, team)).toEqual([
    { membershipIds: ['a'] },
    { membershipIds: ['b'] },
  ]);
});

test.each([0, 151])('groupFormSchema rejects %i players', (playerCount) => {
  const group = { id: randomUUID(), name: 'JV', membershipIds: Array(playerCount).fill('id') };
  expect(() => v.parse(groupFormSchema, group)).toThrow('players');
});

import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import {
  dropStaleGroupMembers,
  findRecipientAtLimit,
  groupFormSchema,
  hasItemNamed,
  listAwardablePresets,
  listMembershipIds,
  orderByOvr,
  presetFormSchema,
  resolveVisibility,
  upsertItem,
} from '.';

function createPlayer(name, stats) {
  return { membershipId: name, displayName: name, stats };
}

describe('findRecipientAtLimit', () => {
  const players = [
    createPlayer('a', { awardCount: 4999 }),
    createPlayer('b', { awardCount: 5000 }),
  ];

  test('allows the 5,000th award', () => {
    expect(findRecipientAtLimit(players, ['a'])).toBeUndefined();
  });

  test('finds the recipient of a 5,001st award', () => {
    expect(findRecipientAtLimit(players, ['a', 'b'])).toBe(players[1]);
  });

  test('counts awards that the stats do not include yet', () => {
    expect(findRecipientAtLimit(players, ['a'], 5000)).toBe(players[0]);
  });
});

test.each([
  [{ isPublic: false, isSetByUser: true, hasText: false }, true, false],
  [{ isPublic: false, isSetByUser: false, hasText: true }, true, false],
  [{ isPublic: false, isSetByUser: false, hasText: false }, true, true],
  [{ isPublic: true, isSetByUser: true, hasText: true }, true, true],
  [{ isPublic: true, isSetByUser: true, hasText: false }, false, false],
])('resolveVisibility(%j, %s) is %s', (state, isPublicSuggested, expected) => {
  expect(resolveVisibility(state, isPublicSuggested)).toBe(expected);
});

test.each([
  ['assistant', ['performance', 'classroom']],
  ['teacher', ['classroom']],
  ['player', []],
])('the %s role can award the presets of %j', (role, expected) => {
  const presets = [{ category: 'performance' }, { category: 'classroom' }];
  expect(listAwardablePresets(presets, role).map(({ category }) => category)).toEqual(expected);
});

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

describe('settings items', () => {
  const items = [
    { id: '1', name: 'Offensive line' },
    { id: '2', name: 'JV' },
  ];

  test('upsertItem keeps the index of an edited item', () => {
    const item = { id: '1', name: 'Line' };
    expect(upsertItem(items, item)).toEqual([item, items[1]]);
  });

  test('a repeated upsertItem appends once', () => {
    const item = { id: '3', name: 'Seniors' };
    expect(upsertItem(upsertItem(items, item), item)).toEqual([...items, item]);
  });

  test.each([
    [' offensive  LINE ', true],
    ['Offensive', false],
  ])('hasItemNamed(%j) is %s', (name, expected) => {
    expect(hasItemNamed(items, name)).toBe(expected);
  });
});

test.each([
  [{ name: 'x'.repeat(41) }, 'presetName'],
  [{ points: 0 }, 'points'],
  [{ points: 11 }, 'points'],
])('presetFormSchema rejects %j', (overrides, message) => {
  const preset = {
    id: randomUUID(),
    name: 'Lift',
    category: 'performance',
    points: 2,
    isPublic: true,
  };
  expect(() => v.parse(presetFormSchema, { ...preset, ...overrides })).toThrow(message);
});

test.each([0, 151])('groupFormSchema rejects %i players', (playerCount) => {
  const group = { id: randomUUID(), name: 'JV', membershipIds: Array(playerCount).fill('id') };
  expect(() => v.parse(groupFormSchema, group)).toThrow('players');
});

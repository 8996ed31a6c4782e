import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { dropStaleGroupMembers, groupFormSchema } from './groups';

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

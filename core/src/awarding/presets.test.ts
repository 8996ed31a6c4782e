import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { listAwardablePresets, presetFormSchema } from './presets';

test.each([
  ['assistant', ['performance', 'classroom']],
  ['teacher', ['classroom']],
  ['player', []],
])('the %s role can award the presets of %j', (role, expected) => {
  const presets = [{ category: 'performance' }, { category: 'classroom' }];
  expect(listAwardablePresets(presets, role).map(({ category }) => category)).toEqual(expected);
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

import * as v from 'valibot';

import { awardFormSchema, emailSchema, playerFormSchema } from './forms';

const PLAYER_FORM = { displayName: 'Bo Li', jerseyNumber: ' ', gradYear: '' };
const AWARD_FORM = {
  membershipIds: ['a'],
  category: 'citizen',
  points: 3,
  note: '',
  isPublic: true,
};

test('blank optional fields become null', () => {
  expect(v.parse(playerFormSchema, PLAYER_FORM)).toMatchObject({
    jerseyNumber: null,
    gradYear: null,
  });
  expect(v.parse(awardFormSchema, AWARD_FORM).note).toBeNull();
});

test('a jersey stays text, and a year becomes a number', () => {
  const values = v.parse(playerFormSchema, { ...PLAYER_FORM, jerseyNumber: '0', gradYear: '2028' });

  expect(values).toMatchObject({ jerseyNumber: '0', gradYear: 2028 });
});

test.each([
  ['gradYear', playerFormSchema, { ...PLAYER_FORM, gradYear: 'soon' }],
  ['players', awardFormSchema, { ...AWARD_FORM, membershipIds: [] }],
  ['note', awardFormSchema, { ...AWARD_FORM, note: 'a'.repeat(201) }],
  ['email', emailSchema, 'coach at example.com'],
])('bad input gets the message %s', (message, schema, input) => {
  expect(() => v.parse(schema, input)).toThrow(message);
});

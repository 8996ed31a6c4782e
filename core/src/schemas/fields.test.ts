import * as v from 'valibot';

import * as fields from './fields';

test.each([
  ['displayNameSchema', '  Ana\n Mu\u0308ller\u202e ', 'Ana Müller'],
  ['displayNameSchema', 'a'.repeat(30), 'a'.repeat(30)],
  ['jerseyNumberSchema', ' 00 ', '00'],
  ['joinCodeSchema', ' k7m 2qx ', 'K7M2QX'],
  ['hexColorSchema', ' 0b3d91', '#0B3D91'],
  ['dateSchema', '2028-02-29', '2028-02-29'],
  ['timeZoneSchema', 'Asia/Kolkata', 'Asia/Kolkata'],
  ['pointsSchema', 10, 10],
])('%s reads %j as %j', (schemaName, input, expected) => {
  expect(v.parse(fields[schemaName], input)).toBe(expected);
});

test.each([
  ['displayName', ['A', 'A\u200b', '   ', 'a'.repeat(31), null]],
  ['teamName', ['A', 'a'.repeat(41)]],
  ['jerseyNumber', ['', '1000', '-1', '7a', 7]],
  ['gradYear', [1999, 2101, 2028.5, NaN]],
  ['points', [0, 11, 1.5, '5']],
  ['ratingScale', [9, 1001]],
  ['joinCode', ['K7M2Q', 'K7M2QXX']],
  ['hexColor', ['#FFF', '#GGGGGG', 'blue']],
  ['date', ['2027-02-29', '2027-1-5', '01/05/2027', '2027-01-05T00:00Z', '']],
  ['timeZone', ['Mars/Olympus', '']],
])('the %s schema rejects bad input with its own message', (fieldName, inputs) => {
  const messages = inputs.map(
    (input) => v.safeParse(fields[`${fieldName}Schema`], input).issues?.[0].message,
  );

  expect(messages).toEqual(inputs.map(() => fieldName));
});

import { compareByName, normalizeName } from './text';

test.each([
  ['  T.J.  O’Neil-Peña ', 'tj oneil pena'],
  ['ŁUKASZ Weiß', 'lukasz weiss'],
  ['İlker Søren', 'ilker soren'],
  ['王伟', '王伟'],
])('normalizeName reduces %j to %j', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

test('compareByName ignores case and accents, and then compares membership ids', () => {
  const members = [
    { displayName: 'Zoe', membershipId: '1' },
    { displayName: 'emile', membershipId: '3' },
    { displayName: 'Émile', membershipId: '2' },
  ];

  expect(members.sort(compareByName).map((member) => member.membershipId)).toEqual(['2', '3', '1']);
});

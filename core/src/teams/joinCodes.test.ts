import { isWellFormedJoinCode, normalizeJoinCode } from './joinCodes';

test('case 16: a pasted code ignores case and spaces', () => {
  expect(normalizeJoinCode(' k7m 2qx ')).toBe('K7M2QX');
});

test('a code has six characters, and none is 0, O, 1 or I', () => {
  const codes = ['K7M2QX', 'K7M2Q', 'K7M2QXX', 'K7M2Q0', 'K7M2QO', 'K7M2Q1', 'K7M2QI'];

  expect(codes.filter(isWellFormedJoinCode)).toEqual(['K7M2QX']);
});

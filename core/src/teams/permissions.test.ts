import {
  canRevokeAward,
  hasCompetitionFeatures,
  isCoachRole,
  isHeadCoachRole,
  isPublicByDefault,
  isStaffRole,
  listAwardableCategories,
} from './permissions';
import { CATEGORIES } from '../records/award';

const ROLES = ['head', 'assistant', 'teacher', 'player'];

test('each role predicate accepts its own roles only', () => {
  expect(ROLES.filter(isHeadCoachRole)).toEqual(['head']);
  expect(ROLES.filter(isCoachRole)).toEqual(['head', 'assistant']);
  expect(ROLES.filter(isStaffRole)).toEqual(['head', 'assistant', 'teacher']);
});

test('coaches award every category, teachers Classroom, and players none', () => {
  expect(ROLES.map(listAwardableCategories)).toEqual([CATEGORIES, CATEGORIES, ['classroom'], []]);
});

test.each([
  ['head', 'other', true],
  ['assistant', 'self', true],
  ['assistant', 'other', false],
  ['teacher', 'self', true],
  ['player', 'other', false],
])('canRevokeAward for role %s and giver %s is %s', (role, giverMembershipId, expected) => {
  expect(canRevokeAward({ role, membershipId: 'self' }, giverMembershipId)).toBe(expected);
});

test('only the Full tier has competition features', () => {
  expect(['awards', 'full'].filter(hasCompetitionFeatures)).toEqual(['full']);
});

test('only Classroom awards start private', () => {
  expect(CATEGORIES.filter((category) => !isPublicByDefault(category))).toEqual(['classroom']);
});

import { resolveVisibility } from './visibility';

test.each([
  [{ isPublic: false, isSetByUser: true, hasText: false }, true, false],
  [{ isPublic: false, isSetByUser: false, hasText: true }, true, false],
  [{ isPublic: false, isSetByUser: false, hasText: false }, true, true],
  [{ isPublic: true, isSetByUser: true, hasText: true }, true, true],
  [{ isPublic: true, isSetByUser: true, hasText: false }, false, false],
])('resolveVisibility(%j, %s) is %s', (state, isPublicSuggested, expected) => {
  expect(resolveVisibility(state, isPublicSuggested)).toBe(expected);
});

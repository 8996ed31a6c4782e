import { LIMITS } from '../limits';
import { computeCenteredSquare, validateLogoFile } from './logo';

test.each([
  ['image/png', LIMITS.maxLogoFileBytes, null],
  ['image/png', LIMITS.maxLogoFileBytes + 1, 'tooLarge'],
  ['image/jpeg', undefined, null],
  ['image/heic', 1000, null],
  ['image/gif', 1000, 'wrongType'],
  [null, 1000, 'wrongType'],
])('a logo of type %s and %s bytes gives %s', (mimeType, fileSize, expected) => {
  expect(validateLogoFile({ mimeType, fileSize })).toBe(expected);
});

test('a tall image is cropped to its center, on whole pixels', () => {
  expect(computeCenteredSquare({ width: 300, height: 501 })).toEqual({
    originX: 0,
    originY: 100,
    width: 300,
    height: 300,
  });
});

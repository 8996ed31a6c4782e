import { splitIntoChunks, toggleItem } from './arrays';

test('toggleItem appends a missing item', () => {
  expect(toggleItem(['a'], 'b')).toEqual(['a', 'b']);
});

test('toggleItem removes an included item', () => {
  expect(toggleItem(['a', 'b', 'c'], 'b')).toEqual(['a', 'c']);
});

test.each([
  ['', []],
  ['abcd', ['ab', 'cd']],
  ['abcde', ['ab', 'cd', 'e']],
])('splitIntoChunks splits the letters of %j into pairs', (letters, expected) => {
  expect(splitIntoChunks([...letters], 2).map((chunk) => chunk.join(''))).toEqual(expected);
});

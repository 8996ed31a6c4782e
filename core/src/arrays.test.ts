import { toggleItem } from './arrays';

test('toggleItem appends a missing item', () => {
  expect(toggleItem(['a'], 'b')).toEqual(['a', 'b']);
});

test('toggleItem removes an included item', () => {
  expect(toggleItem(['a', 'b', 'c'], 'b')).toEqual(['a', 'c']);
});

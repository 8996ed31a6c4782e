import { hasItemNamed, upsertItem } from './settingsItems';

describe('settings items', () => {
  const items = [
    { id: '1', name: 'Offensive line' },
    { id: '2', name: 'JV' },
  ];

  test('upsertItem keeps the index of an edited item', () => {
    const item = { id: '1', name: 'Line' };
    expect(upsertItem(items, item)).toEqual([item, items[1]]);
  });

  test('a repeated upsertItem appends once', () => {
    const item = { id: '3', name: 'Seniors' };
    expect(upsertItem(upsertItem(items, item), item)).toEqual([...items, item]);
  });

  test.each([
    [' offensive  LINE ', true],
    ['Offensive', false],
  ])('hasItemNamed(%j) is %s', (name, expected) => {
    expect(hasItemNamed(items, name)).toBe(expected);
  });
});

import { formatFileStem } from './fileName';

test.each([
  [['José O’Neil, Jr.', '2026–27 Season'], 'José-ONeil-Jr-2026-27-Season'],
  [['../a\\b: 100%?#', 'Standings'], 'a-b-100-Standings'],
  [['🦅❤️', 'Standings'], 'Standings'],
])('formats %j as %s', (parts, expectedStem) => {
  expect(formatFileStem(parts)).toBe(expectedStem);
});

test('two names of maximum length fit the file name limit', () => {
  const stem = formatFileStem(['鷲'.repeat(40), '秋'.repeat(40), 'Season report']);
  expect(Buffer.byteLength(`${stem}.pdf`)).toBeLessThanOrEqual(255);
});

import { findRecipientAtLimit } from './awardLimit';

function createPlayer(name, stats) {
  return { membershipId: name, displayName: name, stats };
}

describe('findRecipientAtLimit', () => {
  const players = [
    createPlayer('a', { awardCount: 4999 }),
    createPlayer('b', { awardCount: 5000 }),
  ];

  test('allows the 5,000th award', () => {
    expect(findRecipientAtLimit(players, ['a'])).toBeUndefined();
  });

  test('finds the recipient of a 5,001st award', () => {
    expect(findRecipientAtLimit(players, ['a', 'b'])).toBe(players[1]);
  });

  test('counts awards that the stats do not include yet', () => {
    expect(findRecipientAtLimit(players, ['a'], 5000)).toBe(players[0]);
  });
});

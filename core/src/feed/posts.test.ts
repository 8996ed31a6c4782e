import { estimateReactionCount, filterPostByPlayer } from './posts';

describe('estimateReactionCount', () => {
  test.each([
    ['a new reaction that is not counted yet', true, 3, 4],
    ['a new reaction that is counted', true, 4, 4],
    ['a removed reaction that is still counted', false, 4, 3],
    ['a removed reaction that is no longer counted', false, 3, 3],
    ['reactions that others added meanwhile', true, 7, 7],
    ['reactions that others removed meanwhile', false, 0, 0],
  ])('handles %s', (_title, hasReacted, storedCount, expectedCount) => {
    const reaction = { hasReacted, otherReactionCount: 3 };
    expect(estimateReactionCount(storedCount, reaction)).toBe(expectedCount);
  });
});

test('filterPostByPlayer drops the other recipients', () => {
  const recipients = [
    { awardId: 'award-1', membershipId: 'a' },
    { awardId: 'award-2', membershipId: 'b' },
  ];
  const post = { id: 'award-1', playerMembershipIds: ['a', 'b'], recipients };
  expect(filterPostByPlayer(post, 'b')).toEqual({
    id: 'award-1',
    playerMembershipIds: ['b'],
    recipients: [recipients[1]],
  });
});

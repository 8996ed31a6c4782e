import { listTutorialCards } from './tutorial';

describe.each(['head', 'assistant', 'teacher', 'player'])('the tutorial of role %s', (role) => {
  test.each(['awards', 'full'])('has 3 to 5 cards on tier %s', (tier) => {
    expect([3, 4, 5]).toContain(listTutorialCards(role, tier).length);
  });

  test('has no leaderboard card on the Awards tier', () => {
    expect(listTutorialCards(role, 'awards')).not.toContain('leaderboards');
  });
});

import { screen } from '@testing-library/react-native';

import { addLedgerAwards, createStreakAwards } from '../support/statsFixtures';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { openTab } from './support/gestures';
import { backend, launchApp } from './support/phone';

const STREAK_TEXT = /streak|\d+ days?\b|\/ (10|25)$/i;

async function launchPlayerWithStreak(tier) {
  const team = await createTestTeam(backend, { tier });
  const player = await addMember(backend, team, 'player');
  await addLedgerAwards(backend, team, player, createStreakAwards(12));
  await launchApp({ account: player });
  await screen.findByText('Unlocked Count on Me');
  return team;
}

test('acceptance 7: the Awards tier has no Leaderboards tab', async () => {
  await launchPlayerWithStreak('awards');

  expect(screen.getByTestId('tab-Roster')).toBeVisible();
  expect(screen.queryByTestId('tab-Leaderboards')).toBeNull();
});

test.each([
  ['Feed', 'Unlocked Count on Me'],
  ['Roster', 'OVR'],
  ['Me', '3 / 90'],
])('the Awards tier shows no streak count on %s', async (routeName, loadedText) => {
  await launchPlayerWithStreak('awards');
  await openTab(routeName);
  await screen.findByText(loadedText);

  expect(screen.queryByText(STREAK_TEXT)).toBeNull();
  expect(screen.queryByLabelText(STREAK_TEXT)).toBeNull();
});

test('a change to the Awards tier closes an open board', async () => {
  const team = await launchPlayerWithStreak('full');
  await openTab('Leaderboards');
  await screen.findByText('Weekly');
  await backend.db.doc(`teams/${team.teamId}`).update({ tier: 'awards' });

  expect(await screen.findByText('Unlocked Count on Me')).toBeVisible();
  expect(screen.queryByTestId('tab-Leaderboards')).toBeNull();
});

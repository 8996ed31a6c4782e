import { screen } from '@testing-library/react-native';

import { createScoredAward } from '../support/scoringFixtures';
import { addLedgerAwards } from '../support/statsFixtures';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend } from './support/phone';
import { setPhoneClock } from './support/phoneClock';

test('case 12: Weekly shows 7 on Sunday, and empties on Monday while it is open', async () => {
  const team = await createTestTeam(backend);
  const player = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
  const awards = [createScoredAward('2026-12-28', 4), createScoredAward('2027-01-03', 3)];
  await addLedgerAwards(backend, team, player, awards, awards[1].createdAt);
  setPhoneClock('2027-01-03T23:59:59-06:00');
  await launchIntoTab(player, 'Leaderboards');
  await tapControl('Weekly', 'radio');
  expect(await screen.findByLabelText('Rank 1, Jordan Lee, 7 points, You')).toBeVisible();

  setPhoneClock('2027-01-04T00:00:00-06:00');
  expect(await screen.findByText('No points this period')).toBeVisible();
});

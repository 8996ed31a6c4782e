import { screen, waitFor } from '@testing-library/react-native';
import { getSeasonPath } from '@varsity99/core';

import { addMember, addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import { fillField, openTab, tapControl } from './support/gestures';
import { backend, launchApp } from './support/phone';

let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
  await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
});

async function openAwardForm(account) {
  await launchApp({ account });
  await openTab('Roster');
  await tapControl('Award Jordan Lee');
}

test('acceptance 3: 10 Performance points give Performance 9, OVR 2 and a feed post', async () => {
  await openAwardForm(team.head);
  await tapControl('Performance', 'radio');
  for (let points = 5; points < 10; points += 1) await tapControl('Increase Points');
  await fillField('Note (optional)', 'New squat record');
  await tapControl('Award 10 points');

  expect(await screen.findByText('+10 Performance to Jordan Lee')).toBeOnTheScreen();
  await tapControl(/^Jordan Lee, OVR 2/);
  expect(await screen.findByLabelText('Performance 9')).toBeVisible();
  await tapControl('Back');
  await openTab('Feed');
  expect(await screen.findByText('New squat record')).toBeVisible();
});

test('acceptance 4: a teacher’s category is fixed to Classroom', async () => {
  await openAwardForm(await addMember(backend, team, 'teacher'));

  expect(await screen.findByText('Classroom')).toBeVisible();
  expect(screen.queryByText(/^(Performance|Program|Citizen)$/)).toBeNull();
  await tapControl('Award 5 points');
  expect(await screen.findByText('+5 Classroom to Jordan Lee')).toBeOnTheScreen();
});

test('one award to 150 players lands whole', async () => {
  await addUnclaimedPlayers(backend, team, 149);
  await openAwardForm(team.head);
  await tapControl('Choose players');
  await tapControl('Select all');
  await tapControl('Done');
  await tapControl('Award 5 points');

  await screen.findByText('+5 Performance to 150 players');
  await waitFor(
    async () => {
      const stats = await backend.listRecords(getSeasonPath(team, 'playerSeasonStats'));
      expect(stats.map(({ categoryPoints }) => categoryPoints.performance)).toEqual(
        Array(150).fill(5),
      );
    },
    { timeout: 90_000, interval: 1000 },
  );
});

import { screen, waitFor } from '@testing-library/react-native';
import { getSeasonPath } from '@varsity99/core';

import { addMember, addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import { fillField, openTab, setSwitch, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend, quitApp } from './support/phone';
import { listAwards } from '../support/awardFixtures';
import { writeStats } from '../support/statsFixtures';

let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
});

async function openAwardForm(account) {
  await launchIntoTab(account, 'Roster');
  await tapControl('Award Jordan Lee');
}

async function submitForm() {
  await tapControl(/^Award \d+ points$/);
  await screen.findByText(/^\+\d+ \w+ to Jordan Lee$/);
  return listAwards(backend, team);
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

test('one award to 150 players updates the stats of all 150', async () => {
  await addUnclaimedPlayers(backend, team, 149);
  await openAwardForm(team.head);
  await tapControl('Choose players');
  await tapControl('Select all');
  await tapControl('Done');
  await tapControl('Award 5 points');

  await screen.findByText('+5 Performance to 150 players');
  // The emulator would send the open Roster all 150 records again after each trigger.
  await quitApp();
  await waitFor(
    async () => {
      const stats = await backend.listRecords(getSeasonPath(team, 'playerSeasonStats'));
      expect(stats.map(({ categoryPoints }) => categoryPoints.performance)).toEqual(
        Array(150).fill(5),
      );
    },
    { interval: 1000 },
  );
});

test('a preset fills the form in one tap, replacing an earlier preset', async () => {
  await openAwardForm(team.head);
  await tapControl('+2 Morning lift', 'radio');
  await tapControl('+5 Strong test or project', 'radio');

  expect(await submitForm()).toMatchObject([
    { category: 'classroom', points: 5, note: 'Strong test or project', isPublic: false },
  ]);
});

test('a public preset neither replaces nor publishes a note that was typed in private', async () => {
  await openAwardForm(team.head);
  await tapControl('Classroom', 'radio');
  await fillField('Note (optional)', 'Raised a D to a B');
  await tapControl('+4 Led by example', 'radio');

  expect(await submitForm()).toMatchObject([
    { category: 'citizen', note: 'Raised a D to a B', isPublic: false },
  ]);
});

test('an award that was set to private stays so through presets and categories', async () => {
  await openAwardForm(team.head);
  await setSwitch('Post to the team feed', false);
  await tapControl('Program', 'radio');
  await tapControl('+2 Morning lift', 'radio');

  expect(await submitForm()).toMatchObject([{ note: 'Morning lift', isPublic: false }]);
});

test('a note may have 200 characters but not 201', async () => {
  await openAwardForm(team.head);
  await fillField('Note (optional)', 'x'.repeat(201));
  await tapControl('Award 5 points');
  expect(await screen.findByText('Use at most 200 characters')).toBeVisible();

  await fillField('Note (optional)', 'x'.repeat(200));
  expect(await submitForm()).toMatchObject([{ note: 'x'.repeat(200) }]);
});

test('the form refuses a player’s 5,001st award', async () => {
  await writeStats(backend, team, player, { awardCount: 5000 });
  await openAwardForm(team.head);

  expect(await screen.findByText(/^Jordan Lee has reached this season’s limit/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Award 5 points' })).toBeDisabled();
});

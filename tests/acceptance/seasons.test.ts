import { screen } from '@testing-library/react-native';

import { giveAwards } from '../support/awardFixtures';
import { closeSeason, readSeason, startNextSeason } from '../support/seasonFixtures';
import { addMember, createTestTeam, markRemoved } from '../support/teamFixtures';
import { expectText } from './support/assertions';
import { fillField, openTab, tapControl } from './support/gestures';
import { launchIntoSettings } from './support/navigation';
import { backend, launchApp } from './support/phone';

let team;
let senior;
let junior;

beforeEach(async () => {
  team = await createTestTeam(backend);
  senior = await addMember(backend, team, 'player', { displayName: 'Sam Ortiz', gradYear: 2027 });
  junior = await addMember(backend, team, 'player', { displayName: 'Alex Kim', gradYear: 2099 });
  await giveAwards(backend, team, [senior, junior], { note: 'New squat record' });
});

test('the head coach ends the season after confirming', async () => {
  await launchIntoSettings(team.head, 'Seasons', 'End season', 'End it');

  await expectText('Between seasons');
  expect((await readSeason(backend, team)).status).toBe('closed');
});

test('the next season starts at 0, without the checked graduates', async () => {
  await closeSeason(backend, team, Date.now());
  await launchApp({ account: team.head });
  await tapControl('Start next season');
  await fillField('Season name', 'Fall 2027');
  await tapControl('Select all');
  await tapControl('Remove 1 player and start');
  await openTab('Roster');

  expect(await screen.findByLabelText(/^Alex Kim, OVR 0/)).toBeOnTheScreen();
  expect(screen.queryByText('Sam Ortiz')).toBeNull();
  await expectText('Fall 2027');
});

test('a player browses a closed season, graduates included, and returns', async () => {
  await closeSeason(backend, team, Date.now());
  await startNextSeason(backend, team, { graduateMembershipIds: [senior.membershipId] });
  await launchIntoSettings(junior, 'Seasons');
  await expectText('View season');
  expect(screen.queryByText('End season')).toBeNull();
  await tapControl(/Fall 2026/);

  await expectText('Season ended · read-only');
  await expectText('New squat record');
  await openTab('Roster');
  expect(await screen.findByLabelText(/^Sam Ortiz, OVR 2/)).toBeOnTheScreen();

  await tapControl('Back to current');
  expect(await screen.findByLabelText(/^Alex Kim, OVR 0/)).toBeOnTheScreen();
});

test('a closed season has the profile of a player who was removed during it', async () => {
  await markRemoved(backend, team, senior);
  await closeSeason(backend, team, Date.now());
  await launchApp({ account: team.head });
  await tapControl(/^Sam Ortiz/);

  expect(await screen.findByLabelText('Performance 9')).toBeVisible();
});

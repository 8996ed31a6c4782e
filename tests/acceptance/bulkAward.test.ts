import { screen } from '@testing-library/react-native';

import {
  addUnclaimedPlayers,
  createTestTeam,
  listSortedIds,
  markRemoved,
} from '../support/teamFixtures';
import { fillField, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend } from './support/phone';
import { listRecipientIds } from '../support/awardFixtures';
import { createGroup, writeSettingsList } from '../support/settingsFixtures';
import { writeStats } from '../support/statsFixtures';

let team;
let varsityPlayers;
let services;

beforeEach(async () => {
  team = await createTestTeam(backend);
  varsityPlayers = (await addUnclaimedPlayers(backend, team, 5)).slice(0, 3);
  await writeSettingsList(backend, team, 'groups', [createGroup('Varsity', varsityPlayers)]);
  services = await launchIntoTab(team.head, 'Roster');
});

test('a whole group takes four taps from Roster', async () => {
  await tapControl('Varsity', 'radio');
  await tapControl('Select');
  await tapControl('+2 Morning lift', 'radio');
  await tapControl('Award +2 Morning lift to 3 players');

  await screen.findByText('+2 Performance to 3 players');
  expect(await listRecipientIds(backend, team)).toEqual(listSortedIds(varsityPlayers));
});

describe('with a group selected', () => {
  beforeEach(async () => {
    await tapControl('Varsity', 'radio');
    await tapControl('Select');
  });

  test('unchecked and removed players get no award', async () => {
    await tapControl(/^Player 002/, 'checkbox');
    await markRemoved(backend, team, varsityPlayers[2]);
    await tapControl('+2 Morning lift', 'radio');
    await tapControl('Award +2 Morning lift to 1 player');

    await screen.findByText('+2 Performance to Player 001');
    expect(await listRecipientIds(backend, team)).toEqual([varsityPlayers[0].membershipId]);
  });

  test('a second selection is a second award', async () => {
    await tapControl('+2 Morning lift', 'radio');
    await tapControl(/^Award .* to 3 players$/);
    await tapControl('Select');
    await tapControl('+4 Led by example', 'radio');
    await tapControl(/^Award .* to 3 players$/);

    await screen.findByText('+4 Citizen to 3 players');
    expect(await listRecipientIds(backend, team)).toHaveLength(6);
  });

  test('Custom award opens the form with the selection', async () => {
    await tapControl('Custom award');

    expect(await screen.findByText('Player 001, Player 002, Player 003')).toBeVisible();
  });

  test('a custom award ends the selection', async () => {
    await tapControl('Custom award');
    await tapControl('Award 5 points');

    expect(await screen.findByRole('button', { name: 'Award Player 001' })).toBeVisible();
  });

  test('leaving the form asks before it discards the selection', async () => {
    await tapControl('Custom award');
    await tapControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('selected players whom a search hides are counted', async () => {
    await fillField('Search players', '001');

    expect(await screen.findByText('Includes 2 players not shown below')).toBeVisible();
  });

  test.each([
    ['Connect to award points', () => services.connectivity.setOffline(true)],
    [
      'Player 002 has reached this season’s limit of 5000 awards.',
      () => writeStats(backend, team, varsityPlayers[1], { awardCount: 5000 }),
    ],
  ])('the award is disabled with "%s"', async (expectedText, applyCause) => {
    await tapControl('+2 Morning lift', 'radio');
    await applyCause();

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByRole('button', { name: /to 3 players$/ })).toBeDisabled();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { giveAwards } from '../support/awardFixtures';
import {
  addLedgerAwards,
  createGoldCardAwards,
  createStreakAwards,
} from '../support/statsFixtures';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { openTab, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend, launchApp, quitApp } from './support/phone';

let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player');
});

async function openOwnProfile() {
  await launchIntoTab(player, 'Me');
  await screen.findByLabelText('OVR trend');
}

test('acceptance 6: the tenth school day shows a streak of 10 and a Count on Me post', async () => {
  const awards = createStreakAwards(10);
  await addLedgerAwards(backend, team, player, awards.slice(0, 9));
  await openOwnProfile();
  expect(screen.getByLabelText('Current streak: 9 days')).toBeVisible();
  expect(screen.getByText('9 / 10')).toBeVisible();

  await giveAwards(backend, team, [player], awards[9]);
  await tapControl('Let’s go');
  expect(await screen.findByLabelText('Current streak: 10 days')).toBeVisible();
  await openTab('Feed');
  expect(await screen.findByText('Unlocked Count on Me')).toBeVisible();
});

describe('with a badge from before sign-in', () => {
  beforeEach(async () => {
    await addLedgerAwards(backend, team, player, createStreakAwards(10));
    await openOwnProfile();
    await screen.findByText(/^Earned \w+ \d+$/);
  });

  test('that badge is not celebrated', () => {
    expect(screen.queryByText('Badge unlocked')).toBeNull();
  });

  test('a badge earned while the app was closed is celebrated once', async () => {
    await quitApp();
    await addLedgerAwards(backend, team, player, createGoldCardAwards());
    await launchApp({ account: player });
    expect(await screen.findByText('Elite in every category')).toBeOnTheScreen();
    await tapControl('Let’s go');

    await openOwnProfile();
    await waitFor(() => expect(screen.getAllByText(/^Earned \w+ \d+$/)).toHaveLength(2));
    expect(screen.queryByText('Badge unlocked')).toBeNull();
  });

  test('two badges earned together are celebrated in turn', async () => {
    await addLedgerAwards(backend, team, player, [
      ...createStreakAwards(25),
      ...createGoldCardAwards(),
    ]);

    expect(await screen.findByText(/week after week/)).toBeOnTheScreen();
    await tapControl('Let’s go');
    expect(await screen.findByText('Elite in every category')).toBeOnTheScreen();
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { writeCache } from '../../app/src/data/offlineCache';
import { giveAwards } from '../support/awardFixtures';
import { addMember, createTestTeam, markRemoved } from '../support/teamFixtures';
import { openTab, submitSignIn, submitSignOut, tapControl } from './support/gestures';
import { setUpNetwork } from './support/network';
import { dumpStorage } from './support/operatingSystem';
import { backend, quitApp } from './support/phone';

const NOTE = 'New squat record';
const OFFLINE_BANNER = 'Offline – showing saved data';

const network = setUpNetwork();
let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
  await giveAwards(backend, team, [player], { note: NOTE });
});

async function loadFeedAndRoster(account = team.head) {
  await network.launchApp({ account });
  await screen.findByText(NOTE);
  await openTab('Roster');
  await screen.findByLabelText(/^Jordan Lee, OVR 2/);
}

async function restartWithStalledNetwork() {
  await quitApp();
  network.stall();
  return network.launchApp();
}

async function expectOfflineAwardForm() {
  await openTab('Roster');
  await tapControl('Award Jordan Lee');
  expect(await screen.findByText('Connect to award points')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Award 5 points' })).toBeDisabled();

  await tapControl('Back');
  await openTab('Feed');
  expect(await screen.findByText(NOTE)).toBeVisible();
  expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
}

test('acceptance 9: in airplane mode, submit is disabled and the feed stays visible', async () => {
  await loadFeedAndRoster();
  network.setAirplaneMode(true);

  await expectOfflineAwardForm();
});

test('acceptance 9: after an offline restart, submit is disabled and the feed is visible', async () => {
  await loadFeedAndRoster();
  network.setAirplaneMode(true);
  await network.launchApp();

  await expectOfflineAwardForm();
});

test('an offline start does not overwrite the cache', async () => {
  await loadFeedAndRoster();
  network.setAirplaneMode(true);
  await network.launchApp();
  await expectOfflineAwardForm();
  await network.launchApp();

  expect(await screen.findByText(NOTE)).toBeVisible();
});

test('a cold start with every connection stalled shows the cache, then reconciles', async () => {
  await loadFeedAndRoster();
  const { firebase } = await restartWithStalledNetwork();
  await giveAwards(backend, team, [player], { note: 'Led the warm-up' });

  expect(await screen.findByText(NOTE)).toBeVisible();
  expect(screen.getByText('Eagles Football')).toBeVisible();
  expect(firebase.auth.currentUser).toBeNull();
  network.restore();
  expect(await screen.findByText('Led the warm-up')).toBeVisible();
});

test('saved data has a banner until a stalled connection responds', async () => {
  const banner = 'Weak connection – showing saved data';
  await loadFeedAndRoster();
  await restartWithStalledNetwork();

  expect(await screen.findByText(banner)).toBeVisible();
  network.restore();
  await waitFor(() => expect(screen.queryByText(banner)).toBeNull());
});

test('sign-out does not wait for a stalled Auth start, and persists after Auth responds', async () => {
  await loadFeedAndRoster();
  await restartWithStalledNetwork();
  await tapControl('Settings');
  await submitSignOut();
  expect(await dumpStorage()).not.toContain(team.teamId);

  network.restore();
  await waitFor(async () => expect(await dumpStorage()).not.toContain(team.head.userId));
  expect(screen.getByText('Welcome back')).toBeVisible();
});

test('a sign-out that Auth had not stored when the app quit persists after a restart', async () => {
  await loadFeedAndRoster();
  await restartWithStalledNetwork();
  await tapControl('Settings');
  await submitSignOut();
  const entriesAtQuit = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  network.restore();
  await waitFor(async () => expect(await dumpStorage()).not.toContain(team.head.userId));
  await quitApp();
  await AsyncStorage.multiSet(entriesAtQuit);
  await network.launchApp();

  await waitFor(async () => expect(await dumpStorage()).not.toContain(team.head.userId));
  expect(await screen.findByText('Welcome back')).toBeVisible();
});

test('case 15: a player on the coach’s phone sees and stores nothing of the coach’s', async () => {
  const privateNote = 'Raised algebra to a B';
  const teammate = await addMember(backend, team, 'player');
  await giveAwards(backend, team, [player], { note: privateNote, isPublic: false });
  await network.launchApp({ account: team.head });
  await screen.findByText(privateNote);
  await tapControl('Settings');
  await submitSignOut();
  await submitSignIn(teammate);
  await screen.findByText(NOTE);
  network.setAirplaneMode(true);
  await screen.findByText(OFFLINE_BANNER);

  expect(screen.queryByText(privateNote, { includeHiddenElements: true })).toBeNull();
  await waitFor(async () => expect(await dumpStorage()).toContain(NOTE));
  const storedText = await dumpStorage();
  for (const text of [privateNote, team.head.email, `${team.head.userId}:`]) {
    expect(storedText).not.toContain(text);
  }
});

test('a member who was removed while offline is told on reconnecting, and keeps no data', async () => {
  await loadFeedAndRoster(player);
  network.setAirplaneMode(true);
  await markRemoved(backend, team, player);
  network.setAirplaneMode(false);

  expect(await screen.findByText(/no longer on/)).toBeOnTheScreen();
  await waitFor(async () => expect(await dumpStorage()).not.toContain(team.teamId));
});

test('a cache that holds JSON of the wrong shape is discarded and fetched again', async () => {
  await loadFeedAndRoster();
  await quitApp();
  const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(':cache:'));
  await AsyncStorage.multiSet(cacheKeys.map((key) => [key, '{"data":[42]}']));
  await network.launchApp();

  expect(await screen.findByText(NOTE)).toBeVisible();
});

test('after a cached record crashes a screen, Reload discards the cache', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await loadFeedAndRoster();
  await quitApp();
  await writeCache(`${team.head.userId}:teams/${team.teamId}`, { name: 'Incomplete record' });
  await restartWithStalledNetwork();
  await tapControl('Reload');

  await waitFor(async () => expect(await dumpStorage()).not.toContain('Incomplete record'));
  network.restore();
  expect(await screen.findByText(NOTE)).toBeVisible();
  errorLog.mockRestore();
});

import { setTimeout as sleep } from 'node:timers/promises';

import { screen, waitFor } from '@testing-library/react-native';

import { giveAwards, listAwards } from '../support/awardFixtures';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { fillField, openTab, submitSignIn, tapControl } from './support/gestures';
import { setUpNetwork } from './support/network';
import { resumeFromBackground } from './support/operatingSystem';
import { backend } from './support/phone';

const AWARD_COMMIT = /documents:commit.*\/awards\//s;
const LISTEN_STREAM = /^GET .*\/Listen\//;
const NOTE = 'New squat record';
const SUCCESS_TOAST = '+5 Performance to Jordan Lee';
const TIMEOUT_MESSAGE = 'This is taking too long. Check your signal.';
const UNREACHABLE_MESSAGE = 'Couldn’t reach the server. Check your connection.';

const network = setUpNetwork();
let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
});

async function openEmptyFeed(launchOptions) {
  await network.launchApp({ account: team.head, ...launchOptions });
  await screen.findByText(/^No recognition yet/);
}

async function fillAwardForm() {
  await openEmptyFeed();
  await openTab('Roster');
  await tapControl('Award Jordan Lee');
  await fillField('Note (optional)', NOTE);
}

async function submitWithLostReply() {
  await fillAwardForm();
  network.proxies.firestore.dropNextReply(AWARD_COMMIT);
  await tapControl('Award 5 points');
  await screen.findByText(UNREACHABLE_MESSAGE);
  expect(await listAwards(backend, team)).toHaveLength(1);
}

test('an award retried after a refused connection exists once, with its note', async () => {
  await fillAwardForm();
  network.refuse();
  await tapControl('Award 5 points');
  await screen.findByText(UNREACHABLE_MESSAGE);
  network.restore();
  expect(await listAwards(backend, team)).toEqual([]);
  await tapControl('Retry');

  await screen.findByText(SUCCESS_TOAST);
  expect(await listAwards(backend, team)).toMatchObject([{ note: NOTE }]);
});

test('an award retried on a stalled connection exists once after it is restored', async () => {
  await fillAwardForm();
  network.stall();
  await tapControl('Award 5 points');
  await screen.findByText(TIMEOUT_MESSAGE);
  await tapControl('Retry');
  network.restore();

  await screen.findByText(SUCCESS_TOAST);
  expect(await listAwards(backend, team)).toHaveLength(1);
});

// The SDK sends one commit at a time, so the retry waits for the stalled one.
test('a stalled commit that lands after Retry is tapped leaves one award', async () => {
  await fillAwardForm();
  void network.proxies.firestore.stallNextRequest(AWARD_COMMIT);
  await tapControl('Award 5 points');
  await tapControl('Retry');
  expect(await listAwards(backend, team)).toEqual([]);
  network.restore();

  await screen.findByText(SUCCESS_TOAST);
  expect(await listAwards(backend, team)).toHaveLength(1);
});

test('case 13: Retry after a lost reply leaves one award and shows a success toast', async () => {
  await submitWithLostReply();
  await tapControl('Retry');

  expect(await screen.findByText(SUCCESS_TOAST)).toBeOnTheScreen();
  expect(await listAwards(backend, team)).toHaveLength(1);
});

test('a form edited after a lost reply saves nothing more, and says what was saved', async () => {
  await submitWithLostReply();
  await tapControl('Increase Points');
  await tapControl('Award 6 points');

  expect(await screen.findByText(/already.*\+5 Performance to Jordan Lee/i)).toBeOnTheScreen();
  expect(await listAwards(backend, team)).toMatchObject([{ points: 5 }]);
});

test('leaving the form after a lost reply asks first, also without a note', async () => {
  await submitWithLostReply();
  await fillField('Note (optional)', '');
  await tapControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(screen.getByText(/it may have gone through/)).toBeOnTheScreen();
});

test('a toast that offers Retry stays beyond the 8 s of other toasts', async () => {
  await submitWithLostReply();
  await sleep(10_000);

  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test('a toast that offers Retry has a close button', async () => {
  await submitWithLostReply();
  await tapControl('Dismiss message');

  await waitFor(() => expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull());
});

test('Retry sends a failed bulk award after the background has cleared its preset', async () => {
  await openEmptyFeed();
  await openTab('Roster');
  await tapControl(/^Select/);
  await tapControl('Select all');
  await tapControl('+2 Morning lift', 'radio');
  network.refuse();
  await tapControl(/^Award .* to 1 player$/);
  await screen.findByText(UNREACHABLE_MESSAGE);
  network.restore();
  resumeFromBackground();
  await screen.findByText('Custom award');
  await tapControl('Retry');

  await screen.findByText('+2 Performance to Jordan Lee');
  expect(await listAwards(backend, team)).toMatchObject([{ note: 'Morning lift' }]);
});

test('an Undo whose reply is lost succeeds on Retry', async () => {
  await fillAwardForm();
  await tapControl('Award 5 points');
  await screen.findByText(SUCCESS_TOAST);
  network.proxies.firestore.dropNextReply(AWARD_COMMIT);
  await tapControl('Undo');
  await tapControl('Retry');

  await screen.findByText('Award undone');
  expect(await listAwards(backend, team)).toMatchObject([{ revokedAt: expect.any(Number) }]);
});

test('a stalled sign-in shows a spinner, then a Retry that signs in', async () => {
  await network.launchApp();
  void network.proxies.auth.stallNextRequest(/signInWithPassword/);
  await submitSignIn(team.head);

  await screen.findByRole('button', { name: 'Sign in', busy: true });
  expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeVisible();
  await tapControl('Retry');
  expect(await screen.findByText('Eagles Football')).toBeVisible();
});

test('an unreachable sign-in service shows an inline error', async () => {
  await network.launchApp();
  network.refuse();
  await submitSignIn(team.head);

  expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeVisible();
});

test('the feed resynchronizes when airplane mode ends', async () => {
  await openEmptyFeed();
  network.setAirplaneMode(true);
  await giveAwards(backend, team, [player], { note: NOTE });
  network.setAirplaneMode(false);

  expect(await screen.findByText(NOTE)).toBeVisible();
});

test('a return from the background replaces an unresponsive listener connection', async () => {
  await openEmptyFeed({ shouldResync: false });
  network.proxies.firestore.stallOpenRequests(LISTEN_STREAM);
  await giveAwards(backend, team, [player], { note: NOTE });
  resumeFromBackground();

  // After 45 s, the SDK would replace the connection by itself.
  expect(await screen.findByText(NOTE, {}, { timeout: 40_000 })).toBeVisible();
});

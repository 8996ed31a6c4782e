import { screen, waitFor } from '@testing-library/react-native';
import { getDeviceTokensPath } from '@varsity99/core';
import { Linking, Platform } from 'react-native';

import { invokeCallable } from '../../app/src/data/requests';
import { FakePushService } from '../../dev/FakePushService';
import { addMember, createTestTeam, markRemoved } from '../support/teamFixtures';
import { setSwitch, submitSignOut, tapControl } from './support/gestures';
import { setUpNetwork } from './support/network';
import { dumpStorage, resumeFromBackground } from './support/operatingSystem';
import { backend, quitApp } from './support/phone';
import { pickReminderTime } from './support/timePicker';

const NOTIFICATION = { title: 'Eagles Football', body: 'Who earned it today?', tab: 'Roster' };
const FAILURE_MESSAGE = /^Couldn’t turn on notifications/;
// The `toBeChecked` matcher does not recognize Android's native switch.
const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';

const network = setUpNetwork();
let team;
let assistant;
let push;

beforeEach(async () => {
  team = await createTestTeam(backend);
  assistant = await addMember(backend, team, 'assistant');
  push = new FakePushService();
});

async function openSettings() {
  const services = await network.launchApp({ account: assistant, services: { push } });
  await tapControl('Settings');
  return services;
}

async function enableNotifications() {
  const services = await openSettings();
  await setSwitch('Notifications', true);
  await waitFor(() => expect(push.reminders).toHaveLength(5));
  return services;
}

function expectSavedTokens(expectedTokens) {
  return waitFor(async () =>
    expect(await backend.listRecords(getDeviceTokensPath(assistant.userId))).toMatchObject(
      expectedTokens.map((token) => ({ token, platform: Platform.OS })),
    ),
  );
}

function expectNoReminders() {
  return waitFor(() => expect(push.reminders).toEqual([]));
}

async function expectToggleOff(message) {
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('Notifications')).toHaveProp(SWITCH_VALUE_PROP, false);
  await expectNoReminders();
}

test('the toggle saves the token, and deletes it when turned off', async () => {
  await enableNotifications();
  await expectSavedTokens([push.token]);
  await setSwitch('Notifications', false);

  await expectSavedTokens([]);
  await expectNoReminders();
  expect(push.calls).toEqual([['register'], ['setEnabled', true], ['setEnabled', false]]);
});

test('staff pick the time of their reminders', async () => {
  await enableNotifications();
  await pickReminderTime(new Date(2026, 0, 1, 6, 45));

  await waitFor(() => expect(push.reminders).toMatchObject(Array(5).fill({ hour: 6, minute: 45 })));
});

test('a refusal leaves the toggle off, and offers the phone’s settings', async () => {
  push.isPermissionGranted = false;
  await openSettings();
  await setSwitch('Notifications', true);

  await expectToggleOff(/^Notifications are blocked/);
  await tapControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a token write whose reply is lost leaves the toggle off, and is deleted later', async () => {
  await openSettings();
  network.proxies.firestore.dropNextReply(/documents:commit.*deviceTokens/s);
  await setSwitch('Notifications', true);

  await expectToggleOff(FAILURE_MESSAGE);
  resumeFromBackground();
  await expectSavedTokens([]);
});

test('turning off while offline stops reminders, and deletes the token on reconnecting', async () => {
  await enableNotifications();
  network.setAirplaneMode(true);
  await setSwitch('Notifications', false);

  await expectNoReminders();
  network.setAirplaneMode(false);
  await expectSavedTokens([]);
});

test('a token that changes while the app runs replaces the saved one', async () => {
  await enableNotifications();
  push.emitToken('second-token');

  await expectSavedTokens(['second-token']);
});

test('a restart keeps notifications on, and saves a changed token', async () => {
  await enableNotifications();
  push = Object.assign(new FakePushService(), { token: 'second-token' });
  await network.launchApp({ services: { push } });

  await expectSavedTokens(['second-token']);
  await waitFor(() => expect(push.reminders).toHaveLength(5));
});

test('a permission revoked in the phone’s settings turns notifications off', async () => {
  await enableNotifications();
  push.isPermissionGranted = false;
  resumeFromBackground();

  await expectSavedTokens([]);
  await waitFor(() =>
    expect(screen.getByLabelText('Notifications')).toHaveProp(SWITCH_VALUE_PROP, false),
  );
});

test('sign-out deletes the token, the reminders and the preferences', async () => {
  await enableNotifications();
  await submitSignOut();

  await expectSavedTokens([]);
  await expectNoReminders();
  await waitFor(async () => expect(await dumpStorage()).not.toContain(assistant.userId));
});

test.each([
  ['in airplane mode', () => network.setAirplaneMode(true)],
  ['on a stalled connection', () => network.stall()],
])('sign-out %s completes and stops the reminders', async (_condition, injectFault) => {
  await enableNotifications();
  injectFault();
  await submitSignOut();

  await expectNoReminders();
});

test('an account deleted while the app was closed stops the reminders at the next start', async () => {
  await enableNotifications();
  await quitApp();
  await backend.auth.deleteUser(assistant.userId);
  await network.launchApp({ services: { push } });

  await screen.findByText('Welcome back');
  await expectNoReminders();
});

test('removal from the team stops its reminders', async () => {
  await enableNotifications();
  await markRemoved(backend, team, assistant);

  await expectNoReminders();
});

test('no token is written during deleteAccount', async () => {
  const { firebase } = await openSettings();
  const requestArrival = network.proxies.functions.stallNextRequest(/deleteAccount/);
  const deletion = invokeCallable(firebase.functions, 'deleteAccount', {});
  await requestArrival;
  await setSwitch('Notifications', true);

  await expectToggleOff(FAILURE_MESSAGE);
  await expectSavedTokens([]);
  network.restore();
  await deletion;
});

test('a received notification shows in the app, and its action opens its screen', async () => {
  await enableNotifications();
  push.emitNotification(NOTIFICATION);

  expect(await screen.findByText(/Who earned it today\?/)).toBeOnTheScreen();
  await tapControl('View');
  expect(await screen.findByText('No players yet')).toBeVisible();
});

test('a tap that starts the app opens its screen once Home has loaded', async () => {
  await network.launchApp({ account: assistant, services: { push } });
  push.emitTap(NOTIFICATION);

  expect(await screen.findByText('No players yet')).toBeVisible();
});

import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control and taps it. `name` is its label or text. */
export async function tapControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Taps the buttons `names` in order. */
export async function tapControls(...names) {
  for (const name of names) await tapControl(name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label, isOn) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

export async function openTab(routeName) {
  fireEvent.press(await screen.findByTestId(`tab-${routeName}`));
}

export async function submitSignIn({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await tapControl('Sign in');
}

export async function submitSignUp() {
  await tapControl('New here? Create an account');
  await fillField('Email', `${randomUUID()}@example.com`);
  await fillField('Password', randomUUID());
  await tapControl('I am 13 or older', 'checkbox');
  await tapControl('Create account');
}

/** Taps Sign out on the open Settings screen, and waits for Welcome. */
export async function submitSignOut() {
  await tapControl(/Sign out/);
  await screen.findByText('Welcome back');
}

export async function submitJoin(code) {
  await fillField('Team code', code);
  await fillField('Your name', 'Jordan Lee');
  await tapControl('Join team');
}

export async function submitNewTeam() {
  await fillField('Team name', 'Eagles Football');
  await tapControl('Football', 'radio');
  await fillField('Your name', 'Coach Rivera');
  await tapControl(/OVR Full/, 'radio');
  await tapControl('Create team');
}

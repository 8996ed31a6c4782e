import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control and taps it. `name` is its label or text. */
export async function tapControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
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

/** Finds the visible control. Screens under the top one stay in the page. */
export function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: typeof name === 'string' }).first();
}

export function tapControl(page, name, role = 'button') {
  return findControl(page, name, role).click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export function openTab(page, routeName) {
  return page.getByTestId(`tab-${routeName}`).click();
}

export async function openApp(page) {
  await page.addInitScript((ports) => {
    globalThis.process = { env: { EMULATOR_PORTS: ports } };
  }, process.env.EMULATOR_PORTS);
  await page.goto(process.env.APP_URL);
}

export async function signInAs(page, { email, password }) {
  await openApp(page);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await tapControl(page, 'Sign in');
}

export async function signUpAs(page, email) {
  await openApp(page);
  await tapControl(page, 'New here? Create an account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'long-enough');
  await tapControl(page, 'I am 13 or older', 'checkbox');
  await tapControl(page, 'Create account');
}

export async function tapControls(page, ...names) {
  for (const name of names) await tapControl(page, name);
}

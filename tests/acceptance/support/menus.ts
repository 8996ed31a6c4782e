import { screen, waitFor } from '@testing-library/react-native';

import { tapControl } from './gestures';
import { launchApp } from './phone';

/** Starts the app as `account`, opens Settings and taps each of `rowNames`. Returns the services. */
export async function launchIntoSettings(account, ...rowNames) {
  const services = await launchApp({ account });
  for (const name of ['Settings', ...rowNames]) await tapControl(name);
  return services;
}

export async function expectText(text) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}
